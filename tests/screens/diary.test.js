import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fireEvent, screen } from 'expo-router/testing-library';
import { unzipSync, strFromU8 } from 'fflate';
import { deviceFiles } from '../../src/platform/files';
import { moveTo } from '../support/appState';
import { storedDrafts } from '../support/drafts';
import { killAndLaunch, launchApp, setNow, tap, typeInto, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

const BLUE = readFileSync('tests/support/pictures/blue.png');

async function seed(ledger) {
  const file = await deviceFiles.create('photos/blue.png');
  await file.write(BLUE);
  await file.close();
  await ledger.addBlock('Work', '09:00', '11:30', { note: 'Plans', photos: [{ path: 'photos/blue.png' }] });
}

const addenda = ({ handle }) =>
  Object.fromEntries(handle.raw.prepare("SELECT date, addendum FROM diary_pages WHERE addendum <> ''").raw().all());
const exportedFiles = () => readdirSync(join(phone.directory, 'Documents', 'exports'));
const sharedEntries = () => unzipSync(new Uint8Array(readFileSync(phone.shared.at(-1).path)));

test('the addendum is saved on a pause, on blur, in the background and on leaving the day', async () => {
  const ledger = await launchApp({ url: '/diary', seed });
  await typeInto('Addendum', 'One ');
  expect(addenda(ledger)).toEqual({});
  await wait(700);
  expect(addenda(ledger)).toEqual({ '2026-06-10': 'One ' });
  expect(screen.getByLabelText('Addendum')).toHaveDisplayValue('One ', { normalizer: (text) => text });

  await typeInto('Addendum', 'Two');
  fireEvent(screen.getByLabelText('Addendum'), 'blur');
  await wait(0);
  expect(addenda(ledger)).toEqual({ '2026-06-10': 'Two' });

  await typeInto('Addendum', 'Three');
  await moveTo('background', 'active');
  expect(addenda(ledger)).toEqual({ '2026-06-10': 'Three' });

  await typeInto('Addendum', 'Four');
  await tap('Previous day');
  expect(await screen.findByText('Nothing was recorded this day.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Addendum')).toHaveDisplayValue('');
  expect(addenda(ledger)).toEqual({ '2026-06-10': 'Four' });
  await tap('Next day');
  expect(screen.getByLabelText('Addendum')).toHaveDisplayValue('Four');
});

test('an addendum that cannot be saved is kept and reported, and the page is stored once', async () => {
  const ledger = await launchApp({ url: '/diary', seed });
  await screen.findByText('From 09:00 to 11:30, Work.');
  await wait();
  expect(ledger.handle.raw.prepare('SELECT generated_text FROM generated_pages').pluck().all()).toEqual([
    'From 09:00 to 11:30, Work.\nPlans',
  ]);
  const writes = [];
  phone.database.beforeStatement = (text) => {
    if (!text.startsWith('INSERT')) return;
    writes.push(text);
    throw new Error('database or disk is full');
  };
  await wait(5000);
  expect(writes).toEqual([]);

  await typeInto('Addendum', 'Keep me');
  await wait(700);
  expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
  await tap('Previous day');
  expect(await screen.findByText(/^Your addendum for 10 Jun 2026 is not saved yet/)).toBeOnTheScreen();
  await tap('OK');
  await tap('Next day');
  await wait(700);
  expect(screen.getByLabelText('Addendum')).toHaveDisplayValue('Keep me');
  phone.database.beforeStatement = null;
  await tap('Try again');
  expect(addenda(ledger)).toEqual({ '2026-06-10': 'Keep me' });
  expect(screen.queryByText(/^Storage is full/)).toBeNull();
});

test('an addendum outlives a kill before its pause', async () => {
  const ledger = await launchApp({ url: '/diary', seed });
  await typeInto('Addendum', 'In haste');
  await killAndLaunch();
  await wait(700);
  expect([addenda(ledger), storedDrafts(ledger)]).toEqual([{ '2026-06-10': 'In haste' }, []]);
});

test('midnight turns the page only when nobody writes on it', async () => {
  const ledger = await launchApp({ now: '23:59', url: '/diary', seed });
  await typeInto('Addendum', 'Before');
  await setNow('2026-06-11 00:00:05');
  await typeInto('Addendum', 'Before and after');
  fireEvent(screen.getByLabelText('Addendum'), 'blur');
  await wait();
  expect(addenda(ledger)).toEqual({ '2026-06-10': 'Before and after' });
  expect(screen.getByLabelText('Addendum')).toHaveDisplayValue('Before and after');

  await tap('Ledger', 'tab');
  await tap('Diary', 'tab');
  await typeInto('Addendum', 'Next');
  fireEvent(screen.getByLabelText('Addendum'), 'blur');
  await setNow('2026-06-12 00:00:05');
  await wait();
  expect(addenda(ledger)).toMatchObject({ '2026-06-11': 'Next' });
  expect(screen.getByLabelText('Addendum')).toHaveDisplayValue('');
});

test('the Word file goes to the share sheet, with its photo and what was just typed', async () => {
  await launchApp({ url: '/diary', seed });
  await typeInto('Addendum', 'Last words');
  await tap('Export to Word');
  await tap('Export');
  expect(phone.shared).toMatchObject([{ mimeType: expect.stringMatching(/wordprocessingml\.document$/) }]);
  expect(exportedFiles()).toEqual(['diary-2026-06-10.docx']);
  expect(strFromU8(sharedEntries()['word/document.xml'])).toMatch(/Last words[^]*Plans/);
  expect(strFromU8(sharedEntries()['word/media/picture1.png'].subarray(1, 4))).toBe('PNG');
});

test('a full disk stops the Excel export with no file left, and a retry works', async () => {
  await launchApp({ url: '/studio/export', seed });
  await tap('This week', 'radio');
  await tap('Export to Excel');
  expect(exportedFiles()).toEqual(['ledger-2026-06-08_2026-06-14.xlsx']);

  phone.freeBytes = 1500;
  await tap('Everything', 'radio');
  await tap('Export to Excel');
  expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
  expect([exportedFiles(), phone.shared.length]).toEqual([[], 1]);

  phone.freeBytes = Infinity;
  await tap('Export to Excel');
  expect(screen.queryByText(/^Storage is full/)).toBeNull();
  expect(strFromU8(sharedEntries()['xl/sharedStrings.xml'])).toContain('<t>Plans</t>');
});

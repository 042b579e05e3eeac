import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { makeDraft } from '../../src/domain/drafts';
import { isIos, moveTo } from '../support/appState';
import { storeDraft, storedDrafts } from '../support/drafts';
import { killAndLaunch, launchApp, tap, typeInto, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

const seed = (ledger) => ledger.addBlock('Work', '09:00', '10:00', { id: 'work' });
const noteDraft = (id) => makeDraft({ kind: 'block', id }, { note: '' }, { note: 'Long talk' });

afterEach(() => moveTo('active'));

test('a draft is stored at once when the app goes to the background, and the next launch is back in it', async () => {
  const ledger = await launchApp({ url: '/block/work', seed });
  await typeInto('Note', 'Half');
  await typeInto('Note', 'Half a sentence');
  expect(storedDrafts(ledger)).toEqual([{ note: 'Half' }]);
  await moveTo(isIos ? 'inactive' : 'background');
  expect(storedDrafts(ledger)).toEqual([{ note: 'Half a sentence' }]);

  await killAndLaunch({ now: '18:20' });
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a sentence');
  expect(screen.getByText('Your unsaved changes from 18:00 are back.')).toBeOnTheScreen();
  await tap('Save');
  expect(await ledger.blocks()).toMatchObject([{ note: 'Half a sentence' }]);
  expect(storedDrafts(ledger)).toEqual([]);
});

test('hours later a draft waits on the Ledger, and Discard ends it', async () => {
  const ledger = await launchApp({ url: '/studio/todos', seed });
  await tap('Add todo');
  await typeInto('Title', 'Call');
  await typeInto('Title', 'Call the bank');
  await wait(600);

  await killAndLaunch({ now: '21:00' });
  expect(screen.queryByLabelText('Title')).toBeNull();
  await tap('Unsaved todo, 18:00 · Call the bank');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call the bank');
  await tap('Close');
  await tap('Discard');
  expect(storedDrafts(ledger)).toEqual([]);
  expect(screen.queryByText('Unsaved todo')).toBeNull();
});

test('a sheet that a link closes keeps its draft, and typing it back to how it was ends it', async () => {
  const ledger = await launchApp({ url: '/studio/todos', seed });
  await tap('Add todo');
  await typeInto('Title', 'Call');
  act(() => router.navigate('/'));
  await tap(/^Unsaved todo/);
  await typeInto('Title', '');
  expect(storedDrafts(ledger)).toEqual([]);
});

test('a draft that found no room is stored once there is some', async () => {
  const ledger = await launchApp({ url: '/block/work', seed });
  phone.database.beforeStatement = (text) => {
    if (text.startsWith('INSERT')) throw new Error('database or disk is full');
  };
  await typeInto('Note', 'Keep me');
  await wait(1000);
  phone.database.beforeStatement = null;
  await moveTo('background');
  expect(storedDrafts(ledger)).toEqual([{ note: 'Keep me' }]);
});

test.each([
  ['a deleted block', noteDraft('gone'), /has been deleted/],
  ['another release', { ...noteDraft('work'), format: 0, key: '0 block id=work' }, /another version of the app/],
  ['a form that is no more', { ...noteDraft('work'), subject: { kind: 'recipe' } }, /another version of the app/],
])('the draft of %s shows its words until it is discarded', async (_, draft, reason) => {
  const ledger = await launchApp({ seed: (seeded) => seed(seeded).then(() => storeDraft(seeded, draft)) });
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  await tap('Close');
  await tap(/^Unsaved changes/);
  expect(screen.getByText('Long talk')).toBeOnTheScreen();
  await tap('Discard');
  expect(storedDrafts(ledger)).toEqual([]);
});

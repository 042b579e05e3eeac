import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from 'expo-router/testing-library';
import { deviceFiles } from '../../src/platform/files';
import { saveAddendum } from '../../src/services/diary';
import { isIos } from '../support/appState';
import { unzipFile } from '../support/backupLedger';
import { TODAY } from '../support/ledger';
import { launchApp, setNow, tap, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

const line = () => screen.queryByText(/^Not backed up/);
const seed = (ledger) => saveAddendum(ledger.env, TODAY, 'Only a diary');

async function launchAWeekLater() {
  await launchApp({ seed });
  await setNow('2026-06-17 18:01');
}

/** Makes the next backup stand still just before its file is whole, until what this returns is called. */
function holdNextBackup() {
  let release;
  const gate = new Promise((resolve) => (release = resolve));
  const { move } = deviceFiles;
  jest.spyOn(deviceFiles, 'move').mockImplementationOnce((...paths) => gate.then(() => move(...paths)));
  return async () => {
    release();
    await wait();
  };
}

test('Welcome says what a lost phone costs', async () => {
  await launchApp();
  expect(screen.getByText(/a lost phone is a lost ledger/)).toBeOnTheScreen();
});

test('seven days after any change the Ledger reminds, and can be put off for three', async () => {
  await launchApp({ seed });
  await setNow('2026-06-17 17:00');
  expect(line()).toBeNull();
  await setNow('2026-06-17 18:01');
  await tap('Remind me in 3 days');
  await setNow('2026-06-20 17:00');
  expect(line()).toBeNull();
  await setNow('2026-06-20 18:03');
  expect(screen.getByText('Not backed up for 10 days')).toBeOnTheScreen();
});

test('one tap opens the share sheet with the file, and the reminder stays until that is said to be saved', async () => {
  await launchAWeekLater();
  await tap('Not backed up for 7 days, Back up');
  await wait();
  expect(Object.keys(unzipFile(phone.shared[0].path))).toContain('records/diary_pages-00001.json');
  await tap('Close');
  await tap(/^Not backed up/);
  await wait();
  await tap('I have saved it');
  expect([line(), phone.shared.length, phone.wakeLocks.size]).toEqual([null, 2, 0]);
});

test('recording and exporting go on during a backup, and what was recorded is still unsaved', async () => {
  await launchAWeekLater();
  const finish = holdNextBackup();
  await tap(/^Not backed up/);
  await tap('Carry on meanwhile');
  expect(screen.getByText(/^Backing up: \d+%/)).toBeOnTheScreen();
  await tap(/^(Switch to|Start) Work/);
  await tap('Studio', 'tab');
  await tap(/^Export/);
  await tap('Export to Excel');
  await finish();
  await tap('Export to Excel');
  await tap('Back');
  await tap('Ledger', 'tab');
  await tap('Your backup is ready, Save');
  expect(Object.keys(unzipFile(phone.shared[2].path))).not.toContain('records/blocks-00001.json');
  await tap('I have saved it');
  expect(line()).toBeNull();
  await setNow('2026-06-24 18:05');
  expect(line()).toBeOnTheScreen();
});

test('a cancelled backup leaves no file and offers nothing', async () => {
  await launchAWeekLater();
  const finish = holdNextBackup();
  await tap(/^Not backed up/);
  await tap('Cancel');
  await finish();
  expect([await deviceFiles.list('exports'), phone.shared, phone.wakeLocks.size]).toEqual([[], [], 0]);
  expect(line()).toBeOnTheScreen();
});

test('Save to a folder counts as saved, replaces no file, and leaves none when the folder is full', async () => {
  const earlier = join(phone.outside, 'time-ledger-backup-2026-06-10.zip');
  writeFileSync(earlier, 'an earlier one');
  await launchApp({ seed, url: '/settings' });
  expect(Boolean(screen.queryByText('Automatic backup'))).toBe(!isIos);
  await tap('Back up, No backup yet');
  await tap('Save to a folder');
  phone.folder = phone.outside;
  phone.freeBytesOutside = 100;
  await tap('Save to a folder');
  expect(screen.getByText(/^The folder is full or cannot be written/)).toBeOnTheScreen();
  expect(readdirSync(phone.outside)).toHaveLength(1);
  await tap('OK');
  phone.freeBytesOutside = Infinity;
  await tap('Save to a folder');
  expect(screen.getByText('Last backup: 10 Jun 2026')).toBeOnTheScreen();
  expect(readFileSync(earlier, 'utf8')).toBe('an earlier one');
  expect(Object.keys(unzipFile(earlier.replace('.zip', ' (1).zip')))).toContain('manifest.json');
});

test('an export can be saved to a folder in place of being shared', async () => {
  await launchApp({ seed: (ledger) => ledger.addBlock('Work', '09:00', '10:00'), url: '/studio/export' });
  phone.folder = phone.outside;
  await tap('Save to a folder');
  expect(await screen.findByText('Saved to the folder')).toBeOnTheScreen();
  expect(Object.keys(unzipFile(join(phone.outside, readdirSync(phone.outside)[0])))).toContain('xl/workbook.xml');
  expect(phone.shared).toEqual([]);
});

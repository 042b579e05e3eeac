import { readFileSync } from 'node:fs';
import { isPutOff, unsavedDays } from '../../src/domain/backupReminder';
import { addDays } from '../../src/domain/dates';
import { createBackup } from '../../src/services/backup/create';
import { loadBackupStatus, noteBackupKept, putOffBackup } from '../../src/services/backup/status';
import { openCurrentLedger } from '../../src/services/backup/switching';
import { saveAddendum } from '../../src/services/diary';
import { undoSteps } from '../../src/services/history';
import { inMemory, newDirectory, restoreInto, setUpBackup, startLedger } from '../support/backupScene';
import { TODAY, at } from '../support/ledger';
import { openDevice } from '../support/restoring';

setUpBackup(() => {});

const dayAt = (days) => `${addDays(TODAY, days)} 18:00`;

let ledger, env;
beforeEach(async () => ({ env } = ledger = await startLedger([])));

function write(days) {
  ledger.setNow(dayAt(days));
  return saveAddendum(env, addDays(TODAY, days), `Day ${days}`);
}
const daysOn = async (days) => unsavedDays((await loadBackupStatus(env)).unsavedSinceSec, at(dayAt(days)));

test('the days count from the first change of any kind that no backup holds', async () => {
  await noteBackupKept(env, await createBackup(env));
  expect(await daysOn(90)).toBe(0);
  await write(2);
  const step = await write(5);
  expect(await daysOn(9)).toBe(7);
  await noteBackupKept(env, await createBackup(env));
  expect(await daysOn(90)).toBe(0);
  await undoSteps(env, step.stepId);
  expect(await daysOn(12)).toBe(7);
});

test('a change during a backup, or before it is said to be saved, stays unsaved, also within the same second', async () => {
  await write(-20);
  ledger.setNow(dayAt(0));
  let during;
  const first = await createBackup(env, { onProgress: () => (during ??= write(0)) });
  await noteBackupKept(env, first);
  expect(await daysOn(7)).toBe(7);

  const second = await createBackup(env);
  await saveAddendum(env, TODAY, 'Afterwards');
  await noteBackupKept(env, second);
  expect(await daysOn(7)).toBe(7);
});

test('a clock that was ahead neither hides a change nor puts the reminder off for longer', async () => {
  await noteBackupKept(env, await createBackup(env));
  await write(400);
  await putOffBackup(env);
  await write(1);
  expect(await daysOn(8)).toBe(7);
  const { putOffSec } = await loadBackupStatus(env);
  expect([8, 400, 402, 403].map((days) => isPutOff(putOffSec, at(dayAt(days))))).toEqual([false, true, true, false]);
});

test('a restored ledger has nothing unsaved, also from the first release’s backup', async () => {
  const directory = newDirectory();
  await restoreInto(directory, [inMemory(readFileSync('tests/fixtures/version-1/backup.zip'))]);
  const restored = await openCurrentLedger(openDevice(directory));
  expect((await loadBackupStatus(restored.env)).unsavedSinceSec).toBeNull();
});

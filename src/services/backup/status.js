import { selectHoldings, selectRecordCounts } from '../../db/backup';
import { deleteState, selectState, upsertState } from '../../db/deviceState';
import { selectProfile } from '../../db/profile';
import { updateRecord } from '../../db/rows';

/** The `counts` of all records by their table, and the blocks' `firstSec` and `lastSec`. */
export async function selectContents(sql) {
  const { firstSec, lastSec } = await selectHoldings(sql);
  return { firstSec, lastSec, counts: await selectRecordCounts(sql) };
}

export const loadContents = (env) => env.db.read(selectContents);

/** What the reminder goes by. See `domain/backupReminder.js`. */
export const loadBackupStatus = (env) =>
  env.db.read(async (sql) => ({
    lastBackupSec: (await selectProfile(sql)).lastBackupSec,
    unsavedSinceSec: await selectState(sql, 'unsavedSinceSec'),
    putOffSec: await selectState(sql, 'backupPutOffSec'),
  }));

export const putOffBackup = (env) => env.db.write((sql) => upsertState(sql, 'backupPutOffSec', env.clock.nowSec()));

/** What was changed after the backup's snapshot stays unsaved, and counts from there. */
export async function updateLastBackup(sql, { createdSec, changeCount }) {
  const unsavedSinceSec = await selectState(sql, 'unsavedSinceSec');
  if (changeCount === (await selectState(sql, 'changeCount'))) await deleteState(sql, 'unsavedSinceSec');
  else if (unsavedSinceSec !== null) await upsertState(sql, 'unsavedSinceSec', Math.max(unsavedSinceSec, createdSec));
  await deleteState(sql, 'backupPutOffSec');
  await updateRecord(sql, 'profile', (await selectProfile(sql)).id, { lastBackupSec: createdSec });
}

/** For once a backup file lies somewhere else. */
export const noteBackupKept = (env, backup) => env.db.write((sql) => updateLastBackup(sql, backup));

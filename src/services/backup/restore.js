import { dequal } from 'dequal/lite';
import { insertPage, prepareToInsert, selectHoldings, selectPhotoPaths } from '../../db/backup';
import { connect } from '../../db/connection';
import { MIGRATIONS, migrate } from '../../db/migrate';
import { selectProfile } from '../../db/profile';
import { updateRecord } from '../../db/rows';
import { selectRecordTables } from '../../db/schema';
import { RECORD_WEIGHT, damaged, isPhotoPath, sumSizes, tableOfPage } from '../../domain/backup';
import { Refusal } from '../../domain/refusal';
import { createPace } from '../transfer/pace';
import { unpackText, streamEntry } from '../transfer/zipReader';
import { openBackup } from './open';
import { trackProgress } from '../transfer/progress';
import { beginSuccessor, refuseNoRoom } from './switching';

// Whatever else the database says of a row, such as that it overlaps another, is the backup's fault.
function explained(error) {
  if (error.code === 'errors.storageFull') return refuseNoRoom(error);
  const isAboutTheFile = error instanceof Refusal && !error.cause;
  return Promise.reject(isAboutTheFile ? error : damaged(error));
}

async function insertTables(sql, { manifest, entries }, { pace, advance }) {
  const tables = await selectRecordTables(sql);
  if (Object.keys(manifest.tables).length !== tables.length) throw damaged();
  await prepareToInsert(sql, tables);
  for (const table of tables) {
    let rows = 0;
    for (const page of entries.filter(({ name }) => tableOfPage(name) === table.name)) {
      rows += await insertPage(sql, table, await unpackText(page, pace));
      advance(page.size * RECORD_WEIGHT);
    }
    if (!dequal(manifest.tables[table.name], { columns: table.columns, rows })) throw damaged();
  }
}

/** The lock belongs to the device, which may have no way to undo one that came with a backup. */
async function adoptRestoredProfile(sql, { createdSec }, isLockEnabled) {
  const profile = await selectProfile(sql);
  if (!profile) throw damaged();
  if (!(await selectPhotoPaths(sql)).every(isPhotoPath)) throw new Refusal('backup.errors.unsafePath');
  await updateRecord(sql, 'profile', profile.id, { isLockEnabled, lastBackupSec: createdSec });
  return selectHoldings(sql);
}

/** The rows go into the tables of their own version, under all its constraints, and are migrated from there. */
async function stageRecords(handle, backup, { isLockEnabled = false, ...work }) {
  let db;
  try {
    db = await connect(handle);
    await migrate(db, MIGRATIONS.slice(0, backup.manifest.databaseVersion));
    await db.write((sql) => insertTables(sql, backup, work));
    await migrate(db);
    return await db.write((sql) => adoptRestoredProfile(sql, backup.manifest, isLockEnabled));
  } finally {
    await (db ? db.close() : handle.closeAsync());
  }
}

async function stagePhoto(files, path, entry, { pace, advance }) {
  const file = await files.create(path).catch(refuseNoRoom);
  try {
    await streamEntry(entry, pace, (chunk) => file.write(chunk).catch(refuseNoRoom));
  } catch (error) {
    await file.close().catch(() => {});
    throw error;
  }
  await file.close().catch(refuseNoRoom);
  advance(entry.size);
}

/**
 * Unpacks and verifies a backup beside the present ledger, which need not be open. Resolves to its `createdSec` and
 * `holdings`, with the `commit` and `discard` of `beginSuccessor`. A failure leaves nothing behind.
 */
export async function stageRestore(devices, sources, { signal, onProgress, isLockEnabled } = {}) {
  const pace = createPace(signal);
  const backup = await openBackup(sources, pace);
  const photos = backup.entries.filter(({ name }) => isPhotoPath(name));
  const recordBytes = sumSizes(backup.entries) - sumSizes(photos);
  const work = { pace, advance: trackProgress(onProgress, recordBytes * RECORD_WEIGHT + sumSizes(photos)) };
  const { database, incomingPath, commit, discard } = await beginSuccessor(devices);
  try {
    const handle = await devices.databases.open(database);
    const holdings = await stageRecords(handle, backup, { ...work, isLockEnabled }).catch(explained);
    for (const photo of photos) await stagePhoto(devices.files, incomingPath(photo.name), photo, work);
    return { createdSec: backup.manifest.createdSec, holdings, commit, discard };
  } catch (error) {
    await discard();
    throw error;
  }
}

import { dequal } from 'dequal/lite';
import { insertPage, prepareToInsert, selectPhotoOwners, selectPhotoPaths } from '../../db/backup';
import { deleteState } from '../../db/deviceState';
import { MIGRATIONS, migrate } from '../../db/migrate';
import { selectProfile } from '../../db/profile';
import { updateRecord } from '../../db/rows';
import { selectRecordTables } from '../../db/schema';
import { RECORD_WEIGHT, damaged, isPhotoPath, sumSizes, tableOfPage } from '../../domain/backup';
import { Refusal } from '../../domain/refusal';
import { withDatabase } from '../safety/snapshot';
import { createPace } from '../transfer/pace';
import { trackProgress } from '../transfer/progress';
import { unpackWhole } from '../transfer/zipReader';
import { openBackup } from './open';
import { stagePhotos } from './restorePhotos';
import { selectContents } from './status';
import { beginSuccessor, refuseNoRoom } from './switching';

// What the database says of a row that breaks one of its rules.
const BROKEN_RULES = ['errors.overlap', 'errors.gone', 'ledger.errors.endBeforeStart'];

/** A failure of the device is never blamed on the backup. */
function blameRows(error) {
  const isAboutRows = !(error instanceof Refusal) || BROKEN_RULES.includes(error.code);
  return Promise.reject(isAboutRows ? damaged(error) : error);
}

async function insertTables(sql, tables, { manifest, pages }, { pace, advance }) {
  await prepareToInsert(sql, tables);
  for (const table of tables) {
    let rows = 0;
    for (const page of pages.filter(({ name }) => tableOfPage(name) === table.name)) {
      rows += await insertPage(sql, table, await unpackWhole(page, pace));
      advance(page.size * RECORD_WEIGHT);
    }
    if (!dequal(manifest.tables[table.name], { columns: table.columns, rows })) throw damaged();
  }
}

/** The links are half of the rows and nothing refers to them. A commit of their own halves the wait for the disk. */
async function insertRows(db, backup, work) {
  const tables = await db.read(selectRecordTables);
  if (Object.keys(backup.manifest.tables).length !== tables.length) throw damaged();
  const isLinks = ({ name }) => name === 'block_links';
  for (const group of [tables.filter((table) => !isLinks(table)), tables.filter(isLinks)]) {
    await db.write((sql) => insertTables(sql, group, backup, work));
    await work.pace();
  }
}

/** The lock belongs to the device, which may have no way to undo one that came with a backup. */
async function adoptRestoredProfile(sql, { createdSec }, isLockEnabled) {
  const profile = await selectProfile(sql);
  if (!profile) throw damaged();
  if (!(await selectPhotoPaths(sql)).every(isPhotoPath)) throw new Refusal('backup.errors.unsafePath');
  await updateRecord(sql, 'profile', profile.id, { isLockEnabled, lastBackupSec: createdSec });
  await deleteState(sql, 'unsavedSinceSec');
}

/** The rows go into the tables of their own version, under all its constraints, and are migrated from there. */
async function stageRecords(db, backup, { isLockEnabled = false, ...work }) {
  await migrate(db, MIGRATIONS.slice(0, backup.manifest.databaseVersion));
  await insertRows(db, backup, work).catch(blameRows);
  await migrate(db);
  await db.write((sql) => adoptRestoredProfile(sql, backup.manifest, isLockEnabled));
}

/**
 * Unpacks and verifies a backup beside the present ledger, which need not be open. Resolves to its `createdSec`, its
 * `contents` and the owners of its `lostPhotos`, with the `commit` and `discard` of `beginSuccessor`. A day of a backup
 * folder gets its photos from `readFolderPhoto(photo)`, and without that it `lacksFolder`. A failure leaves nothing behind.
 */
export async function stageRestore(devices, sources, { signal, onProgress, isLockEnabled, readFolderPhoto } = {}) {
  const pace = createPace(signal);
  const backup = await openBackup(sources, pace);
  const { createdSec, folderPhotos = [] } = backup.manifest;
  const photos = [...backup.photos, ...folderPhotos.map(({ name, size, crc32 }) => ({ name, size, crc32 }))];
  const advance = trackProgress(onProgress, sumSizes(backup.pages) * RECORD_WEIGHT + sumSizes(photos));
  const work = { pace, advance, isLockEnabled, readFolderPhoto };
  const { database, incomingPath, commit, discard } = await beginSuccessor(devices);
  try {
    const facts = await withDatabase(await devices.databases.open(database), async (db) => {
      await stageRecords(db, backup, work);
      const lost = await stagePhotos(devices.files, photos, incomingPath, work);
      return db.read(async (sql) => ({
        contents: await selectContents(sql),
        lostPhotos: await selectPhotoOwners(sql, lost),
      }));
    });
    return { ...facts, createdSec, lacksFolder: folderPhotos.length > 0 && !readFolderPhoto, commit, discard };
  } catch (error) {
    await discard();
    if (error.code === 'errors.storageFull') return refuseNoRoom(error);
    throw error;
  }
}

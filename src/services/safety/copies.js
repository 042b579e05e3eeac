// When safety copies are taken. A copy is checked before it is written, which is also how damage is noticed.
import { selectHoldings, selectPhotoPaths } from '../../db/backup';
import { hasZeroedText, isTableSound, selectLayout, selectVersion, tablesIn } from '../../db/integrity';
import { MIGRATIONS, migrate } from '../../db/migrate';
import { selectProfile } from '../../db/profile';
import { selectRecordTables } from '../../db/schema';
import { PHOTO_FOLDER } from '../../domain/photos';
import { Refusal } from '../../domain/refusal';
import { chooseKeptCopies, isDamage } from '../../domain/safety';
import { todayOf } from '../environment';
import { createPace } from '../transfer/pace';
import { saveZip } from '../transfer/zipWriter';
import { databasePathOf, inTurn, keepOnly, loadCopies, removeCopy, writeCopy } from './shelf';
import { takeSnapshot, withSnapshot } from './snapshot';

const stamp = (devices, reason) => ({ reason, takenSec: devices.clock.nowSec(), date: todayOf(devices) });

/** `rest()` is awaited before each table. */
export async function checkSoundness(sql, rest) {
  const damaged = new Refusal('recovery.errors.damaged');
  for (const { name } of [{ name: 'sqlite_schema' }, ...tablesIn(await selectLayout(sql))]) {
    await rest?.();
    if (!(await isTableSound(sql, name))) throw damaged;
  }
  for (const table of await selectRecordTables(sql)) {
    await rest?.();
    if (await hasZeroedText(sql, table)) throw damaged;
  }
}

/** A browser has one thread for all databases. This waits out an edit, and then the reads that show it. */
function createGivingWay({ db }) {
  const [pace, whenIdle] = [createPace(), () => db.read(() => {})];
  return () => whenIdle().then(pace).then(whenIdle);
}

async function describeSnapshot(env, db) {
  await db.read((sql) => checkSoundness(sql, createGivingWay(env)));
  const version = await db.read(selectVersion);
  // The queries below know only the present tables.
  await migrate(db);
  return db.read(async (sql) => ({
    version,
    profileId: (await selectProfile(sql))?.id,
    holdings: await selectHoldings(sql),
    photoPaths: await selectPhotoPaths(sql),
  }));
}

/** Resolves to the copy, or to null for a ledger that was never started. Refuses a damaged one. */
async function addCopy(env, reason) {
  const bytes = await takeSnapshot(env);
  const facts = { ...stamp(env, reason), ...(await withSnapshot(env, bytes, (db) => describeSnapshot(env, db))) };
  return facts.profileId ? writeCopy(env, bytes, facts) : null;
}

const rotate = async (devices) => keepOnly(devices, chooseKeptCopies(await loadCopies(devices)));

/**
 * For just before a large change, such as an 'import', and not from inside a turn of the queue. Refuses if the ledger
 * is damaged or the copy cannot be written.
 */
export const takeSafetyCopy = (env, reason) => inTurn(() => addCopy(env, reason).then(() => rotate(env)));

/** Does nothing more once the newest copy is today's. So a ledger that has just replaced another gets its own. */
export const takeDailyCopy = (env) =>
  inTurn(async () => {
    const [newest] = await loadCopies(env);
    if (newest?.reason !== 'daily' || newest.date !== todayOf(env)) await addCopy(env, 'daily');
    await rotate(env);
  });

/** `migrate`, after a copy. The migration is all or nothing by itself, so it goes ahead if there is no room for both. */
export async function migrateWithCopy(db, devices) {
  const version = await db.read(selectVersion);
  if (!version || version >= MIGRATIONS.length) return migrate(db);
  let [copy] = await loadCopies(devices);
  // An attempt that failed or was killed has left its copy.
  if (copy?.reason !== 'migration' || copy.version !== version) {
    copy = await inTurn(() => addCopy({ ...devices, db }, 'migration')).catch((error) =>
      error.code === 'recovery.errors.noRoom' ? null : Promise.reject(error),
    );
  }
  return migrate(db).catch(async (error) => {
    if (!copy || error.code !== 'errors.storageFull') throw error;
    await removeCopy(devices, copy);
    await migrate(db);
  });
}

/** The file of the ledger in use. If it is open, as `env`, it is read between two writes. */
export function readLedgerFile({ databases }, name, env) {
  const read = () => databases.readFile(name);
  return env ? env.db.read(read) : read();
}

/** Nobody knows which photos a damaged file named, so it spares all that are there. */
async function addDamagedFile(devices, name, env) {
  const [bytes, photoPaths] = [await readLedgerFile(devices, name, env), await devices.files.list(PHOTO_FOLDER)];
  if (bytes.length || photoPaths.length) await writeCopy(devices, bytes, { ...stamp(devices, 'damaged'), photoPaths });
}

/**
 * Keeps the ledger that is about to be replaced: as a copy if it is open, as `env`, and sound, and otherwise as a
 * damaged file. Nothing is rotated out until its successor has a copy.
 */
export const keepPredecessor = (devices, { name, env, reason }) =>
  inTurn(() => {
    const keepAsItIs = () => addDamagedFile(devices, name, env);
    if (!env || reason === 'recovery') return keepAsItIs();
    return addCopy(env, reason).catch((error) => (isDamage(error) ? keepAsItIs() : Promise.reject(error)));
  });

export const deleteCopy = (env, copy) => inTurn(() => removeCopy(env, copy));

/** Zips a damaged file with the photos that the ledger has lost track of, and resolves to the zip's path. */
export async function packDamagedFile(env, copy, { signal, onProgress } = {}) {
  const known = new Set(await env.db.read(selectPhotoPaths));
  const strays = copy.photoPaths.filter((path) => !known.has(path));
  return saveZip(env, { name: `time-ledger-damaged-${copy.date}.zip`, signal }, async (zip) => {
    await zip.addFile('ledger.db', databasePathOf(copy));
    for (const [index, path] of strays.entries()) {
      onProgress?.((index + 1) / (strays.length + 1));
      await zip.addFile(path, path);
    }
  });
}

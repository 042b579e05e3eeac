// Recover, and going back to a copy. Each builds a successor, which the keeper then takes or leaves.
import { countRows, selectHoldings } from '../../db/backup';
import { insertUnsavedSince } from '../../db/deviceState';
import { migrate } from '../../db/migrate';
import { selectProfile } from '../../db/profile';
import { insertRecords, updateRecord } from '../../db/rows';
import { createIdSource } from '../../domain/ids';
import { Refusal } from '../../domain/refusal';
import { isDamage, isGoodCopy } from '../../domain/safety';
import { beginSuccessor, findCurrentDatabase } from '../backup/switching';
import { createOwner } from '../profile';
import { createPace } from '../transfer/pace';
import { checkSoundness, readLedgerFile } from './copies';
import { withDamagedFile } from './damagedFile';
import { rebuild } from './rebuild';
import { loadCopies, readCopy } from './shelf';
import { withDatabase, withSnapshot } from './snapshot';

/** The copy with its `bytes`, or null if it has been damaged since it was written. */
async function readSoundCopy(devices, copy) {
  const bytes = await readCopy(devices, copy).catch(() => null);
  if (bytes?.length !== copy.size) return null;
  return withSnapshot(devices, bytes, (db) => db.read(checkSoundness)).then(
    () => ({ ...copy, bytes }),
    (error) => (isDamage(error) ? null : Promise.reject(error)),
  );
}

/** The newest sound copy that is not known to be of another ledger. */
async function findBestCopy(devices, profileId) {
  const isOfThisLedger = (copy) => !profileId || copy.profileId === profileId;
  for (const copy of (await loadCopies(devices)).filter(isGoodCopy).filter(isOfThisLedger)) {
    const sound = await readSoundCopy(devices, copy);
    if (sound) return sound;
  }
  return null;
}

const withCopy = (devices, copy, work) =>
  copy ? withSnapshot(devices, copy.bytes, (db) => work({ ...copy, db })) : work(null);

/** `fill(db)` resolves to what the keeper is told, which comes back with `holdings`, `commit` and `discard`. */
async function stage(devices, reason, isLockEnabled, fill) {
  const { database, commit, discard } = await beginSuccessor(devices, reason);
  try {
    return await withDatabase(await devices.databases.open(database), async (db) => {
      const facts = await fill(db);
      const holdings = await db.write(async (sql) => {
        const profile = await selectProfile(sql);
        await updateRecord(sql, 'profile', profile.id, { isLockEnabled: isLockEnabled ?? profile.isLockEnabled });
        await insertUnsavedSince(sql, devices.clock.nowSec());
        return selectHoldings(sql);
      });
      return { ...facts, holdings, reason, commit, discard };
    });
  } catch (error) {
    await discard();
    throw error;
  }
}

export const stageGoingBack = (devices, note, { signal, onProgress, isLockEnabled } = {}) =>
  stage(devices, 'goBack', isLockEnabled, async (db) => {
    const sound = await readSoundCopy(devices, note);
    const fillFrom = (copy) => rebuild(db, { copy, pace: createPace(signal), onProgress });
    const isWhole = sound && (await withCopy(devices, sound, fillFrom));
    if (!isWhole) throw new Refusal('recovery.errors.copyDamaged');
  });

/** Even a ledger with nothing in it gets its owner here and not at Welcome, so that it keeps the device's lock. */
async function ensureOwner(db, { clock }, { categoryNames, ...settings }) {
  if (await db.read(selectProfile)) return;
  const newId = createIdSource(clock.nowSec);
  if (!(await db.read((sql) => countRows(sql, 'categories')))) {
    await createOwner({ db, clock, newId }, { displayName: '', categoryNames, ...settings });
  } else {
    await db.write((sql) => insertRecords(sql, 'profile', [{ id: newId(), createdSec: clock.nowSec(), ...settings }]));
  }
}

async function takeEmptyPage(db) {
  await db.read((sql) => sql.exec('PRAGMA user_version = 0'));
  return db.serialize();
}

/**
 * `env` is the damaged ledger if it is open. `newOwner` is what `createOwner` needs, and `nameCategory(number)` names
 * a category that is lost. Resolves as `stage` does, with the `copySec` of the copy that was used, and an `outcome`:
 *   whole    every record could be read          copy     nothing could, so all comes from the copy
 *   mixed    the copy fills the holes            nothing  there is neither
 *   partial  there are holes, and no copy
 */
export const stageRecovery = (devices, { env, signal, onProgress, isLockEnabled, newOwner, nameCategory }) =>
  stage(devices, 'recovery', isLockEnabled, async (db) => {
    const bytes = await readLedgerFile(devices, await findCurrentDatabase(devices), env);
    const newest = await findBestCopy(devices);
    const sources = { bytes, copyBytes: newest?.bytes, emptyPage: await takeEmptyPage(db) };
    const work = { pace: createPace(signal), onProgress, nowSec: devices.clock.nowSec(), nameCategory };

    const facts = await withDamagedFile(devices, sources, async (found) => {
      const profile = await found?.db.read(selectProfile).catch(() => null);
      // A ledger that was lost altogether has been given empty tables by opening it.
      const isEmptied = found && (await found.db.read((sql) => countRows(sql, 'profile')).catch(() => null)) === 0;
      const damaged = isEmptied ? null : found;
      const isAnother = profile && newest && profile.id !== newest.profileId;
      const best = isAnother ? await findBestCopy(devices, profile.id) : newest;
      if (!damaged && !best) return migrate(db).then(() => ({ outcome: 'nothing' }));
      const isWhole = await withCopy(devices, best, (copy) => rebuild(db, { damaged, copy, ...work }));
      return { outcome: !damaged ? 'copy' : isWhole ? 'whole' : best ? 'mixed' : 'partial', copySec: best?.takenSec };
    });
    await ensureOwner(db, devices, newOwner);
    return facts;
  });

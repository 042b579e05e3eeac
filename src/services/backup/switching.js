// Restore, Recover, going back and Delete all data never change the ledger that is in use. They make its successor in a
// spare database and a folder of incoming photos, and then make or remove one empty file, which happens or does not.
// The next opening finishes the switch or clears an abandoned one away, in steps that can all be repeated.
import { selectUnusedPaths } from '../../db/photos';
import { PHOTO_FOLDER } from '../../domain/photos';
import { Refusal } from '../../domain/refusal';
import { openEnvironment } from '../environment';
import { loadOwner } from '../profile';
import { migrateWithCopy } from '../safety/copies';
import { loadCopies, loadSparedPhotos, removeAllCopies } from '../safety/shelf';
import { inBatches } from '../transfer/pace';

const DATABASES = ['ledger.db', 'ledger-b.db'];
const INCOMING = 'incoming';
const MARKS = 'marks';
const SECOND_IN_USE = `${MARKS}/second-in-use`;
const REASONS = `${MARKS}/reason`;
const switchMark = (database) => `${MARKS}/switching-to-${database}`;

async function loadMarks({ files }) {
  const marks = await files.list(MARKS);
  const [current, spare] = marks.includes(SECOND_IN_USE) ? [...DATABASES].reverse() : DATABASES;
  const [hasSwitched, isAbandoned] = [current, spare].map((database) => marks.includes(switchMark(database)));
  const reason = marks.includes(REASONS) ? (await files.list(REASONS))[0]?.slice(REASONS.length + 1) : undefined;
  return { current, spare, hasSwitched, isAbandoned, reason };
}

export const findCurrentDatabase = async (devices) => (await loadMarks(devices)).current;

export const refuseNoRoom = (cause) => Promise.reject(new Refusal('backup.errors.noRoom', {}, { cause }));

const setMark = ({ files }, path) =>
  files
    .create(path)
    .then((file) => file.close())
    .catch(refuseNoRoom);

async function clearSpare({ files, databases }, spare) {
  await databases.remove(spare);
  await files.removeFolder(INCOMING);
  await files.remove(switchMark(spare));
}

async function moveIn(devices, spare) {
  const { files } = devices;
  const present = new Set(await files.list(PHOTO_FOLDER));
  await inBatches(await files.list(`${INCOMING}/${PHOTO_FOLDER}`), async (incoming) => {
    const path = incoming.slice(INCOMING.length + 1);
    if (present.has(path)) await files.remove(path);
    await files.move(incoming, path);
  });
  await clearSpare(devices, spare);
}

async function forgetPredecessor(env, { current, reason, profile }) {
  if (reason === 'deleteAll') await removeAllCopies(env).then(env.folders.forget);
  if (!profile) await env.files.removeFolder(PHOTO_FOLDER);
  const spared = new Set(await loadSparedPhotos(env));
  const paths = (await env.files.list(PHOTO_FOLDER)).filter((path) => !spared.has(path));
  await inBatches(await env.db.read((sql) => selectUnusedPaths(sql, paths)), env.files.remove);
  await env.exporter.clear();
  await env.pictures.forget();
  env.photoPicker.forget();
  env.documentPicker.forget();
  if (!profile?.isLockEnabled) await env.lock.forget();
  await env.files.remove(switchMark(current));
  await env.files.removeFolder(REASONS);
}

/** SQLite takes a missing or empty file for a new database. What lies beside it tells a lost ledger from a new one. */
async function checkNotLost(env) {
  const hasRemains = (await env.files.list(PHOTO_FOLDER)).length || (await loadCopies(env)).length;
  if (hasRemains) throw new Refusal('recovery.errors.lost');
}

/**
 * Opens the ledger that is in use. Resolves to its `env` and `profile`, the reason that it was `switchedFor` since it
 * was last open, and the `problem` that kept that switch from finishing. Leftovers never keep a sound ledger shut:
 * the next launch tries again.
 */
export async function openCurrentLedger(devices) {
  const { current, spare, hasSwitched, isAbandoned, ...marks } = await loadMarks(devices);
  let problem;
  const noteProblem = ({ message }) => (problem = new Refusal('backup.errors.unfinished', { cause: message }));
  if (hasSwitched) await moveIn(devices, spare).catch(noteProblem);
  if (isAbandoned) await clearSpare(devices, spare).catch(() => {});
  if (marks.reason && !hasSwitched) await devices.files.removeFolder(REASONS).catch(() => {});
  const handle = await devices.databases.open(current);
  const env = await openEnvironment(handle, devices, (db) => migrateWithCopy(db, devices));
  try {
    const profile = await loadOwner(env);
    // A switch that release 1.0.0 began gives no reason.
    const reason = hasSwitched ? (marks.reason ?? (profile ? 'restore' : 'deleteAll')) : null;
    if (!profile && reason !== 'deleteAll') await checkNotLost(env);
    if (reason && !problem) await forgetPredecessor(env, { current, reason, profile }).catch(noteProblem);
    return { env, profile, switchedFor: reason, problem };
  } catch (error) {
    await env.db.close().catch(() => {});
    throw error;
  }
}

/**
 * Begins an empty successor: its `database` name, and `incomingPath(path)` for each of its photos. The `reason` is
 * 'restore', 'recovery', 'goBack' or 'deleteAll'.
 * After `commit()` the ledger must be closed and opened again; `discard()` leaves the present one as it was.
 */
export async function beginSuccessor(devices, reason = 'restore') {
  const { files } = devices;
  const { current, spare, hasSwitched } = await loadMarks(devices);
  await (hasSwitched ? moveIn : clearSpare)(devices, spare);
  await files.remove(switchMark(current));
  await files.removeFolder(REASONS);
  await setMark(devices, switchMark(spare));
  await setMark(devices, `${REASONS}/${reason}`);
  const discard = () => clearSpare(devices, spare).then(() => files.removeFolder(REASONS));

  async function commit() {
    try {
      await (spare === DATABASES[1] ? setMark(devices, SECOND_IN_USE) : files.remove(SECOND_IN_USE));
    } catch (error) {
      if ((await loadMarks(devices)).hasSwitched) return;
      await discard();
      throw error;
    }
  }
  return { database: spare, incomingPath: (path) => `${INCOMING}/${path}`, commit, discard };
}

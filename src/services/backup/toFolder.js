// A day's run: the new photos, then the records, and only once all of that has been read back, the thinning.
import { deleteState, selectState, upsertState } from '../../db/deviceState';
import { selectFolderFileNames, selectFolderFiles, updateDroppedRun, upsertFolderFile } from '../../db/folderFiles';
import { MANIFEST_NAME, isPhotoPath } from '../../domain/backup';
import {
  DAY_PREFIX,
  chooseKeptDays,
  dayName,
  isPhotoNeeded,
  newestFirst,
  parseDayName,
} from '../../domain/backupFolder';
import { Refusal } from '../../domain/refusal';
import { dateAt } from '../../domain/zones';
import { checksumOf, sourceOfBytes } from '../transfer/bytes';
import { createPace } from '../transfer/pace';
import { trackProgress } from '../transfer/progress';
import { packZip } from '../transfer/zipWriter';
import { WRITING_SHARE, checkBackup } from './create';
import { withLedgerAsOfNow } from './records';
import { addToSeries, openSeries, removeFromSeries } from './series';
import { updateLastBackup } from './status';

const RECORDS_SHARE = 0.5;

const isWhole = (file) => file.crc32 !== null;
const daysAmong = (files) =>
  files.filter(({ name }) => !isPhotoPath(name)).map((file) => ({ ...file, ...parseDayName(file.name) }));

/** Resolves to the photo's row, or to null if neither the folder nor this device has its file. */
async function keepPhoto(env, { folder, series, run, pace }, name, known) {
  if (known && isWhole(known) && (await folder.size(known.address)) === known.size) return known;
  const size = await env.files.size(name);
  if (size === null) return null;
  if (known) await folder.remove(known.address);
  const bytes = await env.files.read(name, 0, size);
  const file = await addToSeries(env, folder, { parent: series.photos, name, bytes, run }, pace);
  file.crc32 = await checksumOf(sourceOfBytes(bytes), pace);
  await env.db.write((sql) => upsertFolderFile(sql, file));
  return file;
}

async function keepPhotos(env, work, paths) {
  const known = new Map(work.files.map((file) => [file.name, file]));
  const advance = trackProgress(work.onProgress, paths.length, [RECORDS_SHARE, WRITING_SHARE]);
  const kept = [];
  for (const path of paths) {
    const file = await keepPhoto(env, work, path, known.get(path));
    if (file) kept.push({ name: path, size: file.size, crc32: file.crc32 });
    advance(1);
    await work.pace();
  }
  return kept;
}

/** The day's zip. Its manifest lists the photos with their checksums, so they are put in the folder on the way. */
async function packDay(env, work, ledger) {
  const { signal, onProgress } = work;
  const advance = trackProgress(onProgress, 1, [0, RECORDS_SHARE]);
  const bytes = await packZip(env, { signal }, async (zip) => {
    const files = await ledger.addRecords(zip, advance);
    const folderPhotos = await keepPhotos(env, work, ledger.photoPaths);
    await zip.add(MANIFEST_NAME, JSON.stringify({ ...ledger.manifest, part: 1, parts: 1, files, folderPhotos }));
  });
  await checkBackup(env, [sourceOfBytes(bytes)], { signal, onProgress });
  return bytes;
}

/** Notes which photos have left the ledger with this run, and which are back. */
async function updateDropped(sql, { files, run }, paths) {
  const held = new Set(paths);
  const namesOf = (isWanted) =>
    files.filter((file) => isPhotoPath(file.name) && isWanted(file)).map(({ name }) => name);
  const dropped = namesOf(({ name, droppedRun }) => droppedRun === null && !held.has(name));
  const returned = namesOf(({ name, droppedRun }) => droppedRun !== null && held.has(name));
  await updateDroppedRun(sql, dropped, run);
  await updateDroppedRun(sql, returned, null);
}

async function addDay(env, work, ledger) {
  const { folder, series, run, pace } = work;
  const { createdSec, tables } = ledger.manifest;
  const bytes = await packDay(env, work, ledger);
  const name = dayName({ date: dateAt(createdSec, env.clock.zone()), blocks: tables.blocks.rows, run });
  const file = await addToSeries(env, folder, { parent: series.days, name, bytes, run }, pace);
  const crc32 = await checksumOf(sourceOfBytes(bytes), pace);
  await env.db.write(async (sql) => {
    await upsertFolderFile(sql, { ...file, crc32 });
    await updateDropped(sql, work, ledger.photoPaths);
    await updateLastBackup(sql, { createdSec, changeCount: ledger.changeCount });
    await deleteState(sql, 'folderProblem');
  });
}

/** Days go before photos, so that a kill never leaves a day without its own. */
async function thinOut(env, { folder, pace }) {
  const files = await env.db.read(selectFolderFiles);
  const days = daysAmong(files);
  const kept = chooseKeptDays(days);
  const unneeded = [
    ...days.filter((day) => !kept.includes(day)),
    ...files.filter((file) => isPhotoPath(file.name) && !isPhotoNeeded(file, kept)),
  ];
  for (const file of unneeded) {
    await removeFromSeries(env, folder, file);
    await pace();
  }
}

async function runOnce(env, folder, options) {
  await folder.checkAccess();
  const series = await openSeries(env, folder);
  const files = await env.db.read(selectFolderFiles);
  for (const day of daysAmong(files)) if (!isWhole(day)) await removeFromSeries(env, folder, day);
  const run = (newestFirst(daysAmong(files))[0]?.run ?? 0) + 1;
  const work = { ...options, folder, series, files, run, pace: createPace(options.signal) };
  await withLedgerAsOfNow(env, work.pace, (ledger) => addDay(env, work, ledger));
  await thinOut(env, work);
}

/** Adds today to the `folder` (see `platform/folders.js`). A failure is also kept for the Ledger, by its code. */
export async function backUpToFolder(env, folder, options = {}) {
  try {
    await runOnce(env, folder, options);
  } catch (error) {
    const code = error instanceof Refusal ? error.code : 'backupFolder.errors.failed';
    if (!options.signal?.aborted) await env.db.write((sql) => upsertState(sql, 'folderProblem', code));
    throw error;
  }
}

/** The remembered folder's `name`, the `lastDate` that it holds and the last run's `problem`; or null while it is off. */
export async function loadFolderStatus(env) {
  const folder = await env.folders.recall();
  if (!folder) return null;
  return env.db.read(async (sql) => ({
    name: folder.name,
    lastDate: newestFirst((await selectFolderFileNames(sql, DAY_PREFIX)).map(parseDayName))[0]?.date ?? null,
    problem: await selectState(sql, 'folderProblem'),
  }));
}

/** What the folder holds stays there, and choosing it again carries on with it. */
export async function stopFolderBackup(env) {
  await env.folders.forget();
  await env.db.write((sql) => deleteState(sql, 'folderProblem'));
}

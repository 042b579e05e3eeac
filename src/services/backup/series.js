// This ledger's own corner of the backup folder. The database remembers it and lists its files, so a ledger that is
// new, restored or recovered knows of none, begins its own, and cannot touch another's.
import { selectState, upsertState } from '../../db/deviceState';
import { deleteFolderFile, deleteFolderFiles, upsertFolderFile } from '../../db/folderFiles';
import { seriesName } from '../../domain/backupFolder';
import { PHOTO_FOLDER } from '../../domain/photos';
import { Refusal } from '../../domain/refusal';
import { todayOf } from '../environment';
import { isSameContent, sourceOfBytes } from '../transfer/bytes';

const ANY_TYPE = 'application/octet-stream';

const upsertSeries = (sql, series) => upsertState(sql, 'folderSeries', JSON.stringify(series));

async function makePhotoFolder(folder, parent) {
  const address = await folder.createFolder(parent, PHOTO_FOLDER);
  // Keeps the photos out of Android's gallery, and so out of its uploads. Not every drive takes the name.
  await folder.createFile(address, '.nomedia', ANY_TYPE).catch(() => {});
  return address;
}

/** Resolves to the addresses of the series' folders, for `days` and for `photos`, and makes what is not there. */
export async function openSeries(env, folder) {
  const known = JSON.parse(await env.db.read((sql) => selectState(sql, 'folderSeries')));
  let series = known;
  if (known?.root !== folder.root || !(await folder.hasFolder(known.days))) {
    const days = await folder.createFolder(folder.root, seriesName(todayOf(env), env.newId()));
    series = { root: folder.root, days };
    await env.db.write((sql) => deleteFolderFiles(sql).then(() => upsertSeries(sql, series)));
  }
  if (!series.photos || !(await folder.hasFolder(series.photos))) {
    series = { ...series, photos: await makePhotoFolder(folder, series.days) };
    await env.db.write((sql) => upsertSeries(sql, series));
  }
  return series;
}

export async function removeFromSeries(env, folder, { name, address }) {
  await folder.remove(address);
  await env.db.write((sql) => deleteFolderFile(sql, name));
}

/**
 * Writes a new file under `parent` and reads it back. It is listed before it is written, so that what a kill leaves of
 * it is known to be the app's own. Resolves to its row, which the caller stores again with its checksum.
 */
export async function addToSeries(env, folder, { parent, name, bytes, run }, pace) {
  const address = await folder.createFile(parent, name.split('/').at(-1), ANY_TYPE);
  const file = { name, address, size: bytes.length, crc32: null, firstRun: run };
  try {
    await env.db.write((sql) => upsertFolderFile(sql, file));
    await folder.write(address, sourceOfBytes(bytes));
    await pace();
    const isWhole = await isSameContent(env, sourceOfBytes(bytes), sourceOfBytes(await folder.read(address)), pace);
    if (!isWhole) throw new Refusal('backupFolder.errors.unwritable');
    return file;
  } catch (error) {
    await folder.remove(address).catch(() => {});
    throw error;
  }
}

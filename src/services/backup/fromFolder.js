// Finds backups in a folder by their names alone, since the ledger that wrote them may be gone.
import { UNPACK_LIMITS, refusePast } from '../../domain/backup';
import { mayBeSeries, newestFirst, parseDayName, plainName } from '../../domain/backupFolder';
import { PHOTO_FOLDER } from '../../domain/photos';
import { Refusal } from '../../domain/refusal';
import { sourceOfBytes } from '../transfer/bytes';
import { stageRestore } from './restore';

function seriesAmong(name, entries) {
  const days = entries
    .filter((entry) => !entry.isFolder && parseDayName(entry.name))
    .map((entry) => ({ ...entry, ...parseDayName(entry.name) }));
  const photoFolders = entries.filter((entry) => entry.isFolder && plainName(entry.name) === PHOTO_FOLDER);
  return { name, days: newestFirst(days), photoFolders };
}

/** The series in a folder, which may itself be one, as { name, days }. The one with the latest day comes first. */
export async function findSeries(folder) {
  const entries = await folder.list(folder.root);
  const all = [seriesAmong(folder.name, entries)];
  for (const { name, address, isFolder } of entries) {
    if (isFolder && mayBeSeries(name)) all.push(seriesAmong(name, await folder.list(address)));
  }
  const found = all.filter(({ days }) => days.length);
  if (!found.length) throw new Refusal('backupFolder.errors.empty');
  const orderOf = ({ name, days }) => days[0].date + name;
  return found.sort((a, b) => (orderOf(a) < orderOf(b) ? 1 : -1));
}

/** A photo can have several files, where a killed run left an empty one under its name. */
async function listPhotoFiles(folder, { photoFolders }) {
  const addresses = new Map();
  for (const photoFolder of photoFolders) {
    for (const { name, address } of await folder.list(photoFolder.address)) {
      const path = `${PHOTO_FOLDER}/${plainName(name)}`;
      addresses.set(path, [...(addresses.get(path) ?? []), address]);
    }
  }
  return addresses;
}

/** `stageRestore` for one day of a series. */
export async function stageFolderRestore(devices, { folder, series, day }, options) {
  refusePast(UNPACK_LIMITS.dayBytes, await folder.size(day.address));
  const photoFiles = await listPhotoFiles(folder, series);
  async function readPhoto({ name, size }) {
    for (const address of photoFiles.get(name) ?? []) {
      if ((await folder.size(address)) === size) return sourceOfBytes(await folder.read(address));
    }
    return null;
  }
  // A file that cannot be read is one lost photo, where a folder that has gone ends the restore.
  const readFolderPhoto = (photo) =>
    readPhoto(photo).catch((error) => (error.code === 'backupFolder.errors.unreadable' ? null : Promise.reject(error)));
  return stageRestore(devices, [sourceOfBytes(await folder.read(day.address))], { ...options, readFolderPhoto });
}

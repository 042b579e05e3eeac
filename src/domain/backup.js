// The backup format, which docs/backup-format.md describes.
import { PHOTO_FOLDER } from './photos';
import { Refusal } from './refusal';
import { sumOf } from './spans';

export const BACKUP_FORMAT = { format: 'personal-time-ledger-backup', version: 1 };
export const BACKUP_MIME_TYPE = 'application/zip';
export const MANIFEST_NAME = 'manifest.json';
const RECORDS_FOLDER = 'records';

export const MEGABYTE = 1e6;

/** The most that is unpacked: of an entry that is read whole, of a photo, of all that one part holds, and of a folder's day. */
export const UNPACK_LIMITS = {
  textBytes: 16 * MEGABYTE,
  photoBytes: 1000 * MEGABYTE,
  partBytes: 8000 * MEGABYTE,
  dayBytes: 200 * MEGABYTE,
};

/** Under 2 GiB and 65,535 entries, which every zip tool and file system takes. */
export const PART_LIMITS = { bytes: 2000 * MEGABYTE, photos: 30_000 };

/** A byte of records, which is packed and passes through SQLite, takes about this many times a photo's. */
export const RECORD_WEIGHT = 10;

/** Packing the records saves about half their database's size, and is slow. It must take a tenth off the backup. */
export const isWorthPacking = (databaseBytes, photoBytes) => databaseBytes / 2 > photoBytes / 10;

export const BACKUP_PREFIX = 'time-ledger-backup-';

const PHOTO_PATH = new RegExp(`^${PHOTO_FOLDER}/\\w[\\w.-]*$`);
const PAGE_NAME = new RegExp(`^${RECORDS_FOLDER}/(\\w+)-\\d+\\.json$`);

export const damaged = (cause) => new Refusal('backup.errors.damaged', {}, { cause });

export const isDamagedBackup = (error) => error.code === 'backup.errors.damaged';

export const pageName = (table, number) => `${RECORDS_FOLDER}/${table}-${String(number).padStart(5, '0')}.json`;

/** Undefined for an entry that is no page of records. */
export const tableOfPage = (name) => PAGE_NAME.exec(name)?.[1];

export const isPhotoPath = (path) => PHOTO_PATH.test(path);

export const leavesFolder = (name) => /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i.test(name);

export const partName = (date, part, parts) =>
  `${BACKUP_PREFIX}${date}${parts > 1 ? `-part-${part}-of-${parts}` : ''}.zip`;

export const sumSizes = (files) => sumOf(files, (file) => file.size);

export function refusePast(limitBytes, size) {
  if (size > limitBytes) throw new Refusal('backup.errors.tooLarge', { megabytes: limitBytes / MEGABYTE });
}

/** Deals photos ({ size }) into parts. The first part also holds the records. */
export function splitIntoParts(photos, recordBytes, limits) {
  const parts = [[]];
  let bytes = recordBytes;
  for (const photo of photos) {
    if (bytes + photo.size > limits.bytes || parts.at(-1).length === limits.photos) {
      parts.push([]);
      bytes = 0;
    }
    parts.at(-1).push(photo);
    bytes += photo.size;
  }
  return parts;
}

const isCount = (value) => Number.isSafeInteger(value) && value > 0;

/** Refuses a manifest that this release cannot follow. */
export function checkManifest(manifest, newestDatabaseVersion) {
  const { version, databaseVersion, createdSec, part, parts, files, folderPhotos = [] } = manifest;
  if (version > BACKUP_FORMAT.version || databaseVersion > newestDatabaseVersion) {
    throw new Refusal('backup.errors.newer');
  }
  const isWellFormed =
    [version, databaseVersion, createdSec, part, parts].every(isCount) &&
    part <= parts &&
    [files, folderPhotos].every((list) => Array.isArray(list) && list.every((file) => typeof file?.name === 'string'));
  if (!isWellFormed) throw damaged();
  const isSafe =
    files.every(({ name }) => isPhotoPath(name) || tableOfPage(name)) &&
    folderPhotos.every(({ name }) => isPhotoPath(name));
  if (!isSafe) throw new Refusal('backup.errors.unsafePath');
}

/** The parts ({ manifest }) of one whole backup, in order. One that was chosen twice counts once. */
export function orderParts(found) {
  const { id, parts: total } = found[0].manifest;
  if (found.some(({ manifest }) => manifest.id !== id)) throw new Refusal('backup.errors.mixed');
  const byNumber = new Map(found.map((part) => [part.manifest.part, part]));
  const ordered = [];
  for (let part = 1; part <= total; part++) {
    if (!byNumber.has(part)) throw new Refusal('backup.errors.partMissing', { part, parts: total });
    ordered.push(byNumber.get(part));
  }
  return ordered;
}

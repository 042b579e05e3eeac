import { strFromU8 } from 'fflate';
import { MIGRATIONS } from '../../db/migrate';
import {
  BACKUP_FORMAT,
  MANIFEST_NAME,
  UNPACK_LIMITS,
  checkManifest,
  damaged,
  isPhotoPath,
  leavesFolder,
  orderParts,
  refusePast,
  sumSizes,
  tableOfPage,
} from '../../domain/backup';
import { Refusal } from '../../domain/refusal';
import { listEntries, unpackWhole } from '../transfer/zipReader';

const baseName = (name) => name.slice(name.lastIndexOf('/') + 1);

/** Null for some other program's manifest. */
function parseManifest(text) {
  try {
    const manifest = JSON.parse(text);
    return manifest.format === BACKUP_FORMAT.format ? manifest : null;
  } catch {
    return null;
  }
}

/**
 * What a manifest lists: its `pages` as entries, and its `photos` as { name, size, crc32, entry }, where a photo that is
 * missing or changed has no entry. An entry's checksum must be the manifest's too, since zipping again gives a damaged
 * file a valid one.
 */
function findListed(manifest, root, byName) {
  const found = manifest.files.map((file) => ({ ...file, entry: byName.get(root + file.name) }));
  for (const { name, entry } of found) {
    if (isPhotoPath(name)) refusePast(UNPACK_LIMITS.photoBytes, entry?.size);
    else if (entry) refusePast(UNPACK_LIMITS.textBytes, entry.size);
    else throw new Refusal('backup.errors.fileMissing', { name });
  }
  refusePast(UNPACK_LIMITS.partBytes, sumSizes(found.flatMap(({ entry }) => entry ?? [])));
  const isAsListed = ({ size, crc32, entry }) => entry?.size === size && entry?.crc32 === crc32;
  const pages = found.filter(({ name }) => !isPhotoPath(name));
  if (!pages.every(isAsListed)) throw damaged();
  return {
    pages: pages.map(({ name, entry }) => ({ ...entry, name })),
    photos: found
      .filter(({ name }) => isPhotoPath(name))
      .map((photo) => (isAsListed(photo) ? photo : { ...photo, entry: null })),
  };
}

/** A part lies wherever its manifest does, so folders around it and the files that desktops add do not matter. */
async function findParts(source, pace) {
  const entries = await listEntries(source, pace);
  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  const parts = [];
  for (const entry of entries.filter(({ name }) => baseName(name) === MANIFEST_NAME)) {
    const manifest = parseManifest(strFromU8(await unpackWhole(entry, pace)));
    if (!manifest) continue;
    checkManifest(manifest, MIGRATIONS.length);
    parts.push({ manifest, ...findListed(manifest, entry.name.slice(0, -MANIFEST_NAME.length), byName) });
  }
  if (!parts.length) {
    const holdsRecords = entries.some(({ name }) => tableOfPage(name.split('/').slice(-2).join('/')));
    throw holdsRecords ? damaged() : new Refusal('backup.errors.foreign');
  }
  if (entries.some(({ name }) => leavesFolder(name))) throw new Refusal('backup.errors.unsafePath');
  return parts;
}

/** All that can be checked without unpacking. Resolves to the first part's `manifest` and all `pages` and `photos`. */
export async function openBackup(sources, pace) {
  const found = [];
  for (const source of sources) found.push(...(await findParts(source, pace)));
  const parts = orderParts(found);
  const [pages, photos] = ['pages', 'photos'].map((kind) => parts.flatMap((part) => part[kind]));
  return { manifest: parts[0].manifest, pages, photos };
}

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
import { listEntries, unpackText } from '../transfer/zipReader';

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
 * The entries that a manifest lists, under its names. Their checksums must be the manifest's too, since zipping again
 * gives a damaged file a valid one.
 */
function findListed(manifest, root, byName) {
  const listed = manifest.files.map(({ name, size, crc32 }) => {
    const entry = byName.get(root + name);
    if (!entry) throw new Refusal('backup.errors.fileMissing', { name });
    refusePast(isPhotoPath(name) ? UNPACK_LIMITS.photoBytes : UNPACK_LIMITS.textBytes, entry.size);
    return { ...entry, name, isAsListed: entry.size === size && entry.crc32 === crc32 };
  });
  refusePast(UNPACK_LIMITS.partBytes, sumSizes(listed));
  if (!listed.every((entry) => entry.isAsListed)) throw damaged();
  return listed;
}

/** A part lies wherever its manifest does, so folders around it and the files that desktops add do not matter. */
async function findParts(source, pace) {
  const entries = await listEntries(source, pace);
  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  const parts = [];
  for (const entry of entries.filter(({ name }) => baseName(name) === MANIFEST_NAME)) {
    const manifest = parseManifest(await unpackText(entry, pace));
    if (!manifest) continue;
    checkManifest(manifest, MIGRATIONS.length);
    parts.push({ manifest, entries: findListed(manifest, entry.name.slice(0, -MANIFEST_NAME.length), byName) });
  }
  if (!parts.length) {
    const holdsRecords = entries.some(({ name }) => tableOfPage(name.split('/').slice(-2).join('/')));
    throw holdsRecords ? damaged() : new Refusal('backup.errors.foreign');
  }
  if (entries.some(({ name }) => leavesFolder(name))) throw new Refusal('backup.errors.unsafePath');
  return parts;
}

/** All that can be checked without unpacking. Resolves to the first part's `manifest` and every part's `entries`. */
export async function openBackup(sources, pace) {
  const found = [];
  for (const source of sources) found.push(...(await findParts(source, pace)));
  const parts = orderParts(found);
  return { manifest: parts[0].manifest, entries: parts.flatMap((part) => part.entries) };
}

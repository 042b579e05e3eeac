// A photo that is damaged or missing costs only itself.
import { UNPACK_LIMITS, damaged, isDamagedBackup, refusePast } from '../../domain/backup';
import { checksumOf, forEachSlice, sourceOfFile } from '../transfer/bytes';
import { streamEntry } from '../transfer/zipReader';
import { refuseNoRoom } from './switching';

const isAsListed = async (source, { size, crc32 }, pace) =>
  source !== null && source.size === size && (await checksumOf(source, pace)) === crc32;

/** Hands a photo's bytes to `take`, from the zip or else from the folder beside it, and refuses any but the listed. */
async function streamPhoto(photo, { pace, readFolderPhoto }, take) {
  if (photo.entry) {
    // One flipped bit in a photo's listing can look like a password.
    const asDamage = (error) => Promise.reject(error.code === 'backup.errors.packing' ? damaged() : error);
    return streamEntry(photo.entry, pace, take).catch(asDamage);
  }
  refusePast(UNPACK_LIMITS.photoBytes, photo.size);
  const source = await readFolderPhoto?.(photo);
  if (!source || !(await isAsListed(source, photo, pace))) throw damaged();
  return forEachSlice(source, pace, take);
}

/** Resolves to whether the photo was whole. One that was not leaves no file. */
async function stagePhoto(files, path, photo, work) {
  const file = await files.create(path).catch(refuseNoRoom);
  try {
    await streamPhoto(photo, work, (chunk) => file.write(chunk).catch(refuseNoRoom));
  } catch (error) {
    await file.close().catch(() => {});
    if (!isDamagedBackup(error)) throw error;
    await files.remove(path);
    return false;
  }
  await file.close().catch(refuseNoRoom);
  return true;
}

/** Resolves to the paths of the photos that are lost: neither whole in the backup nor still on this device. */
export async function stagePhotos(files, photos, incomingPath, work) {
  const lost = [];
  for (const photo of photos) {
    const isStaged = await stagePhoto(files, incomingPath(photo.name), photo, work);
    if (!isStaged && !(await isAsListed(await sourceOfFile(files, photo.name), photo, work.pace)))
      lost.push(photo.name);
    work.advance(photo.size);
  }
  return lost;
}

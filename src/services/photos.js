import { selectUnusedPaths } from '../db/photos';
import { PHOTO_FOLDER, photoPath, parseTakenSec } from '../domain/photos';
import { Refusal } from '../domain/refusal';
import { listHeldPhotos } from './backup/heldPhotos';
import { loadOwner } from './profile';
import { loadSparedPhotos } from './safety/shelf';
import { sweepThumbnails } from './thumbnails';

/** Resolves to the `photos` that were kept, and the `problems` (Refusals) of those that were not. */
async function keepPictures(env, readers, { signal, onNamed, onKept, onCount } = {}) {
  const profile = await loadOwner(env);
  const photos = [];
  let [unreadable, notStored] = [0, 0];

  async function keep({ source, extension, width, height, exif }) {
    const id = env.newId();
    const path = photoPath(profile.id, id, extension);
    onNamed?.(path);
    try {
      await env.files.adopt(source, path);
    } catch {
      // The next picture may be smaller, so it is still tried.
      notStored += 1;
      return;
    }
    photos.push({ id, path, width, height, takenSec: parseTakenSec(exif, env.clock.zone()) });
    if (!signal?.aborted) onKept?.(photos.at(-1));
  }

  for (const [done, read] of readers.entries()) {
    if (signal?.aborted) break;
    onCount?.({ done, total: readers.length });
    const picture = await read();
    if (picture.width > 0 && picture.height > 0) await keep(picture);
    else unreadable += 1;
  }
  const problems = [
    new Refusal('photo.errors.unreadable', { count: unreadable }),
    new Refusal('photo.errors.notStored', { count: notStored }),
  ].filter((problem) => problem.params.count);
  return { photos, problems };
}

/**
 * Takes pictures from the 'camera' or 'library' into the app's directory, one by one until `signal` is aborted.
 * `onCount({ done, total })` and `onNamed(path)` come before each file, and `onKept(photo)` after it.
 */
export const pickPhotos = (env, { source, owner, ...following }) =>
  env.photoPicker.pick(source, owner, (readers) => keepPictures(env, readers, following));

/** The same for a pick during which the app was closed, with its `owner`. Null if there was none. */
export const resumePicking = (env) =>
  env.photoPicker.resume(async (readers, owner) => ({ owner, ...(await keepPictures(env, readers)) }));

/** Deletes the files that neither the database, a safety copy nor `listHeld()` names, and their thumbnails. */
export async function sweepPhotos(env, listHeld) {
  if (!(await loadOwner(env))) return;
  const paths = await env.files.list(PHOTO_FOLDER);
  // In the queue, so that no save or undo falls between asking and deleting.
  await env.db.read(async (sql) => {
    const unused = await selectUnusedPaths(sql, paths);
    const held = new Set([...(await loadSparedPhotos(env)), ...listHeldPhotos(), ...listHeld()]);
    for (const path of unused) if (!held.has(path)) await env.files.remove(path);
  });
  await sweepThumbnails(env);
}

export const locatePhoto = (env, path) => env.files.locate(path);

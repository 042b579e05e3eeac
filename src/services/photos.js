import { selectUnusedPaths } from '../db/photos';
import { PHOTO_FOLDER, photoPath, parseTakenSec } from '../domain/photos';
import { Refusal } from '../domain/refusal';
import { listHeldPhotos } from './backup/heldPhotos';
import { loadOwner } from './profile';
import { loadSparedPhotos } from './safety/shelf';

/** Resolves to the `photos` that were kept, and the `problems` (Refusals) of those that were not. */
async function keepPictures(env, pictures, onNamed) {
  const profile = await loadOwner(env);
  const readable = pictures.filter(({ width, height }) => width > 0 && height > 0);
  const photos = [];
  for (const { source, extension, width, height, exif } of readable) {
    const id = env.newId();
    const path = photoPath(profile.id, id, extension);
    onNamed?.(path);
    await env.files.adopt(source, path).then(
      () => photos.push({ id, path, width, height, takenSec: parseTakenSec(exif, env.clock.zone()) }),
      // Counted below. The next picture may be smaller, so it is still tried.
      () => {},
    );
  }
  const problems = [
    new Refusal('photo.errors.unreadable', { count: pictures.length - readable.length }),
    new Refusal('photo.errors.notStored', { count: readable.length - photos.length }),
  ].filter((problem) => problem.params.count);
  return { photos, problems };
}

/** Takes pictures from the 'camera' or 'library' into the app's directory. `onNamed(path)` comes before each file. */
export const pickPhotos = (env, { source, owner, onNamed }) =>
  env.photoPicker.pick(source, owner, (pictures) => keepPictures(env, pictures, onNamed));

/** The same for a pick during which the app was closed, with its `owner`. Null if there was none. */
export const resumePicking = (env) =>
  env.photoPicker.resume(async (pictures, owner) => ({ owner, ...(await keepPictures(env, pictures)) }));

/** Deletes the files that neither the database, a safety copy nor `listHeld()` names. */
export async function sweepPhotos(env, listHeld) {
  if (!(await loadOwner(env))) return;
  const paths = await env.files.list(PHOTO_FOLDER);
  // In the queue, so that no save or undo falls between asking and deleting.
  await env.db.read(async (sql) => {
    const unused = await selectUnusedPaths(sql, paths);
    const held = new Set([...(await loadSparedPhotos(env)), ...listHeldPhotos(), ...listHeld()]);
    for (const path of unused) if (!held.has(path)) await env.files.remove(path);
  });
}

export const locatePhoto = (env, path) => env.files.locate(path);

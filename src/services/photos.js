import { photoPath, readTakenSec } from '../domain/photos';
import { Refusal } from '../domain/refusal';
import { loadOwner } from './profile';

/** Resolves to the `photos` that were kept, and the `problems` (Refusals) of those that were not. */
async function keepPictures(env, pictures, onNamed) {
  const profile = await loadOwner(env);
  const readable = pictures.filter(({ width, height }) => width > 0 && height > 0);
  const photos = [];
  for (const { source, extension, width, height, exif } of readable) {
    const id = env.newId();
    const path = photoPath(profile.id, id, extension);
    onNamed(path);
    await env.files.adopt(source, path).then(
      () => photos.push({ id, path, width, height, takenSec: readTakenSec(exif, env.clock.zone()) }),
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

export const locatePhoto = (env, path) => env.files.locate(path);

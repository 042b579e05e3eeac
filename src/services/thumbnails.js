// Small copies of photos, for lists. Each is made when it is first shown, so a photo needs none wherever it came from.
import { PHOTO_FOLDER, THUMBNAIL_FOLDER, thumbnailPath } from '../domain/photos';
import { formatToKeep } from '../domain/pictures';
import { takingTurns } from '../domain/turns';

// The short side of a 4:3 photo then fills the largest tile at three pixels a point.
const FOR_A_TILE = { maxSide: 448, quality: 0.8 };
const UNFINISHED = `${THUMBNAIL_FOLDER}/unfinished`;

// A decoded photo takes some 50 MB.
const inTurn = takingTurns();

/** A stored photo drawn anew (see `platform/pictures.js`), with its `format`. Null if it is missing or no picture. */
export async function redrawPhoto({ files, pictures }, path, options) {
  if (!(await files.size(path))) return null;
  const format = formatToKeep(await files.read(path, 0, 2));
  const picture = await pictures.redraw(await files.locate(path), { ...options, format });
  return picture && { ...picture, format };
}

async function writeThumbnail(env, path) {
  const { files } = env;
  const target = thumbnailPath(path);
  const picture = !(await files.size(target)) && (await redrawPhoto(env, path, FOR_A_TILE));
  if (!picture) return;
  try {
    const file = await files.create(UNFINISHED);
    await file.write(picture.bytes).finally(file.close);
    // A power cut can leave an empty one.
    await files.remove(target);
    await files.move(UNFINISHED, target);
  } catch {
    await files.remove(UNFINISHED);
  }
}

/**
 * The address of a photo's thumbnail, or null if the photo is missing. With no room for one, the photo stands in.
 * None is made once `signal` is aborted, so that tiles which have left the screen hold up no others.
 */
export async function locateThumbnail(env, path, signal) {
  const { files } = env;
  const target = thumbnailPath(path);
  if ((await files.size(path)) === null) return null;
  if (!(await files.size(target))) await inTurn(() => signal?.aborted || writeThumbnail(env, path)).catch(() => {});
  return (await files.locate(target)) ?? files.locate(path);
}

/** Deletes the thumbnails whose photo is gone. */
export const sweepThumbnails = ({ files }) =>
  inTurn(async () => {
    const wanted = new Set((await files.list(PHOTO_FOLDER)).map(thumbnailPath));
    for (const path of await files.list(THUMBNAIL_FOLDER)) if (!wanted.has(path)) await files.remove(path);
  });

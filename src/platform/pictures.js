import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { THUMBNAIL_FOLDER } from '../domain/photos';
import { fitWithin } from '../domain/pictures';
import { Refusal } from '../domain/refusal';
import { takingTurns } from '../domain/turns';
import { discard, readSlice } from './entries';

const clearCache = () => discard(new Directory(Paths.cache, 'ImageManipulator'));

// A thumbnail can be asked for during an export, and each drawing clears the cache behind it.
const inTurn = takingTurns();

// Not through expo-image's `loadAsync`, which decodes a photo small but keeps a copy in a cache of its own.
async function redraw(address, { maxSide, format, quality }) {
  const context = ImageManipulator.manipulate(address);
  let original, scaled;
  try {
    original = await context.renderAsync().catch(() => null);
    if (!original) return null;
    const size = fitWithin(original, maxSide);
    scaled = await context.resize(size).renderAsync();
    const { uri } = await scaled
      .saveAsync({ format, compress: quality })
      .catch((cause) => Promise.reject(new Refusal('errors.storageFull', {}, { cause })));
    const file = new File(uri);
    return { bytes: readSlice(file, 0, file.size), ...size };
  } finally {
    // A decoded photo takes some 50 MB, which the script's collector does not see.
    for (const held of [context, original, scaled]) held?.release();
    clearCache();
  }
}

export const devicePictures = {
  /**
   * Draws the picture at an address anew: upright, at most `maxSide` pixels long, and with nothing of the old file
   * but its pixels. `format` is 'jpeg' or 'png'. Resolves to { bytes, width, height }, or to null if it is no picture.
   */
  redraw: (address, options) => inTurn(() => redraw(address, options)),

  /** Deletes all that was drawn from photos: the thumbnails, and what an interrupted drawing left behind. */
  forget() {
    clearCache();
    discard(new Directory(Paths.document, THUMBNAIL_FOLDER));
  },
};

import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Refusal } from '../domain/refusal';
import { fitWithin } from '../domain/pictures';
import { discard, readSlice } from './entries';

const forget = () => discard(new Directory(Paths.cache, 'ImageManipulator'));

export const devicePictures = {
  /**
   * Draws the picture at an address anew: upright, at most `maxSide` pixels long, and with nothing of the old file
   * but its pixels. `format` is 'jpeg' or 'png'. Resolves to { bytes, width, height }, or to null if it is no picture.
   */
  async redraw(address, { maxSide, format, quality }) {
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
      forget();
    }
  },

  /** Deletes what an interrupted export left behind. */
  forget,
};

import { THUMBNAIL_FOLDER } from '../domain/photos';
import { fitWithin } from '../domain/pictures';
import { takingTurns } from '../domain/turns';
import { deviceFiles, fileAt } from './files.web';

const inTurn = takingTurns();

/** Lends a file's pixels to `work`, or resolves to null if it is no picture. One at a time, since a photo's take 50 MB. */
export const withPixels = (blob, work) =>
  inTurn(async () => {
    const bitmap = await createImageBitmap(blob).catch(() => null);
    try {
      return bitmap && (await work(bitmap));
    } finally {
      bitmap?.close();
    }
  });

/**
 * The interface of `pictures.js`. In a browser expo-image-manipulator scales in script, which stalls the page, and
 * keeps a lossless copy of each picture at its full size.
 */
export const devicePictures = {
  async redraw(address, { maxSide, format, quality }) {
    // From the file and not an Image, which would be decoded twice.
    return withPixels(fileAt(address), async (original) => {
      const { width, height } = fitWithin(original, maxSide);
      const canvas = new OffscreenCanvas(width, height);
      const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
      context.drawImage(original, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
      // Its pixels would otherwise wait for the collector.
      canvas.width = 0;
      return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
    });
  },
  // The next sweep deletes those that a failure leaves.
  forget: () => deviceFiles.removeFolder(THUMBNAIL_FOLDER).catch(() => {}),
};

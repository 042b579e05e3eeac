import { fitWithin } from '../domain/pictures';

/**
 * The interface of `pictures.js`. In a browser expo-image-manipulator scales in script, which stalls the page, and
 * keeps a lossless copy of each picture at its full size.
 */
export const devicePictures = {
  async redraw(address, { maxSide, format, quality }) {
    // From the file and not an Image, which would be decoded twice.
    const original = await fetch(address)
      .then((response) => response.blob())
      .then(createImageBitmap)
      .catch(() => null);
    if (!original) return null;
    const { width, height } = fitWithin(original, maxSide);
    const canvas = new OffscreenCanvas(width, height);
    Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' }).drawImage(original, 0, 0, width, height);
    original.close();
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
    return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
  },
  forget() {},
};

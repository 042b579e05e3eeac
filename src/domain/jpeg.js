// Word ignores the turn that a camera notes in EXIF, and LibreOffice obeys it. A document that drops the note and
// turns the picture itself looks the same in both, and does not tell where the picture was taken.

const [START_OF_IMAGE, START_OF_SCAN, APP1] = [0xffd8, 0xffda, 0xffe1];
const EXIF = 0x45786966;
const LITTLE_ENDIAN = 0x4949;
const ORIENTATION = 0x0112;

/** By EXIF orientation, from 1: mirror first, then turn clockwise. */
const TURNS = [
  [0, false],
  [0, true],
  [180, false],
  [180, true],
  [270, true],
  [90, false],
  [90, true],
  [270, false],
];

function readOrientation(tiff) {
  if (tiff.byteLength < 8) return 1;
  const little = tiff.getUint16(0) === LITTLE_ENDIAN;
  const directory = tiff.getUint32(4, little);
  for (let entry = directory + 2, index = 0; entry + 12 <= tiff.byteLength; entry += 12, index++) {
    if (index === tiff.getUint16(directory, little)) break;
    if (tiff.getUint16(entry, little) === ORIENTATION) return tiff.getUint16(entry + 8, little);
  }
  return 1;
}

/**
 * From a picture's first bytes: how to turn it upright, and the `kept` [from, to) ranges of its `size` bytes, which
 * leave out a JPEG's EXIF and XMP. Any other picture is kept whole.
 */
export function inspectPicture(head, size) {
  const view = new DataView(head.buffer, head.byteOffset, head.length);
  const kept = [[0, size]];
  let orientation = 1;
  const isJpeg = head.length > 2 && view.getUint16(0) === START_OF_IMAGE;
  for (let at = 2; isJpeg && at + 4 <= head.length && head[at] === 0xff && view.getUint16(at) !== START_OF_SCAN;) {
    const end = at + 2 + view.getUint16(at + 2);
    if (view.getUint16(at) === APP1) {
      kept.at(-1)[1] = at;
      kept.push([end, size]);
      if (end <= head.length && end > at + 10 && view.getUint32(at + 4) === EXIF) {
        orientation = readOrientation(new DataView(head.buffer, head.byteOffset + at + 10, end - at - 10));
      }
    }
    at = end;
  }
  const [degrees, mirrored] = TURNS[orientation - 1] ?? TURNS[0];
  return { degrees, mirrored, kept };
}

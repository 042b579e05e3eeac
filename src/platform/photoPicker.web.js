import { withPixels } from './pictures.web';

// Not expo-image-picker's input, which drops every file when one of them is no picture.
function chooseFiles(source) {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  else input.multiple = true;
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...input.files]);
    input.click();
  }).finally(() => input.remove());
}

async function readExif(file) {
  const { parse } = await import('exifr/dist/mini.umd.js');
  // The small build knows tags by number only.
  const tags = await parse(file, { reviveValues: false, translateKeys: false, translateValues: false });
  return { DateTimeOriginal: tags?.[0x9003], OffsetTimeOriginal: tags?.[0x9011] };
}

async function toPicture(file) {
  const size = await withPixels(file, ({ width, height }) => ({ width, height }));
  if (!size) return { source: file };
  return { source: file, extension: file.type.split('/')[1], ...size, exif: await readExif(file).catch(() => null) };
}

/** The interface of `photoPicker.js`. A browser asks for no permission, and hands nothing over after a reload. */
export const devicePhotoPicker = {
  pick: async (source, owner, keep) => keep((await chooseFiles(source)).map((file) => () => toPicture(file))),
  resume: async () => null,
  forget() {},
};

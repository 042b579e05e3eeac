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
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) return { source: file };
  const { width, height } = bitmap;
  bitmap.close();
  return {
    source: file,
    extension: file.type.split('/')[1],
    width,
    height,
    exif: await readExif(file).catch(() => null),
  };
}

/** The interface of `photoPicker.js`. A browser asks for no permission, and hands nothing over after a reload. */
export const devicePhotoPicker = {
  async pick(source, owner, keep) {
    const pictures = [];
    // One at a time, since a decoded photo takes some 50 MB.
    for (const file of await chooseFiles(source)) pictures.push(await toPicture(file));
    return keep(pictures);
  },
  resume: async () => null,
  forget() {},
};

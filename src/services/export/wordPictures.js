import { inspectPicture } from '../../domain/jpeg';
import { pictureRun, textRun } from './wordXml';

// Holds the EXIF, which is at most 64 KB and comes first or nearly so.
const HEAD_BYTES = 128 * 1024;

function partOf(photo, number) {
  const extension = /\.([a-z\d]+)$/i.exec(photo.path)?.[1].toLowerCase() ?? 'jpg';
  return {
    id: `picture${number}`,
    path: `media/picture${number}.${extension}`,
    type: `image/${extension === 'jpg' ? 'jpeg' : extension}`,
  };
}

/** A document's photos. The text places them first; their files follow it, each once however often it is shown. */
export function createAlbum({ files }, { t }) {
  const pictures = new Map();
  let placed = 0;

  async function find(photo) {
    const size = await files.size(photo.path);
    if (!size) return null;
    const picture = inspectPicture(await files.read(photo.path, 0, HEAD_BYTES), size);
    pictures.set(photo.id, { ...picture, source: photo.path, part: partOf(photo, pictures.size + 1) });
    return pictures.get(photo.id);
  }

  return {
    /** The run that shows a photo, or says that its file is missing. */
    async place(photo, description) {
      const picture = pictures.get(photo.id) ?? (await find(photo));
      if (!picture) return textRun(t('export.word.photoMissing'));
      return pictureRun({ ...photo, ...picture, partId: picture.part.id, number: ++placed, description });
    },
    parts: () => [...pictures.values()].map((picture) => picture.part),
    async addFiles(zip, onProgress) {
      for (const [index, { part, source, kept }] of [...pictures.values()].entries()) {
        await zip.addFile(`word/${part.path}`, source, kept);
        onProgress((index + 1) / pictures.size);
      }
    },
  };
}

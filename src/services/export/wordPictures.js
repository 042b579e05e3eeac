import { redrawPhoto } from '../thumbnails';
import { pictureRun, textRun } from './wordXml';

// 400 dots an inch at the size that the document shows, and still sharp when stretched across the page.
const FOR_A_PAGE = { maxSide: 1200, quality: 0.8 };

/**
 * Adds the photos at `paths` to a document, each once however often it is shown. They go in ahead of the text, which
 * must know their sizes. Resolves to their `parts`, and to `place(photo, description)` for the run that shows one.
 */
export async function addAlbum(env, zip, { paths, onPhoto, format: { t } }) {
  const added = new Map();
  for (const path of paths) {
    const picture = await redrawPhoto(env, path, FOR_A_PAGE);
    if (picture) {
      const { bytes, width, height, format } = picture;
      const id = `picture${added.size + 1}`;
      const part = { id, path: `media/${id}.${format}`, type: `image/${format}` };
      await zip.add(`word/${part.path}`, bytes, { stored: true });
      added.set(path, { part, width, height });
    }
    onPhoto();
    await zip.pace();
  }

  let placed = 0;
  function place({ path }, description) {
    if (!added.has(path)) return textRun(t('export.word.photoMissing'));
    return pictureRun({ ...added.get(path), number: ++placed, description });
  }
  return { parts: [...added.values()].map(({ part }) => part), place };
}

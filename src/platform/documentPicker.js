import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Refusal } from '../domain/refusal';
import { discard, readSlice } from './entries';

const copies = () => new Directory(Paths.cache, 'DocumentPicker');
const forget = () => discard(copies());

/** Not `File.copy`, which takes a stream of unknown length for an empty file. */
async function copyIn(uri, file) {
  try {
    copies().create({ idempotent: true });
    await copyAsync({ from: uri, to: file.uri });
  } catch (cause) {
    const isFull = /ENOSPC/.test(cause.message);
    throw new Refusal(isFull ? 'backup.errors.noRoom' : 'export.errors.notFetched', {}, { cause });
  }
}

/**
 * A cloud drive's own stream cannot always be read out of order, so it is copied. That waits for the first read, when
 * progress is on screen, unless the drive does not say how long the file is.
 */
async function toSource({ uri, name, size }, index) {
  const file = new File(copies(), String(index));
  let copying;
  const copy = () => (copying ??= copyIn(uri, file));
  if (!size) await copy();
  return {
    name,
    size: size || file.size,
    read: (offset, length) => copy().then(() => readSlice(file, offset, length)),
  };
}

export const deviceDocumentPicker = {
  /**
   * Lends the chosen files to `take(sources)`, each as { name, size, read(offset, length) }, and resolves to what that
   * does, or to null when none was chosen. Any type can be chosen, since a file may have been renamed.
   */
  async pick(take) {
    try {
      // Android's picker would make its copy on the UI thread.
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
      if (!assets?.length) return null;
      const sources = [];
      for (const asset of assets) sources.push(await toSource(asset, sources.length));
      return await take(sources);
    } finally {
      forget();
    }
  },

  /** Deletes the copies. */
  forget,
};

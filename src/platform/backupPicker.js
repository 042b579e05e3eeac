import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { discard, readSlice } from './entries';

const forget = () => discard(new Directory(Paths.cache, 'DocumentPicker'));

function toSource({ uri }) {
  const file = new File(uri);
  return { size: file.size, read: async (offset, length) => readSlice(file, offset, length) };
}

export const deviceBackupPicker = {
  /**
   * Lends the chosen files to `take(sources)`, each as { size, read(offset, length) }, and resolves to what that does,
   * or to null when none was chosen. Any type can be chosen, since a backup may have been renamed.
   */
  async pick(take) {
    try {
      // A cloud drive's own stream cannot always be read out of order.
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
      return assets?.length ? await take(assets.map(toSource)) : null;
    } finally {
      forget();
    }
  },

  /** Deletes the picker's copies. */
  forget,
};

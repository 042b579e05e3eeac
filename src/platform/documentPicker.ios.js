import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { discard, readSlice } from './entries';

// The system copies what is chosen to `tmp/<bundle id>-Inbox`, and leaves deleting it to the app.
function forget() {
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporary.exists) return;
  for (const entry of temporary.list()) if (entry.name.endsWith('-Inbox')) discard(entry);
}

const toSource = (file) => ({
  name: file.name,
  size: file.size,
  read: async (offset, length) => readSlice(file, offset, length),
});

/** The interface of `documentPicker.js`. The system's own copy is read where it lies. */
export const deviceDocumentPicker = {
  async pick(take) {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    if (!assets?.length) return null;
    const files = assets.map(({ uri }) => new File(uri));
    try {
      return await take(files.map(toSource));
    } finally {
      files.forEach(discard);
    }
  },
  forget,
};

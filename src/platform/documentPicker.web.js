import { getDocumentAsync } from 'expo-document-picker';
import { readSlice } from './files.web';

/** The interface of `documentPicker.js`. A browser reads the chosen files where they lie, and makes no copies. */
export const deviceDocumentPicker = {
  async pick(take) {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    if (!assets?.length) return null;
    return take(
      assets.map(({ file }) => ({ name: file.name, size: file.size, read: (...range) => readSlice(file, ...range) })),
    );
  },
  forget() {},
};

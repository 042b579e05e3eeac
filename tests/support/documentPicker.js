// Stands in for expo-document-picker, which copies what was chosen into the cache.
import { copyFileSync } from 'node:fs';
import { Directory, File, Paths } from './fileSystem';
import { phone } from './phoneDevice';

export async function getDocumentAsync() {
  if (!phone.documents) return { canceled: true, assets: null };
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  const assets = phone.documents.map((path, index) => {
    const copy = new File(folder, String(index));
    copyFileSync(path, copy.path);
    return { uri: copy.uri };
  });
  return { canceled: false, assets };
}

// Stands in for expo-document-picker. iOS copies what was chosen to the app's inbox, and Android hands over a content
// address. With `copyToCacheDirectory`, which is the default, each then makes a copy in the cache on the UI thread.
import { copyFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { Directory, File, Paths } from './fileSystem';
import { phone } from './phoneDevice';

const PROVIDER = 'content://drive/document/';

export const pathOfContent = (uri) => decodeURIComponent(uri.slice(PROVIDER.length));

function copyInto(folder, path) {
  folder.create({ intermediates: true, idempotent: true });
  const copy = new File(folder, basename(path));
  copyFileSync(path, copy.path);
  return copy.uri;
}

function toAsset(path, copyToCacheDirectory) {
  const isIos = process.env.EXPO_OS === 'ios';
  const inbox = new Directory(Paths.document.parentDirectory, 'tmp', 'app.timeledger.personal-Inbox');
  const uri = isIos ? copyInto(inbox, path) : PROVIDER + encodeURIComponent(path);
  return {
    uri: copyToCacheDirectory ? copyInto(new Directory(Paths.cache, 'DocumentPicker'), path) : uri,
    name: basename(path),
    size: isIos || phone.driveTellsSizes ? statSync(path).size : null,
  };
}

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (!phone.documents) return { canceled: true, assets: null };
  return { canceled: false, assets: phone.documents.map((path) => toAsset(path, copyToCacheDirectory)) };
}

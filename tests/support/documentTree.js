// Stands in for the content addresses of Android's Storage Access Framework, as expo-file-system's Kotlin uses them.
// The phone's own storage puts a document's path in its address, and any other drive only an id.
import { existsSync } from 'node:fs';
import { basename, dirname, extname, join, relative } from 'node:path';
import { phone } from './phoneDevice';

const STORAGE = 'content://com.android.externalstorage.documents';
const DRIVE = 'content://org.example.drive';

export const isContentUri = (uri) => typeof uri === 'string' && uri.startsWith('content:');

function idOf(path, authority) {
  if (authority === STORAGE) return encodeURIComponent(`primary:${relative(phone.outside, path)}`);
  if (!phone.driveIds.includes(path)) phone.driveIds.push(path);
  return `id${phone.driveIds.indexOf(path)}`;
}

export function treeUriOf(path) {
  const authority = phone.isFolderOnDrive ? DRIVE : STORAGE;
  return `${authority}/tree/${idOf(path, authority)}`;
}

export const treeOf = (uri) => uri.split('/').slice(0, 5).join('/');

export const childUriOf = (parent, path) =>
  `${treeOf(parent)}/document/${idOf(path, parent.startsWith(STORAGE) ? STORAGE : DRIVE)}`;

/** An address that was made by joining a name to another leads nowhere. */
export function pathOfUri(uri) {
  const [, authority, tree, document = tree] = /^(.+?)\/tree\/([^/]+)(?:\/document\/([^/]+))?\/?$/.exec(uri) ?? [];
  if (!tree) throw new Error(`Invalid URI: ${uri}`);
  if (authority === DRIVE) return phone.driveIds[document.slice('id'.length)];
  return join(phone.outside, decodeURIComponent(document).slice('primary:'.length));
}

/** A name that is taken gets a number, which goes before the extension only if that fits the type. */
export function freePathFor(path, mimeType) {
  const extension = mimeType === 'application/octet-stream' ? '' : extname(path);
  let free = path;
  for (let number = 1; existsSync(free); number++) {
    free = join(dirname(path), `${basename(path, extension)} (${number})${extension}`);
  }
  return free;
}

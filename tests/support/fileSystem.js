// Stands in for expo-file-system over a real directory. What it refuses follows the library's Kotlin and Swift.
import fs from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { childUriOf, freePathFor, isContentUri, pathOfUri, treeOf, treeUriOf } from './documentTree';
import { phone } from './phoneDevice';

const statOf = (path) => fs.statSync(path, { throwIfNoEntry: false });

const isOutside = (path) => path.startsWith(phone.outside);

function refuseContentUri({ contentUri }) {
  if (contentUri) throw new Error(`This method cannot be used with content URIs: ${contentUri}`);
}

/** Like a real disk, keeps what still fitted before it fails. */
function writeBytes(path, bytes, flag = 'w') {
  const room = isOutside(path) ? 'freeBytesOutside' : 'freeBytes';
  const fitting = bytes.subarray(0, Math.min(bytes.length, phone[room]));
  fs.writeFileSync(path, fitting, { flag });
  phone[room] -= fitting.length;
  if (fitting.length < bytes.length) throw new Error('write failed: ENOSPC (No space left on device)');
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

/** Writes only at the end, which is all that the app does. */
function openHandle(path, mode) {
  const descriptor = fs.openSync(path, 'r');
  return {
    offset: 0,
    readBytes(length) {
      if (mode === FileMode.WriteOnly) throw new Error('Cannot read. File opened in write-only mode.');
      const bytes = new Uint8Array(length);
      const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
      this.offset += count;
      return bytes.subarray(0, count);
    },
    writeBytes(bytes) {
      if (mode === FileMode.ReadOnly) throw new Error('Cannot write. File opened in read-only mode.');
      writeBytes(path, bytes, 'a');
    },
    close: () => fs.closeSync(descriptor),
  };
}

class Entry {
  constructor(first, ...names) {
    const parent = first.contentUri ?? first;
    if (isContentUri(parent)) this.contentUri = [parent.replace(/\/$/, ''), ...names].join('/');
    this.path = this.contentUri ? pathOfUri(this.contentUri) : join(first.path ?? fileURLToPath(first), ...names);
  }
  get uri() {
    return this.contentUri ?? pathToFileURL(this.path).href;
  }
  /** From the address alone. */
  get name() {
    return basename(decodeURIComponent(this.uri));
  }
  /** What lies outside the app is not there without the keeper's leave. */
  get stat() {
    const scope = this.contentUri ? treeOf(this.contentUri) : this.uri;
    const isAllowed = !isOutside(this.path) || phone.grants.some((grant) => `${scope}/`.startsWith(grant));
    return isAllowed ? statOf(this.path) : undefined;
  }
  get parentDirectory() {
    return new Directory(this, '..');
  }
  delete() {
    if (!this.stat) throw new Error(`Unable to delete file or directory: uri '${this.uri}' does not exist`);
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    const isIos = process.env.EXPO_OS === 'ios';
    await phone.folderPickerClosing;
    if (!phone.folder) throw new Error(`${isIos ? 'File picking' : 'The file picker'} was cancelled by the user`);
    const directory = new Directory(isIos ? { path: phone.folder } : treeUriOf(phone.folder));
    phone.grants.push(directory.uri);
    return directory;
  }
  get uri() {
    return `${super.uri}/`;
  }
  get exists() {
    return Boolean(this.stat?.isDirectory());
  }
  create({ intermediates = false, idempotent = false } = {}) {
    refuseContentUri(this);
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('Unable to create file or directory: it already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    const entries = fs.readdirSync(this.path, { withFileTypes: true });
    return entries.map((entry) => this.child(entry.isDirectory() ? Directory : File, join(this.path, entry.name)));
  }
  child(Kind, path) {
    return new Kind(this.contentUri ? childUriOf(this.contentUri, path) : { path });
  }
  info() {
    return { files: fs.readdirSync(this.path) };
  }
  pathForNew(name, mimeType) {
    if (!this.exists) throw new Error('Unable to create file or directory: file could not be created');
    return this.contentUri ? freePathFor(join(this.path, name), mimeType) : join(this.path, name);
  }
  createFile(name, mimeType) {
    const path = this.pathForNew(name, mimeType);
    fs.writeFileSync(path, '', { flag: 'wx' });
    return this.child(File, path);
  }
  createDirectory(name) {
    const path = this.pathForNew(name);
    fs.mkdirSync(path);
    return this.child(Directory, path);
  }
}

export class File extends Entry {
  get exists() {
    return Boolean(this.stat?.isFile());
  }
  get size() {
    return this.stat?.size ?? 0;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    refuseContentUri(this);
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  open(mode) {
    return openHandle(this.path, mode);
  }
  write(content, { append = false } = {}) {
    if (!this.exists) this.create();
    writeBytes(this.path, Buffer.from(content), append ? 'a' : 'w');
  }
  async bytes() {
    if (!this.exists) throw new Error(`Unable to open input stream for URI: ${this.uri}`);
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async json() {
    return JSON.parse(fs.readFileSync(this.path, 'utf8'));
  }
  /** Copies and then deletes, as Android does when it cannot rename: the case that can run out of room. */
  async move(target) {
    if (!statOf(dirname(target.path))) throw new Error('The destination path does not exist');
    if (target.exists) throw new Error('Destination already exists');
    writeBytes(target.path, fs.readFileSync(this.path));
    fs.rmSync(this.path);
    this.path = target.path;
  }
}

function appDirectory(name) {
  const directory = new Directory({ path: phone.directory }, name);
  directory.create({ idempotent: true });
  return directory;
}

export const Paths = {
  get document() {
    return appDirectory('Documents');
  },
  get cache() {
    return appDirectory('Caches');
  },
  extname,
};

// Stands in for expo-file-system over a real directory. What it refuses follows the library's Kotlin and Swift.
import fs from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { phone } from './phoneDevice';

const statOf = (path) => fs.statSync(path, { throwIfNoEntry: false });

/** Like a real disk, keeps what still fitted before it fails. */
function writeBytes(path, bytes, flag = 'w') {
  const fitting = bytes.subarray(0, Math.min(bytes.length, phone.freeBytes));
  fs.writeFileSync(path, fitting, { flag });
  phone.freeBytes -= fitting.length;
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
    this.path = join(first.path ?? fileURLToPath(first), ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get parentDirectory() {
    return new Directory(this, '..');
  }
  delete() {
    if (!statOf(this.path)) throw new Error(`Unable to delete file or directory: uri '${this.uri}' does not exist`);
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get uri() {
    return `${super.uri}/`;
  }
  get exists() {
    return Boolean(statOf(this.path)?.isDirectory());
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('Unable to create file or directory: it already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    const entries = fs.readdirSync(this.path, { withFileTypes: true });
    return entries.map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  get exists() {
    return Boolean(statOf(this.path)?.isFile());
  }
  get size() {
    return statOf(this.path)?.size ?? 0;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  open(mode) {
    return openHandle(this.path, mode);
  }
  write(content) {
    writeBytes(this.path, Buffer.from(content));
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

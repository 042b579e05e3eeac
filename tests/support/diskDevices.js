import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { createExporter } from '../../src/platform/exporter';
import { openSqliteHandle } from './sqliteHandle';

function readSlice(file, offset, length) {
  const descriptor = fs.openSync(file, 'r');
  const bytes = new Uint8Array(length);
  const count = fs.readSync(descriptor, bytes, 0, length, offset);
  fs.closeSync(descriptor);
  return bytes.subarray(0, count);
}

/** A file as the document picker lends it. */
export const sourceAt = (file) => ({
  name: basename(file),
  size: fs.statSync(file).size,
  read: async (offset, length) => readSlice(file, offset, length),
});

/** All that a backup or a restore needs of a device but its clock, over a real directory and with nothing of Expo. */
export function createDiskDevices(directory) {
  const at = (path) => join(directory, path);
  function inNewFolder(path) {
    fs.mkdirSync(dirname(at(path)), { recursive: true });
    return at(path);
  }
  const remove = async (path) => fs.rmSync(at(path), { recursive: true, force: true });
  const files = {
    async create(path) {
      const descriptor = fs.openSync(inNewFolder(path), 'w');
      return {
        write: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
    size: async (path) => fs.statSync(at(path), { throwIfNoEntry: false })?.size ?? null,
    read: async (path, offset, length) => readSlice(at(path), offset, length),
    move: async (path, target) => fs.renameSync(at(path), inNewFolder(target)),
    list: async (folder) =>
      fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)).map((name) => `${folder}/${name}`) : [],
    remove,
    removeFolder: remove,
  };
  const databases = {
    open: async (name) => openSqliteHandle(inNewFolder(name)),
    openBytes: async (bytes) => openSqliteHandle(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)),
    readFile: async (name) => (fs.existsSync(at(name)) ? new Uint8Array(fs.readFileSync(at(name))) : new Uint8Array()),
    remove: (name) => remove(name).then(() => remove(`${name}-journal`)),
  };
  const forgetful = { forget() {} };
  const exporter = createExporter(files);
  return {
    files,
    databases,
    digest: async (bytes) => createHash('sha256').update(bytes).digest(),
    exporter,
    folders: forgetful,
    lock: forgetful,
    pictures: forgetful,
    photoPicker: forgetful,
    documentPicker: forgetful,
  };
}

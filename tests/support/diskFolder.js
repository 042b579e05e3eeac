import fs from 'node:fs';
import { join } from 'node:path';
import { Refusal } from '../../src/domain/refusal';
import { explainFailures, findFreeName, writeInSlices } from '../../src/platform/folderParts';

const statOf = (path) => fs.statSync(path, { throwIfNoEntry: false });

/** A folder as `platform/folders.js` lends it, over a real directory. `beforeChange(kind)` may throw. */
export function openDiskFolder(root, beforeChange = () => {}) {
  async function create(parent, name, make) {
    beforeChange('create');
    const path = join(parent, await findFreeName(name, (free) => statOf(join(parent, free))));
    make(path);
    return path;
  }
  return explainFailures({
    name: 'Backups',
    root,
    async checkAccess() {
      if (!statOf(root)) throw new Refusal('backupFolder.errors.gone');
    },
    list: async (address) =>
      fs
        .readdirSync(address, { withFileTypes: true })
        .map((entry) => ({ name: entry.name, address: join(address, entry.name), isFolder: entry.isDirectory() })),
    hasFolder: async (address) => Boolean(statOf(address)?.isDirectory()),
    createFolder: (parent, name) => create(parent, name, fs.mkdirSync),
    createFile: (parent, name) => create(parent, name, (path) => fs.writeFileSync(path, '')),
    write: (address, source) =>
      writeInSlices(source, (bytes) => {
        const half = bytes.length >> 1;
        fs.appendFileSync(address, bytes.subarray(0, half));
        beforeChange('write');
        fs.appendFileSync(address, bytes.subarray(half));
      }),
    read: async (address) => fs.readFileSync(address),
    size: async (address) => statOf(address)?.size ?? null,
    async remove(address) {
      beforeChange('remove');
      fs.rmSync(address, { force: true });
    },
  });
}

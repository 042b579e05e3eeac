import { openCurrentLedger } from '../../src/services/backup/switching';
import { hashPhotos } from './backupLedger';
import { createDiskDevices } from './diskDevices';
import { ZONE, at, dumpTables } from './ledger';

/**
 * The devices of a directory. `beforeStep(kind)` comes before each change to the disk, and may throw:
 * 'grow' for one that needs room, and otherwise 'tidy'.
 */
export function openDevice(directory, beforeStep = () => {}) {
  const { files, databases, ...others } = createDiskDevices(directory);
  const watched =
    (kind, step) =>
    async (...args) => {
      beforeStep(kind);
      return step(...args);
    };
  async function create(path) {
    const file = await files.create(path);
    return { ...file, write: watched('grow', file.write) };
  }
  const beforeStatement = (text) => /INSERT|UPDATE|COMMIT/.test(text) && beforeStep('grow');
  return {
    ...others,
    clock: { nowSec: () => at('18:00'), zone: () => ZONE },
    files: {
      ...files,
      create: watched('grow', create),
      ...Object.fromEntries(['move', 'remove', 'removeFolder'].map((name) => [name, watched('tidy', files[name])])),
    },
    databases: {
      ...databases,
      open: async (name) => Object.assign(await databases.open(name), { beforeStatement }),
      remove: watched('tidy', databases.remove),
    },
  };
}

/** Launches the ledger in a directory, and resolves to its `rows` and the hashes of its `photos`. */
export async function contentsOf(directory) {
  const devices = openDevice(directory);
  let handle;
  const open = async (name) => (handle = await devices.databases.open(name));
  const { env } = await openCurrentLedger({ ...devices, databases: { ...devices.databases, open } });
  const rows = dumpTables(handle);
  await env.db.close();
  return { rows, photos: hashPhotos(directory) };
}

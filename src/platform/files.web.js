// Beside expo-sqlite's pool in the origin's private file system.
const ROOT = 'documents';

// Every call to the file system is a trip to another process, so writes are gathered and folders kept open.
const GATHERED_BYTES = 1024 * 1024;

const addresses = new Map();
const filesByAddress = new Map();
const folders = new Map();

const nullIfMissing = (error) => (error.name === 'NotFoundError' ? null : Promise.reject(error));

async function openFolder(names, options) {
  const path = names.join('/');
  if (folders.has(path)) return folders.get(path);
  let folder = await navigator.storage.getDirectory();
  for (const name of [ROOT, ...names]) folder = await folder.getDirectoryHandle(name, options);
  folders.set(path, folder);
  return folder;
}

/** Calls `work` with the handle of the path's folder and the file's name. */
async function inFolderOf(path, work, options) {
  const names = path.split('/');
  return work(await openFolder(names.slice(0, -1), options), names.at(-1));
}

const openFile = (path, options) => inFolderOf(path, (folder, name) => folder.getFileHandle(name, options), options);

const findFile = async (path) => (await openFile(path).catch(nullIfMissing))?.getFile();

export const readSlice = async (blob, offset, length) =>
  new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());

/** The file behind an address from `locate`. Fetching the address would copy it into memory. */
export const fileAt = (address) => filesByAddress.get(address);

function revokeAddress(path) {
  URL.revokeObjectURL(addresses.get(path));
  filesByAddress.delete(addresses.get(path));
  addresses.delete(path);
}

async function remove(path) {
  await inFolderOf(path, (folder, name) => folder.removeEntry(name, { recursive: true })).catch(nullIfMissing);
  revokeAddress(path);
}

/** The interface of `files.js`. What a picker hands over is a Blob here. */
export const deviceFiles = {
  async adopt(source, path) {
    try {
      const file = await openFile(path, { create: true });
      const stream = await file.createWritable();
      // Whole, so that the browser copies it and none of it passes through the page.
      await stream.write(source);
      await stream.close();
    } catch (error) {
      await remove(path);
      throw error;
    }
  },

  async locate(path) {
    const file = await findFile(path);
    if (!file) return null;
    if (!addresses.has(path)) addresses.set(path, URL.createObjectURL(file));
    filesByAddress.set(addresses.get(path), file);
    return addresses.get(path);
  },

  async create(path) {
    const stream = await (await openFile(path, { create: true })).createWritable();
    const gathered = [];
    let gatheredBytes = 0;
    async function flush() {
      const bytes = new Uint8Array(gatheredBytes);
      for (const chunk of gathered.splice(0)) {
        bytes.set(chunk, bytes.length - gatheredBytes);
        gatheredBytes -= chunk.length;
      }
      await stream.write(bytes);
    }
    return {
      async write(bytes) {
        gathered.push(bytes);
        gatheredBytes += bytes.length;
        if (gatheredBytes >= GATHERED_BYTES) await flush();
      },
      close: () => flush().then(() => stream.close()),
    };
  },

  size: async (path) => (await findFile(path))?.size ?? null,

  read: async (path, offset, length) => readSlice(await (await openFile(path)).getFile(), offset, length),

  async move(path, target) {
    const file = await openFile(path);
    await inFolderOf(target, (folder, name) => file.move(folder, name), { create: true });
  },

  async list(folder) {
    const directory = await openFolder(folder.split('/')).catch(nullIfMissing);
    const paths = [];
    for await (const name of directory?.keys() ?? []) paths.push(`${folder}/${name}`);
    return paths;
  },

  remove,

  async removeFolder(folder) {
    await remove(folder).finally(() => folders.clear());
    for (const path of addresses.keys()) if (path.startsWith(`${folder}/`)) revokeAddress(path);
  },
};

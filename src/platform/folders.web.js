import { openDB } from 'idb';
import { Refusal } from '../domain/refusal';
import { explainFailures, findFreeName, writeInSlices } from './folderParts';

const ACCESS = { mode: 'readwrite' };
// Only IndexedDB can keep a handle.
const [STORE, KEY] = ['handles', 'backup-folder'];

const canPick = 'showDirectoryPicker' in globalThis;

async function inStore(work) {
  const db = await openDB('time-ledger', 1, { upgrade: (fresh) => fresh.createObjectStore(STORE) });
  return work(db).finally(() => db.close());
}

const recallHandle = async () => (canPick ? inStore((db) => db.get(STORE, KEY)) : null);

const nullIfMissing = (error) =>
  ['NotFoundError', 'TypeMismatchError'].includes(error.name) ? null : Promise.reject(error);

/** An address is a path below the root, whose own is empty. */
function openFolder(handle, access) {
  async function folderAt(address) {
    let folder = handle;
    for (const name of address.split('/').slice(1)) folder = await folder.getDirectoryHandle(name);
    return folder;
  }
  async function inParent(address, work) {
    const cut = address.lastIndexOf('/');
    return work(await folderAt(address.slice(0, cut)), address.slice(cut + 1));
  }
  const fileAt = (address, options) => inParent(address, (parent, name) => parent.getFileHandle(name, options));
  const size = (address) => fileAt(address).then(async (file) => (await file.getFile()).size, nullIfMissing);

  const folder = explainFailures({
    name: handle.name,
    root: '',
    async checkAccess() {
      if ((await handle.queryPermission(access)) !== 'granted') throw new Refusal('backupFolder.errors.notAllowed');
      const names = handle.keys();
      if (!(await names.next().catch(() => null))) throw new Refusal('backupFolder.errors.gone');
    },
    async list(address) {
      const entries = [];
      for await (const { name, kind } of (await folderAt(address)).values()) {
        entries.push({ name, address: `${address}/${name}`, isFolder: kind === 'directory' });
      }
      return entries;
    },
    hasFolder: async (address) => Boolean(await folderAt(address).catch(nullIfMissing)),
    async createFolder(parent, name) {
      await (await folderAt(parent)).getDirectoryHandle(name, { create: true });
      return `${parent}/${name}`;
    },
    async createFile(parent, name) {
      const address = `${parent}/${await findFreeName(name, async (free) => (await size(`${parent}/${free}`)) !== null)}`;
      await fileAt(address, { create: true });
      return address;
    },
    async write(address, source) {
      const stream = await (await fileAt(address)).createWritable();
      try {
        await writeInSlices(source, (bytes) => stream.write(bytes));
      } catch (error) {
        await stream.abort().catch(() => {});
        throw error;
      }
      await stream.close();
    },
    read: async (address) => new Uint8Array(await (await (await fileAt(address)).getFile()).arrayBuffer()),
    size,
    async remove(address) {
      if ((await size(address)) !== null) await inParent(address, (parent, name) => parent.removeEntry(name));
    },
  });
  return { ...folder, handle };
}

/** The interface of `folders.js`, for the browsers that have a folder picker. */
export const deviceFolders = {
  canPick,
  canRemember: canPick,

  pick: ({ isReadOnly } = {}) =>
    globalThis.showDirectoryPicker(isReadOnly ? {} : ACCESS).then(
      (handle) => openFolder(handle, isReadOnly ? {} : ACCESS),
      (error) => (error.name === 'AbortError' ? null : Promise.reject(error)),
    ),

  remember: ({ handle }) => inStore((db) => db.put(STORE, handle, KEY)),

  async recall() {
    const handle = await recallHandle();
    return handle ? openFolder(handle, ACCESS) : null;
  },

  /** Needs a tap. Unless the keeper allows it on every visit, the browser asks again after the page was closed. */
  renewAccess: async () => (await recallHandle())?.requestPermission(ACCESS),

  forget: async () => canPick && inStore((db) => db.delete(STORE, KEY)),
};

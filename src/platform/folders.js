// Folders outside the app. Android gives content addresses, which cannot be joined, renamed or looked up by name, so
// everything goes by the address that making or listing it gave. File handles are avoided there: the library drops
// their descriptor without closing it, and a drive uploads only on close.
import { Directory, File, Paths } from 'expo-file-system';
import { Refusal } from '../domain/refusal';
import { discard } from './entries';
import { explainFailures, findFreeName, writeInSlices } from './folderParts';

const choiceFile = () => new File(Paths.document, 'backup-folder.json');

/** The phone's own storage and its cards have paths in their addresses. Other drives have only ids. */
const tellsNames = (address) => /^(file:|content:\/\/com\.android\.externalstorage\.)/.test(address);

async function list(address) {
  const directory = new Directory(address);
  const entries = directory.list();
  // Slow, since it also measures all that lies below, but the library has no other way to those names.
  const names = tellsNames(address) ? entries.map((entry) => entry.name) : directory.info().files;
  return entries.map((entry, index) => ({
    name: names[index] ?? '',
    address: entry.uri,
    isFolder: entry instanceof Directory,
  }));
}

/** Android numbers a name that is taken, where iOS refuses it. */
const freeNameIn = async (parent, name) =>
  parent.startsWith('file:') ? findFreeName(name, (free) => new File(parent, free).exists) : name;

const openFolder = (root) =>
  explainFailures({
    name: tellsNames(root) ? new Directory(root).name.replace(/^[\w-]+:/, '') : '',
    root,
    async checkAccess() {
      if (!new Directory(root).exists) throw new Refusal('backupFolder.errors.gone');
    },
    list,
    hasFolder: async (address) => new Directory(address).exists,
    createFolder: async (parent, name) => new Directory(parent).createDirectory(name).uri,
    createFile: async (parent, name, type) =>
      new Directory(parent).createFile(await freeNameIn(parent, name), type).uri,
    write: (address, source) =>
      writeInSlices(source, (bytes, isFirst) => new File(address).write(bytes, { append: !isFirst })),
    read: async (address) => new File(address).bytes(),
    async size(address) {
      const file = new File(address);
      return file.exists ? file.size : null;
    },
    remove: async (address) => discard(new File(address)),
  });

/**
 * A folder has a `name`, which may be empty, the address of its `root`, and these, which reject with a Refusal:
 *   checkAccess()                      refuses if it has gone
 *   list(address)                      [{ name, address, isFolder }]; slow, so for a restore only
 *   hasFolder(address), size(address)  a file's size is null if it is not there
 *   createFolder(parent, name), createFile(parent, name, type)   the new address; nothing is ever replaced
 *   write(address, source), read(address), remove(address)       for files only
 */
export const deviceFolders = {
  canPick: true,

  /** iOS lends a folder for one run of the app only. */
  canRemember: process.env.EXPO_OS === 'android',

  /** Resolves to the folder that the keeper chose, or to null. Only a browser minds the option `isReadOnly`. */
  pick: () =>
    Directory.pickDirectoryAsync().then(
      (directory) => openFolder(directory.uri),
      (error) => (/cancelled/.test(error.message) ? null : Promise.reject(error)),
    ),

  /** Outside the database, so that it outlasts a restore. */
  remember: async ({ root }) => choiceFile().write(JSON.stringify({ root })),

  async recall() {
    const choice =
      choiceFile().exists &&
      (await choiceFile()
        .json()
        .catch(() => null));
    return choice ? openFolder(choice.root) : null;
  },

  /** Only a browser asks again. */
  renewAccess: async () => {},

  forget: async () => discard(choiceFile()),
};

import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { discard, readSlice } from './entries';

const fileAt = (path) => new File(Paths.document, path);

const remove = async (path) => discard(fileAt(path));

function moveTo(file, target) {
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  return file.move(target);
}

/** The app's own files. Paths are relative to its document directory, which moves between installs on iOS. */
export const deviceFiles = {
  /** Takes in what a picker handed over: here the address of a temporary file. A failure leaves nothing at `path`. */
  async adopt(source, path) {
    try {
      await moveTo(new File(source), fileAt(path));
    } catch (error) {
      await remove(path);
      throw error;
    }
  },

  /** An address that an image can be shown from, or null when there is no such file. */
  async locate(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },

  /** Makes or replaces a file. Resolves to its `write(bytes)` and `close()`, which is due after a failure too. */
  async create(path) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },

  /** A file's length in bytes, or null when there is no such file. */
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  /** Up to `length` bytes of a file, from `offset`. */
  read: async (path, offset, length) => readSlice(fileAt(path), offset, length),

  /** The target must not exist. */
  move: async (path, target) => moveTo(fileAt(path), fileAt(target)),

  /** The paths of what lies directly in a folder. */
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map((entry) => `${folder}/${entry.name}`) : [];
  },

  /** Does nothing when there is no such file. */
  remove,

  /** The same for a folder, with all that it holds. */
  removeFolder: async (folder) => discard(new Directory(Paths.document, folder)),
};

import { Directory, File, FileMode, Paths } from 'expo-file-system';

const fileAt = (path) => new File(Paths.document, path);

async function remove(path) {
  const file = fileAt(path);
  if (file.exists) file.delete();
}

/** The app's own files. Paths are relative to its document directory, which moves between installs on iOS. */
export const deviceFiles = {
  /** Takes in what a picker handed over: here the address of a temporary file. A failure leaves nothing at `path`. */
  async adopt(source, path) {
    const target = fileAt(path);
    try {
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(source).move(target);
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
  async read(path, offset, length) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  /** The target's folder must exist, and the target must not. */
  move: (path, target) => fileAt(path).move(fileAt(target)),

  /** The paths of what lies directly in a folder. */
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map((entry) => `${folder}/${entry.name}`) : [];
  },

  /** Does nothing when there is no such file. */
  remove,
};

import { Refusal } from '../domain/refusal';

const FOLDER = 'exports';

// The systems word a full disk differently, and in the keeper's language.
const refuseStorage = (cause) => Promise.reject(new Refusal('errors.storageFull', {}, { cause }));

/** The Exporter, over the app's `files` and a way to `share(address, { name, mimeType })` one of them. */
export const createExporter = (files, share) => ({
  /**
   * Makes a file of what `produce(write)` writes, chunk by chunk, and resolves to its path in `files`.
   * The file gets its name only when whole, and any failure leaves nothing behind.
   */
  async save(name, produce) {
    const path = `${FOLDER}/${name}`;
    const temporary = `${path}.part`;
    let file;
    try {
      await files.remove(path);
      file = await files.create(temporary).catch(refuseStorage);
      await produce((bytes) => file.write(bytes).catch(refuseStorage));
      await file.close().catch(refuseStorage);
      file = null;
      await files.move(temporary, path).catch(refuseStorage);
      return path;
    } catch (error) {
      // After a failed write, closing reports the same failure again.
      await file?.close().catch(() => {});
      await files.remove(temporary);
      await files.remove(path);
      throw error;
    }
  },

  /** Hands a saved file to the keeper: the share sheet on a phone, a download in a browser. */
  share: async (path, mimeType) => share(await files.locate(path), { name: path.slice(FOLDER.length + 1), mimeType }),

  /** Deletes earlier exports. Not done straight after sharing, when the other app may still be reading. */
  async clear({ sparedPrefix } = {}) {
    const isSpared = (path) => sparedPrefix && path.startsWith(`${FOLDER}/${sparedPrefix}`);
    for (const path of await files.list(FOLDER)) if (!isSpared(path)) await files.remove(path);
  },
});

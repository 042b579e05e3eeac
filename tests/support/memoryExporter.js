import { createExporter } from '../../src/platform/exporter';

/**
 * `devices` ({ files, exporter }) that keep everything in memory. `contents` maps paths to Buffers, `shared` lists
 * what was handed over, and writing fails once `freeBytes` are used up.
 */
export function createMemoryDisk() {
  const contents = new Map();
  const disk = { contents, shared: [], freeBytes: Infinity };
  const files = {
    async create(path) {
      const chunks = [];
      contents.set(path, Buffer.alloc(0));
      return {
        async write(bytes) {
          if (bytes.length > disk.freeBytes) throw new Error('write failed: ENOSPC (No space left on device)');
          disk.freeBytes -= bytes.length;
          chunks.push(Buffer.from(bytes));
        },
        close: async () => void contents.set(path, Buffer.concat(chunks)),
      };
    },
    size: async (path) => contents.get(path)?.length ?? null,
    read: async (path, offset, length) => contents.get(path).subarray(offset, offset + length),
    async move(path, target) {
      contents.set(target, contents.get(path));
      contents.delete(path);
    },
    locate: async (path) => (contents.has(path) ? path : null),
    list: async (folder) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`)),
    remove: async (path) => void contents.delete(path),
  };
  const share = async (path, details) => void disk.shared.push({ ...details, bytes: contents.get(path) });
  return Object.assign(disk, { devices: { files, exporter: createExporter(files, share) } });
}

import { sumSizes } from '../../domain/backup';
import { Refusal } from '../../domain/refusal';
import { sourceOfFile } from './bytes';
import { createPace } from './pace';
import { trackProgress } from './progress';

/** Copies some of the app's files into a folder that the keeper chose, all or none. Nothing there is overwritten. */
export async function copyToFolder({ files }, folder, { paths, mimeType }, { signal, onProgress } = {}) {
  const pace = createPace(signal);
  const sources = await Promise.all(paths.map((path) => sourceOfFile(files, path)));
  if (sources.includes(null)) throw new Refusal('errors.gone');
  const advance = trackProgress(onProgress, sumSizes(sources));
  const made = [];
  try {
    for (const [index, source] of sources.entries()) {
      const address = await folder.createFile(folder.root, paths[index].split('/').at(-1), mimeType);
      made.push(address);
      async function read(offset, length) {
        advance(length);
        await pace();
        return source.read(offset, length);
      }
      await folder.write(address, { size: source.size, read });
      if ((await folder.size(address)) !== source.size) throw new Refusal('backupFolder.errors.unwritable');
    }
  } catch (error) {
    for (const address of made) await folder.remove(address).catch(() => {});
    throw error;
  }
}

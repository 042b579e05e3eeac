// The chosen files, read into memory. A file is its `name` with its `tables`, a `problem` or a `question`.
import { MANIFEST_NAME } from '../../domain/backup';
import { IMPORT_LIMITS, createRowCounter, isPastLimit, tooLarge } from '../../domain/import/limits';
import { Refusal } from '../../domain/refusal';
import { sumOf } from '../../domain/spans';
import { forEachSlice } from '../transfer/bytes';
import { createPace } from '../transfer/pace';
import { trackProgress } from '../transfer/progress';
import { listEntries } from '../transfer/zipReader';
import { readTextFile } from './textFile';
import { isWorkbookPart, readWorkbook } from './workbook';

const isManifest = ({ name }) => name.split('/').at(-1) === MANIFEST_NAME;

/** Resolves to what `read` does, or to the `problem` with this one file. The zip reader words its own for backups. */
const withProblem = (read) =>
  read().catch((error) => {
    if (error.code?.startsWith('backup.')) return { problem: new Refusal('import.errors.brokenWorkbook') };
    if (error.code?.startsWith('import.') && !isPastLimit(error)) return { problem: error };
    throw error;
  });

/** A zip's `entries`. Any other file has none. */
async function lookInside(source, pace) {
  const head = source.size >= 4 ? await source.read(0, 4) : [];
  return String.fromCharCode(...head) === 'PK\x03\x04' ? { entries: await listEntries(source, pace) } : {};
}

async function readWhole(source, pace) {
  const bytes = new Uint8Array(source.size);
  await forEachSlice(source, pace, (slice, at) => bytes.set(slice, at));
  return bytes;
}

async function readFile(source, { entries, problem }, work) {
  if (problem) throw problem;
  if (!entries) return readTextFile(await readWhole(source, work.pace), work);
  if (!entries.some(isWorkbookPart)) throw new Refusal('import.errors.unknownKind');
  return readWorkbook(entries, work);
}

/** Reads the sources that the picker lends. A backup is refused as one, whatever its size, so that it can be sent on. */
export async function readImportFiles(sources, { signal, onProgress } = {}) {
  const pace = createPace(signal);
  const insides = [];
  for (const source of sources) insides.push(await withProblem(() => lookInside(source, pace)));
  if (insides.some(({ entries }) => entries?.some(isManifest))) throw new Refusal('import.errors.isBackup');
  const size = sumOf(sources, (source) => source.size);
  if (size > IMPORT_LIMITS.bytes) throw tooLarge();
  const work = { pace, countRow: createRowCounter(), advance: trackProgress(onProgress, size) };
  const files = [];
  for (const [index, source] of sources.entries()) {
    files.push({ name: source.name, ...(await withProblem(() => readFile(source, insides[index], work))) });
  }
  return files;
}

/** A file whose text is not Unicode, read in the encoding that `ask` gives. Any other file is returned as it is. */
export async function settleEncoding(file, { ask, pace, countRow }) {
  if (!file.question) return file;
  const encoding = ask({ ...file.question, file: file.name });
  return { name: file.name, ...(await withProblem(() => readTextFile(file.bytes, { pace, countRow }, encoding))) };
}

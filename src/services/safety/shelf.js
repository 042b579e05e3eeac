// Where safety copies lie. Each is a database, `safety/000007.db`, and a note about it, `safety/000007.json`.
// The note is written last and removed first, so a database without one is what a kill left, and counts for nothing.
import { strFromU8, strToU8 } from 'fflate';
import { Refusal } from '../../domain/refusal';
import { takingTurns } from '../../domain/turns';
import { createPace } from '../transfer/pace';

const FOLDER = 'safety';
const SLICE_BYTES = 1024 * 1024;

export const databasePathOf = ({ name }) => `${FOLDER}/${name}.db`;
const notePathOf = ({ name }) => `${FOLDER}/${name}.json`;

/** Changes take turns, so that Delete all data also removes a copy that was still being made. */
export const inTurn = takingTurns();

const readFile = async (files, path) => files.read(path, 0, await files.size(path));

async function writeFile(files, path, bytes) {
  const pace = createPace();
  const file = await files.create(path);
  try {
    for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
      await file.write(bytes.subarray(offset, offset + SLICE_BYTES));
      await pace();
    }
  } finally {
    await file.close();
  }
}

async function readNote(files, path) {
  if (!(await files.size(path))) return null;
  const text = strFromU8(await readFile(files, path));
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * The notes, newest first: { name, reason, takenSec, date, profileId, version, holdings, photoPaths, size }.
 * Names count up, since the clock may not.
 */
export async function loadCopies({ files }) {
  const paths = (await files.list(FOLDER)).filter((path) => path.endsWith('.json'));
  const notes = [];
  for (const path of paths.sort().reverse()) notes.push(await readNote(files, path));
  return notes.filter(Boolean);
}

/** The photo files that a kept copy names. Nothing but Delete all data removes them. */
export const loadSparedPhotos = async (devices) => (await loadCopies(devices)).flatMap((copy) => copy.photoPaths);

export const readCopy = ({ files }, copy) => readFile(files, databasePathOf(copy));

export async function removeCopy({ files }, copy) {
  await files.remove(notePathOf(copy));
  await files.remove(databasePathOf(copy));
}

/** Removes all but these copies, and so also what a kill left. In reverse order, a note goes before its database. */
export async function keepOnly({ files }, copies) {
  const kept = copies.flatMap((copy) => [databasePathOf(copy), notePathOf(copy)]);
  for (const path of (await files.list(FOLDER)).sort().reverse()) if (!kept.includes(path)) await files.remove(path);
}

/** Resolves to the copy's note. A failure leaves nothing behind. */
export async function writeCopy(devices, bytes, facts) {
  const { files } = devices;
  const [newest] = await loadCopies(devices);
  const copy = { ...facts, name: String(Number(newest?.name ?? 0) + 1).padStart(6, '0'), size: bytes.length };
  try {
    await writeFile(files, databasePathOf(copy), bytes);
    await writeFile(files, notePathOf(copy), strToU8(JSON.stringify(copy)));
    return copy;
  } catch (cause) {
    await removeCopy(devices, copy);
    throw new Refusal('recovery.errors.noRoom', {}, { cause });
  }
}

export const removeAllCopies = ({ files }) => inTurn(() => files.removeFolder(FOLDER));

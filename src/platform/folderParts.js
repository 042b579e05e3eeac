// What the twins of `folders.js` share.
import { Refusal } from '../domain/refusal';

// Not every drive can append, so a day's records and any photo should fit in one.
const WRITE_BYTES = 16 * 1024 * 1024;

/** Hands a source ({ size, read }) to `write(bytes, isFirst)`, slice by slice. */
export async function writeInSlices({ size, read }, write) {
  for (let at = 0; at < size; at += WRITE_BYTES) await write(await read(at, Math.min(WRITE_BYTES, size - at)), !at);
}

/** `a.zip`, or else `a (1).zip` and so on. */
export async function findFreeName(name, isTaken) {
  let free = name;
  for (let number = 1; await isTaken(free); number++) free = name.replace(/(\.\w+)?$/, ` (${number})$1`);
  return free;
}

/** The systems word a failure differently, so a folder is asked whether it is still there: if so, it takes no more. */
export function explainFailures({ name, root, checkAccess, ...operations }) {
  const explaining =
    (operation, code) =>
    (...args) =>
      operation(...args).catch(async (cause) => {
        if (cause instanceof Refusal) throw cause;
        await checkAccess();
        throw new Refusal(code, {}, { cause });
      });
  const explained = Object.entries(operations).map(([key, operation]) => {
    const isReading = ['list', 'read', 'size', 'hasFolder'].includes(key);
    return [
      key,
      explaining(operation, isReading ? 'backupFolder.errors.unreadable' : 'backupFolder.errors.unwritable'),
    ];
  });
  return { name, root, checkAccess, ...Object.fromEntries(explained) };
}

import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createBackup } from '../../src/services/backup/create';
import { stageRestore } from '../../src/services/backup/restore';
import { saveOwner } from '../../src/services/profile';
import { hashPhotos, seedForBackup, unzipFile, writePhoto } from './backupLedger';
import { createDiskDevices } from './diskDevices';
import { createLedger, dumpTables } from './ledger';
import { contentsOf, openDevice } from './restoring';

let scratch;
export const newDirectory = () => mkdtempSync(join(scratch, 'device-'));
export const filesIn = (directory) =>
  readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name).slice(directory.length + 1))
    .sort();

export async function startLedger(words) {
  const directory = newDirectory();
  const ledger = await createLedger({ file: join(directory, 'ledger.db'), devices: createDiskDevices(directory) });
  await seedForBackup(ledger, directory, words);
  return { ...ledger, directory };
}

/** Resolves to the files, and the `contents` that restoring them must give. */
export async function backUp({ env, handle, directory }, options) {
  const backup = await createBackup(env, options);
  await saveOwner(env, { lastBackupSec: backup.createdSec });
  const files = backup.parts.map(({ path }) => join(directory, path));
  return { ...backup, files, contents: { rows: dumpTables(handle), photos: hashPhotos(directory) } };
}

export const inMemory = (bytes) => ({
  size: bytes.length,
  read: async (from, length) => bytes.subarray(from, from + length),
});

export async function restoreInto(directory, sources, options) {
  await (await stageRestore(openDevice(directory), sources, options)).commit();
  return contentsOf(directory);
}

/** Another ledger, closed, which has one photo of its own and one under a path of the backup's. */
export async function presentLedger() {
  const { env, directory } = await startLedger(['two', 'mine']);
  writePhoto(directory, 'photos/two.jpg', 'not the backup’s');
  await env.db.close();
  return { directory, before: await contentsOf(directory), files: filesIn(directory) };
}

/** Gives a test file its scratch directory, and hands `take` a backup with its `bytes` and `entries`. */
export function setUpBackup(take) {
  beforeAll(async () => {
    scratch = mkdtempSync(join(tmpdir(), 'ledger-backup-'));
    const backup = await backUp(await startLedger());
    take({ backup, bytes: readFileSync(backup.files[0]), entries: unzipFile(backup.files[0]) });
  });
  afterAll(() => rmSync(scratch, { recursive: true }));
}

// The files that this ledger has put in its backup folder. Nothing that is not listed here is ever removed from it.
import { jsonObject } from './rows';

const KEYS = ['name', 'address', 'size', 'crc32', 'firstRun', 'droppedRun'];

/** As one JSON text, which without a JIT is read far faster than thousands of rows. */
export const selectFolderFiles = async (sql) =>
  (await sql.get(`SELECT json_group_array(${jsonObject(KEYS)}) AS files_json FROM folder_files`)).files;

export const selectFolderFileNames = async (sql, prefix) =>
  (
    await sql.all("SELECT name FROM folder_files WHERE name BETWEEN :prefix AND :prefix || '~' AND crc32 IS NOT NULL", {
      prefix,
    })
  ).map((row) => row.name);

/** `crc32` is null until the file has been read back. One that is written again keeps its first run. */
export const upsertFolderFile = (sql, { name, address, size, crc32, firstRun }) =>
  sql.run(
    `INSERT INTO folder_files VALUES (:name, :address, :size, :crc32, :firstRun, NULL)
     ON CONFLICT DO UPDATE SET address = excluded.address, size = excluded.size, crc32 = excluded.crc32`,
    { name, address, size, crc32, firstRun },
  );

export const updateDroppedRun = (sql, names, run) =>
  sql.run('UPDATE folder_files SET dropped_run = :run WHERE name IN (SELECT value FROM json_each(:names))', {
    names,
    run,
  });

export const deleteFolderFile = (sql, name) => sql.run('DELETE FROM folder_files WHERE name = :name', { name });

export const deleteFolderFiles = (sql) => sql.run('DELETE FROM folder_files');

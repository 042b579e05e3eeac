import { deleteDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { readDatabaseFile } from './databaseFile';

const unlessMissing = (error) => (/not found/i.test(error.message) ? null : Promise.reject(error));

// The connection finalizes its own statements.
const OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

export const deviceDatabases = {
  open: (name) => openDatabaseAsync(name, OPTIONS),

  /** A database in memory, made from a copy of the bytes. */
  openBytes: (bytes) => deserializeDatabaseAsync(bytes, OPTIONS),

  readFile: readDatabaseFile,

  /** Deletes a closed database, if it is there, and the journal that a killed write leaves with rows in it. */
  async remove(name) {
    for (const file of [name, `${name}-journal`]) await deleteDatabaseAsync(file).catch(unlessMissing);
  },
};

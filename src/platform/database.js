import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const unlessMissing = (error) => (/not found/i.test(error.message) ? null : Promise.reject(error));

export const deviceDatabases = {
  // The connection finalizes its own statements.
  open: (name) => openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: false }),

  /** Deletes a closed database, if it is there, and the journal that a killed write leaves with rows in it. */
  async remove(name) {
    for (const file of [name, `${name}-journal`]) await deleteDatabaseAsync(file).catch(unlessMissing);
  },
};

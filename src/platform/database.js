import { openDatabaseAsync } from 'expo-sqlite';

export const DATABASE_NAME = 'ledger.db';

// The connection finalizes its own statements.
export const openDatabase = (name = DATABASE_NAME) =>
  openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: false });

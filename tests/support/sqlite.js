// Stands in for expo-sqlite with real files. What it refuses follows the library's Kotlin and Swift.
import { existsSync, rmSync } from 'node:fs';
import { databasePath, phone } from './phoneDevice';
import { openSqliteHandle } from './sqliteHandle';

const handles = new Map();

/** A constant in the library. Here each test has its own. */
export let defaultDatabaseDirectory;

export async function openDatabaseAsync(name) {
  defaultDatabaseDirectory = databasePath('.');
  phone.database = openSqliteHandle(databasePath(name));
  handles.set(databasePath(name), phone.database);
  return phone.database;
}

export const deserializeDatabaseAsync = async (bytes) => openSqliteHandle(Buffer.from(bytes));

export async function deleteDatabaseAsync(name) {
  const path = databasePath(name);
  if (handles.get(path)?.raw.open) throw new Error(`Unable to delete database '${path}' that is currently open.`);
  if (!existsSync(path)) throw new Error(`Database '${path}' not found`);
  rmSync(path);
}

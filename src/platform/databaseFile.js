import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { readSlice } from './entries';

/** A database's file as it lies on the disk, whatever SQLite makes of it. One that is not there is empty. */
export async function readDatabaseFile(name) {
  const file = new File(`file://${defaultDatabaseDirectory}`, name);
  return file.exists && file.size ? readSlice(file, 0, file.size) : new Uint8Array();
}

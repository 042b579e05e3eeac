// A snapshot is the bytes of a database at one moment, as SQLite serializes them. It opens in memory, so it needs no
// room on the disk and none of the six files in the browser's pool, and a kill leaves nothing of it behind.
import { connect } from '../../db/connection';

/** Takes one turn of the queue, which only reads. */
export const takeSnapshot = (env) => env.db.serialize();

/** Resolves to what `work(db)` does with an open `handle`, and closes it. `setup` is SQL that must come before all else. */
export async function withDatabase(handle, work, setup) {
  let db;
  try {
    if (setup) await handle.execAsync(setup);
    db = await connect(handle);
    return await work(db);
  } finally {
    await (db ? db.close() : handle.closeAsync());
  }
}

/** Resolves to what `work(db)` does with the snapshot, on a connection and a queue of its own. Writes are not kept. */
export const withSnapshot = async ({ databases }, bytes, work, setup) =>
  withDatabase(await databases.openBytes(bytes), work, setup);

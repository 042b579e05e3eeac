// A snapshot is the bytes of a database at one moment, as SQLite serializes them. It opens in memory, so it needs no
// room on the disk and none of the six files in the browser's pool, and a kill leaves nothing of it behind.
import { connect } from '../../db/connection';

/** Takes one turn of the queue, which only reads. */
export const takeSnapshot = (env) => env.db.serialize();

/** Resolves to what `work(db)` does with the snapshot, on a connection and a queue of its own. Writes are not kept. */
export async function withSnapshot({ databases }, bytes, work) {
  const db = await connect(await databases.openBytes(bytes));
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

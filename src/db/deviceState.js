// What this device knows about the ledger, by key. It is no record, so it is in no step and no backup.

/** Keeps the time of the first change that no backup holds. */
export const insertUnsavedSince = (sql, nowSec) =>
  sql.run("INSERT OR IGNORE INTO device_state VALUES ('unsavedSinceSec', CAST(:nowSec AS INTEGER))", { nowSec });

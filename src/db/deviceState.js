// What this device knows about the ledger, by key. It is no record, so it is in no step and no backup.

/** Counts a change, and keeps the time of the first that no backup holds: the earliest, since a clock can be ahead. */
export const insertUnsavedSince = (sql, nowSec) =>
  sql.run(
    `INSERT INTO device_state VALUES ('unsavedSinceSec', CAST(:nowSec AS INTEGER)), ('changeCount', 1)
     ON CONFLICT DO UPDATE SET value = iif(key = 'changeCount', value + 1, min(value, excluded.value))`,
    { nowSec },
  );

/** A number or a text, or null. */
export const selectState = async (sql, key) =>
  (await sql.get('SELECT value FROM device_state WHERE key = :key', { key }))?.value ?? null;

export const upsertState = (sql, key, value) =>
  sql.run('INSERT OR REPLACE INTO device_state VALUES (:key, :value)', { key, value });

export const deleteState = (sql, key) => sql.run('DELETE FROM device_state WHERE key = :key', { key });

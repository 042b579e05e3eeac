// SQLite leaves copies of rows in the unused middle of pages that it rearranges, even with secure_delete. Only
// rewriting the file removes them, which is too slow to do for steps that took no words away, such as a switch.

const KEY = "'remnantsSinceSec'";

/** As a step goes, notes its time if it was the last to hold some text. */
export const NOTE_REMNANTS_TRIGGER = `
  CREATE TEMP TRIGGER note_remnants BEFORE DELETE ON main.steps WHEN EXISTS (
    SELECT 1 FROM step_rows, json_each(iif(OLD.is_undone, after_json, before_json)) lost
    WHERE step_id = OLD.id AND lost.type = 'text'
      AND NOT instr(coalesce(iif(OLD.is_undone, before_json, after_json) ->> lost.key, ''), lost.value)
  ) BEGIN
    INSERT INTO device_state VALUES (${KEY}, OLD.taken_sec) ON CONFLICT DO UPDATE SET value = min(value, excluded.value);
  END;`;

/** Has the file rewritten at the next chance, however young the steps that went. */
export const upsertRemnantsDue = (sql) => sql.run(`INSERT OR REPLACE INTO device_state VALUES (${KEY}, 0)`);

/** Rewrites the file if a step taken outside the span may have left something. Not for use in a transaction. */
export async function deleteRemnantsOutside(sql, span) {
  const isDue = `key = ${KEY} AND value NOT BETWEEN :startSec AND :endSec`;
  if (!(await sql.get(`SELECT 1 FROM device_state WHERE ${isDue}`, span))) return;
  await sql.exec('VACUUM');
  // Last, so that after a kill or a full disk it is tried again.
  await sql.run(`DELETE FROM device_state WHERE key = ${KEY}`);
}

// The journal's triggers. They are temporary and made from the schema for each connection, so they cover every table and
// column, and they see what cascades do.
import { NOTE_REMNANTS_TRIGGER } from './remnants';
import { rowAsJson, selectRecordTables, valuesInJson } from './schema';

// `recording` holds the id of the step that is being taken, and is empty between steps.
// Inserting into `replay` turns one row of one table from one state into another. Null is a row that is not there.
// Without recursive_triggers, a row that INSERT OR REPLACE deletes would be in no step.
const SHARED = `
  PRAGMA recursive_triggers = ON;
  CREATE TEMP TABLE recording (step_id INTEGER NOT NULL);
  CREATE TEMP VIEW replay (table_name, from_json, to_json) AS SELECT NULL, NULL, NULL;`;

const recordTrigger = (table, event, before, after) => `
  CREATE TEMP TRIGGER record_${event}_${table.name} AFTER ${event} ON main.${table.name} BEGIN
    INSERT INTO step_rows (step_id, table_name, before_json, after_json)
    SELECT step_id, '${table.name}', ${before}, ${after} FROM recording
    ${event === 'UPDATE' ? `WHERE ${before} <> ${after}` : ''};
  END;`;

function replayTrigger(table) {
  const { name, columns, primaryKey } = table;
  const isThatRow = `(${primaryKey}) = (${valuesInJson(table, 'NEW.from_json', primaryKey)})`;
  const values = valuesInJson(table, 'NEW.to_json');
  return `
    CREATE TEMP TRIGGER replay_${name} INSTEAD OF INSERT ON replay WHEN NEW.table_name = '${name}' BEGIN
      DELETE FROM ${name} WHERE NEW.to_json IS NULL AND ${isThatRow};
      UPDATE ${name} SET (${columns}) = (${values}) WHERE ${isThatRow};
      INSERT INTO ${name} (${columns}) SELECT ${values} WHERE NEW.from_json IS NULL;
    END;`;
}

function triggersOf(table) {
  const [oldRow, newRow] = [rowAsJson(table, 'OLD.'), rowAsJson(table, 'NEW.')];
  return [
    recordTrigger(table, 'INSERT', 'NULL', newRow),
    recordTrigger(table, 'UPDATE', oldRow, newRow),
    recordTrigger(table, 'DELETE', oldRow, 'NULL'),
    replayTrigger(table),
  ];
}

export async function createJournalTriggers(sql) {
  const tables = await selectRecordTables(sql);
  await sql.exec(SHARED + NOTE_REMNANTS_TRIGGER + tables.flatMap(triggersOf).join(''));
}

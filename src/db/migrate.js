import { Refusal } from '../domain/refusal';
import { deleteAllSteps } from './journal';
import ledger from './migrations/001-ledger';
import appearance from './migrations/002-appearance';
import backup from './migrations/002-backup';
import budgets from './migrations/002-budgets';
import habits from './migrations/002-habits';
import imports from './migrations/002-import';
import items from './migrations/002-items';
import journal from './migrations/002-journal';
import reminders from './migrations/002-reminders';
import search from './migrations/002-search';

/**
 * Append only: a released migration never changes. Its position, from 1, is the version that it produces.
 * Each is a script of SQL, an async function of `sql`, or a list of those.
 */
export const MIGRATIONS = [ledger, [journal, appearance, reminders, items, habits, backup, search, imports, budgets]];

const FIRST_WITH_JOURNAL = 2;

async function checkForeignKeys(sql) {
  const orphan = await sql.get('SELECT * FROM pragma_foreign_key_check LIMIT 1');
  if (orphan) throw new Error(`A migration left a row of ${orphan.table} without its row of ${orphan.parent}`);
}

/** Brings the database to the current version, all or nothing. One from a newer release is left alone. */
export async function migrate(db, migrations = MIGRATIONS) {
  const { userVersion } = await db.read((sql) => sql.get('PRAGMA user_version'));
  if (userVersion > migrations.length) throw new Refusal('errors.databaseNewer');
  if (userVersion === migrations.length) return;

  // Version 1 left deleted text in free pages. This comes first so that a kill cannot skip it.
  if (userVersion === 1) await db.read((sql) => sql.exec('VACUUM'));

  await db.changeSchema(async (sql) => {
    // Steps hold rows in the shape that the tables are about to lose.
    if (userVersion >= FIRST_WITH_JOURNAL) await deleteAllSteps(sql);
    for (const migration of migrations.slice(userVersion).flat()) {
      await (typeof migration === 'string' ? sql.exec(migration) : migration(sql));
    }
    await checkForeignKeys(sql);
    await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}

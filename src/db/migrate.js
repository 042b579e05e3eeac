import { Refusal } from '../domain/refusal';
import ledger from './migrations/001-ledger';

/** Append only: a released migration never changes. Its position, from 1, is the version that it produces. */
export const MIGRATIONS = [ledger];

/** Brings the database to the current version, all or nothing. One from a newer release is left alone. */
export async function migrate(db, migrations = MIGRATIONS) {
  const { userVersion } = await db.read((sql) => sql.get('PRAGMA user_version'));
  if (userVersion > migrations.length) throw new Refusal('errors.databaseNewer');
  if (userVersion === migrations.length) return;
  await db.write(async (sql) => {
    for (const script of migrations.slice(userVersion)) await sql.exec(script);
    await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}

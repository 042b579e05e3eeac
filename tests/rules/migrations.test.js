import { MIGRATIONS, migrate } from '../../src/db/migrate';
import { openEnvironment } from '../../src/services/environment';
import { createLedger, dumpTables, refusal } from '../support/ledger';

const versionOf = ({ raw }) => raw.pragma('user_version', { simple: true });
const ADD_COLUMN = "ALTER TABLE blocks ADD COLUMN weather TEXT NOT NULL DEFAULT ''";

test('migrations are all or nothing, and work when tried again', async () => {
  const ledger = await createLedger();
  await ledger.addBlock('Work', '09:00', '10:00');
  const before = dumpTables(ledger.handle);

  await expect(
    migrate(ledger.env.db, [...MIGRATIONS, ADD_COLUMN, 'DELETE FROM blocks; SELECT no_such_column']),
  ).rejects.toMatchObject({ message: expect.stringContaining('no_such_column') });
  expect(dumpTables(ledger.handle)).toEqual(before);
  expect(versionOf(ledger.handle)).toBe(MIGRATIONS.length);

  await migrate(ledger.env.db, [...MIGRATIONS, ADD_COLUMN]);
  expect(versionOf(ledger.handle)).toBe(MIGRATIONS.length + 1);
  expect(await ledger.outline()).toEqual(['Work 09:00-10:00']);
});

test('a database from a newer version is refused and left as it is', async () => {
  const { env, handle } = await createLedger();
  await migrate(env.db, [...MIGRATIONS, ADD_COLUMN]);
  const before = handle.raw.serialize();
  const stayingOpen = { ...handle, closeAsync: async () => {} };

  await expect(openEnvironment(stayingOpen, { clock: env.clock })).rejects.toMatchObject(
    refusal('errors.databaseNewer'),
  );
  expect(handle.raw.serialize().equals(before)).toBe(true);
});

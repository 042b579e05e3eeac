import { deviceDatabases } from '../../src/platform/database';
import { takeSnapshot, withSnapshot } from '../../src/services/safety/snapshot';
import { createLedger } from '../support/ledger';

const countBlocks = async (db) => (await db.read((sql) => sql.get('SELECT count(*) AS count FROM blocks'))).count;

test('a snapshot keeps its moment, and recording goes on while it is being read', async () => {
  const ledger = await createLedger({ devices: { databases: deviceDatabases } });
  await ledger.addBlock('Work', '09:00', '10:00');
  await withSnapshot(ledger.env, await takeSnapshot(ledger.env), async (db) => {
    await db.read(() => ledger.addBlock('Reading', '10:00', '11:00'));
    expect(await countBlocks(db)).toBe(1);
  });
  expect(await countBlocks(ledger.env.db)).toBe(2);
});

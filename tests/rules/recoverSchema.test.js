// Recover is told of no table. The fixture has a row in each of the app's, and these are of shapes that it may gain.
import { readFileSync } from 'node:fs';
import { MIGRATIONS } from '../../src/db/migrate';
import { openCurrentLedger } from '../../src/services/backup/switching';
import { takeDailyCopy } from '../../src/services/safety/copies';
import { stageGoingBack } from '../../src/services/safety/recover';
import { loadCopies } from '../../src/services/safety/shelf';
import { findPages, leafOf, overwritePages } from '../support/damage';
import { deviceWith, expectSound } from '../support/damagedLedger';
import { dumpTables } from '../support/ledger';
import { newDevice, readLedger, recoverIn } from '../support/recovering';
import { contentsOf, openDevice } from '../support/restoring';
import { openSqliteHandle } from '../support/sqliteHandle';

const FIXTURE = readFileSync(`tests/fixtures/version-${MIGRATIONS.length}/ledger.db`);

MIGRATIONS.push(`
  CREATE TABLE stops (id TEXT PRIMARY KEY, leg_id TEXT NOT NULL REFERENCES legs) STRICT;
  CREATE TABLE legs (id TEXT PRIMARY KEY, trip_id TEXT NOT NULL REFERENCES trips (id)) STRICT;
  CREATE TABLE trips (id TEXT PRIMARY KEY, route_json TEXT) STRICT;
  CREATE TABLE words (word TEXT PRIMARY KEY, uses INTEGER NOT NULL) STRICT, WITHOUT ROWID;
  INSERT INTO words VALUES ('preset', 0);`);

let withCopy, bytes, rows;

beforeAll(async () => {
  withCopy = deviceWith(FIXTURE, newDevice());
  const { env } = await openCurrentLedger(openDevice(withCopy));
  await env.db.write((sql) =>
    sql.exec(`UPDATE words SET uses = 5; INSERT INTO words VALUES ('!', 1), ('图', 2);
      INSERT INTO trips VALUES ('t', NULL); INSERT INTO legs VALUES ('l', 't'); INSERT INTO stops VALUES ('s', 'l')`),
  );
  await takeDailyCopy(env).finally(env.db.close);
  bytes = readLedger(withCopy);
  ({ rows } = await contentsOf(withCopy));
});

const TABLES = [...Object.keys(dumpTables(openSqliteHandle(FIXTURE))), 'trips', 'words'];

test.each(TABLES)('all of %s comes back from the copy, and without one the rest stays sound', async (table) => {
  const damaged = overwritePages(bytes, findPages(bytes, `name = '${table}'`));
  expect(await recoverIn(deviceWith(damaged, withCopy))).toMatchObject({ outcome: 'mixed', rows });
  const bare = deviceWith(damaged, newDevice());
  expect((await recoverIn(bare)).outcome).toBe('partial');
  expectSound(bare);
});

test('going back to a copy brings back every table', async () => {
  const directory = deviceWith(leafOf('words')(bytes), withCopy);
  const devices = openDevice(directory);
  await (await stageGoingBack(devices, (await loadCopies(devices))[0])).commit();
  expect((await contentsOf(directory)).rows).toEqual(rows);
});

import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MIGRATIONS } from '../../src/db/migrate';
import { stageRestore } from '../../src/services/backup/restore';
import { hashOf, unzipFile } from '../support/backupLedger';
import { sourceAt } from '../support/diskDevices';
import { dumpTables } from '../support/ledger';
import { contentsOf, openDevice } from '../support/restoring';
import { openSqliteHandle } from '../support/sqliteHandle';

let directory;
beforeEach(() => (directory = mkdtempSync(join(tmpdir(), 'ledger-fixture-'))));
afterEach(() => rmSync(directory, { recursive: true }));

const parsed = (tables) =>
  Object.fromEntries(Object.entries(tables).map(([table, rows]) => [table, rows.map((row) => JSON.parse(row))]));

const schemaOf = ({ raw }) => raw.prepare('SELECT sql FROM sqlite_schema ORDER BY name').pluck().all();

// A later version may add tables and columns. One that changes a value must say here what becomes of it.
describe.each(MIGRATIONS.map((_, index) => index + 1))('version %i', (version) => {
  const fixture = (name) => `tests/fixtures/version-${version}/${name}`;
  const asReleased = () => openSqliteHandle(readFileSync(fixture('ledger.db')));

  test('has the schema that its migrations still make, and a row in every table', () => {
    const fresh = openSqliteHandle();
    fresh.raw.exec(MIGRATIONS.slice(0, version).join(';'));
    expect(schemaOf(fresh)).toEqual(schemaOf(asReleased()));
    expect(Object.entries(dumpTables(asReleased())).filter(([, rows]) => !rows.length)).toEqual([]);
  });

  test('opens its database whole', async () => {
    copyFileSync(fixture('ledger.db'), join(directory, 'ledger.db'));
    expect(parsed((await contentsOf(directory)).rows)).toMatchObject(parsed(dumpTables(asReleased())));
  });

  test('restores its backup whole', async () => {
    await (await stageRestore(openDevice(directory), [sourceAt(fixture('backup.zip'))])).commit();
    const { rows, photos } = await contentsOf(directory);
    const released = parsed(dumpTables(asReleased()));
    const entries = unzipFile(fixture('backup.zip'));
    expect(parsed(rows)).toMatchObject(released);
    expect(photos).toEqual(Object.fromEntries(released.photos.map(({ path }) => [path, hashOf(entries[path])])));
  });
});

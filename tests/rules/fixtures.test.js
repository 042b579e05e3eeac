import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from '../../src/db/connection';
import { MIGRATIONS, migrate } from '../../src/db/migrate';
import { stageRestore } from '../../src/services/backup/restore';
import { openEnvironment } from '../../src/services/environment';
import { loadNextSteps, redoSteps, undoSteps } from '../../src/services/history';
import { hashOf, unzipFile } from '../support/backupLedger';
import { sourceAt } from '../support/diskDevices';
import { ZONE, at, dumpTables } from '../support/ledger';
import { contentsOf, openDevice } from '../support/restoring';
import { openSqliteHandle } from '../support/sqliteHandle';

let directory;
beforeEach(() => (directory = mkdtempSync(join(tmpdir(), 'ledger-fixture-'))));
afterEach(() => rmSync(directory, { recursive: true }));

const parsed = (tables) =>
  Object.fromEntries(Object.entries(tables).map(([table, rows]) => [table, rows.map((row) => JSON.parse(row))]));

const schemaOf = ({ raw }) => raw.prepare('SELECT sql FROM sqlite_schema ORDER BY name').pluck().all();

// A later version may add tables and columns. One that changes a value must say here what becomes of it.
function carriedOver(handle) {
  const tables = parsed(dumpTables(handle));
  // Version 1's generated text is dropped, since it is composed anew, and so is a page that held nothing else.
  const pages = tables.diary_pages.filter((page) => page.addendum).map(({ date, addendum }) => ({ date, addendum }));
  return { ...tables, diary_pages: pages };
}

describe.each(MIGRATIONS.map((_, index) => index + 1))('version %i', (version) => {
  const fixture = (name) => `tests/fixtures/version-${version}/${name}`;
  const asReleased = () => openSqliteHandle(readFileSync(fixture('ledger.db')));

  test('has the schema that its migrations still make, and a row in every table', async () => {
    const fresh = openSqliteHandle();
    await migrate(await connect(fresh), MIGRATIONS.slice(0, version));
    expect(schemaOf(fresh)).toEqual(schemaOf(asReleased()));
    expect(Object.entries(dumpTables(asReleased(), { withJournal: true })).filter(([, rows]) => !rows.length)).toEqual(
      [],
    );
  });

  test('opens its database whole', async () => {
    copyFileSync(fixture('ledger.db'), join(directory, 'ledger.db'));
    expect(parsed((await contentsOf(directory)).rows)).toMatchObject(carriedOver(asReleased()));
  });

  test('restores its backup whole', async () => {
    await (await stageRestore(openDevice(directory), [sourceAt(fixture('backup.zip'))])).commit();
    const { rows, photos } = await contentsOf(directory);
    const released = carriedOver(asReleased());
    const entries = unzipFile(fixture('backup.zip'));
    expect(parsed(rows)).toMatchObject(released);
    expect(photos).toEqual(Object.fromEntries(released.photos.map(({ path }) => [path, hashOf(entries[path])])));
  });
});

test('the current version’s stored steps can be undone and redone', async () => {
  const handle = openSqliteHandle(readFileSync(`tests/fixtures/version-${MIGRATIONS.length}/ledger.db`));
  const env = await openEnvironment(handle, { clock: { nowSec: () => at('18:00'), zone: () => ZONE } });
  const stored = dumpTables(handle);
  const { toUndo } = await loadNextSteps(env);
  await undoSteps(env, 1);
  expect(dumpTables(handle).blocks).toHaveLength(stored.blocks.length + 1);
  await redoSteps(env, toUndo.stepId);
  expect(dumpTables(handle)).toEqual(stored);
});

import { join } from 'node:path';
import { inScratch } from '../../bench/harness/ledgers';
import { MIGRATIONS, migrate } from '../../src/db/migrate';
import { selectRecords, updateRecord } from '../../src/db/rows';
import { createBackup } from '../../src/services/backup/create';
import { stageRestore } from '../../src/services/backup/restore';
import { deleteListing } from '../../src/services/directory';
import { openEnvironment } from '../../src/services/environment';
import { loadStepPage, undoSteps } from '../../src/services/history';
import { deleteBlock, stopBlock } from '../../src/services/ledgerEdits';
import { createDiskDevices, sourceAt } from '../support/diskDevices';
import { createLedger, dumpTables, refusal, restartLedger } from '../support/ledger';
import { addReferences } from '../support/ledgerDetails';
import { contentsOf, openDevice } from '../support/restoring';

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

describe('the next release’s migration', () => {
  const released = MIGRATIONS.length;
  afterEach(() => void (MIGRATIONS.length = released));

  async function fullLedger(devices) {
    const ledger = await createLedger({ devices });
    const known = await addReferences(ledger);
    const block = await ledger.addBlock('Work', '09:00', null, known.everything({ photos: [] }));
    await stopBlock(ledger.env);
    return Object.assign(ledger, known, { block });
  }

  function upgrade(ledger, migration) {
    MIGRATIONS.push(migration);
    return restartLedger(ledger);
  }

  /** The recipe of docs/data-format.md, with the table's own definition, indexes and triggers. */
  const rebuild = (table) => async (sql) => {
    const parts = await sql.all('SELECT sql FROM sqlite_schema WHERE tbl_name = :table AND sql NOT NULL', { table });
    const [definition, ...attached] = parts.map((part) => part.sql);
    await sql.exec(`CREATE TEMP TABLE kept AS SELECT * FROM ${table}; DROP TABLE ${table}; ${definition};
      INSERT INTO ${table} SELECT * FROM kept; DROP TABLE kept; ${attached.join(';')}`);
  };

  test('can be JavaScript, and clears History', async () => {
    const ledger = await fullLedger();
    await upgrade(ledger, async (sql) => {
      for (const { id, name } of await selectRecords(sql, 'people')) {
        await updateRecord(sql, 'people', id, { searchKey: [...name].reverse().join('') });
      }
    });
    expect(ledger.handle.raw.prepare('SELECT search_key FROM people').pluck().all()).toEqual(['maS']);
    expect((await loadStepPage(ledger.env)).rows).toEqual([]);
    expect(dumpTables(ledger.handle, { withJournal: true }).step_rows).toEqual([]);
  });

  test('is rolled back if it leaves a row without its parent, and foreign keys are on again', async () => {
    const { env, handle } = await fullLedger();
    const before = dumpTables(handle, { withJournal: true });
    await expect(migrate(env.db, [...MIGRATIONS, 'DELETE FROM metric_defs'])).rejects.toThrow(
      'a row of metric_values without its row of metric_defs',
    );
    expect(dumpTables(handle, { withJournal: true })).toEqual(before);
    expect([versionOf(handle), handle.raw.pragma('foreign_keys', { simple: true })]).toEqual([released, 1]);
  });

  test.each(['metric_defs', 'blocks', 'people', 'categories', 'block_links'])(
    'can rebuild %s, which keeps every row, and still undoes, backs up and restores',
    (table) =>
      inScratch(async (directory) => {
        const ledger = await fullLedger(createDiskDevices(join(directory, 'old')));
        const { env, sam, block } = ledger;
        const before = dumpTables(ledger.handle);
        await upgrade(ledger, rebuild(table));
        expect(dumpTables(ledger.handle)).toEqual(before);

        const step = await deleteListing(env, 'person', sam.refId);
        await deleteBlock(env, { blockId: block.id });
        expect(dumpTables(ledger.handle)).toMatchObject({ metric_values: [], block_links: [] });
        await undoSteps(env, step.stepId);

        const [{ path }] = (await createBackup(env)).parts;
        await (await stageRestore(openDevice(directory), [sourceAt(join(directory, 'old', path))])).commit();
        // The profile learns the time of the backup.
        expect((await contentsOf(directory)).rows).toEqual({ ...before, profile: [expect.any(String)] });
      }),
  );
});

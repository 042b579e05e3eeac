import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openCurrentLedger } from '../../src/services/backup/switching';
import { undoSteps, writeStep } from '../../src/services/history';
import { takeDailyCopy } from '../../src/services/safety/copies';
import { stageRecovery } from '../../src/services/safety/recover';
import { loadCopies, readCopy } from '../../src/services/safety/shelf';
import { seedForBackup, writePhoto } from '../support/backupLedger';
import { PAGE_BYTES, cutShort, findLeaves, findPages, overwritePages } from '../support/damage';
import { at, dumpTables, refusal } from '../support/ledger';
import {
  RECOVERY,
  newDevice,
  readLedger,
  recoverIn,
  startOnDevice,
  takeSuccessor,
  writeLedger,
} from '../support/recovering';
import { contentsOf, openDevice } from '../support/restoring';
import { openSqliteHandle } from '../support/sqliteHandle';

const BLOCKS = 1200;
const FIRST_SEC = at('2026-01-01 00:00');
const startOf = (number) => FIRST_SEC + number * 3600;

/** A ledger with a safety copy (`withCopy`), the same without one (`bare`), and its `bytes` and `rows`. */
let lived;

async function live(change) {
  const ledger = await startOnDevice();
  const { env, handle, directory, category } = ledger;
  await seedForBackup(ledger, directory);
  const bare = newDevice();
  cpSync(directory, bare, { recursive: true });
  handle.raw.exec(`
    WITH RECURSIVE n (i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM n WHERE i < ${BLOCKS - 1})
    INSERT INTO blocks (start_sec, end_sec, id, category_id, zone, created_sec, updated_sec)
    SELECT ${FIRST_SEC} + i * 3600, ${FIRST_SEC} + i * 3600 + 3600, printf('b%04d', i), '${category.Work}', 'UTC', 0, 0 FROM n;
    INSERT INTO block_links SELECT start_sec, people.id, end_sec, 'person', blocks.id FROM blocks, people WHERE blocks.id GLOB 'b*';
    UPDATE blocks SET note = printf('%.*c', 5000, '图'), note_key = 'x' WHERE id = 'b0600';
    INSERT INTO diary_pages VALUES ('2026-01-02', printf('%.*c', 4000, '图'));
    INSERT INTO drafts VALUES ('filler', 0, zeroblob(40000) || ''); DELETE FROM drafts;`);
  await takeDailyCopy(env);
  await change?.(ledger);
  const rows = dumpTables(handle);
  await env.db.close();
  return { withCopy: directory, bare, bytes: readLedger(directory), rows };
}

beforeAll(async () => {
  lived = await live();
});

function deviceWith(bytes, source = lived.withCopy) {
  const directory = newDevice();
  cpSync(source, directory, { recursive: true });
  writeLedger(directory, bytes);
  return directory;
}

function expectSound(directory) {
  const { raw } = openSqliteHandle(join(directory, 'ledger-b.db'));
  const column = (text) => [...raw.prepare(text).pluck().all()];
  expect(column('PRAGMA integrity_check')).toEqual(['ok']);
  expect(column('PRAGMA foreign_key_check')).toEqual([]);
  expect(
    column(`SELECT id FROM (SELECT *, lead(start_sec) OVER (ORDER BY start_sec) AS next FROM blocks)
      WHERE coalesce(end_sec, 1e18) > next
      UNION ALL SELECT block_id FROM block_links l JOIN blocks b ON b.id = block_id
      WHERE (l.start_sec, l.end_sec) IS NOT (b.start_sec, b.end_sec) OR ref_id NOT IN (
        SELECT id FROM people UNION SELECT id FROM places UNION SELECT id FROM items UNION SELECT id FROM tags)`),
  ).toEqual([]);
  expect(column('SELECT count(*) FROM profile')).toEqual([1]);
  raw.close();
}

const pagesOf = (where, pick) => (bytes) => overwritePages(bytes, pick(findPages(bytes, where)));
const leafOf = (name) => pagesOf(`name = '${name}' AND pagetype = 'leaf'`, (pages) => [pages[pages.length >> 1]]);
const interiorOf = (name) => pagesOf(`name = '${name}' AND pagetype = 'internal'`, ([root]) => [root]);
const overflowOf = (name, place) => pagesOf(`name = '${name}' AND pagetype = 'overflow'`, (pages) => [pages.at(place)]);

// The last column is whether every record can be read without a copy.
const DAMAGE = [
  ['the header', (bytes) => Buffer.from(bytes).fill(0, 0, 100), true],
  ['the first page', (bytes) => overwritePages(bytes, [1]), true],
  ['a leaf of the schema', leafOf('sqlite_schema'), true],
  ['a leaf of an index', leafOf('blocks_by_category'), true],
  ['the root of the index of ids', interiorOf('sqlite_autoindex_blocks_1'), true],
  ['the list of free pages', (bytes) => overwritePages(bytes, [bytes.readUInt32BE(32)]), true],
  ['a leaf of the blocks', leafOf('blocks'), false],
  ['the root of the blocks', interiorOf('blocks'), false],
  ['a leaf of the links', leafOf('block_links'), false],
  ['the root of the links', interiorOf('block_links'), false],
  ['the profile', leafOf('profile'), false],
  ['the categories', leafOf('categories'), false],
  ['the people', leafOf('people'), false],
  ['the first page of a long note', overflowOf('blocks', 0), false],
  ['the last page of a long addendum', overflowOf('diary_pages', -1), false],
  ['the last page', (bytes) => cutShort(bytes), true],
  ['the second half', (bytes) => cutShort(bytes, bytes.length / 2 + 77), false],
];

describe.each(DAMAGE)('the loss of %s', (_, damage, isAllReadable) => {
  test('is noticed by the day’s copy, which then keeps the older one', async () => {
    const devices = { ...openDevice(deviceWith(damage(lived.bytes))) };
    devices.clock = { ...devices.clock, nowSec: () => at('2026-06-11 09:00') };
    const useOnce = ({ env }) => takeDailyCopy(env).finally(env.db.close);
    await expect(openCurrentLedger(devices).then(useOnce)).rejects.toMatchObject(refusal('recovery.errors.damaged'));
    expect((await loadCopies(devices)).map(({ date }) => date)).toEqual(['2026-06-10']);
  });

  test('costs nothing when there is a copy, and the damaged file is kept', async () => {
    const bytes = damage(lived.bytes);
    const directory = deviceWith(bytes);
    const { rows, photos, outcome } = await recoverIn(directory);
    expect(rows).toEqual(lived.rows);
    expect([outcome, Object.keys(photos).length]).toEqual([isAllReadable ? 'whole' : 'mixed', 2]);
    const [kept] = await loadCopies(openDevice(directory));
    expect([kept.reason, bytes.equals(await readCopy(openDevice(directory), kept))]).toEqual(['damaged', true]);
  });

  test('leaves a sound ledger and every photo when there is none', async () => {
    const directory = deviceWith(damage(lived.bytes), lived.bare);
    const { rows, photos, outcome } = await recoverIn(directory);
    expectSound(directory);
    expect([outcome, Object.keys(photos).length]).toEqual([isAllReadable ? 'whole' : 'partial', 2]);
    if (isAllReadable) expect(rows).toEqual(lived.rows);
  });
});

describe('with no copy', () => {
  const recoverFrom = (damage) => recoverIn(deviceWith(damage(lived.bytes), lived.bare));

  test.each([
    ['the first', [0]],
    ['the last', [-1]],
    ['two with one between', [3, 5]],
    ['three in a row', [8, 9, 10]],
  ])('of the leaves of the blocks, losing %s loses only their own rows', async (_, places) => {
    const pages = places.map((place) => findLeaves(lived.bytes, 'blocks').at(place));
    const { raw } = openSqliteHandle(lived.bytes);
    const lost = raw.prepare(`SELECT sum(ncell) FROM dbstat WHERE pageno IN (${pages})`).pluck().get();
    const { rows } = await recoverFrom((bytes) => overwritePages(bytes, pages));
    expect(rows.blocks).toHaveLength(lived.rows.blocks.length - lost);
    expect(lived.rows.blocks).toEqual(expect.arrayContaining(rows.blocks));
  });

  test('a block outlives its long note', async () => {
    const { rows } = await recoverFrom(overflowOf('blocks', 0));
    expect(rows.blocks).toHaveLength(lived.rows.blocks.length);
    expect(JSON.parse(rows.blocks.find((row) => row.includes('b0600'))).note).toBe('');
  });

  test('blocks outlive their categories, and the profile', async () => {
    const { rows } = await recoverFrom((bytes) =>
      overwritePages(leafOf('categories')(bytes), findLeaves(bytes, 'profile')),
    );
    expect(rows.blocks).toEqual(lived.rows.blocks);
    expect(rows.categories.map((row) => JSON.parse(row).name)).toEqual(['Recovered 1', 'Recovered 2']);
  });
});

describe('what changed since the copy', () => {
  const CHANGES = `
    DELETE FROM blocks WHERE id IN ('b0001', 'b0900');
    UPDATE blocks SET note = 'later' WHERE id IN ('b0002', 'b0901');
    UPDATE profile SET display_name = 'Ada';`;
  const recoverAfter = async (change, damage) => {
    const changed = await live(change);
    const directory = deviceWith(damage(changed.bytes), changed.withCopy);
    const recovered = await recoverIn(directory);
    expectSound(directory);
    return { ...recovered, expected: changed.rows };
  };
  const firstLeaf = (bytes) => overwritePages(bytes, [findLeaves(bytes, 'blocks')[0]]);
  const blockOf = (rows, id) => rows.blocks.map((row) => JSON.parse(row)).find((block) => block.id === id);

  test('wins where it can be read, and what was deleted stays so even on a lost page', async () => {
    const { rows, expected, copySec } = await recoverAfter(({ handle }) => handle.raw.exec(CHANGES), firstLeaf);
    expect(['b0001', 'b0002', 'b0900', 'b0901'].map((id) => blockOf(rows, id)?.note)).toEqual([
      undefined,
      '',
      undefined,
      'later',
    ]);
    expect([rows.profile, rows.block_links, copySec]).toEqual([expected.profile, expected.block_links, at('18:00')]);
  });

  test('comes back from the journal when its page is lost, but not if it was undone', async () => {
    const { rows, expected } = await recoverAfter(async ({ env }) => {
      const step = (script) => writeStep(env, (sql) => sql.exec(script).then(() => ({ kind: 'edit', about: {} })));
      await step(CHANGES);
      const { stepId } = await step(
        "UPDATE blocks SET note = 'undone' WHERE id = 'b0002'; DELETE FROM blocks WHERE id = 'b0003'",
      );
      await undoSteps(env, stepId);
    }, interiorOf('blocks'));
    expect(rows).toEqual(expected);
  });

  test('takes its time from the older blocks beside it', async () => {
    const { raw } = openSqliteHandle(lived.bytes);
    const last = raw.prepare("SELECT ncell - 1 FROM dbstat WHERE name = 'blocks' AND path = '/000/'").pluck().get();
    const idOf = (number) => `b${String(number).padStart(4, '0')}`;
    const moveBoundary = ({ handle }) =>
      handle.raw.exec(`UPDATE blocks SET end_sec = end_sec - 600 WHERE id = '${idOf(last)}';
        UPDATE blocks SET start_sec = start_sec - 600 WHERE id = '${idOf(last + 1)}';`);
    for (const place of [0, 1]) {
      const { rows } = await recoverAfter(moveBoundary, (bytes) =>
        overwritePages(bytes, [findLeaves(bytes, 'blocks')[place]]),
      );
      expect(rows.blocks).toHaveLength(lived.rows.blocks.length);
      expect(blockOf(rows, idOf(last)).end_sec).toBe(startOf(last + 1) - 600);
    }
  });
});

test('any three pages of seeded noise cost nothing when there is a copy, and leave a sound ledger without', async () => {
  let seed = 13;
  const random = (below) => (seed = (seed * 48271) % 2147483647) % below;
  for (let round = 0; round < 12; round++) {
    const pages = [0, 0, 0].map(() => 1 + random(lived.bytes.length / PAGE_BYTES));
    const bytes = overwritePages(lived.bytes, pages, () => random(256));
    expect([pages, (await recoverIn(deviceWith(bytes))).rows]).toEqual([pages, lived.rows]);
    const bare = deviceWith(bytes, lived.bare);
    await recoverIn(bare);
    expectSound(bare);
  }
});

describe('a database of 0 bytes', () => {
  test('beside a copy is a lost ledger at every launch, and comes back as of that copy', async () => {
    const directory = deviceWith('');
    await expect(contentsOf(directory)).rejects.toMatchObject(refusal('recovery.errors.lost'));
    await expect(contentsOf(directory)).rejects.toMatchObject(refusal('recovery.errors.lost'));
    expect(await recoverIn(directory)).toMatchObject({ outcome: 'copy', copySec: at('18:00'), rows: lived.rows });
  });

  test('beside only photos starts afresh with them and with the lock', async () => {
    const directory = newDevice();
    writePhoto(directory, 'photos/one.jpg', 'picture');
    writeLedger(directory, '');
    await expect(contentsOf(directory)).rejects.toMatchObject(refusal('recovery.errors.lost'));
    const { outcome, rows, photos } = await recoverIn(directory, { isLockEnabled: true });
    expect([outcome, Object.keys(photos), rows.categories.length]).toEqual(['nothing', ['photos/one.jpg'], 1]);
    expect(JSON.parse(rows.profile[0]).is_lock_enabled).toBe(1);
  });

  test('beside nothing is a new ledger', async () => {
    expect((await contentsOf(deviceWith('', newDevice()))).rows.profile).toEqual([]);
  });
});

test('a damaged copy is passed over for an older one', async () => {
  const directory = deviceWith(lived.bytes);
  const devices = openDevice(directory);
  const { env } = await openCurrentLedger({
    ...devices,
    clock: { ...devices.clock, nowSec: () => at('2026-06-11 09:00') },
  });
  await takeDailyCopy(env);
  await env.db.close();
  writePhoto(directory, 'safety/000002.db', leafOf('blocks')(lived.bytes));
  writeLedger(directory, 'this is not a database '.repeat(400));
  expect(await recoverIn(directory)).toMatchObject({ outcome: 'copy', copySec: at('18:00'), rows: lived.rows });
});

test.each([
  ['its first page', (bytes) => overwritePages(bytes, [1])],
  ['an index', leafOf('blocks_by_category')],
])('a ledger of version 1 that has lost %s is not migrated, and is recovered whole', async (_, damage) => {
  const bytes = readFileSync('tests/fixtures/version-1/ledger.db');
  const { rows } = await contentsOf(deviceWith(bytes, newDevice()));
  const directory = deviceWith(damage(bytes), newDevice());
  await expect(contentsOf(directory)).rejects.toMatchObject(refusal('recovery.errors.damaged'));
  expect(readLedger(directory).equals(damage(bytes))).toBe(true);
  expect((await recoverIn(directory)).rows).toEqual(rows);
});

test('Recover, killed before any one of its steps, leaves the damaged ledger as it was or the recovered one', async () => {
  const bytes = overwritePages(lived.bytes, [1]);
  const directory = deviceWith(bytes);
  const moments = [];
  let steps = 0;
  const devices = openDevice(directory, (kind) => {
    if (kind === 'grow' && steps++ < 24 && steps % 8) return;
    moments.push(newDevice());
    cpSync(directory, moments.at(-1), { recursive: true });
  });
  await takeSuccessor(devices, await stageRecovery(devices, RECOVERY));
  await (await openCurrentLedger(devices)).env.db.close();

  const outcomes = [];
  for (const moment of moments) {
    const contents = await contentsOf(moment).catch(() => null);
    if (contents) expect(contents.rows).toEqual(lived.rows);
    else expect(readLedger(moment).equals(bytes)).toBe(true);
    outcomes.push(contents ? 'new' : 'old');
  }
  expect(outcomes.join(' ')).toMatch(/^(old )+(new ?)+$/);
});

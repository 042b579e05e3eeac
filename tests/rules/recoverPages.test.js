import { readFileSync } from 'node:fs';
import { openCurrentLedger } from '../../src/services/backup/switching';
import { takeDailyCopy } from '../../src/services/safety/copies';
import { loadCopies, readCopy } from '../../src/services/safety/shelf';
import {
  PAGE_BYTES,
  cutShort,
  findLeaves,
  findPages,
  interiorOf,
  leafOf,
  overflowOf,
  overwritePages,
} from '../support/damage';
import { deviceWith, expectSound, live } from '../support/damagedLedger';
import { at, refusal } from '../support/ledger';
import { newDevice, readLedger, recoverIn } from '../support/recovering';
import { contentsOf, openDevice } from '../support/restoring';
import { openSqliteHandle } from '../support/sqliteHandle';

let lived;

beforeAll(async () => {
  lived = await live();
});

const noiseInLongText = (bytes) =>
  overwritePages(bytes, findPages(bytes, "name = 'diary_pages' AND pagetype = 'overflow'").slice(-1), (offset) =>
    offset < 4 ? 0 : offset % 251,
  );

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
  ['that page to noise', noiseInLongText, false],
  ['the last page', (bytes) => cutShort(bytes), true],
  ['the second half', (bytes) => cutShort(bytes, bytes.length / 2 + 77), false],
];

describe.each(DAMAGE)('the loss of %s', (_, damage, isAllReadable) => {
  test('is noticed by the day’s copy, which then keeps the older one', async () => {
    const devices = { ...openDevice(deviceWith(damage(lived.bytes), lived.withCopy)) };
    devices.clock = { ...devices.clock, nowSec: () => at('2026-06-11 09:00') };
    const useOnce = ({ env }) => takeDailyCopy(env).finally(env.db.close);
    await expect(openCurrentLedger(devices).then(useOnce)).rejects.toMatchObject(refusal('recovery.errors.damaged'));
    expect((await loadCopies(devices)).map(({ date }) => date)).toEqual(['2026-06-10']);
  });

  test('costs nothing when there is a copy, and the damaged file is kept', async () => {
    const bytes = damage(lived.bytes);
    const directory = deviceWith(bytes, lived.withCopy);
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
    const original = new Set(lived.rows.blocks);
    expect(rows.blocks.filter((row) => !original.has(row))).toEqual([]);
  });

  test('a block outlives its long note', async () => {
    const { rows } = await recoverFrom(overflowOf('blocks', 0));
    expect(rows.blocks).toHaveLength(lived.rows.blocks.length);
    expect(JSON.parse(rows.blocks.find((row) => row.includes('b0600'))).note).toBe('');
  });

  test('a lost schema is not taken for an older one, though a newer table is lost too', async () => {
    const { rows } = await recoverFrom((bytes) =>
      overwritePages(bytes, [1, ...findLeaves(bytes, 'steps'), ...findLeaves(bytes, 'drafts')]),
    );
    expect(rows).toEqual(lived.rows);
  });

  test('blocks outlive their categories, and the profile', async () => {
    const { rows } = await recoverFrom((bytes) =>
      overwritePages(leafOf('categories')(bytes), findLeaves(bytes, 'profile')),
    );
    expect(rows.blocks).toEqual(lived.rows.blocks);
    expect(rows.categories.map((row) => JSON.parse(row).name)).toEqual(['Recovered 1', 'Recovered 2']);
  });
});

test('any three pages of seeded noise cost nothing when there is a copy, and leave a sound ledger without', async () => {
  let seed = 13;
  const random = (below) => (seed = (seed * 48271) % 2147483647) % below;
  for (let round = 0; round < 12; round++) {
    const pages = [0, 0, 0].map(() => 1 + random(lived.bytes.length / PAGE_BYTES));
    const bytes = overwritePages(lived.bytes, pages, () => random(256));
    expect([pages, (await recoverIn(deviceWith(bytes, lived.withCopy))).rows]).toEqual([pages, lived.rows]);
    const bare = deviceWith(bytes, lived.bare);
    await recoverIn(bare);
    expectSound(bare);
  }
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

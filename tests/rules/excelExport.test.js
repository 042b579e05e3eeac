import { strFromU8, unzipSync } from 'fflate';
import { generateLife } from '../../bench/life/generate';
import { openEnvironment } from '../../src/services/environment';
import { saveCategory } from '../../src/services/categories';
import { planLedgerExport } from '../../src/services/export/excel';
import { loadExtent } from '../../src/services/export/extent';
import { formatIn } from '../support/format';
import { itemForms } from '../support/itemForms';
import { TODAY, ZONE, at, createLedger, refusal } from '../support/ledger';
import { createMemoryDisk } from '../support/memoryExporter';
import { AWKWARD, readWorkbook } from '../support/officeFiles';
import { openSqliteHandle } from '../support/sqliteHandle';

let disk, ledger;
beforeEach(async () => {
  disk = createMemoryDisk();
  ledger = await createLedger({ devices: disk.devices });
});

async function exportRange({ first = TODAY, last = first, env = ledger.env, language, ...progress } = {}) {
  const { write } = await planLedgerExport(env, { first, last }, formatIn(language));
  const bytes = disk.contents.get(await write(progress));
  return { bytes, ...(await readWorkbook(bytes)) };
}

test('a block is a row of real dates, numbers and text, under a frozen header', async () => {
  const named = [
    ['person', 'Sam'],
    ['person', 'Kim'],
    ['place', 'Café'],
    ['item', 'Bike'],
    ['tag', 'deep'],
  ];
  const links = await Promise.all(named.map((pair) => ledger.addNamed(...pair)));
  const metric = (name, type, unit) =>
    ledger.addRow('metric_defs', { name, nameKey: name, type, unit, aggregate: 'sum' });
  await ledger.addBlock(
    (await saveCategory(ledger.env, { name: 'Calls', parentId: ledger.category.Work })).id,
    '09:00',
    '10:15:27',
    {
      note: AWKWARD,
      emotion: 0,
      links,
      metrics: [
        { metricId: await metric('Run', 'number', 'km'), value: 5.25 },
        { metricId: await metric('Fun', 'boolean', ''), value: 1 },
      ],
      entries: [
        { amountMinor: 10 },
        { amountMinor: 20 },
        { amountMinor: 1000, currency: 'JPY' },
        { amountMinor: 1250, currency: 'KWD', direction: 'income' },
      ],
    },
  );
  await ledger.addBlock('Reading', '17:30', null);

  const { workbook, rows } = await exportRange();
  expect(rows('Blocks')).toEqual([
    {
      Start: '2026-06-10T09:00:00',
      End: '2026-06-10T10:15:27',
      Duration: '1899-12-30T01:15:27',
      Category: 'Work / Calls',
      Note: AWKWARD,
      'Expense (EUR)': 0.3,
      'Expense (JPY)': 1000,
      'Income (KWD)': 1.25,
      People: 'Kim, Sam',
      Places: 'Café',
      Items: 'Bike',
      Tags: 'deep',
      Emotion: 0,
      Metrics: 'Run: 5.25 km; Fun: Yes',
      'UTC offset': '+02:00',
    },
    { Start: '2026-06-10T17:30:00', Duration: '1899-12-30T00:30:00', Category: 'Reading', 'UTC offset': '+02:00' },
  ]);
  const sheet = workbook.getWorksheet('Blocks');
  expect(sheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
  expect(['F2', 'H2', 'K2'].map((address) => sheet.getCell(address).numFmt)).toEqual([
    '#,##0.00',
    '#,##0',
    '#,##0.000',
  ]);
  expect((await exportRange({ language: 'zh-CN' })).rows('收支')).toHaveLength(4);
});

test('text comes back as typed, never as a formula, and what one cell cannot hold follows in more', async () => {
  const family = '👨‍👩‍👧‍👦'.repeat(5000);
  const notes = ['_x0041_ and _x005F_ and _x0041\u0001', '@SUM(A1)', '-2', '007', 'a\r\nb\uffff', family];
  for (const [hour, note] of notes.entries()) await ledger.addBlock('Work', `1${hour}:00`, `1${hour}:30`, { note });
  const { bytes, rows } = await exportRange();
  const read = rows('Blocks');
  expect(read.map((row) => row.Note + (row[15] ?? ''))).toEqual(notes);
  expect(read.at(-1).Note.length).toBeLessThanOrEqual(32767);
  const [sheet, text] = ['worksheets/sheet1', 'sharedStrings'].map((part) =>
    strFromU8(unzipSync(bytes)[`xl/${part}.xml`]),
  );
  expect(sheet + text).not.toMatch(/<f>|inlineStr|[\0-\x08\r\uffff]/);
  const place = text.split('<si>').findIndex((entry) => entry.startsWith('<t>@SUM')) - 1;
  expect(sheet).toContain(`s="2" t="s"><v>${place}</v>`);
  expect([...disk.contents.keys()]).toEqual(['exports/ledger-2026-06-10.xlsx']);
});

test('a block across the edge is whole in both ranges, and the money sheet counts each entry once', async () => {
  const { refId } = await ledger.addNamed('item', 'Bike');
  await ledger.addBlock('Friends', '2025-10-25 23:00', '2025-10-26 07:00', {
    entries: [{ amountMinor: 3000, date: '2025-10-25', label: '+taxi' }],
  });
  await ledger.addRow('money_entries', {
    itemId: refId,
    amountMinor: 12000,
    currency: 'EUR',
    direction: 'expense',
    date: '2025-10-26',
  });
  const [before, after] = [await exportRange({ first: '2025-10-25' }), await exportRange({ first: '2025-10-26' })];
  expect(before.rows('Blocks')).toMatchObject([{ Duration: '1899-12-30T09:00:00', 'UTC offset': '+02:00 / +01:00' }]);
  expect(after.rows('Blocks')).toEqual(before.rows('Blocks'));
  const expense = { Direction: 'Expense', Currency: 'EUR' };
  expect(before.rows('Money')).toEqual([
    {
      ...expense,
      Date: '2025-10-25T00:00:00',
      Amount: 30,
      Label: '+taxi',
      Category: 'Friends',
      'Block start': '2025-10-25T23:00:00',
    },
  ]);
  expect(after.rows('Money')).toEqual([{ ...expense, Date: '2025-10-26T00:00:00', Amount: 120, 'Upkeep of': 'Bike' }]);
});

test('a ledger of many pages loses no row, link or cent', async () => {
  const handle = openSqliteHandle();
  const env = await openEnvironment(handle, {
    clock: { nowSec: () => at('15:20'), zone: () => ZONE },
    ...disk.devices,
  });
  await generateLife(env, { years: 0.75 });
  const count = (query) => handle.raw.prepare(query).pluck().get();
  const shares = [];
  const { rows } = await exportRange({ env, ...(await loadExtent(env)), onProgress: (share) => shares.push(share) });
  const [blocks, money] = [rows('Blocks'), rows('Money')];
  expect([blocks.length, money.length]).toEqual(
    ['blocks', 'money_entries'].map((table) => count(`SELECT count(*) FROM ${table}`)),
  );
  expect(money.length).toBeGreaterThan(500);
  expect(blocks.flatMap((row) => row.People?.split(', ') ?? [])).toHaveLength(
    count("SELECT count(*) FROM block_links WHERE kind = 'person'"),
  );
  expect(blocks.reduce((sum, row) => sum + Math.round(100 * (row['Expense (EUR)'] ?? 0)), 0)).toBe(
    count(
      "SELECT sum(amount_minor) FROM money_entries WHERE currency = 'EUR' AND direction = 'expense' AND block_id NOT NULL",
    ),
  );
  expect(shares.at(-1)).toBe(1);
});

test('a full disk or a cancel, at any point, leaves neither the file nor its text', async () => {
  await ledger.addBlock('Work', '09:00', '10:00', { note: 'Secret' });
  const { bytes } = await exportRange();
  for (let room = 0; room < bytes.length; room += 100) {
    disk.freeBytes = room;
    await expect(exportRange()).rejects.toMatchObject(refusal('errors.storageFull'));
    expect(disk.contents.size).toBe(0);
  }
  disk.freeBytes = Infinity;
  const controller = new AbortController();
  const cancelled = exportRange({ signal: controller.signal, onProgress: () => controller.abort() });
  await expect(cancelled).rejects.toMatchObject(refusal('export.cancelled'));
  expect(disk.contents.size).toBe(0);
});

test.each([
  [{ first: TODAY, last: '2026-06-09' }, refusal('export.errors.backwards', { field: 'last' })],
  [{ first: null, last: TODAY }, refusal('errors.dateInvalid', { field: 'first' })],
  [{ first: '2026-06-01' }, refusal('export.errors.empty')],
  [{ first: '2026-06-11' }, refusal('export.errors.empty')],
])('the range %j is refused', async (range, expected) => {
  await ledger.addBlock('Work', '09:00', null);
  await expect(exportRange(range)).rejects.toMatchObject(expected);
  expect(disk.contents.size).toBe(0);
});

test('every item is a row with its figures, also where the range holds no block', async () => {
  const { add, retire, upkeep, tally, use } = itemForms(() => ledger);
  await add({ name: '=Tent' });
  const id = await add({
    kind: 'bicycle',
    price: '699',
    purchasedOn: '2024-03-15',
    warranty: '2',
    lifespan: '5',
    note: AWKWARD,
  });
  await use(id, '2024-05-01 00:00', '2024-05-13 12:00');
  await tally(id, '2025-05-05');
  await upkeep(id, '120', { date: '2025-01-10' });
  await upkeep(id, '300', { date: '2025-01-10', currency: 'JPY' });
  await retire(id, { retiredOn: '2026-03-14', retireReason: 'sold', resale: '150' });
  await add({ name: 'Tandem', price: '0', currency: 'JPY' }, { predecessorId: id });

  expect((await exportRange()).rows('Items')).toEqual([
    { Name: '=Tent', Kind: 'Other', Status: 'Active', Currency: 'EUR' },
    {
      Name: 'Bike',
      Kind: 'Cycling',
      Status: 'Retired',
      'Purchase date': '2024-03-15T00:00:00',
      Currency: 'EUR',
      Price: 699,
      Upkeep: 120,
      'Resale amount': 150,
      'Net cost': 669,
      Uses: 2,
      'Hours of use': 300,
      'Uses outside blocks': 1,
      'Days owned': 730,
      'Cost per use': 334.5,
      'Cost per hour': 2.23,
      'Cost per day': expect.closeTo(0.9164, 4),
      'Last used': '2025-05-05T00:00:00',
      'Warranty until': '2026-03-15T00:00:00',
      'Lifespan in months': 60,
      'Retired on': '2026-03-14T00:00:00',
      Reason: 'Sold',
      'Upkeep in other currencies': expect.stringMatching(/¥300$/),
      Note: AWKWARD,
    },
    { Name: 'Tandem', Kind: 'Other', Status: 'Active', Currency: 'JPY', Price: 0, 'Net cost': 0, Replaces: 'Bike' },
  ]);
});

import { kindNamed, reasonNamed } from '../../src/domain/import/itemWords';
import { createTimeParser, parseDurationText } from '../../src/domain/import/timeText';
import { ZONE_NAMES } from '../../src/domain/import/zoneNames';
import { RETIRE_REASONS } from '../../src/domain/itemDraft';
import { ITEM_KINDS } from '../../src/domain/itemKinds';
import { offsetAt } from '../../src/domain/zones';
import { archiveCategory, loadCategories } from '../../src/services/categories';
import { formatIn } from '../support/format';
import { setUpImports } from '../support/importScene';
import { TODAY } from '../support/ledger';

const scene = setUpImports();
const sheet = (...rows) => ['Start,End,Activity,Note', ...rows].join('\n');
const onDay = (...rows) => ['Date,Start,End,Activity,Note', ...rows.map((row) => `2026-03-14,${row}`)].join('\n');
const utcSpans = ({ pieces }) =>
  pieces.map(({ startSec, endSec }) =>
    [startSec, endSec].map((sec) => new Date(sec * 1000).toISOString().slice(11, 16)).join('-'),
  );
const storedMoney = () =>
  scene.ledger.handle.raw
    .prepare('SELECT direction, amount_minor, currency FROM money_entries ORDER BY id')
    .raw()
    .all()
    .map((row) => row.join(' '));

test.each([
  'Mar 14, 2026, 9:05 PM',
  'Saturday, 14th March 2026 at 21:05',
  'Sa., 14. März 2026 21:05 Uhr',
  '14 mars 2026 21h05',
  '14 марта 2026 г., 21:05',
  '2026年3月14日 星期六 下午9:05',
  '2026/3/14(土) 21時05分',
  '2026. 3. 14. 오후 9:05',
  '２０２６－０３－１４　２１：０５',
  '14.03.2026 21.05',
  '14-Mar-26 9:05\u202fp.m.',
  '20260314T210500',
  '2026-03-14T21:05:00.123',
  '46095.878472222',
  '1773522300000',
])('“%s” is five past nine in the evening of 14 March 2026', (text) => {
  const { date, clockSec } = createTimeParser().parseMoment(text);
  expect([date.inOrder.dmy, clockSec]).toEqual([{ year: 2026, month: 3, day: 14 }, 75900]);
});

test.each(['2026-02-30 09:00', '2026-03-14 09:61', '2026-03-14 09:00 EST', '31/31/2026 09:00', 'soon'])(
  '“%s” is no time',
  (text) => {
    expect(createTimeParser().parseMoment(text)).toBeNull();
  },
);

test.each(['1:30', '01:30:00', '1h30', '1h 30m', '90 min', '1,5 h', '1.5', '1小时30分钟', 'PT1H30M'])(
  '“%s” is ninety minutes',
  (text) => {
    expect(parseDurationText(text, () => 'hours')).toBe(5400);
  },
);

test('every row is imported, trimmed or left out with its number and reason', async () => {
  await scene.ledger.addBlock('Rest', '09:00', '10:00');
  const { blocks, reasons, counts } = await scene.bringIn(
    sheet(
      `${TODAY} 08:30,${TODAY} 10:30,Work,around`,
      `${TODAY} 09:10,${TODAY} 09:20,Call,`,
      '',
      `${TODAY} 12:00,${TODAY} 11:00,Work,`,
      `${TODAY} 12:00,,Work,`,
      `${TODAY} 17:30,${TODAY} 19:00,Work,`,
      `${TODAY} 19:00,${TODAY} 20:00,Work,`,
      `${TODAY} noon,${TODAY} 13:00,Work,`,
      `${TODAY} 13:00,${TODAY} 14:00,Lunch,with, a comma`,
      `${TODAY} 13:00,${TODAY} 14:00,Reading,lost`,
    ),
  );
  expect(blocks.map((block) => block.slice(11))).toEqual([
    '08:30-09:00 Work “around”',
    '09:00-10:00 Rest',
    '10:00-10:30 Work',
    '13:00-14:00 Lunch “with”',
    '17:30-18:00 Work',
  ]);
  expect(reasons).toEqual({
    partlyRecorded: [2],
    recorded: [3],
    backwards: [5],
    running: [6],
    futureEnd: [7],
    future: [8],
    unreadable: [9],
    extraCells: [10],
    covered: [11],
  });
  expect(counts).toEqual({ whole: 0, trimmed: 3, leftOut: 6, aside: 0 });
});

test('the live block keeps all the time since its start', async () => {
  await scene.ledger.addBlock('Rest', '16:00', null);
  const { blocks } = await scene.bringIn(sheet(`${TODAY} 15:00,${TODAY} 17:00,Work,`));
  expect(blocks).toEqual([`${TODAY} 15:00-16:00 Work`, `${TODAY} 16:00-live Rest`]);
});

test('an end is trusted over a duration, which stands in only where there is none', async () => {
  const { blocks } = await scene.bringIn(
    'Date,Start,End,Minutes,Activity\n2026-03-14,9:00,10:00,5,Work\n2026-03-14,11:00,,45,Work',
  );
  expect(blocks).toEqual(['2026-03-14 09:00-10:00 Work', '2026-03-14 11:00-11:45 Work']);
});

test('a bare duration is asked its unit', async () => {
  const text = 'Start,Duration,Activity\n2026-03-14 09:00,2,Work';
  expect((await scene.preview(text)).question.options.map(({ readings }) => readings[0].seconds)).toEqual([
    7200, 120, 2,
  ]);
  expect((await scene.bringIn(text, { answers: { unit: 'hours' } })).blocks).toEqual(['2026-03-14 09:00-11:00 Work']);
});

test('a skipped time moves forward, and a repeated one is the earlier unless it would end before its start', async () => {
  const { plan } = await scene.preview(
    sheet(
      '2025-03-30 02:30,2025-03-30 04:00,Work,',
      '2025-10-26 01:00,2025-10-26 02:10,Work,',
      '2025-10-26 02:40,2025-10-26 02:20,Rest,',
    ),
  );
  expect(utcSpans(plan)).toEqual(['01:30-02:00', '23:00-00:10', '00:40-01:20']);
});

test('the chosen zone reads the times that have no offset of their own', async () => {
  const text = sheet('2026-03-14 09:00,2026-03-14 10:00,Work,', '2026-03-14T09:00+05:30,2026-03-14T10:00+05:30,Work,');
  expect(utcSpans(await scene.bringIn(text, { zone: 'Asia/Tokyo' }))).toEqual(['00:00-01:00', '03:30-04:30']);
  expect((await scene.ledger.blocks())[0].zone).toBe('Asia/Tokyo');
  const { plan } = await scene.preview('Start (UTC),End (UTC)\n2026-03-15 09:00,2026-03-15 10:00');
  expect([utcSpans(plan), plan.needsZone]).toEqual([['09:00-10:00'], false]);
});

test('every zone on offer is one that the system knows, and another is refused', async () => {
  await expect(scene.preview(sheet(), { zone: 'Mars/Gale' })).rejects.toMatchObject({
    code: 'import.errors.unknownZone',
  });
  expect(ZONE_NAMES.filter((zone) => Number.isNaN(offsetAt(0, zone)))).toEqual([]);
});

test('one date that can be read only one way settles the rest, and two that disagree are asked about', async () => {
  const dated = (...dates) => ['Date,Start,End', ...dates.map((date) => `${date},9:00,10:00`)].join('\n');
  expect((await scene.preview(dated('13/04/2026', '04/14/2026'))).question.topic).toBe('order');
  expect((await scene.preview(dated('14/03/26'))).question.options.map(({ value }) => value)).toEqual(['dmy', 'ymd']);
  const { blocks } = await scene.bringIn(dated('03/04/26', '03/14/26'));
  expect(blocks).toEqual(['2026-03-04 09:00-10:00 Imported', '2026-03-14 09:00-10:00 Imported']);
});

test.each([
  ['a date only on its first row', 'Date,Start,End,Activity\n2026-03-13,23:00,0:30,Work\n,0:30,7:00,Sleep'],
  [
    'a heading for each day and both times in a cell',
    'Time,What\n2026-03-13,\n23:00-00:30,Work\n2026-03-14,\n00:30 – 07:00,Sleep',
  ],
  ['no header', '2026-03-13,23:00,00:30,Work\n2026-03-14,00:30,07:00,Sleep'],
  [
    'headings in an unknown language',
    'Kesto;Päivä;Alku;Loppu;Toiminta\n1:30;13.3.2026;23:00;0:30;Work\n6:30;14.3.2026;0:30;7:00;Sleep',
  ],
  ['its columns backwards', 'a,b,c\nWork,2026-03-14 00:30,2026-03-13 23:00\nSleep,2026-03-14 07:00,2026-03-14 00:30'],
  [
    'details above its header',
    'Period,2026-03-01,2026-03-31\nStart,End,Activity\n2026-03-13 23:00,0:30,Work\n2026-03-14 0:30,7:00,Sleep',
  ],
  ['one “am” for both ends', 'Date,Time,Activity\n2026-03-13,11 pm - 12:30 am,Work\n2026-03-14,12:30-7 am,Sleep'],
  ['the time in its date', 'Date,Hours,Project\n2026-03-13 23:00,1.5,Work\n2026-03-14 00:30,"6,5",Sleep'],
  ['times typed without colons', 'Day,From,To,Activity\n2026-03-13,2300,2430,Work\n2026-03-14,030,7,Sleep'],
  [
    'a translated report',
    'Projekt,Benutzer,Startdatum,Startzeit,Enddatum,Endzeit\nWork,Jo,13.03.2026,23:00,14.03.2026,00:30\nSleep,Jo,14.03.2026,00:30,14.03.2026,07:00',
  ],
])('the columns of a sheet with %s are guessed', async (_, text) => {
  expect((await scene.bringIn(text)).blocks).toEqual(['2026-03-13 23:00-00:30 Work', '2026-03-14 00:30-07:00 Sleep']);
});

test('with no header, the first row is an entry however few its cells', async () => {
  const { pieces } = (await scene.preview('2026-03-13 09:00,2026-03-13 10:00\n2026-03-14 09:00,2026-03-14 10:00')).plan;
  expect(pieces).toHaveLength(2);
  const { items } = await scene.bringIn('Bike,699\nTent,80', {
    columns: { '|': { kind: 'things', roles: ['name', 'price'] } },
  });
  expect(items.map(({ name }) => name)).toEqual(['Bike', 'Tent']);
});

test('a total is no entry, also where its figure comes first', async () => {
  const { reasons } = await scene.bringIn('Activity,To,From,Date\nWork,10:00,9:00,2026-03-14\n1:00,,,Total');
  expect(reasons).toEqual({ aside: [3] });
});

test('columns can be changed', async () => {
  const text = 'Start,End,Activity,Buddy\n2026-03-14 09:00,2026-03-14 10:00,Long chat,"Sam, Kim"';
  const [{ key }] = (await scene.preview(text)).plan.sheets;
  const { blocks } = await scene.bringIn(text, {
    columns: { [key]: { kind: 'times', roles: ['start', 'end', 'note', 'person'] } },
  });
  expect(blocks).toEqual(['2026-03-14 09:00-10:00 Imported person:Kim person:Sam “Long chat”']);
});

test('names match stored ones as typed names do, and a new category can be pointed at a stored one', async () => {
  const { ledger } = scene;
  await ledger.addNamed('person', 'Sam');
  await ledger.addNamed('item', 'Bike', { status: 'retired', retiredOn: TODAY });
  await archiveCategory(ledger.env, ledger.category.Chores);
  const text = `Date,Start,End,Project,Client,People,Items,Tags
2026-03-14,1:00,2:00, WORK ,Acme,"sam , SAM",bike,#a/b
2026-03-14,2:00,3:00,Site,Acme,,,A/B
2026-03-14,3:00,4:00,site,Beta,,,
2026-03-14,4:00,5:00,Dishes,chores,,,
2026-03-14,5:00,6:00,Zzz,,,,`;
  const { blocks, items } = await scene.bringIn(text, { pointed: { zzz: ledger.category.Sleep } });
  expect(blocks.map((block) => block.slice(23))).toEqual([
    'Work item:Bike person:Sam tag:a/b',
    'Acme / Site tag:a/b',
    'Beta / site',
    'Chores / Dishes',
    'Sleep',
  ]);
  expect(items).toHaveLength(1);
  expect((await loadCategories(ledger.env)).find(({ name }) => name === 'Dishes').isArchived).toBe(true);
});

test('a name or a note past its limit is cut and reported, and text stays text', async () => {
  const [name, note] = [`${'Long '.repeat(10)}tail`, "'); DROP TABLE blocks; --"];
  const { reasons, pieces, blocks } = await scene.bringIn(
    onDay(`1:00,2:00,${name},${note}`, `2:00,3:00,Work,${'👩‍👩‍👧'.repeat(5001)}`),
  );
  expect(reasons).toEqual({ nameCut: [2], noteCut: [3] });
  expect(blocks[0]).toBe(`2026-03-14 01:00-02:00 ${name.slice(0, 26)}…${name.slice(-13)} “${note}”`);
  expect(pieces[1].entry.note).toBe(`${'👩‍👩‍👧'.repeat(4999)}…`);
});

test('free text taken for categories is stopped before it makes thousands', async () => {
  const rows = Array.from(
    { length: 1001 },
    (_, index) => `${1700000000 + index},${1700000001 + index},Thing ${index},`,
  );
  await expect(scene.bringIn(sheet(...rows))).rejects.toMatchObject({ code: 'import.errors.tooManyCategories' });
});

test('amounts keep their currency, and one that cannot be read is reported while its row stays', async () => {
  const rows = ['1.234,56;', '1.500;', '12 GBP;', 'n/a;', ';2,50'].map(
    (cells, hour) => `2026-03-14;${hour}:00;${hour}:30;${cells}`,
  );
  const { reasons, blocks } = await scene.bringIn(['Date;Start;End;Cost;Income (CHF)', ...rows].join('\n'));
  expect(storedMoney()).toEqual(['expense 123456 EUR', 'expense 150000 EUR', 'expense 1200 GBP', 'income 250 CHF']);
  expect([reasons, blocks.length]).toEqual([{ detail: [5] }, 5]);
});

test('an unclear sign or mark is asked about', async () => {
  const paid = (amount) => `Start,End,Cost\n2026-03-14 09:00,2026-03-14 10:00,${amount}`;
  expect((await scene.preview(paid('¥1500'))).question.options.map(({ value }) => value)).toEqual(['JPY', 'CNY']);
  const readings = async (amount) =>
    (await scene.preview(paid(amount))).question?.options.map((option) => option.readings[0].amount.amountMinor);
  expect([await readings('1.235'), await readings('1.235 JPY')]).toEqual([[124, 123500], undefined]);
  await scene.bringIn(paid('1.250 KWD'), { answers: { mark: ',' } });
  expect(storedMoney()).toEqual(['expense 1250000 KWD']);
});

test('a mood on another scale is not taken for an emotion', async () => {
  const { sheets } = (await scene.preview('Date,Start,End,Mood\n2026-03-14,1:00,2:00,1\n2026-03-14,2:00,3:00,5')).plan;
  expect(sheets[0].roles[3]).toBeNull();
});

test('every kind and reason is read in the words that the export has for it', () => {
  for (const { t } of [formatIn('en'), formatIn('zh-CN')]) {
    expect(ITEM_KINDS.map((kind) => kindNamed(t(`item.kinds.${kind}`)))).toEqual(ITEM_KINDS);
    expect(RETIRE_REASONS.map((reason) => reasonNamed(t(`item.reasons.${reason}`)))).toEqual(RETIRE_REASONS);
  }
});

test('things keep what makes sense of their rows, and two of a kind stay two', async () => {
  const text = `Name,Category,Acquisition Date,Value,Status (In Use/Disposed),Currency (USD/CNY),Warranty,Sold on,Created At
Chair,,2024-01-31,40,In Use,USD,2 years,,2025-06-01 10:00
Chair,,2024-01-31,40,In Use,USD,,,2025-06-01 10:00
WH-1000,electronics,2099-01-01,349,Disposed,CNY,,,2025-06-01 10:00
Lamp,,2024-05-01,,,,,2023-01-01,2025-06-01 10:00
Total,,,429,,,,,`;
  const { items, reasons } = await scene.bringIn([text, text.split('\n').slice(0, 2).join('\n')]);
  expect(items).toMatchObject([
    { name: 'Chair', price_minor: 4000, currency: 'USD', warranty_months: 24 },
    { name: 'Chair', warranty_months: null },
    { kind: 'electronics', purchased_on: null, currency: 'CNY', status: 'active' },
    { name: 'Lamp', status: 'active' },
  ]);
  expect(reasons).toEqual({ repeated: [2], detail: [4, 5], noRetirementDate: [4], aside: [6] });
});

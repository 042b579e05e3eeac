import { HOUR_SEC } from '../../src/domain/dates';
import { periodAround, stepPeriod } from '../../src/domain/periods';
import { peaksAndValleys } from '../../src/domain/review';
import { loadBlockPage } from '../../src/services/blockList';
import { saveCategory } from '../../src/services/categories';
import { saveTagPath } from '../../src/services/directory';
import { loadReview } from '../../src/services/review';
import { TODAY, createLedger } from '../support/ledger';

let ledger;
beforeEach(async () => {
  ledger = await createLedger();
});

const review = (level, date = TODAY) => loadReview(ledger.env, periodAround(date, level, 1));
const hours = (entries) => entries.map(({ name, seconds }) => [name, seconds / HOUR_SEC]);

test.each([
  ['day', '2026-06-10', 1, '2026-06-10', '2026-06-10', '2026-06-09'],
  ['week', '2026-06-14', 1, '2026-06-08', '2026-06-14', '2026-06-01'],
  ['week', '2026-06-14', 0, '2026-06-14', '2026-06-20', '2026-06-07'],
  ['week', '2026-01-01', 6, '2025-12-27', '2026-01-02', '2025-12-20'],
  ['month', '2024-02-29', 1, '2024-02-01', '2024-02-29', '2024-01-01'],
  ['quarter', '2026-03-31', 1, '2026-01-01', '2026-03-31', '2025-10-01'],
  ['quarter', '2026-12-31', 1, '2026-10-01', '2026-12-31', '2026-07-01'],
  ['year', '2026-06-10', 1, '2026-01-01', '2026-12-31', '2025-01-01'],
])('the %s around %s, with weeks from day %i', (level, date, weekStart, first, last, earlier) => {
  const period = periodAround(date, level, weekStart);
  expect(period).toEqual({ level, first, last });
  expect(stepPeriod(period, -1).first).toBe(earlier);
  expect(stepPeriod(stepPeriod(period, -1), 1)).toEqual(period);
});

test('a parent includes its descendants and counts a block once, and slices never overlap', async () => {
  const tag = async (path) => ({ kind: 'tag', refId: (await saveTagPath(ledger.env, path)).id });
  const { id: calls } = await saveCategory(ledger.env, { name: 'Calls', parentId: ledger.category.Work });
  const both = await ledger.addBlock(calls, '09:00', '10:00', { links: [await tag('work/a'), await tag('work/b')] });
  await ledger.addBlock('Work', '10:00', '12:00');
  await ledger.addBlock('Exercise', '16:00', null, { links: [await tag('workout')] });
  const { rankings, slices, period, recordedSec, unrecordedSec } = await review('day');
  expect(hours(rankings.tag)).toEqual(Object.entries({ workout: 2, work: 1, 'work/a': 1, 'work/b': 1 }));
  expect(hours(rankings.category)).toEqual(Object.entries({ Work: 3, 'Work / Calls': 1, Exercise: 2 }));
  expect(hours(slices)).toEqual(Object.entries({ Work: 3, Exercise: 2 }));
  expect([recordedSec, unrecordedSec]).toEqual([5 * HOUR_SEC, 13 * HOUR_SEC]);
  expect((await loadBlockPage(ledger.env, { refIds: [rankings.tag[1].id], ...period })).blocks).toEqual([both]);
});

test('a block is cut at midnight, on the days that the clocks change too', async () => {
  await ledger.addBlock('Sleep', '2025-10-25 23:00', '2025-10-26 07:00');
  expect(await review('day', '2025-10-25')).toMatchObject({ recordedSec: HOUR_SEC, unrecordedSec: 23 * HOUR_SEC });
  expect(await review('day', '2025-10-26')).toMatchObject({ recordedSec: 8 * HOUR_SEC, unrecordedSec: 17 * HOUR_SEC });
});

test('money counts once, on its own date, with upkeep that has no block and without prices', async () => {
  const entries = [
    { amountMinor: 3000, date: '2026-06-08' },
    { amountMinor: 500, date: '2026-06-09', currency: 'JPY' },
    { amountMinor: 700, date: '2026-06-09', direction: 'income' },
  ];
  await ledger.addBlock('Friends', '2026-06-08 23:00', '2026-06-09 01:00', { entries });
  const bike = await ledger.addNamed('item', 'Bike', { priceMinor: 69900, purchasedOn: TODAY });
  const euros = (amountMinor, direction = 'expense') => ({ currency: 'EUR', direction, amountMinor });
  await ledger.addRow('money_entries', { ...euros(12000), itemId: bike.refId, date: TODAY });
  const yen = { ...euros(500), currency: 'JPY' };
  expect((await review('day', '2026-06-08')).money).toEqual([euros(3000)]);
  expect((await review('day', '2026-06-09')).money).toEqual([euros(700, 'income'), yen]);
  expect((await review('week')).money).toEqual([euros(15000), euros(700, 'income'), yen]);
});

test('emotion is weighted by duration; 0 is a value and none is a hole; a day shows its blocks', async () => {
  await ledger.addBlock('Work', '2026-06-08 09:00', '2026-06-08 12:00', { emotion: 2 });
  await ledger.addBlock('Lunch', '2026-06-08 12:00', '2026-06-08 13:00', { emotion: -2 });
  await ledger.addBlock('Rest', '2026-06-08 13:00', '2026-06-09 13:00');
  await ledger.addBlock('Work', '17:00', null, { emotion: 0 });
  const { points, peaks, valleys } = (await review('week')).emotion;
  expect(points.map(({ value }) => value)).toEqual([1, null, 0, null, null, null, null]);
  expect([peaks, valleys]).toMatchObject([[{ date: '2026-06-08' }], [{ date: TODAY }]]);
  expect((await review('day', '2026-06-08')).emotion.points).toMatchObject([
    { category: 'Work', value: 2 },
    { category: 'Lunch', value: -2 },
  ]);
});

test.each([
  ['0 2 -1 1 -2 0.5 1.5', '2 1.5 1', '-2 -1 0'],
  ['1 -1 0', '1', '-1'],
  ['2 1 1 1 1 1 1', '2', '1 1 1'],
  ['2 0 0 0 0 -1', '2', '-1'],
  ['1 1 1 1', '', ''],
  ['-2', '', ''],
])('of %s the peaks are [%s] and the valleys [%s]', (line, high, low) => {
  const { peaks, valleys } = peaksAndValleys(line.split(' ').map((value, at) => ({ at, value: Number(value) })));
  expect([peaks, valleys].map((side) => side.map(({ value }) => value).join(' '))).toEqual([high, low]);
});

import fc from 'fast-check';
import { CATEGORY_COLORS } from '../../src/domain/categories';
import { dailyFigures, likeForLike } from '../../src/domain/comparison';
import { HOUR_SEC, listDates } from '../../src/domain/dates';
import { periodAround } from '../../src/domain/periods';
import { TOLD_APART, colorDistance, toSlices } from '../../src/domain/slices';
import { sumOf } from '../../src/domain/spans';
import { loadEarlierSeconds, loadReview } from '../../src/services/review';
import { ZONE, at, createLedger } from '../support/ledger';

test('233 h in a month of 31 days is less per night than 230 h in one of 30', async () => {
  const ledger = await createLedger();
  const wakes = (date) => (date < '2026-05' ? '07:40' : date === '2026-05-01' ? '08:00' : '07:30');
  for (const date of listDates('2026-04-01', '2026-05-31')) {
    await ledger.addBlock('Sleep', `${date} 00:00`, `${date} ${wakes(date)}`);
  }
  const { rankings, stretches } = await loadReview(ledger.env, periodAround('2026-05-01', 'month'));
  const [{ id, seconds }] = rankings.category;
  const earlierSec = (await loadEarlierSeconds(ledger.env, 'category', stretches.earlier)).seconds[id];
  expect([seconds / HOUR_SEC, earlierSec / HOUR_SEC]).toEqual([233, 230]);
  expect(Math.round(dailyFigures(seconds, earlierSec, stretches).change / 60)).toBe(-9);
});

test.each([
  ['week', '2026-06-10 15:20', '2020-01-01', 3, [3, '2026-06-03 15:20']],
  ['day', '2026-06-10 15:20', '2020-01-01', 1, [1, '2026-06-09 15:20']],
  // The clocks had not yet changed a week before, and changed on the day before.
  ['week', '2026-03-31 09:00', '2020-01-01', 2, [2, '2026-03-24 09:00']],
  ['day', '2026-03-30 09:00', '2020-01-01', 1, [1, '2026-03-29 09:00']],
  // February has no 30th.
  ['month', '2026-03-30 09:00', '2020-01-01', 30, [28, '2026-03-01 00:00']],
  ['month', '2026-06-10 09:00', '2026-05-08', 10, [3, '2026-05-10 09:00']],
  ['year', '2026-06-10 09:00', '2026-06-01', 10, null],
])('the %s at %s, in a ledger begun on %s, has %i days and is set against %j', (level, now, begun, days, before) => {
  const period = periodAround(now.slice(0, 10), level, 1);
  const { own, earlier } = likeForLike(period, at(`${begun} 08:00`), { nowSec: at(now), zone: ZONE });
  expect(own.days).toBe(days);
  expect(earlier && [earlier.days, earlier.endSec]).toEqual(before && [before[0], at(before[1])]);
});

test('the donut has at most eight slices, which add up and differ in colour, whatever the categories’ colours', () => {
  const anyEntry = fc.record({
    color: fc.constantFrom(...Object.values(CATEGORY_COLORS)),
    seconds: fc.integer({ min: 1, max: 9000 }),
  });
  const property = fc.property(fc.array(anyEntry, { minLength: 1, maxLength: 20, size: 'max' }), (entries) => {
    const slices = toSlices(entries.sort((a, b) => b.seconds - a.seconds));
    expect(slices.length).toBeLessThanOrEqual(8);
    expect(sumOf(slices, ({ seconds }) => seconds)).toBe(sumOf(entries, ({ seconds }) => seconds));
    expect(slices[0].color).toBe(entries[0].color);
    const distances = slices.flatMap((a, index) => slices.slice(0, index).map((b) => colorDistance(a.color, b.color)));
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(TOLD_APART);
  });
  fc.assert(property, { seed: 5, numRuns: 1000 });
});

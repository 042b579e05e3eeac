import fc from 'fast-check';
import { listDates } from '../../src/domain/dates';
import { PERIOD_LEVELS, periodAround } from '../../src/domain/periods';
import { sumOf } from '../../src/domain/spans';
import { usageSoFar } from '../../src/domain/usage';
import { loadListing } from '../../src/services/directory';
import { loadReview } from '../../src/services/review';
import { ALL_LINKS, STEP_SEC, ZONE_STARTS, anyPlan, countSlowly, record } from '../support/quarterHours';

const secondsByKey = ({ rankings }) =>
  Object.fromEntries(
    Object.entries(rankings).flatMap(([kind, list]) =>
      list.map(({ name, seconds }) => [`${kind} ${name.split(' / ').at(-1)}`, seconds]),
    ),
  );

async function checkPeriod({ env, quarters }, period) {
  const review = await loadReview(env, period);
  const inside = quarters.filter(({ date }) => period.first <= date && date <= period.last);
  expect(secondsByKey(review)).toEqual(countSlowly(inside));
  expect(review.recordedSec).toBe(inside.length * STEP_SEC);
  expect(sumOf(review.money, ({ amountMinor }) => amountMinor)).toBe(sumOf(inside, ({ spent }) => spent));
  if (period.level === 'day') return review;
  const means = listDates(period.first, period.last).map((date) => {
    const felt = inside.filter((quarter) => quarter.date === date && quarter.emotion !== null);
    return felt.length ? expect.closeTo(sumOf(felt, ({ emotion }) => emotion) / felt.length, 9) : null;
  });
  expect(review.emotion.points.map(({ value }) => value)).toEqual(means);
  return review;
}

async function checkListings({ env, ids, quarters }) {
  for (const key of ALL_LINKS) {
    const { kind, usage } = await loadListing(env, key.split(' ')[0], ids[key]);
    const linked = new Set(quarters.filter(({ keys }) => keys.has(key)).map(({ sec }) => sec));
    expect(usageSoFar(usage, env.clock.nowSec()).seconds).toBe(linked.size * STEP_SEC);
    if (kind !== 'tag') expect(usage.runs).toBe([...linked].filter((sec) => !linked.has(sec - STEP_SEC)).length);
  }
}

test.each(ZONE_STARTS)('in %s, totals equal a slow count and days add up to their period', async (zone, start) => {
  const property = fc.asyncProperty(anyPlan, fc.nat(6), fc.nat(), async (plan, weekStart, pick) => {
    const recorded = await record(plan, zone, start);
    const { date } = recorded.quarters[pick % recorded.quarters.length];
    for (const level of PERIOD_LEVELS) {
      const period = periodAround(date, level, weekStart);
      const whole = await checkPeriod(recorded, period);
      if (level !== 'week' && level !== 'month') continue;
      const days = [];
      for (const day of listDates(period.first, period.last)) {
        days.push(await checkPeriod(recorded, periodAround(day, 'day')));
      }
      for (const total of ['recordedSec', 'unrecordedSec']) expect(sumOf(days, (day) => day[total])).toBe(whole[total]);
    }
    await checkListings(recorded);
  });
  await fc.assert(property, { seed: 5, numRuns: 6 });
});

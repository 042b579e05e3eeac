import fc from 'fast-check';
import { entryFilter } from '../../src/domain/breakdown';
import { dailyFigures } from '../../src/domain/comparison';
import { addDays, daysApart, listDates } from '../../src/domain/dates';
import { PERIOD_LEVELS, isInPeriod, periodAround, splitPeriod, stepPeriod } from '../../src/domain/periods';
import { RANKED_KINDS } from '../../src/domain/review';
import { sumOf } from '../../src/domain/spans';
import { loadListTotals } from '../../src/services/blockList';
import { loadPastPeriods } from '../../src/services/budgets';
import { loadDiary } from '../../src/services/diary';
import { loadEarlierSeconds, loadMoneyBreakdown, loadReview } from '../../src/services/review';
import { loadPattern } from '../../src/services/usage';
import { formatIn } from '../support/format';
import { ALL_LINKS, STEP_SEC, ZONE_STARTS, anyPlan, countSlowly, record } from '../support/quarterHours';

const within = (quarters, period) => quarters.filter(({ date }) => isInPeriod(date, period));
const having = (quarters, key) => quarters.filter(({ keys }) => keys.has(key));
const spentIn = (quarters) => sumOf(quarters, ({ spent }) => spent);
const keyOf = (kind, { name }) => `${kind} ${name.split(' / ').at(-1)}`;
const meanOf = (values) => (values.length ? sumOf(values, Number) / values.length : null);
const near = (value) => (value === null ? null : expect.closeTo(value, 6));

function feltIn(quarters) {
  const felt = quarters.filter(({ emotion }) => emotion !== null);
  const blocks = new Set(felt.map(({ startSec }) => startSec)).size;
  return blocks ? { mean: meanOf(felt.map(({ emotion }) => emotion)), blocks } : null;
}

function expectFelt(emotion, quarters) {
  const felt = feltIn(quarters);
  expect(emotion).toEqual(felt && { ...felt, mean: near(felt.mean) });
}

async function checkChanges({ env, quarters, now: [today, timeNow] }, { period, rankings, stretches }) {
  const daysIn = (first, last) => listDates(first, last).filter((date) => date >= quarters[0].date).length;
  const before = stepPeriod(period, -1);
  const twin = addDays(before.first, daysApart(period.first, today));
  const earlier = within(quarters, before).filter(
    ({ date, time }) => period.last < today || `${date} ${time}` < `${twin} ${timeNow}`,
  );
  const earlierDays = daysIn(before.first, period.last < today ? before.last : [twin, before.last].sort()[0]);
  const ownDays = daysIn(period.first, [today, period.last].sort()[0]);
  const [ownSums, earlierSums] = [countSlowly(within(quarters, period)), countSlowly(earlier)];
  for (const kind of RANKED_KINDS) {
    const loaded = await loadEarlierSeconds(env, kind, stretches.earlier);
    for (const entry of rankings[kind]) {
      const average = ownSums[keyOf(kind, entry)] / ownDays;
      expect(dailyFigures(entry.seconds, loaded && (loaded.seconds[entry.id] ?? 0), stretches)).toEqual({
        average: near(average),
        change: near(earlierDays ? average - (earlierSums[keyOf(kind, entry)] ?? 0) / earlierDays : null),
      });
    }
  }
}

async function checkMoney({ env, quarters }, { period, money }) {
  for (const total of money) {
    const inside = within(quarters, period).filter(({ currency }) => currency === total.currency);
    const breakdown = await loadMoneyBreakdown(env, period, total);
    const quartersOf = {
      category: (part) => having(inside, keyOf('category', part)),
      label: (part) => inside.filter(({ label }) => label.toLowerCase() === part.name.toLowerCase()),
    };
    for (const by of ['category', 'label']) {
      const roots = breakdown[by].filter(({ depth }) => !depth);
      expect(sumOf(roots, ({ amountMinor }) => amountMinor)).toBe(spentIn(inside));
      for (const part of breakdown[by]) {
        expect(part.amountMinor).toBe(spentIn(quartersOf[by](part)));
        const listed = await loadListTotals(env, entryFilter(by, part, breakdown));
        expect(listed.money).toEqual([{ ...total, amountMinor: part.amountMinor }]);
      }
    }
    for (const part of breakdown.trend) expect(part.amountMinor).toBe(spentIn(within(inside, part.period)));
  }
}

function checkWeeks({ quarters }, { period, emotion }) {
  const dayMeans = (week) =>
    listDates(week.first, week.last).flatMap((date) => feltIn(within(quarters, periodAround(date, 'day')))?.mean ?? []);
  const weeks = splitPeriod(period, 'week', 1).map((week) => near(meanOf(dayMeans(week))));
  expect(emotion.weeks.map(({ value }) => value)).toEqual(weeks);
}

async function checkPatterns({ env, ids, quarters }) {
  for (const key of [...ALL_LINKS, 'category Work', 'category Calls', 'category Sleep']) {
    const [kind, name] = key.split(' ');
    const own = having(quarters, key);
    const { months, hours, emotion } = await loadPattern(env, { kind, id: ids[key] ?? ids[name] });
    const secondsWhere = (passes) => own.filter(passes).length * STEP_SEC;
    expect(sumOf(months, ({ seconds }) => seconds)).toBe(own.length * STEP_SEC);
    if (!own.length) continue;
    for (const { month, seconds } of months)
      expect(seconds).toBe(secondsWhere(({ date }) => date.startsWith(month.slice(0, 7))));
    expect(hours).toEqual(
      Array.from({ length: 24 }, (_, hour) => secondsWhere(({ time }) => parseInt(time, 10) === hour)),
    );
    expectFelt(emotion, own);
  }
}

async function checkBudgets({ ledger, env, ids, quarters, now }) {
  const tagged = having(quarters, 'tag a');
  const time = { kind: 'time', limitValue: 120, isAtLeast: true };
  const money = { kind: 'money', limitValue: 2500, currency: 'EUR' };
  for (const period of ['day', 'week', 'month']) {
    for (const budget of [time, money]) {
      const id = await ledger.addRow('budgets', {
        name: 'A',
        period,
        scopeType: 'tag',
        scopeId: ids['tag a'],
        ...budget,
      });
      const past = await loadPastPeriods(env, id);
      if (period === 'day') expect(past).toHaveLength(Math.min(7, daysApart(quarters[0].date, now[0])));
      for (const { period: each, ...verdict } of past) {
        const inside = within(tagged, each);
        const [seconds, spent] = [
          inside.length * STEP_SEC,
          spentIn(inside.filter(({ currency }) => currency === 'EUR')),
        ];
        expect(verdict).toEqual(
          budget === time ? { used: seconds, isMet: seconds >= 7200 } : { used: spent, isMet: spent <= 2500 },
        );
      }
    }
  }
}

test.each(ZONE_STARTS)(
  'in %s, changes, breakdowns, patterns and past budgets equal a slow count',
  async (zone, start) => {
    const property = fc.asyncProperty(anyPlan, fc.nat(), async (plan, pick) => {
      const recorded = await record(plan, zone, start);
      const { env, quarters, now } = recorded;
      const { date } = quarters[pick % quarters.length];
      for (const level of PERIOD_LEVELS) {
        for (const day of [date, now[0]]) {
          const review = await loadReview(env, periodAround(day, level, 1));
          await checkChanges(recorded, review);
          if (day !== date) continue;
          await checkMoney(recorded, review);
          if (level === 'quarter') checkWeeks(recorded, review);
        }
      }
      expectFelt(
        (await loadDiary(env, date, formatIn('en', zone))).emotion,
        within(quarters, periodAround(date, 'day')),
      );
      await checkPatterns(recorded);
      await checkBudgets(recorded);
    });
    await fc.assert(property, { seed: 7, numRuns: 5 });
  },
);

import fc from 'fast-check';
import { listDates } from '../../src/domain/dates';
import { PERIOD_LEVELS, periodAround } from '../../src/domain/periods';
import { sumOf } from '../../src/domain/spans';
import { usageSoFar } from '../../src/domain/usage';
import { saveCategory } from '../../src/services/categories';
import { saveTagPath, loadListing } from '../../src/services/directory';
import { loadReview } from '../../src/services/review';
import { createLedger } from '../support/ledger';

// Blocks start and end on quarter hours, as all these zones' days do, so the slow count can go by quarter hours.
const STEP_SEC = 900;
const CATEGORIES = ['Work', 'Work>Calls', 'Work>Calls>Sales', 'Sleep'];
const LINKS = { tag: ['a', 'a/b', 'a/b/c', 'a/d', 'ab'], person: ['Sam', 'Mia'], place: ['Home'] };
const ALL_LINKS = Object.entries(LINKS).flatMap(([kind, names]) => names.map((name) => `${kind} ${name}`));

const anyBlock = fc.record({
  gap: fc.constantFrom(0, 0, 0, 1, 30),
  length: fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 130 })),
  category: fc.constantFrom(...CATEGORIES),
  links: fc.subarray(ALL_LINKS),
  emotion: fc.constantFrom(null, -2, -1, 0, 1, 2),
  spent: fc.nat(5000),
});

const calendarIn = (timeZone) => {
  const calendar = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short' });
  return (sec) => calendar.format(sec * 1000);
};

/** All that a planned block counts for: its category and links, and their ancestors. */
function keysOf({ category, links }) {
  const lineage = (path) => path.split('/').map((_, depth, parts) => parts.slice(0, depth + 1).join('/'));
  return new Set([...category.split('>').map((name) => `category ${name}`), ...links.flatMap(lineage)]);
}

/** Stores the plan with its last block live. Returns the ledger, the ids by key and every recorded quarter hour. */
async function record(plan, zone, start) {
  const ledger = await createLedger({ zone });
  const { env } = ledger;
  const ids = { ...ledger.category };
  ids.Calls = (await saveCategory(env, { name: 'Calls', parentId: ids.Work })).id;
  ids.Sales = (await saveCategory(env, { name: 'Sales', parentId: ids.Calls })).id;
  for (const key of ALL_LINKS) {
    const [kind, name] = key.split(' ');
    ids[key] = kind === 'tag' ? (await saveTagPath(env, name)).id : (await ledger.addNamed(kind, name)).refId;
  }
  const dateOf = calendarIn(zone);
  const quarters = [];
  let sec = Date.parse(start) / 1000;
  for (const block of plan) {
    const startSec = (sec += block.gap * STEP_SEC);
    for (let step = 0; step < block.length; step++, sec += STEP_SEC) {
      quarters.push({ sec, date: dateOf(sec), keys: keysOf(block), ...block, spent: step ? 0 : block.spent });
    }
    await ledger.addBlock(ids[block.category.split('>').at(-1)], '00:00', null, {
      startSec,
      endSec: block === plan.at(-1) ? null : sec,
      emotion: block.emotion,
      links: block.links.map((key) => ({ kind: key.split(' ')[0], refId: ids[key] })),
      entries: [{ amountMinor: block.spent, date: dateOf(startSec) }],
    });
  }
  ledger.time.nowSec = sec;
  return { env, ids, quarters };
}

function countSlowly(quarters) {
  const seconds = {};
  for (const { keys } of quarters) for (const key of keys) seconds[key] = (seconds[key] ?? 0) + STEP_SEC;
  return seconds;
}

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

test.each([
  ['Europe/Berlin', '2025-10-24T20:00Z'],
  ['Asia/Beirut', '2026-03-27T20:00Z'],
  ['America/Havana', '2025-10-31T00:00Z'],
  ['Australia/Lord_Howe', '2026-03-31T00:00Z'],
  ['Asia/Kathmandu', '2025-12-29T00:00Z'],
])('in %s, totals equal a slow count and days add up to their period', async (zone, start) => {
  const anyPlan = fc.array(anyBlock, { minLength: 8, maxLength: 30 });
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

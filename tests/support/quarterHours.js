// Random ledgers whose totals can be counted slowly.
import fc from 'fast-check';
import { saveCategory } from '../../src/services/categories';
import { saveTagPath } from '../../src/services/directory';
import { createLedger } from './ledger';

/** Each with a start just before its clocks change, or a year ends. */
export const ZONE_STARTS = [
  ['Europe/Berlin', '2025-10-24T20:00Z'],
  ['Asia/Beirut', '2026-03-27T20:00Z'],
  ['America/Havana', '2025-10-31T00:00Z'],
  ['Australia/Lord_Howe', '2026-03-31T00:00Z'],
  ['Asia/Kathmandu', '2025-12-29T00:00Z'],
];

// Blocks start and end on quarter hours, as all these zones' days do, so the slow count can go by quarter hours.
export const STEP_SEC = 900;
const CATEGORIES = ['Work', 'Work>Calls', 'Work>Calls>Sales', 'Sleep'];
const LINKS = { tag: ['a', 'a/b', 'a/b/c', 'a/d', 'ab'], person: ['Sam', 'Mia'], place: ['Home'], item: ['Bike'] };
export const ALL_LINKS = Object.entries(LINKS).flatMap(([kind, names]) => names.map((name) => `${kind} ${name}`));

const anyBlock = fc.record({
  gap: fc.constantFrom(0, 0, 0, 1, 30),
  length: fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 130 })),
  category: fc.constantFrom(...CATEGORIES),
  links: fc.subarray(ALL_LINKS),
  emotion: fc.constantFrom(null, -2, -1, 0, 1, 2),
  spent: fc.nat(5000),
  label: fc.constantFrom('', 'Coffee', 'COFFEE', 'Rent'),
  currency: fc.constantFrom('EUR', 'EUR', 'JPY'),
});

export const anyPlan = fc.array(anyBlock, { minLength: 8, maxLength: 30 });

/** Gives an instant's [date, time] without the app's own code for zones. */
const clockIn = (timeZone) => {
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return (sec) => clock.format(sec * 1000).split(' ');
};

/** All that a planned block counts for: its category and links, and their ancestors. */
function keysOf({ category, links }) {
  const lineage = (path) => path.split('/').map((_, depth, parts) => parts.slice(0, depth + 1).join('/'));
  return new Set([...category.split('>').map((name) => `category ${name}`), ...links.flatMap(lineage)]);
}

/** Stores the plan with its last block live. Returns the ledger, the ids by key and every recorded quarter hour. */
export async function record(plan, zone, start) {
  const ledger = await createLedger({ zone });
  const { env } = ledger;
  const ids = { ...ledger.category };
  ids.Calls = (await saveCategory(env, { name: 'Calls', parentId: ids.Work })).id;
  ids.Sales = (await saveCategory(env, { name: 'Sales', parentId: ids.Calls })).id;
  for (const key of ALL_LINKS) {
    const [kind, name] = key.split(' ');
    ids[key] = kind === 'tag' ? (await saveTagPath(env, name)).id : (await ledger.addNamed(kind, name)).refId;
  }
  const clockAt = clockIn(zone);
  const quarters = [];
  let sec = Date.parse(start) / 1000;
  for (const block of plan) {
    const startSec = (sec += block.gap * STEP_SEC);
    for (let step = 0; step < block.length; step++, sec += STEP_SEC) {
      const [date, time] = clockAt(sec);
      quarters.push({ sec, startSec, date, time, keys: keysOf(block), ...block, spent: step ? 0 : block.spent });
    }
    await ledger.addBlock(ids[block.category.split('>').at(-1)], '00:00', null, {
      startSec,
      endSec: block === plan.at(-1) ? null : sec,
      emotion: block.emotion,
      links: block.links.map((key) => ({ kind: key.split(' ')[0], refId: ids[key] })),
      entries: [{ amountMinor: block.spent, label: block.label, currency: block.currency, date: clockAt(startSec)[0] }],
    });
  }
  ledger.time.nowSec = sec;
  return { ledger, env, ids, quarters, now: clockAt(sec) };
}

export function countSlowly(quarters) {
  const seconds = {};
  for (const { keys } of quarters) for (const key of keys) seconds[key] = (seconds[key] ?? 0) + STEP_SEC;
  return seconds;
}

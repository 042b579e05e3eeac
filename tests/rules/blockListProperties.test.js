// Lists and their totals, against a walk over every block.
import { chanceFor } from '../../bench/life/chance';
import { selectListedMoney, selectListedStarts } from '../../src/db/blockList';
import { addDays } from '../../src/domain/dates';
import { indexById } from '../../src/domain/ids';
import { totalEntries } from '../../src/domain/money';
import { partWithin, secondsWithin, sumOf } from '../../src/domain/spans';
import { nameKey, searchKey } from '../../src/domain/text';
import { listedSeconds } from '../../src/domain/usage';
import { dateAt, spanOfDates } from '../../src/domain/zones';
import { selectWanted } from '../../src/services/blockFilter';
import { loadBlockPage, loadListTotals } from '../../src/services/blockList';
import { momentOf } from '../../src/services/environment';
import { ZONE } from '../support/ledger';
import { FIRST_DATE, LABELS, createRandomLedger } from '../support/randomBlocks';

const WORDS = ['work', 'sam', 'tea', 'groceries', 'lodz', 'smorre', 'call', 'e', 'november', '2025', 'zeppelin'];

function randomFilter(chance, { categoryIds, links }) {
  const perhaps = (probability, fields) => (chance.happens(probability) ? fields : {});
  const date = (from, to) => addDays(FIRST_DATE, chance.between(from, to));
  const part = () => ({
    ...perhaps(0.15, { categoryIds: [chance.pick(categoryIds)] }),
    ...perhaps(0.2, { refIds: [chance.pick(links).refId] }),
    ...perhaps(0.3, { first: date(-1, 15) }),
    ...perhaps(0.3, { last: date(10, 35) }),
    ...perhaps(0.08, { emotion: chance.pick([0, 2]) }),
    ...perhaps(0.08, { hasMoney: true }),
    ...perhaps(0.05, { hasPhotos: true }),
  });
  const entries = {
    ...perhaps(0.6, { label: chance.pick(LABELS) }),
    ...perhaps(0.5, { currency: 'EUR', direction: 'expense' }),
  };
  return {
    ...part(),
    ...perhaps(0.5, { text: [chance.pick(WORDS), chance.pick(['', ...WORDS])].join(' ') }),
    ...perhaps(0.3, { entries }),
    and: [part()],
    isOldestFirst: chance.happens(0.5),
  };
}

/** What a filter should list, from whole `blocks`, the `loose` entries, and all named `records` by id. */
function walk(filter, { blocks, loose, records, nowSec }) {
  const parts = [filter, ...filter.and];
  const line = (id) => (id ? [records[id], ...line(records[id].parentId)] : []);
  const isUnder = (ids, id) => line(id).some((record) => ids.includes(record.id));
  const first = parts.map((part) => part.first ?? '1990-01-01').sort()[1];
  const last = parts.map((part) => part.last ?? '2090-01-01').sort()[0];
  const span = filter.entries ? { startSec: 0, endSec: 1e12 } : spanOfDates(first, last, ZONE);
  const words = filter.text?.split(' ').filter(Boolean) ?? [];

  const { label, currency, direction } = filter.entries ?? {};
  const fits = (entry) =>
    entry.date >= first &&
    entry.date <= last &&
    (label === undefined || nameKey(label) === nameKey(entry.label)) &&
    (!currency || (entry.currency === currency && entry.direction === direction));
  function textOf(block) {
    const named = [block.categoryId, block.todoId, ...block.links.map((link) => link.refId)].flatMap(line);
    return searchKey([block.note, ...named.map((record) => record.name ?? record.title)].join(' '));
  }
  const startsIn = (block, word) =>
    dateAt(block.startSec, ZONE).startsWith({ 2025: '2025', november: '2025-11' }[word]);
  const holds = (block, word) => textOf(block).includes(word) || startsIn(block, word);
  const labels = (entry, word) => searchKey(entry.label).includes(word);
  const passes = (block, part) =>
    (!part.categoryIds || isUnder(part.categoryIds, block.categoryId)) &&
    (!part.refIds || block.links.some((link) => isUnder(part.refIds, link.refId))) &&
    (part.emotion === undefined || part.emotion === block.emotion) &&
    (!part.hasPhotos || block.photos.length > 0) &&
    (!(part.hasMoney || part.entries) || block.entries.some(fits));

  const listed = blocks.filter(
    (block) =>
      block.startSec < span.endSec &&
      (block.endSec ?? Infinity) > span.startSec &&
      parts.every((part) => passes(block, part)) &&
      words.every((word) => holds(block, word) || block.entries.some((entry) => labels(entry, word))),
  );
  const counted = listed.flatMap((block) =>
    block.entries.filter(
      (entry) =>
        fits(entry) && (words.every((word) => holds(block, word)) || words.some((word) => labels(entry, word))),
    ),
  );
  const asksOfBlock =
    words.length || parts.some((part) => part.categoryIds || part.refIds || part.hasPhotos || 'emotion' in part);
  return {
    listed,
    seconds: sumOf(listed, (block) => secondsWithin(block, span, nowSec)),
    counted,
    looseCounted: filter.entries && !asksOfBlock ? loose.filter(fits) : [],
  };
}

async function loadAllPages(env, filter, cursor = null) {
  const page = await loadBlockPage(env, filter, cursor);
  return [page, ...(page.next === null ? [] : await loadAllPages(env, filter, page.next))];
}

const sorted = (totals) => totals.map((total) => [total.currency, total.direction, total.amountMinor].join()).sort();

test.each([1, 2, 3])('seed %i: rows, count, hours and money are those of a walk over every block', async (seed) => {
  const chance = chanceFor('block lists', seed);
  const ledger = await createRandomLedger(chance, 120);
  const {
    env,
    time: { nowSec },
  } = ledger;
  const rows = (query) => env.db.read((sql) => sql.all(query));
  const tables = ['categories', 'people', 'places', 'items', 'tags', 'todos'];
  const all = {
    blocks: await ledger.blocks(),
    loose: await rows('SELECT * FROM money_entries WHERE block_id IS NULL'),
    records: indexById((await Promise.all(tables.map((table) => rows(`SELECT * FROM ${table}`)))).flat()),
    nowSec,
  };
  let listsWithRows = 0;
  for (let round = 0; round < 120; round++) {
    const filter = randomFilter(chance, ledger);
    const { listed, seconds, counted, looseCounted } = walk(filter, all);
    const pages = await loadAllPages(env, filter);
    const totals = await loadListTotals(env, filter);
    const shown = pages.flatMap((page) => page.blocks);
    const parts = shown.map((block) => partWithin(block, pages[0].span, nowSec));
    expect({
      filter,
      blocks: shown,
      count: totals.count,
      seconds: listedSeconds(totals, nowSec),
      secondsOfRows: sumOf(parts, (part) => (part.endSec ?? nowSec) - part.startSec),
      countedIds: pages.flatMap((page) => page.countedIds).sort(),
      money: sorted(totals.money),
    }).toEqual({
      filter,
      blocks: filter.isOldestFirst ? listed : [...listed].reverse(),
      count: listed.length,
      seconds,
      secondsOfRows: seconds,
      countedIds: counted.map(({ id }) => id).sort(),
      money: sorted(totalEntries([...counted, ...looseCounted])),
    });

    // A large ledger is walked where this one is gathered.
    await env.db.read(async (sql) => {
      const walked = { ...(await selectWanted(sql, filter, momentOf(env))), rarest: null };
      expect(await selectListedStarts(sql, walked)).toEqual(listed.map(({ startSec }) => startSec));
      expect(sorted(await selectListedMoney(sql, walked))).toEqual(sorted(totalEntries(counted)));
    });
    if (listed.length) listsWithRows += 1;
  }
  expect(listsWithRows).toBeGreaterThan(60);
});

// Turns a list's filter (see `components/blockList/BlockList.js`) into what `db/blockList.js` takes.
import { selectRarestClause } from '../db/blockConditions';
import { selectLabels } from '../db/blockList';
import { selectFirstStart } from '../db/blocks';
import { selectRecords } from '../db/rows';
import { dateWord, rangesOf } from '../domain/dateWords';
import { sharedDates } from '../domain/narrowing';
import { idsHolding, parseSearch } from '../domain/search';
import { nameKey } from '../domain/text';
import { withDescendants } from '../domain/trees';
import { dateAt, dayStartSec, spanOfDates, spanOfDay } from '../domain/zones';
import { selectFoldedWritings } from './writings';

const spanOf = ({ first, last }, zone) => ({
  startSec: first ? dayStartSec(first, zone) : Number.MIN_SAFE_INTEGER,
  endSec: last ? spanOfDay(last, zone).endSec : Number.MAX_SAFE_INTEGER,
});

async function selectFamilies(sql, table, ids) {
  const records = ids.length ? await selectRecords(sql, table) : [];
  return [...new Set(ids.flatMap((id) => withDescendants(records, id)))];
}

async function selectSpansNamed(sql, word, { nowSec, zone }) {
  const dates = dateWord(word);
  if (!dates) return [];
  const years = [(await selectFirstStart(sql)) ?? nowSec, nowSec].map((sec) => parseInt(dateAt(sec, zone), 10));
  return rangesOf(dates, ...years).map(({ first, last }) => spanOfDates(first, last, zone));
}

/** Every way in which a block can hold the word. A tag is keyed by its path, so a parent brings its descendants. */
async function selectWordClause(sql, word, moment) {
  const idsOf = idsHolding(await selectFoldedWritings(sql), word);
  return {
    noteWord: word,
    categoryIds: await selectFamilies(sql, 'categories', idsOf('category')),
    refIds: idsOf('person', 'place', 'item', 'retiredItem', 'tag'),
    todoIds: idsOf('todo'),
    labels: idsOf('label'),
    metricIds: idsOf('metric'),
    startsWithin: await selectSpansNamed(sql, word, moment),
  };
}

async function selectClauses(sql, { categoryIds, refIds, emotion, hasPhotos }) {
  const clauses = [
    categoryIds && { categoryIds: await selectFamilies(sql, 'categories', categoryIds) },
    refIds && { refIds: await selectFamilies(sql, 'tags', refIds) },
    emotion !== undefined && { emotion },
    hasPhotos && { hasPhotos },
  ];
  return clauses.filter(Boolean);
}

async function selectEntryFilter(sql, { label, ...others } = {}, dates) {
  const entries = { ...others, ...dates };
  if (label === undefined) return entries;
  const labels = (await selectLabels(sql, entries)).filter((spelling) => nameKey(spelling) === nameKey(label));
  return { ...entries, labels };
}

/** The `span` and `clauses` of `db/blockConditions.js`, and what decides which money counts. */
export async function selectWanted(sql, filter, moment) {
  const filters = [filter, ...(filter.and ?? [])];
  const dates = sharedDates(filters);
  const words = parseSearch(filter.text);
  const wordClauses = [];
  for (const word of words) wordClauses.push(await selectWordClause(sql, word, moment));
  const fieldClauses = [];
  for (const each of filters) fieldClauses.push(...(await selectClauses(sql, each)));

  const entries = await selectEntryFilter(sql, filter.entries, dates);
  const needsEntry = filter.entries || filters.some((each) => each.hasMoney);
  const clauses = [...(needsEntry ? [{ entries }] : []), ...fieldClauses, ...wordClauses];
  const asksNothingOfBlock = !words.length && fieldClauses.every(({ categoryIds }) => categoryIds?.length === 0);
  // An entry counts on its own date, wherever its block lies.
  const span = spanOf(filter.entries ? {} : dates, moment.zone);
  return {
    words,
    wordClauses,
    entries,
    clauses,
    span,
    rarest: await selectRarestClause(sql, { clauses, span }),
    listsLooseEntries: Boolean(filter.entries) && asksNothingOfBlock,
  };
}

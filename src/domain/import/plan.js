// The planner: from sheets and what the ledger holds, to all that an import would add.
import { Refusal } from '../refusal';
import { nameKey } from '../text';
import { takeCategoriesFromTags } from './categories';
import { IMPORT_LIMITS } from './limits';
import { attachMoney, readMoneyRows } from './moneyRows';
import { planPieces } from './overlaps';
import { forEachPaced } from './paced';
import { reportRows } from './report';
import { readThingRows } from './thingRows';
import { readTimeRows } from './timeRows';

const READERS = { times: readTimeRows, things: readThingRows, money: readMoneyRows };

/** Each sheet with its `read` rows, or with the `problem` that keeps it out. */
async function readSheets(sheets, context) {
  const outcomes = [];
  for (const sheet of sheets) {
    const ask = (question) => context.ask({ ...question, file: sheet.file }, sheet.key);
    try {
      const hasRows = sheet.examples.some(Boolean);
      // This app's export has all its sheets, whatever they hold.
      if (!hasRows && !sheet.source.isExact) throw new Refusal('import.errors.noRows');
      outcomes.push({ sheet, read: hasRows ? await READERS[sheet.kind](sheet, { ...context, ask }) : [] });
    } catch (problem) {
      if (!problem.code?.startsWith('import.')) throw problem;
      outcomes.push({ sheet, read: [], problem });
    }
  }
  return outcomes;
}

const countOnce = (counts, key) => counts.set(key, (counts.get(key) ?? 0) + 1).get(key);

/** Two like chairs in one sheet are two chairs. Those that the ledger or an earlier sheet has are not added again. */
async function leaveOutKnown(rows, storedKeys, keyOf, pace) {
  const [stored, taken] = [new Map(), new Map()];
  for (const key of storedKeys) countOnce(stored, key);
  let [sheet, seen] = [];
  await forEachPaced(rows, pace, (row) => {
    if (row.reason) return;
    if (row.sheet !== sheet) [sheet, seen] = [row.sheet, new Map()];
    const key = keyOf(row);
    const count = countOnce(seen, key);
    if (count <= stored.get(key)) row.reason = 'recorded';
    else if (count <= taken.get(key)) row.reason = 'repeated';
    else taken.set(key, count);
  });
  return rows.filter((row) => !row.reason);
}

const itemKey = (item) => `${item.nameKey}\n${item.purchasedOn}`;
const upkeepKey = ({ itemName, date, amountMinor, currency, label }) =>
  JSON.stringify([nameKey(itemName), date, amountMinor, currency, label]);

/** The `seconds` of the pieces, the categories that they want, each with its `count` of blocks, and their `links`. */
async function totalPieces(pieces, pace) {
  const [wanted, links] = [new Map(), new Map()];
  let seconds = 0;
  await forEachPaced(pieces, pace, ({ entry, startSec, endSec }) => {
    const { category } = entry;
    seconds += endSec - startSec;
    if (!wanted.has(category.key)) wanted.set(category.key, { ...category, count: 0 });
    wanted.get(category.key).count += 1;
    for (const link of entry.links) if (!links.has(link.key)) links.set(link.key, link);
  });
  const isRefused = wanted.size > IMPORT_LIMITS.categories;
  const problem = isRefused
    ? new Refusal('import.errors.tooManyCategories', { limit: IMPORT_LIMITS.categories })
    : null;
  return { seconds, wanted: [...wanted.values()], links: [...links.values()], problem };
}

/**
 * `ledger` has its `recorded` spans, `categories`, `items` and `upkeep`. `context` has the `zone` of the files' times,
 * `nowSec`, `today`, the usual `currency`, `ask` and `pace`. A plan with a `problem` cannot be imported.
 */
export async function planImport(sheets, ledger, context) {
  const { pace } = context;
  const outcomes = await readSheets(sheets, context);
  const rowsWhere = (passes) => [].concat(...outcomes.filter(({ sheet }) => passes(sheet)).map(({ read }) => read));
  const [times, things, money] = Object.keys(READERS).map((kind) => rowsWhere((sheet) => sheet.kind === kind));
  const entries = times.filter((row) => !row.reason);
  const tagged = rowsWhere((sheet) => sheet.source.takesCategoryFromTags).filter((row) => row.links);
  await takeCategoriesFromTags(tagged, ledger.categories, pace);

  const pieces = await planPieces(entries, ledger.recorded, pace);
  const loose = await attachMoney(money, times, pace);
  const items = await leaveOutKnown(things, ledger.items.map(itemKey), (row) => itemKey(row.item), pace);
  const upkeep = await leaveOutKnown(loose, ledger.upkeep.map(upkeepKey), (row) => upkeepKey(row.entry), pace);
  return {
    zone: context.zone,
    needsZone: times.some((row) => row.needsZone),
    sheets: outcomes.map(({ sheet, problem }) => ({ ...sheet, problem })),
    pieces,
    items: items.map((row) => row.item),
    upkeep: upkeep.map((row) => row.entry),
    upkeptNames: [...new Set(money.map((row) => !row.reason && row.entry.itemName).filter(Boolean))],
    ...(await totalPieces(pieces, pace)),
    ...(await reportRows([times, things, money], pace)),
  };
}

export const addsAnything = ({ pieces, items, upkeep }) => pieces.length + items.length + upkeep.length > 0;

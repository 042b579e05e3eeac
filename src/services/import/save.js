import { insertBlockRows, selectItemNames, selectLedgerMark } from '../../db/imports';
import { insertRecords, updateRecord } from '../../db/rows';
import { linkOf } from '../../domain/import/cells';
import { Refusal } from '../../domain/refusal';
import { searchKey } from '../../domain/text';
import { dateAt } from '../../domain/zones';
import { writeStep } from '../history';
import { takeSafetyCopy } from '../safety/copies';
import { createPace } from '../transfer/pace';
import { trackProgress } from '../transfer/progress';
import { findMetrics, insertCategories, insertLinkedNames } from './names';

const PAGE_ROWS = 500;

async function inPages(list, { pace, advance }, write) {
  for (let start = 0; start < list.length; start += PAGE_ROWS) {
    const page = list.slice(start, start + PAGE_ROWS);
    await write(page);
    advance(page.length);
    await pace();
  }
}

/** An item replaces the last one of that name that was bought before it, so that no chain is a ring. */
async function insertItems(sql, { newId, nowSec }, planned, work) {
  const items = planned.map((item) => ({ id: newId(), createdSec: nowSec, ...item }));
  await inPages(items, work, (page) =>
    insertRecords(
      sql,
      'items',
      page.map(({ predecessorKey, ...columns }) => columns),
    ),
  );
  const stored = await selectItemNames(sql);
  for (const { id, purchasedOn, predecessorKey } of items.filter((item) => item.predecessorKey)) {
    const earlier = stored.filter(
      (other) => other.nameKey === predecessorKey && other.purchasedOn && other.purchasedOn < purchasedOn,
    );
    if (earlier.length) await updateRecord(sql, 'items', id, { predecessorId: earlier.at(-1).id });
    await work.pace();
  }
}

const upkeptItem = (entry) => linkOf('item', entry.itemName);

/** The row of a money entry. One with no date of its own has that of its block. */
function moneyRow({ newId, idOfLink }, entry, blockId, date = entry.date) {
  const { amountMinor, currency, direction, label = '' } = entry;
  const itemId = entry.itemName ? idOfLink(upkeptItem(entry), () => date) : null;
  return { id: newId(), blockId, itemId, amountMinor, currency, direction, label, date };
}

/** As in a split, every piece has the links and the emotion, and the first has the rest. */
async function insertPieces(sql, pieces, names) {
  const { newId, zone, categoryIds, idOfLink, idOfMetric } = names;
  const [blocks, links, money, values] = [[], [], [], []];
  for (const { entry, startSec, endSec, isFirst } of pieces) {
    const id = newId();
    const note = isFirst ? entry.note : '';
    const dateOf = () => dateAt(startSec, zone);
    blocks.push([
      startSec,
      endSec,
      id,
      categoryIds.get(entry.category.key),
      entry.emotion,
      note,
      note && searchKey(note),
    ]);
    for (const link of entry.links) links.push([startSec, endSec, id, link.kind, idOfLink(link, dateOf)]);
    if (!isFirst) continue;
    for (const paid of entry.money) money.push(moneyRow(names, paid, id, paid.date ?? dateOf()));
    for (const metric of entry.metrics)
      values.push({ id: newId(), blockId: id, metricId: await idOfMetric(metric), value: metric.value });
  }
  await insertBlockRows(sql, { blocks, links }, names);
  await insertRecords(sql, 'money_entries', money);
  await insertRecords(sql, 'metric_values', values);
}

function describeImport({ pieces, items, sampleDay }) {
  if (pieces.length) return { kind: 'importedBlocks', about: { count: pieces.length, sec: sampleDay.firstSec } };
  return items.length
    ? { kind: 'importedItems', about: { count: items.length } }
    : { kind: 'importedUpkeep', about: {} };
}

/**
 * Carries out a plan as one step. `pointed` and `fallbackName` are as for `planCategories`. Cancelling, like any
 * failure, leaves the ledger as it was.
 */
export function writeImport(env, plan, { pointed, fallbackName, signal, onProgress }) {
  const { pieces, items, upkeep, zone } = plan;
  const work = {
    pace: createPace(signal),
    advance: trackProgress(onProgress, pieces.length + items.length + upkeep.length),
  };
  return writeStep(env, async (sql, moment) => {
    if ((await selectLedgerMark(sql, plan.plannedSec)) !== plan.mark) throw new Refusal('import.errors.ledgerChanged');
    await insertItems(sql, moment, items, work);
    const names = {
      ...moment,
      zone,
      categoryIds: await insertCategories(sql, moment, plan.wanted, { pointed, fallbackName }),
      idOfLink: await insertLinkedNames(
        sql,
        moment,
        [...plan.links, ...plan.upkeptNames.map((name) => linkOf('item', name))],
        work.pace,
      ),
      idOfMetric: await findMetrics(sql, moment),
    };
    await inPages(pieces, work, (page) => insertPieces(sql, page, names));
    await inPages(upkeep, work, (page) =>
      insertRecords(
        sql,
        'money_entries',
        page.map((entry) => moneyRow(names, entry, null)),
      ),
    );
    return describeImport(plan);
  });
}

export async function saveImport(env, plan, options) {
  if (plan.problem) throw plan.problem;
  await takeSafetyCopy(env, 'import');
  return writeImport(env, plan, options);
}

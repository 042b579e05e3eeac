// The Money sheet of this app's own export. It has the label, date and item that a block's totals lack.
import { wallSecToDate } from '../dates';
import { nameKey } from '../text';
import { createAmountReader } from './amounts';
import { gatherDates, settleOrder } from './calendar';
import { createCellReader, fitName, listRows } from './cells';
import { wallSecOf } from './dateText';
import { meaningOf } from './headings';
import { forEachPaced } from './paced';
import { createTimeParser } from './timeText';

/** Each row gets its `entry`, and the `wallSec` at which its block starts if it has one. */
export async function readMoneyRows(sheet, context) {
  const [cells, { parseDay, parseMoment }] = [createCellReader(sheet), createTimeParser()];
  const readAmount = createAmountReader(sheet, cells, context);
  const rows = await listRows(sheet, context.pace);
  await forEachPaced(rows, context.pace, (row) => {
    row.date = parseDay(cells.text(row, 'date'));
    row.start = parseMoment(cells.text(row, 'start'));
  });
  const order = settleOrder(await gatherDates(rows, context.pace, (row) => [row.date, row.start?.date]), context.ask);
  const midnightOf = (date) =>
    date?.inOrder[order]?.year ? wallSecOf(date.inOrder[order], date.inOrder[order].year) : NaN;
  await forEachPaced(rows, context.pace, (row) => {
    const amount = !row.reason && readAmount(row, sheet.roles.indexOf('expense'));
    const direction = meaningOf('times', cells.text(row, 'direction'))?.role;
    const daySec = midnightOf(row.date);
    if (!amount || !['expense', 'income'].includes(direction) || Number.isNaN(daySec)) row.reason ??= 'unreadable';
    if (row.reason) return;
    const [label, itemName] = ['label', 'item'].map((role) => fitName(cells.text(row, role)).name);
    row.entry = { ...amount, direction, label, itemName, date: wallSecToDate(daySec) };
    row.wallSec = row.start && midnightOf(row.start.date) + row.start.clockSec;
    row.categoryKey = cells.text(row, 'category').split(' / ').map(nameKey).join('\n');
  });
  return rows;
}

/** Puts an entry in its block, in place of that much of the block's total. */
function itemise(block, entry) {
  const isTotal = (other) => !other.date && other.currency === entry.currency && other.direction === entry.direction;
  block.money = [
    ...block.money
      .map((other) => (isTotal(other) ? { ...other, amountMinor: other.amountMinor - entry.amountMinor } : other))
      .filter((other) => other.date || other.amountMinor > 0),
    entry,
  ];
}

/** Hands each money row to the block of the same file, whose fate it shares. Resolves to the rows of upkeep in no block. */
export async function attachMoney(moneyRows, timeRows, pace) {
  if (!moneyRows.length) return [];
  const keyOf = (row, categoryKey) => `${row.sheet.file} ${row.wallSec} ${categoryKey}`;
  const blocks = new Map();
  await forEachPaced(timeRows, pace, (row) => row.category && blocks.set(keyOf(row, row.category.key), row));
  const loose = [];
  await forEachPaced(moneyRows, pace, (row) => {
    if (row.reason) return;
    const block = blocks.get(keyOf(row, row.categoryKey));
    if (block?.reason) row.reason = block.reason;
    else if (block) itemise(block, row.entry);
    else if (row.entry.itemName) loose.push(row);
    else row.reason = 'noBlock';
  });
  return loose;
}

// The rows of a sheet of things. Each gets its `item`, as the columns of one and its `predecessorKey`, or the reason why not.
import { HOUR_SEC, wallSecToDate } from '../dates';
import { NOT_RETIRED } from '../itemDraft';
import { suggestKind } from '../itemKinds';
import { isCurrency } from '../money';
import { parseQuantity } from '../numbers';
import { Refusal } from '../refusal';
import { nameColumns, nameKey } from '../text';
import { createAmountReader } from './amounts';
import { gatherDates, settleOrder } from './calendar';
import { createCellReader, fitName, isTotalRow, listRows, remark } from './cells';
import { wallSecOf } from './dateText';
import { kindNamed, monthsIn, reasonNamed, saysGone, saysSale } from './itemWords';
import { forEachPaced } from './paced';
import { createTimeParser } from './timeText';

const DATE_ROLES = ['purchasedOn', 'warranty', 'retiredOn'];
const MAX_COUNT = 1_000_000;

function parseCount(text) {
  const count = parseQuantity(text, '.');
  return count <= MAX_COUNT ? count : null;
}

function createItemReader(sheet, cells, { parseDay, order }, context) {
  const readAmount = createAmountReader(sheet, cells, context);
  const columnOf = (role) => sheet.roles.indexOf(role);

  /** A date that does not lie after `latest` or before `earliest`. */
  const readDate = (row, role, { earliest, latest }) =>
    readCell(row, role, (text) => {
      const parts = parseDay(text)?.inOrder[order];
      const date = parts?.year ? wallSecToDate(wallSecOf(parts, parts.year)) : null;
      return date && date <= (latest ?? date) && date >= (earliest ?? date) ? date : null;
    });

  /** What `parse` makes of a cell, or null for one that is empty or that it remarks on. */
  function readCell(row, role, parse) {
    const text = cells.text(row, role);
    const value = text ? parse(text, sheet.headings[columnOf(role)]) : null;
    if (text && value === null) remark(row, 'detail', text);
    return value;
  }

  function readWarranty(row, purchasedOn) {
    const warrantyMonths = monthsIn(cells.text(row, 'warranty'), sheet.headings[columnOf('warranty')]);
    return {
      warrantyMonths,
      warrantyEndsOn: warrantyMonths ? null : readDate(row, 'warranty', { earliest: purchasedOn }),
    };
  }

  function readRetirement(row, purchasedOn, resale) {
    const retiredOn = readDate(row, 'retiredOn', { earliest: purchasedOn, latest: context.today });
    if (!retiredOn) {
      if (resale || saysGone(cells.text(row, 'status'))) remark(row, 'noRetirementDate');
      return NOT_RETIRED;
    }
    const isSale = resale || saysSale(sheet.headings[columnOf('retiredOn')]);
    return {
      status: 'retired',
      retiredOn,
      retireReason: reasonNamed(cells.text(row, 'reason')) ?? (isSale ? 'sold' : 'other'),
      resaleMinor: resale?.amountMinor ?? null,
    };
  }

  return function readItem(row) {
    const { name, isCut } = fitName(cells.text(row, 'name'));
    if (isCut) remark(row, 'nameCut', cells.text(row, 'name'));
    const price = readAmount(row, columnOf('price'));
    const resale = readAmount(row, columnOf('resale'), price?.currency);
    const currency = (price ?? resale)?.currency ?? [cells.text(row, 'currency')].find(isCurrency) ?? context.currency;
    const isOtherCurrency = resale && resale.currency !== currency;
    if (isOtherCurrency) remark(row, 'detail', cells.text(row, 'resale'));
    const purchasedOn = readDate(row, 'purchasedOn', { latest: context.today });
    return {
      ...nameColumns(name),
      note: cells.note(row),
      predecessorKey: nameKey(cells.text(row, 'predecessor')),
      kind: kindNamed(cells.text(row, 'kind')) ?? (sheet.source.isExact ? null : suggestKind(name)),
      purchasedOn,
      priceMinor: price?.amountMinor ?? null,
      currency,
      lifespanMonths: readCell(row, 'lifespan', monthsIn),
      earlierUseSec: Math.round(readCell(row, 'earlierHours', parseCount) * HOUR_SEC),
      earlierUses: Math.round(readCell(row, 'earlierUses', parseCount)),
      ...readWarranty(row, purchasedOn),
      ...readRetirement(row, purchasedOn, isOtherCurrency ? null : resale),
    };
  };
}

export async function readThingRows(sheet, context) {
  const [cells, { parseDay }] = [createCellReader(sheet), createTimeParser()];
  if (!cells.has('name')) throw new Refusal('import.errors.noNames');
  const rows = await listRows(sheet, context.pace);
  await forEachPaced(rows, context.pace, (row) => {
    if (isTotalRow(row) || sheet.source.isEntry?.((role) => cells.text(row, role)) === false) row.reason = 'aside';
    else if (!/[\p{L}\p{N}\p{So}]/u.test(cells.text(row, 'name')))
      row.reason ??= /\d/.test(row.cells.join()) ? 'unreadable' : 'aside';
  });
  const dates = await gatherDates(rows, context.pace, (row) =>
    DATE_ROLES.map((role) => parseDay(cells.text(row, role))),
  );
  const order = settleOrder(
    dates.filter(({ inOrder }) => Object.values(inOrder).some((parts) => parts?.year)),
    context.ask,
  );
  const readItem = createItemReader(sheet, cells, { parseDay, order }, context);
  await forEachPaced(rows, context.pace, (row) => {
    if (!row.reason) row.item = readItem(row);
  });
  return rows;
}

import { selectRecords } from '../../db/rows';
import { HOUR_SEC, dateToWallSec } from '../../domain/dates';
import { indexById } from '../../domain/ids';
import { RATES, foreignUpkeep, itemFigures, rateOf, warrantyEndOf } from '../../domain/itemFigures';
import { kindOf } from '../../domain/itemList';
import { compareText } from '../../domain/text';
import { dateAt } from '../../domain/zones';
import { presentAt } from '../environment';
import { loadItemCards } from '../items';
import { amountCell, dateCell, numberCell } from './sheetCells';

/** [the key of its heading, its width, its cell]. A figure whose input is missing has no cell. */
function columnsFor({ texts, zone, format }) {
  const { t } = format;
  const ifKnown = (cellOf) => (valueOf) => (row) => (valueOf(row) === null ? '' : cellOf(valueOf(row), row));
  const text = ifKnown(texts.cell);
  const word = ifKnown(texts.repeatedCell);
  const number = ifKnown(numberCell);
  const hours = ifKnown((seconds) => numberCell(Math.round((seconds / HOUR_SEC) * 100) / 100));
  const date = ifKnown((value) => dateCell(dateToWallSec(value)));
  const amount = ifKnown((value, { item }) => amountCell(value, item.currency));
  const apart = (item) => foreignUpkeep(item).map(({ amountMinor, currency }) => format.money(amountMinor, currency));
  return [
    ['common.name', 28, text(({ item }) => item.name)],
    ['item.kind', 16, word(({ item }) => t(`item.kinds.${kindOf(item)}`))],
    ['item.statusLabel', 10, word(({ item }) => t(`item.status.${item.status}`))],
    ['item.purchasedOn', 14, date(({ item }) => item.purchasedOn)],
    ['fields.currency', 10, word(({ item }) => item.currency)],
    ['item.price', 12, amount(({ item }) => item.priceMinor)],
    ['item.upkeep.title', 12, amount(({ figures }) => figures.upkeepMinor || null)],
    ['item.resale', 15, amount(({ item }) => item.resaleMinor)],
    ['item.cost.net', 12, amount(({ figures }) => figures.netMinor)],
    ['item.uses', 8, number(({ figures }) => figures.uses)],
    ['item.sorts.hours', 13, hours(({ figures }) => figures.usedSec)],
    ['item.sheet.usesApart', 19, number(({ item }) => item.earlierUses + item.talliedUses || null)],
    ['item.sheet.hoursApart', 19, hours(({ item }) => item.earlierUseSec || null)],
    ['item.daysOwned', 12, number(({ figures }) => figures.daysOwned)],
    ...RATES.map((rate) => [`item.cost.${rate}`, 14, amount(({ figures }) => rateOf(figures, rate))]),
    ['item.sorts.lastUsed', 12, date(({ figures: { lastSec } }) => lastSec && dateAt(lastSec, zone))],
    ['item.warrantyEndsOn', 15, date(({ item }) => warrantyEndOf(item))],
    ['item.sheet.lifespan', 18, number(({ item }) => item.lifespanMonths)],
    ['item.retiredOn', 12, date(({ item }) => item.retiredOn)],
    ['item.sheet.reason', 12, word(({ item }) => item.retireReason && t(`item.reasons.${item.retireReason}`))],
    ['item.sheet.predecessor', 20, text(({ item, stored }) => stored[stored[item.id]?.predecessorId]?.name)],
    ['item.sheet.apart', 26, text(({ item }) => format.list(apart(item)))],
    ['common.note', 40, text(({ item, stored }) => stored[item.id]?.note)],
  ];
}

/** One row for every item, from A to Z, with its figures as they stand. The range does not cut them. */
export function itemSheet(env, setting) {
  const { limit, advance, format } = setting;
  const columns = columnsFor(setting);
  const present = presentAt(setting);
  return {
    name: format.t('kinds.item'),
    columns: columns.map(([key, width]) => ({ title: format.t(key), width })),
    async fill(putRows) {
      const items = await loadItemCards(env, { hours: true, uses: true });
      const stored = indexById(await env.db.read((sql) => selectRecords(sql, 'items')));
      const rowOf = (item) => ({ item, stored, figures: itemFigures(item, present) });
      items.sort((a, b) => compareText(stored[a.id]?.searchKey, stored[b.id]?.searchKey));
      for (let first = 0; first < items.length; first += limit) {
        const rows = items.slice(first, first + limit).map(rowOf);
        await putRows(rows.map((row) => columns.map(([, , cellOf]) => cellOf(row))));
        advance(rows.length);
      }
    },
  };
}

import { selectEntryRows } from '../../db/exports';
import { dateToWallSec } from '../../domain/dates';
import { wallSecAt } from '../../domain/zones';
import { amountCell, dateCell, timeCell } from './sheetCells';

const WIDTHS = { date: 12, direction: 11, amount: 14, currency: 10, label: 30, upkeep: 20, category: 20, block: 17 };

/** One row per money entry dated in the range, upkeep outside any block included. */
export function moneySheet(env, setting) {
  const { first, last, limit, texts, categoryCells, linkables, zone, columnsOf, advance, format } = setting;
  const directionCells = {
    expense: texts.repeatedCell(format.t('export.columns.expense')),
    income: texts.repeatedCell(format.t('export.columns.income')),
  };
  const buildRow = ([date, , direction, amountMinor, currency, label, itemId, categoryId, startSec]) => [
    dateCell(dateToWallSec(date)),
    directionCells[direction],
    amountCell(amountMinor, currency),
    texts.repeatedCell(currency),
    texts.cell(label),
    texts.repeatedCell(linkables[itemId]?.name),
    categoryCells.get(categoryId),
    startSec !== null && timeCell(wallSecAt(startSec, zone)),
  ];
  return {
    name: format.t('export.sheets.money'),
    columns: columnsOf(WIDTHS),
    async fill(putRows) {
      for (let after = [first, '']; after;) {
        const [date, id] = after;
        const entries = await env.db.read((sql) => selectEntryRows(sql, { date, id, last, limit }));
        await putRows(entries.map(buildRow));
        advance(entries.length);
        after = entries[limit - 1];
      }
    },
  };
}

import { selectBlockRows } from '../../db/exports';
import { LINK_KINDS } from '../../domain/block';
import { remembering } from '../../domain/remembering';
import { offsetAt, offsetLabelAt } from '../../domain/zones';
import { amountCell, durationCell, numberCell, timeCell } from './sheetCells';

const LEADING = { start: 17, end: 17, duration: 10, category: 20, note: 44 };
const TRAILING = { person: 20, place: 20, item: 20, tag: 24, emotion: 9, metrics: 24, offset: 12 };
const DIRECTIONS = ['expense', 'income'];
const MONEY_WIDTH = 15;

/** As in CSV, so that `Lee, Jo` is one name. */
const quotedInList = (name) => (/[,，、]|^"/.test(name) ? `"${name.replaceAll('"', '""')}"` : name);

/** Makes a function that hands out the rows of each start in turn, or null, from rows in order of their start. */
function groupByStart(rows) {
  let next = 0;
  return function take(startSec) {
    const first = next;
    while (next < rows.length && rows[next][0] === startSec) next++;
    return next > first ? rows.slice(first, next) : null;
  };
}

function createRowBuilder({ currencies, texts, categoryCells, linkables, metricDefs, zone, nowSec, format }) {
  const firstMoney = Object.keys(LEADING).length;
  const firstLink = firstMoney + currencies.length * DIRECTIONS.length;
  const linkColumns = new Map(
    Object.entries(linkables).map(([id, { kind }]) => [id, firstLink + LINK_KINDS.indexOf(kind)]),
  );
  const afterLinks = firstLink + LINK_KINDS.length;
  const yesOrNo = [format.t('metric.no'), format.t('metric.yes')];

  const namesCell = remembering((ids) => {
    const names = ids.split(' ').map((id) => linkables[id].name);
    return texts.repeatedCell(format.list(names.sort((a, b) => a.localeCompare(b)).map(quotedInList)));
  });
  const offsetCell = remembering((_, ...instants) =>
    texts.repeatedCell([...new Set(instants.map((sec) => offsetLabelAt(sec, zone)))].join(' / ')),
  );
  function metricText([, id, value]) {
    const { name, unit, type } = metricDefs[id];
    return `${name}: ${type === 'boolean' ? yesOrNo[value] : `${value} ${unit}`.trim()}`;
  }

  function fillMoney(cells, entries) {
    const totals = [];
    for (const [, currency, direction, amountMinor] of entries) {
      const column = firstMoney + currencies.indexOf(currency) * DIRECTIONS.length + DIRECTIONS.indexOf(direction);
      totals[column] = (totals[column] ?? 0) + amountMinor;
      cells[column] = amountCell(totals[column], currency);
    }
  }

  function fillLinks(cells, links) {
    // Each column first gathers its ids.
    for (const [, id] of links) {
      const column = linkColumns.get(id);
      cells[column] = cells[column] ? `${cells[column]} ${id}` : id;
    }
    for (let column = firstLink; column < afterLinks; column++) cells[column] &&= namesCell(cells[column]);
  }

  return function buildRows(page) {
    const [linksOf, entriesOf, metricsOf] = [page.links, page.entries, page.metrics].map(groupByStart);
    return page.blocks.map(([startSec, endSec, categoryId, note, emotion]) => {
      const links = linksOf(startSec);
      const entries = entriesOf(startSec);
      const metrics = metricsOf(startSec);
      const untilSec = endSec ?? Math.max(nowSec, startSec);
      const startOffset = offsetAt(startSec, zone);
      const endOffset = offsetAt(untilSec, zone);
      const cells = new Array(afterLinks + 3).fill('');
      cells[0] = timeCell(startSec + startOffset);
      if (endSec !== null) cells[1] = timeCell(endSec + endOffset);
      cells[2] = durationCell(untilSec - startSec);
      cells[3] = categoryCells.get(categoryId);
      cells[4] = texts.cell(note);
      if (entries) fillMoney(cells, entries);
      if (links) fillLinks(cells, links);
      if (emotion !== null) cells[afterLinks] = numberCell(emotion);
      if (metrics) cells[afterLinks + 1] = texts.cell(metrics.map(metricText).join('; '));
      cells[afterLinks + 2] = offsetCell(startOffset === endOffset ? startOffset : `${startSec}`, startSec, untilSec);
      return cells;
    });
  };
}

/** One row per block. Each currency has its own two columns, so that no sum of a column mixes them. */
export function blockSheet(env, setting) {
  const { currencies, blockCount, firstSec, endSec, limit, columnsOf, advance, format } = setting;
  const moneyColumn = (currency, direction) => ({
    title: `${format.t(`export.columns.${direction}`)} (${currency})`,
    width: MONEY_WIDTH,
  });
  return {
    name: format.t('export.sheets.blocks'),
    columns: [
      ...columnsOf(LEADING),
      ...currencies.flatMap((currency) => DIRECTIONS.map((direction) => moneyColumn(currency, direction))),
      ...columnsOf(TRAILING),
    ],
    async fill(putRows) {
      const buildRows = createRowBuilder(setting);
      for (let startSec = firstSec, hasMore = blockCount > 0; hasMore;) {
        const page = await env.db.read((sql) => selectBlockRows(sql, { startSec, endSec, limit }));
        await putRows(buildRows(page));
        advance(page.blocks.length);
        hasMore = page.blocks.length === limit;
        startSec = page.blocks.at(-1)?.[0] + 1;
      }
    },
  };
}

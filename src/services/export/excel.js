import { selectCategories } from '../../db/categories';
import { selectLinkables, selectRangeOutline } from '../../db/exports';
import { selectRecords } from '../../db/rows';
import { rangeStamp, parseDateRange } from '../../domain/dateRange';
import { indexById } from '../../domain/ids';
import { Refusal } from '../../domain/refusal';
import { spanOfDates } from '../../domain/zones';
import { momentOf } from '../environment';
import { loadOwner } from '../profile';
import { trackProgress } from '../transfer/progress';
import { saveZip } from '../transfer/zipWriter';
import { blockSheet } from './blockSheet';
import { itemSheet } from './itemSheet';
import { moneySheet } from './moneySheet';
import { createTextTable } from './sheetCells';
import { MAX_ROWS, WORKBOOK_TYPE, addWorkbook } from './sheetXml';

const PAGE_ROWS = 300;

async function selectNames(sql, texts) {
  const categories = await selectCategories(sql);
  return {
    categoryCells: new Map(categories.map((category) => [category.id, texts.repeatedCell(category.title)])),
    linkables: indexById(await selectLinkables(sql)),
    metricDefs: indexById(await selectRecords(sql, 'metric_defs')),
  };
}

/** Checks a picked range. Resolves to the export's `mimeType`, and `write({ signal, onProgress })` for its path. */
export async function planLedgerExport(env, picked, format) {
  const range = parseDateRange(picked);
  const { zone, nowSec } = momentOf(env);
  const span = spanOfDates(range.first, range.last, zone);
  const outline = await env.db.read((sql) => selectRangeOutline(sql, { ...range, ...span, nowSec }));
  const rowCount = outline.blockCount + outline.entryCount + outline.itemCount;
  if (!rowCount) throw new Refusal('export.errors.empty');
  if (Math.max(outline.blockCount, outline.entryCount) > MAX_ROWS) throw new Refusal('export.errors.tooManyRows');

  async function write({ signal, onProgress } = {}) {
    const texts = createTextTable();
    const setting = {
      ...range,
      ...span,
      ...outline,
      ...(await env.db.read((sql) => selectNames(sql, texts))),
      texts,
      currencies: [...new Set([(await loadOwner(env)).currency, ...outline.currencies.sort()])],
      zone,
      nowSec,
      format,
      limit: PAGE_ROWS,
      columnsOf: (widths) =>
        Object.entries(widths).map(([key, width]) => ({ title: format.t(`export.columns.${key}`), width })),
      advance: trackProgress(onProgress, rowCount),
    };
    const sheets = [blockSheet(env, setting), moneySheet(env, setting), itemSheet(env, setting)];
    return saveZip(env, { name: `ledger-${rangeStamp(range)}.xlsx`, signal }, (zip) =>
      addWorkbook(env, zip, sheets, { texts, clockHours: format.clockHours }),
    );
  }
  return { mimeType: WORKBOOK_TYPE, write };
}

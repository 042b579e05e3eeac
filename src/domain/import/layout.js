/*
 * A reader gives tables: { file, sheetName, rows }, where a row is a list of texts. Laying one out makes it a sheet,
 * which also has its `source`, its `kind`, its `headerIndex` (-1 for none), and `headings` and `roles` by column.
 */
import { guessColumns } from './columns';
import { headingKey, meaningOf } from './headings';
import { ANY_SHEET, recogniseSource, rolesInSource } from './sources';
import { createTimeParser } from './timeText';

export const HEAD_ROWS = 40;
const SAMPLE_ROWS = 60;
const MAX_COLUMNS = 400;
const KNOWN_SOURCE = 100;

export const isFilled = (cell) => Boolean(cell?.trim());

const countFilled = (cells) => cells.filter(isFilled).length;

/** How much a row looks like a header: how many roles it names. */
export function headerScore(row) {
  const cells = row.slice(0, MAX_COLUMNS).filter(isFilled);
  const rolesIn = (kind) => new Set(cells.map((cell) => meaningOf(kind, cell)?.role).filter(Boolean)).size;
  const score = Math.max(rolesIn('times'), rolesIn('things'));
  return score + (recogniseSource(cells)?.columns ? KNOWN_SOURCE : 0);
}

/** Whether a row begins a table of totals, such as trackers put below their entries. */
export const beginsSummary = (cells, header) =>
  !cells.some((cell) => /\d/.test(cell)) &&
  (cells.some((cell) => cell.trim() === '%') ||
    (isFilled(cells[0]) && cells[0] === header?.[0]) ||
    headerScore(cells) > 1);

function findHeader(rows) {
  const head = rows.slice(0, HEAD_ROWS);
  const { parseMoment } = createTimeParser();
  const countTimes = (cells) => cells.filter((cell) => /\d[^\d\s,]+\d/.test(cell) && parseMoment(cell.trim())).length;
  const scores = head.map(headerScore);
  const firstEntry = head.findIndex((cells) => countTimes(cells) > 1);
  const isAbove = (index) => firstEntry < 0 || index < firstEntry;
  // Details of an export can look like an entry, so a clear header counts wherever it is.
  const best = Math.max(...scores.filter((score, index) => score > 2 || isAbove(index)));
  if (best > 1 || (best === 1 && firstEntry < 0)) return scores.indexOf(best);
  // Headings in another language, or none.
  const filled = head.flatMap((cells, index) => (isAbove(index) && countFilled(cells) > 1 ? [index] : []));
  const likely = firstEntry < 0 ? filled[0] : filled.at(-1);
  return likely === undefined || head[likely].some((cell) => /^\s*\d/.test(cell)) ? -1 : likely;
}

function takeSample(rows, headerIndex) {
  const below = rows.slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROWS).filter((cells) => countFilled(cells));
  const end = below.findIndex((cells, index) => index > 0 && beginsSummary(cells, rows[headerIndex]));
  const entries = end < 0 ? below : below.slice(0, end);
  // A row of one cell heads a day or a section, unless all are so.
  const full = entries.filter((cells) => countFilled(cells) > 1);
  return full.length ? full : entries;
}

/** aTimeLogger's headings are in the phone's language, but its columns are always these. */
const isTimeLoggerReport = (roles) => roles.join().startsWith('category,duration,start,end');

/**
 * The sheet that a table is. `chosen` holds the keeper's own { kind, roles } by a sheet's `key`, which files with the
 * same headings share.
 */
export function layOut(table, chosen = {}) {
  const headerIndex = table.source ? 0 : findHeader(table.rows);
  const sample = takeSample(table.rows, headerIndex);
  const header = table.rows[headerIndex] ?? [];
  const width = Math.min(Math.max(header.length, ...sample.map((cells) => cells.length)), MAX_COLUMNS);
  const headings = Array.from({ length: width }, (_, column) => header[column]?.trim() ?? '');
  const guess = guessColumns(headings, sample);
  const isReport = headerIndex >= 0 && width === 5 && isTimeLoggerReport(guess.rolesByKind.times);
  const source = table.source ?? recogniseSource(isReport ? ['activity type', 'from'] : headings) ?? ANY_SHEET;
  const kind = source.kind ?? (source.columns ? 'times' : guess.kind);
  const rolesByKind = { ...guess.rolesByKind, ...(source.columns && { [kind]: rolesInSource(source, headings) }) };
  const key = headings.map((heading) => headingKey(heading)).join('|');
  return {
    ...table,
    key,
    source,
    headerIndex,
    headings,
    examples: headings.map((_, column) => sample.map((cells) => cells[column]).find(isFilled) ?? ''),
    rolesByKind,
    ...(chosen[key] ?? { kind, roles: rolesByKind[kind] }),
  };
}

/** A row's number as its own program shows it. */
export const rowNumberOf = ({ sheet, index }) => index + (sheet.addsHeader ? 0 : 1);

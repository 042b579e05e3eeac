// An xlsx workbook's visible sheets as tables of text. Its parts are parsed as they unpack.
import { Parser } from 'saxen';
import { IMPORT_LIMITS, tooLarge } from '../../domain/import/limits';
import { columnIndexOf, decodeCellText, formatKind, textOfNumber } from '../../domain/import/sheetValues';
import { Refusal } from '../../domain/refusal';
import { remembering } from '../../domain/remembering';
import { sumOf } from '../../domain/spans';
import { streamEntry } from '../transfer/zipReader';
import { TextDecoder } from './textDecoder';

const SLICE_BYTES = 32 * 1024;
const NO_CELLS = [];

export const isWorkbookPart = ({ name }) => name === 'xl/workbook.xml';

const localName = remembering((name) => name.slice(name.indexOf(':') + 1));

/** Calls `open[name](attributes)` and `close[name](text)` for the elements that they name, whatever their prefix. */
async function parsePart(entry, { pace, advance }, { open = {}, close = {} }) {
  if (!entry) return;
  const [parser, decoder] = [new Parser(), new TextDecoder()];
  let text = '';
  parser.on('openTag', (name, attributesOf, decode) => {
    text = '';
    open[localName(name)]?.(attributesOf() || {}, decode);
  });
  parser.on('text', (value, decode) => (text += decode(value)));
  parser.on('cdata', (value) => (text += value));
  parser.on('closeTag', (name) => close[localName(name)]?.(text));
  parser.on('error', (cause) => {
    throw new Refusal('import.errors.brokenWorkbook', {}, { cause });
  });
  await streamEntry(entry, pace, async (chunk) => {
    for (let at = 0; at < chunk.length; at += SLICE_BYTES) {
      parser.write(decoder.decode(chunk.subarray(at, at + SLICE_BYTES), { stream: true }));
      await pace();
    }
    advance((chunk.length * entry.packedSize) / entry.size);
  });
  parser.end();
}

/** Handlers that gather the runs of a text, without its phonetic guide. `take()` hands it out. */
function gatherRuns() {
  let [gathered, isGuide] = ['', false];
  return {
    open: { rPh: () => (isGuide = true) },
    close: { rPh: () => (isGuide = false), t: (text) => (gathered += isGuide ? '' : text) },
    take() {
      const text = decodeCellText(gathered);
      gathered = '';
      return text;
    },
  };
}

async function readTexts(entry, work) {
  const [texts, runs] = [[], gatherRuns()];
  await parsePart(entry, work, { open: runs.open, close: { ...runs.close, si: () => texts.push(runs.take()) } });
  return texts;
}

/** What each cell style shows a number as. */
async function readFormats(entry, work) {
  const [codes, kinds] = [{}, []];
  let isInCellStyles = false;
  const open = {
    numFmt: ({ numFmtId, formatCode = '' }, decode) => (codes[numFmtId] ??= decode(formatCode)),
    cellXfs: () => (isInCellStyles = true),
    xf: ({ numFmtId }) => isInCellStyles && kinds.push(formatKind(Number(numFmtId), codes[numFmtId])),
  };
  await parsePart(entry, work, { open, close: { cellXfs: () => (isInCellStyles = false) } });
  return kinds;
}

/** A cell that is merged down a column stands for each of its rows. An amount would count again, so it does not. */
function fillMerged(rows, range) {
  const [from, to = from] = range.split(':');
  const [column, first, last] = [columnIndexOf(from), ...[from, to].map((address) => address.replace(/\D/g, '') - 1)];
  const text = rows[first]?.[column];
  if (!text || !Number.isNaN(Number(text))) return;
  for (const cells of rows.slice(first + 1, last + 1)) if (cells !== NO_CELLS) cells[column] ??= text;
}

async function readRows(entry, { texts, formats, isFrom1904 }, work) {
  const [rows, runs] = [[], gatherRuns()];
  let [index, column, cells, cell] = [-1, -1];
  function put(text) {
    if (text) cells[column] = text;
  }
  const open = {
    ...runs.open,
    row({ r }) {
      [index, column, cells] = [r ? r - 1 : index + 1, -1, []];
    },
    c(attributes) {
      cell = attributes;
      column = cell.r ? columnIndexOf(cell.r) : column + 1;
    },
    mergeCell: ({ ref = '' }) => fillMerged(rows, ref),
  };
  const close = {
    ...runs.close,
    is: () => put(runs.take()),
    v(text) {
      if (cell.t === 's') put(texts[text]);
      else if (cell.t && cell.t !== 'n') put(decodeCellText(text));
      else if (text) put(textOfNumber(Number(text), formats[cell.s ?? 0], isFrom1904));
    },
    row() {
      if (!cells.length) return;
      work.countRow(index, false);
      while (rows.length < index) rows.push(NO_CELLS);
      rows[index] = cells;
    },
  };
  await parsePart(entry, work, { open, close });
  return rows;
}

export async function readWorkbook(entries, work) {
  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  const [listed, parts] = [[], []];
  let isFrom1904 = false;
  const open = {
    workbookPr: ({ date1904 }) => (isFrom1904 = ['1', 'true'].includes(date1904)),
    sheet({ name = '', state = 'visible', ...more }, decode) {
      const id = more[Object.keys(more).find((key) => key.endsWith(':id'))];
      if (state === 'visible') listed.push({ id, sheetName: decode(name) });
    },
    Relationship: ({ Id, Type = '', Target = '' }) =>
      parts.push({ id: Id, type: Type.split('/').at(-1), entry: byName.get(Target.replace(/^\/?(xl\/)?/, 'xl/')) }),
  };
  if (sumOf(entries, ({ name, size }) => (/\.(xml|rels)$/.test(name) ? size : 0)) > IMPORT_LIMITS.unpackedBytes)
    throw tooLarge();
  await parsePart(entries.find(isWorkbookPart), work, { open });
  await parsePart(byName.get('xl/_rels/workbook.xml.rels'), work, { open });
  const entryWhere = (key, value) => parts.find((part) => part[key] === value)?.entry;
  const texts = await readTexts(entryWhere('type', 'sharedStrings'), work);
  const formats = await readFormats(entryWhere('type', 'styles'), work);
  const tables = [];
  for (const { id, sheetName } of listed) {
    const rows = await readRows(entryWhere('id', id), { texts, formats, isFrom1904 }, work);
    if (rows.length) tables.push({ sheetName, rows, decimalMark: '.' });
  }
  if (!tables.length) throw new Refusal('import.errors.emptyFile');
  return { tables };
}

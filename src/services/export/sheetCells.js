// SpreadsheetML's cells and their styles. A cell is built as what follows `<c` and its address, so it can be reused.
import { DAY_SEC } from '../../domain/dates';
import { decimalsOf, toMajorUnits } from '../../domain/money';
import { NOT_XML, SCHEMAS, XML_HEAD, escapeXml } from './office';

export const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;

const MAX_CELL_LENGTH = 32767;
// Excel counts days from the end of 1899.
const EPOCH_SEC = 25569 * DAY_SEC;

const AMOUNT_FORMATS = ['#,##0', '#,##0.0', '#,##0.00', '#,##0.000', '#,##0.0000'];
const CLOCK_FORMATS = { 24: 'hh:mm', 12: 'h:mm\\ AM/PM' };
const numberFormats = (clockHours) => [
  `yyyy\\-mm\\-dd\\ ${CLOCK_FORMATS[clockHours]}`,
  'yyyy\\-mm\\-dd',
  '[h]:mm:ss',
  ...AMOUNT_FORMATS,
];
const FIRST_CUSTOM_FORMAT = 164;
// Places in `cellXfs` below. An amount's is that of `amount` plus its decimals.
const STYLE = { heading: 1, quoted: 2, time: 3, date: 4, duration: 5, amount: 6 };

const cellFormat = (attributes, inner = '') => `<xf fillId="0" borderId="0" xfId="0" ${attributes}>${inner}</xf>`;
const counted = (tag, children) => `<${tag} count="${children.length}">${children.join('')}</${tag}>`;
const font = (weight) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`;
const fill = (pattern) => `<fill><patternFill patternType="${pattern}"/></fill>`;

export const stylesXml = (clockHours) =>
  [
    `${XML_HEAD}<styleSheet xmlns="${MAIN}">`,
    counted(
      'numFmts',
      numberFormats(clockHours).map(
        (code, index) => `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT + index}" formatCode="${code}"/>`,
      ),
    ),
    counted('fonts', [font(''), font('<b/>')]),
    counted('fills', [fill('none'), fill('gray125')]),
    counted('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
    counted('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
    counted('cellXfs', [
      cellFormat('numFmtId="0" fontId="0"'),
      cellFormat('numFmtId="0" fontId="1" applyFont="1"'),
      cellFormat('numFmtId="0" fontId="0" quotePrefix="1" applyAlignment="1"', '<alignment wrapText="1"/>'),
      ...numberFormats(clockHours).map((_, index) =>
        cellFormat(`numFmtId="${FIRST_CUSTOM_FORMAT + index}" fontId="0" applyNumberFormat="1"`),
      ),
    ]),
    counted('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
    '</styleSheet>',
  ].join('');

// Excel writes what XML cannot hold as `_xHHHH_`, and so must the underscore of text that looks like that.
const CODED = new RegExp(`[${NOT_XML}\\r]|_(?=x[0-9a-fA-F]{4})`, 'g');
const toCode = (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

// Text is never a formula when read. The quote prefix keeps it so when its cell is edited.
// The same style wraps, without which line breaks are not shown.
const NEEDS_STYLE = /^[=+\-@']|\n/;

const textStyle = (text) => (NEEDS_STYLE.test(text) ? ` s="${STYLE.quoted}"` : '');

const textXml = (text) =>
  `<t${/^\s|\s$|\n/.test(text) ? ' xml:space="preserve"' : ''}>${escapeXml(text).replace(CODED, toCode)}</t>`;

/**
 * The workbook's table of text, which every text cell points into: Numbers and the iPhone's preview show text that
 * is held in the cell itself as empty. `takeXml()` hands out the entries that are new since it was last called.
 */
export function createTextTable() {
  const repeatedCells = new Map();
  let count = 0;
  let xml = '';

  function enter(text, style = textStyle(text)) {
    xml += `<si>${textXml(text)}</si>`;
    return `${style} t="s"><v>${count++}</v></c>`;
  }

  /** No cell for no text, and a list of cells for text that is more than Excel allows in one. */
  function cell(text) {
    if (!text) return '';
    if (text.length <= MAX_CELL_LENGTH) return enter(text);
    const cut = MAX_CELL_LENGTH - Number(text.codePointAt(MAX_CELL_LENGTH - 1) > 0xffff);
    return [enter(text.slice(0, cut)), cell(text.slice(cut))].flat();
  }

  return {
    cell,
    /** For names and the like, which are entered once and remembered. */
    repeatedCell: (text) => repeatedCells.get(text) ?? repeatedCells.set(text, cell(text)).get(text),
    headingCell: (text) => enter(text, ` s="${STYLE.heading}"`),
    takeXml() {
      const taken = xml;
      xml = '';
      return taken;
    },
  };
}

const styledNumber = (value, style) => ` s="${style}"><v>${value}</v></c>`;

/**
 * Seconds as days, to nine decimals, from whole numbers, which print several times quicker than fractions.
 * Rounded up, so that no program shows 09:00 as 08:59.
 */
function inDays(seconds) {
  const billionths = Math.ceil(((seconds % DAY_SEC) * 1e9) / DAY_SEC);
  return `${Math.floor(seconds / DAY_SEC)}.${String(1e9 + billionths).slice(1)}`;
}

export const numberCell = (value) => `><v>${value}</v></c>`;
export const timeCell = (wallSec) => styledNumber(inDays(wallSec + EPOCH_SEC), STYLE.time);
export const dateCell = (wallSec) => styledNumber((wallSec + EPOCH_SEC) / DAY_SEC, STYLE.date);
export const durationCell = (seconds) => styledNumber(inDays(seconds), STYLE.duration);
export const amountCell = (amountMinor, currency) =>
  styledNumber(toMajorUnits(amountMinor, currency), STYLE.amount + decimalsOf(currency));

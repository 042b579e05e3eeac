// SpreadsheetML. A cell is built without its address, as what follows `<c r="A1"`, so that it can be reused.
import { DAY_SEC } from '../../domain/dates';
import { decimalsOf, toMajorUnits } from '../../domain/money';
import { NOT_XML, OFFICE_TYPE, RELATIONSHIPS, SCHEMAS, XML_HEAD, addPackageLists, escapeXml } from './office';

export const WORKBOOK_TYPE = `${OFFICE_TYPE}.spreadsheetml.sheet`;
export const MAX_ROWS = 1048575;

const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const MAX_CELL_LENGTH = 32767;
// Excel counts days from the end of 1899.
const EPOCH_DAYS = 25569;

const AMOUNT_FORMATS = ['#,##0', '#,##0.0', '#,##0.00', '#,##0.000', '#,##0.0000'];
const NUMBER_FORMATS = ['yyyy\\-mm\\-dd\\ hh:mm', 'yyyy\\-mm\\-dd', '[h]:mm:ss', ...AMOUNT_FORMATS];
const FIRST_CUSTOM_FORMAT = 164;
// Places in `cellXfs` below. An amount's is that of `amount` plus its decimals.
const STYLE = { heading: 1, quoted: 2, time: 3, date: 4, duration: 5, amount: 6 };

const cellFormat = (attributes) => `<xf fillId="0" borderId="0" xfId="0" ${attributes}/>`;
const counted = (tag, children) => `<${tag} count="${children.length}">${children.join('')}</${tag}>`;
const font = (weight) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`;
const fill = (pattern) => `<fill><patternFill patternType="${pattern}"/></fill>`;

const STYLES = [
  `${XML_HEAD}<styleSheet xmlns="${MAIN}">`,
  counted(
    'numFmts',
    NUMBER_FORMATS.map((code, index) => `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT + index}" formatCode="${code}"/>`),
  ),
  counted('fonts', [font(''), font('<b/>')]),
  counted('fills', [fill('none'), fill('gray125')]),
  counted('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
  counted('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
  counted('cellXfs', [
    cellFormat('numFmtId="0" fontId="0"'),
    cellFormat('numFmtId="0" fontId="1" applyFont="1"'),
    cellFormat('numFmtId="0" fontId="0" quotePrefix="1"'),
    ...NUMBER_FORMATS.map((_, index) =>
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
const LIKE_FORMULA = /^[=+\-@']/;

function inlineText(text, style = LIKE_FORMULA.test(text) && STYLE.quoted) {
  const space = /^\s|\s$|\n/.test(text) ? ' xml:space="preserve"' : '';
  const content = escapeXml(text).replace(CODED, toCode);
  return `${style ? ` s="${style}"` : ''} t="inlineStr"><is><t${space}>${content}</t></is></c>`;
}

/** No cell for no text, and a list of cells for text that is more than Excel allows in one. */
export function textCell(text) {
  if (!text) return '';
  if (text.length <= MAX_CELL_LENGTH) return inlineText(text);
  const cut = MAX_CELL_LENGTH - Number(text.codePointAt(MAX_CELL_LENGTH - 1) > 0xffff);
  return [inlineText(text.slice(0, cut)), textCell(text.slice(cut))].flat();
}

const styledNumber = (value, style) => ` s="${style}"><v>${value}</v></c>`;

export const numberCell = (value) => `><v>${value}</v></c>`;
export const timeCell = (wallSec) => styledNumber(wallSec / DAY_SEC + EPOCH_DAYS, STYLE.time);
export const dateCell = (wallSec) => styledNumber(wallSec / DAY_SEC + EPOCH_DAYS, STYLE.date);
export const durationCell = (seconds) => styledNumber(seconds / DAY_SEC, STYLE.duration);
export const amountCell = (amountMinor, currency) =>
  styledNumber(toMajorUnits(amountMinor, currency), STYLE.amount + decimalsOf(currency));

const columnName = (index) =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

const cellOpenings = [];

function rowXml(cells, number) {
  const suffix = `${number}"`;
  let xml = `<row r="${suffix}>`;
  for (let index = 0; index < cells.length; index++) {
    let cell = cells[index];
    if (!cell) continue;
    if (typeof cell !== 'string') {
      // Overlong text carries on after the last column.
      cells.push(...cell.slice(1));
      cell = cell[0];
    }
    xml += (cellOpenings[index] ??= `<c r="${columnName(index)}`) + suffix + cell;
  }
  return `${xml}</row>`;
}

async function putSheet(put, { columns, fill: fillRows }) {
  const width = (column, index) =>
    `<col min="${index + 1}" max="${index + 1}" width="${column.width}" customWidth="1"/>`;
  await put(
    `${XML_HEAD}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0">` +
      '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>' +
      `<cols>${columns.map(width).join('')}</cols><sheetData>`,
  );
  let count = 0;
  const putRows = (rows) => put(rows.reduce((xml, cells) => xml + rowXml(cells, ++count), ''));
  await putRows([columns.map(({ title }) => inlineText(title, STYLE.heading))]);
  await fillRows(putRows);
  await put('</sheetData></worksheet>');
}

/** A sheet is { name, columns: [{ title, width }], fill(putRows) }, and a row a list of cells, with gaps for none. */
export async function addWorkbook(zip, sheets) {
  const part = (id, role, path) => ({ id, role, path, type: `${OFFICE_TYPE}.spreadsheetml.${role}+xml` });
  const sheetParts = sheets.map((_, index) => part(`rId${index + 1}`, 'worksheet', `worksheets/sheet${index + 1}.xml`));
  const listed = ({ name }, index) =>
    `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="${sheetParts[index].id}"/>`;
  await addPackageLists(zip, {
    folder: 'xl',
    main: { path: 'workbook.xml', type: `${WORKBOOK_TYPE}.main+xml` },
    parts: [...sheetParts, part('styles', 'styles', 'styles.xml')],
  });
  await zip.add(
    'xl/workbook.xml',
    `${XML_HEAD}<workbook xmlns="${MAIN}" xmlns:r="${RELATIONSHIPS}"><bookViews><workbookView/></bookViews>` +
      `<sheets>${sheets.map(listed).join('')}</sheets></workbook>`,
  );
  await zip.add('xl/styles.xml', STYLES);
  for (const [index, sheet] of sheets.entries())
    await zip.add(`xl/${sheetParts[index].path}`, (put) => putSheet(put, sheet));
}

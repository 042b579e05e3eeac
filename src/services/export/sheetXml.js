// SpreadsheetML's rows, sheets and workbook.
import { strToU8 } from 'fflate';
import { OFFICE_TYPE, RELATIONSHIPS, XML_HEAD, addPackageLists, escapeXml } from './office';
import { MAIN, stylesXml } from './sheetCells';

export const WORKBOOK_TYPE = `${OFFICE_TYPE}.spreadsheetml.sheet`;
export const MAX_ROWS = 1048575;

const SPOOL_NAME = 'text.xml';
const SPOOL_SLICE = 256 * 1024;

const columnName = (index) =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

const cellOpenings = [];

/** A cell that follows another needs no address, and zipping is paid by the byte. */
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
    xml += (index && cells[index - 1] ? '<c' : (cellOpenings[index] ??= `<c r="${columnName(index)}`) + suffix) + cell;
  }
  return `${xml}</row>`;
}

async function putSheet(put, { columns, fill: fillRows }, texts) {
  const width = (column, index) =>
    `<col min="${index + 1}" max="${index + 1}" width="${column.width}" customWidth="1"/>`;
  await put(
    `${XML_HEAD}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0">` +
      '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>' +
      '<sheetFormatPr defaultRowHeight="15"/>' +
      `<cols>${columns.map(width).join('')}</cols><sheetData>`,
  );
  let count = 0;
  const putRows = (rows) => put(rows.reduce((xml, cells) => xml + rowXml(cells, ++count), ''));
  await putRows([columns.map(({ title }) => texts.headingCell(title))]);
  await fillRows(putRows);
  await put('</sheetData></worksheet>');
}

/** A zip takes one entry at a time, so the sheets' text waits in a file, where it costs no memory. */
async function addSheetsAndText({ exporter, files }, zip, sheets, texts) {
  const spool = await exporter.save(SPOOL_NAME, async (write) => {
    for (const sheet of sheets) {
      await zip.add(`xl/${sheet.path}`, (put) =>
        putSheet((xml) => put(xml).then(() => write(strToU8(texts.takeXml()))), sheet, texts),
      );
    }
  });
  try {
    const size = await files.size(spool);
    await zip.add('xl/sharedStrings.xml', async (put) => {
      await put(`${XML_HEAD}<sst xmlns="${MAIN}">`);
      for (let at = 0; at < size; at += SPOOL_SLICE) await put(await files.read(spool, at, SPOOL_SLICE));
      await put('</sst>');
    });
  } finally {
    await files.remove(spool);
  }
}

/** A sheet is { name, columns: [{ title, width }], fill(putRows) }, and a row a list of cells, with gaps for none. */
export async function addWorkbook(env, zip, sheets, { texts, clockHours }) {
  const part = (id, role, path) => ({ id, role, path, type: `${OFFICE_TYPE}.spreadsheetml.${role}+xml` });
  const sheetParts = sheets.map((sheet, index) => ({
    ...sheet,
    ...part(`rId${index + 1}`, 'worksheet', `worksheets/sheet${index + 1}.xml`),
  }));
  const listed = ({ name, id }, index) => `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="${id}"/>`;
  await addPackageLists(zip, {
    folder: 'xl',
    main: { path: 'workbook.xml', type: `${WORKBOOK_TYPE}.main+xml` },
    parts: [...sheetParts, part('styles', 'styles', 'styles.xml'), part('text', 'sharedStrings', 'sharedStrings.xml')],
  });
  await zip.add(
    'xl/workbook.xml',
    `${XML_HEAD}<workbook xmlns="${MAIN}" xmlns:r="${RELATIONSHIPS}"><bookViews><workbookView/></bookViews>` +
      `<sheets>${sheetParts.map(listed).join('')}</sheets></workbook>`,
  );
  await zip.add('xl/styles.xml', stylesXml(clockHours));
  await addSheetsAndText(env, zip, sheetParts, texts);
}

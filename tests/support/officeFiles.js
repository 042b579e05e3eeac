// Reads exports back with libraries that share nothing with the app's writers.
import ExcelJS from 'exceljs';
import mammoth from 'mammoth';

export const AWKWARD = '=1+1, "a" <b> & 图\u0014\n😀';

/** The workbook, and `rows(name)`: a sheet's rows as objects by heading, without their empty cells. */
export async function readWorkbook(bytes) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));
  const plain = (value) => value.toISOString?.().slice(0, 19) ?? value;
  function rows(name) {
    const [headings, ...body] = workbook.getWorksheet(name).getSheetValues().slice(1);
    const named = (value, column) => [[headings[column] ?? column, plain(value)]];
    return Array.from(body, (values) => Object.fromEntries(values.flatMap(named)));
  }
  return { workbook, rows };
}

/** The document as `html`, with the bytes of its `pictures`. */
export async function readDocument(bytes) {
  const pictures = [];
  const convertImage = mammoth.images.imgElement(async (image) => {
    pictures.push(await image.readAsBuffer());
    return { src: image.contentType };
  });
  const styleMap = ["p[style-name='Title'] => header", "p[style-name='Subtitle'] => aside"];
  const { value, messages } = await mammoth.convertToHtml({ buffer: Buffer.from(bytes) }, { convertImage, styleMap });
  return { html: value, pictures, messages };
}

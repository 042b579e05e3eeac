// WordprocessingML.
import { NOT_XML, OFFICE_TYPE, RELATIONSHIPS, SCHEMAS, XML_HEAD, addPackageLists, escapeXml } from './office';

export const DOCUMENT_TYPE = `${OFFICE_TYPE}.wordprocessingml.document`;

const MAIN = `${SCHEMAS}/wordprocessingml/2006/main`;
const DRAWING = `${SCHEMAS}/drawingml/2006`;
const UNWRITABLE = new RegExp(`[${NOT_XML}]`, 'g');
const PLUM = '8F4E72';
const GREY = '5F6363';

// Two pictures of this width fit side by side on A4. There are 360,000 of Word's units to a centimetre.
const PICTURE_BOX = 7.6 * 360000;

const style = (id, name, paragraph, run) =>
  `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/><w:basedOn w:val="Normal"/><w:qFormat/>` +
  `<w:pPr>${paragraph}</w:pPr><w:rPr>${run}</w:rPr></w:style>`;
const ink = (color, halfPoints) => `<w:color w:val="${color}"/><w:sz w:val="${halfPoints}"/>`;
const headingAt = (level, before) =>
  `<w:keepNext/><w:spacing w:before="${before}" w:after="100"/><w:outlineLvl w:val="${level}"/>`;

const STYLES = [
  `${XML_HEAD}<w:styles xmlns:w="${MAIN}"><w:docDefaults><w:rPrDefault><w:rPr>`,
  '<w:rFonts w:ascii="Calibri" w:hAnsi="Calibri"/><w:sz w:val="22"/><w:lang w:eastAsia="zh-CN"/></w:rPr></w:rPrDefault>',
  '<w:pPrDefault><w:pPr><w:spacing w:after="120" w:line="271" w:lineRule="auto"/></w:pPr></w:pPrDefault></w:docDefaults>',
  '<w:style w:type="paragraph" w:default="1" w:styleId="Normal"><w:name w:val="Normal"/><w:qFormat/></w:style>',
  style('Title', 'Title', '<w:spacing w:after="40"/>', `<w:b/>${ink('1A1A1A', 48)}`),
  style('Subtitle', 'Subtitle', '', ink(GREY, 20)),
  style('Heading1', 'heading 1', headingAt(0, 440), `<w:b/>${ink(PLUM, 32)}`),
  style('Heading2', 'heading 2', headingAt(1, 240), `<w:b/>${ink(GREY, 24)}`),
  '</w:styles>',
].join('');

// Without this, Word opens the file in the compatibility mode of 2007.
const SETTINGS =
  `${XML_HEAD}<w:settings xmlns:w="${MAIN}"><w:compat><w:compatSetting w:name="compatibilityMode" ` +
  'w:uri="http://schemas.microsoft.com/office/word" w:val="15"/></w:compat></w:settings>';

const OPENING =
  `${XML_HEAD}<w:document xmlns:w="${MAIN}" xmlns:r="${RELATIONSHIPS}" xmlns:wp="${DRAWING}/wordprocessingDrawing" ` +
  `xmlns:a="${DRAWING}/main" xmlns:pic="${DRAWING}/picture"><w:body>`;
const CLOSING =
  '<w:sectPr><w:pgSz w:w="11906" w:h="16838"/><w:pgMar w:top="1440" w:right="1440" w:bottom="1440" w:left="1440" ' +
  'w:header="720" w:footer="720" w:gutter="0"/></w:sectPr></w:body></w:document>';

const TEXT = '<w:t xml:space="preserve">';

// Shading and not italics, which Chinese type does not have.
const LOOKS = { bold: '<w:b/>', shaded: '<w:shd w:val="clear" w:color="auto" w:fill="F4EDF1"/>' };

/** A run of text, with its line breaks and tabs. Other control characters are left out. `look` is a key of LOOKS. */
export function textRun(text, look) {
  if (!text) return '';
  const content = escapeXml(text)
    .replace(/\r\n|[\n\r\v\f\t]/g, (gap) => `</w:t>${gap === '\t' ? '<w:tab/>' : '<w:br/>'}${TEXT}`)
    .replace(UNWRITABLE, '');
  return `<w:r>${look ? `<w:rPr>${LOOKS[look]}</w:rPr>` : ''}${TEXT}${content}</w:t></w:r>`;
}

export const paragraph = (runs, styleId) =>
  `<w:p>${styleId ? `<w:pPr><w:pStyle w:val="${styleId}"/></w:pPr>` : ''}${runs}</w:p>`;

/** Shows the picture in a `part`, which is `width` by `height` pixels. `number` is unique. */
export function pictureRun({ part, number, description, width, height }) {
  const scale = PICTURE_BOX / Math.max(width, height);
  const [across, down] = [width, height].map((side) => Math.ceil(side * scale));
  const size = `cx="${across}" cy="${down}"`;
  const identity = `id="${number}" name="Picture ${number}" descr="${escapeXml(description)}"`;
  return (
    `<w:r><w:drawing><wp:inline distT="0" distB="0" distL="0" distR="0"><wp:extent ${size}/>` +
    '<wp:effectExtent l="0" t="0" r="0" b="0"/>' +
    `<wp:docPr ${identity}/><a:graphic><a:graphicData uri="${DRAWING}/picture"><pic:pic><pic:nvPicPr><pic:cNvPr ${identity}/><pic:cNvPicPr/></pic:nvPicPr>` +
    `<pic:blipFill><a:blip r:embed="${part.id}"/><a:stretch><a:fillRect/></a:stretch></pic:blipFill><pic:spPr>` +
    `<a:xfrm><a:off x="0" y="0"/><a:ext ${size}/></a:xfrm>` +
    '<a:prstGeom prst="rect"><a:avLst/></a:prstGeom></pic:spPr></pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r>'
  );
}

/** Adds the document's text, which `fill(put)` puts as paragraphs. */
export const addBody = (zip, fill) =>
  zip.add('word/document.xml', async (put) => {
    await put(OPENING);
    await fill(put);
    await put(CLOSING);
  });

/** Adds all else but the files of the `pictures` ({ id, path, type }), whose paths are inside `word/`. */
export async function addDocumentParts(zip, pictures) {
  const part = (role) => ({ id: role, role, path: `${role}.xml`, type: `${OFFICE_TYPE}.wordprocessingml.${role}+xml` });
  await zip.add('word/styles.xml', STYLES);
  await zip.add('word/settings.xml', SETTINGS);
  await addPackageLists(zip, {
    folder: 'word',
    main: { path: 'document.xml', type: `${DOCUMENT_TYPE}.main+xml` },
    parts: [part('styles'), part('settings'), ...pictures.map((picture) => ({ ...picture, role: 'image' }))],
  });
}

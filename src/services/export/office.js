// What Word and Excel files share: both are zips of XML parts, tied together by relationships.

export const XML_HEAD = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SCHEMAS = 'http://schemas.openxmlformats.org';
export const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
export const OFFICE_TYPE = 'application/vnd.openxmlformats-officedocument';

/** For a character class: what XML cannot hold in any form. */
export const NOT_XML = '\\x00-\\x08\\x0b\\x0c\\x0e-\\x1f\\ufffe\\uffff';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export const escapeXml = (text) => text.replace(/[&<>"]/g, (character) => ENTITIES[character]);

function relationshipsXml(parts) {
  const link = ({ id, role, path }) => `<Relationship Id="${id}" Type="${RELATIONSHIPS}/${role}" Target="${path}"/>`;
  return `${XML_HEAD}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${parts.map(link).join('')}</Relationships>`;
}

/**
 * Adds the lists that make a zip an Office file. `main` is its { path, type }, and `parts` are what that refers
 * to: { id, role, path, type }. Paths are inside `folder`.
 */
export async function addPackageLists(zip, { folder, main, parts }) {
  const override = ({ path, type }) => `<Override PartName="/${folder}/${path}" ContentType="${type}"/>`;
  await zip.add(
    '[Content_Types].xml',
    `${XML_HEAD}<Types xmlns="${SCHEMAS}/package/2006/content-types">` +
      '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
      `<Default Extension="xml" ContentType="application/xml"/>${[main, ...parts].map(override).join('')}</Types>`,
  );
  await zip.add(
    '_rels/.rels',
    relationshipsXml([{ id: 'rId1', role: 'officeDocument', path: `${folder}/${main.path}` }]),
  );
  await zip.add(`${folder}/_rels/${main.path}.rels`, relationshipsXml(parts));
}

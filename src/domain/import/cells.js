/*
 * Reading a sheet's cells by their roles. A row is { sheet, index, cells }. It gets a `reason` if it is left out, and
 * `remarks` ({ reason, text }) for what it loses while it is kept.
 */
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { choiceKey, parseTagPath } from '../links';
import { refusalOf } from '../refusal';
import { remembering } from '../remembering';
import { TEXT_LIMITS, exceedsLimit, nameKey } from '../text';
import { headingKey } from './headings';
import { isFilled } from './layout';
import { forEachPaced } from './paced';

const TOTAL = /^((grand |sub ?)?totals?|sum|summe|gesamt|合计|总计|小计|合計|итого|всего)(\s*:.*)?$/i;
const LIST_ENTRY = /\s*"((?:[^"]|"")+)"\s*(?=[,，、]|$)|[^,，、\n]+/g;
const NONE = [];

export function remark(row, reason, text) {
  (row.remarks ??= []).push({ reason, text });
}

/** By its first word, wherever that stands. */
export const isTotalRow = ({ cells }) => TOTAL.test(cells.find((cell) => /^\s*\p{L}/u.test(cell ?? ''))?.trim() ?? '');

/** The rows that hold anything. A title and a repeated header already have their reason, and the header is not there. */
export async function listRows(sheet, pace) {
  const { rows, headerIndex, headings } = sheet;
  const first = headings.findIndex(Boolean);
  const keyOf = remembering(headingKey);
  // Nearly every row is told from the header by a glance at one cell.
  const isHeader = (cells) =>
    cells[first]?.trim().length === headings[first].length &&
    headings.every((heading, column) => keyOf(heading) === keyOf(cells[column] ?? ''));
  const listed = [];
  await forEachPaced(rows, pace, (cells, index) => {
    if (index === headerIndex || !cells.some(isFilled)) return;
    const isAside = index < headerIndex || (first >= 0 && isHeader(cells));
    const row = { sheet, index, cells, reason: isAside ? 'aside' : null, remarks: null };
    // A separator that was not quoted pushes the last cells past the header.
    if (!sheet.sheetName && headerIndex >= 0 && cells.length > rows[headerIndex].length) {
      const extra = cells.slice(rows[headerIndex].length).filter(isFilled);
      if (extra.length) remark(row, 'extraCells', extra.join(', '));
    }
    listed.push(row);
  });
  return listed;
}

function firstCharacters(text, count) {
  const characters = [];
  for (const character of splitGraphemes(text)) if (characters.push(character) === count) break;
  return characters.join('');
}

/** A name within its limit. A long one keeps its end too, since that is often all that tells two apart. */
export function fitName(text, limit = TEXT_LIMITS.name) {
  const name = text.replace(/\s+/g, ' ').trim().normalize('NFC');
  if (!exceedsLimit(name, limit)) return { name, isCut: false };
  const end = [...splitGraphemes(name.slice(-limit))].slice(1).slice(-Math.floor(limit / 3));
  return { name: `${firstCharacters(name, limit - end.length - 1)}…${end.join('')}`, isCut: true };
}

/** The names in `Sam, "Lee, Jo"`. */
export const splitList = (text) =>
  [...text.matchAll(LIST_ENTRY)]
    .map(([whole, quoted]) => quoted?.replaceAll('""', '"') ?? whole.trim())
    .filter(nameKey);

/** A link to be: its `kind`, its `name`, and a `key` that is equal for two that mean the same. */
export function linkOf(kind, text) {
  const parts = kind === 'tag' ? text.split(/[/／]/).map((part) => fitName(part)) : [fitName(text)];
  const name = parts.map((part) => part.name).join('/');
  if (kind === 'tag' && refusalOf(() => parseTagPath(name))) return { isUnusable: true, text };
  return { kind, name, text, key: choiceKey({ kind, name, refId: null }), isCut: parts.some((part) => part.isCut) };
}

export function createCellReader(sheet) {
  const { roles, source } = sheet;
  const columnsOf = remembering((role) => roles.flatMap((held, column) => (held === role ? [column] : [])));
  const firstColumns = Object.fromEntries(roles.map((role) => [role, roles.indexOf(role)]));

  function textAt(row, column) {
    const text = row.cells[column]?.trim() ?? '';
    return source.blank?.test(text) ? '' : text;
  }

  const linksIn = remembering((kind) =>
    remembering((text) => {
      const names = source.listSeparator ? text.split(source.listSeparator).filter(nameKey) : splitList(text);
      return names.map((name) => linkOf(kind, name));
    }),
  );
  const linkColumns = ['tag', 'person', 'place', 'item'].flatMap((kind) =>
    columnsOf(kind).map((column) => ({ column, parse: linksIn(kind) })),
  );
  const noteColumns = columnsOf('note');

  return {
    columnsOf,
    textAt,
    has: (role) => role in firstColumns,
    /** The cell of a role that only one column can have. */
    text: (row, role) => (role in firstColumns ? textAt(row, firstColumns[role]) : ''),

    note(row) {
      let note = '';
      for (const column of noteColumns) {
        const text = textAt(row, column);
        if (text && text !== note) note = note ? `${note}\n${text}` : text;
      }
      // Pasted text brings no-break spaces, and a Mac writes accents as separate characters.
      if (note && !source.isExact) note = note.normalize('NFC').replaceAll('\u00a0', ' ');
      if (!exceedsLimit(note, TEXT_LIMITS.note)) return note;
      remark(row, 'noteCut');
      return `${firstCharacters(note, TEXT_LIMITS.note - 1)}…`;
    },

    links(row) {
      let links = NONE;
      for (const { column, parse } of linkColumns) {
        const text = textAt(row, column);
        if (!text) continue;
        for (const link of parse(text)) {
          if (link.isCut || link.isUnusable) remark(row, link.isCut ? 'nameCut' : 'detail', link.text);
          if (!link.isUnusable && !links.some(({ key }) => key === link.key)) links = [...links, link];
        }
      }
      return links;
    },
  };
}

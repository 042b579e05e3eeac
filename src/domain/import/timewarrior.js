// Timewarrior's month files and the JSON of `timew export`, as a table's rows.
import { withoutNul } from '../text';
import { TIMEWARRIOR } from './sources';

const WORD = /"((?:[^"\\]|\\.)*)"|\S+/g;
const ESCAPES = { n: '\n', t: '\t', r: '\r' };

export const timewarriorTable = (rows) => ({
  source: TIMEWARRIOR,
  addsHeader: true,
  rows: [['Start', 'End', 'Tags', 'Annotation'], ...rows],
});

export const isIntervalLog = (head) => /^\s*inc \d{8}T\d{6}Z/m.test(head);

export const isIntervalExport = (head) => /^\s*\[\s*\]\s*$|"start"\s*:\s*"\d{8}T\d{6}Z"/.test(head);

/** The other files of its folder: a count of each tag, and the undo journal. */
export const isTimewarriorAside = (head) => /^txn:/.test(head) || /^\s*\{\s*"[^\n]*"\s*:\s*\{\s*"count"/.test(head);

const unescaped = (text) =>
  text.replace(/\\(?:u([\da-f]{4})|(.))/gi, (_, code, character) =>
    code ? String.fromCharCode(parseInt(code, 16)) : (ESCAPES[character] ?? character),
  );

/** The cells of `inc START - END # tag "two words" # "annotation"`. Any other line is one cell. */
export function parseIntervalLine(line) {
  const [isInterval, start, end = '', rest = ''] =
    /^\s*inc\s+(\S+)(?:\s+[-–]\s+(\S+))?\s*(?:#(.*))?$/s.exec(line) ?? [];
  if (!isInterval) return [line];
  const words = [...rest.matchAll(WORD)];
  const mark = words.findIndex(([whole]) => whole === '#');
  const texts = words.map(([whole, quoted]) => (quoted === undefined ? whole : withoutNul(unescaped(quoted))));
  const [tags, annotation] = mark < 0 ? [texts, []] : [texts.slice(0, mark), texts.slice(mark + 1)];
  return [start, end, tags.join(TIMEWARRIOR.listSeparator), annotation.join(' ')];
}

export const cellsOfInterval = (interval) =>
  [
    interval?.start,
    interval?.end,
    [interval?.tags ?? []].flat().join(TIMEWARRIOR.listSeparator),
    interval?.annotation,
  ].map((value) => withoutNul(String(value ?? '')));

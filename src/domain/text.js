import removeAccents from 'remove-accents';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { Refusal } from './refusal';

export const TEXT_LIMITS = { category: 40, name: 80, title: 200, note: 5000, addendum: 50_000 };

// The longest emoji takes 15 code units, so far longer text is past the limit without being counted.
const MAX_UNITS_PER_CHARACTER = 32;

/** Characters count as people count them: an emoji is one. */
export function exceedsLimit(text, limit) {
  if (text.length <= limit) return false;
  if (text.length > limit * MAX_UNITS_PER_CHARACTER) return true;
  // The start of a long text mostly settles it. The cut can make two characters of one.
  const isPastByItsStart = text.length > 2 * limit && countGraphemes(text.slice(0, 2 * limit)) > limit + 1;
  return isPastByItsStart || countGraphemes(text) > limit;
}

/** SQLite's bindings end a string at NUL. */
export const withoutNul = (text) => text.replaceAll('\0', '');

/** Free text, kept as typed but for outer blanks. */
export function parseText(typed, limit = TEXT_LIMITS.note) {
  const text = withoutNul(typed ?? '').trim();
  if (exceedsLimit(text, limit)) throw new Refusal('errors.tooLong', { limit });
  return text;
}

/** The notes of two records that become one, each once. */
export function joinNotes(notes) {
  const joined = [...new Set(notes.filter(Boolean))].join('\n\n');
  if (exceedsLimit(joined, TEXT_LIMITS.note)) throw new Refusal('merging.notesTooLong', { limit: TEXT_LIMITS.note });
  return joined;
}

/** A required name on one line. */
export function parseName(typed, limit = TEXT_LIMITS.name) {
  const name = parseText(typed, limit).replace(/\s+/g, ' ').normalize('NFC');
  if (!nameKey(name)) throw new Refusal('errors.nameRequired');
  return name;
}

/** Two names are the same when their keys are: case, Unicode form and stray blanks do not count. */
export const nameKey = (name) =>
  name
    .normalize('NFKC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ');

/** The record with the same name, if there is one. */
export function findNamed(records, name) {
  const key = nameKey(name);
  return records.find((record) => (record.nameKey ?? nameKey(record.name)) === key);
}

/** Refuses a name that another record has, and offers that `twin` for a merge. A tag is told by its path. */
export function refuseTakenName(twin) {
  if (twin) throw new Refusal('errors.nameTaken', { name: twin.path ?? twin.name }, { offer: { twin } });
}

/** A required name that none of the `others` has. */
export function parseFreeName(typed, others) {
  const name = parseName(typed);
  refuseTakenName(findNamed(others, name));
  return name;
}

// What writers may leave out. The marks of Indic scripts, Thai and kana spell other words, so they stay.
const OPTIONAL_MARKS = new RegExp(
  `[${[
    '\\u0300-\\u036f', // accents
    '\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c4\\u05c5\\u05c7', // Hebrew points
    '\\u0610-\\u061a\\u0640\\u064b-\\u065f\\u0670\\u06d6-\\u06ed', // Arabic vowel marks, and the stroke that stretches a word
    '\\u00ad\\u200c\\u200e\\u200f\\ufe0e\\ufe0f', // hints for hyphens, joining, direction and emoji
  ].join('')}]`,
  'g',
);

// Letters such as ł, ø and æ are no plain letter with a mark, so they need a table.
const OTHER_LATIN_LETTERS = /[\u00c0-\u02af]+/g;

/** What search compares: the name key without accents or vowel marks. No script is turned into another. */
export const searchKey = (text) =>
  nameKey(text)
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .replace(OTHER_LATIN_LETTERS, (letters) => removeAccents(letters).toLowerCase())
    .replaceAll('ٱ', 'ا')
    .normalize('NFC');

/** The stored columns of a name. */
export const nameColumns = (name) => ({ name, nameKey: nameKey(name), searchKey: searchKey(name) });

/** By code unit, as SQLite sorts. */
export const compareText = (a, b) => (a < b ? -1 : Number(a > b));

import { countGraphemes } from 'unicode-segmenter/grapheme';
import { Refusal } from './refusal';

export const TEXT_LIMITS = { category: 40, name: 80, title: 200, note: 5000 };

// The longest emoji takes 15 code units, so far longer text is past the limit without being counted.
const MAX_UNITS_PER_CHARACTER = 32;

/** Characters count as people count them: an emoji is one. */
export function exceedsLimit(text, limit) {
  if (text.length <= limit) return false;
  return text.length > limit * MAX_UNITS_PER_CHARACTER || countGraphemes(text) > limit;
}

/** SQLite's bindings end a string at NUL. */
export const withoutNul = (text) => text.replaceAll('\0', '');

/** Free text, kept as typed but for outer blanks. */
export function parseText(typed, limit = TEXT_LIMITS.note) {
  const text = withoutNul(typed ?? '').trim();
  if (exceedsLimit(text, limit)) throw new Refusal('errors.tooLong', { limit });
  return text;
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

/** Refuses a name if another record, its `twin`, was found to have it. A tag is told by its path. */
export function refuseTakenName(twin) {
  if (twin) throw new Refusal('errors.nameTaken', { name: twin.path ?? twin.name });
}

/** A required name that none of the `others` has. */
export function parseFreeName(typed, others) {
  const name = parseName(typed);
  refuseTakenName(findNamed(others, name));
  return name;
}

/** What search compares: the name key without accents. */
export const searchKey = (text) =>
  nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');

/** The stored columns of a name. */
export const nameColumns = (name) => ({ name, nameKey: nameKey(name), searchKey: searchKey(name) });

/** By code unit, as SQLite sorts. */
export const compareText = (a, b) => (a < b ? -1 : Number(a > b));

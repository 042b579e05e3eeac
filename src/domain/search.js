// What typed words look for. Every word must be found, each in any field.
import { dateWord, isAmongDates } from './dateWords';
import { idsOf } from './ids';
import { TEXT_LIMITS, parseText, searchKey } from './text';

// The marks that only say that a word is a tag or part of a path.
const PATH_MARKS = /^[#/]+|\/+$/g;

/** What search looks for, the longest word first. A comma between digits belongs to its number. */
export function searchWords(typed) {
  const words = searchKey(typed)
    .split(/[ 、]|,(?!\d)/)
    .filter(Boolean);
  const telling = words.filter((word) => word.replace(PATH_MARKS, ''));
  return [...new Set(telling.length ? telling : words)].sort((a, b) => b.length - a.length);
}

export const parseSearch = (typed) => searchWords(parseText(typed, TEXT_LIMITS.title));

function holds({ kind, key }, word) {
  if (kind !== 'tag') return key.includes(word);
  const part = word.replace(PATH_MARKS, '');
  return part !== '' && key.includes(part);
}

/** The ids, by kind, of the `writings` whose name holds the word. See `services/writings.js`. */
export function idsHolding(writings, word) {
  const found = writings.filter((writing) => holds(writing, word));
  return (...kinds) => idsOf(found.filter(({ kind }) => kinds.includes(kind)));
}

// These are found through their blocks.
const UNLISTED_KINDS = ['category', 'label'];

/**
 * The writings that hold every word in their name, their text or their date: exact names first, then the other
 * names, then texts from the latest back.
 */
export function findWritings(writings, words) {
  if (!words.length) return [];
  const wanted = words.map((word) => ({ word, dates: dateWord(word) }));
  const found = writings.filter(
    (writing) =>
      !UNLISTED_KINDS.includes(writing.kind) &&
      wanted.every(
        ({ word, dates }) =>
          holds(writing, word) || writing.textKey.includes(word) || (dates && isAmongDates(writing.date, dates)),
      ),
  );
  const byName = found.filter((writing) => words.every((word) => holds(writing, word)));
  const exact = byName.filter(({ key }) => key.split(' ').every((part) => words.includes(part)));
  return [...new Set([...exact, ...byName, ...found])];
}

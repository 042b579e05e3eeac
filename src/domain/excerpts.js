// Where folded words lie in the text as it was written.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { searchKey } from './text';

// Short enough that the first match is on the first line of a narrow phone, in Chinese too.
const LEAD = 16;
const LENGTH = 160;

const keyOfCharacter = new Map([[' ', ' ']]);

function foldCharacter(character) {
  if (!keyOfCharacter.has(character)) keyOfCharacter.set(character, searchKey(character));
  return keyOfCharacter.get(character);
}

/** For each character, whether it is part of a word. Folding changes lengths: `ß` is two letters, and a mark none. */
function markWords(characters, words) {
  const keys = characters.map(foldCharacter);
  const folded = keys.join('');
  const owners = keys.flatMap((key, index) => Array(key.length).fill(index));
  const marks = characters.map(() => false);
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length))
      marks.fill(true, owners[at], owners[at + word.length - 1] + 1);
  }
  return marks;
}

function startNear(characters, match) {
  if (match <= LEAD) return 0;
  const blank = characters.indexOf(' ', match - LEAD);
  return blank >= 0 && blank < match ? blank + 1 : match - LEAD;
}

/**
 * A stretch of the text on one line, as pieces { text, isMatch }. It begins just before the first of the `words` in it,
 * unless it `isWhole`.
 */
export function excerptOf(text, words, { isWhole = false } = {}) {
  const line = text.replace(/\s+/g, ' ');
  const characters = /^[ -~]*$/.test(line) ? line.split('') : [...splitGraphemes(line)];
  const marks = markWords(characters, words);
  const start = isWhole ? 0 : startNear(characters, marks.indexOf(true));
  const pieces = start ? [{ text: '…', isMatch: false }] : [];
  characters.slice(start, isWhole ? undefined : start + LENGTH).forEach((character, index) => {
    const isMatch = marks[start + index];
    if (pieces.at(-1)?.isMatch === isMatch) pieces.at(-1).text += character;
    else pieces.push({ text: character, isMatch });
  });
  return pieces;
}

export const textOf = (pieces) => pieces.map((piece) => piece.text).join('');

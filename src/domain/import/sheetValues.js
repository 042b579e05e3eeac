// A workbook's cells as the text that a CSV would hold.
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '../dates';
import { remembering } from '../remembering';
import { dateOfSerial } from './dateText';

const DAYS_TO_1904 = 1462;
// A smaller number in a time's format is a time of day or a duration, and a larger one has a date.
const [FIRST_DATED, LAST_DATED] = [367, 2_958_465];
const FLOAT_DIGITS = 15;

const isWithin = (id, ...ranges) => ranges.some(([first, last]) => id >= first && id <= last);

/** 'time' for a number format that shows one, 'date' for one that shows only a date, and otherwise null. */
export function formatKind(id, code) {
  if (code === undefined) {
    if (isWithin(id, [18, 22], [32, 35], [45, 47], [55, 56])) return 'time';
    return isWithin(id, [14, 17], [27, 36], [50, 58]) ? 'date' : null;
  }
  const marks = code.replace(/"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]|general/gi, '');
  if (/[hs]|\[m/i.test(marks)) return 'time';
  return /[ymd]/i.test(marks) ? 'date' : null;
}

const twoDigits = (number) => (number < 10 ? '0' : '') + Math.floor(number);
const clockText = (seconds) =>
  `${twoDigits(seconds / HOUR_SEC)}:${twoDigits((seconds % HOUR_SEC) / MINUTE_SEC)}:${twoDigits(seconds % MINUTE_SEC)}`;

const dateText = remembering(dateOfSerial);

export function textOfNumber(number, kind, isFrom1904) {
  if (!kind || !(number >= 0 && number < LAST_DATED)) return String(Number(number.toPrecision(FLOAT_DIGITS)));
  const seconds = Math.round(number * DAY_SEC);
  if (number < FIRST_DATED) return clockText(seconds);
  const date = dateText(Math.floor(seconds / DAY_SEC) + (isFrom1904 ? DAYS_TO_1904 : 0));
  return kind === 'date' && !(seconds % DAY_SEC) ? date : `${date} ${clockText(seconds % DAY_SEC)}`;
}

/** Excel writes what XML cannot hold as `_xHHHH_`. */
export const decodeCellText = (text) =>
  text
    .replace(/_x([\da-fA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\r\n?/g, '\n')
    .replaceAll('\0', '');

/** 0 for `A7`, 27 for `AB7`. */
export function columnIndexOf(address) {
  let index = 0;
  for (let at = 0; at < 3 && address[at] >= 'A'; at++) index = index * 26 + address.charCodeAt(at) - 64;
  return index - 1;
}

// Times and durations as files write them. A moment is { date, clockSec, offsetSec }, each null where the text has
// none. Its date is as in `dateText.js`.
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '../dates';
import { parseQuantity, plainNumerals } from '../numbers';
import { remembering } from '../remembering';
import { SHEET_EPOCH_DAYS, dateOfSerial, parseDateText } from './dateText';

const MAX_LENGTH = 60;
// Some sheets carry a night on as 25:30.
const LAST_HOUR = 47;

const USUAL = /^(?:(\d{4}-\d\d-\d\d)[ T])?([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)t(\d\d)(\d\d)(\d\d)/;
const [MORNING, AFTERNOON] = ['上午|凌晨|早上|午前|오전', '下午|晚上|午後|오후'];
const OFFSET = '(z|utc|gmt)?(?: ?([+−-])(\\d\\d?):?(\\d\\d)?)?';
const CLOCK = new RegExp(
  `(?:(${MORNING})|(${AFTERNOON}))? ?(\\d\\d?)(?:[:h时時点] ?(\\d\\d)分?(?::(\\d\\d)(?:[.,]\\d+)?)?|[h时時点]|(?= ?[ap]\\.? ?m\\b))` +
    `(?: ?([ap])\\.? ?m\\b\\.?| ?uhr)? ?${OFFSET}`,
);
const DOTTED = /(^|\S )(\d\d?)\.(\d\d)(?:\.(\d\d))?( ?[ap]\.? ?m\.?| uhr)?$/;

function offsetOf(name, sign, hours, minutes = 0) {
  if (!sign) return name ? 0 : null;
  return (sign === '+' ? 1 : -1) * (hours * HOUR_SEC + minutes * MINUTE_SEC);
}

/** `+02:00`, `UTC-5` or `Z` in seconds, or null. */
export function parseOffsetText(text) {
  const match = new RegExp(`^${OFFSET}$`).exec(text.trim().toLowerCase());
  return match && offsetOf(...match.slice(1));
}

/** Puts the rarer ways of writing a time into the usual one. */
function withColons(text) {
  if (/^\d{1,4}$/.test(text)) return text.length > 2 ? `${text.slice(0, -2)}:${text.slice(-2)}` : `${text}:00`;
  // With a date's three numbers, `14.03.26` is not a time.
  if (/^\d+\.\d+\.\d+$/.test(text) || text.includes(':')) return text;
  return text
    .replace(COMPACT, '$1-$2-$3 $4:$5:$6')
    .replace(
      DOTTED,
      (_, lead, hours, minutes, seconds = '00', half = '') => `${lead}${hours}:${minutes}:${seconds}${half}`,
    );
}

/** Seconds or milliseconds since 1970, or a spreadsheet's days with the time as their fraction. */
function fromNumber(text, parseDate) {
  const isInstant = /^\d{10}(\d{3})?$/.test(text);
  if (!isInstant && !/^\d{5}[.,]\d+$|^0[.,](\d|\d{3,})$/.test(text)) return null;
  const seconds = isInstant
    ? Number(text.slice(0, 10)) + SHEET_EPOCH_DAYS * DAY_SEC
    : Math.round(Number(text.replace(',', '.')) * DAY_SEC);
  const days = Math.floor(seconds / DAY_SEC);
  return {
    date: days ? parseDate(dateOfSerial(days)) : null,
    clockSec: seconds % DAY_SEC,
    offsetSec: isInstant ? 0 : null,
  };
}

function parseUnusual(written, parseDate) {
  const plain = plainNumerals(written, '.').toLowerCase();
  const counted = fromNumber(plain, parseDate);
  if (counted) return counted;
  const text = withColons(plain);
  const match = CLOCK.exec(text);
  const rest = (match ? text.replace(match[0], ' ') : text).trim();
  const date = rest ? parseDate(rest) : null;
  if (rest ? !date : !match) return null;
  if (!match) return { date, clockSec: null, offsetSec: null };
  const [, morning, afternoon, hours, minutes = 0, seconds = 0, half, ...offset] = match;
  const [isEarly, isLate] = [morning || half === 'a', afternoon || half === 'p'];
  const hour = (isEarly || isLate) && hours <= 12 ? (hours % 12) + (isLate ? 12 : 0) : Number(hours);
  if (hour > LAST_HOUR || minutes > 59 || seconds > 59) return null;
  return { date, clockSec: hour * HOUR_SEC + minutes * MINUTE_SEC + Number(seconds), offsetSec: offsetOf(...offset) };
}

/** `parseMoment(text)` and `parseDay(text)`, which give null for what they cannot read. */
export function createTimeParser() {
  const parseDate = remembering(parseDateText);
  const parseAny = remembering((text) => (text.length > MAX_LENGTH ? null : parseUnusual(text, parseDate)));

  function parseMoment(text) {
    const match = USUAL.exec(text);
    if (!match) return parseAny(text);
    const date = match[1] ? parseDate(match[1]) : null;
    if (match[1] && !date) return null;
    return { date, clockSec: match[2] * HOUR_SEC + match[3] * MINUTE_SEC + Number(match[4] ?? 0), offsetSec: null };
  }

  // Where a date is expected, `14.03` is one, and not a time.
  const parseDay = remembering((text) => {
    const isPlain = text.length <= MAX_LENGTH && !text.includes(':');
    return (isPlain && parseDate(plainNumerals(text, '.'))) || (parseMoment(text)?.date ?? null);
  });
  return { parseMoment, parseDay };
}

const HALF_OF_DAY = new RegExp(`^(${MORNING}|${AFTERNOON})|([ap]\\.?m\\.?)$`, 'i');

/** The two ends of `09:00-10:15`, or null. In `1-2 pm` both are in the afternoon, and in `11-2 pm` only the end. */
export function splitSpanText(text) {
  const ends = text.split(/\s*(?:[-–—~～至到]+|\bto\b|\bbis\b)\s*/);
  if (ends.length !== 2 || !/\d[:：.h]\d\d|\d ?[ap]\.?m/i.test(text)) return null;
  const [from, to] = ends.map((end) => /\d+/.exec(end) % 12);
  const halves = ends.map((end) => HALF_OF_DAY.exec(end));
  const [, before = '', after = ''] = (from <= to && halves.find(Boolean)) || [];
  return ends.map((end, index) => (halves[index] ? end : before + end + after));
}

export const UNIT_SECONDS = { hours: HOUR_SEC, minutes: MINUTE_SEC, seconds: 1 };
const UNIT_WORDS = {
  hours: /^(h|hrs?|hours?|std|stunden?|heures?|horas?|ч|час(а|ов|ы)?|个?小时|時間|时|decimal)$/,
  minutes: /^(m|mins?|minutes?|minuten|minutos?|мин(ут|уты)?|分钟?)$/,
  seconds: /^(s|secs?|seconds?|sek|сек|秒)$/,
};

/** The key of UNIT_SECONDS that a word stands for, if any. */
export const unitNamed = (word) => Object.keys(UNIT_WORDS).find((unit) => UNIT_WORDS[unit].test(word));

/** `1:30`, `7:55:0`, `1h 30m` or `1.5` in seconds, or NaN. `unitOf(quantity)` names the unit of a bare number. */
export function parseDurationText(written, unitOf) {
  if (written.length > MAX_LENGTH) return NaN;
  const text = plainNumerals(written, '.').toLowerCase().replace(/^pt/, '');
  const clock = /^(\d+)[:h] ?([0-5]?\d)(?::([0-5]?\d)(?:[.,]\d+)?)?(?: ?h)?$/.exec(text);
  if (clock) return clock[1] * HOUR_SEC + clock[2] * MINUTE_SEC + Number(clock[3] ?? 0);
  const terms = [...text.matchAll(/([\d.,]+) ?(\p{L}*)\.? ?/gu)];
  if (!terms.length || terms.map(([term]) => term).join('') !== text) return NaN;
  const seconds = terms.map(([, number, word]) => {
    // A duration has no thousands, so either mark is the decimal one.
    const quantity = parseQuantity(number.replace(',', '.'), '.');
    if (word || terms.length > 1) return quantity * UNIT_SECONDS[unitNamed(word)];
    return quantity && quantity * UNIT_SECONDS[unitOf(quantity)];
  });
  return Math.round(seconds.reduce((sum, part) => sum + part));
}

// The diary's prose. `format` is that of `src/i18n/format.js`.
import { linkedIds } from './block';
import { segmentDay } from './day';
import { dateAt, offsetAt } from './zones';

export const DIARY_LINK_KINDS = ['person', 'place', 'item'];

// A closing mark, perhaps inside a quotation, or an emoji.
const ENDED = /(?:[.!?…。！？]["”’)）]?|[\u2600-\u27bf\udc00-\udfff\ufe0f])$/;

/** Touching blocks of one category, as lists of a day's segments. */
function findRuns(segments) {
  const runs = [];
  for (const segment of segments.filter(({ block }) => block)) {
    const previous = runs.at(-1)?.at(-1);
    const continues = previous?.endSec === segment.startSec && previous.block.categoryId === segment.block.categoryId;
    if (continues) runs.at(-1).push(segment);
    else runs.push([segment]);
  }
  return runs;
}

const linkedNames = (blocks, kind, names) =>
  [...new Set(blocks.flatMap((block) => linkedIds(block, kind)))]
    .map((id) => ({ kind, id, name: names[id] }))
    .sort((a, b) => a.name.localeCompare(b.name));

/** `Sam, Kim and Lee`. */
const inWords = (parts, { list, t }) =>
  parts.length > 1 ? list(parts.slice(0, -1)) + t('diary.prose.and') + parts.at(-1) : parts[0];

function tellTimes(run, { zone }, format) {
  const { t } = format;
  const [first, last] = [run[0], run.at(-1)];
  const moment = (sec) => ({ date: format.date(dateAt(sec, zone), 'short'), time: format.time(sec) });
  const tellEnd = ({ endSec }) => (endSec === null ? t('diary.prose.goesOn') : t('diary.prose.ended', moment(endSec)));
  return [
    first.fromEarlierDay && t('diary.prose.began', moment(first.block.startSec)),
    last.intoLaterDay && tellEnd(last.block),
    offsetAt(first.startSec, zone) !== offsetAt(last.endSec, zone) && t('diary.prose.clocksChanged'),
  ];
}

function tellLinks(blocks, { names }, format) {
  return DIARY_LINK_KINDS.map((kind) => {
    const named = linkedNames(blocks, kind, names).map((link) => link.name);
    return named.length && format.t(`diary.prose.${kind}`, { names: inWords(named, format) });
  });
}

/** An entry is told once: on its own date, or else on the nearest day of its block. */
const entriesToTell = ({ block, fromEarlierDay, intoLaterDay }, date) =>
  block.entries.filter((entry) => !(entry.date < date && fromEarlierDay) && !(entry.date > date && intoLaterDay));

function tellMoney(run, { date, names }, format) {
  const { t } = format;
  const entries = run.flatMap((segment) => entriesToTell(segment, date));
  function tellEntry(entry) {
    const amount = format.money(entry.amountMinor, entry.currency);
    const details = [
      entry.label,
      entry.itemId && t('diary.prose.upkeep', { name: names[entry.itemId] }),
      entry.date !== date && t('diary.prose.dated', { date: format.date(entry.date) }),
    ].filter(Boolean);
    return details.length ? t('diary.prose.detailed', { amount, details: format.list(details) }) : amount;
  }
  return ['expense', 'income'].map((direction) => {
    const amounts = entries.filter((entry) => entry.direction === direction).map(tellEntry);
    return amounts.length && t(`diary.prose.${direction}`, { amounts: inWords(amounts, format) });
  });
}

/**
 * A day (see `loadDay`) as a diary page. Each paragraph is its `lead`, which says when and what, and then the
 * `rest`. `categories` are by id.
 */
export function composeDiary(day, { categories, nowSec, format }) {
  const { t } = format;
  const [stop, space] = [t('diary.prose.stop'), t('diary.prose.space')];
  const close = (sentence) => (ENDED.test(sentence.slice(-2)) ? sentence : sentence + stop);

  function tellRun(run) {
    const [first, last] = [run[0], run.at(-1)];
    const blocks = run.map((segment) => segment.block);
    const { title: name, color } = categories[first.block.categoryId];
    const { from, to } = format.ends({ startSec: first.startSec, endSec: last.isGrowing ? null : last.endSec });
    const sentences = [
      ...tellTimes(run, day, format),
      ...blocks.map((block) => block.note),
      ...tellLinks(blocks, day, format),
      ...tellMoney(run, day, format),
    ].filter(Boolean);
    return {
      id: first.block.id,
      color,
      lead: close(t(last.isGrowing ? 'diary.prose.liveLead' : 'diary.prose.lead', { from, to, name })),
      rest: sentences.map((sentence) => space + close(sentence)).join(''),
    };
  }

  const runs = findRuns(segmentDay(day, nowSec));
  const blocks = runs.flat().map((segment) => segment.block);
  return {
    date: day.date,
    paragraphs: runs.map(tellRun),
    links: DIARY_LINK_KINDS.flatMap((kind) => linkedNames(blocks, kind, day.names)),
    photos: blocks.flatMap((block) => block.photos),
  };
}

export const diaryText = ({ paragraphs }) => paragraphs.map(({ lead, rest }) => lead + rest).join('\n\n');

const isLeapYear = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

/** The same date in each earlier year back to `firstYear`, the latest first. 29 February may become the 28th. */
export function earlierYears(date, firstYear) {
  const [thisYear, monthAndDay] = [Number(date.slice(0, 4)), date.slice(4)];
  return Array.from({ length: thisYear - firstYear }, (_, index) => {
    const year = thisYear - index - 1;
    return { date: year + (monthAndDay === '-02-29' && !isLeapYear(year) ? '-02-28' : monthAndDay), years: index + 1 };
  });
}

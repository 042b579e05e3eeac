// A day as a diary page. `format` is that of `src/i18n/format.js`.
import { segmentDay } from './day';
import { linkedNames, tellMoney, tellScenes, tellTimes } from './diaryProse';
import { meanEmotion } from './emotion';
import { Refusal } from './refusal';
import { TEXT_LIMITS, exceedsLimit } from './text';

export const DIARY_LINK_KINDS = ['person', 'place', 'item'];

// A closing mark, perhaps inside a quotation, or an emoji.
const ENDED = /(?:[.!?…。！？]["”’)）]?|[\u2600-\u27bf\udc00-\udfff\ufe0f])$/;

// A day kept by hand is shown whole. One from an automatic tracker can have a paragraph a minute.
const PARAGRAPHS = { mostShownWhole: 80, first: 20, more: 200 };

const shownOf = (runs, unfoldings) =>
  runs.length > PARAGRAPHS.mostShownWhole ? runs.slice(0, PARAGRAPHS.first + unfoldings * PARAGRAPHS.more) : runs;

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

/**
 * A day (see `loadDay`) as a page, with its mean `emotion`. A paragraph is its `lead`, which says when and what, the
 * keeper's `notes` exactly as typed, and the `rest`. `categories` are by id. With `unfoldings`, the times that the
 * reader has asked for more, a crowded day is told only so far, and `untold` counts the paragraphs that are left.
 */
export function composeDiary(day, { categories, nowSec, format, unfoldings = Infinity }) {
  const { t } = format;
  const [stop, space] = [t('diary.prose.stop'), t('diary.prose.space')];
  const close = (sentence) => (ENDED.test(sentence.slice(-2)) ? sentence : sentence + stop);
  const runs = findRuns(segmentDay(day, nowSec));
  const shownRuns = shownOf(runs, unfoldings);
  const scenes = tellScenes(shownRuns, day, format);

  function tellRun(run, index) {
    const [first, last] = [run[0], run.at(-1)];
    const { title: name, color } = categories[first.block.categoryId];
    const { from, to } = format.ends({ startSec: first.startSec, endSec: last.isGrowing ? null : last.endSec });
    const notes = run.map(({ block }) => block.note).filter(Boolean);
    const sentences = [...tellTimes(run, day, format), scenes[index], tellMoney(run, day, format)]
      .filter(Boolean)
      .map(close);
    return {
      id: first.block.id,
      color,
      lead: close(t(last.isGrowing ? 'diary.prose.liveLead' : 'diary.prose.lead', { from, to, name })),
      notes,
      // After notes it begins a line. Otherwise it runs on from the lead.
      rest: (notes.length ? sentences : ['', ...sentences]).join(space),
    };
  }

  const segments = runs.flat();
  const blocks = segments.map((segment) => segment.block);
  const felt = segments.map(({ block, startSec, endSec }) => ({
    emotion: block.emotion,
    seconds: Math.min(endSec, nowSec) - startSec,
  }));
  return {
    date: day.date,
    emotion: meanEmotion(felt),
    paragraphs: shownRuns.map(tellRun),
    untold: runs.length - shownRuns.length,
    links: DIARY_LINK_KINDS.flatMap((kind) => linkedNames(blocks, kind, day.names)),
    photos: blocks.flatMap((block) => block.photos),
  };
}

export const paragraphText = ({ lead, notes, rest }) =>
  notes.length ? [lead, ...notes, rest].filter(Boolean).join('\n') : lead + rest;

export const diaryText = ({ paragraphs }) => paragraphs.map(paragraphText).join('\n\n');

/** An addendum that is already `stored` past the limit, as release 1.0.0 allowed, may change but not grow. */
export function checkAddendum(text, stored) {
  const limit = TEXT_LIMITS.addendum;
  if (!exceedsLimit(text, limit) || (text.length <= stored.length && exceedsLimit(stored, limit))) return;
  throw new Refusal('diary.addendum.tooLong', { limit });
}

const isLeapYear = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

/** In a year without a 29 February, the 28th stands for it, in both directions. */
function matchingDays(date, year) {
  const monthAndDay = date.slice(5);
  if (monthAndDay === '02-29' && !isLeapYear(year)) return ['02-28'];
  const standsForBoth = monthAndDay === '02-28' && !isLeapYear(Number(date.slice(0, 4)));
  return standsForBoth && isLeapYear(year) ? ['02-29', '02-28'] : [monthAndDay];
}

/** The same date in each earlier year back to `firstYear`, the latest first, as { date, years }. */
export function earlierYears(date, firstYear) {
  const thisYear = Number(date.slice(0, 4));
  return Array.from({ length: thisYear - firstYear }, (_, index) => index + 1).flatMap((years) =>
    matchingDays(date, thisYear - years).map((day) => ({ date: `${thisYear - years}-${day}`, years })),
  );
}

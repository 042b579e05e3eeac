import { selectFirstStart } from '../db/blocks';
import { selectCategories } from '../db/categories';
import { selectProfile } from '../db/profile';
import { selectEmotionBlocks, selectMeanEmotions, selectMoneyGroups, selectSums } from '../db/review';
import { byCategory, byLabel, byPeriod } from '../domain/breakdown';
import { likeForLike } from '../domain/comparison';
import { addDays, listDates } from '../domain/dates';
import { indexById } from '../domain/ids';
import { POINT_LEVELS, splitPeriod } from '../domain/periods';
import { RANKED_KINDS, peaksAndValleys, rankBy, sumUpTree, weeklyPoints } from '../domain/review';
import { toSlices } from '../domain/slices';
import { sumOf } from '../domain/spans';
import { dayStartSec, spanOfDates } from '../domain/zones';
import { momentOf } from './environment';

// A point's `at` is its place in the period, from 0 to 1.
async function blockPoints(sql, span) {
  const blocks = await selectEmotionBlocks(sql, span);
  const categories = indexById(await selectCategories(sql));
  return blocks
    .filter(({ seconds }) => seconds > 0)
    .map(({ fromSec, seconds, categoryId, emotion }) => ({
      at: (fromSec + seconds / 2 - span.startSec) / (span.endSec - span.startSec),
      value: emotion,
      fromSec,
      category: categories[categoryId].title,
    }));
}

async function dayPoints(sql, { first, last }, { nowSec, zone }) {
  const dates = listDates(first, last);
  const edges = [...dates, addDays(last, 1)].map((date) => dayStartSec(date, zone));
  const spans = dates.map((_, index) => ({ startSec: edges[index], endSec: edges[index + 1] }));
  const means = await selectMeanEmotions(sql, spans, nowSec);
  return dates.map((date, index) => ({ at: (index + 0.5) / dates.length, value: means[index], date }));
}

const SUMS_OF_KIND = { category: ['categories'], tag: ['tagged', 'tags'] };

/** A `name` tells an entry from all others. One under a parent also has a `shortName`. */
async function selectRanking(sql, kind, sums) {
  function rankTree(records, fullName, groups) {
    const named = records.map((record) => ({ ...record, shortName: record.name, name: record[fullName] }));
    return rankBy('seconds', sumUpTree('seconds', named, groups));
  }
  if (kind === 'category') return rankTree(await selectCategories(sql), 'title', sums.categories);
  if (kind === 'tag') return rankTree(sums.tags, 'path', sums.tagged);
  return rankBy(
    'seconds',
    sums.named.filter((entry) => entry.kind === kind),
  );
}

/** A quarter's or a year's days are too many for a line, which then runs through `weeks`. */
async function selectEmotion(sql, period, span, moment) {
  const points = await (period.level === 'day' ? blockPoints(sql, span) : dayPoints(sql, period, moment));
  const isLong = period.level === 'quarter' || period.level === 'year';
  const weeks = isLong ? weeklyPoints(points, period, (await selectProfile(sql)).weekStart) : null;
  return { points, weeks, ...peaksAndValleys(points) };
}

/** What Review shows of a period at `nowSec`. The donut's `slices` are of top-level categories, so none overlap. */
export const loadReview = (env, period) =>
  env.db.read(async (sql) => {
    const moment = momentOf(env);
    const { nowSec } = moment;
    const span = spanOfDates(period.first, period.last, moment.zone);
    const soFar = { ...span, nowSec };
    const params = { ...soFar, ...period, kinds: ['person', 'place', 'item'] };
    const sums = await selectSums(sql, ['categories', 'tagged', 'tags', 'named', 'money'], params);
    const rankings = {};
    for (const kind of RANKED_KINDS) rankings[kind] = await selectRanking(sql, kind, sums);
    const slices = toSlices(rankings.category.filter(({ depth }) => depth === 0));
    const recordedSec = sumOf(slices, ({ seconds }) => seconds);
    return {
      period,
      span,
      nowSec,
      recordedSec,
      unrecordedSec: Math.max(0, Math.min(span.endSec, nowSec) - span.startSec - recordedSec),
      slices,
      rankings,
      stretches: likeForLike(period, await selectFirstStart(sql), moment),
      emotion: await selectEmotion(sql, period, soFar, moment),
      money: sums.money,
    };
  });

/** The `seconds` by id of one kind in a review's earlier stretch. Null without one. */
export const loadEarlierSeconds = (env, kind, stretch) =>
  env.db.read(async (sql) => {
    if (!stretch) return null;
    const { startSec, endSec } = stretch;
    const params = { startSec, endSec, nowSec: env.clock.nowSec(), kinds: [kind] };
    const ranking = await selectRanking(sql, kind, await selectSums(sql, SUMS_OF_KIND[kind] ?? ['named'], params));
    return { kind, startSec, seconds: Object.fromEntries(ranking.map(({ id, seconds }) => [id, seconds])) };
  });

/** One of a review's `money` totals by `category` and by `label`, and its `trend` through a period longer than a day. */
export const loadMoneyBreakdown = (env, period, { currency, direction }) =>
  env.db.read(async (sql) => {
    const { categories, labels, dates } = await selectMoneyGroups(sql, period, { currency, direction });
    const partLevel = POINT_LEVELS[period.level];
    const parts = partLevel ? splitPeriod(period, partLevel, (await selectProfile(sql)).weekStart) : [];
    return {
      period,
      currency,
      direction,
      category: byCategory(categories, await selectCategories(sql)),
      label: byLabel(labels),
      trend: byPeriod(dates, parts),
    };
  });

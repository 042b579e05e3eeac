import { selectCategories } from '../db/categories';
import {
  selectCategoryGroups,
  selectEmotionBlocks,
  selectMeanEmotions,
  selectMoneyTotals,
  selectNamedSeconds,
  selectTagGroups,
} from '../db/review';
import { selectRecords } from '../db/rows';
import { addDays, listDates } from '../domain/dates';
import { indexById } from '../domain/ids';
import { peaksAndValleys, rankByTime, rankTree } from '../domain/review';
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

async function selectRankings(sql, span) {
  const named = await selectNamedSeconds(sql, span);
  const ofKind = (kind) => named.filter((entry) => entry.kind === kind).map((entry) => ({ ...entry, ids: [entry.id] }));
  const categories = (await selectCategories(sql)).map((category) => ({ ...category, name: category.title }));
  const tags = (await selectRecords(sql, 'tags')).map((tag) => ({ ...tag, name: tag.path }));
  return {
    category: rankTree(categories, await selectCategoryGroups(sql, span)),
    tag: rankTree(tags, await selectTagGroups(sql, span)),
    person: rankByTime(ofKind('person')),
    place: rankByTime(ofKind('place')),
  };
}

/** All that Review shows of a period. The donut's `slices` are the top-level categories, so none overlap. */
export const loadReview = (env, period) =>
  env.db.read(async (sql) => {
    const moment = momentOf(env);
    const span = spanOfDates(period.first, period.last, moment.zone);
    const soFar = { ...span, nowSec: moment.nowSec };
    const rankings = await selectRankings(sql, soFar);
    const slices = rankings.category.filter(({ parentId }) => parentId === null);
    const recordedSec = sumOf(slices, ({ seconds }) => seconds);
    const points = await (period.level === 'day' ? blockPoints(sql, soFar) : dayPoints(sql, period, moment));
    return {
      period,
      span,
      recordedSec,
      unrecordedSec: Math.max(0, Math.min(span.endSec, moment.nowSec) - span.startSec - recordedSec),
      slices,
      rankings,
      emotion: { points, ...peaksAndValleys(points) },
      money: await selectMoneyTotals(sql, period),
    };
  });

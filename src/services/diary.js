import { selectFirstStart } from '../db/blocks';
import { selectCategories } from '../db/categories';
import { selectDiaryPage, selectGlimpses, upsertAddendum, upsertGeneratedText } from '../db/diary';
import { MINUTE_SEC } from '../domain/dates';
import { checkAddendum, composeDiary, diaryText, earlierYears } from '../domain/diary';
import { inWords } from '../domain/diaryProse';
import { indexById } from '../domain/ids';
import { withoutNul } from '../domain/text';
import { dateAt, spanOfDay } from '../domain/zones';
import { writeStep } from './history';
import { selectWholeDay } from './ledgerReads';

/** What `selectComposedPage` needs and is the same for every day. */
export async function selectDiarySetting(sql, env, format) {
  const categories = indexById(await selectCategories(sql));
  return { categories, nowSec: env.clock.nowSec(), zone: env.clock.zone(), format };
}

/** A page composed from the current records, with its `addendum`. `isStored` says that the stored text matches. */
export async function selectComposedPage(sql, date, setting) {
  const page = composeDiary(await selectWholeDay(sql, date, setting.zone), setting);
  const { addendum, generatedText } = await selectDiaryPage(sql, date);
  const text = diaryText(page);
  return { ...page, addendum, isStored: page.untold ? generatedText.startsWith(text) : generatedText === text };
}

async function selectOnThisDay(sql, date, { categories, nowSec, zone, format }) {
  const firstSec = await selectFirstStart(sql);
  if (firstSec === null) return [];
  // The live block has no end, but has not reached the days to come.
  const today = dateAt(nowSec, zone);
  const days = earlierYears(date, parseInt(dateAt(firstSec, zone), 10)).filter((day) => day.date <= today);
  if (!days.length) return [];
  const spans = days.map((day) => ({ ...day, ...spanOfDay(day.date, zone) }));
  const mostly = (ids) =>
    format.t('diary.onThisDay.mostly', {
      names: inWords(
        ids.map((id) => categories[id].name),
        format,
      ),
    });
  return (await selectGlimpses(sql, spans, nowSec)).map(({ index, line, categoryIds, photo }) => ({
    ...days[index],
    line: line?.replace(/\s+/g, ' ') ?? mostly(categoryIds),
    photo,
  }));
}

/** The page, and as `onThisDay` the same date in those earlier years that have blocks: { date, years, line, photo }. */
export const loadDiary = (env, date, format, unfoldings) =>
  env.db.read(async (sql) => {
    const setting = { ...(await selectDiarySetting(sql, env, format)), unfoldings };
    return { ...(await selectComposedPage(sql, date, setting)), onThisDay: await selectOnThisDay(sql, date, setting) };
  });

/** Stores a day's page, composed afresh so that no edit can fall between. Every step deletes the stored pages. */
export const saveDiaryText = (env, date, format) =>
  env.db.write(async (sql) => {
    const setting = await selectDiarySetting(sql, env, format);
    const text = diaryText(await selectComposedPage(sql, date, setting));
    await upsertGeneratedText(sql, { date, text, nowSec: setting.nowSec });
  });

const SITTING_SEC = 10 * MINUTE_SEC;
// More than a corrected word or two.
const LARGE_CUT = 20;

/** Resolves to the step, with the `addendum` as stored: untrimmed, since it is saved in mid-sentence. */
export function saveAddendum(env, date, typed) {
  const addendum = withoutNul(typed);
  // A sitting's many saves are one step. A large cut begins another, so that Undo brings the words back.
  async function replacesLast(sql, { kind, about, takenSec }) {
    if (kind !== 'addendum' || about.date !== date || env.clock.nowSec() - takenSec > SITTING_SEC) return false;
    return addendum.length > (await selectDiaryPage(sql, date)).addendum.length - LARGE_CUT;
  }
  async function write(sql) {
    checkAddendum(addendum, (await selectDiaryPage(sql, date)).addendum);
    await upsertAddendum(sql, { date, addendum });
    return { kind: 'addendum', about: { date }, addendum };
  }
  return writeStep(env, write, { replacesLast });
}

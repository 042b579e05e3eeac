import { selectFirstStart } from '../db/blocks';
import { selectDiaryPage, selectSpansWithBlocks, upsertAddendum, upsertGeneratedText } from '../db/diary';
import { selectRecords } from '../db/rows';
import { composeDiary, diaryText, earlierYears } from '../domain/diary';
import { indexById } from '../domain/ids';
import { withoutNul } from '../domain/text';
import { dateAt, spanOfDay } from '../domain/zones';
import { readDay } from './ledgerReads';

/** What `readDiaryPage` needs and is the same for every day. */
export async function readDiarySetting(sql, env, format) {
  const categories = indexById(await selectRecords(sql, 'categories'));
  return { categories, nowSec: env.clock.nowSec(), zone: env.clock.zone(), format };
}

/** A page composed from the current records, with its `addendum`. `isStored` says that the stored text matches. */
export async function readDiaryPage(sql, date, setting) {
  const page = composeDiary(await readDay(sql, date, setting.zone), setting);
  const stored = await selectDiaryPage(sql, date);
  return { ...page, addendum: stored?.addendum ?? '', isStored: diaryText(page) === (stored?.generatedText ?? '') };
}

async function readOnThisDay(sql, date, { nowSec, zone }) {
  const firstSec = await selectFirstStart(sql);
  if (firstSec === null) return [];
  // The live block has no end, but has not reached the days to come.
  const today = dateAt(nowSec, zone);
  const days = earlierYears(date, parseInt(dateAt(firstSec, zone), 10)).filter((day) => day.date <= today);
  const spans = days.map((day) => spanOfDay(day.date, zone));
  return (await selectSpansWithBlocks(sql, spans)).map((index) => days[index]);
}

/** The page, and as `onThisDay` the same date in those earlier years that have blocks: { date, years }. */
export const loadDiary = (env, date, format) =>
  env.db.read(async (sql) => {
    const setting = await readDiarySetting(sql, env, format);
    return { ...(await readDiaryPage(sql, date, setting)), onThisDay: await readOnThisDay(sql, date, setting) };
  });

/** Stores a composed page's text, and leaves its addendum alone. */
export const storeDiaryText = (env, page) =>
  env.db.write((sql) =>
    upsertGeneratedText(sql, { date: page.date, text: diaryText(page), nowSec: env.clock.nowSec() }),
  );

/** Resolves to the text as stored: untrimmed and unlimited, since it is saved in the middle of typing. */
export async function saveAddendum(env, date, typed) {
  const addendum = withoutNul(typed);
  await env.db.write((sql) => upsertAddendum(sql, { date, addendum }));
  return addendum;
}

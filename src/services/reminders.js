import { selectBlocksInSpan, selectLastBlock } from '../db/blocks';
import { selectCategories } from '../db/categories';
import { selectEpisodes, selectUnattendedBlocks } from '../db/habits';
import { selectProfile } from '../db/profile';
import { lengthLimits } from '../domain/habits/lengths';
import { usualNights } from '../domain/habits/night';
import { Refusal } from '../domain/refusal';
import { describeEvening, listEvenings } from '../domain/reminders/evening';
import { describeItemReminder } from '../domain/reminders/items';
import { planNotifications } from '../domain/reminders/schedule';
import { describeStillGoing, listStillGoing } from '../domain/reminders/stillGoing';
import { isLive } from '../domain/spans';
import { dateAt, spanOfDay } from '../domain/zones';
import { momentOf } from './environment';
import { writeStep } from './history';
import { applyStart } from './ledgerEdits';
import { loadItemReminders } from './upkeepPlans';

/**
 * Each kind of reminder is a line here, with a `title` and `discreet` wording under `reminders.kinds`.
 *   load(env, situation)         its reminders, each with an `id` and the `sec` or `date` at which it is due
 *   describe(reminder, format)   { title, body, target }, where a `target` of { href } is the page that a tap opens
 * Quiet hours, the lock and the keeper's choice of kinds are seen to for all of them.
 */
const SOURCES = {
  still: { load: (env, situation) => listStillGoing(situation), describe: describeStillGoing },
  evening: { load: (env, situation) => listEvenings(situation), describe: describeEvening },
  item: { load: loadItemReminders, describe: describeItemReminder },
};

export const REMINDER_KINDS = Object.keys(SOURCES);

/** See `domain/reminders/quietHours.js`. */
export const loadSituation = (env) =>
  env.db.read(async (sql) => {
    const { nowSec, zone } = momentOf(env);
    const episodes = await selectEpisodes(sql);
    const live = (await selectUnattendedBlocks(sql, nowSec)).find(isLive);
    return {
      nowSec,
      zone,
      episodes,
      nights: usualNights(episodes),
      live: live ? { ...live, ...lengthLimits(episodes, live, live.vouchedSec) } : null,
      blocks: await selectBlocksInSpan(sql, spanOfDay(dateAt(nowSec, zone), zone)),
      categories: await selectCategories(sql),
    };
  });

/** All that the phone should have scheduled, as the ledger stands. */
export async function loadNotifications(env, format) {
  const profile = await env.db.read(selectProfile);
  if (profile?.reminders !== 'on') return [];
  const situation = await loadSituation(env);
  const listed = [];
  for (const [kind, { load, describe }] of Object.entries(SOURCES)) {
    if (profile.mutedReminders.includes(kind)) continue;
    for (const reminder of await load(env, situation)) listed.push({ kind, reminder, describe });
  }
  return planNotifications(listed, situation, { format, isDiscreet: profile.isLockEnabled });
}

/** Starts a block as `startBlock` does, but only while the block that was asked about is still the live one. */
export const startAfter = (env, { blockId, ...options }) =>
  writeStep(env, async (sql, moment) => {
    const last = await selectLastBlock(sql);
    if (last?.id !== blockId || !isLive(last)) throw new Refusal('reminders.outdated');
    return applyStart(sql, moment, options);
  });

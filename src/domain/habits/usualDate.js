// Which recorded day a gap is drafted from: the most typical of those like it. A real day, unlike an average of
// several, keeps its short blocks and their order.
import { DAY_SEC, HOUR_SEC, MINUTE_SEC, dateToWallSec, wallSecToDate } from '../dates';
import { sumOf } from '../spans';
import { isWeekend } from './episodes';

const SLOT_SEC = 15 * MINUTE_SEC;
const SLOTS = DAY_SEC / SLOT_SEC;
// A block this long was left running.
const LONGEST_SEC = 16 * HOUR_SEC;
// A day is passed over if it holds less of the gap's hours than this share of what the fullest does.
const FULL_ENOUGH = 0.8;
const RECORDED_WEIGHT = 2;

/** By the wall second of each midnight, the category in each of that day's slots. */
function profilesOf(episodes) {
  const profiles = new Map();
  for (const { wallSec, startSec, endSec, categoryId } of episodes) {
    if (endSec === null || endSec - startSec > LONGEST_SEC) continue;
    const endSlot = Math.round((wallSec + endSec - startSec) / SLOT_SEC);
    for (let slot = Math.round(wallSec / SLOT_SEC); slot < endSlot; slot++) {
      const midnightSec = Math.floor(slot / SLOTS) * DAY_SEC;
      if (!profiles.has(midnightSec)) profiles.set(midnightSec, []);
      profiles.get(midnightSec)[slot - midnightSec / SLOT_SEC] = categoryId;
    }
  }
  return profiles;
}

const agreement = (a, b) => a.filter((categoryId, slot) => categoryId === b[slot]).length;

/** `gap` is the { startSec, endSec } to draft, in seconds on the clock since midnight. Null if no day has anything there. */
export function chooseUsualDate(episodes, date, gap) {
  const wantedSec = dateToWallSec(date);
  const profiles = profilesOf(episodes);
  const recorded = profiles.get(wantedSec) ?? [];
  const heldBy = (profile) =>
    profile.slice(Math.floor(gap.startSec / SLOT_SEC), Math.ceil(gap.endSec / SLOT_SEC)).filter(Boolean).length;
  const days = [...profiles]
    .filter(([midnightSec]) => midnightSec !== wantedSec)
    .map(([midnightSec, profile]) => ({ midnightSec, profile, held: heldBy(profile) }));
  const mostHeld = Math.max(1, ...days.map(({ held }) => held));

  const full = days.filter(({ held }) => held >= mostHeld * FULL_ENOUGH);
  const sameKind = full.filter(({ midnightSec }) => isWeekend(midnightSec) === isWeekend(wantedSec));
  const sameWeekday = full.filter(({ midnightSec }) => (wantedSec - midnightSec) % (7 * DAY_SEC) === 0);
  const candidates = [sameWeekday, sameKind, full].find((list) => list.length);
  if (!candidates) return null;

  // Two Wednesdays are equally like each other, so the other days of their kind decide.
  const peers = [...sameKind, ...candidates];
  const scoreOf = ({ profile }) =>
    sumOf(peers, (peer) => agreement(profile, peer.profile)) / peers.length +
    RECORDED_WEIGHT * agreement(recorded, profile);
  const scored = candidates.map((day) => ({ ...day, score: scoreOf(day) }));
  const [best] = scored.sort((a, b) => b.score - a.score || b.midnightSec - a.midnightSec);
  return wallSecToDate(best.midnightSec);
}

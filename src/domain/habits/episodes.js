// An episode is a recent block as habits see it. Hours are those that the clock showed, so that habits outlast a clock
// change and travel with a flight.
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '../dates';
import { wallSecAt } from '../zones';

// Over a longer gap, one block no longer leads to the next.
const FOLLOWS_SEC = 30 * MINUTE_SEC;
const HALF_LIFE_SEC = 30 * DAY_SEC;
const DAY_WEIGHTS = { sameWeekday: 6, sameKind: 5, other: 1 };

// The epoch began on a Thursday.
const weekdayOf = (wallSec) => (Math.floor(wallSec / DAY_SEC) + 4) % 7;

export const isWeekend = (wallSec) => weekdayOf(wallSec) % 6 === 0;

/** How far the clock moves from one wall second to the other, by the shorter way round. */
export const clockShift = (fromSec, toSec) => toSec - fromSec - Math.round((toSec - fromSec) / DAY_SEC) * DAY_SEC;

export const leadsTo = (episode, startSec) => startSec - (episode.endSec ?? startSec) <= FOLLOWS_SEC;

/** From rows of [startSec, endSec, zone, categoryId], in time order. `previous` is the episode that led to one. */
export function toEpisodes(rows) {
  let last = null;
  return rows.map(([startSec, endSec, zone, categoryId]) => {
    const previous = last && leadsTo(last, startSec) ? last : null;
    last = { startSec, endSec, categoryId, wallSec: wallSecAt(startSec, zone), previous };
    return last;
  });
}

/** From 1 down towards 0: a half when the clock times are `reachSec` apart. */
export const nearness = (apartSec, reachSec = HOUR_SEC) => 1 / (1 + (apartSec / reachSec) ** 2);

/** How much an episode says about the day of `wallSec`: more if that is the same kind of day, and if it is recent. */
export function dayLikeness(episode, wallSec) {
  const isSameWeekday = weekdayOf(episode.wallSec) === weekdayOf(wallSec);
  const kind = isSameWeekday ? 'sameWeekday' : isWeekend(episode.wallSec) === isWeekend(wallSec) ? 'sameKind' : 'other';
  return DAY_WEIGHTS[kind] / (1 + Math.abs(wallSec - episode.wallSec) / HALF_LIFE_SEC);
}

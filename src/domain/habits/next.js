// What is likely to come next. Each past episode votes for its category, more loudly the more its occasion was like this one.
import { DAY_SEC } from '../dates';
import { wallSecAt } from '../zones';
import { clockShift, dayLikeness, leadsTo, nearness } from './episodes';

const VOTES = { afterSame: 12, afterSameTwo: 3, tooLong: 0.2, repeat: 0.05 };

function timeLikeness(episode, wallSec, isAfterGap) {
  const sinceStartSec = clockShift(episode.wallSec, wallSec);
  // With nothing before it, the time may be the middle of something, as midnight is of sleep.
  const wasGoingOn = isAfterGap && sinceStartSec > 0 && sinceStartSec < episode.endSec - episode.startSec;
  return wasGoingOn ? 1 : nearness(sinceStartSec);
}

/**
 * How likely each category is to begin at `atSec`, by id. Only the order of the figures means anything.
 * `roomSec` is how long it can last.
 */
export function scoreNext(episodes, { atSec, zone, roomSec = Infinity }) {
  const wallSec = wallSecAt(atSec, zone);
  const before = episodes.findLast((episode) => episode.startSec <= atSec);
  // A block that ends on the stroke of midnight was only cut off there.
  const last = before && leadsTo(before, atSec) && wallSec % DAY_SEC !== 0 ? before : null;
  const scores = {};
  for (const episode of episodes) {
    const { categoryId, previous, startSec, endSec } = episode;
    let vote = timeLikeness(episode, wallSec, !last) * dayLikeness(episode, wallSec);
    if (last && previous?.categoryId === last.categoryId) {
      vote *= VOTES.afterSame;
      if (last.previous && previous.previous?.categoryId === last.previous.categoryId) vote *= VOTES.afterSameTwo;
    } else if (categoryId === last?.categoryId) vote *= VOTES.repeat;
    if (endSec - startSec > 4 * roomSec) vote *= VOTES.tooLong;
    scores[categoryId] = (scores[categoryId] ?? 0) + vote;
  }
  return scores;
}

/** The ids of `scoreNext`, the likeliest first. */
export const rankScores = (scores) => Object.keys(scores).sort((a, b) => scores[b] - scores[a]);

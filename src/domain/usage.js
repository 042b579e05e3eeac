import { endSoFar, isLive, lengthSoFar, secondsWithin } from './spans';

/**
 * A linked thing's use up to now, from the seconds of its ended blocks and the span of its `last` block.
 * `lastSec` is the last second of use, so that a block ending at midnight counts for the day before.
 */
export function usageSoFar({ endedSec, last }, nowSec) {
  if (!last) return { seconds: 0, lastSec: null, isInUse: false };
  const isInUse = isLive(last);
  return {
    seconds: endedSec + (isInUse ? lengthSoFar(last, nowSec) : 0),
    lastSec: endSoFar(last, nowSec) - (isInUse ? 0 : 1),
    isInUse,
  };
}

/** A list's time up to now, from its totals. */
export const listedSeconds = ({ endedSec, liveStartSec, span }, nowSec) =>
  endedSec + (liveStartSec === null ? 0 : secondsWithin({ startSec: liveStartSec, endSec: null }, span, nowSec));

// How long a block is likely to last, from the episodes of its category that began at about the same hour.
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '../dates';
import { endSoFar, sumOf } from '../spans';
import { wallSecAt } from '../zones';
import { clockShift, dayLikeness, nearness } from './episodes';

export const ROUND_SEC = 5 * MINUTE_SEC;
// With one episode to go by, something this long is taken to end by the clock, as sleep does.
const BY_THE_CLOCK_SEC = 3 * HOUR_SEC;
// A category with no past is given this long before it is asked about.
const UNKNOWN_LENGTH_SEC = 12 * HOUR_SEC;
const LONG_SHARE = 0.8;
// With fewer episodes than this, a usual length is a guess, and only a really long block is called overlong.
const SURE = { count: 3, orLengthSec: 3 * HOUR_SEC };

export const roundToStep = (sec) => Math.round(sec / ROUND_SEC) * ROUND_SEC;

/** Each has its `lengthSec`, how much later on the clock this block began (`shiftSec`), and a `weight`. */
function precedentsOf(episodes, { categoryId, startSec, zone }) {
  const wallSec = wallSecAt(startSec, zone);
  const precedents = [];
  for (const episode of episodes) {
    if (episode.categoryId !== categoryId || episode.endSec === null || episode.startSec === startSec) continue;
    const lengthSec = episode.endSec - episode.startSec;
    // Slips and blocks that were left running are no habit.
    if (lengthSec < MINUTE_SEC || lengthSec >= DAY_SEC) continue;
    const shiftSec = clockShift(episode.wallSec, wallSec);
    precedents.push({ lengthSec, shiftSec, weight: nearness(shiftSec) * dayLikeness(episode, wallSec) });
  }
  return precedents;
}

/** The value that `share` of the weight lies at or below. */
function quantile(precedents, valueOf, share = 0.5) {
  let left = sumOf(precedents, ({ weight }) => weight) * share;
  const sorted = precedents.map((precedent) => [valueOf(precedent), precedent.weight]).sort((a, b) => a[0] - b[0]);
  return (sorted.find(([, weight]) => (left -= weight) <= 0) ?? sorted.at(-1))[0];
}

function medianAndSpread(precedents, valueOf) {
  const median = quantile(precedents, valueOf);
  return {
    median,
    spread: sumOf(precedents, (one) => one.weight * Math.min(HOUR_SEC, Math.abs(valueOf(one) - median))),
  };
}

/** Some things take their time whenever they begin, and others end by the clock: whichever has varied less. */
function likelyLength(precedents) {
  const byLength = medianAndSpread(precedents, ({ lengthSec }) => lengthSec);
  const byClock = medianAndSpread(precedents, ({ lengthSec, shiftSec }) => lengthSec - shiftSec);
  const isByClock =
    byClock.spread === byLength.spread ? byLength.median >= BY_THE_CLOCK_SEC : byClock.spread < byLength.spread;
  const isCredible = byClock.median > byLength.median / 4 && byClock.median < byLength.median * 2;
  return isByClock && isCredible ? byClock.median : byLength.median;
}

/** The round time at which a block ({ categoryId, startSec, zone }) is likely to end, or null if nothing says. */
export function likelyEnd(episodes, block) {
  const precedents = precedentsOf(episodes, block);
  if (!precedents.length) return null;
  return roundToStep(block.startSec + Math.max(likelyLength(precedents), ROUND_SEC));
}

/** The same inside a gap that ends at `limitSec`. A remainder too small to be a block of its own is taken in. */
export function likelyEndWithin(episodes, block, limitSec) {
  const endSec = likelyEnd(episodes, block) ?? limitSec;
  const slackSec = Math.min(Math.max((endSec - block.startSec) / 2, 2 * ROUND_SEC), HOUR_SEC / 2);
  return endSec + slackSec >= limitSec ? limitSec : endSec;
}

/**
 * When a block that is still running has outlasted its usual length (`lateSec`), and when it has far outlasted it
 * (`overlongSec`). If the keeper said at `vouchedSec` that it was still going on, that counts as usual.
 */
export function lengthLimits(episodes, block, vouchedSec = block.startSec) {
  const precedents = precedentsOf(episodes, block);
  const longSec = precedents.length
    ? quantile(precedents, ({ lengthSec }) => lengthSec, LONG_SHARE)
    : UNKNOWN_LENGTH_SEC;
  const lengthSec = Math.max(longSec, vouchedSec - block.startSec);
  const after = (marginSec) => block.startSec + lengthSec + Math.round(marginSec);
  return {
    lateSec: after(Math.max(lengthSec / 4, HOUR_SEC / 3)),
    overlongSec: after(
      Math.max(lengthSec / 2, HOUR_SEC, precedents.length < SURE.count ? SURE.orLengthSec - lengthSec : 0),
    ),
  };
}

/** For a block that carries its `lengthLimits`. */
export const isOverlong = (block, nowSec) => endSoFar(block, nowSec) > block.overlongSec;

import { MINUTE_SEC } from './dates';
import { endSoFar, isLive, sumOf } from './spans';

/**
 * A day as consecutive segments, { startSec, endSec, block }, cut to the day's edges. A gap's block is null.
 * Gaps stop at now, since what has not happened yet is not unrecorded.
 */
export function segmentDay({ startSec, endSec, blocks }, nowSec) {
  const segments = [];
  let cursor = startSec;
  const addGapUntil = (sec) => {
    const gapEnd = Math.min(sec, nowSec);
    if (gapEnd > cursor) segments.push({ startSec: cursor, endSec: gapEnd, block: null });
  };
  for (const block of blocks) {
    const blockEnd = endSoFar(block, nowSec);
    if (blockEnd < startSec) continue;
    addGapUntil(block.startSec);
    cursor = Math.min(blockEnd, endSec);
    segments.push({
      startSec: Math.max(block.startSec, startSec),
      endSec: cursor,
      block,
      fromEarlierDay: block.startSec < startSec,
      intoLaterDay: blockEnd > endSec,
      isGrowing: isLive(block) && blockEnd < endSec,
    });
  }
  addGapUntil(endSec);
  return segments;
}

export const segmentLength = (segment) => segment.endSec - segment.startSec;

/** The seconds since Stop are not yet worth calling a gap. */
export const withoutFreshGap = (segments, nowSec) =>
  segments.filter((segment) => segment.block || segment.endSec !== nowSec || segmentLength(segment) >= MINUTE_SEC);

export function summariseDay(segments, nowSec) {
  const gaps = segments.filter((segment) => !segment.block);
  const unrecordedSec = sumOf(gaps, segmentLength);
  // A clock that was ahead leaves blocks in time that has not come.
  const soFar = ({ startSec, endSec }) => Math.max(0, Math.min(endSec, nowSec) - startSec);
  return {
    recordedSec: sumOf(segments, soFar) - unrecordedSec,
    unrecordedSec,
    gaps: withoutFreshGap(gaps, nowSec),
  };
}

// Fewer slivers in a row than this are a few slips, which are better seen as they are.
const LEAST_CROWD = 8;

/**
 * Gathers runs of segments shorter than `sliverSec` into pieces of a quarter to a whole `crowdSec`. Such a piece has no
 * block, and its segments as its `crowd`.
 */
export function withCrowds(segments, { sliverSec, crowdSec }) {
  const pieces = [];
  let run = [];
  function endRun() {
    if (run.length < LEAST_CROWD || sumOf(run, segmentLength) < crowdSec / 4) pieces.push(...run);
    else pieces.push({ startSec: run[0].startSec, endSec: run.at(-1).endSec, crowd: run });
    run = [];
  }
  for (const segment of segments) {
    const isSliver = segmentLength(segment) < sliverSec && !segment.isGrowing && !segment.block?.isDraft;
    if (!isSliver || segment.endSec - run[0]?.startSec > crowdSec) endRun();
    (isSliver ? run : pieces).push(segment);
  }
  endRun();
  return pieces;
}

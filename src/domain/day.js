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

// From the times that a row shows to its span. Its `start` and `end` are moments, as in `timeText.js`.
import { DAY_SEC } from '../dates';
import { instantsAtWall, offsetAt } from '../zones';

/** A skipped time moves forward by the jump. A repeated one is the earlier, unless that lies before `notBeforeSec`. */
function instantAt(wallSec, offsetSec, zone, notBeforeSec = -Infinity) {
  if (offsetSec !== null) return wallSec - offsetSec;
  const instants = instantsAtWall(wallSec, zone);
  if (!instants.length) return wallSec - offsetAt(wallSec - DAY_SEC, zone);
  return instants[0] < notBeforeSec ? instants.at(-1) : instants[0];
}

/**
 * Gives a row its `startSec` and `endSec`. `daySec` and `endDaySec` are the midnights of its dates as wall seconds, and
 * the second is null for an end with no date. `offsets` are those that the sheet gives for each end, or nulls.
 */
export function placeRow(row, { daySec, endDaySec, durationSec, offsets }, zone) {
  const { start, end } = row;
  const startOffset = start.offsetSec ?? offsets[0];
  row.needsZone = startOffset === null;
  row.wallSec = daySec + start.clockSec;
  row.startSec = instantAt(row.wallSec, startOffset, zone);
  if (!end) {
    row.endSec = row.startSec + durationSec;
    return;
  }
  const isNextDay = endDaySec === null && end.clockSec < start.clockSec;
  const endWallSec = (endDaySec ?? daySec) + (isNextDay ? DAY_SEC : 0) + end.clockSec;
  const endOffset = end.offsetSec ?? offsets[1] ?? (end.date ? null : startOffset);
  row.endSec = instantAt(endWallSec, endOffset, zone, row.startSec);
}

/** Why a placed row is no block, if it is none. */
export function faultOfSpan({ startSec, endSec }, nowSec) {
  if (endSec === startSec) return 'empty';
  if (endSec < startSec) return 'backwards';
  return startSec >= nowSec ? 'future' : null;
}

// Drafting a day's gaps after another day. A drafted piece is { categoryId, startSec, endSec } and nothing more.
import { HOUR_SEC, dateToWallSec } from '../dates';
import { segmentDay, segmentLength } from '../day';
import { clampTo } from '../spans';
import { offsetAt, wallSecAt } from '../zones';
import { ROUND_SEC, roundToStep } from './lengths';

// A recorded block this near to a usual one of its category, and at least half as long, is that one.
const SAME_BLOCK_SEC = 1.5 * HOUR_SEC;
const SLIVER_SEC = 2 * ROUND_SEC;

/** The source day's blocks at the same round clock times on the `day`. */
function carryOver(source, day, nowSec) {
  const shiftSec = dateToWallSec(day.date) - dateToWallSec(source.date);
  function carry(sec) {
    if (sec >= source.endSec) return day.endSec;
    const wallSec = roundToStep(wallSecAt(sec, day.zone) + shiftSec);
    return clampTo(wallSec - offsetAt(wallSec - offsetAt(wallSec, day.zone), day.zone), day.startSec, day.endSec);
  }
  // The clock can go back within either day, and pieces must not.
  let reachedSec = day.startSec;
  const onward = (sec) => (reachedSec = Math.max(reachedSec, carry(sec)));
  return segmentDay(source, nowSec)
    .filter(({ block }) => block)
    .map(({ block, startSec, endSec }) => ({
      categoryId: block.categoryId,
      startSec: onward(startSec),
      endSec: onward(endSec),
    }))
    .filter((piece) => segmentLength(piece) > 0);
}

const apart = (a, b) => Math.abs(a.startSec + a.endSec - b.startSec - b.endSec) / 2;

/** Lunch that was recorded at 13:00 is not drafted again at 12:00: what came before it lasts longer. */
function withoutRecorded(usual, recorded) {
  const pieces = usual.map((piece) => ({ ...piece }));
  for (const real of recorded) {
    const isSame = (piece) =>
      piece.categoryId === real.block.categoryId &&
      apart(piece, real) <= SAME_BLOCK_SEC &&
      segmentLength(real) >= segmentLength(piece) / 2;
    const [same] = pieces.filter(isSame).sort((a, b) => apart(a, real) - apart(b, real));
    if (!same) continue;
    const index = pieces.indexOf(same);
    const [before, after] = [pieces[index - 1], pieces[index + 1]];
    const meetingSec = clampTo(real.startSec, same.startSec, same.endSec);
    // On a side with no neighbour, such as midnight, the piece itself stays.
    const left = [];
    if (before?.endSec === same.startSec) before.endSec = meetingSec;
    else left.push({ ...same, endSec: meetingSec });
    if (after?.startSec === same.endSec) after.startSec = meetingSec;
    else left.push({ ...same, startSec: meetingSec });
    pieces.splice(index, 1, ...left.filter((piece) => segmentLength(piece) > 0));
  }
  return pieces;
}

/** The pieces that lie in a gap, cut to it. What the cutting leaves too short goes to its neighbour. */
function fitInto(gap, pieces) {
  const cut = pieces
    .filter(({ startSec, endSec }) => startSec < gap.endSec && endSec > gap.startSec)
    .map((piece) => ({
      categoryId: piece.categoryId,
      startSec: Math.max(piece.startSec, gap.startSec),
      endSec: Math.min(piece.endSec, gap.endSec),
    }));
  if (cut.length > 1 && segmentLength(cut[0]) < ROUND_SEC) cut.shift();
  if (cut.length > 1 && segmentLength(cut.at(-1)) < ROUND_SEC) cut.pop();
  if (cut[0]?.startSec - gap.startSec < SLIVER_SEC) cut[0].startSec = gap.startSec;
  if (gap.endSec - cut.at(-1)?.endSec < SLIVER_SEC) cut.at(-1).endSec = gap.endSec;
  return cut;
}

/** The day's gaps, as far as they lie `within` a span. */
export const gapsWithin = (day, within, nowSec) =>
  segmentDay(day, nowSec)
    .filter(({ block }) => !block)
    .map((gap) => ({ startSec: Math.max(gap.startSec, within.startSec), endSec: Math.min(gap.endSec, within.endSec) }))
    .filter((gap) => segmentLength(gap) > 0);

/** Pieces for the `gaps` of the `day`, after the `source` day. What was unrecorded there stays so. */
export function draftLike(source, day, gaps, nowSec) {
  const recorded = segmentDay(day, nowSec).filter(({ block }) => block);
  const pieces = withoutRecorded(carryOver(source, day, nowSec), recorded);
  return gaps.flatMap((gap) => fitInto(gap, pieces));
}

/** Touching pieces of one category as one, as a night's sleep is across midnight. */
export function joinPieces(pieces) {
  const joined = [];
  for (const piece of pieces) {
    const last = joined.at(-1);
    if (last?.endSec === piece.startSec && last.categoryId === piece.categoryId) last.endSec = piece.endSec;
    else joined.push({ ...piece });
  }
  return joined;
}

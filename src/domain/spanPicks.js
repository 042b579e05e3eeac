// From and To, as picked for a block that must lie within `limits`: a gap, or the block that it is inserted into.
// The form holds { startSec, endSec, isEndPicked, movedEdge }. `movedEdge` names the limit that the last pick was kept to.
import { dayAfter, likeliestDate, snapToEdge } from './picks';
import { Refusal } from './refusal';
import { clampTo } from './spans';
import { dateAt, instantsAt, spanOfDay, timeAt } from './zones';

export const freshSpan = ({ startSec, endSec }) => ({ startSec, endSec, isEndPicked: false, movedEdge: null });

/** The clock time of `sec`, on the date that puts it in the day after `startSec`. */
function sameTimeAfter(startSec, sec, zone) {
  const time = timeAt(sec, zone);
  const date = likeliestDate({ date: dateAt(startSec, zone), time, zone, range: dayAfter(startSec) });
  return instantsAt(date, time, zone).at(-1) ?? sec;
}

export function pickEnd({ startSec }, sec, limits, zone) {
  const picked = { endSec: sec, isEndPicked: true, movedEdge: null };
  if (sec === null || startSec === null || sec <= limits.endSec) return picked;

  const date = dateAt(startSec, zone);
  const midnightSec = spanOfDay(date, zone).endSec;
  if (sec <= midnightSec || limits.endSec > midnightSec)
    return { ...picked, endSec: limits.endSec, movedEdge: 'endSec' };
  // Nothing can run into the next day here, so the time is left as typed, for `checkSpan` to explain.
  const [sameDaySec = startSec] = instantsAt(date, timeAt(sec, zone), zone);
  return { ...picked, endSec: Math.min(sameDaySec, startSec) };
}

/** An end that was only suggested is taken along when the start passes it. One that was picked keeps its time. */
export function pickStart(span, sec, limits, zone) {
  if (sec === null) return { startSec: null, movedEdge: null };
  const startSec = clampTo(sec, limits.startSec, limits.endSec);
  const picked = { startSec, movedEdge: startSec === sec ? null : sec < startSec ? 'startSec' : 'endSec' };
  if (span.endSec === null || startSec < span.endSec) return picked;

  if (!span.isEndPicked) {
    const lengthSec = span.endSec - (span.startSec ?? limits.startSec);
    return { ...picked, endSec: Math.min(startSec + lengthSec, limits.endSec) };
  }
  const end = pickEnd(picked, snapToEdge(sameTimeAfter(startSec, span.endSec, zone), [limits.endSec]), limits, zone);
  return { ...end, startSec, movedEdge: picked.movedEdge ?? end.movedEdge };
}

export function checkSpan({ startSec, endSec }, limits, zone) {
  if (startSec === null || endSec === null || endSec > startSec) return;
  if (endSec === startSec) throw new Refusal('ledger.errors.endBeforeStart');
  throw new Refusal('ledger.errors.noNextDay', {
    clockTimes: { from: timeAt(startSec, zone), to: timeAt(endSec, zone) },
    sec: limits.endSec,
  });
}

import { DAY_SEC, MINUTE_SEC } from '../../domain/dates';
import { floorToMinute } from '../../domain/picks';
import { Refusal } from '../../domain/refusal';
import { endSoFar } from '../../domain/spans';

/** The whole minutes strictly inside a span, or its seconds if it holds no such minute. */
export function rangeInside(span, nowSec) {
  const endSec = endSoFar(span, nowSec);
  const minutes = { minSec: floorToMinute(span.startSec) + MINUTE_SEC, maxSec: floorToMinute(endSec - 1) };
  return minutes.minSec <= minutes.maxSec ? minutes : { minSec: span.startSec + 1, maxSec: endSec - 1 };
}

/** The whole minute nearest below a range's middle, or the middle second if the range holds none. */
export function middleOf({ minSec, maxSec }) {
  const middleSec = Math.floor((minSec + maxSec) / 2);
  return floorToMinute(middleSec) >= minSec ? floorToMinute(middleSec) : middleSec;
}

/** Whether a time alone could mean more than one instant of the range. */
const spansDays = ({ minSec, maxSec }) => maxSec - minSec > DAY_SEC;

/** The props of an InstantField that picks within `range`. */
export const pickingWithin = (range) => ({
  range,
  withDate: spansDays(range),
  stepRange: spansDays(range) ? null : range,
});

/** For an instant that is null because its field shows what is wrong with it. */
export function refuseUnpicked(sec) {
  if (sec === null) throw new Refusal('common.notSaved');
}

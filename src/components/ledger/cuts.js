import { MINUTE_SEC } from '../../domain/dates';
import { floorToMinute } from '../../domain/picks';
import { Refusal } from '../../domain/refusal';
import { endSoFar } from '../../domain/spans';

/** The whole minutes strictly inside a span, or its seconds if it holds no such minute. */
export function rangeInside(span, nowSec) {
  const endSec = endSoFar(span, nowSec);
  const minutes = { minSec: floorToMinute(span.startSec) + MINUTE_SEC, maxSec: floorToMinute(endSec - 1) };
  return minutes.minSec <= minutes.maxSec ? minutes : { minSec: span.startSec + 1, maxSec: endSec - 1 };
}

export const middleOf = ({ minSec, maxSec }) => Math.max(minSec, floorToMinute((minSec + maxSec) / 2));

/** An InstantField reports null while its pick names no instant, and says why itself. */
export function refuseUnpicked(...instants) {
  if (instants.includes(null)) throw new Refusal('common.notSaved');
}

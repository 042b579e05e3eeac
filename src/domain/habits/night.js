// The keeper's usual sleep, which is told from the ledger and not from a category's name.
import { DAY_SEC, HOUR_SEC } from '../dates';
import { wallSecAt } from '../zones';
import { clockShift } from './episodes';

const SLEEP_LENGTH = { minSec: 4 * HOUR_SEC, maxSec: 14 * HOUR_SEC };
const DEAD_OF_NIGHT_SEC = 4 * HOUR_SEC;
const ORDINARY_NIGHT = { wallSec: 22.5 * HOUR_SEC, lengthSec: 9 * HOUR_SEC };
const NIGHTS_TO_LEARN_FROM = 3;
// Nights begin late and end early, so an hour that lies in this share of them counts.
const USUAL_SHARE = 0.25;

const holds = ({ wallSec, lengthSec }, otherSec) => (clockShift(wallSec, otherSec) + DAY_SEC) % DAY_SEC < lengthSec;

/** Blocks as long as a sleep, and such gaps too, for the keeper who stops the clock at bedtime. */
const longStretches = (episodes) =>
  episodes
    .flatMap(({ categoryId, startSec, endSec, wallSec }, index) => [
      { categoryId, wallSec, lengthSec: endSec - startSec },
      { categoryId: null, wallSec: wallSec + endSec - startSec, lengthSec: episodes[index + 1]?.startSec - endSec },
    ])
    .filter(({ lengthSec }) => lengthSec >= SLEEP_LENGTH.minSec && lengthSec <= SLEEP_LENGTH.maxSec);

const countDays = (stretches) => new Set(stretches.map(({ wallSec }) => Math.floor(wallSec / DAY_SEC))).size;

/** Someone who works nights sleeps by day: in a long block that comes on more days than any one thing at night does. */
function sleepByDay(stretches) {
  const ids = [...new Set(stretches.map(({ categoryId }) => categoryId))];
  const groups = ids.map((id) => stretches.filter(({ categoryId }) => categoryId === id));
  const [most = [], second = []] = groups.sort((a, b) => countDays(b) - countDays(a));
  return countDays(most) > countDays(second) + 1 ? most : [];
}

/** For `isAtNight`. Where it is unsure, it takes in too much. */
export function usualNights(episodes) {
  const stretches = longStretches(episodes);
  const nights = stretches.filter((stretch) => holds(stretch, DEAD_OF_NIGHT_SEC));
  return nights.length < NIGHTS_TO_LEARN_FROM ? [[...nights, ORDINARY_NIGHT]] : [nights, sleepByDay(stretches)];
}

/** Whether the keeper is likely to be asleep at `sec`, going by `usualNights`. */
export function isAtNight(nights, sec, zone) {
  const wallSec = wallSecAt(sec, zone);
  return nights.some((group) => group.filter((one) => holds(one, wallSec)).length > group.length * USUAL_SHARE);
}

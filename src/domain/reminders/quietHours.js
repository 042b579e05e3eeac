// When a reminder may come. A `situation` is { nowSec, zone, episodes, nights, live, blocks, categories }, where the
// live block has its `lateSec` and `overlongSec`, and `blocks` are today's.
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '../dates';
import { isAtNight } from '../habits/night';

export const STEP_SEC = 15 * MINUTE_SEC;
// Android may hold an alarm back for this long, and it must not slip into the night.
const DELAY_SEC = HOUR_SEC;

const isSleep = (nights, categoryId) =>
  nights.some((group) => group.filter((night) => night.categoryId === categoryId).length > group.length / 2);

/** Whether the keeper may be asleep: at the usual hours, or at any hour while a sleep of the usual length is live. */
export function isQuiet({ nights, live, zone }, sec) {
  if (live && sec < live.lateSec && isSleep(nights, live.categoryId)) return true;
  return isAtNight(nights, sec, zone) || isAtNight(nights, sec + DELAY_SEC, zone);
}

/** `sec`, or the first time after it that is not quiet. Null if a whole day is. */
export function awakeFrom(situation, sec) {
  for (let atSec = sec; atSec < sec + DAY_SEC; atSec += STEP_SEC) if (!isQuiet(situation, atSec)) return atSec;
  return null;
}

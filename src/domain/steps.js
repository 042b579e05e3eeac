/*
 * A step is one action's change to the records. Its `kind` is a key under `steps` in the wording, which is filled
 * from its `about`: any of { noun, name, otherName, count, fields }, and where it changed a day, a `sec`, a `span` or a `date`.
 */
import { DAY_SEC, HOUR_SEC } from './dates';
import { dateAt } from './zones';

export const STEP_LIFE_DAYS = 7;

/** When the steps that are kept were taken. One dated far ahead came from a wrong clock, and must not wait for it. */
export const keptSpan = (nowSec) => ({
  startSec: nowSec - STEP_LIFE_DAYS * DAY_SEC,
  endSec: nowSec + STEP_LIFE_DAYS * DAY_SEC,
});

/** Whether the keeper may have forgotten what the step was. */
export const isOldStep = ({ takenSec }, nowSec) => Math.abs(nowSec - takenSec) > HOUR_SEC;

/** The `date` that a step changed and perhaps the `sec` in it, or null for a step that belongs to no day. */
export function placeOfStep({ about }, zone) {
  const sec = about.sec ?? about.span?.startSec;
  if (sec !== undefined) return { date: dateAt(sec, zone), sec };
  return about.date ? { date: about.date } : null;
}

import { HOUR_SEC, MINUTE_SEC } from '../../domain/dates';
import { clampTo } from '../../domain/spans';
import { timeAt } from '../../domain/zones';
import { TARGET } from '../../theme';

/** Points per hour. */
export const ZOOM_LEVELS = [22, 44, 80, 140, 260, 520];
export const DEFAULT_ZOOM = 2;

const MIN_MARK_SPACING = 44;
// At this scale a finger can tell one minute from the next.
const FINE_SCALE = 140;

/** Places a day's instants on a timeline that is as long as the day. */
export function timelineScale(day, pointsPerHour) {
  const yOf = (sec) => ((sec - day.startSec) / HOUR_SEC) * pointsPerHour;
  const secOf = (y) => day.startSec + (y / pointsPerHour) * HOUR_SEC;
  const stepSec = (pointsPerHour < FINE_SCALE ? 5 : 1) * MINUTE_SEC;
  return {
    yOf,
    secOf,
    height: yOf(day.endSec),
    /** The round time under a finger, kept strictly between two instants. */
    pointedBetween(y, afterSec, beforeSec) {
      const sec = secOf(y);
      const roundInside = (step) => {
        const [low, high] = [Math.floor(afterSec / step) + 1, Math.ceil(beforeSec / step) - 1];
        return low <= high ? clampTo(Math.round(sec / step), low, high) * step : null;
      };
      return roundInside(stepSec) ?? roundInside(MINUTE_SEC) ?? roundInside(1);
    },
    /** The ruled lines, { y, time }. A repeated hour appears twice and a skipped one not at all. */
    marks() {
      const every = [0.25, 0.5, 1, 2].find((hours) => hours * pointsPerHour >= MIN_MARK_SPACING) * HOUR_SEC;
      const marks = [];
      for (let sec = day.startSec; sec < day.endSec; sec += every)
        marks.push({ y: yOf(sec), time: timeAt(sec, day.zone) });
      return [...marks, { y: yOf(day.endSec), time: '24:00' }];
    },
  };
}

/** The indexes of segments that begin at a draggable boundary, thinned so that no two handles overlap. */
export function handleIndexes(segments, yOf) {
  const indexes = [];
  // From the latest back, since the boundary most often wrong is the newest.
  for (let index = segments.length - 1; index > 0; index--) {
    const isBoundary = segments[index].block && segments[index - 1].block?.endSec === segments[index].startSec;
    const below = segments[indexes[0]];
    if (isBoundary && (!below || yOf(below.startSec) - yOf(segments[index].startSec) >= TARGET)) indexes.unshift(index);
  }
  return indexes;
}

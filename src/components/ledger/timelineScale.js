import { HOUR_SEC, MINUTE_SEC } from '../../domain/dates';
import { withCrowds } from '../../domain/day';
import { clampTo } from '../../domain/spans';
import { timeAt } from '../../domain/zones';
import { TARGET } from '../../theme';

/** Points per hour. */
export const ZOOM_LEVELS = [22, 44, 80, 140, 260, 520];
export const DEFAULT_ZOOM = 2;

const MIN_MARK_SPACING = 44;
const MIN_TAPPED_HEIGHT = 12;
// A band thinner than the first can be neither read nor tapped. Many in a row are drawn as one, up to the second.
const SLIVER_HEIGHT = 8;
const CROWD_HEIGHT = 80;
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
    /** What gets a band. At the closest zoom every segment does. */
    piecesOf(segments) {
      if (pointsPerHour === ZOOM_LEVELS.at(-1)) return segments;
      const [sliverSec, crowdSec] = [SLIVER_HEIGHT, CROWD_HEIGHT].map((height) => secOf(height) - day.startSec);
      return withCrowds(segments, { sliverSec, crowdSec });
    },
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

/**
 * The indexes of the segments that get a button in the margin, thinned so that no two overlap: first the `gaps` too
 * short to be tapped, then the `boundaries` that can be dragged. Each is at its segment's start.
 */
export function marginIndexes(segments, yOf) {
  const takenYs = [];
  // From the latest back, since what is most often wrong is the newest.
  function pick(isWanted) {
    const indexes = [];
    for (let index = segments.length - 1; index >= 0; index--) {
      const y = yOf(segments[index].startSec);
      if (!isWanted(segments[index], segments[index - 1]) || takenYs.some((taken) => Math.abs(taken - y) < TARGET))
        continue;
      takenYs.push(y);
      indexes.unshift(index);
    }
    return indexes;
  }
  const gaps = pick(({ block, startSec, endSec }) => block === null && yOf(endSec) - yOf(startSec) < MIN_TAPPED_HEIGHT);
  const boundaries = pick(
    ({ block, startSec }, before) =>
      block && before?.block?.endSec === startSec && before.block.isDraft === block.isDraft,
  );
  return { gaps, boundaries };
}

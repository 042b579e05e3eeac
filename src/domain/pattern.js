import { HOUR_SEC } from './dates';
import { meanEmotion } from './emotion';
import { wallSecAt } from './zones';

/**
 * How `blocks` ([startSec, endSec, emotion]) fall between the `edges` of some months, up to now: the seconds in each of
 * the `months` and in each of the clock's 24 `hours`, and their mean `emotion`.
 */
export function patternOf(blocks, edges, { nowSec, zone }) {
  const months = Array(edges.length - 1).fill(0);
  const hours = Array(24).fill(0);
  const felt = [];
  for (const [startSec, endSec, emotion] of blocks) {
    const [fromSec, toSec] = [Math.max(startSec, edges[0]), Math.min(endSec ?? nowSec, nowSec, edges.at(-1))];
    if (emotion !== null) felt.push({ emotion, seconds: toSec - fromSec });
    let month = 0;
    // A month begins on the hour, so no step lies in two.
    for (let sec = fromSec; sec < toSec;) {
      const wallHour = Math.floor(wallSecAt(sec, zone) / HOUR_SEC);
      const step = Math.min(toSec - sec, (wallHour + 1) * HOUR_SEC - wallSecAt(sec, zone));
      while (edges[month + 1] <= sec) month++;
      months[month] += step;
      hours[((wallHour % 24) + 24) % 24] += step;
      sec += step;
    }
  }
  return { months, hours, emotion: meanEmotion(felt) };
}

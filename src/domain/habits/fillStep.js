import { likelyEndWithin } from './lengths';
import { rankScores, scoreNext } from './next';

/**
 * What to suggest for the start of a gap: the `likelyIds` of the `categories`, the likeliest first, and the likely end
 * of each in `ends`, by id. `endSec` is that of the likeliest.
 */
export function suggestFill(episodes, categories, { startSec, endSec }, zone) {
  const ends = Object.fromEntries(
    categories.map(({ id }) => [id, likelyEndWithin(episodes, { categoryId: id, startSec, zone }, endSec)]),
  );
  const scores = scoreNext(episodes, { atSec: startSec, zone, roomSec: endSec - startSec });
  const likelyIds = rankScores(scores).filter((id) => id in ends);
  return { likelyIds, ends, endSec: ends[likelyIds[0]] ?? endSec };
}

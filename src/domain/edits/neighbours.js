// How a block whose times were changed in the editor meets the blocks around it.
import { dequal } from 'dequal/lite';
import { replaceBlocks, reviseBlock } from '../block';
import { floorToMinute } from '../picks';
import { Refusal } from '../refusal';
import { isLive } from '../spans';

/**
 * The instant that a time picked by the minute means for the `edge` ('startSec' or 'endSec') of the `stored` block:
 * its own, if that is in the minute, or else the facing edge of one of the `nearby` blocks.
 */
export function snapPickedEdge(edge, pickedSec, stored, nearby) {
  const isInMinute = (sec) => sec !== null && floorToMinute(sec) === pickedSec;
  if (isInMinute(stored[edge])) return stored[edge];
  const others = nearby.filter(({ id }) => id !== stored.id);
  if (edge === 'startSec')
    return (
      others
        .map((block) => block.endSec)
        .filter(isInMinute)
        .at(-1) ?? pickedSec
    );
  return others.map((block) => block.startSec).find(isInMinute) ?? pickedSec;
}

/** The neighbours that `stored` touched and that shortening it to `span` leaves behind, each with the `edge` that follows it. */
export function leftBehind(stored, span, { previous, next }) {
  const endOf = (block) => block.endSec ?? Infinity;
  const hasMovedAway = span.startSec >= endOf(stored) || endOf(span) <= stored.startSec;
  if (hasMovedAway || endOf(span) <= span.startSec) return [];
  const followers = [];
  if (previous?.endSec === stored.startSec && span.startSec > stored.startSec) {
    followers.push({ other: previous, edge: { endSec: span.startSec } });
  }
  if (next && next.startSec === stored.endSec && endOf(span) < stored.endSec) {
    followers.push({ other: next, edge: { startSec: span.endSec } });
  }
  return followers;
}

/** The edge that `other` gives up to make room for `block`, or null if it would vanish or be cut in two. */
function yieldedEdge(block, other) {
  const keepsHead = other.startSec < block.startSec;
  const keepsTail = !isLive(block) && (other.endSec ?? Infinity) > block.endSec;
  if (keepsHead === keepsTail) return null;
  return keepsHead ? { endSec: block.startSec } : { startSec: block.endSec };
}

/** The instants that the boundaries of such { other, edge } move to, in order. */
export const boundariesOf = (moves) => moves.map(({ edge }) => edge.startSec ?? edge.endSec).sort((a, b) => a - b);

function overlapRefusal(stored, collisions, followers, categories) {
  const { other } = collisions.find(({ edge }) => !edge) ?? collisions[0];
  const name = categories[other.categoryId].title;
  const canMove = collisions.every(({ edge }) => edge);
  const details = {
    field: other.startSec < stored.startSec ? 'startSec' : 'endSec',
    offer: { boundaries: canMove ? boundariesOf([...collisions, ...followers]) : [] },
  };
  if (isLive(other)) return new Refusal('block.errors.overlapLive', { name, sec: other.startSec }, details);
  return new Refusal(
    'block.errors.overlap',
    { name, span: { startSec: other.startSec, endSec: other.endSec } },
    details,
  );
}

/**
 * Replaces `stored` with `amended`. The blocks `inTheWay` are refused, unless it `movesBoundaries`: then they are
 * shortened, and the `neighbours` that it leaves behind follow it.
 */
export function planAmend(moment, stored, amended, { inTheWay, neighbours, categories, movesBoundaries }) {
  if (dequal({ ...amended, updatedSec: stored.updatedSec }, stored)) return replaceBlocks([], []);

  const collisions = inTheWay.map((other) => ({ other, edge: yieldedEdge(amended, other) }));
  const followers = leftBehind(stored, amended, neighbours);
  if (collisions.some(({ edge }) => !edge || !movesBoundaries)) {
    throw overlapRefusal(stored, collisions, followers, categories);
  }
  const moves = movesBoundaries ? [...collisions, ...followers] : [];
  // A follower grows into time that the block gives up, so it comes after it.
  return replaceBlocks(
    [stored, ...moves.map(({ other }) => other)],
    [amended, ...moves.map(({ other, edge }) => reviseBlock(moment, other, edge))],
  );
}

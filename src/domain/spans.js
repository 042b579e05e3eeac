// Spans are half-open, [startSec, endSec). A live block's endSec is null.

export const isLive = (block) => block.endSec === null;

/** Where a block ends so far. A clock set back makes a live block empty, never negative. */
export const endSoFar = (block, nowSec) => block.endSec ?? Math.max(nowSec, block.startSec);

export const lengthSoFar = (block, nowSec) => endSoFar(block, nowSec) - block.startSec;

const endOrNever = ({ endSec }) => endSec ?? Infinity;

export const overlaps = (a, b) => a.startSec < endOrNever(b) && b.startSec < endOrNever(a);

export const covers = (outer, inner) => outer.startSec <= inner.startSec && endOrNever(inner) <= endOrNever(outer);

export const inTimeOrder = (spans) => [...spans].sort((a, b) => a.startSec - b.startSec);

export const clampTo = (value, low, high) => Math.min(Math.max(value, low), high);

/** Seconds of the block that fall inside the span. */
export const secondsWithin = (block, span, nowSec) =>
  Math.max(0, Math.min(endSoFar(block, nowSec), span.endSec) - Math.max(block.startSec, span.startSec));

export const sumOf = (list, valueOf) => list.reduce((sum, entry) => sum + valueOf(entry), 0);

/** The part of a block that lies inside a span which it meets. It is still live if the span has not ended. */
export const partWithin = (block, span, nowSec) => ({
  startSec: Math.max(block.startSec, span.startSec),
  endSec: endSoFar(block, nowSec) > span.endSec ? span.endSec : block.endSec,
});

/** A span cut at every `stepSec` after `fromSec` and before `toSec`, wherever that lies inside it. */
export function cutSpan(span, { fromSec, toSec, stepSec }) {
  const edges = [span.startSec];
  for (let sec = Math.max(fromSec, span.startSec) + stepSec; sec < Math.min(toSec, span.endSec); sec += stepSec)
    edges.push(sec);
  return edges.map((startSec, index) => ({ startSec, endSec: edges[index + 1] ?? span.endSec }));
}

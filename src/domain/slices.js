import { CATEGORY_COLORS } from './categories';
import { sumOf } from './spans';

const MOST_SLICES = 8;
// Less than this of the ring is a sliver whose colour cannot be made out.
const LEAST_SHARE = 0.02;
const REST_COLOR = '#C4C6C9';

/** By `colorDistance`, sage against green is 80 and blue against indigo is 106. */
export const TOLD_APART = 95;

// Where each channel is in `#RRGGBB`, and how much the eye makes of it.
const CHANNELS = [
  [1, 1.6],
  [3, 2],
  [5, 1.5],
];

export function colorDistance(a, b) {
  const channel = (hex, at) => parseInt(hex.slice(at, at + 2), 16);
  return Math.hypot(...CHANNELS.map(([at, weight]) => weight * (channel(a, at) - channel(b, at))));
}

/** Each entry keeps its colour unless a larger one has a like colour. It then borrows the one least like any other. */
function withDistinctColors(entries) {
  const taken = [REST_COLOR];
  const room = (color) => Math.min(...taken.map((other) => colorDistance(color, other)));
  function take(color) {
    taken.push(color);
    return color;
  }
  const kept = entries.map(({ color }) => (room(color) >= TOLD_APART ? take(color) : null));
  function spare() {
    const colors = Object.values(CATEGORY_COLORS);
    const rooms = colors.map(room);
    return colors[rooms.indexOf(Math.max(...rooms))];
  }
  return entries.map((entry, index) => ({ ...entry, color: kept[index] ?? take(spare()) }));
}

/** At most eight slices from entries in ranked order. The smallest share a last one, which has a `restCount`. */
export function toSlices(entries) {
  const secondsOf = (list) => sumOf(list, ({ seconds }) => seconds);
  const least = secondsOf(entries) * LEAST_SHARE;
  const count = Math.min(MOST_SLICES - 1, entries.filter(({ seconds }) => seconds >= least).length);
  const rest = entries.slice(count);
  if (rest.length < 2) return withDistinctColors(entries);
  const gathered = { id: 'rest', restCount: rest.length, color: REST_COLOR, seconds: secondsOf(rest) };
  return [...withDistinctColors(entries.slice(0, count)), gathered];
}

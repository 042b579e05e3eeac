/** The size of a picture that is scaled down, never up, until no side is longer than `maxSide`. */
export function fitWithin({ width, height }, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/**
 * The format to redraw a picture in, from its first two bytes: Android's picker writes JPEGs under any extension.
 * Every other format can be transparent, which a JPEG would turn black.
 */
export const formatToKeep = ([first, second]) => (first === 0xff && second === 0xd8 ? 'jpeg' : 'png');

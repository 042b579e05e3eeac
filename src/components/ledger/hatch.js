/**
 * A style of stripes. Phones have no repeating gradient and draw every tile of a background apart, so a tile is as
 * tall as the gap: a day-long one then costs no more than a short one. That is why the stripes stand upright here.
 */
export const hatched = (color) => ({
  experimental_backgroundImage: `linear-gradient(90deg, ${color} 0%, ${color} 20%, transparent 20%, transparent 100%)`,
  experimental_backgroundSize: '7px 100%',
  experimental_backgroundRepeat: 'repeat-x',
});

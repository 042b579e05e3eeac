const TILE = '10px 10px';

/** A style of diagonal stripes. One small tile repeats, so a day-long gap costs no more than a short one. */
export const hatched = (color) => ({
  experimental_backgroundImage: `linear-gradient(135deg, ${color} 0%, ${color} 12%, transparent 12%, transparent 50%, ${color} 50%, ${color} 62%, transparent 62%, transparent 100%)`,
  experimental_backgroundSize: TILE,
  experimental_backgroundRepeat: 'repeat',
});

const holdings = new Set();

/** The photo files that a running backup has yet to read, whatever has become of their rows. The sweep spares them. */
export const listHeldPhotos = () => [...holdings].flat();

/** Returns the function that lets them go. */
export function holdPhotos(paths) {
  holdings.add(paths);
  return () => holdings.delete(paths);
}

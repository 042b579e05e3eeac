/** Makes a function that builds each distinct key's value once. Most of a sheet's cells repeat thousands of times. */
export function remembering(build) {
  const values = new Map();
  return (key, ...rest) => {
    const known = values.get(key);
    return known === undefined ? values.set(key, build(key, ...rest)).get(key) : known;
  };
}

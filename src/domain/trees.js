// Categories and tags are both flat lists of records with a `parentId`.

/** The records in tree order, each with its `depth`. One whose parent is absent counts as a root. */
export function inTreeOrder(records) {
  const childrenOf = new Map([[null, []], ...records.map(({ id }) => [id, []])]);
  for (const record of records) (childrenOf.get(record.parentId) ?? childrenOf.get(null)).push(record);
  const walk = (id, depth) =>
    childrenOf.get(id).flatMap((child) => [{ ...child, depth }, ...walk(child.id, depth + 1)]);
  return walk(null, 0);
}

/** The id and those of all its descendants. */
export const withDescendants = (records, id) => [
  id,
  ...records.filter((record) => record.parentId === id).flatMap((child) => withDescendants(records, child.id)),
];

/** The id and those of all its ancestors. */
export function withAncestors(records, id) {
  const parentId = records.find((record) => record.id === id)?.parentId;
  return parentId ? [id, ...withAncestors(records, parentId)] : [id];
}

// How the category chooser lays out the active categories, which come in tree order.
import { indexById } from './ids';
import { searchWords } from './search';
import { searchKey } from './text';

/** With more categories than this, the chooser has a search box. */
export const FEW_CATEGORIES = 16;

/**
 * The first `places` of `likelyIds` as `likely`; each parent with its descendants as one of the `families`; and the
 * other categories as `loose`. A family stays whole, so that its members are always found in the same place.
 */
export function arrangeChoices(active, likelyIds, places) {
  const byId = indexById(active);
  const likely = [...new Set(likelyIds)].flatMap((id) => byId[id] ?? []).slice(0, places);
  const trees = [];
  for (const category of active) {
    if (category.depth === 0) trees.push([]);
    trees.at(-1).push(category);
  }
  return {
    likely,
    families: trees.filter((tree) => tree.length > 1),
    loose: trees.flatMap((tree) => (tree.length === 1 && !likely.includes(tree[0]) ? tree : [])),
  };
}

/** The categories whose titles hold every word typed, so a parent brings its children. Names that start so come first. */
export function searchChoices(active, typed) {
  const words = searchWords(typed);
  const found = active.filter(({ title }) => words.every((word) => searchKey(title).includes(word)));
  const leading = found.filter((category) => category.searchKey.startsWith(searchKey(typed)));
  return [...new Set([...leading, ...found])];
}

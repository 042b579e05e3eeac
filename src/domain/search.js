import { idsOf } from './ids';
import { searchKey, withoutNul } from './text';
import { withDescendants } from './trees';

/** What search looks for, the longest word first. */
export const searchWords = (typed) =>
  searchKey(withoutNul(typed))
    .split(' ')
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);

const holdsAll = (key, words) => words.length > 0 && words.every((word) => key.includes(word));

/**
 * The `names` that hold every word, exact ones first, and the `filter` for blocks: those with such a name, tag,
 * category or note. `tags` are keyed by their whole paths, so a parent brings its descendants.
 */
export function findMatches(typed, { named, tags, categories }) {
  const words = searchWords(typed);
  const tagWords = words.flatMap((word) => word.replace(/^#/, '').split('/')).filter(Boolean);
  const byName = [
    ...named.filter((entry) => holdsAll(entry.searchKey, words)),
    ...tags.filter((tag) => holdsAll(tag.searchKey, tagWords)).map((tag) => ({ ...tag, kind: 'tag' })),
  ];
  const byNote = named.filter((entry) => entry.note && holdsAll(`${entry.searchKey} ${searchKey(entry.note)}`, words));
  const exact = searchKey(typed);
  return {
    names: [...new Set([...byName.filter((entry) => entry.searchKey === exact), ...byName, ...byNote])],
    filter: {
      words,
      refIds: idsOf(byName),
      categoryIds: categories
        .filter((category) => holdsAll(category.searchKey, words))
        .flatMap(({ id }) => withDescendants(categories, id)),
    },
  };
}

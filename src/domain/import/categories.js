// Which category each entry goes to: one that is there, or a new one.
import { CATEGORY_COLORS, leastUsedColor, titleUnder } from '../categories';
import { remembering } from '../remembering';
import { nameKey } from '../text';
import { remark } from './cells';
import { wantedCategory } from './details';
import { forEachPaced } from './paced';

const COLOR_COUNT = Object.keys(CATEGORY_COLORS).length;

/** For entries with only tags: the one that names a category, or else the commonest, becomes the category. */
export async function takeCategoriesFromTags(entries, categories, pace) {
  const known = new Set(categories.map((category) => `tag:${category.nameKey}`));
  const uses = new Map();
  await forEachPaced(entries, pace, ({ links }) => links.forEach(({ key }) => uses.set(key, (uses.get(key) ?? 0) + 1)));
  const weightOf = ({ key }) => uses.get(key) + (known.has(key) ? entries.length : 0);
  const categoryNamed = remembering((text) => wantedCategory([text]));
  await forEachPaced(entries, pace, (entry) => {
    if (!entry.links.length) return;
    const chosen = entry.links.reduce((best, link) => (weightOf(link) > weightOf(best) ? link : best));
    entry.category = categoryNamed(chosen.text);
    entry.links = entry.links.filter((link) => link !== chosen);
    if (entry.category.isCut) remark(entry, 'nameCut', chosen.text);
  });
}

/**
 * Matches the `wanted` categories (see `details.js`) with the stored ones, which have their titles. `pointed` has the
 * id that the keeper chose for some, by key. Returns each one's category `byKey`, and all that must be `added`,
 * parents first. A new one has no `id`, and its `parent` is a category of either sort.
 */
export function planCategories(wanted, stored, { pointed = {}, fallbackName }) {
  const added = [];
  const byTitle = new Map(stored.map((category) => [nameKey(category.title), category]));
  const byLikelihood = [...stored].sort((a, b) => a.isArchived - b.isArchived || a.depth - b.depth);
  const named = (name) => byLikelihood.find(({ nameKey: key }) => key === name);

  function add(parent, name) {
    const title = parent ? titleUnder(parent.title, name) : name;
    if (!byTitle.has(nameKey(title))) {
      const color = added.length < COLOR_COUNT ? leastUsedColor([...stored, ...added]) : added.at(-COLOR_COUNT).color;
      added.push({ name, title, parent, color, isArchived: Boolean(parent?.isArchived) });
      byTitle.set(nameKey(title), added.at(-1));
    }
    return byTitle.get(nameKey(title));
  }

  function match(names, isExact) {
    if (!names.length) return null;
    const exact = byTitle.get(nameKey(names.reduce(titleUnder)));
    const found = exact ?? (isExact ? null : named(nameKey(names.at(-1))));
    return found ?? add(match(names.slice(0, -1), isExact), names.at(-1));
  }

  const byKey = new Map(
    wanted.map(({ key, names, isExact }) => [
      key,
      stored.find(({ id }) => id === pointed[key]) ?? match(names.length ? names : [fallbackName], isExact),
    ]),
  );
  return { byKey, added };
}

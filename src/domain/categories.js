import { iconToShow } from './categoryIcons';
import { inTreeOrder } from './trees';

export const CATEGORY_COLORS = {
  blue: '#4A90D9',
  violet: '#8B7AE8',
  orange: '#F28B50',
  indigo: '#5A63B8',
  green: '#4AA868',
  yellow: '#E8B830',
  teal: '#2FA6A6',
  coral: '#E86B6B',
  plum: '#A05C82',
  sage: '#6BAA90',
  brown: '#A9795A',
  pink: '#E384BC',
  red: '#D94452',
  slate: '#7C8A9A',
  lime: '#97B53C',
};

/** The categories of a new ledger, by translation key, in the order of the colours above. */
export const STARTER_CATEGORIES = [
  'work',
  'reading',
  'lunch',
  'sleep',
  'exercise',
  'breakfast',
  'commute',
  'dinner',
  'family',
  'chores',
  'rest',
  'friends',
];

/** Places in the one-tap row. */
export const QUICK_PLACES = 5;

export const titleUnder = (parentTitle, name) => `${parentTitle} / ${name}`;

/**
 * The categories in tree order, each with its `shownIcon` and a `title` that names its ancestors too, since names
 * repeat between parents.
 */
export function withTitles(categories) {
  const titled = new Map();
  for (const category of inTreeOrder(categories)) {
    const parent = titled.get(category.parentId);
    const title = parent ? titleUnder(parent.title, category.name) : category.name;
    titled.set(category.id, { ...category, title, shownIcon: iconToShow(category, parent) });
  }
  return [...titled.values()];
}

export function leastUsedColor(categories) {
  const uses = (color) => categories.filter((category) => category.color === color).length;
  return Object.values(CATEGORY_COLORS).reduce((best, color) => (uses(color) < uses(best) ? color : best));
}

/**
 * The one-tap row: pinned categories in their own places, the rest by likelihood. The live category is never
 * offered; while it is pinned its place goes to a suggestion, so that the other pins stay put.
 */
export function quickRow(categories, habits, liveCategoryId) {
  const offered = categories.filter(({ id, isArchived }) => !isArchived && id !== liveCategoryId);
  const suggestions = offered
    .filter(({ pinPlace }) => pinPlace === null)
    .sort((a, b) => (habits[b.id] ?? 0) - (habits[a.id] ?? 0));
  return Array.from(
    { length: QUICK_PLACES },
    (_, place) => offered.find(({ pinPlace }) => pinPlace === place) ?? suggestions.shift() ?? null,
  );
}

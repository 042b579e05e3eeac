// Choosing what a block links to. A choice is { kind, refId, name }, with a null refId until the name is stored.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { Refusal } from './refusal';
import { nameKey, parseName, searchKey } from './text';
import { inTreeOrder } from './trees';

const MAX_TAG_DEPTH = 10;
const PARENT_END_LENGTH = 10;

const pathParts = (typed) =>
  typed
    .replace(/^\s*[#＃]/, '')
    .split(/[/／]/)
    .filter(nameKey);

/** The names along a typed path such as `#work / clients/`. */
export function parseTagPath(typed) {
  const parts = pathParts(typed);
  if (!parts.length) throw new Refusal('errors.nameRequired');
  if (parts.length > MAX_TAG_DEPTH) throw new Refusal('link.errors.tooDeep', { limit: MAX_TAG_DEPTH });
  return parts.map((part) => parseName(part));
}

const keyWith = (fold, kind, name) => (kind === 'tag' ? pathParts(name).map(fold).join('/') : fold(name));

/** Equal for two choices that mean the same thing. */
export const choiceKey = ({ kind, refId, name }) => refId ?? `${kind}:${keyWith(nameKey, kind, name)}`;

export const isAmong = (choices, choice) => choices.some((other) => choiceKey(other) === choiceKey(choice));

export const withChoices = (choices, added) => [...choices, ...added.filter((choice) => !isAmong(choices, choice))];

export const withoutChoice = (choices, choice) => choices.filter((other) => !isAmong([choice], other));

/** Stored tags in tree order, named and keyed by their whole paths. `leaf` is the tag's own name. */
export function tagsAsOptions(tags) {
  const byId = new Map();
  return inTreeOrder(tags).map(({ parentId, ...tag }) => {
    const parent = byId.get(parentId);
    const path = (key) => (parent ? `${parent[key]}/${tag[key]}` : tag[key]);
    byId.set(tag.id, {
      ...tag,
      leaf: tag.name,
      name: path('name'),
      nameKey: path('nameKey'),
      searchKey: path('searchKey'),
    });
    return byId.get(tag.id);
  });
}

/** The option whose whole name was typed. */
export function optionNamed(kind, options, typed) {
  const key = keyWith(nameKey, kind, typed);
  return options.find((option) => option.nameKey === key);
}

export const optionToChoice = (kind, { id, name }) => ({ kind, refId: id, name });

/** The `offer` with the names among the `chosen` that are not stored yet, so that typing finds them too. */
export function withUnsaved(kind, offer, chosen) {
  const unsaved = chosen
    .filter(({ refId }) => refId === null)
    .map(({ name }) => ({
      id: null,
      name,
      nameKey: keyWith(nameKey, kind, name),
      searchKey: keyWith(searchKey, kind, name),
    }));
  return { ...offer, options: [...offer.options, ...unsaved] };
}

/** A path under the tags that it names already, in their own spelling: `cafe/latte` goes inside Café. */
function underStoredTags(parts, options) {
  for (let depth = parts.length - 1; depth > 0; depth--) {
    const typed = parts.slice(0, depth).join('/');
    const wanted = keyWith(searchKey, 'tag', typed);
    const parent = optionNamed('tag', options, typed) ?? options.find((option) => option.searchKey === wanted);
    if (parent) return [parent.name, ...parts.slice(depth)];
  }
  return parts;
}

/** The choice of a typed name as a new one, whatever is near it. */
export function parseNewChoice(kind, options, typed) {
  const name = kind === 'tag' ? underStoredTags(parseTagPath(typed), options).join('/') : parseName(typed);
  return optionToChoice(kind, optionNamed(kind, options, name) ?? { id: null, name });
}

/** The options that hold the typed text: the exact name, usual ones, those that begin with it, then retired ones. */
export function matchOptions(kind, { options, usual, retired }, typed) {
  const wanted = keyWith(searchKey, kind, typed);
  const holding = (list) => list.filter((option) => option.searchKey.includes(wanted));
  const matches = holding(options);
  return [
    ...new Set([
      ...[...matches, ...retired].filter((option) => option.searchKey === wanted),
      ...holding(usual),
      ...matches.filter((option) => option.searchKey.startsWith(wanted)),
      ...matches,
      ...holding(retired),
    ]),
  ];
}

/** The `best` of the matches: with that name, or else with it but for accents, or else with a word that begins so. */
function closestMatches(kind, matches, typed) {
  const [key, wanted] = [nameKey, searchKey].map((fold) => keyWith(fold, kind, typed));
  // A tag goes by as many of its last levels as were typed, so `work` does not stand for all inside it.
  const depth = wanted.split('/').length;
  const endOf = (option) => (kind === 'tag' ? option.searchKey.split('/').slice(-depth).join('/') : option.searchKey);
  const whole = [
    matches.filter((option) => option.nameKey === key),
    matches.filter((option) => option.searchKey === wanted),
    matches.filter((option) => endOf(option) === wanted),
  ].find((found) => found.length);
  const found = whole ?? matches.filter((option) => ` ${endOf(option)}`.includes(` ${wanted}`));
  const inUse = found.filter((option) => !option.retiredOn);
  return { best: inUse.length ? inUse : found, isWhole: Boolean(whole) };
}

/**
 * What Enter or Done makes of typed text: the one option that it clearly means, or a new name if nothing is near.
 * Anything between is refused, so that the keeper taps what they mean.
 */
export function parseChoice(kind, offer, typed, chosen = []) {
  const matches = keyWith(searchKey, kind, typed) ? matchOptions(kind, offer, typed) : [];
  if (!matches.length) return parseNewChoice(kind, offer.options, typed);
  const { best, isWhole } = closestMatches(kind, matches, typed);
  const name = typed.trim();
  if (best.length === 1) {
    const choice = optionToChoice(kind, best[0]);
    const isChosen = isAmong(chosen, choice);
    if (best[0].retiredOn && !isChosen) throw new Refusal('picker.isRetired', { name: choice.name });
    // Who types Ann with Anna already ticked means somebody else.
    if (isWhole || !isChosen) return choice;
  }
  throw new Refusal(optionNamed(kind, offer.options, typed) ? 'picker.pickTwin' : 'picker.pickOne', { name });
}

/** A tag's path where room is short. Its own name stays whole, since that tells it from its siblings. */
export function shortTagPath(path) {
  const leafStart = path.lastIndexOf('/') + 1;
  const parents = [...splitGraphemes(path.slice(0, leafStart))];
  if (parents.length <= 2 * PARENT_END_LENGTH + 1) return path;
  return [
    ...parents.slice(0, PARENT_END_LENGTH),
    '…',
    ...parents.slice(-PARENT_END_LENGTH),
    path.slice(leafStart),
  ].join('');
}

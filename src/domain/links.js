// Choosing what a block links to. A choice is { kind, refId, name }, with a null refId until the name is stored.
import { Refusal } from './refusal';
import { nameKey, parseName, searchKey } from './text';
import { inTreeOrder } from './trees';

const MAX_TAG_DEPTH = 10;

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

/** What a typed name means: the option that has it, or else a new one. */
export function parseChoice(kind, options, typed) {
  const option = optionNamed(kind, options, typed);
  if (option) return optionToChoice(kind, option);
  return { kind, refId: null, name: kind === 'tag' ? parseTagPath(typed).join('/') : parseName(typed) };
}

/** The options that hold the typed text: the exact name, then usual ones, then those that begin with it. */
export function matchOptions(kind, { options, usual }, typed) {
  const wanted = keyWith(searchKey, kind, typed);
  const matches = options.filter((option) => option.searchKey.includes(wanted));
  return [
    ...new Set([
      ...matches.filter((option) => option.searchKey === wanted),
      ...usual.filter((option) => option.searchKey.includes(wanted)),
      ...matches.filter((option) => option.searchKey.startsWith(wanted)),
      ...matches,
    ]),
  ];
}

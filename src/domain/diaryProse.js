// The sentences of a diary paragraph, about a run of segments. `format` is that of `src/i18n/format.js`.
import { dequal } from 'dequal/lite';
import { linkedIds } from './block';
import { dateAt, offsetAt } from './zones';

// A name such as “Dad’s drill” or “The tent” needs no “my”.
const HAS_DETERMINER = /^(my|our|the|an?|\S+['’]s)\s/i;

export const linkedNames = (blocks, kind, names) =>
  [...new Set(blocks.flatMap((block) => linkedIds(block, kind)))]
    .map((id) => ({ kind, id, name: names[id] }))
    .sort((a, b) => a.name.localeCompare(b.name));

/** `Sam, Kim and Lee`. */
export const inWords = (parts, { list, t }) =>
  parts.length > 1 ? list(parts.slice(0, -1)) + t('diary.prose.and') + parts.at(-1) : parts[0];

/** Clauses with one subject. A comma keeps the last apart from a list that comes before it. */
function joinClauses(clauses, { t }) {
  if (clauses.length < 2) return clauses[0];
  const opening = clauses.slice(0, -1).join(t('diary.prose.pause'));
  const isLong = clauses.length > 2 || opening.includes(t('diary.prose.and'));
  return opening + t(isLong ? 'diary.prose.andAtLast' : 'diary.prose.andAlso') + clauses.at(-1);
}

export function tellTimes(run, { zone }, format) {
  const { t } = format;
  const [first, last] = [run[0], run.at(-1)];
  const moment = (sec) => ({ date: format.date(dateAt(sec, zone), 'short'), time: format.time(sec) });
  const tellEnd = ({ endSec }) => (endSec === null ? t('diary.prose.goesOn') : t('diary.prose.ended', moment(endSec)));
  return [
    first.fromEarlierDay && t('diary.prose.began', moment(first.block.startSec)),
    last.intoLaterDay && tellEnd(last.block),
    offsetAt(first.startSec, zone) !== offsetAt(last.endSec, zone) && t('diary.prose.clocksChanged'),
  ];
}

/** Who, where and with what, by name, and the emotions in the order in which they came. */
function sceneOf(run, names) {
  const blocks = run.map((segment) => segment.block);
  const named = (kind) => linkedNames(blocks, kind, names).map((link) => link.name);
  const felt = blocks.map((block) => block.emotion).filter((emotion) => emotion !== null);
  return {
    categoryId: blocks[0].categoryId,
    people: named('person'),
    places: named('place'),
    items: named('item'),
    emotions: felt.filter((emotion, index) => emotion !== felt[index - 1]),
  };
}

function tellCompany({ people, places }, format) {
  if (!people.length && !places.length) return null;
  const key = !places.length ? 'diary.prose.with' : people.length ? 'diary.prose.withAt' : 'diary.prose.at';
  return format.t(key, { people: inWords(people, format), places: inWords(places, format) });
}

const tellItems = (items, format) =>
  items.length > 0 &&
  format.t(HAS_DETERMINER.test(items[0]) ? 'diary.prose.used' : 'diary.prose.usedOwn', {
    items: inWords(items, format),
  });

function tellFeeling(emotions, earlier, { t }) {
  if (!emotions.length) return null;
  const feeling = emotions.map((emotion) => t(`diary.prose.feelings.${emotion}`)).join(t('diary.prose.then'));
  return t(emotions[0] === earlier.at(-1) ? 'diary.prose.stillFelt' : 'diary.prose.felt', { feeling });
}

const NO_SCENE = { people: [], places: [], items: [], emotions: [] };

/** Follows an unbroken stretch of the day. Called with each scene, it returns what the reader takes to go on until then. */
function followStretch() {
  let previous = NO_SCENE;
  let places = [];
  const itemsByCategory = {};
  return function goingOn(scene) {
    const known = { ...previous, places, items: [...previous.items, ...(itemsByCategory[scene.categoryId] ?? [])] };
    previous = scene;
    // A paragraph that names no place does not move the keeper.
    if (scene.places.length) places = scene.places;
    if (scene.items.length) itemsByCategory[scene.categoryId] = scene.items;
    return known;
  };
}

function tellScene(scene, known, before, format) {
  const newOf = (list) => scene[list].filter((name) => !known[list].includes(name));
  // Naming only the newcomers would read as if the others had left.
  const people = dequal(scene.people, known.people) ? [] : scene.people;
  const company = tellCompany({ people, places: newOf('places') }, format);
  const isAgain = company && dequal([scene.people, scene.places], [before.people, before.places]);
  const clauses = [
    isAgain ? format.t('diary.prose.again', { clause: company }) : company,
    tellItems(newOf('items'), format),
    tellFeeling(scene.emotions, known.emotions, format),
  ].filter(Boolean);
  return clauses.length ? format.t('diary.prose.scene', { clauses: joinClauses(clauses, format) }) : null;
}

/**
 * For each of a day's runs, one sentence on who, where, with what and how it felt, or null if it has nothing new.
 * After unrecorded time nothing goes on, so the same company is met “again”.
 */
export function tellScenes(runs, { names }, format) {
  const scenes = runs.map((run) => sceneOf(run, names));
  let goingOn;
  const sentences = scenes.map((scene, index) => {
    if (runs[index - 1]?.at(-1).endSec !== runs[index][0].startSec) goingOn = followStretch();
    return tellScene(scene, goingOn(scene), scenes[index - 1] ?? NO_SCENE, format);
  });
  return sentences.map((sentence, index) => (sentence === sentences[index - 1] ? null : sentence));
}

/** An entry is told once: on its own date, or else on the nearest day of its block. */
const entriesToTell = ({ block, fromEarlierDay, intoLaterDay }, date) =>
  block.entries.filter((entry) => !(entry.date < date && fromEarlierDay) && !(entry.date > date && intoLaterDay));

export function tellMoney(run, { date, names }, format) {
  const { t } = format;
  const entries = run.flatMap((segment) => entriesToTell(segment, date));
  if (!entries.length) return null;
  function tellEntry(entry) {
    const amount = format.money(entry.amountMinor, entry.currency);
    const details = [
      entry.label,
      entry.itemId && t('diary.prose.upkeep', { name: names[entry.itemId] }),
      entry.date !== date && t('diary.prose.dated', { date: format.date(entry.date) }),
    ].filter(Boolean);
    return details.length ? t('diary.prose.detailed', { amount, details: format.list(details) }) : amount;
  }
  const clauses = ['expense', 'income'].flatMap((direction) => {
    const amounts = entries.filter((entry) => entry.direction === direction).map(tellEntry);
    return amounts.length ? t(`diary.prose.${direction}`, { amounts: inWords(amounts, format) }) : [];
  });
  return t('diary.prose.money', { clauses: joinClauses(clauses, format) });
}

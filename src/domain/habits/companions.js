// What usually goes with a category. `precedents` are its latest blocks, the last one first.
import { DAY_SEC } from '../dates';
import { isAmong } from '../links';
import { nameKey } from '../text';

// Until there are more blocks than this, once is enough.
const FEW_PRECEDENTS = 3;
const LAST_PRICES = 5;
const MOST = { entries: 2, companies: 2, chips: 5 };
const AS_BEFORE = { among: 6, share: 0.5 };
const HABIT = { among: 10, share: 0.8, least: 4, spreadSec: 2 * DAY_SEC };

/** The values in groups by key, the largest group first, and among equals the one met first. */
function grouped(values, keyOf) {
  const groups = new Map();
  for (const value of values) groups.set(keyOf(value), [...(groups.get(keyOf(value)) ?? []), value]);
  return [...groups.values()].sort((a, b) => b.length - a.length);
}

const linksIn = (precedents, least) =>
  grouped(
    precedents.flatMap(({ links }) => links),
    ({ refId }) => refId,
  )
    .filter((group) => group.length >= least)
    .map(([link]) => link);

/** What the last block linked to, and what most of the last few did. */
export function linksAsBefore(precedents) {
  const recent = precedents.slice(0, AS_BEFORE.among);
  const last = recent[0]?.links ?? [];
  return [...last, ...linksIn(recent, recent.length * AS_BEFORE.share).filter((link) => !isAmong(last, link))];
}

/** The links that nearly every recent block has had, over several days. */
export function habitualLinks(precedents) {
  const recent = precedents.slice(0, HABIT.among);
  if (recent.length < HABIT.least || precedents[0].startSec - precedents.at(-1).startSec < HABIT.spreadSec) return [];
  return linksIn(recent, Math.max(HABIT.least, recent.length * HABIT.share));
}

const labelOf = ({ label, currency, direction }) => [nameKey(label), currency, direction].join();

/** Each label at the price that it has mostly had of late. One whose price is never the same twice is left out. */
function usualEntries(precedents, least) {
  const entries = precedents.flatMap((precedent) => precedent.entries);
  return grouped(entries, labelOf)
    .map((sameLabel) => grouped(sameLabel.slice(0, LAST_PRICES), ({ amountMinor }) => amountMinor)[0])
    .filter((samePrice) => samePrice.length >= least)
    .map(([entry]) => entry);
}

const refIdsOf = (links) => links.map(({ refId }) => refId).join();

const recurring = (lists, least) =>
  grouped(lists, refIdsOf)
    .filter((group) => group.length >= least && group[0].length > 0)
    .map(([links]) => links);

/** What to offer the `block` in one tap each, of what it lacks: { entry } or { links }. */
export function suggestCompanions(precedents, block) {
  const least = precedents.length > FEW_PRECEDENTS ? 2 : 1;
  const isPlaced = block.links.some(({ kind }) => kind === 'place');
  const isWanted = (link) => !isAmong(block.links, link) && !(isPlaced && link.kind === 'place');
  const ofKinds = (...kinds) =>
    precedents.map(({ links }) => kinds.flatMap((kind) => links.filter((link) => link.kind === kind)));

  const entries = usualEntries(precedents, least)
    .filter((entry) => !block.entries.some((held) => labelOf(held) === labelOf(entry)))
    .slice(0, MOST.entries);
  const lists = [
    ...recurring(ofKinds('person', 'place'), least).slice(0, MOST.companies),
    ...recurring(ofKinds('person'), least).slice(0, 1),
    ...linksIn(precedents, least)
      .filter(({ kind }) => kind !== 'person')
      .map((link) => [link]),
  ].map((links) => links.filter(isWanted));
  const distinct = [...new Map(lists.map((links) => [refIdsOf(links), links])).values()].filter(
    (links) => links.length,
  );
  return [...entries.map((entry) => ({ entry })), ...distinct.map((links) => ({ links }))].slice(0, MOST.chips);
}

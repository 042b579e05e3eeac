// `usual` lists the links that the keeper has made usual for each category, as `db/usualLinks.js` gives them.
import { dateAt, dayStartSec } from '../zones';

const toChoice = ({ kind, refId, name }) => ({ kind, refId, name });

const isKept = (link, categoryId) => link.categoryId === categoryId && !link.isDeclined;

export const usualChoices = (usual, categoryId) => usual.filter((link) => isKept(link, categoryId)).map(toChoice);

/** What a block starts with. An item is in no block from before it was bought. */
export const startingLinks = (usual, { categoryId, startSec, zone }) =>
  usual.filter((link) => isKept(link, categoryId) && !(link.fromDate > dateAt(startSec, zone))).map(toChoice);

/** The block's links, bar those that came with its category. */
export function ownLinks(usual, block) {
  const brought = usualChoices(usual, block.categoryId);
  return block.links.filter((link) => !brought.some(({ refId }) => refId === link.refId));
}

/** The block's links once it has become another category: one's usual links make way for the other's. */
export function linksAsCategory(usual, block, categoryId) {
  if (categoryId === block.categoryId) return block.links;
  const kept = ownLinks(usual, block);
  const added = startingLinks(usual, { ...block, categoryId });
  return [...kept, ...added.filter((link) => !kept.some(({ refId }) => refId === link.refId))];
}

/**
 * `linksAsCategory` for many blocks of one category and zone, given by their `starts`. Lists each usual link with the
 * blocks that should have it, or with `isLinked` false should not.
 */
export function planUsualLinks(usual, { categoryId: oldId, zone, starts }, categoryId) {
  const arriving = usual
    .filter((link) => isKept(link, categoryId))
    .map((link) => ({ link: toChoice(link), fromSec: link.fromDate ? dayStartSec(link.fromDate, zone) : -Infinity }));
  const fromSecOf = ({ refId }) => arriving.find(({ link }) => link.refId === refId)?.fromSec ?? Infinity;
  return [
    ...usualChoices(usual, oldId).map((link) => ({
      link,
      isLinked: false,
      starts: starts.filter((sec) => sec < fromSecOf(link)),
    })),
    ...arriving.map(({ link, fromSec }) => ({ link, isLinked: true, starts: starts.filter((sec) => sec >= fromSec) })),
  ];
}

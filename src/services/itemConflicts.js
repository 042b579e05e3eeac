import { selectDatedFacts } from '../db/items';
import { listConflicts, refuseNewConflicts } from '../domain/itemConflicts';

/**
 * Runs `write` inside a step, and refuses it if the records of the items then contradict each other in a new way.
 * The same call with `isConfirmed` goes through.
 */
export async function unlessConflicting(sql, moment, { itemIds, isConfirmed }, write) {
  const ids = [...new Set(itemIds)].filter(Boolean);
  if (isConfirmed || !ids.length) return write();
  const selectConflicts = async () =>
    (await selectDatedFacts(sql, ids, moment.nowSec)).flatMap((facts) => listConflicts(facts, moment.zone));
  const before = await selectConflicts();
  const result = await write();
  refuseNewConflicts(before, await selectConflicts());
  return result;
}

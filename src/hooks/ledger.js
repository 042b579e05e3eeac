// What the Ledger shows: the stored records, with a switch that is on its way to them.
import { create } from 'zustand';
import { blocksAfter } from '../domain/block';
import { latestEdge, planStart } from '../domain/edits/live';
import { overlaps } from '../domain/spans';
import { loadCategories } from '../services/categories';
import { momentOf } from '../services/environment';
import { loadNextSteps } from '../services/history';
import { loadDay } from '../services/ledgerReads';
import { loadPresent } from '../services/present';
import { hideNotice } from '../store/notice';
import { useTicker } from '../store/ticker';
import { callService, expectQuery, useLiveQuery } from './data';
import { syncTicker } from './ticking';

const useUnstored = create(() => ({ change: null }));

/** Reads what a launch shows first. */
export const expectLedger = () =>
  Promise.all([
    expectQuery(loadCategories),
    expectQuery(loadPresent),
    expectQuery(loadDay, useTicker.getState().today),
    expectQuery(loadNextSteps),
  ]);

/** The query of a day. */
export function useDay(date) {
  const { data: day, error, refetch } = useLiveQuery(loadDay, date);
  const { change } = useUnstored();
  const blocks = day && change && blocksAfter(day.blocks, change).filter((block) => overlaps(block, day));
  return { data: blocks ? { ...day, blocks } : day, error, refetch };
}

/** The block that a switch has begun and is still storing, or undefined. */
export const useUnstoredLive = () => useUnstored(({ change }) => change?.after.at(-1));

/**
 * Shows a switch from the `last` block at once, for as long as `store(options)` takes. If that fails, the Ledger is
 * back as it was. The options hold the new block's id, so that a tap on it finds it.
 */
export async function showSwitchAhead(last, categoryId, store) {
  const moment = callService(momentOf);
  // Behind another switch, `last` is out of date. With the clock behind, this one will be refused.
  if (useUnstored.getState().change || moment.nowSec < latestEdge(last)) return store({ categoryId });
  const options = { categoryId, startedId: moment.newId() };
  useUnstored.setState({ change: planStart(moment, last ? [last] : [], options) });
  syncTicker({ coarse: true });
  // Its Undo is of the step before.
  hideNotice();
  try {
    return await store(options);
  } finally {
    useUnstored.setState({ change: null });
  }
}

import { useEffect } from 'react';
import { addDays } from '../domain/dates';
import * as edits from '../services/ledgerEdits';
import * as reads from '../services/ledgerReads';
import { callService, liveRead, screenRead } from './data';
import { undoableAction } from './history';

const READ_AHEAD_MS = 150;

const useOneDay = liveRead('day', reads.loadDay);

/** A day, with the days on either side read ahead once it has been drawn. */
export function useDay(date) {
  const query = useOneDay(date);
  useEffect(() => {
    const timer = setTimeout(() => [-1, 1].forEach((step) => useOneDay.prefetch(addDays(date, step))), READ_AHEAD_MS);
    return () => clearTimeout(timer);
  }, [date, query.dataUpdatedAt]);
  return query;
}

export const usePresent = liveRead('present', reads.loadPresent);
export const useCoverage = screenRead('coverage', reads.loadCoverage);

// Read before a sheet opens, so that it does not change height under the thumb.
export const readSlot = (sec) => callService(reads.loadSlot, sec);
export const readDetailNames = (blocks) => callService(reads.loadDetailNames, blocks);

export const startBlock = undoableAction(edits.startBlock);
export const stopBlock = undoableAction(edits.stopBlock);
export const backfillSlot = undoableAction(edits.backfillSlot);
export const extendOverSlot = undoableAction(edits.extendOverSlot);
export const splitBlock = undoableAction(edits.splitBlock);
export const insertIntoBlock = undoableAction(edits.insertIntoBlock);
export const deleteBlock = undoableAction(edits.deleteBlock);
export const mergeBlocks = undoableAction(edits.mergeBlocks);
export const moveBoundary = undoableAction(edits.moveBoundary);

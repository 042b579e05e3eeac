import * as edits from '../services/ledgerEdits';
import * as reads from '../services/ledgerReads';
import { callService, liveRead, screenRead } from './data';
import { undoableAction } from './history';

export const useDay = liveRead('day', reads.loadDay);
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

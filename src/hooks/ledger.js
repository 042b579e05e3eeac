import * as edits from '../services/ledgerEdits';
import * as reads from '../services/ledgerReads';
import { liveRead, onceRead, screenRead } from './data';
import { undoableAction } from './history';

export const useDay = liveRead('day', reads.loadDay);
export const usePresent = liveRead('present', reads.loadPresent);
export const useSlot = onceRead('slot', reads.loadSlot);
export const useCoverage = screenRead('coverage', reads.loadCoverage);
export const useFirstDate = screenRead('firstDate', reads.loadFirstDate);

export const startBlock = undoableAction(edits.startBlock);
export const stopBlock = undoableAction(edits.stopBlock);
export const backfillSlot = undoableAction(edits.backfillSlot);
export const extendOverSlot = undoableAction(edits.extendOverSlot);
export const splitBlock = undoableAction(edits.splitBlock);
export const insertIntoBlock = undoableAction(edits.insertIntoBlock);
export const deleteBlock = undoableAction(edits.deleteBlock);
export const mergeBlocks = undoableAction(edits.mergeBlocks);
export const moveBoundary = undoableAction(edits.moveBoundary);

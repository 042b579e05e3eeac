// The timeline's gestures, which change a stored block in the ledger and a drafted one in its draft.
import { planBoundaryMove, planInsert, planSplit } from '../../domain/edits/reshape';
import { runAction } from '../../hooks/actions';
import { insertIntoBlock, moveBoundary, splitBlock } from '../../services/ledgerEdits';
import { correctDraft } from '../catchUp/usualDraft';

export const split = async (block, options) =>
  block.isDraft
    ? correctDraft((moment) => planSplit(moment, block, options))
    : runAction(splitBlock, { blockId: block.id, ...options });

export const insertInto = async (block, options) =>
  block.isDraft
    ? correctDraft((moment) => planInsert(moment, block, options))
    : runAction(insertIntoBlock, { blockId: block.id, ...options });

export const moveBetween = async (first, second, atSec) =>
  first.isDraft
    ? correctDraft((moment) => planBoundaryMove(moment, first, second, { atSec }))
    : runAction(moveBoundary, { blockIds: [first.id, second.id], atSec });

import { makeBlock, replaceBlocks, reviseBlock } from '../../domain/block';
import { planDelete } from '../../domain/edits/reshape';
import { planTakeOver } from '../../domain/edits/usualDraft';
import { rankScores, scoreNext } from '../../domain/habits/next';
import { useCategories } from '../../hooks/categories';
import { callService } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadEpisodes } from '../../services/habits';
import { openOverlay } from '../../store/overlays';
import { CategoryChips } from '../category/CategoryChips';
import { Chip } from '../common/Chip';
import { ChipRail } from '../common/ChipRail';
import { Sheet } from '../common/Sheet';
import { openBoundary } from '../ledger/BoundarySheet';
import { ExtendChips } from '../ledger/GapControls';
import { openInsert } from '../ledger/InsertSheet';
import { openSplit } from '../ledger/SplitSheet';
import { correctDraft, currentUsualDraft } from './usualDraft';

/** Corrects a drafted `block`, or without one drafts the `span` of a gap between them. */
function DraftBlockSheet({ span, block, episodes, close }) {
  const format = useFormat();
  const { t, zone } = format;
  const { byId } = useCategories();
  const blocks = currentUsualDraft()?.blocks ?? [];
  const slot = {
    ...span,
    previous: blocks.find(({ endSec }) => endSec === span.startSec),
    next: blocks.find(({ startSec }) => startSec === span.endSec),
  };
  const correct = (plan) => close(correctDraft(plan));
  const pick = (categoryId) =>
    correct((moment) =>
      block
        ? replaceBlocks([block], [reviseBlock(moment, block, { categoryId })])
        : replaceBlocks([], [makeBlock(moment, { ...span, categoryId })]),
    );
  const boundary = (first, second, other) =>
    other && (
      <Chip
        icon="swap-vertical-outline"
        title={t('ledger.boundary.short', { time: format.time(second.startSec) })}
        label={t('ledger.boundary.with', {
          category: byId[other.categoryId].title,
          time: format.time(second.startSec),
        })}
        onPress={() => close(openBoundary(first, second))}
      />
    );
  const name = block ? byId[block.categoryId].title : t('ledger.unrecorded');
  const likelyIds = rankScores(scoreNext(episodes, { atSec: span.startSec, zone }));
  return (
    <Sheet title={t('usual.blockTitle', { name, span: format.span(span) })} close={close}>
      {block && (
        <ChipRail>
          <Chip icon="trash-outline" title={t('usual.leaveOut')} onPress={() => correct(() => planDelete(block))} />
          <Chip icon="cut-outline" title={t('ledger.split.action')} onPress={() => close(openSplit(block))} />
          <Chip icon="enter-outline" title={t('ledger.insert.action')} onPress={() => close(openInsert(block))} />
          {boundary(slot.previous, block, slot.previous)}
          {boundary(block, slot.next, slot.next)}
        </ChipRail>
      )}
      <ExtendChips
        slot={slot}
        span={span}
        onPick={(side) => correct((moment) => planTakeOver(moment, slot[side], span, block))}
      />
      <CategoryChips
        label={t('usual.whatInstead')}
        likelyIds={likelyIds.filter((id) => id !== block?.categoryId)}
        onPick={pick}
      />
    </Sheet>
  );
}

/** Opens a `segment` of the day that lies in the draft. */
export async function openDrafted({ block, ...segment }) {
  const { startSec, endSec } = block ?? segment;
  return openOverlay(DraftBlockSheet, { span: { startSec, endSec }, block, episodes: await callService(loadEpisodes) });
}

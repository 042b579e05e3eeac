import { MINUTE_SEC } from '../../domain/dates';
import { lengthSoFar } from '../../domain/spans';
import { useCategories } from '../../hooks/categories';
import { useFormat } from '../../hooks/useFormat';
import { useCoarseNow } from '../../store/ticker';
import { catchUp } from '../catchUp/catchUp';
import { Chip } from '../common/Chip';
import { Across } from '../common/Layout';
import { openBoundary } from './BoundarySheet';
import { openInsert } from './InsertSheet';
import { openMerge } from './MergeSheet';
import { openSplit } from './SplitSheet';

const WORTH_CATCHING_UP_SEC = 30 * MINUTE_SEC;

/** The timeline's gestures as plain buttons, for a stored block. `onDone` follows an edit that was made. */
export function BlockActions({ block, previous, next, onDone }) {
  const { t, time } = useFormat();
  const { byId } = useCategories();
  const nowSec = useCoarseNow();
  const run =
    (open, ...blocks) =>
    async () =>
      (await open(...blocks)) && onDone();
  const touching = [
    { other: previous, pair: [previous, block], mergeTitle: t('ledger.merge.withPrevious') },
    { other: next, pair: [block, next], mergeTitle: t('ledger.merge.withNext') },
  ].filter(({ other, pair }) => other && pair[0].endSec === pair[1].startSec);

  return (
    <Across wrap>
      <Chip icon="cut-outline" title={t('ledger.split.action')} onPress={run(openSplit, block)} />
      <Chip icon="enter-outline" title={t('ledger.insert.action')} onPress={run(openInsert, block)} />
      {lengthSoFar(block, nowSec) >= WORTH_CATCHING_UP_SEC && (
        <Chip icon="play-forward-outline" title={t('catchUp.action')} onPress={run(catchUp, block)} />
      )}
      {touching.map(({ other, pair }) => {
        const words = { category: byId[other.categoryId]?.title, time: time(pair[1].startSec) };
        return (
          <Chip
            key={other.id}
            icon="swap-vertical-outline"
            title={t('ledger.boundary.short', words)}
            label={t('ledger.boundary.with', words)}
            onPress={run(openBoundary, ...pair)}
          />
        );
      })}
      {touching
        .filter(({ other }) => other.categoryId === block.categoryId)
        .map(({ pair, mergeTitle }) => (
          <Chip key={mergeTitle} icon="git-merge-outline" title={mergeTitle} onPress={run(openMerge, ...pair)} />
        ))}
    </Across>
  );
}

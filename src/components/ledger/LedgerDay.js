import { useFocusEffect } from 'expo-router';
import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';
import { segmentDay, summariseDay } from '../../domain/day';
import { useCategories } from '../../hooks/categories';
import { useLiveQuery } from '../../hooks/data';
import { savePreferences } from '../../hooks/session';
import { useFormat } from '../../hooks/useFormat';
import { useStable } from '../../hooks/useStable';
import { loadNextSteps } from '../../services/history';
import { chooseDay } from '../../store/selectedDay';
import { useOwner } from '../../store/session';
import { useCoarseNow, useToday } from '../../store/ticker';
import { GUTTER, themedStyles } from '../../theme';
import { Blank } from '../common/Blank';
import { Card } from '../common/Card';
import { useNoticeAbove } from '../common/noticeClearance';
import { openBlock } from '../block/openBlock';
import { TAB_BAR_HEIGHT } from '../shell/TabBar';
import { openBackfill } from './BackfillSheet';
import { middleOf, rangeInside } from './cuts';
import { DayList } from './DayList';
import { DayToolbar } from './DayToolbar';
import { describeSegment } from './describeSegment';
import { Dock } from './Dock';
import { SelectionBar } from './SelectionBar';
import { openSplit } from './SplitSheet';
import { Timeline } from './Timeline';
import { useDayTarget } from './useDayTarget';

export const LedgerDay = memo(function LedgerDay({ day }) {
  const styles = useStyles();
  const format = useFormat();
  const nowSec = useCoarseNow();
  const today = useToday();
  const { byId } = useCategories();
  const isList = useOwner().ledgerView === 'list';
  const { target, setTarget, reset } = useDayTarget(day, day.date === today);
  const measureDock = useNoticeAbove(TAB_BAR_HEIGHT);
  // Null, or the up to two blocks selected. They stay selected from one day to the next, to merge across midnight.
  const [selected, setSelected] = useState(null);
  useFocusEffect(useCallback(() => () => setSelected(null), []));
  // Undo and Redo can change or remove what is selected.
  const lastStepId = useLiveQuery(loadNextSteps).data?.toUndo?.stepId;
  const [seenStepId, setSeenStepId] = useState(lastStepId);
  if (seenStepId !== lastStepId) {
    setSeenStepId(lastStepId);
    setSelected(selected && []);
  }

  const everySegment = segmentDay(day, nowSec);
  const summary = summariseDay(everySegment, nowSec);
  const segments = everySegment.filter((segment) => segment.block || summary.gaps.includes(segment));
  const isSelected = (block) => selected.some(({ id }) => id === block.id);
  const bands = segments.map((segment) => ({
    ...describeSegment(segment, day, byId, format),
    blockId: segment.block?.id,
    isSelected: selected && segment.block ? isSelected(segment.block) : undefined,
    isMarked: !segment.block && target.isGap === true && target.sec === segment.startSec,
  }));

  const { press, hold, showNow } = useStable({
    press(index) {
      const { block, ...gap } = segments[index];
      if (!block) return openBackfill(gap, day);
      if (!selected) return openBlock(block);
      return setSelected(
        isSelected(block) ? selected.filter(({ id }) => id !== block.id) : [...selected.slice(-1), block],
      );
    },
    showNow: () => (day.date === today ? reset() : chooseDay(today)),
    hold: (index) => !selected && openSplit(segments[index].block, middleOf(rangeInside(segments[index], nowSec))),
  });

  function goToNextGap() {
    const gap = (target.isGap && summary.gaps.find(({ startSec }) => startSec > target.sec)) || summary.gaps[0];
    setTarget({ sec: gap.startSec, share: 0.2, animated: true, isGap: true });
  }

  const view = { segments, bands, target, onPress: press };
  return (
    <>
      <DayToolbar
        summary={summary}
        onNextGap={goToNextGap}
        isList={isList}
        onToggleList={() => savePreferences({ ledgerView: isList ? 'timeline' : 'list' }).then(reset)}
        onSelect={() => setSelected(selected ? null : [])}
      />
      <Card flush style={styles.day}>
        {day.startSec > nowSec && !segments.length ? (
          <Blank icon="hourglass-outline" message={format.t('ledger.notYet')} />
        ) : isList ? (
          <DayList {...view} onHold={hold} />
        ) : (
          <Timeline {...view} day={day} nowSec={nowSec} setTarget={setTarget} onSplit={selected ? null : openSplit} />
        )}
      </Card>
      <View style={styles.dock} onLayout={measureDock}>
        {selected ? (
          <SelectionBar
            blocks={[...selected].sort((a, b) => a.startSec - b.startSec)}
            onDone={() => setSelected(null)}
          />
        ) : (
          <Dock onStarted={showNow} />
        )}
      </View>
    </>
  );
});

const useStyles = themedStyles(() => ({
  day: { flex: 1, marginHorizontal: GUTTER - 4, paddingVertical: 0 },
  dock: { paddingHorizontal: GUTTER - 4, paddingVertical: 8, gap: 8 },
}));

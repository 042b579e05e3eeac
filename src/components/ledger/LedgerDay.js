import { memo } from 'react';
import { View } from 'react-native';
import { segmentDay, summariseDay, withoutFreshGap } from '../../domain/day';
import { withDraft } from '../../domain/edits/usualDraft';
import { covers, inTimeOrder, overlaps } from '../../domain/spans';
import { useCategories } from '../../hooks/categories';
import { savePreferences } from '../../hooks/session';
import { useFormat } from '../../hooks/useFormat';
import { useStable } from '../../hooks/useStable';
import { chooseDay } from '../../store/selectedDay';
import { useOwner } from '../../store/session';
import { useCoarseNow, useToday } from '../../store/ticker';
import { GUTTER, themedStyles } from '../../theme';
import { DraftBar } from '../catchUp/DraftBar';
import { openDrafted } from '../catchUp/DraftBlockSheet';
import { useUsualDraft } from '../catchUp/usualDraft';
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
import { useSelection } from './useSelection';

export const LedgerDay = memo(function LedgerDay({ day }) {
  const styles = useStyles();
  const format = useFormat();
  const nowSec = useCoarseNow();
  const today = useToday();
  const { byId } = useCategories();
  const isList = useOwner().ledgerView === 'list';
  const { target, setTarget, reset } = useDayTarget(day, day.date === today);
  const measureDock = useNoticeAbove(TAB_BAR_HEIGHT);
  const { selected, isSelected, toggleMode, toggle } = useSelection();
  const draft = useUsualDraft();
  const isDrafting = Boolean(draft) && !selected && overlaps(draft.span, day);

  const recorded = segmentDay(day, nowSec);
  const summary = summariseDay(recorded, nowSec);
  const segments = withoutFreshGap(isDrafting ? segmentDay(withDraft(day, draft.blocks), nowSec) : recorded, nowSec);
  const bands = segments.map((segment) => ({
    ...describeSegment(segment, day, byId, format),
    blockId: segment.block?.id,
    isSelected: selected && segment.block ? isSelected(segment.block) : undefined,
    isMarked: !segment.block && target.isGap === true && target.sec === segment.startSec,
  }));

  const { press, hold, showNow } = useStable({
    press(index) {
      const { block, ...gap } = segments[index];
      if (isDrafting && (!block || block.isDraft)) return openDrafted(segments[index]);
      if (!block) return openBackfill(gap, day);
      return selected ? toggle(block) : openBlock(block);
    },
    showNow: () => (day.date === today ? reset() : chooseDay(today)),
    hold: (index) => !selected && openSplit(segments[index].block, middleOf(rangeInside(segments[index], nowSec))),
  });

  function goToNextGap() {
    const gap = (target.isGap && summary.gaps.find(({ startSec }) => startSec > target.sec)) || summary.gaps[0];
    setTarget({ sec: gap.startSec, share: 0.2, animated: true, isGap: true });
  }

  const view = { day, segments, bands, target, setTarget, onPress: press };
  return (
    <>
      <DayToolbar
        day={day}
        summary={summary}
        onNextGap={goToNextGap}
        isList={isList}
        onToggleList={() => savePreferences({ ledgerView: isList ? 'timeline' : 'list' }).then(reset)}
        onSelect={toggleMode}
        isDrafting={isDrafting}
      />
      <Card flush style={styles.day}>
        {day.startSec > nowSec && !segments.length ? (
          <Blank icon="hourglass-outline" message={format.t('ledger.notYet')} />
        ) : isList ? (
          <DayList {...view} onHold={hold} />
        ) : (
          <Timeline {...view} nowSec={nowSec} onSplit={selected ? null : openSplit} />
        )}
      </Card>
      <View style={styles.dock} onLayout={measureDock}>
        {selected ? (
          <SelectionBar blocks={inTimeOrder(selected)} onDone={toggleMode} />
        ) : isDrafting ? (
          <DraftBar draft={draft} day={day} hasOtherGaps={summary.gaps.some((gap) => !covers(draft.span, gap))} />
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

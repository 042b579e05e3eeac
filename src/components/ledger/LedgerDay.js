import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { segmentDay, summariseDay, withoutFreshGap } from '../../domain/day';
import { withDraft } from '../../domain/edits/usualDraft';
import { covers, inTimeOrder, overlaps } from '../../domain/spans';
import { useCategories } from '../../hooks/categories';
import { useLiveQuery } from '../../hooks/data';
import { useDay } from '../../hooks/ledger';
import { savePreferences } from '../../hooks/session';
import { useFormat } from '../../hooks/useFormat';
import { useStable } from '../../hooks/useStable';
import { loadPresent } from '../../services/present';
import { chooseDay, useSelectedDay } from '../../store/selectedDay';
import { useOwner } from '../../store/session';
import { useCoarseNow, useToday } from '../../store/ticker';
import { GUTTER, TAB_BAR_HEIGHT } from '../../theme';
import { DraftBar } from '../catchUp/DraftBar';
import { openDrafted } from '../catchUp/DraftBlockSheet';
import { useUsualDraft } from '../catchUp/usualDraft';
import { Blank } from '../common/Blank';
import { Card } from '../common/Card';
import { Loaded } from '../common/Loaded';
import { useNoticeAbove } from '../common/noticeClearance';
import { openBlock } from '../block/openBlock';
import { openBackfill } from './BackfillSheet';
import { middleOf, rangeInside } from './cuts';
import { DayList } from './DayList';
import { DayToolbar } from './DayToolbar';
import { Dock } from './Dock';
import { SelectionBar } from './SelectionBar';
import { openSplit } from './SplitSheet';
import { Timeline } from './Timeline';
import { useDayTarget } from './useDayTarget';
import { useSelection } from './useSelection';

function Foot({ children }) {
  return (
    <View style={styles.dock} onLayout={useNoticeAbove(TAB_BAR_HEIGHT)}>
      {children}
    </View>
  );
}

const LedgerDay = memo(function LedgerDay({ day, categories }) {
  const format = useFormat();
  const nowSec = useCoarseNow();
  const today = useToday();
  const isList = useOwner().ledgerView === 'list';
  const { target, setTarget, reset } = useDayTarget(day, day.date === today);
  const { selected, isSelected, toggleMode, toggle } = useSelection();
  const draft = useUsualDraft();
  const isDrafting = Boolean(draft) && !selected && overlaps(draft.span, day);

  const recorded = segmentDay(day, nowSec);
  const summary = summariseDay(recorded, nowSec);
  const segments = withoutFreshGap(isDrafting ? segmentDay(withDraft(day, draft.blocks), nowSec) : recorded, nowSec);

  const { press, hold, showNow, toggleList, select } = useStable({
    press(segment) {
      const { block, startSec, endSec } = segment;
      if (isDrafting && (!block || block.isDraft)) return openDrafted(segment);
      if (!block) return openBackfill({ startSec, endSec }, day);
      return selected ? toggle(block) : openBlock(block);
    },
    hold: (segment) => !selected && openSplit(segment.block, middleOf(rangeInside(segment, nowSec))),
    showNow: () => (day.date === today ? reset() : chooseDay(today)),
    toggleList: () => savePreferences({ ledgerView: isList ? 'timeline' : 'list' }).then(reset),
    select: toggleMode,
  });

  function goToNextGap() {
    const gap = (target.isGap && summary.gaps.find(({ startSec }) => startSec > target.sec)) || summary.gaps[0];
    setTarget({ sec: gap.startSec, share: 0.2, animated: true, isGap: true });
  }

  const isMarked = ({ block, startSec }) => !block && target.isGap === true && target.sec === startSec;
  const bandProps = (segment) => ({
    segment,
    names: day.names,
    categories,
    isSelected: selected && segment.block ? isSelected(segment.block) : undefined,
    isMarked: (segment.crowd ?? [segment]).some(isMarked),
    onPress: press,
  });
  const view = { day, segments, categories, bandProps, target, setTarget };
  return (
    <>
      <DayToolbar
        day={day}
        summary={summary}
        onNextGap={goToNextGap}
        isList={isList}
        onToggleList={toggleList}
        onSelect={select}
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
      <Foot>
        {selected ? (
          <SelectionBar blocks={inTimeOrder(selected)} onDone={toggleMode} />
        ) : isDrafting ? (
          <DraftBar draft={draft} day={day} hasOtherGaps={summary.gaps.some((gap) => !covers(draft.span, gap))} />
        ) : (
          <Dock onStarted={showNow} />
        )}
      </Foot>
    </>
  );
});

export function SelectedDay() {
  // Read beside the day and handed down with it, so that neither is ever newer than the other.
  const { isLoaded, byId } = useCategories();
  // Asked for here too, so that the day and the dock appear together.
  const { isPending } = useLiveQuery(loadPresent);
  const query = useDay(useSelectedDay());
  return <Loaded query={query}>{(day) => isLoaded && !isPending && <LedgerDay day={day} categories={byId} />}</Loaded>;
}

const styles = StyleSheet.create({
  day: { flex: 1, marginHorizontal: GUTTER - 4, paddingVertical: 0 },
  dock: { paddingHorizontal: GUTTER - 4, paddingVertical: 8, gap: 8 },
});

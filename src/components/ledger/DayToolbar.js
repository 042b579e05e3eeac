import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { isOverlong } from '../../domain/habits/lengths';
import { overlaps } from '../../domain/spans';
import { useCategories } from '../../hooks/categories';
import { useLiveQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadPresent } from '../../services/present';
import { useCoarseNow } from '../../store/ticker';
import { GUTTER, TARGET } from '../../theme';
import { catchUp } from '../catchUp/catchUp';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Across } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { UndoButtons } from '../history/UndoButtons';

const ROOM_FOR_WORDS = 360;

/** A forgotten block leaves no gap, so a day that holds one is not called whole. */
function useOverlongBlock(day) {
  const nowSec = useCoarseNow();
  const { unattended = [] } = useLiveQuery(loadPresent).data ?? {};
  return day.startSec <= nowSec && unattended.find((block) => isOverlong(block, nowSec) && overlaps(block, day));
}

function DayTotals({ day, summary: { recordedSec, unrecordedSec, gaps }, onNextGap }) {
  const { t, shares, list } = useFormat();
  const { byId } = useCategories();
  const { width, fontScale } = useWindowDimensions();
  const overlong = useOverlongBlock(day);
  // The seconds since Stop are not shown as a gap, so they are no share.
  const [recordedLength, gapLength] = shares(recordedSec, gaps.length ? unrecordedSec : 0);
  const recorded = t('ledger.recorded', { duration: recordedLength });

  let verdict = recordedSec > 0 && { words: t('ledger.noGaps'), icon: 'checkmark-circle' };
  if (gaps.length) {
    const words = t('ledger.gaps', { count: gaps.length, duration: gapLength });
    verdict = { words, icon: 'arrow-down-circle', labelKey: 'ledger.nextGap', onPress: onNextGap };
  } else if (overlong) {
    const words = t('catchUp.tooLong', { category: byId[overlong.categoryId].title });
    verdict = { words, icon: 'help-circle', labelKey: 'catchUp.tooLongLabel', onPress: () => catchUp(overlong) };
  }
  const color = verdict.onPress ? 'orange' : 'green';
  const content = (
    <>
      <Txt variant="strong" lines={1}>
        {width / fontScale < ROOM_FOR_WORDS ? recordedLength : recorded}
      </Txt>
      {verdict && (
        <Across gap={4}>
          <Icon name={verdict.icon} size={15} color={color} />
          <Txt variant="meta" color={color} lines={1} style={styles.left}>
            {verdict.words}
          </Txt>
        </Across>
      )}
    </>
  );
  if (!verdict.onPress) return <View style={styles.totals}>{content}</View>;
  const label = t(verdict.labelKey, { summary: list([recorded, verdict.words]) });
  return (
    <Touch label={label} onPress={verdict.onPress} style={styles.totals}>
      {content}
    </Touch>
  );
}

/** While a draft is shown, what edits the stored ledger steps aside. */
const Tools = memo(function Tools({ isList, isDrafting, onToggleList, onSelect }) {
  const { t } = useFormat();
  return (
    <>
      {!isDrafting && (
        <>
          <UndoButtons />
          <Touch label={t('ledger.merge.select')} onPress={onSelect} style={styles.merge}>
            <Icon name="git-merge-outline" size={18} color="text" />
            <Txt variant="meta" maxFontSizeMultiplier={1.2}>
              {t('ledger.merge.action')}
            </Txt>
          </Touch>
        </>
      )}
      <IconButton
        icon={isList ? 'time-outline' : 'list-outline'}
        label={t(isList ? 'ledger.showTimeline' : 'ledger.showList')}
        onPress={onToggleList}
      />
    </>
  );
});

export function DayToolbar({ day, summary, onNextGap, ...tools }) {
  return (
    <Across gap={0} style={styles.bar}>
      <DayTotals day={day} summary={summary} onNextGap={onNextGap} />
      <Tools {...tools} />
    </Across>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: GUTTER + 4, paddingRight: 8, paddingBottom: 4 },
  totals: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
  left: { flexShrink: 1 },
  merge: { minWidth: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { GUTTER, TARGET } from '../../theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Across } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { UndoButtons } from '../history/UndoButtons';

function DayTotals({ summary: { recordedSec, unrecordedSec, gaps }, onNextGap }) {
  const { t, shares, list } = useFormat();
  // The seconds since Stop are not shown as a gap, so they are no share.
  const [recordedLength, gapLength] = shares(recordedSec, gaps.length ? unrecordedSec : 0);
  const recorded = t('ledger.recorded', { duration: recordedLength });
  const left = gaps.length ? t('ledger.gaps', { count: gaps.length, duration: gapLength }) : t('ledger.noGaps');
  const color = gaps.length ? 'orange' : 'green';
  const content = (
    <>
      <Txt variant="strong" lines={1}>
        {recorded}
      </Txt>
      {(gaps.length > 0 || recordedSec > 0) && (
        <Across gap={4}>
          <Icon name={gaps.length ? 'arrow-down-circle' : 'checkmark-circle'} size={15} color={color} />
          <Txt variant="meta" color={color} lines={1} style={styles.left}>
            {left}
          </Txt>
        </Across>
      )}
    </>
  );
  if (!gaps.length) return <View style={styles.totals}>{content}</View>;
  return (
    <Touch label={t('ledger.nextGap', { summary: list([recorded, left]) })} onPress={onNextGap} style={styles.totals}>
      {content}
    </Touch>
  );
}

export function DayToolbar({ summary, onNextGap, isList, onToggleList, onSelect }) {
  const { t } = useFormat();
  return (
    <Across gap={0} style={styles.bar}>
      <DayTotals summary={summary} onNextGap={onNextGap} />
      <UndoButtons />
      <IconButton icon="git-merge-outline" label={t('ledger.merge.select')} onPress={onSelect} />
      <IconButton
        icon={isList ? 'time-outline' : 'list-outline'}
        label={t(isList ? 'ledger.showTimeline' : 'ledger.showList')}
        onPress={onToggleList}
      />
    </Across>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: GUTTER + 4, paddingRight: 8, paddingBottom: 4 },
  totals: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
  left: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { redo, undo } from '../../hooks/history';
import { useFormat } from '../../hooks/useFormat';
import { useHistory } from '../../store/history';
import { GUTTER, TARGET } from '../../theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Across } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';

function DayTotals({ summary: { recordedSec, unrecordedSec, gaps }, onNextGap }) {
  const { t, duration, list } = useFormat();
  const recorded = t('ledger.recorded', { duration: duration(recordedSec) });
  const left = gaps.length
    ? t('ledger.gaps', { count: gaps.length, duration: duration(unrecordedSec) })
    : t('ledger.noGaps');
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
  const canUndo = useHistory((history) => history.done.length > 0);
  const canRedo = useHistory((history) => history.undone.length > 0);
  return (
    <Across gap={0} style={styles.bar}>
      <DayTotals summary={summary} onNextGap={onNextGap} />
      <IconButton icon="arrow-undo-outline" label={t('history.undo')} disabled={!canUndo} onPress={() => undo()} />
      <IconButton icon="arrow-redo-outline" label={t('history.redo')} disabled={!canRedo} onPress={() => redo()} />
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

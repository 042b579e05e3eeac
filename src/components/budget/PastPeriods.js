import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { periodLabel } from '../../i18n/periodTitle';
import { Icon } from '../common/Icon';
import { Across, Down } from '../common/Layout';
import { Txt } from '../common/Txt';

/** A tick or a cross for each of `loadPastPeriods`, on a slab whose label speaks them. */
export function PastPeriods({ past }) {
  const format = useFormat();
  return (
    <Across wrap style={styles.row}>
      {past.map(({ period, isMet }) => (
        <Down key={period.first} gap={0} style={styles.period}>
          <Icon name={isMet ? 'checkmark-circle' : 'close-circle-outline'} color={isMet ? 'slabGreen' : 'slabRed'} />
          <Txt variant="meta" color="onSlabMuted">
            {periodLabel(format, period)}
          </Txt>
        </Down>
      ))}
    </Across>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 4 },
  period: { minWidth: 26, alignItems: 'center' },
});

import { StyleSheet } from 'react-native';
import { clampTo } from '../../domain/spans';
import { useFormat } from '../../hooks/useFormat';
import { InstantField } from '../common/InstantField';
import { Across } from '../common/Layout';

/** The `startSec` and `endSec` of a form, each clamped to `range` as it is picked. */
export function SpanFields({ form, range, withDate }) {
  const { t } = useFormat();
  const { startSec, endSec } = form.values;
  const field = (name, label, likelyRange) => (
    <InstantField
      label={label}
      value={form.values[name]}
      onChange={(sec) => form.set({ [name]: sec === null ? null : clampTo(sec, range.minSec, range.maxSec) })}
      range={likelyRange}
      edges={[range.minSec, range.maxSec]}
      withDate={withDate}
      withSteps={!withDate}
      style={withDate ? styles.whole : styles.half}
    />
  );
  return (
    <Across wrap style={styles.fields}>
      {field('startSec', t('ledger.from'), { ...range, maxSec: endSec ?? range.maxSec })}
      {field('endSec', t('ledger.to'), { ...range, minSec: startSec ?? range.minSec })}
    </Across>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  half: { flexBasis: 170, flexGrow: 1 },
  whole: { width: '100%' },
});

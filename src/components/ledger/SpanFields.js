import { StyleSheet } from 'react-native';
import { clampTo } from '../../domain/spans';
import { useFormat } from '../../hooks/useFormat';
import { InstantField } from '../common/InstantField';
import { Across } from '../common/Layout';

/** The `startSec` and `endSec` of a form, each clamped to `range` as it is picked. A start that passes the end takes it along. */
export function SpanFields({ form, range, withDate }) {
  const { t } = useFormat();
  const { startSec, endSec } = form.values;
  function pick(name, sec) {
    const picked = sec === null ? null : clampTo(sec, range.minSec, range.maxSec);
    const passesEnd = name === 'startSec' && picked !== null && endSec > startSec && picked >= endSec;
    const carried = passesEnd && { endSec: Math.min(picked + endSec - (startSec ?? -Infinity), range.maxSec) };
    form.set({ [name]: picked, ...carried });
  }
  const field = (name, label, likelyRange) => (
    <InstantField
      label={label}
      value={form.values[name]}
      onChange={(sec) => pick(name, sec)}
      range={likelyRange}
      edges={[range.minSec, range.maxSec]}
      withDate={withDate}
      withSteps={!withDate}
      style={withDate ? styles.whole : styles.half}
    />
  );
  return (
    <Across wrap style={styles.fields}>
      {field('startSec', t('ledger.from'), range)}
      {field('endSec', t('ledger.to'), { ...range, minSec: startSec ?? range.minSec })}
    </Across>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  half: { flexBasis: 170, flexGrow: 1 },
  whole: { width: '100%' },
});

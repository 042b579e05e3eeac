import { StyleSheet } from 'react-native';
import { dayAfter } from '../../domain/picks';
import { Refusal, refusalOf } from '../../domain/refusal';
import { checkSpan, pickEnd, pickStart } from '../../domain/spanPicks';
import { useFormat } from '../../hooks/useFormat';
import { Field } from '../common/Field';
import { InstantField } from '../common/InstantField';
import { Across } from '../common/Layout';

/** For before a form's span is stored. Its fields say what is wrong. */
export function refuseFaultySpan({ startSec, endSec }) {
  if (startSec === null || endSec === null || endSec <= startSec) throw new Refusal('common.notSaved');
}

/** The question over a form's categories, with the length of its span. */
export function whatWasIt({ startSec, endSec }, format) {
  const span = { startSec: startSec ?? endSec ?? 0, endSec: endSec ?? startSec ?? 0 };
  return format.t('ledger.backfill.what', { duration: format.length(span) });
}

/**
 * From and To of a form (see `domain/spanPicks.js`), kept within `limits`. `likely` is the part of those that a
 * time picked alone most likely means, and that the steppers stay in.
 */
export function SpanFields({ form, limits, likely = limits, withDate }) {
  const { t, zone, when, clockHours } = useFormat();
  const span = form.values;
  const stepRange = { minSec: likely.startSec, maxSec: likely.endSec };
  const field = (name, pick, props) => (
    <InstantField
      value={span[name]}
      onChange={(sec) => form.set(pick(span, sec, limits, zone))}
      edges={[limits.startSec, limits.endSec]}
      withDate={withDate}
      stepRange={withDate ? null : stepRange}
      style={withDate ? styles.whole : [styles.half, clockHours === 12 && styles.wideHalf]}
      {...props}
    />
  );
  return (
    <Field
      error={refusalOf(() => checkSpan(span, limits, zone))}
      hint={span.movedEdge && t(`ledger.keptTo.${span.movedEdge}`, { time: when(limits[span.movedEdge]) })}
    >
      <Across wrap style={styles.fields}>
        {field('startSec', pickStart, { label: t('ledger.from'), range: stepRange })}
        {field('endSec', pickEnd, {
          label: t('ledger.to'),
          range: dayAfter(span.startSec ?? likely.startSec),
          isEnd: true,
        })}
      </Across>
    </Field>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  half: { flexBasis: 170, flexGrow: 1 },
  wideHalf: { flexBasis: 182 },
  whole: { width: '100%' },
});

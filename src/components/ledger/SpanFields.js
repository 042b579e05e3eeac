import { StyleSheet, useWindowDimensions } from 'react-native';
import { dayAfter } from '../../domain/picks';
import { Refusal, refusalOf } from '../../domain/refusal';
import { checkSpan, pickEnd, pickStart } from '../../domain/spanPicks';
import { useFormat } from '../../hooks/useFormat';
import { Field } from '../common/Field';
import { InstantField } from '../common/InstantField';
import { Across } from '../common/Layout';

// On a narrower screen From gives up its steppers, so that the two fields still share a row.
const ROOM_FOR_BOTH_STEPPERS = { 24: 380, 12: 404 };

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
 * `suggestedEndSec` stands in for an end not yet picked. Going to the field adopts it, since the time that the keeper
 * then means may be that very one.
 */
export function SpanFields({ form, limits, likely = limits, withDate, suggestedEndSec }) {
  const { t, zone, when, clockHours } = useFormat();
  const span = form.values;
  const isNarrow = useWindowDimensions().width < ROOM_FOR_BOTH_STEPPERS[clockHours];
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
        {field('startSec', pickStart, {
          label: t('ledger.from'),
          range: stepRange,
          ...(isNarrow && !withDate && { stepRange: null, style: styles.third }),
        })}
        {field('endSec', pickEnd, {
          label: t('ledger.to'),
          range: dayAfter(span.startSec ?? likely.startSec),
          isEnd: true,
          ...(suggestedEndSec && {
            value: suggestedEndSec,
            onOpen: () => form.set({ endSec: suggestedEndSec, isEndPicked: true }),
          }),
        })}
      </Across>
    </Field>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  half: { flexBasis: 170, flexGrow: 1 },
  wideHalf: { flexBasis: 182 },
  third: { flexBasis: 96, flexGrow: 1 },
  whole: { width: '100%' },
});

import { StyleSheet } from 'react-native';
import { steppedCount } from '../../domain/metrics';
import { MINUS, hasLoneMark, parseQuantity, plainNumerals } from '../../domain/numbers';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { Across, FILL } from '../common/Layout';
import { TextBox } from '../common/TextField';

function NumberControl({ label, value, onChange, ...box }) {
  const { t } = useFormat();
  return (
    <>
      <TextBox label={label} inputMode="decimal" value={value} onChange={onChange} style={FILL} {...box} />
      {/* The decimal keypad of iOS has no minus key. */}
      <Button
        small
        kind="soft"
        title="±"
        label={t('metric.flipSign', { label })}
        onPress={() => onChange(MINUS.test(value) ? value.replace(MINUS, '') : `-${value}`)}
      />
    </>
  );
}

function CountControl({ label, value, onChange, isInvalid }) {
  const { t, decimalMark } = useFormat();
  function step(by, icon, key) {
    const stepped = steppedCount(value, by, decimalMark);
    return (
      <IconButton
        repeats
        icon={icon}
        color="plum"
        size={28}
        label={t(key, { label })}
        disabled={stepped === null}
        onPress={() => onChange(stepped)}
      />
    );
  }
  return (
    <>
      {step(-1, 'remove-circle-outline', 'metric.fewer')}
      <TextBox
        label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        onChange={onChange}
        isInvalid={isInvalid}
        style={styles.count}
      />
      {step(1, 'add-circle-outline', 'metric.more')}
    </>
  );
}

function YesNoControl({ label, value, onChange }) {
  const { t } = useFormat();
  const chip = (text, key) => (
    <Chip title={t(key)} isChosen={value === text} onPress={() => onChange(text)} style={FILL} />
  );
  return (
    <Across role="radiogroup" aria-label={label} style={FILL}>
      {chip('1', 'metric.yes')}
      {chip('0', 'metric.no')}
    </Across>
  );
}

const CONTROLS = { number: NumberControl, count: CountControl, boolean: YesNoControl };

/** Says so when a lone mark was read as thousands. */
function readingOf(typed, { t, decimalMark }) {
  const size = plainNumerals(typed.replace(MINUS, ''), decimalMark);
  if (!hasLoneMark(size) || size.includes(decimalMark)) return null;
  return t('fields.readAs', { value: (MINUS.test(typed) ? '−' : '') + parseQuantity(size, decimalMark) });
}

/** One value of `metric`, with the control that fits its type. `value` is text, for `parseMetricValue`. */
export function MetricValueField({ metric, error, onRemove, ...control }) {
  const format = useFormat();
  const { t } = format;
  const Control = CONTROLS[metric.type];
  const label = metric.unit ? t('metric.withUnit', { name: metric.name, unit: metric.unit }) : metric.name;
  return (
    <Field label={label} error={error} hint={readingOf(control.value, format)}>
      <Across>
        <Control label={label} isInvalid={Boolean(error)} {...control} />
        <IconButton icon="close" color="muted" label={t('block.remove', { name: metric.name })} onPress={onRemove} />
      </Across>
    </Field>
  );
}

const styles = StyleSheet.create({ count: { flex: 1, textAlign: 'center' } });

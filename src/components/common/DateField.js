import { useFormat } from '../../hooks/useFormat';
import { DateBox } from './clockBoxes';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Across, FILL } from './Layout';

/** A calendar date. An `optional` one can be cleared to null. */
export function DateField({ label, value, onChange, error, hint, optional, style }) {
  const { t } = useFormat();
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Across gap={0}>
        <DateBox
          label={label}
          value={value}
          onChange={(date) => onChange(date || null)}
          isInvalid={Boolean(error)}
          style={FILL}
        />
        {optional && value ? (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clear', { label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Across>
    </Field>
  );
}

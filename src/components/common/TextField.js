import { TextInput } from 'react-native';
import { Refusal } from '../../domain/refusal';
import { exceedsLimit } from '../../domain/text';
import { useColors } from '../../theme';
import { Field, useBoxStyles } from './Field';

/** The bare input, for a field that has more than one control. */
export function TextBox({ label, onChange, isInvalid, style, ...props }) {
  const styles = useBoxStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      onChangeText={onChange}
      placeholderTextColor={colors.muted}
      selectionColor={colors.plumFill}
      keyboardAppearance={colors.isDark ? 'dark' : 'light'}
      style={[styles.box, styles.text, props.multiline && styles.multiline, isInvalid && styles.invalid, style]}
      {...props}
    />
  );
}

/** Text past `limit` is marked at once and never cut. Other props go to the input. */
export function TextField({ label, hint, error, limit, style, ...props }) {
  const isTooLong = limit && exceedsLimit(props.value.trim(), limit);
  const shown = error ?? (isTooLong ? new Refusal('errors.tooLong', { limit }) : null);
  return (
    <Field label={label} hint={hint} error={shown} style={style}>
      <TextBox label={label} isInvalid={Boolean(shown)} {...props} />
    </Field>
  );
}

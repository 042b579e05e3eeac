import { useState } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import { parseClockTime } from '../../domain/picks';
import { useColors } from '../../theme';
import { useBoxStyles } from './Field';
import { TextBox } from './TextField';

export function DateBox({ label, value, onChange, isInvalid, style }) {
  const styles = useBoxStyles();
  const colorScheme = useColors().isDark ? 'dark' : 'light';
  return createElement('input', {
    type: 'date',
    max: '9999-12-31',
    'aria-label': label,
    'aria-invalid': isInvalid,
    value: value ?? '',
    onChange: (event) => onChange(event.target.value),
    style: [
      styles.box,
      styles.text,
      { colorScheme, borderStyle: 'solid', boxSizing: 'border-box' },
      isInvalid && styles.invalid,
      style,
    ],
  });
}

/** A text box, because the browser's time input shows a 12-hour clock in some locales and cannot be told not to. */
export function TimeBox({ value, onChange, ...box }) {
  const [typed, setTyped] = useState(null);
  function type(text) {
    setTyped(text);
    if (/^\d\d\D?\d\d$/.test(text) && parseClockTime(text)) onChange(parseClockTime(text));
  }
  function finish() {
    if (typed !== null) onChange(parseClockTime(typed) ?? typed);
    setTyped(null);
  }
  return (
    <TextBox inputMode="numeric" selectTextOnFocus value={typed ?? value} onChange={type} onBlur={finish} {...box} />
  );
}

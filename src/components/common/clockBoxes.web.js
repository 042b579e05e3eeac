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

// `1` may become `13`, and `130` may become `1300`.
const isWhole = (typed) => parseClockTime(typed) !== null && !/^[0-2](\d\d)?$/.test(typed);

/** A text box, because the browser's time input shows a 12-hour clock in some locales and cannot be told not to. */
export function TimeBox({ value, text, onChange, ...box }) {
  const [typed, setTyped] = useState(null);
  // A time is taken as it is typed, so that what it leads to is on the screen before the next tap.
  function type(latest) {
    setTyped(latest);
    if (isWhole(latest)) onChange(parseClockTime(latest));
  }
  function finish() {
    if (typed !== null && !isWhole(typed)) onChange(parseClockTime(typed) ?? typed);
    setTyped(null);
  }
  return (
    <TextBox inputMode="numeric" selectTextOnFocus value={typed ?? text} onChange={type} onBlur={finish} {...box} />
  );
}

import { useState } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import { parseClockTime } from '../../domain/typedTimes';
import { useFormat } from '../../hooks/useFormat';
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

/** A text box, because the browser's time input cannot be told which clock to show. It reports what was typed. */
export function TimeBox({ value, text, onChange, onOpen, ...box }) {
  const { clockHours } = useFormat();
  const [typed, setTyped] = useState(null);
  // A time is taken as it is typed, so that what it leads to is on the screen before the next tap.
  function type(latest) {
    setTyped(latest);
    if (isWhole(latest)) onChange(latest);
  }
  function finish() {
    if (typed !== null && !isWhole(typed)) onChange(typed);
    setTyped(null);
  }
  return (
    <TextBox
      inputMode={clockHours === 12 ? 'text' : 'numeric'}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      value={typed ?? text}
      onChange={type}
      onFocus={onOpen}
      onBlur={finish}
      {...box}
    />
  );
}

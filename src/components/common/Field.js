import { createContext, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { RADIUS, TYPE, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Across, Down, FILL } from './Layout';
import { Txt } from './Txt';

/** A set that the error lines below it join while they are shown. */
export const ErrorLinesContext = createContext(null);

/** Anything thrown, in words. Nothing when there is no error. */
export function ErrorLine({ error }) {
  const format = useFormat();
  const lines = useContext(ErrorLinesContext);
  const line = useRef(null);
  const message = error ? format.error(error) : null;
  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  // Not in a ref's callback, whose clean-up react-native-web never calls.
  useEffect(() => {
    const shown = line.current;
    if (!shown) return undefined;
    lines?.add(shown);
    return () => void lines?.delete(shown);
  }, [lines, message]);
  if (!error) return null;
  return (
    <Across ref={line} gap={6} role="alert" accessible>
      <Icon name="alert-circle" size={16} color="coral" />
      <Txt color="coral" style={FILL}>
        {message}
      </Txt>
    </Across>
  );
}

/** A control with its label above, and its hint or error below. */
export function Field({ label, hint, error, children, style }) {
  return (
    <Down style={style}>
      {label ? <Txt variant="label">{label}</Txt> : null}
      {children}
      {hint && !error ? (
        <Txt variant="small" color="muted">
          {hint}
        </Txt>
      ) : null}
      {error ? <ErrorLine error={error} /> : null}
    </Down>
  );
}

/** The outlined box that text, date and time controls share. */
export const useBoxStyles = themedStyles((colors) => ({
  box: {
    minHeight: 52,
    minWidth: 0,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  // No line height: on iOS it pushes an input's text off centre.
  text: { fontSize: TYPE.field.fontSize, fontFamily: TYPE.field.fontFamily, color: colors.text },
  multiline: { minHeight: 112, paddingVertical: 12, textAlignVertical: 'top' },
  scrolling: { height: 240 },
  invalid: { borderColor: colors.coral, borderWidth: 2 },
}));

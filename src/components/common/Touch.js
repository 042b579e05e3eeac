import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { showProblem } from '../../store/problem';

const DOUBLE_TAP_MS = 350;

/**
 * The base of every control. When `onPress` returns a promise, further presses are ignored until it settles and
 * a double tap's time has passed, and a rejection is shown in a dialog.
 */
export function Touch({ onPress, label, role = 'button', disabled, style, ...props }) {
  const isBusy = useRef(false);

  async function press(event) {
    if (isBusy.current) return;
    const outcome = onPress?.(event);
    if (!outcome?.then) return;
    isBusy.current = true;
    await Promise.all([outcome.catch(showProblem), new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]);
    isBusy.current = false;
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.4 } });

import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { showProblem } from '../../store/problem';

export const DOUBLE_TAP_MS = 350;

// The control that a further press would be a double tap on.
let justPressed = null;

/**
 * The base of every control. When `onPress` returns a promise, a rejection is shown in a dialog, and further
 * presses are ignored until it settles and, unless it resolved to false, until a double tap's time has passed.
 * Controls that take each other's place when pressed share a `group`, and count as one for a double tap.
 */
export function Touch({
  onPress,
  onLongPress,
  onTouchStart,
  label,
  role = 'button',
  group,
  disabled,
  style,
  ...props
}) {
  const isBusy = useRef(false);
  const isHeld = useRef(false);
  const control = group ?? isBusy;

  async function press(event) {
    if (isBusy.current || justPressed?.control === control) return;
    justPressed = null;
    const outcome = onPress?.(event);
    if (!outcome?.then) return;
    const thisPress = { control };
    const forget = () => justPressed === thisPress && (justPressed = null);
    justPressed = thisPress;
    setTimeout(forget, DOUBLE_TAP_MS);
    isBusy.current = true;
    if ((await outcome.catch(showProblem)) === false) forget();
    isBusy.current = false;
  }

  // A browser clicks where a finger lifts, which after a long press is on the sheet that it opened.
  const holding = onLongPress && {
    onLongPress() {
      isHeld.current = true;
      onLongPress();
    },
    onTouchEnd: (event) => isHeld.current && event.preventDefault(),
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      onTouchStart={() => {
        isHeld.current = false;
        onTouchStart?.();
      }}
      {...holding}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.4 } });

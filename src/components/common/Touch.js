import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { showProblem } from '../../store/problem';
import { isSecondTap } from './doubleTap';

/**
 * The base of every control. A double tap counts once, unless the control `repeats`, as arrows and steppers do.
 * While a promise from `onPress` is pending the control takes no press, and its rejection is shown in a dialog.
 */
export function Touch({
  onPress,
  onLongPress,
  onTouchStart,
  label,
  role = 'button',
  repeats,
  disabled,
  style,
  ...props
}) {
  const isBusy = useRef(false);
  const isHeld = useRef(false);

  async function press(event) {
    if (isSecondTap(event, { repeats }) || isBusy.current) return;
    isBusy.current = true;
    try {
      await onPress?.(event);
    } catch (error) {
      showProblem(error);
    }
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

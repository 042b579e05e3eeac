import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useColors } from '../../theme';
import { useBackKey } from './backKey';

// The second half of a double tap, or the end of a long press, must not close what the first half opened.
const SETTLE_MS = 350;

/** Dims the app behind an overlay. A tap on it, the back button and Escape all dismiss. */
export function Scrim({ onDismiss }) {
  const isSettled = useRef(false);
  useBackKey(onDismiss);
  useEffect(() => {
    const timer = setTimeout(() => (isSettled.current = true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => isSettled.current && onDismiss()}
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
    />
  );
}

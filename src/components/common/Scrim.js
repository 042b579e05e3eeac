import { useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useColors } from '../../theme';
import { useBackKey } from './backKey';

// The second half of a double tap, or the end of a long press, must not act on what the first half opened.
const SETTLE_MS = 350;

/** Whether an overlay has been up long enough for a tap on it to be meant. */
export function useSettled() {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}

/** Dims the app behind an overlay. A tap on it, the back button and Escape all dismiss. */
export function Scrim({ onDismiss }) {
  const isSettled = useSettled();
  useBackKey(onDismiss);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => isSettled && onDismiss()}
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
    />
  );
}

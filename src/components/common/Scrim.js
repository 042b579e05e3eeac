import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme';
import { useBackKey } from './backKey';

// The second half of a double tap, or the end of a long press, must not act on what the first half opened.
const SETTLE_MS = 350;

/** Whether something has been in view long enough for a tap on it to be meant. */
export function useSettled(isCovered = false) {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    if (isCovered) return undefined;
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => {
      clearTimeout(timer);
      setSettled(false);
    };
  }, [isCovered]);
  return isSettled;
}

/** Holds controls that write at one tap. They take no touch just after appearing, or after `isCovered` ends. */
export function Settling({ isCovered, style, children }) {
  return (
    <View collapsable={false} style={[style, !useSettled(isCovered) && styles.untouchable]}>
      {children}
    </View>
  );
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

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });

import { Pressable, StyleSheet } from 'react-native';
import { useColors } from '../../theme';
import { useBackKey } from './backKey';
import { isSecondTap } from './doubleTap';

/** Dims the app behind an overlay. A tap on it, the back button and Escape all dismiss. */
export function Scrim({ onDismiss }) {
  useBackKey(onDismiss);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={(event) => isSecondTap(event) || onDismiss()}
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
    />
  );
}

import { StyleSheet, View } from 'react-native';

/** Children side by side. `wrap` lets them flow on to further lines. */
export function Across({ gap = 8, wrap, style, ...props }) {
  return <View style={[styles.across, { gap }, wrap && styles.wrap, style]} {...props} />;
}

/** Children one under another. */
export function Down({ gap = 8, style, ...props }) {
  return <View style={[{ gap }, style]} {...props} />;
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});

/** The style of whatever takes the room that is left. */
export const FILL = styles.fill;

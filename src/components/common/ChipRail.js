import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../theme';

/** One line of chips that scrolls sideways. It runs out through the `gutter`, so that a cut chip shows there is more. */
export function ChipRail({ gutter = GUTTER, style, ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.rail, { marginHorizontal: -gutter }, style]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ rail: { flexGrow: 0 }, chips: { gap: 6, alignItems: 'center' } });

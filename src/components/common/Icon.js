import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useInks } from '../../theme';

/** An Ionicons glyph, hidden from screen readers: its control carries the label. `color` is a palette key. */
export const Icon = memo(function Icon({ name, size = 18, color = 'text', style }) {
  const inks = useInks();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, inks[color], { fontSize: size }, style]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
});

const styles = StyleSheet.create({ glyph: { fontFamily: 'ionicons', userSelect: 'none' } });

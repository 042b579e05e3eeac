import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { Text } from 'react-native';
import { useColors } from '../../theme';

/** An Ionicons glyph, hidden from screen readers: its control carries the label. `color` is a palette key. */
export function Icon({ name, size = 18, color = 'text' }) {
  const colors = useColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontFamily: 'ionicons', fontSize: size, color: colors[color], userSelect: 'none' }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

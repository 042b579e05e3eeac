import { View } from 'react-native';

/** A category's colour, as `#RRGGBB`. */
export function Dot({ color, size = 10 }) {
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />;
}

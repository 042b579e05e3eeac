import { StyleSheet, View } from 'react-native';
import { RADIUS, blend, useColors, wash } from '../../theme';
import { Icon } from '../common/Icon';

// Far enough towards the text's colour for the palest hue to stand out at 3 to 1.
const INK_SHARE = 0.3;

/** A category's icon in its hue. `ink` is the palette key of the text beside it. */
export function CategoryIcon({ category, size = 18, ink = 'text' }) {
  const color = blend(category.color, useColors()[ink], INK_SHARE);
  return <Icon name={`${category.shownIcon}-outline`} size={size} style={{ color }} />;
}

/** The same on a wash of that hue. */
export function CategoryDisc({ category, size = 36 }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: wash(category.color, 0.18) }]}>
      <CategoryIcon category={category} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.capsule, alignItems: 'center', justifyContent: 'center' },
});

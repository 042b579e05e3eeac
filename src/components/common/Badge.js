import { StyleSheet } from 'react-native';
import { RADIUS, useColors, wash } from '../../theme';
import { Dot } from './Dot';
import { Across } from './Layout';
import { Txt } from './Txt';

/** A state in a word or two, on a tint of `color`, a palette key. */
export function Badge({ title, color = 'muted' }) {
  const ink = useColors()[color];
  return (
    <Across gap={5} style={[styles.badge, { backgroundColor: wash(ink) }]}>
      <Dot color={ink} size={6} />
      <Txt variant="meta" color={color} style={styles.title}>
        {title}
      </Txt>
    </Across>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADIUS.capsule },
  title: { flexShrink: 1 },
});

import { View } from 'react-native';
import { RADIUS, SHADOW, themedStyles } from '../../theme';
import { Touch } from './Touch';

/** A white, round card; a button if it has `onPress` and `label`. `flush` leaves the padding to its rows. */
export function Card({ flush, style, ...props }) {
  const styles = useStyles();
  const Frame = props.onPress ? Touch : View;
  return <Frame style={[styles.card, flush && styles.flush, style]} {...props} />;
}

/** The near-black ground of a screen's key figure. Text on it takes the `onSlab` and `slab…` colours. */
export function Slab({ style, ...props }) {
  const styles = useStyles();
  const Frame = props.onPress ? Touch : View;
  return <Frame style={[styles.slab, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: 16,
    gap: 12,
    borderRadius: RADIUS.slab,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  flush: { paddingVertical: 4, paddingHorizontal: 0, gap: 0, overflow: 'hidden' },
  slab: { padding: 18, gap: 6, borderRadius: RADIUS.slab, backgroundColor: colors.slab, boxShadow: SHADOW.deep },
}));

import { View } from 'react-native';
import { RADIUS, themedStyles } from '../../theme';
import { Icon } from '../common/Icon';
import { Thumbnail } from '../photo/Thumbnail';

const SIZE = 72;

/** An item's first photo, or a plain box. */
export function ItemPicture({ photo }) {
  const styles = useStyles();
  if (photo) return <Thumbnail photo={photo} size={SIZE} style={styles.round} />;
  return (
    <View style={[styles.round, styles.box]}>
      <Icon name="cube-outline" size={30} color="muted" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  round: { borderRadius: RADIUS.tile },
  box: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.well },
}));

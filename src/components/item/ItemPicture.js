import { View } from 'react-native';
import { kindIcon } from '../../domain/itemKinds';
import { RADIUS, themedStyles, wash } from '../../theme';
import { Icon } from '../common/Icon';
import { Thumbnail } from '../photo/Thumbnail';

const SIZES = { small: 44, large: 72 };

/** An item's first photo, or the icon of its kind. `size` is a key of SIZES. */
export function ItemPicture({ photo, kind, size = 'small' }) {
  const styles = useStyles();
  if (photo) return <Thumbnail photo={photo} size={SIZES[size]} style={styles[size]} />;
  return (
    <View style={[styles[size], styles.box, kind && styles.tinted]}>
      <Icon name={kindIcon(kind)} size={SIZES[size] / 2} color={kind ? 'plum' : 'muted'} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  small: { width: SIZES.small, height: SIZES.small, borderRadius: RADIUS.small },
  large: { width: SIZES.large, height: SIZES.large, borderRadius: RADIUS.tile },
  box: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.well },
  tinted: { backgroundColor: wash(colors.plum) },
}));

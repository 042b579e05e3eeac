import { memo } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { RADIUS, themedStyles } from '../../theme';
import { Icon } from '../common/Icon';
import { Txt } from '../common/Txt';
import { Picture } from './Picture';

// Three abreast on a phone 360 wide.
export const THUMBNAIL_SIZE = 104;
const ROOM_FOR_WORDS = 80;

/** A square of a photo. It is no control: wrap it in one. */
export const Thumbnail = memo(function Thumbnail({ photo, size = THUMBNAIL_SIZE, style }) {
  const styles = useStyles();
  const { t } = useFormat();
  const isLarge = size >= ROOM_FOR_WORDS;
  const placeholder = (
    <View role="img" aria-label={t('photo.missing')} style={styles.missing}>
      <Icon name="image-outline" size={Math.min(28, size / 2)} color="muted" />
      {isLarge && (
        <Txt variant="meta" color="muted" lines={1}>
          {t('photo.missingShort')}
        </Txt>
      )}
    </View>
  );
  return (
    <View style={[styles.frame, { width: size, height: size }, isLarge && styles.large, style]}>
      <Picture photo={photo} placeholder={placeholder} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  frame: { borderRadius: RADIUS.small, overflow: 'hidden', backgroundColor: colors.well },
  large: { borderRadius: RADIUS.field },
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));

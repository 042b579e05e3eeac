import { memo, useRef } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { RADIUS, themedStyles } from '../../theme';
import { CategoryIcon } from '../category/CategoryIcon';
import { editCategory } from '../category/CategorySheet';
import { isAtASpot } from '../common/doubleTap';
import { Icon } from '../common/Icon';
import { Across } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';

// On a narrower screen, a name such as Commute would be cut.
const ROOM_FOR_NAMES = 360;
// On phones a name shrinks a little before it is cut.
const FITTED = { maxFontSizeMultiplier: 1.4, adjustsFontSizeToFit: true, minimumFontScale: 0.8 };

export const QuickRow = memo(function QuickRow({ places, byId, onSwitch }) {
  const styles = useStyles();
  const { t } = useFormat();
  const nameStyle = useWindowDimensions().width < ROOM_FOR_NAMES ? styles.narrowName : styles.name;
  // The last switch may reshuffle the row under a finger, which means what it saw as it landed.
  const seen = useRef(places);
  function land() {
    seen.current = places;
    return false;
  }
  const meantAt = (place, event) => (isAtASpot(event) ? seen.current : places)[place];
  return (
    <View role="toolbar" aria-label={t('ledger.quickRow')} onStartShouldSetResponderCapture={land} style={styles.row}>
      {places.map((category, place) =>
        category ? (
          <Touch
            key={place}
            label={t('ledger.switchTo', { category: category.title })}
            onPress={(event) => onSwitch(meantAt(place, event).id)}
            onLongPress={() => editCategory(category)}
            style={[styles.place, styles.tile]}
          >
            <Across gap={2}>
              <CategoryIcon category={category} size={20} />
              {category.pinPlace !== null && <Icon name="pin" size={12} color="muted" />}
            </Across>
            <View style={styles.names}>
              {category.parentId && (
                <Txt variant="meta" color="muted" lines={1} {...FITTED} style={nameStyle}>
                  {byId[category.parentId].name}
                </Txt>
              )}
              <Txt variant="meta" lines={1} {...FITTED} style={nameStyle}>
                {category.name}
              </Txt>
            </View>
          </Touch>
        ) : (
          <View key={place} style={styles.place} />
        ),
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 5 },
  place: { flex: 1 },
  tile: {
    minHeight: 56,
    paddingHorizontal: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  names: { maxWidth: '100%' },
  name: { letterSpacing: 0, lineHeight: 14, textAlign: 'center' },
  narrowName: { fontSize: 10, letterSpacing: -0.2, lineHeight: 14, textAlign: 'center' },
}));

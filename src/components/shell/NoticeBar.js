import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideNotice, useNotice } from '../../store/notice';
import { GUTTER, RADIUS, SHADOW, TARGET, themedStyles } from '../../theme';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';

const SHOWN_MS = 5000;
// Clears the tab bar, or a pinned footer.
const DEFAULT_CLEARANCE = 88;

export function NoticeBar() {
  const styles = useStyles();
  const { notice, clearance } = useNotice();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(hideNotice, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  return (
    <View role="status" style={[styles.place, { bottom: bottom + (clearance ?? DEFAULT_CLEARANCE) }]}>
      {notice && (
        <View style={styles.bar}>
          <View style={styles.message}>
            <Txt variant="strong" color="onSlab" lines={3}>
              {notice.message}
            </Txt>
          </View>
          {notice.actions.map(({ label, onPress }) => (
            <Touch key={label} label={`${label}: ${notice.message}`} onPress={onPress} style={styles.action}>
              <Txt variant="strong" color="slabPlum">
                {label}
              </Txt>
            </Touch>
          ))}
        </View>
      )}
    </View>
  );
}

// Only the actions take touches, so a notice never stands in the way of the next tap.
const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.slabLine,
    backgroundColor: colors.slab,
    boxShadow: SHADOW.deep,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingHorizontal: 18, paddingVertical: 4, pointerEvents: 'none' },
  action: { minHeight: TARGET, minWidth: TARGET, paddingRight: 18, justifyContent: 'center' },
}));

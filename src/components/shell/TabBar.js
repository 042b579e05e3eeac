import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { expectItems } from '../../hooks/items';
import { useFormat } from '../../hooks/useFormat';
import { themedStyles } from '../../theme';
import { Icon } from '../common/Icon';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';

export const TAB_BAR_HEIGHT = 58;

/** By route name. The Index tab's route is `directory`, since `index` means the first tab to the router. */
export const TABS = {
  index: { key: 'ledger', icon: 'time' },
  diary: { key: 'diary', icon: 'book' },
  review: { key: 'review', icon: 'pie-chart' },
  directory: { key: 'index', icon: 'albums', expect: expectItems },
  studio: { key: 'studio', icon: 'construct' },
};

export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const { t } = useFormat();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {state.routes.map((route, index) => {
        const { key, icon, expect } = TABS[route.name];
        const isCurrent = index === state.index;
        const color = isCurrent ? 'plum' : 'muted';
        return (
          <Touch
            key={route.key}
            role="tab"
            label={t(`tabs.${key}`)}
            aria-selected={isCurrent}
            onTouchStart={isCurrent ? undefined : expect}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={isCurrent ? icon : `${icon}-outline`} size={22} color={color} />
            <Txt variant="meta" color={color} lines={1} maxFontSizeMultiplier={1.3}>
              {t(`tabs.${key}`)}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card, boxShadow: '0 -2px 12px rgba(0,0,0,0.06)' },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));

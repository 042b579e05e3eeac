import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { expectItems } from '../../hooks/items';
import { expectReview } from '../../hooks/period';
import { useFormat } from '../../hooks/useFormat';
import { TAB_BAR_HEIGHT, themedStyles } from '../../theme';
import { Icon } from '../common/Icon';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';

/** By route name. The Index tab's route is `directory`, since `index` means the first tab to the router. */
export const TABS = {
  index: { key: 'ledger', icon: 'time' },
  diary: { key: 'diary', icon: 'book' },
  review: { key: 'review', icon: 'pie-chart', expect: expectReview },
  directory: { key: 'index', icon: 'albums', expect: expectItems },
  studio: { key: 'studio', icon: 'construct' },
};

// A tab waits this long for what it `expect`s, so as to be drawn once and whole.
const PATIENCE_MS = 80;

const Tab = memo(function Tab({ name, isCurrent, navigate }) {
  const styles = useStyles();
  const { t } = useFormat();
  const { key, icon, expect } = TABS[name];
  const color = isCurrent ? 'plum' : 'muted';
  async function open() {
    if (expect) await Promise.race([expect(), new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
    navigate(name);
  }
  return (
    <Touch
      role="tab"
      label={t(`tabs.${key}`)}
      aria-selected={isCurrent}
      onTouchStart={expect}
      onPress={open}
      style={styles.tab}
    >
      <Icon name={isCurrent ? icon : `${icon}-outline`} size={22} color={color} />
      <Txt variant="meta" color={color} lines={1} maxFontSizeMultiplier={1.3}>
        {t(`tabs.${key}`)}
      </Txt>
    </Touch>
  );
});

export function TabBar({ state, navigation }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab key={key} name={name} isCurrent={index === state.index} navigate={navigation.navigate} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card, boxShadow: '0 -2px 12px rgba(0,0,0,0.06)' },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));

import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../../hooks/useFormat';
import { GUTTER, TARGET, themedStyles } from '../../theme';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

/** A page opened by a link has nothing behind it, so it goes back to the Ledger. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function SettingsButton() {
  const { t } = useFormat();
  return (
    <IconButton icon="settings-outline" label={t('common.settings')} onPress={() => router.navigate('/settings')} />
  );
}

/** A tab's frame. `header` replaces the title. The tab bar keeps the bottom clear. */
export function TabScreen({ title, header, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.page, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.header}>
        {header ?? (
          <Txt variant="title" role="heading" aria-level={1} lines={1} style={styles.tabTitle}>
            {title}
          </Txt>
        )}
        <SettingsButton />
      </View>
      {children}
    </View>
  );
}

/** A pushed screen's frame, with an optional icon button as its `action`. */
export function Screen({ title, action, children }) {
  const styles = useStyles();
  const { t } = useFormat();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.header}>
        <IconButton icon="chevron-back" color="plum" label={t('common.back')} onPress={goBack} />
        <Txt variant="title" role="heading" aria-level={1} lines={1} style={styles.title}>
          {title}
        </Txt>
        {action ?? <View style={styles.spacer} />}
      </View>
      {children}
    </View>
  );
}

/** The padding and spacing of a screen's content, for a list's `contentContainerStyle`. */
export const { CONTENT } = StyleSheet.create({
  CONTENT: { padding: GUTTER, paddingTop: 4, paddingBottom: 32, gap: 16 },
});

export function Scrolling({ style, ...props }) {
  return <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[CONTENT, style]} {...props} />;
}

/** Buttons pinned under a screen's content. */
export function Footer({ style, ...props }) {
  return <View style={[useStyles().footer, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: 56, paddingHorizontal: 8, flexDirection: 'row', alignItems: 'center' },
  tabTitle: { flex: 1, paddingLeft: 8 },
  title: { flex: 1, textAlign: 'center' },
  spacer: { width: TARGET },
  footer: {
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    gap: 8,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));

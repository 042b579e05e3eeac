import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useDraftKeeping } from '../../hooks/drafts';
import { useIsLocked } from '../../hooks/lock';
import { queryClient } from '../../hooks/queryClient';
import { useReminderKeeping } from '../../hooks/reminders';
import { closeSession, openSession } from '../../hooks/session';
import { useTicking } from '../../hooks/ticking';
import { useSession } from '../../store/session';
import { ColorsContext, DARK, LIGHT } from '../../theme';
// Has to load before the router starts.
import '../common/browserExits';
import { KeyboardRoot } from '../common/keyboard';
import { FILL } from '../common/Layout';
import { LockCover } from '../lock/LockCover';
import { NoticeBar } from './NoticeBar';
import { OverlayHost } from './OverlayHost';
import { SessionGate } from './SessionGate';
import { useSystemLook } from './useSystemLook';

const FONTS = { WorkSans_400Regular, WorkSans_600SemiBold, WorkSans_700Bold, ionicons };

SplashScreen.preventAutoHideAsync();

function useChosenColors() {
  const system = useColorScheme();
  const chosen = useSession((session) => session.profile?.theme ?? 'system');
  const colors = (chosen === 'system' ? system : chosen) === 'dark' ? DARK : LIGHT;
  useSystemLook(colors, chosen);
  return colors;
}

/** Everything that screens take for granted: fonts, colours, the open database, overlays, notices and the lock. */
export function AppShell({ children }) {
  const [hasFonts, fontError] = useFonts(FONTS);
  const colors = useChosenColors();
  const canDraw = hasFonts || Boolean(fontError);
  const isOpening = useSession((session) => session.status === 'opening');
  // A notice is spoken as it appears, so it waits for the unlock.
  const isLocked = useIsLocked();

  useEffect(() => {
    openSession();
    return () => void closeSession();
  }, []);
  useTicking();
  useReminderKeeping();
  useDraftKeeping();
  useEffect(() => {
    if (canDraw && !isOpening) SplashScreen.hide();
  }, [canDraw, isOpening]);

  return (
    <QueryClientProvider client={queryClient}>
      <ColorsContext value={colors}>
        <GestureHandlerRootView style={[FILL, { backgroundColor: colors.page }]}>
          <KeyboardRoot>
            <View style={styles.column}>
              <LockCover canDraw={canDraw}>
                <OverlayHost>
                  {canDraw && <SessionGate>{children}</SessionGate>}
                  {!isLocked && <NoticeBar />}
                </OverlayHost>
              </LockCover>
            </View>
          </KeyboardRoot>
          <StatusBar style={colors.isDark ? 'light' : 'dark'} />
        </GestureHandlerRootView>
      </ColorsContext>
    </QueryClientProvider>
  );
}

// On a desktop or tablet the app stays one readable column.
const styles = StyleSheet.create({ column: { flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center' } });

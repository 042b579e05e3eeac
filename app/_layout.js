import { Stack } from 'expo-router';
import { AppShell } from '../src/components/shell/AppShell';
import { Caretaker } from '../src/components/shell/Caretaker';
import { guardScreen } from '../src/components/shell/CrashGuard';

// A page opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  return (
    <AppShell>
      <Stack screenLayout={guardScreen} screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
      <Caretaker />
    </AppShell>
  );
}

import { Stack } from 'expo-router';
import { PhotoCare } from '../src/components/photo/PhotoCare';
import { AppShell } from '../src/components/shell/AppShell';
import { guardScreen } from '../src/components/shell/CrashGuard';

// A page opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  return (
    <AppShell>
      <Stack screenLayout={guardScreen} screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
      <PhotoCare />
    </AppShell>
  );
}

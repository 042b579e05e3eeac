import { Tabs } from 'expo-router/js-tabs';
import { guardScreen } from '../../src/components/shell/CrashGuard';
import { TABS, TabBar } from '../../src/components/shell/TabBar';

export default function TabsLayout() {
  return (
    <Tabs screenLayout={guardScreen} tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

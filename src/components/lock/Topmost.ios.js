import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

/** A share sheet or picker that was left open lies above the app's own views, and its library cannot close it. */
export const Topmost = ({ children }) => (
  <FullWindowOverlay>
    <SafeAreaProvider>{children}</SafeAreaProvider>
  </FullWindowOverlay>
);

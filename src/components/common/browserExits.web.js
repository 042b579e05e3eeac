import { useIsFocused, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useOverlays } from '../../store/overlays';
import { goBack } from './Screen';

// Added on import, since only a listener older than the router's can keep an event from it.
const guards = new Set();
window.addEventListener('popstate', (event) => guards.forEach((guard) => guard(event)));

/**
 * While `isGuarded`, closing or reloading the page asks first, and the browser's back button acts as the app's own.
 * The router would otherwise answer that button by resetting its state, which no screen can prevent.
 */
export function useBrowserExits(isGuarded) {
  const pathname = usePathname();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isGuarded) return undefined;
    const askFirst = (event) => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [isGuarded]);

  useEffect(() => {
    if (!isGuarded || !isFocused) return undefined;
    const currentEntry = () => [window.history.state, '', window.location.href];
    let entry = currentEntry();
    function onTravel(event) {
      // The router's own step back to this form, from a page that was pushed over it.
      if (window.location.pathname === pathname) {
        entry = currentEntry();
        return;
      }
      event.stopImmediatePropagation();
      window.history.pushState(...entry);
      if (!useOverlays.getState().stack.length) goBack();
    }
    guards.add(onTravel);
    return () => void guards.delete(onTravel);
  }, [isGuarded, isFocused, pathname]);
}

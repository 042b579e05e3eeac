import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// Android drops the request for a view that is not drawn yet.
const DRAWN_MS = 350;

/** A ref for an overlay's title. Screen readers go to it, since the control that they were on is now hidden. */
export function useReaderFocus() {
  const title = useRef(null);
  useEffect(() => {
    const timer = setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus'), DRAWN_MS);
    return () => clearTimeout(timer);
  }, []);
  return title;
}

import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSettled } from './Scrim';

/** A ref for an overlay's title. Screen readers go to it, since the control that they were on is now hidden. */
export function useReaderFocus() {
  const title = useRef(null);
  // Android drops the request for a view that is not drawn yet.
  const isSettled = useSettled();
  useEffect(() => {
    if (isSettled) AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus');
  }, [isSettled]);
  return title;
}

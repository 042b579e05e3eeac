import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useNotice } from '../../store/notice';

const GAP = 8;

/** Keeps notices above a view at the foot of the screen in front, with `below` under it. Returns its `onLayout`. */
export function useNoticeAbove(below = 0) {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (!height) return undefined;
      const clearance = below + height + GAP;
      useNotice.setState({ clearance });
      // The next screen may already have asked for its own.
      return () => useNotice.getState().clearance === clearance && useNotice.setState({ clearance: null });
    }, [below, height]),
  );
  return ({ nativeEvent }) => nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height);
}

import { useEffect, useRef } from 'react';
import { useStable } from '../../hooks/useStable';

/** A ref for a view from which a finger scrolls the page, except while `isStopped`. */
export function useScrollStop(isStopped) {
  const view = useRef(null);
  // Not useEffectEvent, which React 19.2 never updates in a memoised component.
  const { onMove } = useStable({ onMove: (event) => isStopped && event.preventDefault() });
  // A browser lets a move be prevented only if it knew of the listener when the finger landed.
  useEffect(() => {
    const element = view.current;
    element.addEventListener('touchmove', onMove, { passive: false });
    return () => element.removeEventListener('touchmove', onMove);
  }, [onMove]);
  return view;
}

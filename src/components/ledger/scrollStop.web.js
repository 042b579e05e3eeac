import { useEffect, useEffectEvent, useRef } from 'react';

/** A ref for a view from which a finger scrolls the page, except while `isStopped`. */
export function useScrollStop(isStopped) {
  const view = useRef(null);
  const onMove = useEffectEvent((event) => isStopped && event.preventDefault());
  // A browser lets a move be prevented only if it knew of the listener when the finger landed.
  useEffect(() => {
    const element = view.current;
    const listener = (event) => onMove(event);
    element.addEventListener('touchmove', listener, { passive: false });
    return () => element.removeEventListener('touchmove', listener);
  }, []);
  return view;
}

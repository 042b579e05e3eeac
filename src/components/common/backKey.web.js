import { useEffect, useEffectEvent } from 'react';

const listeners = [];

/** Takes the Escape key while mounted. The component mounted last gets it. */
export function useBackKey(onBack) {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    const listener = (event) => event.key === 'Escape' && listeners.at(-1) === listener && handle();
    listeners.push(listener);
    document.addEventListener('keyup', listener, true);
    return () => {
      listeners.splice(listeners.indexOf(listener), 1);
      document.removeEventListener('keyup', listener, true);
    };
  }, []);
}

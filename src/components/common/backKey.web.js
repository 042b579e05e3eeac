import { useEffect, useEffectEvent, useState } from 'react';

const listeners = [];

/** Takes the Escape key while mounted. The component mounted last gets it. Afterwards focus goes back where it was. */
export function useBackKey(onBack) {
  const handle = useEffectEvent(onBack);
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => opener.focus({ preventScroll: true }), [opener]);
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

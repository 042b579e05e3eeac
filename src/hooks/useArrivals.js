import { useState } from 'react';

/** What is on its way into a form's fields, such as photos from a picker. Each of `arrivals` is { field, giveUp }. */
export function useArrivals() {
  const [pending] = useState(() => new Set());
  const [arrivals, setArrivals] = useState([]);
  return {
    arrivals,
    /** `work(signal)` sets the field unless the signal is aborted, and resolves to whether all of it came. */
    async expect(field, work) {
      const controller = new AbortController();
      const givenUp = new Promise((resolve) => controller.signal.addEventListener('abort', () => resolve(false)));
      const outcome = Promise.race([work(controller.signal), givenUp]);
      const arrival = { field, outcome, giveUp: () => controller.abort() };
      setArrivals([...pending.add(arrival)]);
      await outcome.finally(() => {
        pending.delete(arrival);
        setArrivals([...pending]);
      });
    },
    /** Waits for all of them, and resolves to whether they came whole. */
    async haveArrived() {
      for (const { outcome } of pending) if (!(await outcome)) return false;
      return true;
    },
    giveUpAll: () => pending.forEach(({ giveUp }) => giveUp()),
  };
}

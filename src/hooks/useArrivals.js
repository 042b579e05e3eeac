import { useState } from 'react';

/**
 * What is on its way into a form's fields, such as photos from a picker. Each of `arrivals` is
 * { field, done, total }, where the total is 0 until it is known.
 */
export function useArrivals() {
  const [pending] = useState(() => new Set());
  const [arrivals, setArrivals] = useState([]);
  const show = () => setArrivals([...pending].map(({ field, count }) => ({ field, ...count })));
  return {
    arrivals,
    /** `work({ signal, onCount })` adds to the field until the signal is aborted, and resolves to whether all came. */
    async expect(field, work) {
      const controller = new AbortController();
      const { signal } = controller;
      const givenUp = new Promise((resolve) => signal.addEventListener('abort', () => resolve(false)));
      const arrival = { field, count: { done: 0, total: 0 }, controller };
      function onCount(count) {
        arrival.count = count;
        show();
      }
      arrival.outcome = Promise.race([work({ signal, onCount }), givenUp]);
      pending.add(arrival);
      show();
      await arrival.outcome.finally(() => {
        pending.delete(arrival);
        show();
      });
    },
    /** Waits for all of them, and resolves to whether they came whole. */
    async haveArrived() {
      for (const { outcome } of pending) if (!(await outcome)) return false;
      return true;
    },
    giveUpAll: () => pending.forEach(({ controller }) => controller.abort()),
  };
}

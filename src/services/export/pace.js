import { Refusal } from '../../domain/refusal';

const BUSY_MS = 20;

/** For long work: `await pace()` between its steps lets the screen draw when that is due, and throws once cancelled. */
export function createPace(signal) {
  let restedMs = performance.now();
  return async function pace() {
    if (performance.now() - restedMs >= BUSY_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      restedMs = performance.now();
    }
    if (signal?.aborted) throw new Refusal('export.cancelled');
  };
}

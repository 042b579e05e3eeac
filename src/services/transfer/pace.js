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

const BATCH_SIZE = 50;

/** Maps a list through a file operation, several at once: in a browser each mostly waits for another process. */
export async function inBatches(list, work, pace) {
  const results = [];
  for (let start = 0; start < list.length; start += BATCH_SIZE) {
    results.push(...(await Promise.all(list.slice(start, start + BATCH_SIZE).map((entry) => work(entry)))));
    await pace?.();
  }
  return results;
}

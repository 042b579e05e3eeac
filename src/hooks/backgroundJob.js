import { create } from 'zustand';

/**
 * Long work that outlives the sheet which shows it. `work({ signal, onProgress })` runs once at a time: `start()` joins
 * a run that is under way, and resolves to undefined if that is cancelled. `usePercent` is null while none is.
 */
export function createBackgroundJob(work) {
  const usePercent = create(() => null);
  let current = null;

  async function run({ signal }) {
    usePercent.setState(0);
    try {
      return await work({ signal, onProgress: (share) => usePercent.setState(Math.floor(share * 100)) });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      current = null;
      usePercent.setState(null);
    }
  }

  async function start() {
    if (current?.controller.signal.aborted) await cancel();
    if (!current) {
      const controller = new AbortController();
      current = { controller, outcome: run(controller) };
    }
    return current.outcome;
  }

  /** Resolves once the work has stopped. */
  async function cancel() {
    current?.controller.abort();
    await current?.outcome;
  }

  return { usePercent, start, cancel, isRunning: () => current !== null };
}

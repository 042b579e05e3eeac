import { QueryClient, notifyManager } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The database is local: flight mode must not pause it, and asking again does not mend a failed read.
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
      // Totals count the live block up to now, so they age even without a write.
      staleTime: 30_000,
    },
  },
});

let refreshes = 0;
const heldBack = [];

notifyManager.setScheduler((notify) => (refreshes ? heldBack.push(notify) : Promise.resolve().then(notify)));

const followers = new Set();

/** Calls `follower` after each refresh, which is after every write, return to the app and midnight. */
export function followRefreshes(follower) {
  followers.add(follower);
  return () => followers.delete(follower);
}

const followsWrites = { predicate: (query) => !query.meta?.once };

/**
 * Reads again all that is on screen. The results are held back until the last is in and then shown together with
 * whatever `alongside` changes, so the screen is drawn once and never mixes old records with new.
 */
export async function refreshQueries(alongside) {
  refreshes += 1;
  // A read that began before the write would otherwise be kept as fresh.
  await queryClient.cancelQueries(followsWrites);
  // Cheap to read again, and shown stale it could name a category that is gone.
  queryClient.removeQueries({ type: 'inactive', predicate: (query) => query.meta?.live });
  await queryClient.invalidateQueries(followsWrites);
  refreshes -= 1;
  alongside?.();
  if (!refreshes) for (const notify of heldBack.splice(0)) notify();
  followers.forEach((follower) => follower());
}

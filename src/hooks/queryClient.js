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

const rereads = new Set();

/**
 * Resolves as a query's `reading` does. After a write, it also waits for all other reads, those begun meanwhile too, so
 * that screens never mix old records with new.
 */
export async function togetherWithOthers(queryKey, reading) {
  if (!rereads.size && !queryClient.getQueryState(queryKey)?.isInvalidated) return reading;
  const forget = () => rereads.delete(settled);
  const settled = reading.then(forget, forget);
  rereads.add(settled);
  while (rereads.size) await Promise.all(rereads);
  return reading;
}

const followers = new Set();

/** Calls `follower` after each refresh, which is after every write, return to the app and midnight. */
export function followRefreshes(follower) {
  followers.add(follower);
  return () => followers.delete(follower);
}

const followsWrites = { predicate: (query) => !query.meta?.once };

/** Reads again all that is on screen, and resolves once the screens have it. What `alongside` changes is drawn with it. */
export async function refreshQueries(alongside) {
  // A read that began before the write would otherwise be kept as fresh.
  await queryClient.cancelQueries(followsWrites);
  // Cheap to read again, and shown stale it could name a category that is gone.
  queryClient.removeQueries({ type: 'inactive', predicate: ({ meta }) => meta?.live || meta?.once });
  await queryClient.invalidateQueries(followsWrites);
  alongside?.();
  followers.forEach((follower) => follower());
  await new Promise(notifyManager.schedule);
}

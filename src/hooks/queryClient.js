import { QueryClient } from '@tanstack/react-query';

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

const followsWrites = { predicate: (query) => !query.meta?.once };

/** Cancels first, since a read that began before the write would otherwise be kept as fresh. */
export async function refreshReads() {
  await queryClient.cancelQueries(followsWrites);
  await queryClient.invalidateQueries(followsWrites);
}

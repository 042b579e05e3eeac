// How screens reach a service, which is a function of (env, ...args). For those that write, see `actions.js`.
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { dequal } from 'dequal/lite';
import { useIsFocused } from 'expo-router';
import { useSession } from '../store/session';
import { queryClient } from './queryClient';

// As long as a tap takes. A press that turns into a scroll must not leave old data waiting.
const PRELOAD_LIFE_MS = 500;

/** Calls a service outside the cache. */
export const callService = (service, ...args) => service(useSession.getState().env, ...args);

// Numbered, since a minifier gives many functions the same name.
const serviceNumbers = new Map();

export function queryKeyOf(service, ...args) {
  if (!serviceNumbers.has(service)) serviceNumbers.set(service, serviceNumbers.size);
  return [serviceNumbers.get(service), ...args];
}

const queryOf = (service, args) => ({
  queryKey: queryKeyOf(service, ...args),
  queryFn: () => callService(service, ...args),
});

const liveQueryOf = (service, args) => ({ ...queryOf(service, args), meta: { live: true } });

/** A cheap load, which follows every write. */
export const useLiveQuery = (service, ...args) =>
  useQuery({ ...liveQueryOf(service, args), placeholderData: keepPreviousData });

/** Loads what `useLiveQuery` is likely to be asked for next. */
export const prefetchLiveQuery = (service, ...args) => queryClient.prefetchQuery(liveQueryOf(service, args));

/** A heavier load, which rests while its screen is out of sight. */
export const useScreenQuery = (service, ...args) =>
  useQuery({ ...queryOf(service, args), placeholderData: keepPreviousData, subscribed: useIsFocused() });

/** The same for a slow one, which `waits` so as not to hold up what matters more. Until it is in, it has no data. */
export const useLaterQuery = ({ waits }, service, ...args) =>
  useQuery({ ...queryOf(service, args), enabled: !waits, subscribed: useIsFocused() });

/** The same for a long list. The service takes a cursor last (null at first) and returns a page with its `next`. */
export const usePagedQuery = (service, ...args) =>
  useInfiniteQuery({
    queryKey: queryKeyOf(service, ...args),
    queryFn: ({ pageParam }) => callService(service, ...args, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });

let preloaded;

function takePreloaded(queryKey) {
  if (!dequal(preloaded?.queryKey, queryKey)) return undefined;
  const { data } = preloaded;
  preloaded = undefined;
  return data;
}

/** What a form starts from: never from the cache, and never replaced under the user's hands. */
export function useOnceQuery(service, ...args) {
  const query = queryOf(service, args);
  return useQuery({
    ...query,
    queryKey: [...query.queryKey, 'once'],
    initialData: () => takePreloaded(query.queryKey),
    gcTime: 0,
    staleTime: Infinity,
    meta: { once: true },
  });
}

/** Loads for `useOnceQuery` just before its screen opens, which saves drawing that screen twice. */
export function preloadOnceQuery(service, ...args) {
  const { queryKey, queryFn } = queryOf(service, args);
  if (dequal(preloaded?.queryKey, queryKey)) return preloaded.loading;
  const entry = { queryKey };
  // A failure is left for the hook to meet and show.
  entry.loading = queryFn().then(
    (data) => void (entry.data = data),
    () => {},
  );
  setTimeout(() => preloaded === entry && (preloaded = undefined), PRELOAD_LIFE_MS);
  preloaded = entry;
  return entry.loading;
}

// How screens reach a service, which is a function of (env, ...args). For those that write, see `actions.js`.
import { hashKey, keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '../store/session';
import { queryClient, togetherWithOthers } from './queryClient';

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
  queryFn: ({ queryKey }) => togetherWithOthers(queryKey, Promise.resolve(callService(service, ...args))),
});

const liveQueryOf = (service, args) => ({ ...queryOf(service, args), meta: { live: true } });

/** A cheap load, which follows every write. */
export const useLiveQuery = (service, ...args) =>
  useQuery({ ...liveQueryOf(service, args), placeholderData: keepPreviousData });

/** Starts a load that `useLiveQuery` or `useScreenQuery` is about to ask for. A failure is left for them to show. */
export const expectQuery = (service, ...args) => queryClient.prefetchQuery(liveQueryOf(service, args));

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

const onceQueryOf = (service, args) => ({
  ...queryOf(service, args),
  queryKey: [...queryKeyOf(service, ...args), 'once'],
  staleTime: Infinity,
  meta: { once: true },
});

/** What a form starts from: read since the last write, and never replaced under the user's hands. */
export function useOnceQuery(service, ...args) {
  const query = onceQueryOf(service, args);
  const hash = hashKey(query.queryKey);
  // It has missed the writes since it was read, so the next form must not find it.
  useEffect(
    () => () => {
      const cache = queryClient.getQueryCache();
      const read = cache.get(hash);
      if (read?.getObserversCount() <= 1) cache.remove(read);
    },
    [hash],
  );
  return useQuery(query);
}

/** Loads for `useOnceQuery` just before its screen opens, which saves drawing that screen twice. */
export const expectOnceQuery = (service, ...args) => queryClient.prefetchQuery(onceQueryOf(service, args));

// The one way to read and the one way to write. Each takes a service, a function of (env, ...args).
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSession } from '../store/session';
import { refreshReads } from './queryClient';
import { readClock } from './ticking';

/** Calls a service outside the cache. */
export const callService = (service, ...args) => service(useSession.getState().env, ...args);

const queryOf = (name, service, args) => ({ queryKey: [name, ...args], queryFn: () => callService(service, ...args) });

/** Makes a hook of a cheap read, which follows every write. `name` is its cache key and must be unique. */
export const liveRead = (name, service) =>
  function useLiveRead(...args) {
    return useQuery({ ...queryOf(name, service, args), placeholderData: keepPreviousData });
  };

/** The same for a heavier read, which rests while its screen is out of sight. */
export const screenRead = (name, service) =>
  function useScreenRead(...args) {
    const subscribed = useIsFocused();
    return useQuery({ ...queryOf(name, service, args), placeholderData: keepPreviousData, subscribed });
  };

/** The same for a long list. The service takes a cursor last (null at first) and returns a page with its `next`. */
export const pagedRead = (name, service) =>
  function usePagedRead(...args) {
    return useInfiniteQuery({
      queryKey: [name, ...args],
      queryFn: ({ pageParam }) => callService(service, ...args, pageParam),
      initialPageParam: null,
      getNextPageParam: (page) => page.next,
      placeholderData: keepPreviousData,
      subscribed: useIsFocused(),
    });
  };

/** The same for what a form starts from: never from the cache, and never replaced under the user's hands. */
export const onceRead = (name, service) =>
  function useOnceRead(...args) {
    return useQuery({ ...queryOf(name, service, args), gcTime: 0, staleTime: Infinity, meta: { once: true } });
  };

/** Makes an action of a service that writes. The action resolves once the screens show the change. */
export const writeAction =
  (service) =>
  async (...args) => {
    const result = await callService(service, ...args);
    readClock({ coarse: true });
    await refreshReads();
    return result;
  };

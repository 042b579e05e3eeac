// The one way to read and the one way to write. Each takes a service, a function of (env, ...args).
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { dequal } from 'dequal/lite';
import { useIsFocused } from 'expo-router';
import { useSession } from '../store/session';
import { queryClient, refreshReads } from './queryClient';
import { readClock } from './ticking';

// As long as a tap takes. A press that turns into a scroll must not leave old data waiting.
const PRELOAD_LIFE_MS = 500;

/** Calls a service outside the cache. */
export const callService = (service, ...args) => service(useSession.getState().env, ...args);

const queryOf = (name, service, args) => ({ queryKey: [name, ...args], queryFn: () => callService(service, ...args) });

/**
 * Makes a hook of a cheap read, which follows every write. `name` is its cache key and must be unique.
 * The hook's `prefetch` reads what is likely to be asked for next.
 */
export function liveRead(name, service) {
  const optionsOf = (args) => ({ ...queryOf(name, service, args), meta: { live: true } });
  function useLiveRead(...args) {
    return useQuery({ ...optionsOf(args), placeholderData: keepPreviousData });
  }
  return Object.assign(useLiveRead, { prefetch: (...args) => queryClient.prefetchQuery(optionsOf(args)) });
}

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

/**
 * The same for what a form starts from: never from the cache, and never replaced under the user's hands.
 * The hook's `preload` reads just before its screen opens, which saves drawing that screen twice.
 */
export function onceRead(name, service) {
  let preloaded;
  function useOnceRead(...args) {
    function initialData() {
      const data = dequal(preloaded?.args, args) ? preloaded.data : undefined;
      preloaded = undefined;
      return data;
    }
    return useQuery({
      ...queryOf(name, service, args),
      initialData,
      gcTime: 0,
      staleTime: Infinity,
      meta: { once: true },
    });
  }
  function preload(...args) {
    if (dequal(preloaded?.args, args)) return preloaded.reading;
    // A failure is left for the hook to meet and show.
    const entry = {
      args,
      reading: callService(service, ...args).then(
        (data) => void (entry.data = data),
        () => {},
      ),
    };
    setTimeout(() => preloaded === entry && (preloaded = undefined), PRELOAD_LIFE_MS);
    preloaded = entry;
    return entry.reading;
  }
  return Object.assign(useOnceRead, { preload });
}

/** Makes an action of a service that writes. The action resolves once the screens show the change. */
export const writeAction =
  (service) =>
  async (...args) => {
    const result = await callService(service, ...args);
    await refreshReads(() => readClock({ coarse: true }));
    return result;
  };

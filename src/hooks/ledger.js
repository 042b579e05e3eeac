import { useEffect } from 'react';
import { addDays } from '../domain/dates';
import { loadDay } from '../services/ledgerReads';
import { prefetchLiveQuery, useLiveQuery } from './data';

const READ_AHEAD_MS = 150;

/** A day, with the days on either side read ahead once it has been drawn. */
export function useDay(date) {
  const query = useLiveQuery(loadDay, date);
  useEffect(() => {
    const timer = setTimeout(
      () => [-1, 1].forEach((step) => prefetchLiveQuery(loadDay, addDays(date, step))),
      READ_AHEAD_MS,
    );
    return () => clearTimeout(timer);
  }, [date, query.dataUpdatedAt]);
  return query;
}

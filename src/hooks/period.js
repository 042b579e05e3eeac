import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { isInPeriod, periodAround } from '../domain/periods';
import { floorToMinute } from '../domain/picks';
import { loadReview } from '../services/review';
import { useReviewed } from '../store/reviewed';
import { useSession } from '../store/session';
import { useTicker, useToday } from '../store/ticker';
import { expectQuery, useScreenQuery } from './data';

/** The period that a pager's choice stands for. A null `date` is today, so that the choice rolls over at midnight. */
export function usePeriod({ level, date }) {
  const today = useToday();
  const weekStart = useSession((session) => session.profile?.weekStart ?? 0);
  return periodAround(date ?? today, level, weekStart);
}

/** Reads what the Review tab will show. */
export function expectReview() {
  const { level, date } = useReviewed.getState();
  const { weekStart } = useSession.getState().profile;
  return expectQuery(loadReview, periodAround(date ?? useTicker.getState().today, level, weekStart));
}

/** The query of a period's review. While that is in sight and holds today, it is read again each minute. */
export function useReview(period) {
  const query = useScreenQuery(loadReview, period);
  const { data, isPlaceholderData, refetch } = query;
  const isFollowing = useIsFocused() && !isPlaceholderData;
  const dueSec = useTicker(({ today, coarseSec }) => {
    const minuteSec = floorToMinute(coarseSec);
    return isFollowing && isInPeriod(today, period) && data?.nowSec < minuteSec ? minuteSec : null;
  });
  useEffect(() => {
    if (dueSec !== null) refetch({ cancelRefetch: false });
  }, [dueSec, refetch]);
  return query;
}

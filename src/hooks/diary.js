import { useEffect, useState } from 'react';
import { loadDiary, saveDiaryText } from '../services/diary';
import { callService, useScreenQuery } from './data';
import { currentFormat, useFormat } from './useFormat';

/** The query's key also holds the language, the zone and the clock, for which the format stands. */
export const loadShownDiary = (env, date, unfoldings) => loadDiary(env, date, currentFormat(), unfoldings);

/** The `query` of a day's page, whose stored copy is brought up to date once it is shown. `unfold` tells more of it. */
export function useDiary(date) {
  const { language, zone, clockHours } = useFormat();
  const [asked, setAsked] = useState(null);
  const unfoldings = asked?.date === date ? asked.unfoldings : 0;
  // A day that is turned to again opens folded.
  if (asked && !unfoldings) setAsked(null);
  const query = useScreenQuery(loadShownDiary, date, unfoldings, language, zone, clockHours);
  const { data: page, isFetching } = query;
  useEffect(() => {
    // No screen shows the stored text, so nothing is refreshed. After a failure the next reading tries again.
    if (page && !page.isStored && !isFetching) callService(saveDiaryText, page.date, currentFormat()).catch(() => {});
  }, [page, isFetching]);
  return { query, unfold: () => setAsked({ date, unfoldings: unfoldings + 1 }) };
}

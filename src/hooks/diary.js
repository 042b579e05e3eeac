import { useEffect } from 'react';
import { loadDiary, saveDiaryText } from '../services/diary';
import { callService, useScreenQuery } from './data';
import { currentFormat, useFormat } from './useFormat';

/** The query's key also holds the language, the zone and the clock, for which the format stands. */
export const loadShownDiary = (env, date) => loadDiary(env, date, currentFormat());

/** A day's page, whose stored copy is brought up to date once it is shown. */
export function useDiary(date) {
  const { language, zone, clockHours } = useFormat();
  const query = useScreenQuery(loadShownDiary, date, language, zone, clockHours);
  const { data: page, isFetching } = query;
  useEffect(() => {
    // No screen shows the stored text, so nothing is refreshed. After a failure the next reading tries again.
    if (page && !page.isStored && !isFetching) callService(saveDiaryText, page.date, currentFormat()).catch(() => {});
  }, [page, isFetching]);
  return query;
}

import { useEffect } from 'react';
import { loadDiary, storeDiaryText } from '../services/diary';
import { callService, screenRead } from './data';
import { currentFormat, useFormat } from './useFormat';

const usePage = screenRead('diary', (env, date) => loadDiary(env, date, currentFormat()));

/** A day's page, whose stored copy is brought up to date once it is shown. */
export function useDiary(date) {
  const { language, zone } = useFormat();
  const query = usePage(date, language, zone);
  const { data: page, isFetching } = query;
  useEffect(() => {
    // No screen reads the stored text, so nothing is refreshed. After a failure the next reading tries again.
    if (page && !page.isStored && !isFetching) callService(storeDiaryText, page).catch(() => {});
  }, [page, isFetching]);
  return query;
}

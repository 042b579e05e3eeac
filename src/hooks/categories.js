import { useMemo } from 'react';
import { rankScores } from '../domain/habits/next';
import { indexById } from '../domain/ids';
import { loadCategories } from '../services/categories';
import { loadPresent } from '../services/ledgerReads';
import { useLiveQuery } from './data';

/** `all` in tree order, archived ones too; `active` for choosing from; and `byId`. Empty until loaded. */
export function useCategories() {
  const { data } = useLiveQuery(loadCategories);
  return useMemo(() => {
    const all = data ?? [];
    return {
      isLoaded: Boolean(data),
      all,
      active: all.filter((category) => !category.isArchived),
      byId: indexById(all),
    };
  }, [data]);
}

/** The ids of the categories that tend to come now, likeliest first. */
export function useLikelyIds() {
  const { habits = {}, live } = useLiveQuery(loadPresent).data ?? {};
  return rankScores(habits).filter((id) => id !== live?.categoryId);
}

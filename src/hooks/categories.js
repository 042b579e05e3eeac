import { useMemo, useState } from 'react';
import { rankScores } from '../domain/habits/next';
import { indexById } from '../domain/ids';
import { loadCategories } from '../services/categories';
import { loadPresent } from '../services/present';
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

/** The ids of the categories that tend to come now, likeliest first. They keep their order, so none moves under a finger. */
export function useLikelyIds() {
  const { data } = useLiveQuery(loadPresent);
  const [first, setFirst] = useState(data);
  if (data && !first) setFirst(data);
  const { habits = {}, live } = first ?? {};
  return rankScores(habits).filter((id) => id !== live?.categoryId);
}

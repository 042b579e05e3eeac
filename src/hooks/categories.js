import { useMemo } from 'react';
import { indexById } from '../domain/ids';
import { loadCategories } from '../services/categories';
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

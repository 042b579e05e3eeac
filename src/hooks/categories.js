import { useMemo } from 'react';
import * as service from '../services/categories';
import { indexById } from '../domain/ids';
import { callService, liveRead, writeAction } from './data';

const useCategoryList = liveRead('categories', service.listCategories);

/** `all` in tree order, archived ones too; `active` for choosing from; and `byId`. Empty until loaded. */
export function useCategories() {
  const { data } = useCategoryList();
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

export const saveCategory = writeAction(service.saveCategory);
export const archiveCategory = writeAction(service.archiveCategory);
export const restoreCategory = writeAction(service.restoreCategory);
export const deleteCategory = writeAction(service.deleteCategory);
export const listCategoryUses = (id) => callService(service.listCategoryUses, id);

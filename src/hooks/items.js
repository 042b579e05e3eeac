import { useMemo, useState } from 'react';
import { itemFigures } from '../domain/itemFigures';
import { countedFor } from '../domain/itemList';
import { loadItemCards } from '../services/items';
import { useCoarseNow } from '../store/ticker';
import { expectQuery, useScreenQuery } from './data';
import { useFormat } from './useFormat';

/** { today, nowSec, zone }, which an item's figures follow. */
export function usePresent() {
  const { today, zone } = useFormat();
  const nowSec = useCoarseNow();
  return useMemo(() => ({ today, nowSec, zone }), [today, nowSec, zone]);
}

/** Items as `rows` ({ item, figures }), which follow the clock. */
export function useRowsOf(items) {
  const present = usePresent();
  return useMemo(() => (items ?? []).map((item) => ({ item, figures: itemFigures(item, present) })), [items, present]);
}

/** The query of all items, their `rows`, and the `sort` to show: the wanted one, once its figures have been read. */
export function useItemRows(wantedSort) {
  const query = useScreenQuery(loadItemCards, countedFor(wantedSort));
  const [sort, setSort] = useState(wantedSort);
  if (sort !== wantedSort && !query.isPlaceholderData) setSort(wantedSort);
  return { query, rows: useRowsOf(query.data), sort };
}

/** Reads what the Index tab shows first. */
export const expectItems = () => expectQuery(loadItemCards, {});

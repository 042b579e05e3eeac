import { useMemo } from 'react';
import { itemFigures } from '../domain/itemFigures';
import { loadItemCards } from '../services/items';
import { useCoarseNow, useToday } from '../store/ticker';
import { useScreenQuery } from './data';

/** The query of all items, and their `rows` ({ item, figures }), which follow the clock. */
export function useItemRows() {
  const query = useScreenQuery(loadItemCards);
  const today = useToday();
  const nowSec = useCoarseNow();
  const rows = useMemo(
    () => (query.data ?? []).map((item) => ({ item, figures: itemFigures(item, { today, nowSec }) })),
    [query.data, today, nowSec],
  );
  return { query, rows };
}

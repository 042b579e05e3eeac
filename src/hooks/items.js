import { useMemo } from 'react';
import { itemFigures } from '../domain/itemFigures';
import * as service from '../services/items';
import { useCoarseNow, useToday } from '../store/ticker';
import { callService, onceRead, screenRead, writeAction } from './data';

const useItemCards = screenRead('itemCards', service.loadItemCards);

/** The query of all items, and their `rows` ({ item, figures }), which follow the clock. */
export function useItemRows() {
  const query = useItemCards();
  const today = useToday();
  const nowSec = useCoarseNow();
  const rows = useMemo(
    () => (query.data ?? []).map((item) => ({ item, figures: itemFigures(item, { today, nowSec }) })),
    [query.data, today, nowSec],
  );
  return { query, rows };
}

export const useItemLife = screenRead('itemLife', service.loadItemLife);
export const useItemToEdit = onceRead('itemToEdit', service.loadItem);
export const findUsualCategory = (id) => callService(service.loadUsualCategory, id);

export const storeItem = writeAction(service.storeItem);
export const retireItem = writeAction(service.retireItem);
export const reinstateItem = writeAction(service.reinstateItem);
export const eraseItem = writeAction(service.eraseItem);
export const storeUpkeep = writeAction(service.storeUpkeep);
export const eraseUpkeep = writeAction(service.eraseUpkeep);

import { dequal } from 'dequal/lite';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { idsOf } from '../../domain/ids';
import { useStable } from '../../hooks/useStable';

/**
 * Which of a list's `rows` are ticked. `selection` is that of `services/bulkEdits.js`, or null while none is being
 * made. Another filter ends it, so that nothing is changed that the list no longer shows.
 */
export function useTicks(filter, rows) {
  const [selection, setSelection] = useState(null);
  useFocusEffect(useCallback(() => () => setSelection(null), []));
  if (selection && !dequal(selection.filter, filter)) setSelection(null);

  const { isAll = false, ids = [], lastId } = selection ?? {};
  const isTicked = (id) => ids.includes(id) !== isAll;
  function setTicked(changedIds, isOn, id) {
    const others = ids.filter((other) => !changedIds.includes(other));
    setSelection({ filter, isAll, ids: isOn === isAll ? others : [...others, ...changedIds], lastId: id });
  }
  const actions = useStable({
    begin: (ticksAll = false) => setSelection({ filter, isAll: ticksAll, ids: [] }),
    end: () => setSelection(null),
    toggle: (id) => setTicked([id], !isTicked(id), id),
    /** Ticks the row, and all between it and the one tapped last. */
    reach(id) {
      const listed = idsOf(rows.map((row) => row.block));
      const ends = [id, listed.includes(lastId) ? lastId : id].map((end) => listed.indexOf(end));
      setTicked(listed.slice(Math.min(...ends), Math.max(...ends) + 1), true, id);
    },
  });
  return { selection, isTicked, actions };
}

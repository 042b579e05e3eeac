import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useLiveQuery } from '../../hooks/data';
import { loadNextSteps } from '../../services/history';

/** `selected` is null, or the up to two blocks selected. They stay so from one day to the next, to merge across midnight. */
export function useSelection() {
  const [selected, setSelected] = useState(null);
  useFocusEffect(useCallback(() => () => setSelected(null), []));
  // Undo and Redo can change or remove what is selected.
  const lastStepId = useLiveQuery(loadNextSteps).data?.toUndo?.stepId;
  const [seenStepId, setSeenStepId] = useState(lastStepId);
  if (seenStepId !== lastStepId) {
    setSeenStepId(lastStepId);
    setSelected(selected && []);
  }
  const isSelected = (block) => selected.some(({ id }) => id === block.id);
  return {
    selected,
    isSelected,
    toggleMode: () => setSelected(selected ? null : []),
    toggle: (block) =>
      setSelected(isSelected(block) ? selected.filter(({ id }) => id !== block.id) : [...selected.slice(-1), block]),
  };
}

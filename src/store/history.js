import { create } from 'zustand';

const MAX_STEPS = 100;

/** The steps that Undo (`done`) and Redo (`undone`) can take, the next one last. */
export const useHistory = create(() => ({ done: [], undone: [] }));

export const recordStep = (step) =>
  useHistory.setState(({ done }) => ({ done: [...done, step].slice(-MAX_STEPS), undone: [] }));

export const clearHistory = () => useHistory.setState({ done: [], undone: [] });

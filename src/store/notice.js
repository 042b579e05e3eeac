import { create } from 'zustand';

/** `clearance` is the height, from the bottom of the screen, that the focused screen wants left uncovered. */
export const useNotice = create(() => ({ notice: null, clearance: null }));

/** A passing confirmation, with any actions ({ label, onPress }). Errors go to a field or a dialog instead. */
export const showNotice = (message, ...actions) =>
  useNotice.setState({ notice: { message, actions: actions.filter(Boolean) } });

export const hideNotice = () => useNotice.setState({ notice: null });

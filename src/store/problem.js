import { create } from 'zustand';

/** A failure that no form or sheet showed itself. The app's shell puts it in a dialog. */
export const useProblem = create(() => ({ error: null }));

export const showProblem = (error) => useProblem.setState({ error });

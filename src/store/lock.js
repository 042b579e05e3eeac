import { create } from 'zustand';

/**
 * These matter only while the lock is on. `isAway`: the app is not in front. `isPromptDue`: the system's prompt
 * should open by itself, once.
 */
export const useLock = create(() => ({ isUnlocked: false, isAway: false, isPromptDue: true, isPrompting: false }));

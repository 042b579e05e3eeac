import { create } from 'zustand';

/** `status` is 'opening', 'otherTab', 'failed' (with `error`) or 'open' (with `env`, and `profile` after Start). */
export const useSession = create(() => ({ status: 'opening', env: null, profile: null, error: null }));

export const useOwner = () => useSession((session) => session.profile);

import { create } from 'zustand';

/**
 * `status` is 'opening', 'otherTab', 'failed' (with `error`), 'open' (with `env`, and `profile` after Start),
 * or 'closed' halfway through a restart.
 */
export const useSession = create(() => ({ status: 'opening', env: null, profile: null, error: null }));

export const useOwner = () => useSession((session) => session.profile);

import { create } from 'zustand';

/**
 * `status` is 'opening', 'otherTab', 'failed' (with `error`), 'open' (with `env`, and `profile` after Start),
 * or 'closed' halfway through a restart. An open ledger `isDamaged` once damage has been met in it.
 */
export const useSession = create(() => ({
  status: 'opening',
  env: null,
  profile: null,
  error: null,
  isDamaged: false,
}));

export const useOwner = () => useSession((session) => session.profile);

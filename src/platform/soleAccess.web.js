import { Refusal } from '../domain/refusal';

const LOCK = 'personal-time-ledger';
// After a reload the old page lets go within moments; only a longer wait means another tab.
const PATIENCE_MS = 400;

let claim;

/** Resolves once no other tab has the database open, since two would break its file handle. */
export async function claimSoleAccess(onWaiting) {
  // Both are missing on plain HTTP, and in old browsers.
  if (!navigator.storage?.getDirectory || !navigator.locks) throw new Refusal('errors.noBrowserStorage');
  claim ??= new Promise((resolve) => {
    navigator.locks.request(LOCK, () => new Promise(() => resolve()));
  });
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  return claim.finally(() => clearTimeout(timer));
}

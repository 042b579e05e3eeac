/** A browser has no secure store, so it has no lock and nothing to forget. */
export const deviceLock = { isAvailable: false, async forget() {} };

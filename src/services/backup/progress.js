/** Returns `advance(amount)`, which reports how far work of size `total` has come, as a share from `from` to `to`. */
export function trackProgress(onProgress, total, [from, to] = [0, 1]) {
  let done = 0;
  return (amount) => {
    done += amount;
    onProgress?.(from + (to - from) * Math.min(done / (total || 1), 1));
  };
}

// A byte of records, which is packed and passes through SQLite, takes about this many times a photo's.
export const RECORD_WEIGHT = 10;

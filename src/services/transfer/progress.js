/** Returns `advance(amount)`, which reports how far work of size `total` has come, as a share from `from` to `to`. */
export function trackProgress(onProgress, total, [from, to] = [0, 1]) {
  let done = 0;
  return (amount) => {
    done += amount;
    onProgress?.(from + (to - from) * Math.min(done / (total || 1), 1));
  };
}

const BATCH_SIZE = 50;

/** Maps a list through a file operation, several at once: in a browser each mostly waits for another process. */
export async function inBatches(list, work, pace) {
  const results = [];
  for (let start = 0; start < list.length; start += BATCH_SIZE) {
    results.push(...(await Promise.all(list.slice(start, start + BATCH_SIZE).map((entry) => work(entry)))));
    await pace?.();
  }
  return results;
}

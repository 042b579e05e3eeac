const SLICE = 250;

/** `forEach` for a long list. Between slices it waits for `pace(count)`, which lets the screen draw and may cancel. */
export async function forEachPaced(list, pace, visit) {
  for (let start = 0; start < list.length; start += SLICE) {
    const end = Math.min(start + SLICE, list.length);
    for (let index = start; index < end; index++) visit(list[index], index);
    await pace(end - start);
  }
}

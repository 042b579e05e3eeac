// Real touches, each stamped with the time at which it was meant, so that a busy machine cannot stretch a double tap.

const TAP_MS = 40;

/** Runs in the page, before the app. Playwright's clock would stamp an event with the time at which it is handled. */
export function keepTouchTimes() {
  Object.defineProperty(UIEvent.prototype, 'timeStamp', Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp'));
}

/** The point `share` of the way down a control, after bringing it to the middle of the view. */
export async function pointOn(control, share = 0.5) {
  await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const box = await control.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height * share };
}

async function withFinger(page, move) {
  const session = await page.context().newCDPSession(page);
  await move((type, point, atMs = Date.now()) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [], timestamp: atMs / 1000 }),
  );
  await session.detach();
}

/** Puts a finger down, holds it, moves it `byY` points, and lifts it. `whileHeld` is awaited after the hold. */
export const touchAndHold = (page, { x, y }, { holdMs = 0, byY = 0, whileHeld }) =>
  withFinger(page, async (send) => {
    const down = send('touchStart', { x, y });
    if (holdMs) await down.then(() => page.waitForTimeout(holdMs));
    await whileHeld?.();
    // A flick's first move is sent with its landing, or a busy machine would make a hold of it.
    for (let step = 1; byY && step <= 8; step++) await send('touchMove', { x, y: y + (byY * step) / 8 });
    await Promise.all([down, send('touchEnd')]);
  });

/**
 * Two taps `gapMs` apart, the second `offset` from the first, as a thumb's is. The app may do much `between` them.
 * Resolves to the time that the second is stamped with.
 */
export const tapTwice = (page, { x, y }, { gapMs = 180, offset = { x: 3, y: -3 }, between } = {}) =>
  withFinger(page, async (send) => {
    const tap = (point, atMs) => Promise.all([send('touchStart', point, atMs - TAP_MS), send('touchEnd', null, atMs)]);
    const firstMs = Date.now();
    await tap({ x, y }, firstMs);
    await between?.();
    await page.waitForTimeout(Math.max(0, firstMs + gapMs - Date.now()));
    await tap({ x: x + offset.x, y: y + offset.y }, firstMs + gapMs);
    return firstMs + gapMs;
  });

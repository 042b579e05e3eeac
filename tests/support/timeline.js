import { expect } from '@playwright/test';

const BAND = /^[^,]+, \d\d:\d\d to (\d\d:\d\d|now), /;

/** Waits until the day's bands, gaps included, have exactly these spoken labels. */
export const expectBands = (page, labels) =>
  expect
    .poll(() => page.getByRole('button', { name: BAND }).evaluateAll((all) => all.map((band) => band.ariaLabel)))
    .toEqual(labels);

/** The point `share` of the way down a control, after bringing it to the middle of the view. */
export async function pointOn(control, share = 0.5) {
  await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const box = await control.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height * share };
}

/** Puts a finger down, holds it, moves it `byY` points, and lifts it. */
export async function touchAndHold(page, { x, y }, { holdMs = 0, byY = 0 }) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', [{ x, y }]);
  await page.waitForTimeout(holdMs);
  for (let step = 1; byY && step <= 8; step++) await send('touchMove', [{ x, y: y + (byY * step) / 8 }]);
  await send('touchEnd', []);
}

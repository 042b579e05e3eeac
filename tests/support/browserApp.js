import { test as base, expect } from '@playwright/test';
import { installDatabase } from './browserDatabase';
import { comeToRest, countDatabaseCalls } from './browserRest';
import { at, createLedger } from './ledger';
import { keepTouchTimes, pointOn, tapTwice } from './touches';

export { expect };

// Longer and wider than the app's guard against double taps.
const DOUBLE_TAP = { ms: 450, points: 40 };

/** Playwright's `test` with an `app` fixture. A request to another origin or an uncaught error fails the test. */
export const test = base.extend({
  app: async ({ page, context, baseURL, timezoneId }, provide) => {
    const faults = [];
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) faults.push(`request to ${url}`);
    });
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    await page.addInitScript(keepTouchTimes);
    await page.addInitScript(countDatabaseCalls);
    let lastTap = { x: 0, y: 0, ms: 0 };
    const waitOutLastTap = () => page.waitForTimeout(Math.max(0, lastTap.ms + DOUBLE_TAP.ms - Date.now()));

    const app = {
      /** The number of taps so far. */
      taps: 0,
      /** A visible control by its exact label, or by a pattern. */
      control: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last(),
      field: (label) => page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).last(),
      text: (words) => page.getByText(words, { exact: true }).filter({ visible: true }).last(),
      /** Taps a control, by its label or as a locator, late enough not to be the second half of a double tap. */
      async tap(name, role) {
        const control = name.tap ? name : app.control(name, role);
        await control.scrollIntoViewIfNeeded();
        const { x, y, width, height } = await control.boundingBox();
        const spot = { x: x + width / 2, y: y + height / 2 };
        if (Math.hypot(spot.x - lastTap.x, spot.y - lastTap.y) < DOUBLE_TAP.points) await waitOutLastTap();
        await control.tap();
        lastTap = { ...spot, ms: Date.now() };
        app.taps += 1;
      },
      /** Taps twice, as fast as a hurried thumb does, and waits for all that follows. Takes `tapTwice`'s options. */
      async doubleTap(name, role, options) {
        const control = name.tap ? name : app.control(name, role);
        await waitOutLastTap();
        const spot = await pointOn(control);
        lastTap = { ...spot, ms: await tapTwice(page, spot, options) };
        await comeToRest(page);
      },
      /** Sets the clock, which runs on from there, and lets the app notice. */
      async setNow(text) {
        await page.clock.setSystemTime(at(text, timezoneId) * 1000 - 1000);
        await page.clock.runFor(1000);
      },
      /** `seed(ledger)` first fills a started ledger (see `createLedger`); without it the app is freshly installed. */
      async launch({ now = '18:00', url = '/', seed } = {}) {
        const ledger = seed && (await createLedger({ now, zone: timezoneId }));
        await seed?.(ledger);
        if (seed) await installDatabase(page, ledger.handle.raw.serialize());
        await page.clock.install({ time: at(now, timezoneId) * 1000 });
        await page.goto(url);
        return ledger;
      },
    };
    await provide(app);
    expect(faults).toEqual([]);
  },
});

import { overwriteDatabase, readDatabase } from './browserDatabase';
import { comeToRest } from './browserRest';
import { dumpTables } from './ledger';
import { openSqliteHandle } from './sqliteHandle';
import { isAddress, takeStep } from './tour';

/** The address, and the titles of the open sheets and dialogs. */
export const placeOf = (page) =>
  page.evaluate(() => ({
    url: location.pathname + location.search,
    overlays: [...document.querySelectorAll('[role=dialog], [role=alertdialog]')].map(({ ariaLabel }) => ariaLabel),
  }));

/** Once the app is at rest: the database's `bytes`, its records and steps as the text `rows`, and the `place`. */
export async function stateOf(page) {
  await comeToRest(page);
  // A long job, such as an export, rests between its parts.
  await page.locator('[aria-modal] [role=progressbar]').waitFor({ state: 'hidden', timeout: 60_000 });
  const bytes = await readDatabase(page);
  const handle = openSqliteHandle(bytes);
  const rows = { ...dumpTables(handle), steps: handle.raw.prepare('SELECT * FROM steps').all() };
  const hasDrafts = Boolean(handle.raw.prepare('SELECT 1 FROM drafts').get());
  handle.raw.close();
  return { bytes, hasDrafts, rows: JSON.stringify(rows), place: await placeOf(page) };
}

/** A way back to where the tour stands: a database, an address and the steps from there. */
export function createTrail(context) {
  const { page } = context;
  let start;
  let steps = [];
  return {
    async take(step) {
      const before = start && (await placeOf(page));
      await takeStep(context, step);
      const state = await stateOf(page);
      const { url, overlays } = state.place;
      // A launch with a draft waiting leads to its form, whatever the address.
      const isNewStart = isAddress(step) || (url !== before.url && !overlays.length && !state.hasDrafts);
      if (isNewStart) [start, steps] = [state, []];
      // Closing a sheet leads back to before it was opened.
      else if (step.key)
        steps = steps.slice(
          0,
          steps.findLastIndex(({ depth }) => depth <= overlays.length),
        );
      else steps.push({ step, depth: before.overlays.length });
    },
    async retrace() {
      await overwriteDatabase(page, start.bytes);
      for (const step of [start.place.url, ...steps.map((taken) => taken.step)]) await takeStep(context, step);
    },
  };
}

// Double-taps one control of each kind at every stop of the tour. Between the two touches the app is left to finish
// all that the first one began, which gives a single tap's database, and puts whatever appears under the second.
import { dequal } from 'dequal/lite';
import { expect, test } from '../support/browserApp';
import { findControlKinds } from '../support/controlKinds';
import { installLivedLedger } from '../support/livedLedger';
import { idsIn, isAddress, stopsOf, takeStep } from '../support/tour';
import { createTrail, placeOf, stateOf } from '../support/trail';

const GAPS_MS = [120, 185, 250];
// Fit for a name, an amount and a number of hours alike.
const TYPED = '12';
const SAVE = 'common.save';
const LEG_STOPS = 12;

/** In so short a life, nothing would need attention. */
const makeUpkeepDue = (raw) => raw.exec("UPDATE upkeep_plans SET every_use_sec = 3600 WHERE label = 'Chain oil'");

/** So that Save has something to write. */
async function fillEmptyFields(page) {
  const fields = page.locator(
    ':is(input, textarea):not([type=date], [role=searchbox], [inert] *, [aria-hidden=true] *)',
  );
  for (const field of await fields.filter({ visible: true }).all()) {
    if (!(await field.inputValue())) await field.fill(TYPED);
  }
}

/** Resolves to the state that the double tap left. */
async function expectAsOneTap({ app, page }, control, description, gapMs) {
  let single;
  await app.doubleTap(control, null, { gapMs, between: async () => (single = await stateOf(page)) });
  const double = await stateOf(page);
  expect.soft(double.place, `${description}: the second tap led elsewhere`).toEqual(single.place);
  if (double.rows !== single.rows) {
    expect.soft(JSON.parse(double.rows), `${description}: the second tap wrote`).toEqual(JSON.parse(single.rows));
  }
  return double;
}

/** Backups and recovery replace the whole database, or wait on files. Such steps are left to their own tests. */
function isPlain(step) {
  if (typeof step === 'string') return !/^(backup|recovery|\/settings\/copies)/.test(step);
  return Boolean(step.key || step.now || step.role);
}

/** Leaves out each stop that needs another kind of step, and those that go on from it. */
function plainStops(stops) {
  let isReached = true;
  return stops.filter(([, ...steps]) => (isReached = (isReached || isAddress(steps[0])) && steps.every(isPlain)));
}

/** The tour in legs that can run side by side, each from an address. Those in Settings need what came before. */
function legsOf(stops) {
  const legs = [[]];
  for (const stop of plainStops(stops)) {
    const canBegin = isAddress(stop[1]) && !stop[1].startsWith('/settings');
    if (canBegin && legs.at(-1).length >= LEG_STOPS) legs.push([]);
    legs.at(-1).push(stop);
  }
  return legs;
}

/** Double-taps a control, and the action above Cancel in any question that it raises. Resolves to the state that is left. */
async function tryControl(sweep, { control, description, gapMs }) {
  const question = sweep.page.getByRole('alertdialog');
  const wasAsked = await question.count();
  // A handle, since scrolling a long list to it draws other rows.
  const left = await expectAsOneTap(sweep, await control.elementHandle(), description, gapMs);
  const answers = await question.getByRole('button').all();
  if (wasAsked || answers.length < 2) return left;
  return expectAsOneTap(sweep, answers.at(-2), `${description}, its question`, gapMs);
}

/** Tries each kind of control where the tour stands, and leaves it standing there. Resolves to those that wrote. */
async function tryStop(sweep, name) {
  const { page, trail, tried } = sweep;
  let atStop = await stateOf(page);
  const { url, overlays } = atStop.place;
  const kinds = [...(await findControlKinds(page)).keys()];
  const writers = [];
  let needsRetracing = false;

  for (const kind of kinds) {
    const here = `${overlays.at(-1) ?? url} ${kind}`;
    if (tried.has(here) || tried.has(kind)) continue;
    tried.add(here);
    if (kind === SAVE) await fillEmptyFields(page);
    const found = (await findControlKinds(page)).get(kind);
    // A notice goes by itself.
    if (!found) continue;
    const description = `${name}: ${found.label}`;
    const left = await tryControl(sweep, { ...found, description, gapMs: GAPS_MS[tried.size % GAPS_MS.length] });

    const hasWritten = left.rows !== atStop.rows;
    if (hasWritten) writers.push(description);
    else if (left.place.overlays.length > overlays.length) await takeStep({ page }, { key: 'Escape' });
    const hasLeft = !dequal(await placeOf(page), atStop.place);
    // Back, Close and their like are the same everywhere, and coming back from them takes the most time.
    if (hasLeft && !hasWritten && found.isWorded && kind !== SAVE) tried.add(kind);

    const remaining = await findControlKinds(page);
    const isUsable = !hasWritten && !hasLeft && kinds.every((each) => remaining.has(each));
    // A ticked box or a turned page does the next control no harm, but might the next stop.
    needsRetracing = isUsable;
    if (!isUsable) {
      await trail.retrace();
      atStop = await stateOf(page);
    }
  }
  if (needsRetracing) await trail.retrace();
  return writers;
}

legsOf(stopsOf(() => '')).forEach((stops, leg) => {
  test(`a double tap does what one tap does, from “${stops[0][0]}” to “${stops.at(-1)[0]}”`, async ({ app, page }) => {
    test.setTimeout(1_200_000);
    // While something listens, no system picker opens.
    page.on('filechooser', () => {});
    const raw = await installLivedLedger(page, { years: 0.1 }, makeUpkeepDue);
    const sweep = { app, page, trail: createTrail({ app, page, language: 'en' }), tried: new Set() };
    const writers = [];
    for (const [name, ...steps] of legsOf(stopsOf(idsIn(raw)))[leg]) {
      for (const step of steps) await sweep.trail.take(step);
      writers.push(...(await tryStop(sweep, name)));
    }
    await test.info().attach('controls that wrote', { body: writers.join('\n') });
    expect(writers.length).toBeGreaterThan(0);
  });
});

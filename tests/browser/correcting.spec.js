import { expect, test } from '../support/browserApp';
import { comeToRest } from '../support/browserRest';
import { expectBands } from '../support/timeline';
import { pointOn, touchAndHold } from '../support/touches';

const blocks =
  (...rows) =>
  async (ledger) => {
    for (const row of rows) await ledger.addBlock(...row);
  };
const aroundNoon = blocks(['Work', '00:00', '12:00'], ['Reading', '13:00', '18:00']);

test('check 4: backfill takes two taps and fills exactly the slot', async ({ app }) => {
  await app.launch({ seed: aroundNoon });
  await app.tap('Unrecorded, 12:00 to 13:00, 1 h');
  await expect(app.field('From time')).toHaveValue('12:00');
  await app.tap('Lunch');
  await expect(app.control('Lunch, 12:00 to 13:00, 1 h')).toBeVisible();
  await expect(app.text('No gaps')).toBeVisible();
  expect(app.taps).toBe(2);
});

test('backfill clamps to the slot, and filling a part leads on to the rest', async ({ app, page }) => {
  await app.launch({ seed: aroundNoon });
  await app.tap('Unrecorded, 12:00 to 13:00, 1 h');
  await app.field('From time').fill('11:00');
  await app.field('To time').fill('12:40');
  await expect(app.field('From time')).toHaveValue('12:00');
  await app.tap('Lunch');
  await expect(app.text('And then 12:40–13:00?')).toBeVisible();
  await app.tap('Extend Reading back over this gap');
  await expectBands(page, [
    'Work, 00:00 to 12:00, 12 h',
    'Lunch, 12:00 to 12:40, 40 min',
    'Reading, 12:40 to 18:00, 5 h 20 min',
  ]);
});

test('backfill keeps to the day shown unless told to cross midnight', async ({ app }) => {
  await app.launch({
    now: '08:00',
    seed: blocks(['Rest', '2026-06-09 21:00', '2026-06-09 23:00'], ['Work', '07:00', null]),
  });
  await app.tap('Unrecorded, 00:00 to 07:00, 7 h');
  await expect(app.field('From time')).toHaveValue('00:00');
  await app.tap('It began before midnight', 'checkbox');
  await app.tap('Sleep');
  await expect(app.control('Sleep, 00:00 to 07:00, 7 h')).toContainText('from 9 Jun 23:00');
});

test('check 5: a long press splits where the finger is, and both halves keep the tags', async ({ app, page }) => {
  await app.launch({
    now: '17:00',
    seed: async (ledger) =>
      ledger.addBlock('Work', '14:00', '16:00', { links: [await ledger.addNamed('tag', 'deep')] }),
  });
  await touchAndHold(page, await pointOn(app.control('Work, 14:00 to 16:00, 2 h')), { holdMs: 900 });
  await expect(app.field('Split at time')).toHaveValue('15:00');
  await expect(page.getByRole('dialog')).toContainText('15:00–16:00 · 1 h');
  await app.tap('Split');
  await expect(app.control('Work, 14:00 to 15:00, 1 h')).toContainText('#deep');
  await expect(app.control('Work, 15:00 to 16:00, 1 h')).toContainText('#deep');
});

test('the split sheet moves details, recategorises, and refuses a time outside', async ({ app, page }) => {
  await app.launch({
    now: '17:00',
    seed: blocks(['Work', '14:00', '16:00', { note: 'Plan', entries: [{ amountMinor: 350, label: 'Coffee' }] }]),
  });
  await app.control(/^Work, 14:00/).click({ delay: 800 });
  await app.field('Split at time').fill('16:00');
  await app.tap('Split');
  await expect(page.getByRole('alert').first()).toContainText('Pick a time inside the block.');
  await app.field('Split at time').fill('15:00');
  await app.tap('−€3.50 Coffee', 'checkbox');
  await app.tap('Second half: Work');
  await app.tap('Rest', 'radio');
  await app.tap('Split');
  await expect(app.control('Rest, 15:00 to 16:00, 1 h')).toContainText('€3.50');
  await expect(app.control('Work, 14:00 to 15:00, 1 h')).toHaveText(/^[^€]*Plan$/);
});

test('a forgotten call is inserted in one action', async ({ app, page }) => {
  await app.launch({ now: '12:00', seed: blocks(['Work', '09:00', '12:00']) });
  await app.control(/^Work, 09:00/).click({ delay: 800 });
  await app.tap('Insert a block here instead');
  await app.field('From time').fill('10:00');
  await app.field('To time').fill('10:20');
  await app.tap('Family');
  const gap = 'Unrecorded, 00:00 to 09:00, 9 h';
  await expectBands(page, [
    gap,
    'Work, 09:00 to 10:00, 1 h',
    'Family, 10:00 to 10:20, 20 min',
    'Work, 10:20 to 12:00, 1 h 40 min',
  ]);
  await app.tap('Undo');
  await expectBands(page, [gap, 'Work, 09:00 to 12:00, 3 h']);
});

test('merging says why two blocks cannot, and asks which emotion stays', async ({ app, page }) => {
  await app.launch({
    now: '13:00',
    seed: blocks(
      ['Work', '09:00', '10:00', { emotion: 2 }],
      ['Work', '10:00', '11:00', { emotion: -1 }],
      ['Lunch', '11:00', '12:00'],
    ),
  });
  await app.tap('Select blocks to merge');
  await app.tap(/^Lunch, 11:00/, 'checkbox');
  await app.tap(/^Work, 10:00/, 'checkbox');
  await expect(page.getByRole('alert')).toContainText('Only blocks of the same category can merge.');
  await app.tap(/^Work, 09:00/, 'checkbox');
  await app.tap('Merge');
  await app.tap('🙁 Low', 'radio');
  await app.tap('Merge');
  await expect(app.control('Work, 09:00 to 11:00, 2 h')).toContainText('🙁');
});

test('a boundary is moved by holding and dragging its time, or from its sheet', async ({ app, page }) => {
  await app.launch({ now: '11:00', seed: blocks(['Work', '09:00', '10:15'], ['Reading', '10:15', null]) });
  await touchAndHold(page, await pointOn(app.control('Move the boundary with Reading at 10:15')), {
    holdMs: 900,
    byY: -20,
  });
  await expect(app.control('Work, 09:00 to 10:00, 1 h')).toBeVisible();
  await expect(app.control(/^Reading, 10:00 to now/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.tap('Move the boundary with Reading at 10:00');
  await app.tap('Boundary: 5 min earlier');
  await app.tap('Save');
  await expect(app.control('Work, 09:00 to 09:55, 55 min')).toBeVisible();
});

test('a flick scrolls and writes nothing, whether it starts on a time in the margin or on a band', async ({
  app,
  page,
}) => {
  await app.launch({ seed: blocks(['Work', '09:00', '10:52'], ['Reading', '10:52', '18:00']) });
  const handle = app.control('Move the boundary with Reading at 10:52');
  for (const start of [handle, app.control(/^Work, 09:00/)]) {
    const point = await pointOn(start);
    const before = await handle.boundingBox();
    await touchAndHold(page, point, { byY: -160 });
    await expect.poll(async () => (await handle.boundingBox()).y).toBeLessThan(before.y - 100);
    // A finger that lands while the day still glides only stops it.
    await page.waitForTimeout(1000);
  }
  await comeToRest(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.control('Undo')).toBeDisabled();
});

test('a held time shows that it is held, and lifting it in place changes nothing', async ({ app, page }) => {
  await app.launch({ seed: blocks(['Work', '09:00', '10:52'], ['Reading', '10:52', '18:00']) });
  const handle = app.control('Move the boundary with Reading at 10:52');
  const pill = handle.locator('div').first();
  const whileHeld = () => expect(pill).toHaveCSS('background-color', 'rgb(143, 78, 114)');
  await touchAndHold(page, await pointOn(handle), { whileHeld, byY: 2 });
  await comeToRest(page);
  // The browser may take it for a slow tap, which opens the boundary's sheet.
  await page.keyboard.press('Escape');
  await expect(pill).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(app.control('Undo')).toBeDisabled();
});

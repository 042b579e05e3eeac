import { expect, test } from '../support/browserApp';

const heightOf = async (control) => (await control.boundingBox()).height;

test('the timeline opens at now, zooms, and goes to each gap in turn', async ({ app }) => {
  await app.launch({
    seed: async (ledger) => {
      await ledger.addBlock('Sleep', '01:00', '09:00');
      await ledger.addBlock('Work', '10:00', '17:00');
      await ledger.addBlock('Rest', '17:00', null);
    },
  });
  const live = app.control(/^Rest, 17:00 to now/);
  await expect(live).toBeInViewport();
  const before = await heightOf(live);
  await app.tap('Zoom in');
  await expect.poll(() => heightOf(live)).toBeGreaterThan(before * 1.5);
  await expect(live).toBeInViewport();
  await app.tap('Next gap. 16 h recorded, 2 gaps, 2 h');
  await expect(app.control('Unrecorded, 00:00 to 01:00, 1 h')).toBeInViewport();
  await app.tap(/^Next gap/);
  await expect(app.control('Unrecorded, 09:00 to 10:00, 1 h')).toBeInViewport();
});

test('the list makes a two-minute block a full-size target, and is remembered', async ({ app, page }) => {
  await app.launch({ seed: (ledger) => ledger.addBlock('Chores', '17:00', '17:02') });
  await app.tap('Show as a list');
  await expect(app.control('Show as a timeline')).toBeVisible();
  await page.reload();
  const short = app.control('Chores, 17:00 to 17:02, 2 min');
  await expect(short).toContainText('17:00–17:02');
  expect(await heightOf(short)).toBeGreaterThanOrEqual(44);
});

test('the calendar reaches another year and shows how full each day is', async ({ app }) => {
  await app.launch({ seed: (ledger) => ledger.addBlock('Work', '2018-03-05 06:00', '2018-03-05 18:00') });
  await app.tap(/^Choose a day/);
  await app.tap(/^Choose a year and month/);
  await app.tap('2018', 'radio');
  await app.tap('March 2018');
  await app.tap('Monday 5 March 2018, 50% recorded');
  await expect(app.control('Work, 06:00 to 18:00, 12 h')).toBeVisible();
  await app.tap('Today');
  await expect(app.control('Choose a day: Wednesday 10 June 2026')).toBeVisible();
});

test('a 25-hour day is as long as it is, and its last block can be tapped', async ({ app, page }) => {
  await app.launch({
    now: '2025-10-26 23:30',
    seed: async (ledger) => {
      await ledger.addBlock('Sleep', '2025-10-25 23:00', '2025-10-26 07:00');
      await ledger.addBlock('Reading', '2025-10-26 23:00', '2025-10-26 23:20');
    },
  });
  await expect(app.control('Sleep, 00:00 to 07:00, 8 h')).toBeVisible();
  await expect(page.getByText('02:00', { exact: true })).toHaveCount(2);
  await app.tap('Reading, 23:00 to 23:20, 20 min');
  await expect(page).toHaveURL(/block/);
});

test('a skipped time is refused, and a repeated one is told apart by its offset', async ({ app, page }) => {
  await app.launch({ now: '2026-03-29 05:00', seed: () => {} });
  await app.tap('Unrecorded, 00:00 to 05:00, 4 h');
  await app.field('To time').fill('02:30');
  await expect(page.getByRole('alert')).toContainText('02:30 did not exist that day');
  await app.tap('Close');

  await app.setNow('2026-10-25 05:00');
  await app.tap('Unrecorded, 00:00 to 05:00, 6 h');
  await app.field('To time').fill('02:30');
  await app.tap('02:30 UTC+01:00', 'radio');
  await app.tap('Sleep');
  await app.tap('Close');
  await expect(app.control('Sleep, 00:00 to 02:30, 3 h 30 min')).toBeVisible();
});

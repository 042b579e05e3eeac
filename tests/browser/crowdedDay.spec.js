import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browserApp';
import { comeToRest } from '../support/browserRest';
import { seedMinuteBlocks } from '../support/minuteBlocks';

test('a run of slivers is one band, which a tap opens up', async ({ app, page }) => {
  await app.launch({ seed: seedMinuteBlocks });
  const crowd = app.control('60 short blocks, 16:00 to 17:00, 1 h');
  await expect(crowd).toContainText('Work, Reading');
  expect(await findSeriousViolations(page)).toEqual([]);
  await app.tap(crowd);
  await expect(app.control('Reading, 16:31 to 16:32, 1 min')).toBeInViewport();
  await app.tap('Reading, 16:31 to 16:32, 1 min');
  await expect(app.control('Add expense')).toBeVisible();
});

test('a list of a thousand blocks draws the rows that are scrolled to, and few others', async ({ app, page }) => {
  await app.launch({ seed: seedMinuteBlocks });
  await app.tap('Show as a list');
  const last = app.control('Reading, 17:59 to 18:00, 1 min');
  await expect(last).toBeInViewport();
  await comeToRest(page);
  await last.hover();
  await page.mouse.wheel(0, -100_000);
  await expect(app.control('Work, 00:00 to 00:01, 1 min')).toBeInViewport();
  expect(await page.getByRole('button', { name: /, 1 min$/ }).count()).toBeLessThan(60);
});

test('an Undo made on another page leaves its hour in view', async ({ app, page }) => {
  await app.launch({ seed: seedMinuteBlocks });
  await app.tap('Show as a list');
  await app.tap('Switch to Lunch');
  await comeToRest(page);
  await app.control(/^The whole day/).tap({ position: { x: 4, y: 20 } });
  await expect(app.control(/^Work, 00:\d\d to/)).toBeAttached();
  for (const name of ['Settings', /^History/, /^Started Lunch/, 'Undo', 'Back', 'Back']) await app.tap(name);
  await expect(app.control('Reading, 17:59 to 18:00, 1 min')).toBeInViewport();
});

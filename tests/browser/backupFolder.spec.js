import { WCAG_AA, findViolations } from '../support/accessibility';
import { expect, test } from '../support/browserApp';
import { installFolderPicker, listFolder, removeFolder } from '../support/browserFolder';

const daysIn = async (page) =>
  (await listFolder(page)).flatMap((path) => /records-\d+-([\d-]{5})/.exec(path)?.[1] ?? []);

async function turnOn(app) {
  await app.tap('Automatic backup, Off');
  await app.tap('Choose a folder');
  await expect(app.text('Backed up')).toBeVisible();
}

/** Loads the Ledger afresh at that time, and lets the day's run begin. */
async function comeBackOn({ app, page }, time) {
  await app.setNow(time);
  await page.goto('/');
  await expect(app.control('Settings')).toBeVisible();
  await page.clock.runFor(6000);
}

const launch = (app) => app.launch({ url: '/settings', seed: (ledger) => ledger.addBlock('Work', '09:00', '10:00') });

test.beforeEach(({ page }) => installFolderPicker(page));

test('a folder chosen once gets each day of use, outlasts Delete all data, and restores', async ({ app, page }) => {
  await app.launch();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Restore from a backup')]);
  await chooser.setFiles('tests/fixtures/version-1/backup.zip');
  await app.tap('Restore');
  await expect(app.text('Backup restored')).toBeVisible();
  await app.tap('Settings');
  await turnOn(app);
  expect(await findViolations(page, WCAG_AA)).toEqual([]);
  const first = await listFolder(page);
  expect(first.filter((path) => /photos\/\w/.test(path)).length).toBeGreaterThan(0);

  await comeBackOn({ app, page }, '2026-06-11 08:00');
  await expect.poll(() => daysIn(page)).toEqual(['06-10', '06-11']);
  await app.tap('Settings');
  await expect(app.text('Last backup: 11 Jun 2026')).toBeVisible();
  const second = await listFolder(page);
  expect(second).toHaveLength(first.length + 1);

  await app.tap('Delete all data');
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete everything');
  await app.tap('Restore from a folder');
  await expect(app.control(/^10 Jun 2026, \d+ blocks/)).toBeVisible();
  expect(await findViolations(page, WCAG_AA)).toEqual([]);
  await app.tap(/^11 Jun 2026, \d+ blocks/);
  await expect(page.getByText(/^Automatic backup is off on this device/)).toBeVisible();
  // A photo that was not found would make this "Restore the rest".
  await app.tap('Restore');
  await expect(app.text('Backup restored')).toBeVisible();
  expect(await listFolder(page)).toEqual(second);
});

test('a folder that needs permission, or has gone, is reported on the Ledger and mended from there', async ({
  app,
  page,
}) => {
  await launch(app);
  await turnOn(app);
  await page.evaluate(() => (localStorage.folderPermission = 'prompt'));
  await comeBackOn({ app, page }, '2026-06-11 08:00');
  await app.tap('Today’s backup needs your permission, Allow');
  await expect(app.text('Backed up')).toBeVisible();
  expect(await daysIn(page)).toEqual(['06-10', '06-11']);

  await removeFolder(page);
  await comeBackOn({ app, page }, '2026-06-12 08:00');
  await expect(app.text('The backup folder is gone')).toBeVisible();
  expect(await findViolations(page, WCAG_AA)).toEqual([]);
  await app.tap('The backup folder is gone, Fix');
  await app.tap('Change folder');
  await expect(app.text('Backed up')).toBeVisible();
  await app.tap('Close');
  await expect(page.getByText('The backup folder is gone')).toHaveCount(0);
  expect(await daysIn(page)).toEqual(['06-12']);
});

test('Save to a folder replaces no file', async ({ app, page }) => {
  await launch(app);
  for (let round = 0; round < 2; round++) {
    await app.tap(/^Back up/);
    await app.tap('Save to a folder');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  expect(await listFolder(page)).toEqual([
    'time-ledger-backup-2026-06-10 (1).zip',
    'time-ledger-backup-2026-06-10.zip',
  ]);
});

test('in a browser without a folder picker, the reminder is one tap from a download', async ({ app, page }) => {
  await page.addInitScript(() => delete globalThis.showDirectoryPicker);
  await launch(app);
  await expect(app.control('Restore from a backup')).toBeVisible();
  await expect(page.getByText(/Automatic backup|from a folder/)).toHaveCount(0);
  await app.tap('Back');
  await app.tap(/^(Switch to|Start) Reading/);
  await expect(app.control(/^Undo: Started/)).toBeVisible();
  await comeBackOn({ app, page }, '2026-06-17 18:05');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Not backed up for 7 days, Back up')]);
  expect(download.suggestedFilename()).toBe('time-ledger-backup-2026-06-17.zip');
  await app.tap('I have saved it');
  await expect(page.getByText(/^Not backed up/)).toHaveCount(0);
});

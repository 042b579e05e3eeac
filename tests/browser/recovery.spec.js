import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { expect, test } from '../support/browserApp';
import { installDatabase } from '../support/browserDatabase';
import { cutShort, findLeaves, overwritePages } from '../support/damage';
import { at, createLedger } from '../support/ledger';

const NOTICE = /^Recover your ledger/;

async function seed({ handle, category, addBlock }) {
  await addBlock('Reading', '09:00', '10:00');
  handle.raw
    .exec(`WITH RECURSIVE n (sec) AS (SELECT ${at('2026-01-01 00:00')} UNION ALL SELECT sec + 3600 FROM n LIMIT 499)
    INSERT INTO blocks (start_sec, end_sec, id, category_id, zone, created_sec, updated_sec)
    SELECT sec, sec + 3600, 'b' || sec, '${category.Work}', 'UTC', 0, 0 FROM n;
    INSERT INTO drafts (key, saved_sec, draft_json) VALUES ('last pages', 0, json_quote(printf('%.*c', 40000, 'x')))`);
}

const listFiles = (page, name) =>
  page.evaluate(async (folder) => {
    const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle('documents', { create: true });
    const names = [];
    for await (const key of (await documents.getDirectoryHandle(folder, { create: true })).keys()) names.push(key);
    return names.sort();
  }, name);

const waitForCopy = (page, number) => expect.poll(() => listFiles(page, 'safety')).toContain(`00000${number}.json`);

async function reopenWith(page, bytes) {
  await installDatabase(page, bytes);
  await page.goto('/');
}

async function openCopies(app) {
  await app.tap(/^Settings/);
  await app.tap('Safety copies');
}

test('a zeroed old page of blocks is noticed in the background, and the copy fills it in', async ({ app, page }) => {
  const bytes = (await app.launch({ seed })).handle.raw.serialize();
  await waitForCopy(page, 1);
  const damaged = overwritePages(bytes, [findLeaves(bytes, 'blocks')[1]]);
  await installDatabase(page, damaged);
  await page.clock.setSystemTime(at('2026-06-11 09:00') * 1000);
  await page.goto('/');

  await app.tap(NOTICE);
  await expect(page.getByText(/^500 blocks/)).toBeVisible();
  await expect(page.getByText(/The rest comes from the safety copy of 10 Jun 2026 18:00/)).toBeVisible();
  await app.tap('Recover these records');
  await expect(app.text('Ledger recovered')).toBeVisible();
  await waitForCopy(page, 3);
  await expect(app.control(NOTICE)).toBeHidden();

  await openCopies(app);
  const download = page.waitForEvent('download');
  await app.tap(/^Save the damaged file/);
  const saved = unzipSync(readFileSync(await (await download).path()))['ledger.db'];
  expect(
    Buffer.from(saved)
      .subarray(4096, 8 * 4096)
      .equals(damaged.subarray(4096, 8 * 4096)),
  ).toBe(true);
});

test('a file without its last 4 KB is recovered whole, with no copy', async ({ app, page }) => {
  const ledger = await createLedger();
  await seed(ledger);
  await app.launch();
  await reopenWith(page, cutShort(ledger.handle.raw.serialize()));
  await app.tap('Recover');
  await expect(page.getByText(/^Every record could still be read/)).toBeVisible();
  await expect(page.getByText(/^500 blocks/)).toBeVisible();
  await app.tap('Recover these records');
  await expect(app.control(/^Reading, 09:00 to 10:00/)).toBeVisible();
});

test('a database of 0 bytes comes back from the copy, and Delete all data then leads to Welcome', async ({
  app,
  page,
}) => {
  await app.launch({ seed });
  await waitForCopy(page, 1);
  await reopenWith(page, Buffer.alloc(0));
  await app.tap('Recover');
  await expect(page.getByText(/this is the safety copy of 10 Jun 2026 18:00/)).toBeVisible();
  await app.tap('Recover these records');
  await expect(app.control(/^Reading, 09:00 to 10:00/)).toBeVisible();

  await app.tap(/^Settings/);
  await app.tap('Delete all data');
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete everything');
  await expect(app.control('Start')).toBeVisible();
  expect(await listFiles(page, 'safety')).toEqual([]);
});

test('a database of 0 bytes beside 41 photos and no copy starts afresh and keeps them', async ({ app, page }) => {
  await app.launch();
  await app.control('Start').waitFor();
  await installDatabase(page, Buffer.alloc(0));
  await listFiles(page, 'photos');
  await page.evaluate(async () => {
    const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle('documents');
    const photos = await documents.getDirectoryHandle('photos');
    for (let number = 0; number < 41; number++) await photos.getFileHandle(`${number}.jpg`, { create: true });
  });
  await page.goto('/');
  await app.tap('Recover');
  await app.tap('Start afresh');
  await expect(app.control('Switch to Work')).toBeVisible();
  expect(await listFiles(page, 'photos')).toHaveLength(41);
});

test('a ledger of version 1 is copied before its update, and that copy can be gone back to', async ({ app, page }) => {
  await app.launch();
  await reopenWith(page, readFileSync('tests/fixtures/version-1/ledger.db'));
  await openCopies(app);
  await app.tap(/^Go back to this copy.*Before an update/);
  await app.tap('Go back to this copy');
  await expect(app.text('Went back to the safety copy')).toBeVisible();
  await expect(app.control(/^Work, 09:05 to 10:40/)).toBeVisible();
});

test('going back to a copy can itself be taken back', async ({ app, page }) => {
  await app.launch({ seed });
  await waitForCopy(page, 1);
  await app.tap('Switch to Work');
  const live = app.control(/^Work, 18:00 to now/);
  for (const [reason, isLive] of [
    ['Daily copy', false],
    ['Before going back', true],
  ]) {
    await openCopies(app);
    await app.tap(new RegExp(`^Go back to this copy.*${reason}`));
    await app.tap('Go back to this copy');
    await expect(app.text('Went back to the safety copy')).toBeVisible();
    await expect(app.control(/^Reading, 09:00/)).toBeVisible();
    await expect(live).toBeVisible({ visible: isLive });
  }
});

test('with the quota full, a switch gives the storage message, and works once there is room', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  await app.launch({ seed });
  await waitForCopy(page, 1);
  const browser = await context.newCDPSession(page);
  const setQuota = (quotaSize) => browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
  await setQuota(1);
  await page.reload();
  await app.tap('Switch to Work');
  await expect(page.getByText(/^Storage is full/)).toBeVisible();
  await app.tap('OK');

  await setQuota(undefined);
  await app.tap('Switch to Work');
  await expect(app.control(/^Undo: Started Work/)).toBeVisible();
  await page.reload();
  await expect(app.control(/^Work, 18:00 to now/)).toBeVisible();
});

test('a launch waits for files that the last page still holds', async ({ app, page, context }) => {
  await app.launch({ seed });
  await app.control('Start block').waitFor();
  await page.goto('/manifest.json');
  const holder = await context.newPage();
  await holder.goto('/manifest.json');
  async function holdFile() {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    window.held = await (await pool.values().next()).value.createWritable();
  }
  await expect(() => holder.evaluate(holdFile)).toPass();
  await Promise.all([page.waitForEvent('worker'), page.goto('/')]);
  await holder.waitForTimeout(1000);
  await holder.evaluate(() => window.held.abort());
  await expect(app.control('Start block')).toBeVisible();
});

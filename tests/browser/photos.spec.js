import { readFileSync } from 'node:fs';
import { encode } from 'jpeg-js';
import { findViolations } from '../support/accessibility';
import { expect, test } from '../support/browserApp';

const picture = (name, mimeType) => ({ name, mimeType, buffer: readFileSync(`tests/support/pictures/${name}`) });
// 40 by 30, with EXIF that turns it upright and dates it 12:30 in Tokyo.
const RED = picture('red-turned.jpg', 'image/jpeg');
const BLUE = picture('blue.png', 'image/png');
const EDITOR = '/block/work';

const editBlock = (app, photos) =>
  app.launch({ url: EDITOR, seed: (ledger) => ledger.addBlock('Work', '09:00', '10:00', { id: 'work', photos }) });

async function choose({ app, page }, files) {
  await app.tap('Add photos');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Choose from library')]);
  await chooser.setFiles(files);
}

async function saveAndReload({ app, page }) {
  await app.tap('Save');
  await expect(page.getByText(/^Saved Work/)).toBeVisible();
  await page.goto(EDITOR);
}

/** The size and strongest colour of the image in a control, from its pixels. */
const look = (control) =>
  control.locator('img').evaluate(async (image) => {
    await image.decode();
    const canvas = new OffscreenCanvas(1, 1).getContext('2d');
    canvas.drawImage(image, 0, 0);
    const [red, , blue] = canvas.getImageData(0, 0, 1, 1).data;
    return `${image.naturalWidth}x${image.naturalHeight} ${red > 150 ? 'red' : blue > 150 && 'blue'}`;
  });

const countFiles = (page, folder = 'photos') =>
  page.evaluate(async (name) => {
    const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle('documents');
    const directory = await documents.getDirectoryHandle(name).catch(() => null);
    return (await Array.fromAsync(directory?.keys() ?? [])).length;
  }, folder);

test('photos keep their pixels and time over a reload, and unreadable files are left out', async ({ app, page }) => {
  await editBlock(app);
  await choose({ app, page }, [
    RED,
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('words') },
    { ...RED, buffer: RED.buffer.subarray(0, 150) },
    BLUE,
  ]);
  await expect(app.text('2 files could not be read as pictures and were left out.')).toBeVisible();
  await app.tap('OK');
  await saveAndReload({ app, page });

  expect(await look(app.control('Photo 1 of 2'))).toBe('30x40 red');
  expect(await look(app.control('Photo 2 of 2'))).toBe('40x30 blue');
  await app.tap('Photo 1 of 2');
  await expect(app.text('Taken 9 Jun 2026 05:30')).toBeVisible();
  expect(await findViolations(page, { within: '[role=dialog]' })).toEqual([]);
});

test('the viewer pages by swiping, but not while zoomed', async ({ app, page, context }) => {
  await editBlock(app);
  await choose({ app, page }, [RED, BLUE]);
  await app.tap('Photo 1 of 2');
  const viewer = app.control('Photo viewer', 'dialog');
  const screen = await context.newCDPSession(page);
  async function slide(...fingers) {
    for (let step = 0; step <= 10; step++) {
      const touchPoints = fingers.map(([from, to], id) => ({ id, x: from + ((to - from) * step) / 10, y: 400 }));
      await screen.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
    }
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await expect(viewer.locator('img')).toBeVisible();
  await slide([300, 100]);
  await expect(app.control('Photo 2 of 2', 'heading')).toBeVisible();
  expect(await look(viewer)).toBe('40x30 blue');
  await slide([170, 20], [220, 370]);
  await expect.poll(async () => (await viewer.locator('img').boundingBox()).width).toBeGreaterThan(600);
  await slide([100, 300]);
  await expect(app.control('Photo 2 of 2', 'heading')).toBeVisible();
});

test('a full disk leaves no partial file, and an unused file goes after the next launch', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  await editBlock(app);
  await expect(app.control('Add photos')).toBeVisible();
  const browser = await context.newCDPSession(page);
  const { usage } = await browser.send('Storage.getUsageAndQuota', { origin: baseURL });
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: usage + 2e6 });
  await choose({ app, page }, [RED, { ...BLUE, buffer: Buffer.concat([BLUE.buffer, Buffer.alloc(8e6)]) }, BLUE]);
  await expect(page.getByText('Storage is full, so 1 photo was not added.')).toBeVisible();
  await app.tap('OK');
  expect(await countFiles(page)).toBe(2);

  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await app.tap('Remove photo 1');
  await saveAndReload({ app, page });
  await expect(app.control('Photo 1 of 1')).toBeVisible();
  await page.clock.fastForward(16_000);
  await expect.poll(() => countFiles(page)).toBe(1);
  expect(await look(app.control('Photo 1 of 1'))).toBe('40x30 blue');
});

test('a missing file shows a placeholder, in the viewer too', async ({ app }) => {
  await editBlock(app, [{ path: 'photos/lost.jpg' }]);
  await expect(app.text('Missing')).toBeVisible();
  await app.tap('Photo 1 of 1');
  await expect(app.control('Photo missing', 'heading')).toBeVisible();
});

test('sixty photos are counted as they come and drawn small, and no thumbnail outlives the ledger', async ({
  app,
  page,
}) => {
  await editBlock(app);
  const { data: buffer } = encode({ width: 1600, height: 1200, data: Buffer.alloc(1600 * 1200 * 4) });
  await choose({ app, page }, Array(60).fill({ ...RED, buffer }));
  await expect(page.getByText(/^Adding photo \d+ of 60$/)).toBeVisible();
  await app.control('Photo 60 of 60').scrollIntoViewIfNeeded();
  await expect(app.control('Photo 60 of 60').locator('img')).toHaveJSProperty('naturalWidth', 448);
  await saveAndReload({ app, page });
  await app.tap('Photo 1 of 60');
  await expect(app.control('Photo viewer', 'dialog').locator('img')).toHaveJSProperty('naturalWidth', 1600);
  expect(await countFiles(page, 'thumbnails')).toBe(60);

  await page.goto('/settings');
  await app.tap('Delete all data');
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete everything');
  await expect(app.control('Start')).toBeVisible();
  expect(await countFiles(page, 'thumbnails')).toBe(0);
});

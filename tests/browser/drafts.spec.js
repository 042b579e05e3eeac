import { findViolations } from '../support/accessibility';
import { expect, test } from '../support/browserApp';
import { at } from '../support/ledger';

const WORDS = 'Half a sentence';
const RESUMED = /^Your unsaved changes from .* are back\.$/;

async function seed(ledger) {
  await ledger.addBlock('Work', '09:00', '10:00', {
    id: 'work',
    entries: [{ id: 'tea', amountMinor: 100, label: 'Tea' }],
  });
  await ledger.addBlock('Reading', '10:00', null, { id: 'live' });
}

/** Loads a page with no farewell from the old one, once the last change has had its moment. */
async function kill(page, url = '/') {
  await page.waitForTimeout(800);
  await page.goto(url);
}

test.beforeEach(({ page }) => page.on('dialog', (question) => question.accept()));

test('hiding the page stores a sheet’s draft at once, and a reload opens it again', async ({ app, page }) => {
  await app.launch({ url: '/studio/todos', seed });
  await app.tap('Add todo');
  // With the clock stopped, only the first letter is stored by itself.
  await page.clock.pauseAt(at('18:05') * 1000);
  await app.field('Title').pressSequentially(WORDS);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await kill(page, '/studio/todos');
  await page.clock.resume();
  await expect(app.field('Title')).toHaveValue(WORDS);
  await app.tap('Close');
  await app.tap('Discard');
  await kill(page);
  await expect(app.control('Ledger', 'tab')).toBeVisible();
  await expect(page.getByText(/unsaved/i)).toHaveCount(0);
});

test('a new item that came with a price has a draft apart from a blank one', async ({ app, page }) => {
  await app.launch({ url: '/item/form', seed });
  await app.field('Name').fill('Blank');
  await kill(page, '/item/form?entryId=tea');
  await expect(app.field('Name')).toHaveValue('Tea');
  await app.field('Name').fill('Teapot');
  await kill(page);
  await expect(app.field('Price')).toHaveValue('1.00');
  await app.tap('Save');
  await app.tap(/^Unsaved item/);
  await expect(app.field('Name')).toHaveValue('Blank');
});

test('a block’s note, money and photo come back, outlast the sweep, and are saved once', async ({ app, page }) => {
  await app.launch({ url: '/block/work', seed });
  await app.tap(/Tea/);
  await app.field('Amount').fill('4,5');
  await app.tap('Add photos');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Choose from library')]);
  await chooser.setFiles('tests/support/pictures/blue.png');
  await expect(app.control('Photo 1 of 1')).toBeVisible();
  await app.field('Note').pressSequentially(WORDS);
  await kill(page, '/block/work');
  await expect(app.field('Note')).toHaveValue(WORDS);
  await page.clock.fastForward(16_000);
  await kill(page);

  await expect(app.field('Amount')).toHaveValue('4,5');
  await expect(app.control('Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 40);
  await app.tap('Save');
  await expect(page.getByText(/^Saved Work/)).toBeVisible();
  await expect(page).toHaveURL('/');
  await page.goto('/block/work');
  await expect(app.control(/€4\.50.*Tea/)).toBeVisible();
  await expect(app.field('Note')).toHaveValue(WORDS);
  await expect(page.getByText(RESUMED)).toHaveCount(0);
});

test('a draft that waited while its live block ended does not start it again', async ({ app, page }) => {
  await app.launch({ url: '/block/live', seed });
  await app.field('Note').fill(WORDS);
  await app.setNow('20:00');
  await kill(page);
  await expect(app.text('Unsaved changes to a block')).toBeVisible();
  expect(await findViolations(page)).toEqual([]);
  await app.tap('Switch to Work');
  await app.tap(`Unsaved changes to a block, 18:00 · ${WORDS}`);
  await app.tap('Save');
  await expect(app.control(/^Reading, 10:00 to 20:00/)).toBeAttached();
  await expect(app.control(/^Work, 20:00 to now/)).toBeAttached();
  await expect(page.getByText(/^Unsaved/)).toHaveCount(0);
});

test('midnight drops no word of a sentence in the Diary', async ({ app, page }) => {
  await app.launch({ now: '23:59', url: '/diary', seed });
  await app.field('Addendum').pressSequentially('Before ');
  await app.setNow('2026-06-11 00:00:05');
  await page.keyboard.type('and after', { delay: 50 });
  await expect(app.field('Addendum')).toHaveValue('Before and after');
  await app.tap('Ledger', 'tab');
  await app.tap('Diary', 'tab');
  await expect(app.field('Addendum')).toHaveValue('');
  await app.tap('Previous day');
  await expect(app.field('Addendum')).toHaveValue('Before and after');
});

for (const [form, url, controls] of [
  ['page', '/item/form', []],
  ['sheet', '/settings/categories', ['New category']],
]) {
  test(`every refused Save on a ${form} brings its error into view`, async ({ app, page }) => {
    await page.setViewportSize({ width: 390, height: 420 });
    await app.launch({ url, seed });
    for (const control of controls) await app.tap(control);
    const error = page.getByRole('alert').first();
    for (let round = 0; round < 3; round++) {
      await app.field('Name').fill(' '.repeat(round + 1));
      await app.field('Name').blur();
      await page.mouse.move(200, 200);
      await page.mouse.wheel(0, 2000);
      await expect(app.field('Name')).not.toBeInViewport();
      await app.tap('Save');
      await expect(app.field('Name')).toBeInViewport();
      await expect(error).toBeInViewport();
    }
  });
}

test('a notice stays clear of Save and of the error above it', async ({ app, page }) => {
  await app.launch({ url: '/block/work', seed });
  await app.tap(/Tea/);
  await app.tap('Track as item');
  await expect(app.field('Name')).toHaveValue('Tea');
  await app.tap('Save');
  const notice = page.getByRole('status');
  await expect(notice).toContainText('Tea');
  await app.field('Amount').fill('x');
  await app.tap('Save');
  const footerTop = async () => (await page.getByRole('alert').last().boundingBox()).y;
  const noticeBottom = () => notice.boundingBox().then(({ y, height }) => y + height);
  await expect.poll(async () => (await footerTop()) - (await noticeBottom())).toBeGreaterThan(0);
});

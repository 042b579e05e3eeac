import { expect, test } from '../support/browserApp';
import { comeToRest } from '../support/browserRest';
import { samplePath } from '../support/importing';

const SAMPLE_DAY = [
  'Sleep, 00:00 to 07:05, 7 h 5 min',
  'Work, 09:00 to 10:00, 1 h',
  'Call, 10:00 to 10:20, 20 min',
  'Work, 10:20 to 11:50, 1 h 30 min',
  'Lunch, 11:50 to 12:40, 50 min',
  'Reading, 20:30 to 21:15, 45 min',
];

const started = { url: '/settings/import', seed() {} };

async function choose({ app, page }, ...files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(/^Choose (other )?files$/)]);
  await chooser.setFiles(files);
}

async function expectBands(app, labels = SAMPLE_DAY) {
  for (const label of labels) await expect(app.control(label)).toBeAttached();
}

async function importAndExpect({ app, page }, labels) {
  await app.tap('Import');
  await expect(page).toHaveURL('/');
  await expect(app.text('Imported 6 blocks')).toBeVisible();
  await expectBands(app, labels);
}

test('from Welcome, a Toggl report is previewed, imported and undone, and only then is the importer loaded', async ({
  app,
  page,
}) => {
  const scripts = [];
  page.on('request', (request) => scripts.push(request.url()));
  await app.launch();
  await app.control('Start').waitFor();
  expect(scripts.join()).not.toContain('Importer');
  await app.tap('Import from another app');
  await choose({ app, page }, samplePath('toggl-old.csv'));
  expect(scripts.join()).toContain('Importer');
  await expect(app.control('6 blocks', 'heading')).toBeVisible();
  await expect(page.getByText('12 h 20 min')).toContainText('13 Mar 2026 – 14 Mar 2026');
  await expect(app.control('toggl-old.csv, Toggl Track, Columns')).toBeVisible();
  await expectBands(app);
  await app.tap('Still running, Left out, 1');
  await expect(app.text('Row 9')).toBeVisible();
  await app.tap('Close');

  await importAndExpect({ app, page });
  await page.reload();
  await app.tap(/^Undo/);
  await expect(app.text('Undone: Imported 6 blocks')).toBeVisible();
  await expect(app.control(/^Unrecorded, 00:00 to 24:00/)).toBeAttached();
});

test('a GBK sheet is asked about, and a new category is pointed at a stored one', async ({ app, page }) => {
  await app.launch({ ...started, url: '/settings' });
  await app.tap('Import from another app');
  await choose({ app, page }, samplePath('sheet-gbk.csv'));
  await app.tap(/^Simplified Chinese, 日期,开始/);
  await app.tap('Call, 1 block, New');
  await app.tap('Family', 'radio');
  await importAndExpect(
    { app, page },
    SAMPLE_DAY.map((label) => label.replace('Call', 'Family')),
  );
});

test('a workbook is read in another zone and by other columns, and adds nothing twice', async ({ app, page }) => {
  await app.launch(started);
  await choose({ app, page }, samplePath('sheet.xlsx'));
  async function chooseZone(city) {
    await app.tap(/^Time zone/);
    await app.field('Search').fill(city);
    await app.tap(`Europe / ${city}`, 'radio');
  }
  await chooseZone('London');
  await expectBands(app, ['Call, 11:00 to 11:20, 20 min']);
  await chooseZone('Berlin');
  await app.tap(/^sheet.xlsx · Log/);
  await app.tap('Tags, acme, deep, Tags');
  await app.field('Search').fill('people');
  await app.tap('People', 'radio');
  await app.tap('Done');
  await expect(app.text('With 2 people')).toBeVisible();
  await importAndExpect({ app, page });

  await page.goto('/settings/import');
  await choose({ app, page }, samplePath('timewarrior-2026-03.data'), samplePath('clockify-12-hour.csv'));
  await expect(app.text('Your ledger already has all of this, so nothing is added twice.')).toBeVisible();
  await expect(app.control('Import')).toBeHidden();
});

test('a refusal says why, an answer can be changed, and items open on the Index', async ({ app, page }) => {
  await app.launch(started);
  await choose({ app, page }, samplePath('durations-only.csv'));
  await expect(page.getByText(/no clock times/)).toBeVisible();
  await choose({ app, page }, samplePath('ambiguous-dates.csv'));
  await app.tap(/^Day first/);
  await app.tap('Dates, Day first');
  await app.tap(/^Month first/);
  await expect(page.getByText('4 Mar 2026 – 4 May 2026')).toBeVisible();
  await choose({ app, page }, samplePath('items-homebox.csv'));
  await app.tap('Import');
  await expect(page).toHaveURL('/directory');
  await expect(app.control(/^Tent/)).toBeVisible();
});

test('an Undo that takes long says that it is at work', async ({ app, page }) => {
  await app.launch(started);
  await choose({ app, page }, samplePath('toggl-new.csv'));
  await importAndExpect({ app, page });
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function hold(message) {
      if (!message.data.bindParams?.[':stepId']) return post.call(this, message);
      Worker.prototype.postMessage = post;
      window.release = () => post.call(this, message);
    };
  });
  await app.tap('Undo');
  await expect(app.text('Undoing…')).toBeVisible();
  await page.evaluate(() => window.release());
  await expect(app.text('Undone: Imported 6 blocks')).toBeVisible();
});

test('days can be paged while an Undo takes their categories away', async ({ app, page }) => {
  await app.launch(started);
  const days = Array.from({ length: 30 }, (_, index) => `2026-05-${index + 1},9:00,10:00,Gym`);
  const buffer = Buffer.from(['Date,Start,End,Activity', ...days].join('\n'));
  await choose({ app, page }, { name: 'gym.csv', mimeType: 'text/csv', buffer });
  await app.tap('Import');
  await expect(app.control(/^Gym, /)).toBeAttached();
  await comeToRest(page);
  await app.control('Previous day').evaluate((arrow) => {
    const post = Worker.prototype.postMessage;
    let statements = 0;
    Worker.prototype.postMessage = function paging(message) {
      if (message.type === 'run' && ++statements < 20) setTimeout(() => arrow.click());
      post.call(this, message);
    };
  });
  await app.tap('Undo');
  await expect(app.text('Undone: Imported 30 blocks')).toBeVisible();
  await expect(app.control(/^Unrecorded, 00:00 to 24:00/)).toBeVisible();
});

test('a backup is sent on to Restore', async ({ app, page }) => {
  await app.launch(started);
  await choose({ app, page }, 'tests/fixtures/version-1/backup.zip');
  await app.tap(/^Replace/);
  await expect(app.text('Backup restored')).toBeVisible();
});

test('a long import can be cancelled, and a reload in the middle of one keeps none of it', async ({ app, page }) => {
  const rows = Array.from(
    { length: 40_000 },
    (_, index) => `${1700000000 + index * 600},${1700000600 + index * 600},Work`,
  );
  const file = {
    name: 'long.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['Start,End,Activity', ...rows].join('\n')),
  };
  const underWay = page.getByRole('dialog', { name: 'Importing' }).getByText(/^[1-9]\d?% done$/);
  await app.launch(started);
  await choose({ app, page }, file);
  await app.control('40,000 blocks', 'heading').waitFor();
  // Once blocks are being written, each statement is late, which leaves time for the taps.
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function delayed(...message) {
      const isWriting = document.querySelector('[role=progressbar][aria-label=Importing]')?.ariaValueNow > 0;
      setTimeout(() => post.apply(this, message), isWriting ? 200 : 0);
    };
  });
  await app.tap('Import');
  await underWay.waitFor();
  await app.tap('Cancel');
  // The button rests until the cancelled import has been rolled back.
  await expect(async () => {
    await app.tap('Import');
    await page.getByRole('dialog', { name: 'Importing' }).waitFor({ timeout: 3000 });
  }).toPass();
  await underWay.waitFor();
  await page.reload();
  await choose({ app, page }, file);
  await expect(app.control('40,000 blocks', 'heading')).toBeVisible();
});

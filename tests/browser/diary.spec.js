import { readFileSync } from 'node:fs';
import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browserApp';
import { AWKWARD, readDocument, readWorkbook } from '../support/officeFiles';

const paragraphs = (page) => page.getByRole('list', { name: 'Diary' }).getByRole('listitem');

async function download({ app, page }, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), app.tap(button)]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

test('check 6: three blocks read as three paragraphs, with a chip for Sam and the photo', async ({ app, page }) => {
  let sam;
  async function seed(ledger) {
    sam = await ledger.addNamed('person', 'Sam');
    await ledger.addBlock('Reading', '14:00', '15:00');
    await ledger.addBlock('Lunch', '12:00', '13:00', { id: 'lunch', links: [sam] });
    await ledger.addBlock('Work', '09:00', '11:30');
  }
  await app.launch({ url: '/block/lunch', seed });
  await app.tap('Add photos');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Choose from library')]);
  await chooser.setFiles('tests/support/pictures/blue.png');
  await expect(app.control('Photo 1 of 1')).toBeVisible();
  await app.tap('Save');
  await app.tap('Diary', 'tab');

  await expect(paragraphs(page)).toHaveText([
    'From 09:00 to 11:30, Work.',
    'From 12:00 to 13:00, Lunch. I was with Sam.',
    'From 14:00 to 15:00, Reading.',
  ]);
  await expect(app.control('Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 40);
  expect(await findSeriousViolations(page)).toEqual([]);

  await app.field('Addendum').fill('A good day');
  await app.tap('Export to Word');
  const { name, bytes } = await download({ app, page }, 'Export');
  const { html, pictures } = await readDocument(bytes);
  expect(name).toBe('diary-2026-06-10.docx');
  expect(html).toMatch(/A good day.*I was with Sam/);
  expect(pictures.map((png) => [png.toString('latin1', 1, 4), png.readUInt32BE(16)])).toEqual([['PNG', 40]]);

  await app.tap('Sam');
  await expect(page).toHaveURL(`/person/${sam.refId}`);
});

test('an earlier year opens from On this day, in the Ledger too, and each day keeps its addendum', async ({
  app,
  page,
}) => {
  await app.launch({
    url: '/diary',
    seed: (ledger) => ledger.addBlock('Work', '2024-06-10 09:00', '2024-06-10 10:00'),
  });
  await expect(app.text('Nothing was recorded this day.')).toBeVisible();
  await app.field('Addendum').fill('Now');
  await app.tap('Monday 10 June 2024, 2 years earlier, Mostly Work');
  await expect(paragraphs(page)).toHaveText(['From 09:00 to 10:00, Work.']);
  await expect(app.field('Addendum')).toHaveValue('');
  await app.tap('Ledger', 'tab');
  await expect(app.control(/^Work, 09:00 to 10:00/)).toBeVisible();
  await page.goto('/diary');
  await expect(app.field('Addendum')).toHaveValue('Now');
});

test('the keeper’s words come first in a box that grows, and Word’s periods hold the page', async ({ app, page }) => {
  await app.launch({
    url: '/diary',
    seed: (ledger) => ledger.addBlock('Work', '2024-06-10 09:00', '2024-06-10 10:00', { emotion: 1 }),
  });
  await app.tap(/^Monday 10 June 2024/);
  await expect(app.control('How the day felt: Good (+1), from 1 block', 'group')).toBeVisible();
  const box = app.field('Addendum');
  await box.fill('A line that is long enough to wrap on a phone, and then some.\n'.repeat(8));
  expect(await box.evaluate((area) => area.scrollHeight - area.clientHeight)).toBeLessThanOrEqual(1);
  expect((await box.boundingBox()).y).toBeLessThan((await paragraphs(page).boundingBox()).y);
  await app.tap('Export to Word');
  await app.tap('This week', 'radio');
  await expect(app.field('To')).toHaveValue('2024-06-16');
  await app.tap('This month', 'radio');
  await expect(app.field('From')).toHaveValue('2024-06-01');
});

test('check 11: a week exports as one row per block, with start, end, category, note and money', async ({
  app,
  page,
}) => {
  const dates = [4, 5, 6, 7, 8, 9, 10].map((day) => `2026-06-${String(day).padStart(2, '0')}`);
  async function seed(ledger) {
    for (const date of dates) {
      await ledger.addBlock('Lunch', `${date} 12:00`, `${date} 13:00`, {
        note: AWKWARD,
        entries: [{ amountMinor: 1250, date }],
      });
    }
  }
  await app.launch({ url: '/studio/export', seed });
  await app.field('To').fill('2026-06-01');
  await app.tap('Export to Excel');
  await expect(app.text('The last day cannot come before the first, 4 Jun 2026.')).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
  await app.tap('Everything', 'radio');

  const { name, bytes } = await download({ app, page }, 'Export to Excel');
  expect(name).toBe('ledger-2026-06-04_2026-06-10.xlsx');
  expect((await readWorkbook(bytes)).rows('Blocks')).toMatchObject(
    dates.map((date) => ({
      Start: `${date}T12:00:00`,
      End: `${date}T13:00:00`,
      Category: 'Lunch',
      Note: AWKWARD,
      'Expense (EUR)': 12.5,
    })),
  );
});

test('a long export shows its progress, and cancelling it leaves no file', async ({ app, page }) => {
  await app.launch({ url: '/diary', seed: (ledger) => ledger.addBlock('Sleep', '1990-01-01 00:00', '10:00') });
  await app.tap('Export to Word');
  await app.tap('Everything', 'radio');
  await app.tap('Export');
  await expect(page.getByText(/^[1-9]\d?% done$/)).toBeVisible();
  await app.tap('Cancel');
  await expect(app.text('Cancelled. No file was kept.')).toBeVisible();
  const left = await page.evaluate(async () => {
    const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle('documents');
    return Array.fromAsync((await documents.getDirectoryHandle('exports')).keys());
  });
  expect(left).toEqual([]);
});

test('a pasted addendum past the limit stays whole, with its refusal in sight', async ({ app, page }) => {
  await app.launch({ url: '/diary', seed() {} });
  const box = app.field('Addendum');
  const full = 'word '.repeat(10_000);
  await box.fill(full);
  await box.press('Control+End');
  await box.press('x');
  await expect(page.getByText(/^An addendum holds up to 50,000 characters/)).toBeInViewport();
  await expect(box).toHaveValue(`${full}x`);
  await box.press('Backspace');
  await expect(page.getByRole('alert')).toBeHidden();
});

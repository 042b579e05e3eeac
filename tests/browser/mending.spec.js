import { addDays } from '../../src/domain/dates';
import { saveCategory } from '../../src/services/categories';
import { saveAddendum } from '../../src/services/diary';
import { saveTagPath } from '../../src/services/directory';
import { expect, test } from '../support/browserApp';
import { TODAY } from '../support/ledger';

const SEARCH = 'Search everything';
const ADD = 'Add a person, place, item or tag';
const ROW = /, \d+ \w+ 2026, \d\d:\d\d–/;
const rows = (page, role = 'button') => page.getByRole(role, { name: ROW });

const ids = {};

/** Forty dinners, with Sam at ten and with his misspelt twin at two, and three nights. */
async function seed(ledger) {
  const [sam, sma] = [await ledger.addNamed('person', 'Sam'), await ledger.addNamed('person', 'Sma')];
  const note = 'We talked for most of the evening about the old factories of Łódź.';
  for (let days = 1; days <= 40; days++) {
    const date = addDays(TODAY, -days);
    await ledger.addBlock('Dinner', `${date} 19:00`, `${date} 20:00`, {
      links: days <= 10 ? [sam] : days <= 12 ? [sma] : [],
      ...(days === 5 && { note, entries: [{ amountMinor: 4200, label: 'Pierogi', date }] }),
    });
    if (days <= 3) await ledger.addBlock('Sleep', `${date} 23:00`, `${addDays(date, 1)} 07:00`);
  }
  await saveTagPath(ledger.env, 'meals');
  await saveCategory(ledger.env, { name: 'Supper' });
  await saveAddendum(ledger.env, '2026-05-01', 'Tickets to Łódź are booked.');
  const bike = await ledger.addNamed('item', 'Bike', { priceMinor: 69900 });
  await ledger.addNamed('item', 'Bicycle', { priceMinor: 65000 });
  Object.assign(ids, { sma: sma.refId, bike: bike.refId, sleep: ledger.category.Sleep });
}

async function searchFor(app, typed) {
  await app.launch({ url: '/directory', seed });
  await app.field(SEARCH).fill(typed);
}

test('search totals what it finds, shows the words in context, and leads to the day', async ({ app, page }) => {
  await searchFor(app, 'dinner Sam');
  await expect(app.text('10 blocks · 10 h')).toBeVisible();
  await expect(app.text('−€42.00')).toBeVisible();
  await app.field(SEARCH).fill('lodz');
  await expect(app.text('1 block · 1 h')).toBeVisible();
  await expect(rows(page)).toHaveAccessibleName(/…factories of Łódź\./);
  await expect(app.control('1 May 2026, Diary, Tickets to Łódź are booked.')).toBeVisible();
  await app.tap('Show this day, 5 Jun 2026');
  await expect(app.control('Dinner, 19:00 to 20:00, 1 h').filter({ hasText: 'We talked' })).toBeInViewport();
});

test('a new search starts at the top, and clearing one keeps every filter and sort', async ({ app, page }) => {
  await app.launch({ url: '/directory', seed });
  await app.tap('All', 'radio');
  await app.field(SEARCH).fill('dinner');
  await app.tap('Filter: Dates');
  await app.tap('Last month');
  await app.tap('Sorted newest first');
  await expect(app.text('31 blocks · 31 h')).toBeVisible();
  await expect(rows(page).first()).toHaveAccessibleName(/^Dinner, 1 May 2026/);
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 600);
  await expect(app.control('Filter: Dates')).not.toBeInViewport();
  await app.field(SEARCH).fill('dinne');
  await expect(app.control('Filter: Dates')).toBeInViewport();
  await app.tap('Clear Search');
  await expect(app.control('All', 'radio')).toBeChecked();
  await app.tap('All blocks', 'checkbox');
  await expect(rows(page).first()).toHaveAccessibleName(/^Dinner, 1 May 2026/);
  await app.tap('Filter: Money');
  await expect(app.text('No block passes these filters. Tap one to lift it.')).toBeVisible();
  await app.tap('Last month', 'checkbox');
  await expect(app.text('1 block · 1 h')).toBeVisible();
});

test('under a period’s total, a block that crosses its edge shows the part that counts', async ({ app, page }) => {
  await app.launch({ seed });
  await page.goto(`/ranked?kind=category&id=${ids.sleep}&level=day&date=2026-06-09`);
  await expect(app.text('2 blocks · 8 h')).toBeVisible();
  await expect(rows(page)).toHaveText([/Sleep1 h.* · 8 h in all/, /Sleep7 h.* · 8 h in all/]);
});

test('tagging 40 blocks takes at most 6 taps, and one Undo takes it back', async ({ app, page }) => {
  await searchFor(app, 'dinner');
  for (const name of ['Select blocks', 'Select all', ADD, 'meals']) await app.tap(name);
  await expect(app.text('Added “meals” to 40 blocks')).toBeVisible();
  expect(app.taps).toBeLessThanOrEqual(6);
  await expect(rows(page).first()).toHaveAccessibleName(/#meals$/);
  await app.tap(/^Undo: /);
  await expect(rows(page).first()).not.toHaveAccessibleName(/#meals/);
});

test('some blocks lose a person, change their category, and are deleted', async ({ app, page }) => {
  await searchFor(app, 'dinner sam');
  await app.tap('Select blocks');
  await expect(app.control('Delete blocks')).toBeDisabled();
  await app.tap(rows(page, 'checkbox').first());
  await app.tap('Remove a person, place, item or tag');
  await app.tap('Sam, 1 block');
  await expect(app.text('9 blocks · 9 h')).toBeVisible();

  for (const name of ['Select blocks', 'Select all']) await app.tap(name);
  await app.tap(rows(page, 'checkbox').first());
  await expect(app.text('8 selected')).toBeVisible();
  await app.tap('Change category');
  await app.tap('Friends');
  await expect(app.text('1 block · 1 h')).toBeVisible();

  await app.field(SEARCH).fill('friends');
  for (const name of ['Select blocks', 'Select all', 'Delete blocks']) await app.tap(name);
  await expect(page.getByRole('alertdialog')).toContainText(/Delete 8 blocks\?[^]*1 note, 1 money entry/);
  await app.tap('Delete');
  await expect(app.text('Nothing matches. Try fewer letters.')).toBeVisible();
});

test('renaming a person to a taken name offers Merge, and ends on the page of the one that stays', async ({
  app,
  page,
}) => {
  await app.launch({ seed });
  await page.goto(`/person/${ids.sma}`);
  await app.tap('Edit person');
  await app.field('Name').fill('sam');
  await app.tap('Save');
  await expect(page.getByRole('alertdialog')).toContainText(/“Sma” has 2 blocks\.\s“Sam” has 10 blocks/);
  await app.tap('Cancel');
  await expect(app.text('“Sam” already exists.')).toBeVisible();
  await app.tap('Save');
  await app.tap('Merge');
  await expect(app.control('Sam', 'heading')).toBeVisible();
  await expect(app.text('12 blocks · 12 h')).toBeVisible();
  await app.tap(/^Undo: /);
  await expect(app.text('10 blocks · 10 h')).toBeVisible();
});

test('a category merges from its sheet, and an item from its page', async ({ app, page }) => {
  await app.launch({ url: '/settings/categories', seed });
  await app.tap(/^Dinner/);
  await app.field('Name').fill('Supper');
  await app.tap('Save');
  await app.tap('Merge');
  await expect(app.text('Merged category “Dinner” into “Supper”')).toBeVisible();

  await page.goto(`/item/${ids.bike}`);
  await app.tap('Merge with another item');
  await app.tap('Bicycle');
  await expect(page.getByRole('alertdialog')).toContainText('Price: €650.00');
  await app.tap('Merge');
  await expect(page.getByText(/^Also recorded before the merge with “Bicycle”/)).toBeVisible();
});

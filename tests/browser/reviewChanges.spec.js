import { expect, test } from '../support/browserApp';

const listedBlocks = (page) => page.getByRole('button', { name: /, \d+ \w+ 2026, \d\d:\d\d–/ });

async function seed(ledger) {
  const [amy, sam] = [await ledger.addNamed('person', 'Amy'), await ledger.addNamed('person', 'Sam')];
  const kobo = await ledger.addNamed('item', 'Kobo');
  const metricId = await ledger.addRow('metric_defs', {
    name: 'Pages',
    nameKey: 'pages',
    type: 'count',
    aggregate: 'avg',
  });
  const read = (date, until, pages, fields) =>
    ledger.addBlock('Reading', `${date} 09:00`, `${date} ${until}`, {
      metrics: [{ metricId, value: pages }],
      ...fields,
    });
  await read('2026-06-01', '15:00', 80, { links: [amy] });
  await read('2026-06-06', '19:00', 0);
  await read('2026-06-09', '12:00', 35, { links: [kobo], emotion: -1 });
  const entries = [
    { amountMinor: 1250, label: 'Soup' },
    { amountMinor: 300, label: 'SOUP' },
    { amountMinor: 900, currency: 'GBP' },
  ];
  await ledger.addBlock('Lunch', '12:00', '13:00', { links: [sam], emotion: 2, entries });
  await ledger.addBlock('Work', '17:00', null);
}

test('a rank entry is set against as much of last week, and follows the live block', async ({ app }) => {
  await app.launch({ url: '/review', seed });
  await expect(app.control('Reading, 3 h, 1 h a day, 1 h less')).toBeVisible();
  await expect(app.control(/^Work, 1 h/)).toBeVisible();
  await app.setNow('20:00');
  await expect(app.control('Work, 3 h, 1 h a day, 1 h more')).toBeVisible();
  await app.tap('Items', 'tab');
  await app.tap(/^Kobo, 3 h/);
  await app.tap('All time');
  await expect(app.control('Kobo', 'heading')).toBeVisible();
});

test('changing level keeps the date, the title opens the calendar, and a valley opens its day', async ({ app }) => {
  await app.launch({ url: '/review', seed, now: '2027-01-20 18:00' });
  await app.tap('Year', 'tab');
  await app.tap('Previous period');
  await app.tap('Week', 'tab');
  await app.tap('Year', 'tab');
  await app.tap('Tue 9 Jun, −1');
  await expect(app.control('How the day felt: Low (−1), from 1 block', 'group')).toBeVisible();
  await app.tap('Review', 'tab');
  await app.tap('Choose a day: 2026');
  await app.tap(/^Thursday 15 January 2026/);
  await app.tap('Day', 'tab');
  await expect(app.control('Choose a day: Thu 15 Jan 2026')).toBeVisible();
});

test('money breaks down by label and currency, and each line opens its entries', async ({ app, page }) => {
  await app.launch({ url: '/review', seed });
  await app.tap('By label', 'tab');
  await app.tap('Soup, €15.50');
  await expect(listedBlocks(page)).toHaveAccessibleName(/^Lunch, 10 Jun 2026/);
  await app.tap('Back');
  await app.tap('Spent in GBP: £9.00', 'radio');
  await app.tap('No label, £9.00');
  await expect(listedBlocks(page)).toHaveAccessibleName(/£9.00/);
});

test('people sort by when they were last seen, and a person’s page says when and how', async ({ app, page }) => {
  await app.launch({ url: '/directory', seed });
  await app.tap('People', 'tab');
  await app.tap('Last seen', 'radio');
  await expect(page.getByRole('button', { name: /^(Amy|Sam),/ })).toHaveText([/Sam10 Jun 2026/, /Amy1 Jun 2026/]);
  await app.tap(/^Sam,/);
  await expect(app.control('Hours by month: June 2026 1 h', 'img')).toBeVisible();
  await expect(app.text('Most often 12:00–13:00')).toBeVisible();
  await expect(app.control('Mean emotion in these months: Great (+2), from 1 block', 'group')).toBeVisible();
});

test('an at-least budget shows what is to go and last week as met, and a metric’s days can be read', async ({
  app,
  page,
}) => {
  await app.launch({ url: '/studio/budgets', seed });
  await app.tap('Add budget');
  await app.field('Name').fill('Busy');
  for (const choice of ['Time', 'At least', 'Week']) await app.tap(choice, 'radio');
  await app.field('Hours').fill('10');
  await app.tap('Save');
  await expect(app.control(/^Busy, .* of at least 10 h, .* to go, 1 Jun – 7 Jun 2026: met with 16 h$/)).toBeVisible();

  await page.goto('/studio/metrics');
  await expect(app.text('Tue 9 Jun 2026')).toBeVisible();
  await app.tap('Earlier value of Pages');
  await expect(app.text('Sat 6 Jun 2026')).toBeVisible();
  await app.control(/^Pages: /, 'img').tap({ position: { x: 40, y: 40 } });
  await expect(app.text('Mon 1 Jun 2026')).toBeVisible();
  await expect(app.control('Earlier value of Pages')).toBeDisabled();
});

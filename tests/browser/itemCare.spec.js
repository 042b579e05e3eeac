import { expect, test } from '../support/browserApp';
import { countTaps, expectFigures } from '../support/itemScreens';

test('Used today is one tap, on the page and then in the list, and the keeper picks the leading cost', async ({
  app,
}) => {
  const coat = { priceMinor: 24000, purchasedOn: '2026-06-01' };
  await app.launch({ url: '/directory', seed: (ledger) => ledger.addNamed('item', 'Coat', coat) });
  await app.tap('Coat, Active, €240.00, €24.00 a day, No use recorded');
  expect(await countTaps(app, () => app.tap('Used today'))).toBe(1);
  await expectFigures(app, { Uses: 1, 'Cost per use': '€240.00' });
  await app.tap('Uses without a block, 1');
  await app.tap('Add a use');
  await app.tap('9 Jun 2026: one more');
  await app.tap('10 Jun 2026: one fewer');
  await app.tap('Close');
  await app.tap('Back');

  await app.tap('Used today: Coat');
  await app.tap('Coat, Active, €240.00, €80.00 a use, Used today');
  await expect(app.control('Used again')).toBeVisible();
  await app.tap('Change which cost comes first');
  await app.tap('Cost per day, €24.00', 'radio');
  await app.tap('Back');
  await expect(app.control(/^Coat, Active, €240.00, €24.00 a day/)).toBeVisible();
});

test('a warranty and upkeep by the hour come to need attention, and are seen to from the list', async ({
  app,
  page,
}) => {
  const attention = page.getByRole('button', { name: /^Needs attention/ });
  const bike = { priceMinor: 69900, purchasedOn: '2024-08-01' };
  await app.launch({ url: '/directory', seed: (ledger) => ledger.addNamed('item', 'Bike', bike) });
  await app.tap(/^Bike/);
  await app.tap('Edit item');
  await app.field('Warranty').fill('2');
  await app.tap('Save');
  await expect(app.control('Under warranty, Until 1 Aug 2026, 52 more days', 'group')).toBeVisible();
  await app.tap('Use now');
  await app.tap('Exercise');
  await expectFigures(app, { Uses: 1 });
  await app.tap('Add recurring upkeep');
  await app.field('What to do').fill('Chain oil');
  await app.field('Every').fill('20');
  await app.tap('Save');
  await expect(app.control('Chain oil, Every 20 h of use, 20 h to go')).toBeVisible();
  await app.tap('Back');
  await expect(app.control(/^Bike/)).toBeVisible();
  await expect(attention).toHaveCount(0);

  await app.setNow('2026-07-20 12:00');
  await app.tap('Needs attention · 2, Bike: Warranty ends in 12 days');
  await app.tap('Dismiss: Bike');
  await app.tap('Done: Chain oil');
  await app.tap(/^Add cost/);
  await app.field('Amount').fill('6');
  await expect(app.field('What for')).toHaveValue('Chain oil');
  await app.tap('Save');
  await expect(attention).toHaveCount(0);

  await app.setNow('2026-08-02 12:00');
  await app.tap(/^Bike/);
  await expect(app.control('Warranty ended 1 Aug 2026', 'group')).toBeVisible();
  await expectFigures(app, { 'Net cost': '€705.00' });
});

test('six items with their bars fit under Needs attention, and a kind has its own list and total', async ({
  app,
  page,
}) => {
  async function seed(ledger) {
    const terms = { priceMinor: 10000, purchasedOn: '2025-06-11', lifespanMonths: 24, warrantyMonths: 12 };
    for (let index = 0; index < 8; index++) {
      await ledger.addNamed('item', `Thing ${index}`, { ...terms, kind: index < 3 ? 'tools' : null });
    }
  }
  await app.launch({ url: '/directory', seed });
  const rows = page.getByRole('button', { name: /^Thing.*50% of lifespan$/ });
  await expect(app.control(/^Needs attention · 8/)).toBeVisible();
  await expect(rows.nth(5)).toBeInViewport({ ratio: 1 });
  await app.tap('Kind: All kinds');
  await app.tap('Tools, 3 items · €300.00', 'radio');
  await expect(rows).toHaveCount(3);
  await expect(app.text('Paid for 3 items in use')).toBeVisible();
  await app.tap('Retired', 'radio');
  await app.tap('Show all items');
  await expect(app.text('€800.00')).toBeVisible();
});

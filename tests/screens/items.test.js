import { screen } from 'expo-router/testing-library';
import { launchApp, tap, typeInto } from '../support/phoneApp';

test('an item is added, used, repaired, retired and deleted on a phone', async () => {
  const ledger = await launchApp({ url: '/directory', seed: () => {} });
  await tap('Add item');
  await typeInto('Name', 'Bike');
  await typeInto('Price', '69x');
  await tap('Save');
  expect(screen.getByText('Type the amount in digits, like 12.50.')).toBeOnTheScreen();
  await typeInto('Price', '699');
  await tap('Bought today');
  await tap('Save');

  await tap(/^Bike, Active/);
  await tap('Use now');
  await tap('Exercise');
  expect(await ledger.outline()).toEqual(['Exercise 18:00-live']);
  expect(await screen.findByRole('img', { name: /^Hours by month/ })).toBeOnTheScreen();
  await tap('Add upkeep');
  await typeInto('Amount', '120');
  await tap('Save');
  expect(await screen.findByLabelText('Net cost: €819.00')).toBeOnTheScreen();

  await tap('Delete');
  expect(screen.getByText(/taken off 1 block, which stays[^]*1 upkeep entry has no block/)).toBeOnTheScreen();
  await tap('Retire instead');
  await tap('Retire');
  expect(await screen.findByRole('button', { name: 'Bring back' })).toBeOnTheScreen();
  await tap('Delete');
  await tap('Delete');
  expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  expect(await ledger.blocks()).toMatchObject([{ links: [] }, { links: [], endSec: null }]);
});

test('an expense becomes a coat, which is used, charted, cared for and replaced on a phone', async () => {
  const ledger = await launchApp({
    url: '/block/shop',
    seed: ({ addBlock }) => addBlock('Chores', '2026-06-01 09:00', '2026-06-01 10:00', { id: 'shop' }),
  });
  await tap('Add expense');
  await typeInto('Amount', '240');
  await typeInto('Label', 'Coat');
  await tap('Track as item');
  expect(await screen.findByRole('button', { name: 'Kind: Clothing' })).toBeOnTheScreen();
  await typeInto('Warranty', '2');
  await tap('Save');
  await tap(/Purchase of Coat/);
  await tap('Purchase of Coat');
  expect(await screen.findByLabelText(/^Under warranty/)).toBeOnTheScreen();

  await tap('Uses without a block');
  await tap('Add a use');
  await tap('Close');
  await tap('Used today');
  expect(
    await screen.findByRole('img', { name: /^Cost per use over time: From €240.00 .* to €120.00$/ }),
  ).toBeOnTheScreen();
  await tap('Add recurring upkeep');
  await typeInto('What to do', 'Wax');
  await typeInto('Every', '6');
  await tap('Save');

  await tap('Retire');
  await tap('Retire');
  await tap(/^Replace: Retired/);
  await typeInto('Price', '300');
  await tap('Save');
  expect(await screen.findByLabelText('Net cost, old: €240.00, new: €300.00')).toBeOnTheScreen();
  expect(ledger.handle.raw.prepare('SELECT label FROM upkeep_plans').pluck().all()).toEqual(['Wax', 'Wax']);
});

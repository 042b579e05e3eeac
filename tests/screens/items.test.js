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
  expect(await ledger.blocks()).toMatchObject([{ links: [] }]);
});

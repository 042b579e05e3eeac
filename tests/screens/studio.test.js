import { screen } from 'expo-router/testing-library';
import { launchApp, tap, typeInto } from '../support/phoneApp';
import { addReferences } from '../support/ledgerDetails';

test('a budget is set, a metric charted and a todo started on a phone', async () => {
  const ledger = await launchApp({
    url: '/studio',
    async seed(seeded) {
      const { everything } = await addReferences(seeded);
      await seeded.addBlock('Work', '09:00', '17:00', everything({ photos: [] }));
    },
  });
  await tap('Add budget');
  await typeInto('Name', 'Desk');
  await tap('Time', 'radio');
  await typeInto('Hours', '7,5');
  await tap('Save');
  expect(await screen.findByText('Over the limit by 30 min')).toBeOnTheScreen();

  await tap('Metrics, 1 tracked');
  expect(await screen.findByRole('img', { name: /^Distance: 10 Jun 123/ })).toBeOnTheScreen();
  await tap('Back');

  await tap('Todos, 1 to do');
  await tap('Start now: Write the report');
  await tap('Reading');
  expect(await ledger.outline()).toEqual(['Work 09:00-17:00', 'Reading 18:00-live']);
  expect(screen).toHavePathname('/');
});

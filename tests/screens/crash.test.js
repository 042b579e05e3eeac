import { screen } from 'expo-router/testing-library';
import { launchApp, tap } from '../support/phoneApp';

jest.mock('../../src/components/block/BlockForm', () => ({
  BlockForm() {
    throw new Error('the editor is broken');
  },
}));

test('a screen that throws says why, and the rest of the app is one tap away', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const ledger = await launchApp({ seed: (seeded) => seeded.addBlock('Work', '17:00', null) });

  await tap(/^Open the live block/);
  expect(screen.getByText(/the editor is broken/)).toBeOnTheScreen();
  await tap('Go to the Ledger');
  await tap('Stop');
  expect(await ledger.outline()).toEqual(['Work 17:00-18:00']);
});

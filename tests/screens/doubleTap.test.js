import { fireEvent, screen } from 'expo-router/testing-library';
import { launchApp, wait } from '../support/phoneApp';

const SPOT = { pageX: 200, pageY: 700 };
const working = (ledger) => ledger.addBlock('Work', '09:00', null);

// Phones stamp a touch with their uptime.
let uptimeMs = 0;
beforeEach(() => void (uptimeMs += 60_000));

/** A finger's press, after which `ms` pass. */
async function pressAt(name, spot, ms) {
  fireEvent.press(screen.getAllByRole('button', { name })[0], { nativeEvent: spot, timeStamp: uptimeMs });
  uptimeMs += ms;
  await wait(20);
  await wait(ms - 20);
}

test.each([120, 250])('a second tap after %i ms does nothing to what has appeared under the finger', async (ms) => {
  const ledger = await launchApp({ seed: working });
  await pressAt('Start block', { pageX: 320, pageY: 600 }, 500);
  await pressAt(/^Chores/, SPOT, ms);
  await pressAt('Switch to Reading', { pageX: 206, pageY: 692 }, 500);
  expect(await ledger.outline()).toEqual(['Work 09:00-18:00', 'Chores 18:00-live']);
});

test('a quick tap elsewhere works, and so does a later one on the same spot', async () => {
  const ledger = await launchApp({ seed: working });
  await pressAt('Switch to Reading', SPOT, 120);
  await pressAt('Undo', { pageX: 200, pageY: 90 }, 450);
  expect(await ledger.outline()).toEqual(['Work 09:00-live']);
  await pressAt('Redo', { pageX: 200, pageY: 90 }, 450);
  expect(await ledger.outline()).toEqual(['Work 09:00-18:00', 'Reading 18:00-live']);
});

test('an arrow counts every tap', async () => {
  await launchApp({ seed: working });
  for (let count = 0; count < 3; count++) await pressAt('Previous day', SPOT, 120);
  expect(screen.getByRole('button', { name: 'Choose a day: Sunday 7 June 2026' })).toBeOnTheScreen();
});

test('a screen reader’s presses, which have no spot, all count', async () => {
  const ledger = await launchApp({ seed: working });
  await pressAt('Switch to Reading', { pageX: 0, pageY: 0 }, 120);
  await pressAt('Undo', { pageX: 0, pageY: 0 }, 120);
  expect(await ledger.outline()).toEqual(['Work 09:00-live']);
});

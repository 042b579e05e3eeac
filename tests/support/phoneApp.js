import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { rereadZone } from '../../src/platform/clock';
import { at, createLedger } from './ledger';
import { databasePath, phone } from './phoneDevice';

/** Lets time pass, with all that it sets off. */
export const wait = (ms = 400) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function setNow(text) {
  jest.setSystemTime(at(text, phone.zone) * 1000);
  await wait(1000);
}

/**
 * Starts the whole app. `seed(ledger)` first fills a started ledger (see `createLedger`), which is then returned
 * for reading back; without it the app is freshly installed.
 */
export async function launchApp({ now = '18:00', url = '/', seed } = {}) {
  const ledger = seed && (await createLedger({ now, zone: phone.zone, file: databasePath() }));
  await seed?.(ledger);
  rereadZone();
  jest.useFakeTimers({ now: at(now, phone.zone) * 1000 });
  renderRouter('./app', { initialUrl: url });
  await wait(50);
  return ledger;
}

/** Ends the app with no chance to write, and starts it again on what it had stored. */
export async function killAndLaunch(options) {
  phone.database.beforeStatement = () => {
    throw new Error('killed');
  };
  screen.unmount();
  await wait();
  await launchApp(options);
  await wait();
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  // What the tap opens is drawn when the first wait ends, and settles during the second.
  await wait(20);
  await wait();
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await wait(0);
}

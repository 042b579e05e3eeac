import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { seedMinuteBlocks } from '../support/minuteBlocks';
import { launchApp, setNow, tap, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

const POINTS_PER_HOUR = 80;
const band = (name) => screen.getByRole('button', { name });

async function gesture(id, events) {
  act(() => fireGestureHandler(getByGestureTestId(id), events));
  await wait();
}

test('a day is recorded by single taps, and Undo takes one back', async () => {
  const ledger = await launchApp({ now: '09:00', seed: () => {} });
  await tap('Switch to Work');
  await setNow('10:15');
  await tap('Switch to Reading');
  await setNow('10:20:02');
  expect(band('Reading, 10:15 to now, 5 min')).toBeOnTheScreen();
  expect(await ledger.outline()).toEqual(['Work 09:00-10:15', 'Reading 10:15-live']);
  await tap('Undo: Started Reading at 10:15');
  expect(await ledger.outline()).toEqual(['Work 09:00-live']);
});

test('a long press splits, a drag moves the boundary, and a pinch zooms', async () => {
  const ledger = await launchApp({ seed: (seeded) => seeded.addBlock('Work', '14:00', '16:00') });
  await gesture('hold', [{}, { y: 15 * POINTS_PER_HOUR }]);
  await wait();
  await tap('Split');
  expect(await ledger.outline()).toEqual(['Work 14:00-15:00', 'Work 15:00-16:00']);

  await gesture('boundary-2', [{ absoluteY: 300 }, { absoluteY: 320 }, { absoluteY: 300 + POINTS_PER_HOUR / 2 }]);
  expect(await ledger.outline()).toEqual(['Work 14:00-15:30', 'Work 15:30-16:00']);

  const height = () => StyleSheet.flatten(band(/^Work, 14:00/).props.style).height;
  const before = height();
  await gesture('pinch', [{ scale: 1 }, { scale: 1 }, { scale: 1.6 }]);
  expect(height()).toBeGreaterThan(before * 1.5);
});

test('a crowded day draws the hours that are scrolled to', async () => {
  await launchApp({ seed: seedMinuteBlocks });
  const crowd = band('60 short blocks, 09:00 to 10:00, 1 h');
  fireEvent(crowd, 'layout', { nativeEvent: { layout: { height: 500 } } });
  await tap('60 short blocks, 09:00 to 10:00, 1 h');
  expect(screen.queryByRole('button', { name: /^Work, 00:00/ })).toBeNull();
  fireEvent.scroll(band('Work, 09:30 to 09:31, 1 min'), { nativeEvent: { contentOffset: { y: 0 } } });
  expect(band('Work, 00:00 to 00:01, 1 min')).toBeOnTheScreen();
});

test('days are cut again when the app comes back in another zone', async () => {
  AppState.addEventListener.mockClear();
  await launchApp({ seed: (ledger) => ledger.addBlock('Sleep', '01:00', '08:00') });
  expect(band('Sleep, 01:00 to 08:00, 7 h')).toBeOnTheScreen();

  phone.zone = 'America/New_York';
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await wait();
  expect(band('Sleep, 00:00 to 02:00, 2 h')).toBeOnTheScreen();
  await tap('Previous day');
  expect(band('Sleep, 19:00 to 24:00, 5 h')).toBeOnTheScreen();
});

test('a failed write is explained, keeps the sheet as it was, and works when tried again', async () => {
  const ledger = await launchApp({ now: '13:00', seed: (seeded) => seeded.addBlock('Work', '00:00', '12:00') });
  await tap('Unrecorded, 12:00 to 13:00, 1 h');
  await tap('To: 5 min earlier');
  phone.database.beforeStatement = (text) => {
    if (text === 'COMMIT') throw new Error('database or disk is full');
  };
  await tap('Lunch');
  expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
  expect(await ledger.outline()).toEqual(['Work 00:00-12:00']);

  phone.database.beforeStatement = null;
  await tap('Lunch');
  expect(await ledger.outline()).toEqual(['Work 00:00-12:00', 'Lunch 12:00-12:55']);
});

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { TODAY, at } from '../support/ledger';
import { launchApp, tap, typeInto, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

/** Seeds a ledger with `addBlocks`, and opens the editor on the block that it resolves to. */
async function openEditor(addBlocks) {
  let block;
  const ledger = await launchApp({ seed: async (seeded) => (block = await addBlocks(seeded)) });
  act(() => router.push(`/block/${block.id}`));
  await wait();
  return ledger;
}

/** Opens the system's picker from the field and sets it to `digits`, a time or a date. */
async function pick(field, digits) {
  const picked = new Date(digits.includes(':') ? `${TODAY}T${digits}:00Z` : `${digits}T12:00:00Z`);
  if (Platform.OS === 'android') {
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementationOnce(({ onValueChange }) => onValueChange({}, picked));
  }
  await tap(new RegExp(`^${field}: `));
  if (Platform.OS === 'android') return;
  const wheel = screen.UNSAFE_getByType('RNDateTimePicker');
  fireEvent(wheel, 'change', { nativeEvent: { timestamp: picked.getTime(), utcOffset: 0 } });
  await tap('Done');
}

test('an end picked before the start on the clock shows the next day', async () => {
  const ledger = await openEditor((seeded) => seeded.addBlock('Rest', '2026-06-08 21:21', '2026-06-08 22:00'));
  await pick('End time', '00:50');
  expect(screen.getByRole('button', { name: 'End date: 9 Jun 2026' })).toBeOnTheScreen();
  expect(screen.getByText('3 h 29 min')).toBeOnTheScreen();
  await tap('Save');
  expect(await ledger.blocks()).toMatchObject([{ endSec: at('2026-06-09 00:50') }]);
});

test('another start date moves the block with its money', async () => {
  const entries = [{ amountMinor: 3000 }];
  const ledger = await openEditor((seeded) => seeded.addBlock('Lunch', '12:00', '13:00', { entries }));
  await pick('Start date', '2026-06-07');
  expect(screen.getByRole('button', { name: '−€30.00, 7 Jun' })).toBeOnTheScreen();
  await tap('Save');
  expect(await ledger.blocks()).toMatchObject([{ endSec: at('2026-06-07 13:00'), entries: [{ date: '2026-06-07' }] }]);
});

test('a skipped time is refused with the reason until it is mended', async () => {
  const ledger = await openEditor((seeded) => seeded.addBlock('Sleep', '2026-03-29 01:00', '2026-03-29 07:00'));
  await pick('End time', '02:30');
  await tap('Save');
  expect(screen.getByText(/02:30 did not exist that day/)).toBeOnTheScreen();
  await pick('End time', '03:30');
  await tap('Save');
  expect(await ledger.outline()).toEqual(['Sleep 01:00-03:30']);
});

test('in a repeated hour either reading can be picked', async () => {
  const ledger = await openEditor((seeded) => seeded.addBlock('Sleep', '2025-10-26 01:00', '2025-10-26 07:00'));
  await pick('End time', '02:30');
  await tap('02:30 UTC+01:00', 'radio');
  await tap('Save');
  expect(await ledger.blocks()).toMatchObject([{ endSec: at('2025-10-26 02:30') + 3600 }]);
});

test('a live block forgotten for days is given an end on the day it began', async () => {
  const ledger = await openEditor((seeded) => seeded.addBlock('Work', '2026-06-07 09:00', null));
  await tap('Set an end');
  await pick('End time', '17:30');
  await tap('Save');
  expect(await ledger.blocks()).toMatchObject([{ endSec: at('2026-06-07 17:30') }]);
});

test('a block from another zone says so, and leaving it with changes asks first', async () => {
  const ledger = await openEditor((seeded) => seeded.addBlock('Work', '09:00', '10:00', { zone: 'America/New_York' }));
  expect(screen.getByText('Recorded in America/New York, from 03:00 there.')).toBeOnTheScreen();
  await tap('Category: Work');
  await tap('Reading', 'radio');
  await tap('Back');
  await tap('Keep editing');
  await tap('Save');
  expect(await ledger.outline()).toEqual(['Reading 09:00-10:00']);
});

test('upkeep survives a bad amount and a full disk, and outlives its block', async () => {
  const ledger = await openEditor(async (seeded) => {
    await seeded.addNamed('item', 'Bike');
    return seeded.addBlock('Chores', '17:00', '17:30');
  });
  await tap('Add expense');
  await typeInto('Amount', '-120');
  await tap('Item upkeep');
  await tap('Bike');
  await tap('Save');
  expect(screen.getByText('Type the amount without a minus sign.')).toBeOnTheScreen();

  await typeInto('Amount', '120');
  phone.database.beforeStatement = (text) => {
    if (text === 'COMMIT') throw new Error('database or disk is full');
  };
  await tap('Save');
  expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
  phone.database.beforeStatement = null;
  await tap('Save');

  await tap(/^Chores, 17:00 to 17:30/);
  await tap('Delete');
  await tap('Delete');
  expect(await ledger.blocks()).toEqual([]);
  expect(ledger.handle.raw.prepare('SELECT amount_minor FROM money_entries').pluck().all()).toEqual([12000]);
});

test('a live block ahead of a clock set back explains itself, and its start can be corrected', async () => {
  const ledger = await openEditor((seeded) => seeded.addBlock('Work', '2026-06-11 09:00', null));
  expect(screen.getByText(/^This lies ahead of the device’s clock/)).toBeOnTheScreen();
  await pick('Start time', '17:00');
  await tap('Save');
  expect(await ledger.blocks()).toMatchObject([{ startSec: at('17:00'), endSec: null }]);
});

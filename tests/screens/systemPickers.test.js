// The library's own JavaScript runs here. Only its native dialogs and its wheel are stood in for.
import * as dateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import * as timeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { saveOwner } from '../../src/services/profile';
import { isIos } from '../support/appState';
import { at } from '../support/ledger';
import { launchApp, tap, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

const digitsOf = (ms, timeZone) => new Date(ms).toLocaleString('sv', { timeZone }).slice(0, 16);

/** As the native pickers do: the instant at which the clocks of their zone show `digits`. */
const instantOf = (digits, zone) => at(digits, zone) * 1000;

/** Opens a field's picker, and sets it to `digits` or cancels it. Resolves to the digits that it opened with. */
async function answerPicker(field, digits) {
  const open = () => tap(new RegExp(`^${field}: `));
  if (isIos) {
    await open();
    const wheel = screen.UNSAFE_getByType('RNDateTimePicker');
    const { date, timeZoneName = phone.zone } = wheel.props;
    const timestamp = instantOf(digits ?? '2001-01-01 01:01', timeZoneName);
    fireEvent(wheel, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
    await tap(digits ? 'Done' : 'Close');
    return digitsOf(date, timeZoneName);
  }
  const mode = field.split(' ').at(-1);
  let shown;
  ({ date: dateDialog, time: timeDialog })[mode].open.mockImplementationOnce(
    async ({ value, timeZoneName = phone.zone }) => {
      shown = digitsOf(value, timeZoneName);
      if (!digits) return { action: 'dismissedAction' };
      return { action: `${mode}SetAction`, timestamp: instantOf(digits, timeZoneName), utcOffset: 0 };
    },
  );
  await open();
  return shown;
}

async function openEditor(clockHours = 24) {
  const ledger = await launchApp({
    async seed({ env, addBlock }) {
      await addBlock('Work', '2026-06-08 23:30', '2026-06-08 23:50');
      await saveOwner(env, { clockHours });
    },
  });
  const [block] = await ledger.blocks();
  act(() => router.push(`/block/${block.id}`));
  await wait();
  return ledger;
}

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'in %s a picker opens on the digits shown, and its own are saved',
  async (zone) => {
    phone.zone = zone;
    const ledger = await openEditor();
    expect(await answerPicker('Start date', '2026-06-05 12:00')).toMatch(/^2026-06-08/);
    expect(await answerPicker('Start time', '2026-06-10 23:05')).toMatch(/23:30$/);
    await tap('Save');
    expect(await ledger.blocks()).toMatchObject([
      { startSec: at('2026-06-05 23:05', zone), endSec: at('2026-06-05 23:50', zone) },
    ]);
  },
);

test('a cancelled picker changes nothing, and opens again', async () => {
  const ledger = await openEditor();
  const before = await ledger.blocks();
  for (let tries = 0; tries < 2; tries++) {
    expect(await answerPicker('Start date')).toMatch(/^2026-06-08/);
    expect(await answerPicker('End time')).toMatch(/23:50$/);
  }
  await tap('Save');
  expect(await ledger.blocks()).toEqual(before);
});

test('on the 12-hour clock the picker has am and pm, and its morning is not taken for the evening', async () => {
  const ledger = await openEditor(12);
  await answerPicker('Start time', '2026-06-10 11:05');
  if (isIos) {
    await tap(/^End time: 11:50.pm/);
    expect(screen.UNSAFE_getByType('RNDateTimePicker').props.locale).toBe('en-US');
    await tap('Close');
  } else expect(timeDialog.open).toHaveBeenLastCalledWith(expect.objectContaining({ is24Hour: false }));
  await tap('Save');
  expect(await ledger.blocks()).toMatchObject([{ startSec: at('2026-06-08 11:05') }]);
});

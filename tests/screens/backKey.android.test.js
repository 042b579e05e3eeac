// The key's event goes through React Native's own BackHandler, and so reaches the navigator too.
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { ask } from '../../src/components/common/Dialog';
import { launchApp, tap, typeInto, wait } from '../support/phoneApp';

beforeEach(() => jest.spyOn(BackHandler, 'exitApp').mockReset());

async function pressBack() {
  act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
  await wait(20);
  await wait();
}

const headings = () => screen.queryAllByRole('heading').map(({ props }) => props.children);
const seed = (ledger) => ledger.addBlock('Work', '09:00', '10:00');

async function openEditor() {
  const ledger = await launchApp({ seed });
  const [{ id }] = await ledger.blocks();
  act(() => router.push(`/block/${id}`));
  await wait();
  return { ledger, path: `/block/${id}` };
}

test('each press closes one layer: the dialog, the sheet, the page, and only then the app', async () => {
  await openEditor();
  await tap(/^Category/);
  const inSheet = headings();
  let answer = 'none yet';
  act(() => void ask({ title: 'Sure?' }).then((given) => (answer = given)));
  await wait();
  expect(headings()).toEqual(['Sure?']);

  await pressBack();
  expect(answer).toBeFalsy();
  expect(headings()).toEqual(inSheet);
  await pressBack();
  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  await pressBack();
  expect(screen).toHavePathname('/');
  expect(BackHandler.exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});

test('it ends a selection of blocks, and stays on the Ledger', async () => {
  await launchApp({ seed });
  await tap('Select blocks to merge');
  await tap(/^Work, 09:00/, 'checkbox');
  await pressBack();
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
  expect(BackHandler.exitApp).not.toHaveBeenCalled();
});

test('a page with changes asks first, and a second press keeps what was typed', async () => {
  const { ledger, path } = await openEditor();
  await typeInto('Note', 'Half a thought');
  await pressBack();
  expect(headings()).toEqual([expect.stringMatching(/^Discard/)]);
  await pressBack();
  expect(screen).toHavePathname(path);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');

  await pressBack();
  await tap('Discard');
  expect(screen).toHavePathname('/');
  expect(await ledger.blocks()).toMatchObject([{ note: '' }]);
});

test('a sheet with changes asks first too', async () => {
  await launchApp({ url: '/studio', seed });
  await tap('Add budget');
  await typeInto('Name', 'Desk');
  await pressBack();
  expect(headings()).toEqual([expect.stringMatching(/^Discard/)]);
  await pressBack();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Desk');
  await pressBack();
  await tap('Discard');
  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(screen).toHavePathname('/studio');
});

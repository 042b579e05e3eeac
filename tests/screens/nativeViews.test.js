// What React Native's own views need, and the web build cannot show.
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, ScrollView, TextInput } from 'react-native';
import processBackgroundImage from 'react-native/Libraries/StyleSheet/processBackgroundImage';
import processBackgroundRepeat from 'react-native/Libraries/StyleSheet/processBackgroundRepeat';
import processBackgroundSize from 'react-native/Libraries/StyleSheet/processBackgroundSize';
import { ask } from '../../src/components/common/Dialog';
import { hatched } from '../../src/components/ledger/hatch';
import { viewPhotos } from '../../src/components/photo/PhotoViewer';
import { deviceFiles } from '../../src/platform/files';
import { DARK, LIGHT } from '../../src/theme';
import { launchApp, tap, typeInto, wait } from '../support/phoneApp';

const { scrollTo } = ScrollView.prototype;
const layOut = (view, height) => fireEvent(view, 'layout', { nativeEvent: { layout: { height } } });

async function openBudgetSheet() {
  await launchApp({ url: '/studio', seed: () => {} });
  await tap('Add budget');
}

afterEach(() => jest.clearAllMocks());

test('what an overlay covers is the same native view before and after', async () => {
  await openBudgetSheet();
  const hiddenLayers = () =>
    screen.root.findAll((node) => node.type === 'View' && node.props.inert).map((node) => node.props.collapsable);
  act(() => void ask({ title: 'Sure?' }));
  expect(hiddenLayers()).toEqual([false, false]);
});

test('a screen reader goes to a sheet’s title, hears a refusal, and escapes through the usual question', async () => {
  await openBudgetSheet();
  const focused = () => AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0].props;
  const escape = async () => {
    fireEvent(screen.getByRole('heading', { name: focused().children }), 'accessibilityEscape');
    await wait();
  };
  const sheetTitle = focused().children;

  await typeInto('Name', 'Desk');
  await tap('Save');
  const spoken = AccessibilityInfo.announceForAccessibility.mock.lastCall[0];
  expect(screen.getByRole('alert', { name: spoken })).toBeOnTheScreen();

  await escape();
  expect(focused().children).toMatch(/^Discard/);
  await escape();
  expect(screen.getByRole('heading', { name: sheetTitle })).toBeOnTheScreen();
});

test('a sheet that the keyboard shrinks scrolls only as far as its focused field needs', async () => {
  await openBudgetSheet();
  const field = { measureLayout: (_, report) => report(0, 400, 300, 52) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field).mockReturnValueOnce(field);
  const inSheet = screen.getByRole('radio', { name: 'Time' });

  layOut(inSheet, 600);
  expect(scrollTo).not.toHaveBeenCalled();
  layOut(inSheet, 300);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 168, animated: false });
});

test('a zoomed timeline scrolls once more when its new height has been applied', async () => {
  await launchApp({ seed: (ledger) => ledger.addBlock('Work', '14:00', '16:00') });
  layOut(screen.getByRole('button', { name: /^Work, 14:00/ }), 500);
  await wait();
  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  const [wanted] = scrollTo.mock.lastCall;
  scrollTo.mockClear();
  await wait();
  expect(scrollTo.mock.calls).toEqual([[wanted]]);
});

test.each([
  [4032, 3024, false],
  [8160, 6120, true],
])('a photo of %i by %i pixels is shown scaled down: %s', async (width, height, isScaled) => {
  await launchApp({ seed: () => {} });
  const path = 'photos/large.jpg';
  await (await deviceFiles.create(path)).close();
  act(() => void viewPhotos([{ id: 'large', path, width, height, takenSec: null }]));
  expect((await screen.findByTestId('picture')).props.allowDownscaling).toBe(isScaled);
});

test('React Native can read the hatching of a gap, and its tiles do not multiply with the gap’s height', () => {
  for (const { hairline } of [LIGHT, DARK]) {
    const style = hatched(hairline);
    expect(processBackgroundImage(style.experimental_backgroundImage)[0].colorStops).toHaveLength(4);
    expect(processBackgroundSize(style.experimental_backgroundSize)).toEqual([{ x: 7, y: '100%' }]);
    expect(processBackgroundRepeat(style.experimental_backgroundRepeat)).toEqual([{ x: 'repeat', y: 'no-repeat' }]);
  }
});

import { Appearance } from 'react-native';
import { launchApp, tap } from '../support/phoneApp';

test('the system’s own controls follow the chosen theme', async () => {
  jest.spyOn(Appearance, 'setColorScheme');
  await launchApp({ seed() {}, url: '/settings' });
  await tap('Theme, Same as device');
  await tap('Dark', 'radio');
  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
  await tap('Theme, Dark');
  await tap('Same as device', 'radio');
  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

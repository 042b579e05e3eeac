import 'react-native-gesture-handler/jestSetup';
import { discardPhone, resetPhone } from './phoneDevice';

// Hermes has none of these.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// Android's date and time dialogs insist on their native modules as soon as they are imported.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({
    open: jest.fn(),
    dismiss: jest.fn(),
  }));
}

jest.mock('expo-localization', () => {
  const { phone } = require('./phoneDevice');
  return {
    getLocales: () => [phone.locale],
    getCalendars: () => [{ timeZone: phone.zone, firstWeekday: phone.firstWeekday }],
  };
});

jest.mock('expo-sharing', () => ({
  shareAsync: async (uri, { mimeType }) =>
    void require('./phoneDevice').phone.shared.push({ path: require('node:url').fileURLToPath(uri), mimeType }),
}));

beforeEach(resetPhone);
afterEach(discardPhone);

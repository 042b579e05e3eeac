import 'react-native-gesture-handler/jestSetup';
import { discardPhone, resetPhone } from './phoneDevice';

// Hermes has none of these.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// Hermes has no Buffer. Where there is one, this library takes Expo's TextDecoder for Node's and not its own.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = global;
  global.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding.js');
  } finally {
    global.Buffer = Buffer;
  }
});

// Android's date and time dialogs insist on their native modules as soon as they are imported.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({
    open: jest.fn(),
    dismiss: jest.fn(),
  }));
}

// The preset's stand-in gives all bytes the same digest.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: async (algorithm, bytes) =>
    Uint8Array.from(require('node:crypto').createHash(algorithm).update(bytes).digest()).buffer,
}));

jest.mock('expo-localization', () => {
  const { phone } = require('./phoneDevice');
  return {
    getLocales: () => [phone.locale],
    getCalendars: () => [{ timeZone: phone.zone, firstWeekday: phone.firstWeekday }],
  };
});

// Both systems take only a file of the app's own, and resolve when the sheet closes, whatever was done there.
jest.mock('expo-sharing', () => ({
  async shareAsync(uri, { mimeType }) {
    const { phone } = require('./phoneDevice');
    const path = require('node:url').fileURLToPath(uri);
    if (!path.startsWith(phone.directory) || !require('node:fs').existsSync(path))
      throw new Error('Not allowed to read file under given URL.');
    phone.shared.push({ path, mimeType });
    await phone.shareSheetClosing;
  },
}));

jest.mock('expo-file-system/legacy', () => require('./legacyFileSystem'));

jest.mock('expo-keep-awake', () => {
  const { phone } = require('./phoneDevice');
  return {
    activateKeepAwakeAsync: jest.fn(async (tag) => void phone.wakeLocks.add(tag)),
    deactivateKeepAwake: async (tag) => void phone.wakeLocks.delete(tag),
  };
});

beforeEach(resetPhone);
afterEach(discardPhone);

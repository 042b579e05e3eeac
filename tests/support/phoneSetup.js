import 'react-native-gesture-handler/jestSetup';
import { discardPhone, resetPhone } from './phoneDevice';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

jest.mock('expo-localization', () => {
  const { phone } = require('./phoneDevice');
  return {
    getLocales: () => [phone.locale],
    getCalendars: () => [{ timeZone: phone.zone, firstWeekday: phone.firstWeekday }],
  };
});

jest.mock('expo-sqlite', () => {
  const { databasePath, phone } = require('./phoneDevice');
  const { openSqliteHandle } = require('./sqliteHandle');
  return { openDatabaseAsync: async (name) => (phone.database = openSqliteHandle(databasePath(name))) };
});

beforeEach(resetPhone);
afterEach(discardPhone);

import { writeFileSync, readFileSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { launchApp, tap, typeInto } from '../support/phoneApp';
import { databasePath, phone } from '../support/phoneDevice';

test('Start makes the profile from the device’s currency, week start and language', async () => {
  phone.locale = { languageTag: 'zh-Hans-CN', languageCode: 'zh', decimalSeparator: '.', currencyCode: 'CNY' };
  phone.firstWeekday = 1;
  await launchApp();
  await typeInto('你的名字（可不填）', ' 小林 ');
  await tap('开始');

  expect(screen.getAllByRole('tab')).toHaveLength(5);
  const { raw } = phone.database;
  expect(raw.prepare('SELECT display_name, currency, week_start FROM profile').raw().get()).toEqual(['小林', 'CNY', 0]);
  expect(raw.prepare('SELECT name FROM categories').pluck().all()).toEqual(expect.arrayContaining(['工作', '睡觉']));
});

test('a database that will not open gets a screen and is left as it is', async () => {
  const damaged = Buffer.from('this is not a database '.repeat(400));
  writeFileSync(databasePath(), damaged);
  await launchApp();

  expect(await screen.findByText('Your ledger will not open')).toBeOnTheScreen();
  await tap('Try again');
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  expect(readFileSync(databasePath()).equals(damaged)).toBe(true);
});

import { fireEvent, screen } from 'expo-router/testing-library';
import { SAMPLE_BLOCKS, listBlocks, samplePath } from '../support/importing';
import { launchApp, tap, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

test('a sheet that is not Unicode is asked about, previewed, imported and undone', async () => {
  const ledger = await launchApp({ url: '/settings', seed() {} });
  await tap('Import from another app');
  phone.documents = [samplePath('sheet-gbk.csv')];
  await tap('Choose files');
  await tap(/^Simplified Chinese, 日期,开始/);
  expect(await screen.findByRole('button', { name: /^Sleep, 00:00 to 07:05/ })).toBeOnTheScreen();
  expect(await ledger.blocks()).toEqual([]);

  await tap('Import');
  await wait();
  expect(await listBlocks(ledger)).toEqual(SAMPLE_BLOCKS);
  expect(screen).toHavePathname('/');
  expect(await screen.findByRole('button', { name: /^Call, 10:00 to 10:20/ })).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Undo'));
  await wait();
  expect(await ledger.blocks()).toEqual([]);
});

test('Welcome starts a ledger and opens the importer, which reads a workbook', async () => {
  await launchApp();
  await tap('Import from another app');
  phone.documents = [samplePath('sheet.xlsx')];
  await tap('Choose files');
  expect(await screen.findByText('6 blocks')).toBeOnTheScreen();
});

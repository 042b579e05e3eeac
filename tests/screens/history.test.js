import { screen } from 'expo-router/testing-library';
import { deleteBlock } from '../../src/services/ledgerEdits';
import { launchApp, tap, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

const deletedAt = (now) => async (ledger) => {
  const block = await ledger.addBlock('Rest', '2026-06-01 21:00', '2026-06-01 22:00', { note: 'A secret' });
  ledger.setNow(now);
  await deleteBlock(ledger.env, { blockId: block.id });
};

test('a step of an earlier launch is taken back from History, after a question', async () => {
  const ledger = await launchApp({ url: '/settings/history', seed: deletedAt('2026-06-03 18:01') });
  await tap('Deleted Rest, 1 Jun, 21:00–22:00, 3 Jun 18:01');
  expect(await ledger.outline()).toEqual([]);
  await tap('Undo');
  expect(await ledger.blocks()).toMatchObject([{ note: 'A secret' }]);
});

test('once a step that deleted words has expired, the app rewrites the file by itself', async () => {
  await launchApp({ url: '/settings/history', seed: deletedAt('2026-06-03 17:59') });
  expect(await screen.findByText(/^What you change is listed here/)).toBeOnTheScreen();
  const statements = [];
  phone.database.beforeStatement = (text) => statements.push(text);
  await wait(16_000);
  expect(statements).toContain('VACUUM');
});

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { launchApp, tap, typeInto, wait } from '../support/phoneApp';

const SEARCH = 'Search, or type a new name';

async function openEditor() {
  let block;
  const ledger = await launchApp({
    async seed(seeded) {
      for (const name of ['José', 'Sam']) await seeded.addNamed('person', name);
      block = await seeded.addBlock('Lunch', '12:00', '13:00');
    },
  });
  act(() => router.push(`/block/${block.id}`));
  await wait();
  return ledger;
}

test('near matches are picked by Enter and Done, and a tick comes off while searching', async () => {
  const ledger = await openEditor();
  await tap('Add people');
  await typeInto(SEARCH, 'Sa');
  fireEvent(screen.getByLabelText(SEARCH), 'submitEditing');
  await typeInto(SEARCH, 'Sa');
  expect(screen.getByRole('checkbox', { name: 'Sam' })).toBeChecked();
  await tap('Sam', 'checkbox');
  await typeInto(SEARCH, 'jose');
  await tap('Done');
  await tap('Save');
  const people = ledger.handle.raw.prepare('SELECT id, name FROM people ORDER BY name').all();
  expect(people).toMatchObject([{ name: 'José' }, { name: 'Sam' }]);
  expect(await ledger.blocks()).toMatchObject([{ links: [{ refId: people[0].id }] }]);
});

test('a sum in another currency is saved in that currency', async () => {
  const ledger = await openEditor();
  await tap('Add expense');
  await typeInto('Amount', '1500円');
  await tap('Plus another amount');
  await typeInto('Amount', `${screen.getByLabelText('Amount').props.value}200`);
  await tap('Change to JPY');
  await tap('Save');
  expect(await ledger.blocks()).toMatchObject([{ entries: [{ amountMinor: 1700, currency: 'JPY' }] }]);
});

import { screen } from 'expo-router/testing-library';
import { useSession } from '../../src/store/session';
import { launchApp, tap, typeInto, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

const control = (name) => screen.queryByRole('button', { name });
const launchAtWork = () => launchApp({ now: '10:15', seed: (ledger) => ledger.addBlock('Work', '09:00', null) });

/** Keeps the database busy, as a snapshot does, until the result is called. */
function holdQueue() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  useSession.getState().env.db.read(() => held);
  return async () => {
    release();
    await wait();
    await wait();
  };
}

test('a switch is shown before it is stored, and announced only after', async () => {
  const ledger = await launchAtWork();
  const release = holdQueue();
  await tap('Switch to Reading');
  expect(control(/^Open the live block: Reading/)).toBeOnTheScreen();
  expect(control('Work, 09:00 to 10:15, 1 h 15 min')).toBeOnTheScreen();
  expect(control(/^Undo: Started/)).toBeNull();
  expect(await ledger.outline()).toEqual(['Work 09:00-live']);

  await release();
  expect(control('Undo: Started Reading at 10:15')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Reading, 10:15/ })).toHaveLength(1);
  expect(await ledger.outline()).toEqual(['Work 09:00-10:15', 'Reading 10:15-live']);
});

test('a switch that cannot be stored is taken off the screen, with the reason', async () => {
  const ledger = await launchAtWork();
  phone.database.beforeStatement = (text) => {
    if (text === 'COMMIT') throw new Error('database or disk is full');
  };
  await tap('Switch to Reading');
  expect(screen.getByText(/storage|space/i)).toBeOnTheScreen();
  await tap('OK');
  expect(control(/^Open the live block: Work/)).toBeOnTheScreen();
  expect(control('Work, 09:00 to now, 1 h 15 min')).toBeOnTheScreen();
  expect(control(/^Reading, /)).toBeNull();
  expect(await ledger.outline()).toEqual(['Work 09:00-live']);
});

test('a block that is opened before it is stored takes its note', async () => {
  const ledger = await launchAtWork();
  const release = holdQueue();
  await tap('Switch to Reading');
  await tap(/^Open the live block: Reading/);
  await release();
  await typeInto('Note', 'Chapter two');
  await tap('Save');
  expect((await ledger.blocks()).map(({ note }) => note)).toEqual(['', 'Chapter two']);

  await tap(/^Open the live block: Reading/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Chapter two');
});

test('two switches behind a busy database are both stored, at the times of their taps', async () => {
  const ledger = await launchAtWork();
  const release = holdQueue();
  await tap('Switch to Reading');
  await wait(120_000);
  await tap('Switch to Lunch');
  await release();
  expect(await ledger.outline()).toEqual(['Work 09:00-10:15', 'Reading 10:15-10:17', 'Lunch 10:17-live']);
  expect(control(/^Open the live block: Lunch/)).toBeOnTheScreen();
});

test('Undo behind a switch that is still being stored takes back that switch alone', async () => {
  const ledger = await launchAtWork();
  await tap('Switch to Reading');
  await wait(120_000);
  const release = holdQueue();
  await tap('Switch to Lunch');
  await tap('Undo');
  await release();
  expect(await ledger.outline()).toEqual(['Work 09:00-10:15', 'Reading 10:15-live']);
});

import { fireEvent, screen } from 'expo-router/testing-library';
import { launchApp, tap, typeInto } from '../support/phoneApp';

async function seed(ledger) {
  const links = [await ledger.addNamed('person', 'Sam')];
  await ledger.addBlock('Work', '09:00', '11:00', { links, emotion: 2, entries: [{ amountMinor: 1250 }] });
  await ledger.addBlock('Lunch', '12:00', '13:00', { emotion: -1, note: 'Soup' });
}

test('Review draws its charts and opens a ranked entry on a phone', async () => {
  await launchApp({ url: '/review', seed });
  await tap('Day', 'tab');
  expect(screen.getByRole('img', { name: 'Shares of recorded time: Work 67%, Lunch 33%' })).toBeOnTheScreen();
  fireEvent(screen.getByRole('img', { name: /^Emotion line/ }), 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(screen.getByLabelText('12:00 Lunch, −1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Spent in EUR: €12.50')).toBeOnTheScreen();
  await tap('People', 'tab');
  await tap(/^Sam, 2 h/);
  expect(await screen.findByRole('button', { name: /^Work, 10 Jun 2026, 09:00–11:00/ })).toBeOnTheScreen();
});

test('money opens its entries, and a category its charts, on a phone', async () => {
  await launchApp({ url: '/review', seed });
  await tap('Work, €12.50');
  expect(await screen.findByRole('button', { name: /^Work, 10 Jun 2026, 09:00–11:00/ })).toBeOnTheScreen();
  await tap('Back');
  await tap(/^Work, 2 h/);
  await tap('All time');
  expect(await screen.findByRole('img', { name: 'Hours of the day: 09:00 1 h, 10:00 1 h' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Mean emotion in these months: Great (+2), from 1 block')).toBeOnTheScreen();
});

test('a person is renamed and deleted, and a note is found, on a phone', async () => {
  const ledger = await launchApp({ url: '/directory', seed });
  await tap('People', 'tab');
  await tap('Sam, 2 h');
  await tap('Edit person');
  await typeInto('Name', 'Samuel');
  await tap('Save');
  await tap('Edit person');
  await tap('Delete');
  expect(screen.getByText('Delete Samuel?')).toBeOnTheScreen();
  await tap('Delete');
  expect(await screen.findByText('No people yet')).toBeOnTheScreen();
  expect(await ledger.blocks()).toMatchObject([{ links: [] }, { links: [] }]);
  await typeInto('Search everything', 'soup');
  expect(await screen.findByRole('button', { name: /^Lunch, 10 Jun 2026/ })).toBeOnTheScreen();
});

test('held blocks are given a new person, who is then merged with another, on a phone', async () => {
  const ledger = await launchApp({ url: '/directory', seed });
  await typeInto('Search everything', '2026');
  fireEvent(await screen.findByRole('button', { name: /^Lunch, 10 Jun/ }), 'longPress');
  fireEvent(await screen.findByRole('checkbox', { name: /^Work, 10 Jun/ }), 'longPress');
  await tap('Add a person, place, item or tag');
  await tap('People', 'tab');
  fireEvent.changeText(screen.getAllByRole('searchbox').at(-1), 'Sma');
  await tap(/“Sma”/);
  expect(screen.getByText('Added “Sma” to 2 blocks')).toBeOnTheScreen();

  await typeInto('Search everything', 'sma');
  await tap('Sma, Person');
  await tap('Edit person');
  await typeInto('Name', 'Sam');
  await tap('Save');
  await tap('Merge');
  expect(await screen.findByLabelText('Total hours: 3 h')).toBeOnTheScreen();
  const [work, lunch] = await ledger.blocks();
  expect([work.links.length, lunch.links]).toEqual([1, work.links]);
});

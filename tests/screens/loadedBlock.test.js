import { screen } from 'expo-router/testing-library';
import { killAndLaunch, launchApp, tap, typeInto, wait } from '../support/phoneApp';

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index + 10));

async function seed(ledger) {
  await ledger.addBlock('Work', '09:00', '10:00', {
    id: 'work',
    links: await Promise.all(times(26, (number) => ledger.addNamed('person', `Guest ${number}`))),
    entries: times(15, (number) => ({ id: `entry${number}`, amountMinor: 100, label: `Receipt ${number}` })),
    photos: times(16, (number) => ({ path: `photos/${number}.jpg` })),
  });
}

async function open() {
  const ledger = await launchApp({ url: '/block/work', seed });
  await wait();
  return ledger;
}

/** Whether `action` draws each of the controls again, which gives it new props. */
async function redrawnBy(action, labels) {
  const propsOf = (label) => screen.getByLabelText(label).props;
  const before = labels.map(propsOf);
  await action();
  return labels.filter((label, index) => propsOf(label) !== before[index]);
}

test('a key draws its own field again, and no link, photo or other entry', async () => {
  await open();
  await tap(/Receipt 10/);
  const others = ['Remove Guest 10', 'Photo 1 of 16', /Receipt 11/, 'Add people', 'Great', /^Category/];
  expect(await redrawnBy(() => typeInto('Note', 'a'), ['Note', 'Amount', ...others])).toEqual(['Note']);
  expect(await redrawnBy(() => typeInto('Amount', '7'), ['Amount', ...others])).toEqual(['Amount']);
});

test('a key in an item’s form draws neither its photos nor its receipts again', async () => {
  await launchApp({ url: '/item/form', seed() {} });
  await wait();
  expect(await redrawnBy(() => typeInto('Note', 'a'), ['Note', 'Add photo', 'Add receipt'])).toEqual(['Note']);
});

test('long lists are folded, what is added to them shows, and Save keeps what is folded away', async () => {
  const ledger = await open();
  expect(screen.getAllByLabelText(/^Show more \([234]\)$/)).toHaveLength(3);
  await tap('Add expense');
  await typeInto('Amount', '5');
  await tap('Save');
  const [{ links, entries, photos }] = await ledger.blocks();
  expect([links.length, entries.length, photos.length]).toEqual([26, 16, 16]);
});

test('a folded entry that a draft changed is in sight when the draft is resumed', async () => {
  await open();
  await tap('Show more (3)');
  await tap(/Receipt 24/);
  await typeInto('Amount', '42');
  await killAndLaunch({ url: '/block/work' });
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('42');
  expect(screen.queryByLabelText(/Receipt 23/)).toBeNull();
});

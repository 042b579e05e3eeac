import { mendingOf } from '../../src/domain/itemConflicts';
import { openDraft, typedEntries } from '../support/blockDraft';
import { formatIn } from '../support/format';
import { itemForms } from '../support/itemForms';
import { TODAY, at, createLedger, dumpTables, refusal } from '../support/ledger';

let ledger, id;
const { add, edit, retire, upkeep, tally, use, figures } = itemForms(() => ledger);
const CONFIRMED = { isConfirmed: true };

beforeEach(async () => {
  ledger = await createLedger();
  id = await add({ price: '699', purchasedOn: '2026-03-01' });
  await use(id, '2026-04-01 09:00', '2026-04-01 10:00');
  await use(id, '2026-05-01 23:00', '2026-05-02 00:00');
});

test.each([
  [
    'retired before its last use',
    (options) => retire(id, { retiredOn: '2026-04-30' }, options),
    'Bike was used on 1 May 2026, after it was retired on 30 Apr 2026.',
  ],
  [
    'bought after its first use',
    (options) => edit(id, { purchasedOn: '2026-04-02' }, options),
    'Bike was used on 1 Apr 2026, before it was bought on 2 Apr 2026.',
  ],
  [
    'upkeep before its purchase',
    (options) => upkeep(id, '60.50', { date: '2026-02-28' }, options),
    'Bike has upkeep on 28 Feb 2026, before it was bought on 1 Mar 2026.',
  ],
  [
    'its price given again as upkeep',
    (options) => upkeep(id, '699', { date: '2026-03-01' }, options),
    'Bike has upkeep on 1 Mar 2026 for exactly its price. If that is its purchase, it would count twice.',
  ],
])('%s is a question that names the conflict, and is saved once confirmed', async (_, save, message) => {
  const before = dumpTables(ledger.handle);
  expect(formatIn().error(await save().catch((error) => error))).toBe(message);
  expect(dumpTables(ledger.handle)).toEqual(before);
  expect((await save(CONFIRMED)).stepId).toEqual(expect.any(Number));
  await edit(id, { note: 'Not asked again' });
});

test('the very day of a use is no conflict, nor is money that comes back later', async () => {
  await edit(id, { purchasedOn: '2026-04-01' });
  await retire(id, { retiredOn: '2026-05-01' });
  await upkeep(id, '9', { direction: 'income' });
  expect(await figures(id)).toMatchObject({ daysOwned: 31, netMinor: 69000 });
  await expect(upkeep(id, '9')).rejects.toMatchObject(refusal('item.conflicts.upkeepAfter'));
  await expect(tally(id)).rejects.toMatchObject(refusal('item.conflicts.useAfter'));
});

test('the block editor asks too: about a link, an upkeep entry and a move', async () => {
  const open = async (start, end, fields) =>
    (await openDraft(ledger, await ledger.addBlock('Chores', start, end, fields))).save;
  const links = [{ kind: 'item', refId: id }];
  const early = await open('2026-02-01 09:00', '2026-02-01 10:00');
  const later = await open('09:00', '10:00', { links });
  const entries = typedEntries({ amount: '5', itemId: id, date: '2026-02-01' });
  await expect(early({ links })).rejects.toMatchObject(refusal('item.conflicts.useBefore'));
  await expect(early({ entries })).rejects.toMatchObject(refusal('item.conflicts.upkeepBefore'));
  await expect(later({ startSec: at('2026-01-01 09:00'), endSec: at('2026-01-01 10:00') })).rejects.toMatchObject(
    refusal('item.conflicts.useBefore'),
  );
  await early({ links }, CONFIRMED);
  await early({ note: 'Borrowed at first' });
  expect(await figures(id)).toMatchObject({ uses: 4 });
});

test('the date offered takes in every use and all upkeep', async () => {
  await upkeep(id, '9', { date: '2026-03-20' });
  await tally(id, '2026-06-01');
  const offered = async (saving, draft) => mendingOf((await saving.catch((error) => error)).offer.conflicts, draft);
  const [bought, retired] = [{ purchasedOn: TODAY }, { retiredOn: '2026-03-10' }];
  expect(await offered(edit(id, bought), bought)).toEqual({ field: 'purchasedOn', date: '2026-03-20' });
  expect(await offered(retire(id, retired), retired)).toEqual({ field: 'retiredOn', date: '2026-06-01' });
  expect(await offered(upkeep(id, '1', { date: '2026-01-01' }), { date: '2026-01-01' })).toBeNull();
});

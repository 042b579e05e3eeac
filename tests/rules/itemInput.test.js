import { itemForms } from '../support/itemForms';
import { TODAY, at, createLedger, dumpTables, refusal } from '../support/ledger';

let ledger;
beforeEach(async () => (ledger = await createLedger()));

const { add, edit, retire, upkeep, plan, life } = itemForms(() => ledger);

test.each([
  ['name', ' ', 'errors.nameRequired'],
  ['price', '12.345.6', 'errors.amountInvalid'],
  ['price', '-5', 'errors.amountNegative'],
  ['purchasedOn', '2026-06-11', 'errors.dateInFuture'],
  ['lifespan', '0', 'item.errors.length'],
  ['lifespan', 'long', 'item.errors.length'],
  ['earlierHours', '-3', 'item.errors.hours'],
  ['earlierUses', '2.5', 'item.errors.uses'],
  ['warranty', '-2', 'item.errors.length'],
])('%s “%s” is refused at its field', async (field, typed, code) => {
  await expect(add({ [field]: typed })).rejects.toMatchObject(refusal(code, { field }));
});

test('retirement before purchase is refused at the date that changed, and by the database', async () => {
  const id = await add({ purchasedOn: '2026-01-10' });
  const tooEarly = refusal('item.errors.retiredBeforeBought', { field: 'retiredOn' });
  await expect(retire(id, { retiredOn: '2026-01-09' })).rejects.toMatchObject(tooEarly);
  await expect(retire(id, { retiredOn: '2026-06-11' })).rejects.toMatchObject(refusal('errors.dateInFuture'));
  await retire(id, { retiredOn: '2026-01-10' });
  await expect(edit(id, { retiredOn: '2026-01-09' })).rejects.toMatchObject(tooEarly);
  await expect(edit(id, { purchasedOn: '2026-01-11' })).rejects.toMatchObject(
    refusal('item.errors.boughtAfterRetired', { field: 'purchasedOn' }),
  );
  expect(() => ledger.handle.raw.exec("UPDATE items SET purchased_on = '2026-01-11'")).toThrow(
    /retired_after_purchase/,
  );
});

test('an untouched form saves the same item, even where its date has not come yet', async () => {
  const photo = (id) => ({ id, path: `${id}.jpg`, width: 4, height: 3, takenSec: null });
  const fields = {
    price: '1.234,5',
    lifespan: '18',
    lifespanUnit: 'months',
    earlierHours: '7,25',
    note: 'a\nb',
    kind: 'tools',
    warranty: '2,5',
    earlierUses: '1.200',
  };
  const id = await add({ ...fields, purchasedOn: TODAY, photos: [photo('p')], receipts: [photo('r')] }, { mark: ',' });
  await retire(id, { retireReason: 'lost', resale: '0' });
  const before = dumpTables(ledger.handle);
  Object.assign(ledger.time, { nowSec: at('01:00'), zone: 'America/Los_Angeles' });
  await edit(id, {});
  expect(dumpTables(ledger.handle)).toEqual(before);
  expect(await life(id)).toMatchObject({
    priceMinor: 123450,
    warrantyMonths: 30,
    earlierUses: 1200,
    photos: [photo('p')],
    receipts: [photo('r')],
  });
});

test('a new currency keeps the typed price and resale, and leaves upkeep in its own', async () => {
  const id = await add({ price: '699' });
  await upkeep(id, '20');
  await retire(id, { resale: '150.50' });
  await expect(edit(id, { currency: 'JPY' })).rejects.toMatchObject(refusal('errors.amountWhole', { field: 'resale' }));
  await edit(id, { currency: 'KWD' });
  expect(await life(id)).toMatchObject({ priceMinor: 699000, resaleMinor: 150500, upkeep: { EUR: 2000 } });
});

test('a price of 700.00 becomes 700 yen', async () => {
  const id = await add({ price: '700' });
  await edit(id, { currency: 'JPY' });
  expect(await life(id)).toMatchObject({ priceMinor: 700, currency: 'JPY' });
});

test('a warranty is the length or the date that is on show, and cannot end before the purchase', async () => {
  const id = await add({ purchasedOn: '2026-01-10', warranty: '2', warrantyEndsOn: '2027-01-01' });
  expect(await life(id)).toMatchObject({ warrantyMonths: 24, warrantyEndsOn: null });
  await expect(edit(id, { warrantyUnit: 'date', warrantyEndsOn: '2026-01-09' })).rejects.toMatchObject(
    refusal('item.errors.warrantyBeforeBought', { field: 'warrantyEndsOn' }),
  );
  await edit(id, { warrantyUnit: 'date', warrantyEndsOn: '2027-01-01' });
  expect(await life(id)).toMatchObject({ warrantyMonths: null, warrantyEndsOn: '2027-01-01' });
});

test.each([
  [{ label: ' ' }, 'label', 'errors.nameRequired'],
  [{ every: '' }, 'every', 'item.errors.intervalRequired'],
  [{ every: '0' }, 'every', 'item.errors.hours'],
  [{ every: 'often' }, 'every', 'item.errors.hours'],
  [{ every: '0.2', unit: 'months' }, 'every', 'item.errors.length'],
  [{ doneOn: '2026-06-11' }, 'doneOn', 'errors.dateInFuture'],
])('recurring upkeep with %j is refused at its field', async (fields, field, code) => {
  await expect(plan(await add(), fields)).rejects.toMatchObject(refusal(code, { field }));
});

test('upkeep can still be corrected after a flight west has put its date ahead of today', async () => {
  const id = await add({});
  await upkeep(id, '20');
  const [entry] = (await life(id)).entries;
  Object.assign(ledger.time, { nowSec: at('01:00'), zone: 'America/Los_Angeles' });
  await upkeep(id, '25', { id: entry.id });
  expect((await life(id)).entries).toEqual([{ ...entry, amountMinor: 2500 }]);
  await expect(upkeep(id, '5')).rejects.toMatchObject(refusal('errors.dateInFuture', { field: 'date' }));
});

test.each([
  ['7:20', 26400],
  ['0.125 h', 450],
])('earlier hours of “%s” keep their exact value when another field changes', async (earlierHours, earlierUseSec) => {
  const id = await add({ earlierHours });
  await edit(id, { name: 'Tandem' });
  expect(await life(id)).toMatchObject({ name: 'Tandem', earlierUseSec });
});

import { blankItem } from '../../src/domain/itemDraft';
import * as items from '../../src/services/items';
import { itemForms } from '../support/itemForms';
import { TODAY, at, createLedger, dumpTables, refusal } from '../support/ledger';

let ledger;
let env;
beforeEach(async () => {
  ledger = await createLedger();
  env = ledger.env;
});

const { add, edit, retire, upkeep } = itemForms(() => env);
const life = (id) => items.loadItemLife(env, id);

test.each([
  ['name', ' ', 'errors.nameRequired'],
  ['price', '12.345.6', 'errors.amountInvalid'],
  ['price', '-5', 'errors.amountNegative'],
  ['purchasedOn', '2026-06-11', 'errors.dateInFuture'],
  ['lifespan', '0', 'item.errors.lifespan'],
  ['lifespan', 'long', 'item.errors.lifespan'],
  ['earlierHours', '-3', 'item.errors.earlierHours'],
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
  const fields = { price: '1.234,5', lifespan: '18', lifespanUnit: 'months', earlierHours: '7,25', note: 'a\nb' };
  const id = await add({ ...fields, purchasedOn: TODAY, photos: [photo('p')], receipts: [photo('r')] }, ',');
  await retire(id, { retireReason: 'lost', resale: '0' });
  const before = dumpTables(ledger.handle);
  Object.assign(ledger.time, { nowSec: at('01:00'), zone: 'America/Los_Angeles' });
  await edit(id, {});
  expect(dumpTables(ledger.handle)).toEqual(before);
  expect(await life(id)).toMatchObject({ priceMinor: 123450, photos: [photo('p')], receipts: [photo('r')] });
});

test('a new currency keeps the typed price and resale, and leaves upkeep in its own', async () => {
  const id = await add({ price: '699' });
  await upkeep(id, '20');
  await retire(id, { resale: '150.50' });
  await expect(edit(id, { currency: 'JPY' })).rejects.toMatchObject(refusal('errors.amountWhole', { field: 'resale' }));
  await edit(id, { currency: 'KWD' });
  expect(await life(id)).toMatchObject({ priceMinor: 699000, resaleMinor: 150500, upkeep: { EUR: 2000 } });
});

test('nonsense in a link leaves the fields empty', () => {
  const link = { priceMinor: '-1e3', currency: 'XYZ', purchasedOn: '2026-02-30' };
  expect(blankItem(link, 'EUR')).toMatchObject({ priceMinor: null, currency: 'EUR', purchasedOn: null });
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

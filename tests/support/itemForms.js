import { blankItem, itemToDraft } from '../../src/domain/itemDraft';
import * as items from '../../src/services/items';
import { TODAY } from './ledger';

/** Submits the item forms, with `fields` as typed, to the ledger whose environment `currentEnv()` returns. */
export function itemForms(currentEnv) {
  const add = async (fields, mark = '.') =>
    (await items.saveItem(currentEnv(), { ...itemToDraft(blankItem({ name: 'Bike' }, 'EUR'), mark), ...fields }, mark))
      .id;
  const edit = async (id, fields) =>
    items.saveItem(currentEnv(), { ...itemToDraft(await items.loadItem(currentEnv(), id), '.'), ...fields }, '.');
  const retire = (id, fields) =>
    items.retireItem(currentEnv(), id, { retiredOn: TODAY, retireReason: null, resale: '', ...fields }, '.');
  const upkeep = (itemId, amount, fields) =>
    items.saveUpkeep(
      currentEnv(),
      { itemId, amount, currency: 'EUR', direction: 'expense', label: '', date: TODAY, ...fields },
      '.',
    );
  return { add, edit, retire, upkeep };
}

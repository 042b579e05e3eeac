import { listConcerns } from '../../src/domain/itemAttention';
import { blankItem, itemToDraft } from '../../src/domain/itemDraft';
import { itemFigures } from '../../src/domain/itemFigures';
import { momentOf, presentAt } from '../../src/services/environment';
import * as items from '../../src/services/items';
import { tallyUse } from '../../src/services/itemUse';
import { savePlan } from '../../src/services/upkeepPlans';
import { TODAY } from './ledger';

/** Submits the item forms, with `fields` as typed, and reads the screens' figures, in the ledger `currentLedger()`. */
export function itemForms(currentLedger) {
  const env = () => currentLedger().env;
  const present = () => presentAt(momentOf(env()));
  const life = (id) => items.loadItemLife(env(), id);
  const rows = async (counted = { hours: true, uses: true }) =>
    (await items.loadItemCards(env(), counted)).map((item) => ({ item, figures: itemFigures(item, present()) }));
  const blank = (mark) => itemToDraft(blankItem({ name: 'Bike' }, 'EUR'), mark);
  const entry = { currency: 'EUR', direction: 'expense', label: '', date: TODAY };
  return {
    present,
    life,
    rows,
    add: async (fields, { mark = '.', ...options } = {}) =>
      (await items.saveItem(env(), { ...blank(mark), ...fields }, mark, options)).id,
    edit: async (id, fields, options) =>
      items.saveItem(env(), { ...itemToDraft(await items.loadItem(env(), id), '.'), ...fields }, '.', options),
    retire: (id, fields, options) =>
      items.retireItem(env(), id, { retiredOn: TODAY, retireReason: null, resale: '', ...fields }, '.', options),
    upkeep: (itemId, amount, fields, options) =>
      items.saveUpkeep(env(), { itemId, amount, ...entry, ...fields }, '.', options),
    plan: async (itemId, fields) =>
      (await savePlan(env(), { itemId, label: 'Chain oil', every: '20', unit: 'hours', doneOn: TODAY, ...fields }, '.'))
        .id,
    tally: (itemId, date, change) => tallyUse(env(), { itemId, date, change }),
    use: (refId, start, end, { category = 'Exercise', ...fields } = {}) =>
      currentLedger().addBlock(category, start, end, { links: [{ kind: 'item', refId }], ...fields }),
    /** The page's figures, checked to be the list's too. */
    async figures(id) {
      const onPage = itemFigures(await life(id), present());
      expect((await rows()).find((row) => row.item.id === id).figures).toEqual(onPage);
      return onPage;
    },
    /** What needs attention, as `Bike warranty`. */
    concerns: async () => listConcerns(await rows({}), present()).map(({ item, reason }) => `${item.name} ${reason}`),
  };
}

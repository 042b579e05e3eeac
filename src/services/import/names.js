// Finding, and making where they are missing, the records that imported blocks name.
import { selectCategories } from '../../db/categories';
import { selectItemNames } from '../../db/imports';
import { insertRecords, selectRecords } from '../../db/rows';
import { planCategories } from '../../domain/import/categories';
import { nameColumns, nameKey } from '../../domain/text';
import { insertMissingNames } from '../linkChoices';

/** Resolves to the id of each wanted category, by its key. */
export async function insertCategories(sql, moment, wanted, options) {
  const { byKey, added } = planCategories(wanted, await selectCategories(sql), options);
  const rows = added.map((category) => {
    const { name, color, parent, isArchived } = Object.assign(category, { id: moment.newId() });
    return { id: category.id, ...nameColumns(name), color, parentId: parent?.id ?? null, isArchived };
  });
  await insertRecords(sql, 'categories', rows);
  return new Map([...byKey].map(([key, { id }]) => [key, id]));
}

/** Resolves to `idOf(link, dateOf)`. Of the items that share a name, it gives the last one bought by `dateOf()`. */
export async function insertLinkedNames(sql, moment, links, pace) {
  const itemsByKey = new Map();
  for (const item of await selectItemNames(sql)) {
    const key = `item:${item.nameKey}`;
    itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
  }
  const ids = new Map();
  for (const link of links.filter(({ key }) => !itemsByKey.has(key))) {
    const [{ refId }] = await insertMissingNames(sql, moment, [link]);
    ids.set(link.key, refId);
    await pace();
  }
  return function idOf({ key }, dateOf) {
    const items = itemsByKey.get(key);
    if (!items) return ids.get(key);
    const bought = items.length > 1 ? items.filter(({ purchasedOn }) => (purchasedOn ?? '') <= dateOf()) : items;
    return (bought.at(-1) ?? items[0]).id;
  };
}

/** Resolves to `idOf(metric)`, which defines one that is new. */
export async function findMetrics(sql, moment) {
  const byKey = new Map((await selectRecords(sql, 'metric_defs')).map((metric) => [metric.nameKey, metric]));
  return async function idOf({ name, unit, type }) {
    const key = nameKey(name);
    if (!byKey.has(key)) {
      byKey.set(key, { id: moment.newId(), name, nameKey: key, unit, type, aggregate: 'sum' });
      await insertRecords(sql, 'metric_defs', [byKey.get(key)]);
    }
    return byKey.get(key).id;
  };
}

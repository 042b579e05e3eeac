import { nameKey } from '../../src/domain/text';

/** Adds one of each thing that a block can refer to. `everything()` gives a block's fields with every kind of detail. */
export async function addReferences(ledger) {
  const sam = await ledger.addNamed('person', 'Sam');
  const office = await ledger.addNamed('place', 'Office');
  const bike = await ledger.addNamed('item', 'Bike');
  const tag = await ledger.addNamed('tag', 'work');
  const todoId = await ledger.addRow('todos', { title: 'Write the report' });
  const metric = { name: 'Distance', nameKey: nameKey('Distance'), type: 'number', aggregate: 'sum' };
  const metricId = await ledger.addRow('metric_defs', metric);
  const everything = (fields) => ({
    note: '=1+1, "a" <b> & 图\u0014\n😀',
    emotion: 0,
    todoId,
    links: [sam, office, bike, tag],
    entries: [{ amountMinor: 1250 }, { amountMinor: 12000, label: 'Repair', itemId: bike.refId }],
    photos: [{ path: `photos/${ledger.env.newId()}.jpg` }],
    metrics: [{ metricId, value: 123456789.123456 }],
    ...fields,
  });
  return { sam, office, bike, tag, todoId, metricId, everything };
}

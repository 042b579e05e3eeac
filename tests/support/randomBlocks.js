import { insertBlocks } from '../../src/db/changes';
import { makeBlock } from '../../src/domain/block';
import { DAY_SEC, addDays } from '../../src/domain/dates';
import { dateAt } from '../../src/domain/zones';
import { saveCategory } from '../../src/services/categories';
import { saveTagPath } from '../../src/services/directory';
import { momentOf } from '../../src/services/environment';
import { ZONE, at, createLedger } from './ledger';

export const FIRST_DATE = '2025-10-20';
export const LABELS = ['', 'Groceries', 'groceries ', 'Tea'];

/** A ledger of `count` blocks with every kind of detail, from just before the clocks go back. The last is live. */
export async function createRandomLedger(chance, count) {
  const ledger = await createLedger();
  const { env, category } = ledger;
  const calls = await saveCategory(env, { name: 'Calls', parentId: category.Work });
  const categoryIds = [category.Work, calls.id, category.Dinner, category.Sleep];
  const links = [];
  for (const [kind, name] of [
    ['person', 'Sam'],
    ['person', 'Mia'],
    ['place', 'Łódź'],
    ['item', 'Teapot'],
  ])
    links.push(await ledger.addNamed(kind, name));
  const itemId = links.at(-1).refId;
  for (const path of ['work', 'work/a', 'work/b', 'workout'])
    links.push({ kind: 'tag', refId: (await saveTagPath(env, path)).id });
  const todoId = await ledger.addRow('todos', { title: 'Call Sam' });

  const entryOn = (date) => ({
    id: env.newId(),
    amountMinor: chance.between(0, 5000),
    currency: chance.pick(['EUR', 'JPY']),
    direction: chance.pick(['expense', 'expense', 'income']),
    label: chance.pick(LABELS),
    date: addDays(date, chance.pick([0, 0, 1, -3])),
    itemId: chance.pick([null, null, itemId]),
  });
  const blocks = [];
  let endSec = at(`${FIRST_DATE} 08:00`);
  for (let index = 0; index < count; index++) {
    const startSec = endSec + chance.pick([0, 0, 5000]);
    endSec = startSec + chance.between(1, DAY_SEC / 2);
    const some = (probability, make) => [0, 1].filter(() => chance.happens(probability)).map(make);
    blocks.push(
      makeBlock(momentOf(env), {
        startSec,
        endSec: index === count - 1 ? null : endSec,
        zone: chance.pick([ZONE, 'Asia/Tokyo']),
        updatedSec: startSec,
        categoryId: chance.pick(categoryIds),
        note: chance.pick(['', '', 'Tea with Mia', 'smørrebrød']),
        emotion: chance.pick([null, 0, 2]),
        todoId: chance.pick([null, null, todoId]),
        links: links.filter(() => chance.happens(0.3)),
        entries: some(0.3, () => entryOn(dateAt(startSec, ZONE))),
        photos: some(0.1, () => ({ id: env.newId(), path: 'photos/a.jpg', width: 4, height: 3, takenSec: null })),
      }),
    );
  }
  await env.db.write((sql) => insertBlocks(sql, blocks));
  for (const days of [1, 5, 9]) await ledger.addRow('money_entries', { ...entryOn(addDays(FIRST_DATE, days)), itemId });
  ledger.time.nowSec = endSec;
  return { ...ledger, categoryIds, links };
}

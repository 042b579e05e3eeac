import { HOUR_SEC, addDays } from '../../src/domain/dates';
import { loadBlockPage } from '../../src/services/blockList';
import { loadNamePage } from '../../src/services/directory';
import { loadPattern } from '../../src/services/usage';
import { at, createLedger } from '../support/ledger';

test('hours by month cut a block at local midnight and count the live one up to now', async () => {
  const ledger = await createLedger();
  const links = [await ledger.addNamed('person', 'Sam')];
  await ledger.addBlock('Friends', '2026-04-30 23:00', '2026-05-01 02:00', { links });
  await ledger.addBlock('Work', '09:00', '10:00');
  await ledger.addBlock('Friends', '14:00', null, { links });
  const { months } = await loadPattern(ledger.env, { kind: 'person', id: links[0].refId });
  expect(months[0].month).toBe('2025-07-01');
  expect(months.map(({ seconds }) => seconds / HOUR_SEC)).toEqual([...Array(9).fill(0), 1, 2, 4]);
});

test('a pattern pages back from the last block, whose end at midnight counts for the day before', async () => {
  const ledger = await createLedger();
  const scope = { kind: 'category', id: ledger.category.Sleep };
  expect(await loadPattern(ledger.env, scope)).toEqual({ months: [] });
  await ledger.addBlock('Sleep', '2024-10-27 01:00', '2024-10-27 03:00', { emotion: 1 });
  await ledger.addBlock('Sleep', '2025-12-31 23:00', '2026-01-01 00:00');
  const [latest, earlier] = [await loadPattern(ledger.env, scope), await loadPattern(ledger.env, scope, 1)];
  expect([latest.months.at(-1).month, latest.hasEarlier, latest.emotion]).toEqual(['2025-12-01', true, null]);
  expect(earlier).toMatchObject({ hasEarlier: false, emotion: { mean: 1, blocks: 1 } });
  // The clocks went back, so two o’clock came twice.
  expect(earlier.hours.slice(0, 4).map((seconds) => seconds / HOUR_SEC)).toEqual([0, 1, 2, 0]);
});

test('people by when they were last seen come each once, over pages, with the unseen last', async () => {
  const ledger = await createLedger();
  const names = Array.from({ length: 50 }, (_, index) => `Person ${index + 10}`);
  const links = await Promise.all(names.map((name) => ledger.addNamed('person', name)));
  const seen = [];
  for (let day = 0; day < 11; day++) {
    const date = addDays('2026-01-01', day);
    await ledger.addBlock('Friends', `${date} 12:00`, `${date} 13:00`, { links: links.slice(day * 3, day * 3 + 3) });
    seen.unshift(...names.slice(day * 3, day * 3 + 3));
  }
  async function listed(cursor) {
    const { rows, next } = await loadNamePage(ledger.env, 'person', 'seen', cursor);
    return [...rows.map((row) => row.name), ...(next ? await listed(next) : [])];
  }
  expect(await listed(null)).toEqual([...seen, ...names.slice(33)]);
});

test('pages of blocks hold each match once, newest first', async () => {
  const ledger = await createLedger();
  const [a, b] = [await ledger.addNamed('tag', 'a'), await ledger.addNamed('tag', 'b')];
  const blocks = [];
  for (let day = 0; day < 100; day++) {
    const [start, end] = [day, day + 1].map((days) => `${addDays('2026-01-01', days)} 12:00`);
    const links = [[a], [b], [a, b], []][day % 4];
    blocks.unshift(await ledger.addBlock(day % 2 ? 'Work' : 'Rest', start, end, { links }));
  }
  async function listed(filter, cursor = null) {
    const page = await loadBlockPage(ledger.env, filter, cursor);
    return [...page.blocks, ...(page.next === null ? [] : await listed(filter, page.next))];
  }

  expect(await listed({ refIds: [a.refId, b.refId] })).toEqual(blocks.filter(({ links }) => links.length));
  const span = { startSec: at('2026-01-03 00:00'), endSec: at('2026-03-20 00:00') };
  expect(await listed({ categoryIds: [ledger.category.Work], first: '2026-01-03', last: '2026-03-19' })).toEqual(
    blocks.filter(
      (block) =>
        block.categoryId === ledger.category.Work && block.endSec > span.startSec && block.startSec < span.endSec,
    ),
  );
});

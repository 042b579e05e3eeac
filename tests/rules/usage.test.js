import { HOUR_SEC, addDays } from '../../src/domain/dates';
import { loadBlockPage } from '../../src/services/blockList';
import { loadUseByMonth } from '../../src/services/usage';
import { at, createLedger } from '../support/ledger';

test('hours by month cut a block at local midnight and count the live one up to now', async () => {
  const ledger = await createLedger();
  const links = [await ledger.addNamed('person', 'Sam')];
  await ledger.addBlock('Friends', '2026-04-30 23:00', '2026-05-01 02:00', { links });
  await ledger.addBlock('Work', '09:00', '10:00');
  await ledger.addBlock('Friends', '14:00', null, { links });
  const months = await loadUseByMonth(ledger.env, links[0].refId, '2026-06-01');
  expect(months[0].month).toBe('2025-07-01');
  expect(months.map(({ seconds }) => seconds / HOUR_SEC)).toEqual([...Array(9).fill(0), 1, 2, 4]);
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

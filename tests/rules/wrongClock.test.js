import { periodAround } from '../../src/domain/periods';
import { budgetProgress } from '../../src/domain/budgets';
import { segmentDay, summariseDay } from '../../src/domain/day';
import { REPAIR_REACH_BLOCKS } from '../../src/domain/edits/clockRepair';
import { usageSoFar } from '../../src/domain/usage';
import { loadBudgets } from '../../src/services/budgets';
import { loadListing } from '../../src/services/directory';
import { undoSteps } from '../../src/services/history';
import { loadItemCards, loadItemLife } from '../../src/services/items';
import { repairClock, startBlock } from '../../src/services/ledgerEdits';
import { loadCoverage, loadDay } from '../../src/services/ledgerReads';
import { loadReview } from '../../src/services/review';
import { formatIn } from '../support/format';
import { TODAY, at, createLedger, dumpTables, refusal } from '../support/ledger';
import { addReferences } from '../support/ledgerDetails';

const NEXT_YEAR = '2027-06-10';

/** A ledger whose blocks run from each edge to the next. It is 18:00. `fieldsOf(index)` gives their details. */
async function addBlocks(ledger, edges, fieldsOf = () => ({})) {
  for (const [index, start] of edges.slice(0, -1).entries()) {
    await ledger.addBlock(index % 2 ? 'Rest' : 'Work', start, edges[index + 1], fieldsOf(index));
  }
  return ledger;
}

const edgesOf = (blocks) => [...blocks.map((block) => block.startSec), blocks.at(-1).endSec];
const yearAhead = (...times) => times.map((time) => `${NEXT_YEAR} ${time}`);

// prettier-ignore
test.each([
  ['a year', ['09:00', ...yearAhead('10:00', '11:00', '12:00'), null], ['09:00', '10:00', '11:00', '12:00', null]],
  ['a year, and stopped', ['09:00', ...yearAhead('10:00', '11:00')], ['09:00', '10:00', '11:00']],
  ['a year and some hours', ['17:00', ...yearAhead('21:10', '21:30'), null], ['17:00', '17:10', '17:30', null]],
  ['a day', ['09:00', '2026-06-11 10:00', '2026-06-11 17:00', null], ['09:00', '10:00', '17:00', null]],
  ['an hour', ['09:00', '18:20', '18:50', null], ['09:00', '17:20', '17:50', null]],
  ['minutes', ['09:00', '18:02', '18:05', null], ['09:00', '17:57', '18:00', null]],
  ['minutes, with no room before', ['09:00', '17:58', '18:03', '18:05', null], ['09:00', '17:53', '17:58', '18:00', null]],
  ['minutes, at a Stop', ['09:00', '18:05'], ['09:00', '18:00']],
  ['a year, from the first block on', [...yearAhead('10:00', '11:00'), null], ['10:00', '11:00', null]],
])('one repair mends a clock that was ahead by %s', async (_, edges, expected) => {
  const ledger = await addBlocks(await createLedger(), edges);
  const { env, handle, category } = ledger;
  const before = dumpTables(handle);
  await expect(startBlock(env, { categoryId: category.Lunch })).rejects.toMatchObject(
    refusal('ledger.errors.clockBehind'),
  );

  const step = await repairClock(env);
  expect(edgesOf(await ledger.blocks())).toEqual(expected.map((time) => time && at(time)));
  await expect(repairClock(env)).rejects.toMatchObject(refusal('ledger.repair.nothingAhead'));
  await startBlock(env, { categoryId: category.Lunch });
  await undoSteps(env, step.stepId);
  expect(dumpTables(handle)).toEqual(before);
});

test('the repair takes money dates and links along', async () => {
  const ledger = await createLedger();
  const sam = await ledger.addNamed('person', 'Sam');
  const dates = [['2026-06-08', NEXT_YEAR], ['2027-06-09'], [NEXT_YEAR]];
  await addBlocks(ledger, ['2026-06-08 09:00', '2027-06-09 20:00', ...yearAhead('12:00'), null], (index) => ({
    links: [sam],
    entries: dates[index].map((date) => ({ amountMinor: 100, date })),
  }));
  await repairClock(ledger.env);
  const blocks = await ledger.blocks();
  expect(blocks.map(({ entries }) => entries.map(({ date }) => date))).toEqual([
    ['2026-06-08', TODAY],
    ['2026-06-09'],
    [TODAY],
  ]);
  expect(blocks.map(({ links }) => links)).toEqual([[sam], [sam], [sam]]);
});

test('the repair gives the times that it showed, however long the keeper thinks', async () => {
  const ledger = await addBlocks(await createLedger({ now: '18:02' }), ['09:00', '18:05', null]);
  await repairClock(ledger.env, at('18:00'));
  expect(await ledger.outline()).toEqual(['Work 09:00-18:00', 'Rest 18:00-live']);
});

test('with a whole history ahead, it is the clock that is wrong now', async () => {
  const ledger = await createLedger();
  for (let count = 0; count < REPAIR_REACH_BLOCKS; count++) {
    const startSec = at('19:00') + count * 60;
    await ledger.addBlock('Work', '19:00', null, { startSec, endSec: startSec + 60 });
  }
  await expect(repairClock(ledger.env)).rejects.toMatchObject(refusal('ledger.repair.tooMany'));
});

test('the refusal names the year', async () => {
  const { env, category } = await addBlocks(await createLedger(), [...yearAhead('10:00'), null]);
  const error = await startBlock(env, { categoryId: category.Lunch }).catch((thrown) => thrown);
  expect(formatIn().error(error)).toContain('10 Jun 2027 10:00');
});

test('before the repair, no total counts time that has not come', async () => {
  const ledger = await createLedger();
  const { env, time } = ledger;
  const { sam, office, bike, tag, everything } = await addReferences(ledger);
  await addBlocks(ledger, ['09:00', '20:00', ...yearAhead('10:00', '11:00'), null], () => everything());
  await ledger.addRow('budgets', { name: 'All', kind: 'time', scopeType: 'all', period: 'year', limitValue: 60 });
  const used = ({ usage }) => usageSoFar(usage, time.nowSec).seconds;
  const review = await loadReview(env, periodAround(TODAY, 'year'));
  const totals = {
    day: summariseDay(segmentDay(await loadDay(env, TODAY), time.nowSec), time.nowSec).recordedSec,
    review: review.recordedSec,
    ...Object.fromEntries(Object.entries(review.rankings).map(([kind, [first]]) => [`top ${kind}`, first.seconds])),
    budget: budgetProgress((await loadBudgets(env))[0], time.nowSec).used,
    person: used(await loadListing(env, 'person', sam.refId)),
    place: used(await loadListing(env, 'place', office.refId)),
    tag: used(await loadListing(env, 'tag', tag.refId)),
    item: used(await loadItemLife(env, bike.refId)),
    itemCard: used((await loadItemCards(env, { hours: true }))[0]),
  };
  expect(Object.entries(totals).filter(([, seconds]) => seconds !== 9 * 3600)).toEqual([]);
  expect(await loadCoverage(env, TODAY, '2026-06-11')).toEqual({ [TODAY]: 0.5, '2026-06-11': 0 });
  expect(await loadReview(env, periodAround(NEXT_YEAR, 'year'))).toMatchObject({ recordedSec: 0, unrecordedSec: 0 });
});

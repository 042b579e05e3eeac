import fc from 'fast-check';
import { segmentDay, segmentLength, summariseDay, withCrowds } from '../../src/domain/day';
import { lengthSoFar } from '../../src/domain/spans';
import { timeAt } from '../../src/domain/zones';
import { loadExtent } from '../../src/services/export/extent';
import { startBlock, stopBlock } from '../../src/services/ledgerEdits';
import { loadCoverage, loadDay } from '../../src/services/ledgerReads';
import { loadPresent } from '../../src/services/present';
import { TODAY, at, createLedger } from '../support/ledger';
import { addReferences } from '../support/ledgerDetails';

async function selectWholeDay({ env, time }, date = TODAY) {
  const segments = segmentDay(await loadDay(env, date), time.nowSec);
  const clock = (sec) => timeAt(sec, time.zone);
  const outline = segments.map(
    (part) => `${part.block ? 'block' : 'gap'} ${clock(part.startSec)}-${clock(part.endSec)}`,
  );
  return { segments, outline, ...summariseDay(segments, time.nowSec) };
}

test('ninety blocks of 40 seconds total an hour, and the rest of the day is unrecorded', async () => {
  const ledger = await createLedger({ now: '2026-06-09 09:00' });
  for (let count = 0; count < 90; count++) {
    await startBlock(ledger.env, { categoryId: ledger.category.Work });
    ledger.time.nowSec += 40;
  }
  await stopBlock(ledger.env);
  ledger.setNow('18:00');
  expect(await selectWholeDay(ledger, '2026-06-09')).toMatchObject({ recordedSec: 3600, unrecordedSec: 23 * 3600 });
});

test('touching blocks leave no gap, and what is after now is not unrecorded', async () => {
  const ledger = await createLedger();
  await ledger.addBlock('Work', '09:00', '10:15');
  await ledger.addBlock('Reading', '10:15', '12:00');
  expect((await selectWholeDay(ledger)).outline).toEqual([
    'gap 00:00-09:00',
    'block 09:00-10:15',
    'block 10:15-12:00',
    'gap 12:00-18:00',
  ]);
  expect((await selectWholeDay(ledger, '2026-06-11')).segments).toEqual([]);
});

test.each([
  ['2025-10-25', '2025-10-26', 8, 25],
  ['2026-03-28', '2026-03-29', 6, 23],
  ['2026-06-08', '2026-06-09', 7, 24],
])('sleep from %s 23:00 to 07:00 shows on both days: 1 h, and on %s %i h of %i', async (eve, date, slept, hours) => {
  const ledger = await createLedger();
  await ledger.addBlock('Sleep', `${eve} 23:00`, `${date} 07:00`);
  const late = await ledger.addBlock('Reading', `${date} 23:00`, `${date} 23:20`);
  const [evening, day] = [await selectWholeDay(ledger, eve), await selectWholeDay(ledger, date)];
  expect(evening.recordedSec).toBe(3600);
  expect(evening.segments.at(-1)).toMatchObject({ fromEarlierDay: false, intoLaterDay: true });
  expect(day.segments[0]).toMatchObject({ fromEarlierDay: true, intoLaterDay: false });
  expect(segmentLength(day.segments[0])).toBe(slept * 3600);
  expect(day.segments.at(-2).block.id).toBe(late.id);
  expect(day.recordedSec + day.unrecordedSec).toBe(hours * 3600);
});

test('a block that ends or starts at midnight is on one day only', async () => {
  const ledger = await createLedger();
  await ledger.addBlock('Reading', '2026-06-08 23:00', '2026-06-09 00:00');
  await ledger.addBlock('Sleep', '00:00', '07:00');
  expect((await loadDay(ledger.env, '2026-06-09')).blocks).toEqual([]);
});

test('a live block fills the days that it has crossed, grows on today alone, and is on no later day', async () => {
  const ledger = await createLedger();
  await ledger.addBlock('Work', '2026-06-08 09:00', null);
  const [crossed, today] = [await selectWholeDay(ledger, '2026-06-09'), await selectWholeDay(ledger)];
  expect(crossed).toMatchObject({ recordedSec: 86400, segments: [{ isGrowing: false, intoLaterDay: true }] });
  expect(today).toMatchObject({ recordedSec: 18 * 3600, segments: [{ isGrowing: true }], gaps: [] });
  expect((await selectWholeDay(ledger, '2026-06-11')).segments).toEqual([]);
});

test('the first minute after Stop is unrecorded, but not yet counted as a gap', async () => {
  const ledger = await createLedger({ now: '18:00:59' });
  await ledger.addBlock('Work', '00:00', '18:00');
  expect(await selectWholeDay(ledger)).toMatchObject({ unrecordedSec: 59, gaps: [] });
  ledger.setNow('18:01');
  expect((await selectWholeDay(ledger)).gaps).toHaveLength(1);
});

test('after a change of zone days are cut anew, and each block keeps the zone it was recorded in', async () => {
  const ledger = await createLedger();
  await ledger.addBlock('Dinner', '2026-06-08 19:00', '2026-06-08 20:00');
  ledger.time.zone = 'Asia/Tokyo';
  await startBlock(ledger.env, { categoryId: ledger.category.Sleep });
  expect((await selectWholeDay(ledger, '2026-06-08')).recordedSec).toBe(0);
  expect((await selectWholeDay(ledger, '2026-06-09')).outline[1]).toBe('block 02:00-03:00');
  expect(await loadExtent(ledger.env)).toMatchObject({ first: '2026-06-09' });
  expect((await ledger.blocks()).map((block) => block.zone)).toEqual(['Europe/Berlin', 'Asia/Tokyo']);
});

test('with the clock behind the live block’s start, its time is 0 and no span is negative', async () => {
  const ledger = await createLedger({ now: '09:00' });
  await ledger.addBlock('Work', '10:00', null);
  expect(lengthSoFar((await loadPresent(ledger.env)).live, at('09:00'))).toBe(0);
  expect(await selectWholeDay(ledger)).toMatchObject({
    recordedSec: 0,
    outline: ['gap 00:00-09:00', 'block 10:00-10:00'],
  });
});

test('the calendar measures past days against their length and today against the part that has passed', async () => {
  const ledger = await createLedger({ now: '12:00' });
  await ledger.addBlock('Work', '2026-06-07 18:00', '2026-06-09 12:00');
  await ledger.addBlock('Work', '09:00', null);
  expect(Object.values(await loadCoverage(ledger.env, '2026-06-06', '2026-06-11'))).toEqual([0, 0.25, 1, 0.5, 0.25, 0]);
});

test('a day’s blocks come back whole, with the names that they refer to', async () => {
  const ledger = await createLedger();
  const { everything } = await addReferences(ledger);
  const block = await ledger.addBlock('Work', '09:00', '10:00', everything());
  const { blocks, names } = await loadDay(ledger.env, TODAY);
  expect(blocks).toEqual([block]);
  expect(Object.values(names).sort()).toEqual(['Bike', 'Office', 'Sam', 'Write the report', 'work']);
});

test('gathering slivers keeps every segment in its order, and leaves longer ones alone', () => {
  const lengths = fc.array(
    fc.oneof({ weight: 12, arbitrary: fc.integer({ min: 1, max: 359 }) }, fc.integer({ min: 360, max: 7200 })),
    { size: 'large' },
  );
  const keepsAll = (seconds) => {
    let sec = 0;
    const segments = seconds.map((length) => ({ startSec: sec, endSec: (sec += length), block: {} }));
    const pieces = withCrowds(segments, { sliverSec: 360, crowdSec: 3600 });
    expect(pieces.flatMap((piece) => piece.crowd ?? piece)).toEqual(segments);
    for (const { startSec, endSec, crowd } of pieces.filter((piece) => piece.crowd)) {
      expect([startSec, endSec]).toEqual([crowd[0].startSec, crowd.at(-1).endSec]);
      expect(endSec - startSec).toBeLessThanOrEqual(3600);
      expect(endSec - startSec).toBeGreaterThanOrEqual(900);
      expect(crowd.length).toBeGreaterThanOrEqual(8);
      expect(Math.max(...crowd.map(segmentLength))).toBeLessThan(360);
    }
  };
  fc.assert(fc.property(lengths, keepsAll), { seed: 7, numRuns: 60 });
});

import { canPullBack, isSlip } from '../../src/domain/edits/live';
import { redoSteps, undoSteps } from '../../src/services/history';
import * as edits from '../../src/services/ledgerEdits';
import { at, createLedger, dumpTables, refusal } from '../support/ledger';

/*
 * A ledger is written as `Work 09:00-10:15, Reading 10:15-live`, and now is 18:00. An edit is a function of
 * `{ env, ids, Rest }`: the blocks' ids in time order, and the id of the category that new blocks get.
 */
async function ledgerOf(outline) {
  const ledger = await createLedger();
  const ids = [];
  for (const entry of outline.split(', ').filter(Boolean)) {
    const [name, start, end] = entry.split(/[ -]/);
    ids.push((await ledger.addBlock(name, start, end === 'live' ? null : end)).id);
  }
  return { ...ledger, ids, Rest: ledger.category.Rest };
}

const instant = (time) => (typeof time === 'string' ? at(time) : time);
const span = (from, to) => ({ startSec: instant(from), endSec: instant(to) });
const start = (time) => (it) => edits.startBlock(it.env, { categoryId: it.Rest, atSec: instant(time) });
const stop = (time) => (it) => edits.stopBlock(it.env, { atSec: instant(time) });
const split = (time) => (it) => edits.splitBlock(it.env, { blockId: it.ids[0], atSec: instant(time) });
const insert = (from, to) => (it) =>
  edits.insertIntoBlock(it.env, { blockId: it.ids[0], categoryId: it.Rest, ...span(from, to) });
const move = (time) => (it) => edits.moveBoundary(it.env, { blockIds: it.ids, atSec: instant(time) });
const merge = (it) => edits.mergeBlocks(it.env, { blockIds: [...it.ids].reverse() });
const remove = (it) => edits.deleteBlock(it.env, { blockId: it.ids[0] ?? 'gone' });
const drop = (index) => (it) => edits.dropSlip(it.env, { blockId: it.ids[index] });
const fill = (slot, from, to, keepRunning) => (it) =>
  edits.backfillSlot(it.env, { slotSec: at(slot), categoryId: it.Rest, keepRunning, ...span(from, to) });
const extend = (side, from, to, keepRunning) => (it) =>
  edits.extendOverSlot(it.env, { slotSec: at(from), side, keepRunning, ...span(from, to) });

const WORK = 'Work 09:00-12:00';
const LIVE = 'Work 09:00-live';
const PAIR = 'Work 09:00-10:15, Reading 10:15-12:00';
const LIVE_PAIR = 'Work 09:00-10:15, Reading 10:15-live';
const GAP = 'Work 09:00-12:00, Work 13:00-14:00';
const around = (middle) => `Work 09:00-12:00, ${middle}, Work 13:00-14:00`;

// prettier-ignore
test.each([
  ['start in an empty ledger', '', start(), 'Rest 18:00-live'],
  ['start ends the live block at the same instant', LIVE, start(), 'Work 09:00-18:00, Rest 18:00-live'],
  ['start in the live block’s first second changes its category', 'Work 18:00-live', start(), 'Rest 18:00-live'],
  ['start with no live block leaves the gap', WORK, start(), `${WORK}, Rest 18:00-live`],
  ['started earlier', LIVE, start('17:45'), 'Work 09:00-17:45, Rest 17:45-live'],
  ['started before the live block', LIVE_PAIR, start('10:00'), 'Work 09:00-10:00, Rest 10:00-live'],
  ['started before every block', LIVE_PAIR, start('08:00'), 'Rest 08:00-live'],
  ['started earlier, after a tap on the same category', 'Work 09:00-10:20, Rest 10:20-live', start('10:00'), 'Work 09:00-10:00, Rest 10:00-live'],
  ['started in the minute of the last end', 'Work 09:00-12:00:27', start('12:00'), `${WORK}, Rest 12:00-live`],
  ['started inside the last block', WORK, start('11:00'), 'Work 09:00-11:00, Rest 11:00-live'],
  ['a slip gives its time to the next block', 'Work 09:00-10:00, Lunch 10:00-10:00:59, Rest 10:00:59-live', drop(1), 'Work 09:00-10:00, Rest 10:00-live'],
  ['a start is pulled back', `${WORK}, Rest 18:00-live`, extend('next', '12:00', '18:00'), `${WORK}, Rest 12:00-live`],
  ['stop', LIVE, stop(), 'Work 09:00-18:00'],
  ['stop at an earlier time', LIVE, stop('12:00'), WORK],
  ['stop in the first second leaves no empty block', 'Work 18:00-live', stop(), ''],
  ['insert', WORK, insert('10:00', '10:20'), 'Work 09:00-10:00, Rest 10:00-10:20, Work 10:20-12:00'],
  ['insert at the head', WORK, insert('09:00', '10:00'), 'Rest 09:00-10:00, Work 10:00-12:00'],
  ['insert at the tail', WORK, insert('11:00', '12:00'), 'Work 09:00-11:00, Rest 11:00-12:00'],
  ['insert up to now', LIVE, insert('17:00', '18:00'), 'Work 09:00-17:00, Rest 17:00-18:00, Work 18:00-live'],
  ['a boundary moves back', LIVE_PAIR, move('10:00'), 'Work 09:00-10:00, Reading 10:00-live'],
  ['a boundary moves on', PAIR, move('11:59'), 'Work 09:00-11:59, Reading 11:59-12:00'],
  ['a start ahead of the clock is corrected', 'Work 09:00-19:00, Rest 19:00-live', move('17:00'), 'Work 09:00-17:00, Rest 17:00-live'],
  ['backfill', GAP, fill('12:00', '12:00', '13:00'), around('Rest 12:00-13:00')],
  ['backfill of a part', GAP, fill('12:59', '12:10', '12:40'), around('Rest 12:10-12:40')],
  ['backfill is clamped to its slot', GAP, fill('12:30', '08:00', '17:00'), around('Rest 12:00-13:00')],
  ['backfill is clamped to now', WORK, fill('13:00', '13:00', '23:00'), `${WORK}, Rest 13:00-18:00`],
  ['backfill carries on past midnight', WORK, fill('08:00', '2026-06-09 23:00', '09:00'), `Rest 23:00-09:00, ${WORK}`],
  ['backfill keeps running', WORK, fill('13:00', '12:00', '18:00', true), `${WORK}, Rest 12:00-live`],
  ['backfill cannot run into a block', GAP, fill('12:00', '12:00', '13:00', true), around('Rest 12:00-13:00')],
  ['the block before is extended', GAP, extend('previous', '12:00', '15:00'), 'Work 09:00-13:00, Work 13:00-14:00'],
  ['the block after is extended', GAP, extend('next', '12:30', '13:00'), `${WORK}, Work 12:30-14:00`],
  ['the last block is resumed', WORK, extend('previous', '12:00', '18:00', true), LIVE],
  ['split', WORK, split('10:00'), 'Work 09:00-10:00, Work 10:00-12:00'],
  ['the second half of a live block stays live', LIVE, split('10:00'), 'Work 09:00-10:00, Work 10:00-live'],
  ['merge', 'Work 09:00-10:00, Work 10:00-12:00', merge, WORK],
  ['merge with the live block', 'Work 09:00-10:00, Work 10:00-live', merge, LIVE],
  ['delete', PAIR, remove, 'Reading 10:15-12:00'],
  ['delete of the live block', LIVE, remove, ''],
])('%s, and it undoes and redoes exactly', async (_, outline, edit, expected) => {
  const ledger = await ledgerOf(outline);
  const before = dumpTables(ledger.handle);
  const step = await edit(ledger);
  const after = dumpTables(ledger.handle);
  expect((await ledger.outline()).join(', ')).toBe(expected);
  await undoSteps(ledger.env, step.stepId);
  expect(dumpTables(ledger.handle)).toEqual(before);
  await redoSteps(ledger.env, step.stepId);
  expect(dumpTables(ledger.handle)).toEqual(after);
});

test.each([
  ['a start with the clock behind the live block', 'Work 19:00-live', start(), 'clockBehind'],
  ['a start with the clock behind the last block', 'Work 17:00-19:00', start(), 'clockBehind'],
  ['a stop with the clock behind', 'Work 19:00-live', stop(), 'clockBehind'],
  ['a start in the future', WORK, start('18:01'), 'future'],
  ['a drop of a whole minute', 'Work 09:00-09:01, Rest 09:01-live', drop(0), 'notTouching'],
  ['a drop with a gap after it', 'Work 09:00-09:00:30, Rest 09:01-live', drop(0), 'notTouching'],
  ['a drop of the live block', 'Work 17:59:50-live', drop(0), 'notTouching'],
  ['a stop with nothing live', WORK, stop(), 'nothingLive'],
  ['a stop in the future', LIVE, stop('18:00:01'), 'future'],
  ['a stop at the start', LIVE, stop('09:00'), 'endBeforeStart'],
  ['a split at the start', WORK, split('09:00'), 'splitOutside'],
  ['a split at the end', WORK, split('12:00'), 'splitOutside'],
  ['a split of the live block at now', LIVE, split('18:00'), 'splitOutside'],
  ['an empty insert', WORK, insert('10:00', '10:00'), 'endBeforeStart'],
  ['an insert from before the block', WORK, insert('08:59', '10:00'), 'insertOutside'],
  ['an insert into the future', LIVE, insert('17:00', '18:01'), 'insertOutside'],
  ['an insert over the whole block', WORK, insert('09:00', '12:00'), 'insertWhole'],
  ['a boundary that empties the first block', PAIR, move('09:00'), 'boundaryOutside'],
  ['a boundary that empties the second block', PAIR, move('12:00'), 'boundaryOutside'],
  ['a boundary in the future', LIVE_PAIR, move('18:01'), 'future'],
  ['a boundary across a gap', GAP, move('12:30'), 'notTouching'],
  ['a merge across a gap', GAP, merge, 'notTouching'],
  ['a merge across one second', 'Work 09:00-10:00, Work 10:00:01-11:00', merge, 'notTouching'],
  ['a merge of two categories', PAIR, merge, 'mergeCategories'],
  ['a backfill of recorded time', GAP, fill('13:00', '12:00', '14:00'), 'slotTaken'],
  ['a backfill under the live block', LIVE, fill('17:00', '17:00', '18:00'), 'slotTaken'],
  ['a backfill of another slot', GAP, fill('12:00', '15:00', '16:00'), 'outsideSlot'],
  ['a backfill that ends before it starts', GAP, fill('12:00', '12:40', '12:20'), 'endBeforeStart'],
  ['a backfill of the future', WORK, fill('17:00', '19:00', '20:00'), 'future'],
  ['an extension into the future', 'Work 19:00-20:00', extend('next', '17:00', '18:00'), 'future'],
  ['an extension of no block', WORK, extend('next', '12:00', '13:00'), 'gone'],
  ['a delete of a block that is gone', '', remove, 'gone'],
  ['a merge with a block that is gone', WORK, merge, 'gone'],
  ['a start at a time that was not understood', LIVE, start(null), 'timeInvalid'],
  ['a backfill from a time that was not understood', '', fill('08:00', null, '09:00'), 'timeInvalid'],
  ['a stop at no number', LIVE, stop(NaN), 'timeInvalid'],
  ['a backfill with no beginning', '', fill('08:00', -Infinity, '09:00'), 'timeInvalid'],
])('%s is refused with its cause, and changes nothing', async (_, outline, edit, cause) => {
  const ledger = await ledgerOf(outline);
  const before = dumpTables(ledger.handle);
  await expect(edit(ledger)).rejects.toMatchObject(refusal(expect.stringMatching(`errors.${cause}$`)));
  expect(dumpTables(ledger.handle)).toEqual(before);
});

test('a start that would replace a block with details asks first, and the live block of its category keeps its own', async () => {
  const ledger = await ledgerOf('Work 09:00-10:10');
  await ledger.addBlock('Lunch', '10:10', '10:20', { note: 'Soup' });
  const live = await ledger.addBlock('Rest', '10:20', null, { note: 'Sofa' });
  await expect(start('10:00')(ledger)).rejects.toMatchObject(refusal('ledger.errors.replacesDetails'));
  await edits.startBlock(ledger.env, { categoryId: ledger.Rest, atSec: at('10:00'), replacesDetails: true });
  expect(await ledger.blocks()).toMatchObject([
    span('09:00', '10:00'),
    { id: live.id, startSec: at('10:00'), note: 'Sofa' },
  ]);
});

test.each([
  ['2026-06-10 17:40', true],
  ['2026-06-10 06:00', true],
  ['2026-06-10 05:59', false],
  ['2025-10-17 05:00', false],
  ['2026-06-10 18:00', false],
])('whether a start at 18:00 is offered to reach back to an end at %s: %s', (end, expected) => {
  expect(canPullBack({ endSec: at(end) }, at('18:00'))).toBe(expected);
});

test.each([
  ['10:00:59', {}, true],
  ['10:01', {}, false],
  ['10:00:10', { emotion: 0 }, false],
  ['10:00:10', { note: 'Pill' }, false],
])('whether a block from 10:00 to %s with %j is a slip: %s', async (end, details, expected) => {
  expect(isSlip(await (await createLedger()).addBlock('Work', '10:00', end, details))).toBe(expected);
});

test('an instant between two seconds is stored whole', async () => {
  const ledger = await ledgerOf(WORK);
  await split(at('10:00') + 0.4)(ledger);
  expect((await ledger.blocks()).map((block) => block.endSec)).toEqual([at('10:00'), at('12:00')]);
});

test('quick switches count from their taps, however long the queue is', async () => {
  const { env, category, setNow, outline } = await ledgerOf('');
  const taps = ['Work', 'Lunch', 'Rest'].map((name, index) => {
    setNow(`18:0${index}`);
    return edits.startBlock(env, { categoryId: category[name] });
  });
  await Promise.all(taps);
  expect(await outline()).toEqual(['Work 18:00-18:01', 'Lunch 18:01-18:02', 'Rest 18:02-live']);
});

import { defaultEntryDate, endAfterStartPick, endRange, startRange, suggestedEnd } from '../../src/domain/blockTimes';
import { likeliestDate, resolvePick } from '../../src/domain/picks';
import { dateAt } from '../../src/domain/zones';
import { undoSteps } from '../../src/services/history';
import { openDraft, typedEntries } from '../support/blockDraft';
import { TODAY, ZONE, at, createLedger, dumpTables, refusal } from '../support/ledger';

const spanOf = (start, end) => ({ startSec: at(start), endSec: end && at(end) });

/** The instant that a time picked alone means, in a field that shows `shownSec`. */
function pickAlone(time, shownSec, range) {
  const shown = dateAt(shownSec, ZONE);
  const date = range ? likeliestDate({ date: shown, time, zone: ZONE, range }) : shown;
  return resolvePick({ date, time, zone: ZONE, range });
}

describe('picking', () => {
  test('an end earlier on the clock than the start is on the next day', () => {
    const span = spanOf('2026-06-08 21:21', '2026-06-08 22:00');
    expect(pickAlone('00:50', span.endSec, endRange(span)) - span.startSec).toBe(209 * 60);
  });

  test.each([
    ['2026-03-28 23:00', '2026-03-29 07:00', '23:30', '2026-03-28 23:30'],
    ['2025-10-25 23:00', '2025-10-26 07:00', '22:45', '2025-10-26 22:45'],
  ])('over a clock change, in a block from %s to %s, the end %s is %s', (start, end, time, expected) => {
    const span = spanOf(start, end);
    expect(pickAlone(time, span.endSec, endRange(span))).toBe(at(expected));
  });

  test.each([
    ['00:30', '07:00', '23:00', '2026-06-09 23:00'],
    ['2026-06-09 23:00', '07:00', '00:30', '00:30'],
    ['09:00', '10:00', '17:00', '17:00'],
    ['2026-06-09 22:00', '2026-06-09 23:00', '04:00', '2026-06-09 04:00'],
    ['01:00', '07:00', '15:00', '15:00'],
    ['09:00', null, '23:00', '23:00'],
    ['00:10', null, '23:50', '2026-06-09 23:50'],
    ['2026-06-11 09:00', null, '17:00', '17:00'],
  ])('in a block from %s to %s, the start %s is %s', (start, end, time, expected) => {
    const span = spanOf(start, end);
    const range = startRange(span, at('18:00'));
    expect(pickAlone(time, span.startSec, range)).toBe(at(expected));
  });

  test('another start date moves the end along, and a later start time leaves a stored end alone', () => {
    const span = spanOf('00:30', '07:00:27');
    const place = { zone: ZONE, storedEndSec: span.endSec };
    expect(endAfterStartPick(span, at('08:00'), place)).toBe(span.endSec);

    const startSec = at('2026-06-09 00:30');
    const moved = { startSec, endSec: endAfterStartPick(span, startSec, place) };
    expect(moved.endSec).toBe(at('2026-06-09 07:00'));
    // Save turns this minute back into the stored end.
    expect(endAfterStartPick(moved, at('2026-06-09 23:00'), place)).toBe(at('07:00'));
  });

  test('a live block is offered now as its end, unless it was forgotten', () => {
    expect(suggestedEnd(spanOf('09:00', null), at('18:00'))).toBe(at('18:00'));
    expect(suggestedEnd(spanOf('2026-06-07 09:00', null), at('18:00'))).toBe(at('2026-06-07 10:00'));
  });
});

describe('saving', () => {
  let ledger;
  beforeEach(async () => (ledger = await createLedger()));

  test('a picked minute that holds the neighbour’s edge saves on that edge', async () => {
    await ledger.addBlock('Work', '12:00', '13:00:27');
    const { base, save } = await openDraft(ledger, await ledger.addBlock('Lunch', '13:10', '14:00:41'));
    await save({ startSec: pickAlone('13:00', base.startSec) });
    expect((await ledger.blocks())[1]).toMatchObject(spanOf('13:00:27', '14:00:41'));
  });

  test('a block moved into a gap of another day snaps to the neighbours there', async () => {
    await ledger.addBlock('Work', '2026-06-08 09:00', '2026-06-08 12:00:35');
    await ledger.addBlock('Work', '2026-06-08 13:00:25', '2026-06-08 17:00');
    const { save } = await openDraft(ledger, await ledger.addBlock('Lunch', '12:00:10', '13:00:50'));
    await save(spanOf('2026-06-08 12:00', '2026-06-08 13:00'));
    expect((await ledger.blocks())[1]).toMatchObject(spanOf('2026-06-08 12:00:35', '2026-06-08 13:00:25'));
  });

  test('a time that is picked again keeps its seconds', async () => {
    const { save } = await openDraft(ledger, await ledger.addBlock('Sleep', '00:30', '07:00:27'));
    await save(spanOf('2026-06-09 23:00', '07:00'));
    expect(await ledger.blocks()).toMatchObject([spanOf('2026-06-09 23:00', '07:00:27')]);
  });

  test.each([
    ['09:20', '10:00', false, 'Reading 08:00-09:00, Work 09:20-10:00, Lunch 10:00-live'],
    ['09:20', '10:00', true, 'Reading 08:00-09:20, Work 09:20-10:00, Lunch 10:00-live'],
    ['09:20', '09:40', true, 'Reading 08:00-09:20, Work 09:20-09:40, Lunch 09:40-live'],
    ['09:20', '10:20', true, 'Reading 08:00-09:20, Work 09:20-10:20, Lunch 10:20-live'],
    ['08:30', '09:30', true, 'Reading 08:00-08:30, Work 08:30-09:30, Lunch 09:30-live'],
    ['06:00', '07:00', true, 'Work 06:00-07:00, Reading 08:00-09:00, Lunch 10:00-live'],
  ])('09:00-10:00 becomes %s-%s, with its boundaries: %s', async (start, end, movesBoundaries, expected) => {
    await ledger.addBlock('Reading', '08:00', '09:00');
    const { save } = await openDraft(ledger, await ledger.addBlock('Work', '09:00', '10:00'));
    await ledger.addBlock('Lunch', '10:00', null);
    await save(spanOf(start, end), { movesBoundaries });
    expect((await ledger.outline()).join(', ')).toBe(expected);
  });

  test('a note in the repeated hour changes neither time', async () => {
    const span = { startSec: at('2025-10-26 02:10:07') + 3600, endSec: at('2025-10-26 02:40:09') + 3600 };
    const { save } = await openDraft(ledger, await ledger.addBlock('Sleep', '01:00', '02:00', span));
    await save({ note: 'Woke up' });
    expect(await ledger.blocks()).toMatchObject([{ ...span, note: 'Woke up' }]);
  });

  test.each([
    [{ endSec: at('18:01') }, 'ledger.errors.future', 'endSec'],
    [{ startSec: at('10:00') }, 'ledger.errors.endBeforeStart', 'endSec'],
    [{ unreadTimes: ['startSec'] }, 'errors.timeInvalid', 'startSec'],
  ])('%j is refused', async (changes, code, field) => {
    const { save } = await openDraft(ledger, await ledger.addBlock('Work', '09:00', '10:00'));
    await expect(save(changes)).rejects.toMatchObject(refusal(code, { field }));
  });

  test('with the clock behind a live block, its note saves and its start can be corrected', async () => {
    const block = await ledger.addBlock('Work', '19:00', null);
    await (await openDraft(ledger, block)).save({ note: 'Kept' });
    await (await openDraft(ledger, block)).save({ startSec: at('17:00') });
    expect(await ledger.blocks()).toMatchObject([{ note: 'Kept', ...spanOf('17:00', null) }]);
  });

  describe('an overlap', () => {
    let draft;
    beforeEach(async () => {
      await ledger.addBlock('Reading', '08:00', '09:00');
      draft = await openDraft(ledger, await ledger.addBlock('Work', '09:00', '10:00'));
      await ledger.addBlock('Lunch', '10:00', null);
    });

    test('names the other block, and can move both boundaries in one step', async () => {
      const before = dumpTables(ledger.handle);
      const wider = spanOf('08:30', '10:20');
      await expect(draft.save(wider)).rejects.toMatchObject({
        field: 'startSec',
        params: { name: 'Reading', span: spanOf('08:00', '09:00') },
        offer: { boundaries: [wider.startSec, wider.endSec] },
      });
      expect(dumpTables(ledger.handle)).toEqual(before);

      const step = await draft.save(wider, { movesBoundaries: true });
      expect(await ledger.outline()).toEqual(['Reading 08:00-08:30', 'Work 08:30-10:20', 'Lunch 10:20-live']);
      await undoSteps(ledger.env, step.stepId);
      expect(dumpTables(ledger.handle)).toEqual(before);
    });

    test.each([
      ['swallow', '08:00', '10:00'],
      ['cut in two', '08:10', '08:20'],
      ['cut the live block', '11:00', '12:00'],
      ['run over the live block', '09:00', null],
    ])('that would %s offers no boundary move', async (_, start, end) => {
      await expect(draft.save(spanOf(start, end), { movesBoundaries: true })).rejects.toMatchObject({
        offer: { boundaries: [] },
      });
    });
  });

  test.each([
    ['moved two days back', '09:00', '10:00', TODAY, '2026-06-08 09:00', '2026-06-08 10:00', '2026-06-08'],
    ['begun before midnight', '00:10', '01:00', TODAY, '2026-06-09 23:50', '01:00', TODAY],
    ['begun after midnight', '2026-06-09 23:00', '01:00', '2026-06-09', '00:10', '01:00', TODAY],
    ['moved up to today', '2026-06-08 23:00', '2026-06-09 01:00', '2026-06-09', '09:00', '10:00', TODAY],
  ])('an entry’s date when its block is %s', async (_, start, end, date, newStart, newEnd, expected) => {
    const block = await ledger.addBlock('Work', start, end, { entries: [{ amountMinor: 100, date }] });
    await (await openDraft(ledger, block)).save(spanOf(newStart, newEnd));
    expect((await ledger.blocks())[0].entries).toMatchObject([{ id: block.entries[0].id, date: expected }]);
  });

  test('a new entry is dated today on the live block, and otherwise on the day the block starts', async () => {
    const closed = await ledger.addBlock('Rest', '2026-06-08 23:00', '2026-06-09 01:00');
    for (const block of [closed, await ledger.addBlock('Sleep', '2026-06-09 23:00', null)]) {
      const date = defaultEntryDate(block, { zone: ZONE, today: TODAY });
      await (await openDraft(ledger, block)).save({ entries: typedEntries({ amount: '30', date }) });
    }
    expect((await ledger.blocks()).map(({ entries }) => entries[0].date)).toEqual(['2026-06-08', TODAY]);
  });

  test.each(['00:20', '2026-06-09 23:30'])(
    'an entry added after midnight keeps its date when the end is set to %s',
    async (end) => {
      ledger.setNow('00:30');
      const block = await ledger.addBlock('Friends', '2026-06-09 22:00', null);
      const date = defaultEntryDate(block, { zone: ZONE, today: TODAY });
      await (await openDraft(ledger, block)).save({ entries: typedEntries({ amount: '30', date }), endSec: at(end) });
      expect((await ledger.blocks())[0].entries).toMatchObject([{ date: TODAY }]);
    },
  );

  test('a date that a change of zone put ahead of today still saves, but one cannot be picked', async () => {
    const block = await ledger.addBlock('Work', '01:00', '02:00', { entries: [{ amountMinor: 100 }] });
    ledger.setNow('03:00');
    ledger.time.zone = 'America/Los_Angeles';
    const { base, save } = await openDraft(ledger, block);
    const entriesWith = (fields) => ({ entries: [{ ...base.entries[0], ...fields }] });
    await expect(save(entriesWith({ pickedDate: '2026-06-11' }))).rejects.toMatchObject(refusal('errors.dateInFuture'));
    await save(entriesWith({ amount: '2' }));
    expect(await ledger.blocks()).toMatchObject([{ zone: ZONE, entries: [{ amountMinor: 200, date: TODAY }] }]);
  });
});

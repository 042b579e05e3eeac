import { dayAfter, likeliestDate, resolvePick } from '../../src/domain/picks';
import { parseClockTime } from '../../src/domain/typedTimes';
import { refusalOf } from '../../src/domain/refusal';
import { checkSpan, freshSpan, pickEnd, pickStart } from '../../src/domain/spanPicks';
import { dateAt, spanOfDay } from '../../src/domain/zones';
import { formatIn } from '../support/format';
import { ZONE, at } from '../support/ledger';

const format = formatIn();
const DAY = '2026-06-08';

/** An instant on `date`, or with a `+` on the day after. */
const on = (date, time) =>
  time.startsWith('+') ? at(`${dateAt(spanOfDay(date, ZONE).endSec, ZONE)} ${time.slice(1)}`) : at(`${date} ${time}`);

/** What the form says after picks such as `From 13:00, To 5:00`, in a gap that is opened on `date`. */
function fill(gap, picks, date = DAY) {
  const [startSec, endSec] = gap.split('-').map((time) => on(date, time));
  const limits = { startSec, endSec };
  const likely = { startSec, endSec: Math.min(endSec, spanOfDay(date, ZONE).endSec) };
  let span = freshSpan(likely);
  for (const [field, typed] of picks.split(', ').map((pick) => pick.split(' '))) {
    const isStart = field === 'From';
    const range = isStart ? { minSec: likely.startSec, maxSec: likely.endSec } : dayAfter(span.startSec);
    const pick = { time: parseClockTime(typed), zone: ZONE, range, edges: [startSec, endSec] };
    const shownDate = dateAt(isStart ? span.startSec : span.endSec, ZONE);
    const sec = resolvePick({ ...pick, date: likeliestDate({ ...pick, date: shownDate }) });
    span = { ...span, ...(isStart ? pickStart : pickEnd)(span, sec, limits, ZONE) };
  }
  const refusal = refusalOf(() => checkSpan(span, limits, ZONE));
  const { from, to } = format.ends(span);
  const said = refusal?.code.split('.').at(-1) ?? `${from}-${to} ${format.length(span)}`;
  return { span, said: span.movedEdge ? `${said}, kept to ${span.movedEdge}` : said };
}

test.each([
  ['00:00-23:00', 'From 13:00, To 5:00', 'noNextDay'],
  ['00:00-23:00', 'To 5:00, From 13:00', 'noNextDay'],
  ['00:00-23:00', 'From 13:00, To 5:00, From 4:00', '04:00-05:00 1 h'],
  ['00:00-23:00', 'From 13:00, To 5:00, To 17:00', '13:00-17:00 4 h'],
  ['00:00-23:00', 'From 13:00, To 13:00', 'endBeforeStart'],
  ['00:00-23:00', 'From 13:00, To 23:30', '13:00-23:00 10 h, kept to endSec'],
  ['00:00-23:00', 'From 13:00, To 24:00', '13:00-23:00 10 h, kept to endSec'],
  ['09:00-12:00', 'From 8:00', '09:00-12:00 3 h, kept to startSec'],
  ['09:00-12:00', 'From 13:00', 'endBeforeStart, kept to endSec'],
  ['20:00-+09:00', 'From 23:00, To 7:00', '23:00-07:00 8 h'],
  ['00:00-+09:00', 'To 7:00, From 23:00', '23:00-07:00 8 h'],
  ['20:00-+03:00', 'From 23:00, To 7:00', '23:00-03:00 4 h, kept to endSec'],
  ['20:00-+00:00', 'From 23:00, To 7:00', 'noNextDay'],
  ['20:00-+09:00', 'To 21:00, To 24:00', '20:00-24:00 4 h'],
  ['20:00-+09:00', 'From 23:00, To 7:00, To 23:30', '23:00-23:30 30 min'],
  ['00:00-+09:00', 'To 12:00, To 24:00', '00:00-24:00 24 h'],
])('in the gap %s, “%s” gives %s', (gap, picks, expected) => {
  expect(fill(gap, picks).said).toBe(expected);
});

test.each([
  ['2025-10-26', '00:00-+09:00', 'To 12:00, To 24:00', '00:00-24:00 25 h'],
  ['2026-03-29', '00:00-+09:00', 'To 12:00, To 24:00', '00:00-24:00 23 h'],
  ['2026-03-29', '00:00-+09:00', 'To 0:30', '00:00-00:30 30 min'],
  ['2025-10-25', '20:00-+09:00', 'From 23:00, To 7:00', '23:00-07:00 9 h'],
  ['2025-10-26', '00:00-09:00', 'From 2:40, To 2:10', '02:40-02:10 30 min'],
])('over the clock change of %s, in the gap %s, “%s” gives %s', (date, gap, picks, expected) => {
  expect(fill(gap, picks, date).said).toBe(expected);
});

test('a picked minute that holds an edge of the gap means that edge, and needs no word', () => {
  expect(fill('12:00:35-13:00:25', 'From 12:10, To 12:20, From 12:00, To 13:00').span).toMatchObject({
    startSec: on(DAY, '12:00:35'),
    endSec: on(DAY, '13:00:25'),
    movedEdge: null,
  });
});

test('an end that was only suggested is taken along by the start, with its length', () => {
  const span = freshSpan({ startSec: at('10:00'), endSec: at('10:20') });
  const limits = { startSec: at('09:00'), endSec: at('12:00') };
  expect(pickStart(span, at('11:00'), limits, ZONE)).toMatchObject({ endSec: at('11:20') });
  expect(pickStart(span, at('11:50'), limits, ZONE)).toMatchObject({ endSec: at('12:00') });
});

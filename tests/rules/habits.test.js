import { replay } from '../../bench/harness/replay';
import { KEEPERS } from '../../bench/life/irregular';
import { listDates } from '../../src/domain/dates';
import { toEpisodes } from '../../src/domain/habits/episodes';
import { lengthLimits, likelyEnd, likelyEndWithin } from '../../src/domain/habits/lengths';
import { rankScores, scoreNext } from '../../src/domain/habits/next';
import { isAtNight, usualNights } from '../../src/domain/habits/night';
import { timeAt } from '../../src/domain/zones';
import { ZONE, at } from '../support/ledger';

const zone = ZONE;
const WEEK = listDates('2026-06-03', '2026-06-09');
const DAY = [
  '07:00 Breakfast',
  '07:30 Commute',
  '08:00 Work',
  '12:00 Lunch',
  '12:45 Work',
  '17:00 Commute',
  '17:30 Family',
  '23:00 Sleep',
];

/** Each of the `dates` holds `dayOf(index)`, a list of `HH:MM Category`. The last block is live. */
function lived(dates, dayOf = () => DAY) {
  const starts = dates.flatMap((date, index) =>
    dayOf(index).map((line) => [at(`${date} ${line.slice(0, 5)}`), line.slice(6)]),
  );
  const rows = starts.map(([startSec, category], index) => [startSec, starts[index + 1]?.[0] ?? null, zone, category]);
  return toEpisodes(rows.filter(([, , , category]) => category !== 'nothing'));
}

const withToday = (dates, today) => lived([...dates, '2026-06-10'], (index) => (index < dates.length ? DAY : today));
const block = (categoryId, start) => ({ categoryId, startSec: at(start), zone });
const first = (episodes, time, more) => rankScores(scoreNext(episodes, { atSec: at(time), zone, ...more }))[0];

describe('what comes next', () => {
  test.each([
    [['07:05 Breakfast'], '07:40', 'Commute'],
    [['07:05 Breakfast', '07:40 Commute'], '08:15', 'Work'],
    [['07:05 Breakfast', '09:00 Work'], '12:30', 'Lunch'],
    [['07:05 Breakfast', '13:00 Work'], '16:40', 'Commute'],
    [['13:00 Work', '17:10 Commute'], '17:45', 'Family'],
  ])('is known from the second day: after %j, at %s, %s', (today, time, expected) => {
    expect(first(withToday(['2026-06-09'], today), time)).toBe(expected);
  });

  test('in a gap with nothing before it, is what is usually going on', () => {
    expect(first(lived(WEEK, () => DAY).slice(0, -3), '03:00')).toBe('Sleep');
  });

  test('follows the kind of day', () => {
    const dates = listDates('2026-05-25', '2026-06-13');
    const dayOf = (index) => ['07:00 Breakfast', `08:00 ${index % 7 < 5 ? 'Work' : 'Exercise'}`, '22:00 Sleep'];
    const until = (text) => lived(dates, dayOf).filter(({ startSec }) => startSec < at(text));
    expect(first(until('2026-06-12 08:00'), '2026-06-12 08:00')).toBe('Work');
    expect(first(until('2026-06-13 08:00'), '2026-06-13 08:00')).toBe('Exercise');
  });

  test.each(Object.keys(KEEPERS))('beats the commonest and the same as yesterday: %s', (keeper) => {
    const { ours, commonest, yesterday } = replay({ keeper, seed: 'test', days: 30 });
    expect(ours.first).toBeGreaterThan(Math.max(commonest.first, yesterday.first));
    expect(ours.three).toBeGreaterThan(Math.max(commonest.three, yesterday.three));
  });
});

describe('the likely end', () => {
  const endOf = (episodes, ...args) => timeAt(likelyEnd(episodes, block(...args)), zone);

  test('goes by the hour: morning and afternoon work differ', () => {
    expect([endOf(lived(WEEK), 'Work', '08:00'), endOf(lived(WEEK), 'Work', '12:45')]).toEqual(['12:00', '17:00']);
  });

  test('keeps a steady length, or a steady time of ending', () => {
    const episodes = lived(WEEK, (index) => [
      '07:00 Work',
      `1${2 + (index % 2)}:00 Lunch`,
      `1${2 + (index % 2)}:40 Work`,
      `2${1 + (index % 3)}:00 Sleep`,
    ]);
    expect(endOf(episodes, 'Lunch', '13:32')).toBe('14:10');
    expect(endOf(episodes, 'Sleep', '00:30')).toBe('07:00');
  });

  test('is the gap’s end when nothing is known, or little would be left', () => {
    const within = (category, end) => timeAt(likelyEndWithin(lived(WEEK), block(category, '12:00'), at(end)), zone);
    expect([within('Guitar', '15:00'), within('Lunch', '13:00'), within('Lunch', '12:20')]).toEqual([
      '15:00',
      '13:00',
      '12:20',
    ]);
    expect(within('Lunch', '15:00')).toBe('12:45');
  });
});

describe('outlasting the usual length', () => {
  const limits = (...args) => Object.values(lengthLimits(lived(WEEK), ...args)).map((sec) => timeAt(sec, zone));

  test.each([
    ['Commute', '07:30', ['08:20', '09:00']],
    ['Work', '08:00', ['13:00', '14:00']],
    ['Sleep', '23:00', ['09:00', '11:00']],
    ['Guitar', '01:00', ['16:00', '19:00']],
  ])('%s from %s is late and then overlong at %j', (category, start, expected) => {
    expect(limits(block(category, start))).toEqual(expected);
  });

  test('starts again from when the keeper vouched for it', () => {
    expect(limits(block('Work', '08:00'), at('14:00'))).toEqual(['15:30', '17:00']);
  });
});

describe('the usual night', () => {
  const asleep = (episodes) =>
    ['03:00', '06:30', '10:00', '14:00', '21:00', '23:30'].filter((time) =>
      isAtNight(usualNights(episodes), at(time), zone),
    );

  test('is an ordinary one until the ledger says otherwise', () => {
    expect(asleep([])).toEqual(['03:00', '06:30', '23:30']);
  });

  test('is not the long working day', () => {
    expect(asleep(lived(WEEK, () => ['06:00 Work', '17:00 Family', '20:30 Sleep']))).toEqual([
      '03:00',
      '21:00',
      '23:30',
    ]);
  });

  test('can be the gap of someone who stops the clock', () => {
    expect(
      asleep(
        lived(WEEK, () => ['01:00 nothing', '10:30 Work', '14:00 Lunch', '15:00 Work', '18:30 Family', '22:00 Rest']),
      ),
    ).toEqual(['03:00', '06:30', '10:00']);
  });

  test('is by day for someone who works some nights', () => {
    const dates = listDates('2026-05-27', '2026-06-09');
    const dayOf = (index) => [
      '08:00 Sleep',
      '16:00 Family',
      '19:00 Rest',
      `22:00 ${['Work', 'Work', 'Friends'][index % 3]}`,
    ];
    expect(asleep(lived(dates, dayOf))).toEqual(expect.arrayContaining(['10:00', '14:00']));
  });
});

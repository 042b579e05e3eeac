import fc from 'fast-check';
import { addDays, addMonths, firstOfWeek, isCalendarDate, listDates, parsePickedDate } from '../../src/domain/dates';
import { likeliestDate, resolvePick } from '../../src/domain/picks';
import { parseClockTime } from '../../src/domain/typedTimes';
import { dateAt, dayStartSec, instantsAt, offsetLabelAt, spanOfDay, timeAt } from '../../src/domain/zones';
import { TODAY, ZONE, at, refusal } from '../support/ledger';

describe('a day', () => {
  test.each([
    ['Europe/Berlin', '2026-06-10', '00:00', 1440],
    ['Europe/Berlin', '2025-10-26', '00:00', 1500],
    ['Europe/Berlin', '2026-03-29', '00:00', 1380],
    ['Asia/Beirut', '2026-03-29', '01:00', 1380],
    ['Asia/Beirut', '2026-10-24', '00:00', 1500],
    ['America/Havana', '2025-11-02', '00:00', 1500],
    ['America/Santiago', '2026-09-06', '01:00', 1380],
    ['Australia/Lord_Howe', '2026-04-05', '00:00', 1470],
    ['Antarctica/Troll', '2026-03-29', '00:00', 1320],
    ['Asia/Kathmandu', '2024-02-29', '00:00', 1440],
    ['Pacific/Kiritimati', '2026-01-01', '00:00', 1440],
    ['America/St_Johns', '1969-07-20', '00:00', 1440],
    ['Pacific/Apia', '2011-12-30', '00:00', 0],
  ])('in %s, %s begins at %s and has %i minutes', (zone, date, time, minutes) => {
    const { startSec, endSec } = spanOfDay(date, zone);
    expect([timeAt(startSec, zone), (endSec - startSec) / 60]).toEqual([time, minutes]);
  });

  test('holds exactly the instants that Intl dates to it, in every zone', () => {
    const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    const instants = fc.integer({ min: at('2015-01-01 00:00'), max: at('2030-01-01 00:00') });
    const property = fc.property(zones, instants, (timeZone, sec) => {
      const shown = (instant) => new Date(instant * 1000).toLocaleString('sv', { timeZone }).slice(0, 16).split(' ');
      const [date, time] = shown(sec);
      const startSec = dayStartSec(date, timeZone);
      expect([dateAt(sec, timeZone), timeAt(sec, timeZone)]).toEqual([date, time]);
      expect(instantsAt(date, time, timeZone)).toContain(sec - (sec % 60));
      expect([shown(startSec - 1)[0], shown(startSec)[0]]).toEqual([addDays(date, -1), date]);
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});

describe('a picked time', () => {
  const pick = (date, time, more) => resolvePick({ date, time, zone: ZONE, ...more });

  test.each([
    ['2026-03-29', '02:00', 'errors.timeSkipped'],
    ['2026-03-29', '02:59', 'errors.timeSkipped'],
    ['2026-02-30', '10:00', 'errors.dateInvalid'],
    ['', '10:00', 'errors.dateInvalid'],
    [TODAY, '25:00', 'errors.timeInvalid'],
    [TODAY, '', 'errors.timeInvalid'],
  ])('“%s %s” is refused: %s', (date, time, code) => {
    expect(() => pick(date, time)).toThrow(expect.objectContaining(refusal(code)));
  });

  test('in a repeated hour is either of two, told apart by offset', () => {
    const [early, late] = instantsAt('2025-10-26', '02:30', ZONE);
    expect([late - early, offsetLabelAt(early, ZONE), offsetLabelAt(late, ZONE)]).toEqual([3600, '+02:00', '+01:00']);
    expect(pick('2025-10-26', '02:30')).toBe(early);
    expect(pick('2025-10-26', '02:30', { range: { minSec: late - 600, maxSec: late + 600 } })).toBe(late);
    expect(offsetLabelAt(at('2026-01-10 12:00'), 'America/St_Johns')).toBe('-03:30');
  });

  test.each([
    ['13:00', '13:00:27', '13:00:27'],
    ['13:00', '13:00:59', '13:00:59'],
    ['13:00', '13:01:00', '13:00:00'],
    ['13:01', '13:00:27', '13:01:00'],
  ])('%s beside an edge at %s means %s', (time, edge, meant) => {
    expect(pick(TODAY, time, { edges: [null, at(edge)] })).toBe(at(meant));
  });

  test.each([
    ['2026-06-08 21:21', '00:50', '2026-06-09', 209],
    ['2026-06-08 21:21', '23:00', '2026-06-08', 99],
    ['2025-10-25 23:00', '07:00', '2025-10-26', 540],
    ['2026-03-28 23:00', '07:00', '2026-03-29', 420],
  ])('as the end of a block from %s, %s falls on %s, after %i minutes', (start, time, date, minutes) => {
    const range = { minSec: at(start) + 1, maxSec: at('18:00') };
    expect(likeliestDate({ date: start.slice(0, 10), time, zone: ZONE, range })).toBe(date);
    expect((pick(date, time) - at(start)) / 60).toBe(minutes);
  });

  test('that was skipped stays on its day, to be refused there', () => {
    const range = { minSec: at('2026-03-28 23:00'), maxSec: at('2026-03-29 07:00') };
    expect(likeliestDate({ date: '2026-03-28', time: '02:30', zone: ZONE, range })).toBe('2026-03-29');
  });
});

describe('a typed time', () => {
  test.each([
    ['09:30', ['09:30', '9:30', '930', '0930', '9.30', '9,30', '9h30', '9 30', ' 9:30 ', '9 : 30', '9:30 a.m.']],
    ['09:30', ['０９：３０', '9。30', '9点30', '9点30分', '٩:٣٠']],
    ['09:00', ['9', '09', '9h', '9am', '9点']],
    ['21:05', ['21h05', '2105', '9:05 pm', '905P']],
    ['00:00', ['0', '24:00', '12 am']],
    ['12:15', ['12:15 pm', '中午12:15']],
    ['12:00', ['Noon', '中午']],
    ['17:30', ['5:30PM', '530p', '5.30 p. m.', '下午5点半', '下午 17:30']],
    ['00:00', ['midnight', '晚上12点', '凌晨0点']],
    [null, ['', ' ', '25', '24:01', '9:60', '9:5', '13 pm', '0 am', '-9', '12345', 'soon', '9:30:15x']],
  ])('reads as %s: %j', (time, spellings) => {
    expect(spellings.map(parseClockTime)).toEqual(spellings.map(() => time));
  });
});

describe('calendar dates', () => {
  test('count through months, leap days and clock changes', () => {
    expect(listDates('2024-02-28', '2024-03-01')).toEqual(['2024-02-28', '2024-02-29', '2024-03-01']);
    expect([addDays('2026-03-30', -2), addMonths('2026-01-31', 1)]).toEqual(['2026-03-28', '2026-02-28']);
    expect([0, 1, 3, 6].map((day) => firstOfWeek(TODAY, day).slice(5))).toEqual(['06-07', '06-08', '06-10', '06-06']);
  });

  test('are real, whole and not in the future', () => {
    expect(['2025-02-29', '2026-13-01', '2026-6-1', '0026-06-01', null].filter(isCalendarDate)).toEqual([]);
    expect([parsePickedDate(TODAY, { today: TODAY }), parsePickedDate('', { optional: true })]).toEqual([TODAY, null]);
    expect(() => parsePickedDate('2026-06-11', { today: TODAY })).toThrow('errors.dateInFuture');
  });
});

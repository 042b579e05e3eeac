// A period is { level, first, last }: the calendar dates from `first` to `last`, both included.
import { addDays, addMonths, calendarDay, firstOfMonth, firstOfWeek, isCalendarDate } from './dates';

export const PERIOD_LEVELS = ['day', 'week', 'month', 'quarter', 'year'];

const DAYS = { day: 1, week: 7 };
const MONTHS = { month: 1, quarter: 3, year: 12 };

const addPeriods = (first, level, count) =>
  DAYS[level] ? addDays(first, DAYS[level] * count) : addMonths(first, MONTHS[level] * count);

const periodFrom = (first, level) => ({ level, first, last: addDays(addPeriods(first, level, 1), -1) });

/** The period of that level which holds the date. `weekStart` counts from Sunday, 0. */
export function periodAround(date, level, weekStart) {
  if (level === 'day') return periodFrom(date, level);
  if (level === 'week') return periodFrom(firstOfWeek(date, weekStart), level);
  return periodFrom(addMonths(firstOfMonth(date), -(calendarDay(date).month() % MONTHS[level])), level);
}

/** The period `steps` later, or earlier if negative. */
export const stepPeriod = ({ level, first }, steps) => periodFrom(addPeriods(first, level, steps), level);

/** What one point of a chart stands for, at each level that has one. */
export const POINT_LEVELS = { week: 'day', month: 'day', quarter: 'week', year: 'month' };

/** A period as its parts of a shorter `level`. A week that reaches past its edge is cut there. */
export function splitPeriod({ first, last }, level, weekStart) {
  const parts = [];
  for (let date = first; date <= last; date = addDays(parts.at(-1).last, 1)) {
    const part = periodAround(date, level, weekStart);
    parts.push({ ...part, first: date, last: part.last < last ? part.last : last });
  }
  return parts;
}

export const isPeriodChoice = ({ level, date }) => PERIOD_LEVELS.includes(level) && isCalendarDate(date);

export const isInPeriod = (date, { first, last }) => first <= date && date <= last;

/** From 1 to 4. */
export const quarterOf = (date) => Math.floor(calendarDay(date).month() / MONTHS.quarter) + 1;

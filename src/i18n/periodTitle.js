import { quarterOf } from '../domain/periods';

/** `Wed 6 Jan 2027`, `4 Jan – 10 Jan 2027`, `January 2027`, `Q1 2027` or `2027`. */
export function periodTitle(format, { level, first, last }) {
  return format.t(`period.titles.${level}`, {
    day: format.date(first, 'weekdayYear'),
    first: format.date(first, 'weekFirst'),
    last: format.date(last, 'weekLast'),
    month: format.date(first, 'month'),
    quarter: quarterOf(first),
    year: format.date(last, 'year'),
  });
}

/** The same in little room, among its neighbours: `We`, `4 Jan`, `Jan`, `Q1` or `2027`. */
export function periodLabel(format, { level, first }) {
  if (level === 'quarter') return format.t('period.quarter', { quarter: quarterOf(first) });
  return format.date(first, { day: 'weekdayLetter', week: 'short', month: 'monthName', year: 'year' }[level]);
}

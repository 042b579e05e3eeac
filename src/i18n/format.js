import 'dayjs/locale/zh-cn';
import { calendarDay } from '../domain/dates';
import { nearestEmotion } from '../domain/emotion';
import { decimalsOf, toMajorUnits } from '../domain/money';
import { Refusal } from '../domain/refusal';
import { i18n } from './index';
import { createTimeFormat } from './timeFormat';

const REMEMBERED_TEXTS = 2000;

/** A day's bands ask for the same few hundred texts on every drawing, and i18next takes its time over each. */
function remembering(translate) {
  const texts = new Map();
  return (key, params) => {
    const id = params ? key + JSON.stringify(params) : key;
    if (texts.size > REMEMBERED_TEXTS) texts.clear();
    if (!texts.has(id)) texts.set(id, translate(key, params));
    return texts.get(id);
  };
}

// Where a date's month comes before its day.
const MONTH_FIRST_REGIONS = 'AS CA CN FM GU HU JP KR MH MN MP PH PR PW TW UM US VI'.split(' ');

/** Turns the English `ddd D MMM YYYY` into `ddd, MMM D, YYYY`. Chinese has one order, and does not match. */
const monthFirst = (pattern) =>
  pattern
    .replace(/D (M+)/, '$1 D')
    .replace('d M', 'd, M')
    .replace('D Y', 'D, Y');

/**
 * How values are shown. Words follow the app's `language`, and times its `clockHours`; numbers and the order of dates
 * follow the device's `locale`.
 */
export function createFormat({ language, zone, today, locale, clockHours = 24 }) {
  // Not `getFixedT`, which copies all of i18next's options for each text.
  const t = remembering((key, params) => i18n.t(key, { lng: language, ...params }));
  const isMonthFirst = MONTH_FIRST_REGIONS.includes(locale.region);
  const numberFormats = new Map();
  function formatNumber(key, options, value) {
    // Times and dates have Western digits in both of the app's languages, so numbers do too.
    if (!numberFormats.has(key))
      numberFormats.set(key, new Intl.NumberFormat(locale.tag, { ...options, numberingSystem: 'latn' }));
    return numberFormats.get(key).format(value);
  }

  /** `style` is a key under `dateStyles` in the wording. */
  function date(value, style = 'medium') {
    const pattern = t(`dateStyles.${style}`);
    return calendarDay(value)
      .locale(language.toLowerCase())
      .format(isMonthFirst ? monthFirst(pattern) : pattern);
  }

  function number(value, decimals = 2) {
    // What rounds to nothing has no sign.
    const isNothing = Math.abs(value) < 0.5 / 10 ** decimals;
    return formatNumber(decimals, { maximumFractionDigits: decimals }, isNothing ? 0 : value);
  }

  function money(amountMinor, currency) {
    const digits = decimalsOf(currency);
    const options = { style: 'currency', currency, minimumFractionDigits: digits, maximumFractionDigits: digits };
    return formatNumber(currency, options, toMajorUnits(Math.round(amountMinor) || 0, currency));
  }

  /** An emotion or a mean of them: `+1.3`, `0` or `−2`. */
  function score(value) {
    const size = Math.round(Math.abs(value) * 10) / 10;
    return (size ? (value > 0 ? '+' : '−') : '') + number(size);
  }

  const times = createTimeFormat({ t, date, number, zone, today, clockHours, isMonthFirst });

  return {
    ...times,
    t,
    language,
    zone,
    today,
    /** The same formats, for words that will be read on another day. */
    onDay: (day) => createFormat({ language, zone, today: day, locale, clockHours }),
    clockHours,
    isMonthFirst,
    decimalMark: locale.decimalMark,
    date,
    number,
    money,
    score,
    /** `Good (+0.8)`. */
    emotion: (mean) => t('meanEmotion.text', { word: t(`emotions.${nearestEmotion(mean)}`), score: score(mean) }),
    /** A money entry or total, with the sign of its direction. */
    entry: ({ amountMinor, currency, direction }) =>
      (direction === 'income' ? '+' : '−') + money(amountMinor, currency),
    /** Names side by side, as in a list cell. */
    list: (names) => names.join(t('common.listSeparator')),
    /** The message for anything thrown. A refusal's dates, `sec`, `span` and named `clockTimes` are put into words. */
    error(error) {
      if (!(error instanceof Refusal)) return t('errors.unexpected', { cause: error.message });
      const { calendarDate, otherDate, sec, span, clockTimes = {} } = error.params;
      return t(error.code, {
        ...error.params,
        ...Object.fromEntries(Object.entries(clockTimes).map(([name, time]) => [name, times.clockTime(time)])),
        calendarDate: calendarDate && date(calendarDate),
        otherDate: otherDate && date(otherDate),
        sec: sec && times.when(sec),
        span: span && times.datedSpan(span),
      });
    },
  };
}

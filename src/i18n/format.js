import 'dayjs/locale/zh-cn';
import { HOUR_SEC, MINUTE_SEC, calendarDay } from '../domain/dates';
import { decimalsOf, toMajorUnits } from '../domain/money';
import { Refusal } from '../domain/refusal';
import { dateAt, timeAt } from '../domain/zones';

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

/** How values are shown. Words follow the app's `language`; numbers follow the device's `locale`. */
export function createFormat({ t: translate, language, zone, locale }) {
  const t = remembering(translate);
  const numberFormats = new Map();
  function formatNumber(key, options, value) {
    if (!numberFormats.has(key)) numberFormats.set(key, new Intl.NumberFormat(locale.tag, options));
    return numberFormats.get(key).format(value);
  }

  /** `style` is a key under `dateStyles` in the wording. */
  const date = (value, style = 'medium') =>
    calendarDay(value)
      .locale(language.toLowerCase())
      .format(t(`dateStyles.${style}`));

  const number = (value, decimals = 2) => formatNumber(decimals, { maximumFractionDigits: decimals }, value);

  function money(amountMinor, currency) {
    const digits = decimalsOf(currency);
    const options = { style: 'currency', currency, minimumFractionDigits: digits, maximumFractionDigits: digits };
    return formatNumber(currency, options, toMajorUnits(Math.round(amountMinor) || 0, currency));
  }

  return {
    t,
    language,
    zone,
    decimalMark: locale.decimalMark,
    date,
    number,
    money,
    /** A money entry or total, with the sign of its direction. */
    entry: ({ amountMinor, currency, direction }) =>
      (direction === 'income' ? '+' : '−') + money(amountMinor, currency),
    time: (sec) => timeAt(sec, zone),
    dateTime: (sec, style = 'short') => `${date(dateAt(sec, zone), style)} ${timeAt(sec, zone)}`,
    /** `09:00–10:15`, or `10:15–now` while live. */
    span: ({ startSec, endSec }) =>
      `${timeAt(startSec, zone)}–${endSec === null ? t('common.now') : timeAt(endSec, zone)}`,
    /** `1 h 15 min`, to the nearest minute. */
    duration(seconds) {
      if (seconds > 0 && seconds < MINUTE_SEC) return t('units.seconds', { seconds: Math.ceil(seconds) });
      const total = Math.round(seconds / MINUTE_SEC);
      const parts = { hours: number(Math.floor(total / 60), 0), minutes: total % 60 };
      if (total < 60) return t('units.minutes', parts);
      return t(parts.minutes ? 'units.hoursMinutes' : 'units.hours', parts);
    },
    /** `1:05:09`, for a running clock. */
    stopwatch(seconds) {
      const pad = (part) => String(Math.floor(part)).padStart(2, '0');
      return `${Math.floor(seconds / HOUR_SEC)}:${pad((seconds / MINUTE_SEC) % 60)}:${pad(seconds % 60)}`;
    },
    /** Names side by side, as in a list cell. */
    list: (names) => names.join(t('common.listSeparator')),
    /** The message for anything thrown. A refusal's `calendarDate` is shown as a date. */
    error(error) {
      if (!(error instanceof Refusal)) return t('errors.unexpected', { cause: error.message });
      const { calendarDate } = error.params;
      return t(error.code, { ...error.params, calendarDate: calendarDate && date(calendarDate) });
    },
  };
}

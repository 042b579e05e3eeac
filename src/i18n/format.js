import 'dayjs/locale/zh-cn';
import { calendarDay } from '../domain/dates';
import { decimalsOf, toMajorUnits } from '../domain/money';
import { Refusal } from '../domain/refusal';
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

/** How values are shown. Words follow the app's `language`; numbers follow the device's `locale`. */
export function createFormat({ t: translate, language, zone, today, locale }) {
  const t = remembering(translate);
  const numberFormats = new Map();
  function formatNumber(key, options, value) {
    // Times and dates have Western digits in both of the app's languages, so numbers do too.
    if (!numberFormats.has(key))
      numberFormats.set(key, new Intl.NumberFormat(locale.tag, { ...options, numberingSystem: 'latn' }));
    return numberFormats.get(key).format(value);
  }

  /** `style` is a key under `dateStyles` in the wording. */
  const date = (value, style = 'medium') =>
    calendarDay(value)
      .locale(language.toLowerCase())
      .format(t(`dateStyles.${style}`));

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

  const times = createTimeFormat({ t, date, number, zone, today });

  return {
    ...times,
    t,
    language,
    zone,
    today,
    decimalMark: locale.decimalMark,
    date,
    number,
    money,
    /** A money entry or total, with the sign of its direction. */
    entry: ({ amountMinor, currency, direction }) =>
      (direction === 'income' ? '+' : '−') + money(amountMinor, currency),
    /** Names side by side, as in a list cell. */
    list: (names) => names.join(t('common.listSeparator')),
    /** The message for anything thrown. A refusal's `calendarDate`, `sec` and `span` are put into words. */
    error(error) {
      if (!(error instanceof Refusal)) return t('errors.unexpected', { cause: error.message });
      const { calendarDate, sec, span } = error.params;
      return t(error.code, {
        ...error.params,
        calendarDate: calendarDate && date(calendarDate),
        sec: sec && times.when(sec),
        span: span && times.datedSpan(span),
      });
    },
  };
}

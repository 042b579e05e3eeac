import { getLocales } from 'expo-localization';
import { OFFERED_CURRENCIES } from '../domain/currencies';
import { regionalHabits } from './region';

/** The device's language, region and way of writing numbers. */
export function deviceLocale() {
  const [{ languageTag, languageCode, regionCode, decimalSeparator }] = getLocales();
  return {
    tag: languageTag,
    language: languageCode,
    region: regionCode,
    decimalMark: decimalSeparator === ',' ? ',' : '.',
  };
}

/** What a new profile starts with. `weekStart` counts from Sunday, 0. */
export function deviceDefaults() {
  const { currency, weekStart } = regionalHabits();
  return { currency: OFFERED_CURRENCIES.includes(currency) ? currency : 'USD', weekStart: weekStart ?? 1 };
}

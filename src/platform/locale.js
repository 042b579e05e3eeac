import { getLocales } from 'expo-localization';
import { isCurrency } from '../domain/money';
import { regionalHabits } from './region';

/** The device's language and way of writing numbers. */
export function deviceLocale() {
  const [{ languageTag, languageCode, decimalSeparator }] = getLocales();
  return { tag: languageTag, language: languageCode, decimalMark: decimalSeparator === ',' ? ',' : '.' };
}

/** What a new profile starts with. `weekStart` counts from Sunday, 0. */
export function deviceDefaults() {
  const { currency, weekStart } = regionalHabits();
  return { currency: isCurrency(currency) ? currency : 'USD', weekStart: weekStart ?? 1 };
}

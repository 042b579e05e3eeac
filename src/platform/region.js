import { getCalendars, getLocales } from 'expo-localization';

export function regionalHabits() {
  const [{ firstWeekday }] = getCalendars();
  return { currency: getLocales()[0].currencyCode, weekStart: firstWeekday ? firstWeekday - 1 : null };
}

import currencyByCountry from 'country-to-currency';

/** A browser tells only its language, so the rest follows from that language's region. */
export function regionalHabits() {
  const locale = new Intl.Locale(navigator.language).maximize();
  const firstDay = locale.getWeekInfo?.().firstDay;
  return { currency: currencyByCountry[locale.region], weekStart: firstDay ? firstDay % 7 : null };
}

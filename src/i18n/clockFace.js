// What a clock shows, on the face that the keeper chose. Times come as 24-hour `HH:MM` or `HH:MM:SS`, up to `24:00`.

// English has two parts of the day, and Chinese five.
const PERIODS = { night: 0, morning: 6, noon: 12, afternoon: 13, evening: 18 };

const TWENTY_FOUR_HOURS = {
  clockTime: (time) => time,
  clockRange: (from, to) => `${from}–${to}`,
  axisTime: (time) => time,
  clockDigits: (time) => time,
};

function twelveHours(t) {
  const hourOf = (time) => Number(time.slice(0, 2)) % 24;
  const periodOf = (time) => t(`clock.periods.${Object.keys(PERIODS).findLast((key) => PERIODS[key] <= hourOf(time))}`);
  const clockDigits = (time) => (hourOf(time) % 12 || 12) + time.slice(2);
  const clockTime = (time) => t('clock.time', { digits: clockDigits(time), period: periodOf(time) });
  return {
    clockTime,
    /** `9:00–10:15 am`, or `11:00 am–1:00 pm`. */
    clockRange: (from, to) =>
      from <= to && periodOf(from) === periodOf(to) && to.slice(0, 2) - from.slice(0, 2) < 12
        ? t('clock.time', { digits: `${clockDigits(from)}–${clockDigits(to)}`, period: periodOf(from) })
        : `${clockTime(from)}–${clockTime(to)}`,
    /** For a scale: `5 pm` on the hour, and `5:30` between. */
    axisTime: (time) =>
      time.endsWith(':00')
        ? t('clock.hour', { hour: hourOf(time) % 12 || 12, period: periodOf(time) })
        : clockDigits(time),
    /** Without am or pm, for where a scale beside it tells which. */
    clockDigits,
  };
}

export const createClockFace = (t, clockHours) => (clockHours === 12 ? twelveHours(t) : TWENTY_FOUR_HOURS);

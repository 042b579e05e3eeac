// Times of day as people type them.
import { westernDigits } from './numbers';

const NAMED_TIMES = new Map(
  Object.entries({ noon: '12pm', midday: '12pm', midnight: '12am', 中午: '12pm', 午夜: '12am' }),
);
const TIME = /^(凌晨|早上|上午|中午|下午|傍晚|晚上)? ?(\d{1,2}) ?[:.,h。点时]? ?(\d\d|半)?分? ?(?:([ap])\.? ?m?\.?)?$/;

/** Whether an hour from 1 to 12 lies after noon, in a part of the day. 中午 and 晚上 reach across twelve o'clock. */
function isAfterNoon(part, hour) {
  if (part === '中午') return hour % 12 < 6;
  if (part === '晚上') return hour % 12 > 4;
  return ['p', '下午', '傍晚'].includes(part);
}

/**
 * What was typed (9, 930, 9.30, 21h05, 9:30 pm, 下午5点半) as `HH:MM`: none if it is no time, and two if on a clock of
 * 12 `clockHours` it may be am or pm.
 */
export function parseClockTimes(typed, clockHours = 24) {
  const text = westernDigits(typed.normalize('NFKC')).trim().replace(/\s+/g, ' ').toLowerCase();
  const match = TIME.exec(NAMED_TIMES.get(text) ?? text);
  if (!match) return [];
  const [, before, hourText, minuteText = '00', after] = match;
  const [part, hour, minutes] = [before ?? after, Number(hourText), minuteText.replace('半', '30')];
  const at = (...hours) => hours.map((one) => `${String(one % 24).padStart(2, '0')}:${minutes}`);
  const isOnDial = hour >= 1 && hour <= 12;
  if (Number(minutes) > 59 || hour * 60 + Number(minutes) > 1440) return [];
  if (part && isOnDial) return at((hour % 12) + 12 * isAfterNoon(part, hour));
  if (after) return [];
  return clockHours === 12 && isOnDial && !hourText.startsWith('0') ? at(hour % 12, (hour % 12) + 12) : at(hour);
}

/** The same on a 24-hour clock: `HH:MM`, or null. */
export const parseClockTime = (typed) => parseClockTimes(typed)[0] ?? null;

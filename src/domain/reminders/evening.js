// The evening's reminder of a day that is not whole.
import { HOUR_SEC, MINUTE_SEC, addDays, listDates } from '../dates';
import { segmentDay, summariseDay } from '../day';
import { dateAt, instantsAt, spanOfDay } from '../zones';
import { STEP_SEC, isQuiet } from './quietHours';

const EVENING = '21:00';
const EARLIER_BY_SEC = 4 * HOUR_SEC;
// Someone who has not opened the app for longer has not simply forgotten.
const DAYS_AHEAD = 2;

/** Nine o'clock, or as much earlier as the keeper's bedtime asks. */
function eveningOf(date, { nights, zone }) {
  const [latestSec] = instantsAt(date, EVENING, zone);
  for (let sec = latestSec; sec >= latestSec - EARLIER_BY_SEC; sec -= STEP_SEC)
    if (!isQuiet({ nights, zone }, sec)) return sec;
  return null;
}

/** For each evening that will find gaps if nothing changes. A forgotten block leaves none, so that counts too. */
export function listEvenings(situation) {
  const { nowSec, zone, blocks, live } = situation;
  const today = dateAt(nowSec, zone);
  return listDates(today, addDays(today, DAYS_AHEAD)).flatMap((date) => {
    const sec = eveningOf(date, situation);
    if (sec === null || isQuiet(situation, sec)) return [];
    const { unrecordedSec } = summariseDay(segmentDay({ ...spanOfDay(date, zone), blocks }, sec), sec);
    const gapSec = unrecordedSec < MINUTE_SEC ? 0 : unrecordedSec;
    return gapSec || live?.overlongSec <= sec ? [{ id: date, sec, day: date, gapSec }] : [];
  });
}

export const describeEvening = ({ day, gapSec }, { t, duration }) => ({
  title: t(gapSec ? 'reminders.evening.gaps' : 'reminders.evening.forgotten'),
  body: gapSec ? t('reminders.evening.unrecorded', { duration: duration(gapSec) }) : t('reminders.evening.catchUp'),
  target: { date: day },
});

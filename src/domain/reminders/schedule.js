// From what the sources list to the notifications that the phone is given.
import { dateAt, instantsAt } from '../zones';
import { awakeFrom } from './quietHours';

const MORNING = '10:00';
// iOS keeps 64, and refuses one whose time has come by the moment that it is handed over.
const MOST = 60;
const LEAD_SEC = 5;

function timeOf({ sec, date }, situation) {
  const wantedSec = sec ?? instantsAt(date, MORNING, situation.zone)[0];
  return wantedSec ? awakeFrom(situation, wantedSec) : null;
}

/**
 * The soonest of the `listed` ({ kind, reminder, describe }), as { id, atSec, title, body, buttons, target, isNamed }.
 * With `isDiscreet` they say only what kind they are, whatever their source would have said.
 */
export function planNotifications(listed, situation, { format, isDiscreet }) {
  const timed = listed
    .map((entry) => ({ ...entry, atSec: timeOf(entry.reminder, situation) }))
    .filter(({ atSec }) => atSec > situation.nowSec + LEAD_SEC)
    .sort((a, b) => a.atSec - b.atSec);
  return timed.slice(0, MOST).map(({ kind, reminder, describe, atSec }) => {
    // "Today" in its words is the day on which it will be read.
    const { target, ...named } = describe(reminder, format.onDay(dateAt(atSec, situation.zone)));
    const words = isDiscreet ? { title: format.t(`reminders.kinds.${kind}.discreet`) } : named;
    return { id: `${kind}.${reminder.id}`, atSec, body: '', buttons: [], ...words, target, isNamed: !isDiscreet };
  });
}

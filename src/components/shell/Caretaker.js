import { useBackupKeeping } from '../../hooks/backup';
import { useHousekeeping } from '../../hooks/housekeeping';
import { useReminderTaps } from '../../hooks/reminders';
import { useReturnToDraft } from '../draft/reopenDraft';
import { answerReminder } from '../reminder/answerReminder';

/** The work that no screen asks for. It stands beside the navigator, so it starts once the ledger has an owner. */
export function Caretaker() {
  useReturnToDraft();
  useHousekeeping();
  useReminderTaps(answerReminder);
  useBackupKeeping();
  return null;
}

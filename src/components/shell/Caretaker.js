import { useHousekeeping } from '../../hooks/housekeeping';
import { useReturnToDraft } from '../draft/reopenDraft';

/** The work that no screen asks for. It stands beside the navigator, so it starts once the ledger has an owner. */
export function Caretaker() {
  useReturnToDraft();
  useHousekeeping();
  return null;
}

import { useHousekeeping } from '../../hooks/housekeeping';
import { usePhotoCare } from '../../hooks/photos';

/** The work that no screen asks for. It stands beside the navigator, so it starts once the ledger has an owner. */
export function Caretaker() {
  usePhotoCare();
  useHousekeeping();
  return null;
}

import { usePhotoCare } from '../../hooks/photos';

/** Stands beside the navigator, so that it starts only once the ledger is open and has an owner. */
export function PhotoCare() {
  usePhotoCare();
  return null;
}

import { DAY_SEC } from './dates';

/** Of the daily copies, so many `days`. Of those made before a change, so many `others`, for at most `otherDays`. */
export const KEPT_COPIES = { days: 3, others: 2, otherDays: 30 };

/** A damaged file is kept beside the copies, but is no copy to go back to. */
export const isGoodCopy = (copy) => copy.reason !== 'damaged';

export const isDamage = (error) => error?.code === 'recovery.errors.damaged';

/** Which of the copies, given newest first, are still kept. Only a newer good copy ever pushes one out. */
export function chooseKeptCopies(all) {
  const copies = all.filter(isGoodCopy);
  const [newest] = copies;
  const isNewestOf = (list, key, copy) => list.find((other) => other[key] === copy[key]) === copy;
  const dailies = copies.filter(({ reason }) => reason === 'daily');
  const isRecent = (copy) => newest.takenSec - copy.takenSec <= KEPT_COPIES.otherDays * DAY_SEC;
  const kept = [
    ...dailies.filter((copy) => isNewestOf(dailies, 'date', copy)).slice(0, KEPT_COPIES.days),
    ...copies.filter((copy) => copy.reason !== 'daily' && isRecent(copy)).slice(0, KEPT_COPIES.others),
    // The last copy of a ledger that the keeper replaced says so. Any other ledger that is no longer here was lost.
    ...copies.filter((copy) => isNewestOf(copies, 'profileId', copy) && !['restore', 'goBack'].includes(copy.reason)),
  ];
  // An older copy must not outlive its ledger's last, or it would pass for that of a lost ledger.
  const lastOfLedger = (copy) => copies.find((other) => other.profileId === copy.profileId);
  return all.filter((copy) => !isGoodCopy(copy) || (kept.includes(copy) && kept.includes(lastOfLedger(copy))));
}

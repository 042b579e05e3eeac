import { periodAround } from '../domain/periods';
import { useSession } from '../store/session';
import { useToday } from '../store/ticker';

/** The period that a pager's choice stands for. A null `date` is today, so that the choice rolls over at midnight. */
export function usePeriod({ level, date }) {
  const today = useToday();
  const weekStart = useSession((session) => session.profile?.weekStart ?? 0);
  return periodAround(date ?? today, level, weekStart);
}

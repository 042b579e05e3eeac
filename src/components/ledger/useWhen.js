import { dateAt } from '../../domain/zones';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../store/ticker';

/** Returns a function that words an instant: its time, with the date unless that is today. */
export function useWhen() {
  const format = useFormat();
  const today = useToday();
  return (sec) => (dateAt(sec, format.zone) === today ? format.time(sec) : format.dateTime(sec));
}

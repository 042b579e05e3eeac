import { useLiveQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadDayReflections } from '../../services/reflections';
import { ErrorLine } from '../common/Field';
import { ReflectionCard } from './ReflectionCard';

/** A card for each of the date's reflections, and nothing when it has none. */
export function DayReflections({ date }) {
  const { t } = useFormat();
  const { data = [], error } = useLiveQuery(loadDayReflections, date);
  if (error) return <ErrorLine error={error} />;
  // While another date loads, the query still holds the last one's.
  return data
    .filter((reflection) => reflection.date === date)
    .map((reflection) => <ReflectionCard key={reflection.id} reflection={reflection} caption={t('reflection.one')} />);
}

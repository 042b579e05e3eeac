import { useLocalSearchParams } from 'expo-router';
import { RankedEntries } from '../src/components/review/RankedEntries';

export default function MoneyRoute() {
  const { by, id = '', currency, direction, level, date } = useLocalSearchParams();
  return <RankedEntries by={by} id={id} currency={currency} direction={direction} level={level} date={date} />;
}

import { useLocalSearchParams } from 'expo-router';
import { RankedBlocks } from '../src/components/review/RankedBlocks';

export default function RankedRoute() {
  const { kind, id, level, date } = useLocalSearchParams();
  return <RankedBlocks kind={kind} id={id} level={level} date={date} />;
}

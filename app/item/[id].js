import { useLocalSearchParams } from 'expo-router';
import { ItemPage } from '../../src/components/item/ItemPage';

export default function ItemRoute() {
  const { id } = useLocalSearchParams();
  return <ItemPage key={id} id={id} />;
}

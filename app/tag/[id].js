import { useLocalSearchParams } from 'expo-router';
import { ListingPage } from '../../src/components/directory/ListingPage';

export default function TagRoute() {
  const { id } = useLocalSearchParams();
  return <ListingPage key={id} kind="tag" id={id} />;
}

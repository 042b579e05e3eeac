import { useLocalSearchParams } from 'expo-router';
import { ListingPage } from '../../src/components/directory/ListingPage';

export default function PersonRoute() {
  const { id } = useLocalSearchParams();
  return <ListingPage key={id} kind="person" id={id} />;
}

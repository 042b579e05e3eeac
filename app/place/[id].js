import { useLocalSearchParams } from 'expo-router';
import { ListingPage } from '../../src/components/directory/ListingPage';

export default function PlaceRoute() {
  const { id } = useLocalSearchParams();
  return <ListingPage key={id} kind="place" id={id} />;
}

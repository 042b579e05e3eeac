import { useLocalSearchParams } from 'expo-router';
import { CategoryPage } from '../../src/components/category/CategoryPage';

export default function CategoryRoute() {
  const { id } = useLocalSearchParams();
  return <CategoryPage key={id} id={id} />;
}

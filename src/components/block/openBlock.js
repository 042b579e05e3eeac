import { router } from 'expo-router';
import { useBlockToEdit } from '../../hooks/blockEditor';

export async function openBlock({ id }) {
  await useBlockToEdit.preload(id);
  router.navigate(`/block/${id}`);
}

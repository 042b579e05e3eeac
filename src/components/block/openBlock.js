import { router } from 'expo-router';
import { expectOnceQuery } from '../../hooks/data';
import { loadBlockToEdit } from '../../services/blockEditor';

export async function openBlock({ id }) {
  await expectOnceQuery(loadBlockToEdit, id);
  router.navigate(`/block/${id}`);
}

import { router } from 'expo-router';
import { expectOnceQuery } from '../../hooks/data';
import { loadBlockToEdit } from '../../services/blockEditor';

/** For when a finger lands on a block, so that it has been read by the time the finger lifts. */
export const expectBlock = ({ id }) => expectOnceQuery(loadBlockToEdit, id);

export async function openBlock({ id }) {
  await expectBlock({ id });
  router.navigate(`/block/${id}`);
}

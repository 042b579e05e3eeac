import { useLocalSearchParams } from 'expo-router';
import { Screen } from '../../src/components/common/Screen';
import { NewItemForm, StoredItemForm } from '../../src/components/item/ItemEditor';
import { useFormat } from '../../src/hooks/useFormat';

/**
 * Takes the `id` to edit. A new item may take the `entryId` of the expense that bought it or the `predecessorId` of the
 * item that it replaces, and `isAnother` where the keeper has said that it is none of those listed.
 */
export default function ItemFormRoute() {
  const { t } = useFormat();
  const { id, entryId, predecessorId, isAnother } = useLocalSearchParams();
  return (
    <Screen title={t(id ? 'item.edit' : predecessorId ? 'item.succession.new' : 'item.new')}>
      {id ? <StoredItemForm key={id} id={id} /> : <NewItemForm origin={{ entryId, predecessorId, isAnother }} />}
    </Screen>
  );
}

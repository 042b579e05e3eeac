import { useLocalSearchParams } from 'expo-router';
import { Screen } from '../../src/components/common/Screen';
import { NewItemForm, StoredItemForm } from '../../src/components/item/ItemEditor';
import { useFormat } from '../../src/hooks/useFormat';

/** Takes the `id` to edit, or a new item's `name`, `priceMinor`, `currency` and `purchasedOn`. */
export default function ItemFormRoute() {
  const { t } = useFormat();
  const { id, ...prefill } = useLocalSearchParams();
  return (
    <Screen title={t(id ? 'item.edit' : 'item.new')}>
      {id ? <StoredItemForm key={id} id={id} /> : <NewItemForm prefill={prefill} />}
    </Screen>
  );
}

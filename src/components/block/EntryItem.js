import { StyleSheet } from 'react-native';
import { runAction } from '../../hooks/actions';
import { useFormat } from '../../hooks/useFormat';
import { untiePurchase } from '../../services/itemTies';
import { Chip } from '../common/Chip';
import { useFormSave } from '../common/FormBody';
import { IconButton } from '../common/IconButton';
import { Across } from '../common/Layout';
import { openItem } from '../item/itemRoutes';
import { trackAsItem } from '../item/trackAsItem';
import { pickOneItem } from '../link/LinkPicker';

export const NO_ITEM = { itemId: null, itemName: null };

function Purchase({ item }) {
  const { t } = useFormat();
  const title = t('block.entry.purchaseOf', { name: item.name });
  return (
    <Across gap={0}>
      <Chip
        icon="cube-outline"
        trailingIcon="chevron-forward"
        title={title}
        onPress={() => openItem(item.id)}
        style={styles.chip}
      />
      <IconButton
        icon="close-circle"
        color="muted"
        label={t('common.clear', { label: title })}
        onPress={() => runAction(untiePurchase, item.id)}
      />
    </Across>
  );
}

/** An expense can be the purchase of an item, which is `bought`, or the upkeep of one, but never both. */
export function EntryItem({ entry, bought, row, hasChanges }) {
  const { t } = useFormat();
  const save = useFormSave();
  if (bought) return <Purchase item={bought} />;
  if (bought === undefined || entry.direction !== 'expense') return null;
  if (entry.itemId) {
    const title = t('block.entry.upkeepOf', { name: entry.itemName });
    return (
      <Across>
        <Chip
          icon="build-outline"
          trailingIcon="close"
          title={title}
          label={t('common.clear', { label: title })}
          onPress={() => row.change(NO_ITEM)}
        />
      </Across>
    );
  }

  async function pickItem() {
    const item = await pickOneItem({ title: t('block.entry.upkeep') });
    if (item) row.change({ itemId: item.refId, itemName: item.name });
  }
  // Only a stored expense can be tied to an item, so a changed block is saved on the way.
  const track = () => (hasChanges() ? save({ trackedRowId: entry.id }) : trackAsItem(entry.id));
  return (
    <Across wrap>
      <Chip icon="cube-outline" title={t('block.entry.track')} onPress={track} />
      <Chip icon="build-outline" title={t('block.entry.upkeep')} onPress={pickItem} />
    </Across>
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1 } });

import { StyleSheet } from 'react-native';
import { isRetired } from '../../domain/itemFigures';
import { STEP_LIFE_DAYS } from '../../domain/steps';
import { runAction } from '../../hooks/actions';
import { callService } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { deleteItem, loadUsualCategory } from '../../services/items';
import { pickCategory } from '../category/CategoryField';
import { Button } from '../common/Button';
import { askToDelete } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { Across } from '../common/Layout';
import { Footer, goBack } from '../common/Screen';
import { switchActivity } from '../ledger/switchActivity';
import { bringBack } from './bringBack';
import { editRetirement, replaceItem } from './Retirement';
import { countUse, countUseTitle } from './Tallies';

function whatDeletingTouches(item, t) {
  const inBlocks = item.entries.filter((entry) => entry.blockId).length;
  const counts = {
    blocks: item.usage.blocks,
    upkeepInBlocks: inBlocks,
    upkeepAlone: item.entries.length - inBlocks,
    tallies: item.talliedUses,
    photos: item.photos.length + item.receipts.length,
  };
  const effects = Object.entries(counts).flatMap(([key, count]) => (count ? t(`item.deleting.${key}`, { count }) : []));
  return [
    ...effects,
    isRetired(item) ? t('history.undoable', { days: STEP_LIFE_DAYS }) : t('item.deleting.retireInstead'),
  ].join('\n\n');
}

async function askAndDelete(item, t) {
  const answer = await askToDelete({
    title: t('item.deleting.title', { name: item.name }),
    message: whatDeletingTouches(item, t),
    others: isRetired(item) ? [] : [{ title: t('item.retireInstead'), value: 'retire' }],
  });
  if (answer === 'retire') await editRetirement(item);
  if (answer !== true) return;
  await runAction(deleteItem, item.id);
  goBack();
}

async function startUsing(item, t) {
  const categoryId =
    (await callService(loadUsualCategory, item.id)) ??
    (await pickCategory({ title: t('item.useFor', { name: item.name }) }));
  if (categoryId) await switchActivity({ categoryId, links: [{ kind: 'item', refId: item.id }] });
}

export function DeleteItemButton({ item }) {
  const { t } = useFormat();
  return (
    <IconButton icon="trash-outline" color="muted" label={t('common.delete')} onPress={() => askAndDelete(item, t)} />
  );
}

export function ItemActions({ item, figures }) {
  const format = useFormat();
  const { t } = format;
  const { isInUse } = figures;
  const buttons = isRetired(item)
    ? [
        {
          kind: 'quiet',
          icon: 'arrow-undo-outline',
          title: t('item.bringBack'),
          onPress: () => bringBack(item, format),
        },
        !item.successor && { icon: 'swap-horizontal', title: t('item.replace'), onPress: () => replaceItem(item) },
      ]
    : [
        { kind: 'quiet', title: t('item.retire'), onPress: () => editRetirement(item) },
        !isInUse && {
          kind: 'soft',
          title: countUseTitle(figures, format),
          onPress: () => countUse({ itemId: item.id }),
        },
        isInUse
          ? { title: t('item.inUse'), disabled: true }
          : { icon: 'play', title: t('item.useNow'), onPress: () => startUsing(item, t) },
      ];
  return (
    <Footer>
      <Across>
        {buttons.map((button, index) => button && <Button key={index} style={styles.button} {...button} />)}
      </Across>
    </Footer>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 } });

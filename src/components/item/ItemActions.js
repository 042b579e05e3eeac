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
import { Across } from '../common/Layout';
import { BinButton } from '../common/SaveBar';
import { Footer, goBack } from '../common/Screen';
import { switchActivity } from '../ledger/switchActivity';
import { bringBack } from './bringBack';
import { editRetirement } from './Retirement';

function whatDeletingTouches(item, t) {
  const inBlocks = item.entries.filter((entry) => entry.blockId).length;
  const counts = {
    blocks: item.usage.blocks,
    upkeepInBlocks: inBlocks,
    upkeepAlone: item.entries.length - inBlocks,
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

export function ItemActions({ item, isInUse }) {
  const format = useFormat();
  const { t } = format;
  return (
    <Footer>
      <Across gap={10}>
        <BinButton onPress={() => askAndDelete(item, t)} />
        {isRetired(item) ? (
          <Button
            icon="arrow-undo-outline"
            title={t('item.bringBack')}
            onPress={() => bringBack(item, format)}
            style={styles.wide}
          />
        ) : (
          <>
            <Button kind="quiet" title={t('item.retire')} onPress={() => editRetirement(item)} />
            <Button
              icon={isInUse ? null : 'play'}
              title={t(isInUse ? 'item.inUse' : 'item.useNow')}
              disabled={isInUse}
              onPress={() => startUsing(item, t)}
              style={styles.wide}
            />
          </>
        )}
      </Across>
    </Footer>
  );
}

const styles = StyleSheet.create({ wide: { flex: 1, paddingHorizontal: 12 } });

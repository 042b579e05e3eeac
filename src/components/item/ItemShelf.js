import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { filterItems, sortItems } from '../../domain/itemList';
import { useItemRows } from '../../hooks/items';
import { useFormat } from '../../hooks/useFormat';
import { useOwner } from '../../store/session';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../common/AddButton';
import { Blank } from '../common/Blank';
import { Button } from '../common/Button';
import { Down, FILL } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { CONTENT } from '../common/Screen';
import { Attention } from './Attention';
import { openItemForm } from './itemRoutes';
import { ShelfControls, ShelfTotals } from './ShelfHeader';
import { ShelfRow } from './ShelfRow';

const ROWS_ON_A_SCREEN = 7;

/** The list of items, with its totals, what needs attention, its filters and its add button. */
export function ItemShelf() {
  const { t } = useFormat();
  const { currency } = useOwner();
  const [view, setView] = useState({ status: 'active', kind: null, sort: 'lastUsed', isReversed: false });
  const { query, rows, sort } = useItemRows(view.sort);
  const change = (fields) => setView((current) => ({ ...current, ...fields }));
  const shown = useMemo(
    () => sortItems(filterItems(rows, view), { ...view, sort }, currency),
    [rows, view, sort, currency],
  );

  const header = (
    <Down style={styles.header}>
      <ShelfTotals rows={rows} shown={shown} view={view} onChange={change} />
      <Attention rows={rows} />
      <ShelfControls view={view} onChange={change} />
    </Down>
  );
  const noneShown = (
    <Blank message={t(view.kind ? 'item.noneOfKind' : `item.noneAre.${view.status}`)}>
      <Button small kind="soft" title={t('item.showAll')} onPress={() => change({ status: 'all', kind: null })} />
    </Blank>
  );
  return (
    <View style={FILL}>
      <Loaded query={query}>
        {() =>
          rows.length ? (
            <FlatList
              data={shown}
              keyExtractor={(row) => row.item.id}
              renderItem={({ item: row, index }) => (
                <ShelfRow {...row} sort={sort} isFirst={index === 0} isLast={index === shown.length - 1} />
              )}
              initialNumToRender={ROWS_ON_A_SCREEN}
              maxToRenderPerBatch={ROWS_ON_A_SCREEN}
              windowSize={5}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[CONTENT, styles.content]}
              ListHeaderComponent={header}
              ListEmptyComponent={noneShown}
            />
          ) : (
            <Blank icon="cube-outline" title={t('item.emptyTitle')} message={t('item.empty')} />
          )
        }
      </Loaded>
      <AddButton label={t('item.add')} onPress={() => openItemForm()} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 0, paddingBottom: ADD_BUTTON_CLEARANCE },
  header: { marginBottom: 8 },
});

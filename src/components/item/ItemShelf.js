import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { arrangeItems, totalItems } from '../../domain/itemList';
import { useItemRows } from '../../hooks/items';
import { useFormat } from '../../hooks/useFormat';
import { useOwner } from '../../store/session';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../common/AddButton';
import { Blank } from '../common/Blank';
import { Button } from '../common/Button';
import { FILL } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { CONTENT } from '../common/Screen';
import { ShelfCard } from './ShelfCard';
import { ShelfHeader } from './ShelfHeader';

/** The list of items, with its totals, filters and add button. */
export function ItemShelf() {
  const { t } = useFormat();
  const { currency } = useOwner();
  const { query, rows } = useItemRows();
  const [view, setView] = useState({ status: 'active', sort: 'lastUsed', isReversed: false });
  const change = (fields) => setView((current) => ({ ...current, ...fields }));
  const totals = useMemo(() => totalItems(rows, currency), [rows, currency]);
  const shown = useMemo(() => arrangeItems(rows, view, currency), [rows, view, currency]);

  const noneShown = (
    <Blank message={t(`item.noneAre.${view.status}`)}>
      {view.status !== 'all' && (
        <Button small kind="soft" title={t('item.showAll')} onPress={() => change({ status: 'all' })} />
      )}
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
              renderItem={({ item: row }) => <ShelfCard {...row} sort={view.sort} />}
              initialNumToRender={4}
              maxToRenderPerBatch={5}
              windowSize={7}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[CONTENT, styles.content]}
              ListHeaderComponent={<ShelfHeader totals={totals} view={view} onChange={change} />}
              ListEmptyComponent={noneShown}
            />
          ) : (
            <Blank icon="cube-outline" title={t('item.emptyTitle')} message={t('item.empty')} />
          )
        }
      </Loaded>
      <AddButton label={t('item.add')} onPress={() => router.navigate('/item/form')} />
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: 0, paddingBottom: ADD_BUTTON_CLEARANCE } });

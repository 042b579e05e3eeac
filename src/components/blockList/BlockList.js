import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useCategories } from '../../hooks/categories';
import { usePagedQuery } from '../../hooks/data';
import { loadBlockPage } from '../../services/blockList';
import { Blank } from '../common/Blank';
import { Loaded } from '../common/Loaded';
import { CONTENT } from '../common/Screen';
import { ListedBlock } from './ListedBlock';

/** The blocks of a `filter` (see `loadBlockPage`), newest first, scrolling as one with `header`. */
export function BlockList({ filter, header, emptyMessage }) {
  const query = usePagedQuery(loadBlockPage, filter);
  const { byId, isLoaded } = useCategories();
  const rows = useMemo(
    () => query.data?.pages.flatMap(({ blocks, names }) => blocks.map((block) => ({ block, names }))) ?? [],
    [query.data],
  );
  function renderRow({ item: row }) {
    const category = byId[row.block.categoryId];
    return category && <ListedBlock {...row} category={category} />;
  }
  return (
    <FlatList
      data={isLoaded ? rows : []}
      keyExtractor={(row) => row.block.id}
      renderItem={renderRow}
      initialNumToRender={6}
      windowSize={7}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CONTENT, styles.content]}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Loaded query={query}>{() => (rows.length ? null : <Blank message={emptyMessage} />)}</Loaded>
      }
    />
  );
}

// A list measures its rows without the container's gap, so rows bring their own margin.
const styles = StyleSheet.create({ content: { gap: 0 } });

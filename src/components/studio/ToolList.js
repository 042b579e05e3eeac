import { FlatList, StyleSheet } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '../common/AddButton';
import { Blank } from '../common/Blank';
import { Loaded } from '../common/Loaded';
import { CONTENT } from '../common/Screen';

/** The records of a query, a plain list or a paged one, each drawn by `draw`. `blank` has the props of its empty state. */
export function ToolList({ query, draw, blank, header }) {
  return (
    <Loaded query={query}>
      {(data) => (
        <FlatList
          data={data.pages ? data.pages.flatMap((page) => page.rows) : data}
          keyExtractor={(record) => record.id}
          renderItem={({ item }) => draw(item)}
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
          initialNumToRender={6}
          windowSize={7}
          contentContainerStyle={[CONTENT, styles.content]}
          ListHeaderComponent={header}
          ListEmptyComponent={blank && <Blank {...blank} />}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, paddingBottom: ADD_BUTTON_CLEARANCE } });

import { FlatList, StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { RADIUS } from '../../theme';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../common/AddButton';
import { Blank } from '../common/Blank';
import { Card } from '../common/Card';
import { FILL } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { CONTENT } from '../common/Screen';
import { LINK_ICONS } from '../link/linkIcons';

/** The frame that the lists of people, places and tags share. `children` draws one of the query's `rows`. */
export function ListingList({ kind, query, rows, header, onAdd, onEndReached, children }) {
  const { t } = useFormat();
  const empty = (
    <Blank icon={LINK_ICONS[kind]} title={t(`directory.${kind}.emptyTitle`)} message={t(`directory.${kind}.empty`)} />
  );
  return (
    <View style={FILL}>
      <FlatList
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item: row }) => (
          <Card flush style={styles.card}>
            {children(row)}
          </Card>
        )}
        windowSize={7}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[CONTENT, styles.content]}
        ListHeaderComponent={header}
        ListFooterComponent={<Loaded query={query}>{() => (rows.length ? null : empty)}</Loaded>}
      />
      <AddButton label={t(`directory.${kind}.add`)} onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingBottom: ADD_BUTTON_CLEARANCE },
  card: { marginBottom: 8, paddingVertical: 0, borderRadius: RADIUS.tile },
});

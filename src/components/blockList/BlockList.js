/*
 * The one list of blocks: for search, rank entries and every person, place, item and tag.
 *
 * A block is listed if it passes every key of the `filter`:
 *
 *   categoryIds   it is in one of these, or in a descendant
 *   refIds        it links to one of these people, places, items or tags, or to a tag's descendant
 *   first, last   it meets these dates; either may be left out. Only its part inside them counts, and only the
 *                 entries dated in them
 *   text          it holds each of these typed words in some field
 *   emotion, hasMoney, hasPhotos
 *   entries       { label, currency, direction }, each optional, makes it a list of money. The dates then choose
 *                 entries and not blocks, and only such entries are shown and summed. Labels compare as names do, and
 *                 '' is no label. Upkeep in no block is listed too, unless the filter asks something of the block;
 *                 with `categoryIds: []` it is listed alone
 *   and           further filters of categories, links, dates, emotion, money and photos
 */
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { narrowedBy } from '../../domain/narrowing';
import { useBlockList } from '../../hooks/blockList';
import { useCategories } from '../../hooks/categories';
import { useFormat } from '../../hooks/useFormat';
import { Blank } from '../common/Blank';
import { Button } from '../common/Button';
import { Down } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { CONTENT } from '../common/Screen';
import { BulkBar } from './BulkBar';
import { ListedBlock } from './ListedBlock';
import { ListTotals } from './ListTotals';
import { LooseEntries } from './LooseEntries';
import { NarrowingChips } from './NarrowingChips';
import { useTicks } from './useTicks';

/** The keeper's `narrowers` and sort, for a screen that keeps them while its list is away. */
export function useListView() {
  const [view, setView] = useState({ narrowers: [], isOldestFirst: false });
  return useMemo(() => ({ ...view, change: (fields) => setView({ ...view, ...fields }) }), [view]);
}

/**
 * It scrolls as one with `header`. `lead` stands between its chips and its totals. `footer` stays under it, and makes
 * way while blocks are being selected.
 */
export function BlockList({ filter: ownFilter, view: keptView, header, lead, footer, emptyMessage }) {
  const { t } = useFormat();
  const ownView = useListView();
  const view = keptView ?? ownView;
  const filter = narrowedBy(ownFilter, view.narrowers);
  const { query, rows, totals } = useBlockList(filter, view.isOldestFirst);
  const { byId, isLoaded } = useCategories();
  const ticks = useTicks(filter, rows);
  const list = useRef(null);
  useEffect(() => void list.current.scrollToOffset({ offset: 0, animated: false }), [filter.text]);

  const isNarrowed = view.narrowers.length > 0;
  const looseEntries = totals?.looseEntries ?? [];
  const isEmpty = !rows.length && !looseEntries.length;
  function renderRow({ item: row }) {
    const category = byId[row.block.categoryId];
    const isTicked = ticks.selection ? ticks.isTicked(row.block.id) : undefined;
    return category && <ListedBlock {...row} category={category} isTicked={isTicked} ticking={ticks.actions} />;
  }
  return (
    <>
      <FlatList
        ref={list}
        data={isLoaded ? rows : []}
        keyExtractor={(row) => row.block.id}
        renderItem={renderRow}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={5}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[CONTENT, styles.content]}
        ListHeaderComponent={
          <Down>
            {header}
            {(!isEmpty || isNarrowed || keptView) && <NarrowingChips view={view} />}
            {lead}
            {!isEmpty && (
              <ListTotals totals={totals} view={view}>
                {rows.length > 0 && !ticks.selection && (
                  <Button
                    small
                    kind="soft"
                    title={t('bulk.select')}
                    label={t('bulk.selectBlocks')}
                    onPress={() => ticks.actions.begin()}
                  />
                )}
              </ListTotals>
            )}
            {looseEntries.length > 0 && <LooseEntries entries={looseEntries} />}
          </Down>
        }
        ListFooterComponent={
          <Loaded query={query}>
            {() => isEmpty && <Blank message={isNarrowed ? t('blockList.nonePasses') : emptyMessage} />}
          </Loaded>
        }
      />
      {ticks.selection ? <BulkBar ticks={ticks} total={totals?.count} /> : footer}
    </>
  );
}

// A list measures its rows without the container's gap, so rows bring their own margin.
const styles = StyleSheet.create({ content: { gap: 0 } });

import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { callService } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadWritings } from '../../services/writings';
import { GUTTER } from '../../theme';
import { useListView } from '../blockList/BlockList';
import { Chip } from '../common/Chip';
import { Across, FILL } from '../common/Layout';
import { SearchBox } from '../common/SearchBox';
import { Segmented } from '../common/Segmented';
import { ItemShelf } from '../item/ItemShelf';
import { Matches } from './Matches';
import { NameList } from './NameList';
import { TagTree } from './TagTree';

const LISTS = { person: NameList, place: NameList, item: ItemShelf, tag: TagTree };

// Folds all names and texts while the keyboard comes up. A failure is left for the search to meet and show.
const expectSearch = () => callService(loadWritings, '').catch(() => {});

const Lists = memo(function Lists() {
  const { t } = useFormat();
  const [kind, setKind] = useState('item');
  const List = LISTS[kind];
  return (
    <>
      <View style={styles.controls}>
        <Segmented
          label={t('tabs.index')}
          options={Object.keys(LISTS).map((value) => ({ value, title: t(`kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <List key={kind} kind={kind} />
    </>
  );
});

/** The search box, over its matches or else one kind's list. Each keeps its filter and sort while the other shows. */
export function Directory() {
  const { t } = useFormat();
  const [typed, setTyped] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  const view = useListView();
  const wanted = typed.trim();
  const isSearching = showsAll || wanted !== '';
  return (
    <>
      <Across style={styles.controls}>
        <SearchBox
          label={t('directory.search')}
          enterKeyHint="search"
          value={typed}
          onChange={setTyped}
          onFocus={expectSearch}
          style={FILL}
        />
        {!wanted && (
          <Chip
            role="checkbox"
            title={t('directory.allBlocks')}
            isChosen={showsAll}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </Across>
      {isSearching && <Matches typed={wanted} view={view} />}
      <View style={isSearching ? styles.away : FILL}>
        <Lists />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  away: { display: 'none' },
});

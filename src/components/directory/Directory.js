import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { GUTTER } from '../../theme';
import { Down } from '../common/Layout';
import { SearchBox } from '../common/SearchBox';
import { Segmented } from '../common/Segmented';
import { ItemShelf } from '../item/ItemShelf';
import { Matches } from './Matches';
import { NameList } from './NameList';
import { TagTree } from './TagTree';

const LISTS = { person: NameList, place: NameList, item: ItemShelf, tag: TagTree };

/** The search box, over its matches or else one kind's list. */
export function Directory() {
  const { t } = useFormat();
  const [kind, setKind] = useState('item');
  const [typed, setTyped] = useState('');
  const wanted = typed.trim();
  const List = LISTS[kind];
  return (
    <>
      <Down style={styles.controls}>
        <SearchBox label={t('directory.search')} value={typed} onChange={setTyped} />
        {!wanted && (
          <Segmented
            label={t('tabs.index')}
            options={Object.keys(LISTS).map((value) => ({ value, title: t(`kinds.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
        )}
      </Down>
      {wanted ? <Matches typed={wanted} /> : <List key={kind} kind={kind} />}
    </>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: GUTTER, paddingBottom: 8 } });

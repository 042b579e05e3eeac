import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LINK_KINDS } from '../../domain/block';
import { parseChoice, parseNewChoice } from '../../domain/links';
import { refusalOf } from '../../domain/refusal';
import { useLiveQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadLinkOptions } from '../../services/linkChoices';
import { openOverlay } from '../../store/overlays';
import { GUTTER } from '../../theme';
import { Field } from '../common/Field';
import { Loaded } from '../common/Loaded';
import { SearchBox } from '../common/SearchBox';
import { Segmented } from '../common/Segmented';
import { Sheet } from '../common/Sheet';
import { OptionList } from './OptionList';

function OneNameSheet({ title, close }) {
  const { t } = useFormat();
  const [kind, setKind] = useState('tag');
  const [{ typed, error }, setSearch] = useState({ typed: '' });
  const query = useLiveQuery(loadLinkOptions, kind, null);
  // Until they are loaded, the options are still those of the kind before.
  const offer = query.isPlaceholderData ? undefined : query.data;
  const name = typed.trim();
  const pick = (parse) => setSearch({ typed, error: refusalOf(() => close(parse())) });
  return (
    <Sheet title={title} close={close} holdsList>
      <Field error={error} style={styles.controls}>
        <Segmented
          label={title}
          options={LINK_KINDS.map((value) => ({ value, title: t(`kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <SearchBox
          label={t(kind === 'tag' ? 'link.searchTags' : 'link.search')}
          autoCapitalize={kind === 'tag' ? 'none' : 'words'}
          enterKeyHint="done"
          onSubmitEditing={() => name && offer && pick(() => parseChoice(kind, offer, typed))}
          value={typed}
          onChange={(text) => setSearch({ typed: text })}
        />
      </Field>
      <Loaded query={{ error: query.error, refetch: query.refetch, data: offer }}>
        {() => (
          <OptionList
            kind={kind}
            offer={offer}
            typed={typed}
            onPick={close}
            onCreate={() => pick(() => parseNewChoice(kind, offer.options, typed))}
            emptyMessage={t(`link.empty.${kind}`)}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

/** Resolves to the choice of one person, place, item or tag, perhaps a new one, or to undefined. */
export const pickOneName = (props) => openOverlay(OneNameSheet, props);

const styles = StyleSheet.create({ controls: { marginHorizontal: GUTTER, marginBottom: 4 } });

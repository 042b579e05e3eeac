import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { isAmong, parseChoice, parseNewChoice, withChoices, withUnsaved, withoutChoice } from '../../domain/links';
import { refusalOf } from '../../domain/refusal';
import { useLiveQuery, useOnceQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadLinkOptions } from '../../services/linkChoices';
import { openOverlay } from '../../store/overlays';
import { GUTTER } from '../../theme';
import { Button } from '../common/Button';
import { ask } from '../common/Dialog';
import { Field } from '../common/Field';
import { Loaded } from '../common/Loaded';
import { SearchBox } from '../common/SearchBox';
import { Sheet } from '../common/Sheet';
import { ChoiceChips } from './ChoiceChips';
import { OptionList } from './OptionList';

function LinkSheet({ kind, categoryId = null, value, onChange, close }) {
  const { t } = useFormat();
  // Live, because an item can be brought back from here.
  const query = useLiveQuery(loadLinkOptions, kind, categoryId);
  const [chosen, setChosen] = useState(value);
  const [{ typed, error }, setSearch] = useState({ typed: '' });
  const offer = useMemo(() => query.data && withUnsaved(kind, query.data, chosen), [kind, query.data, chosen]);
  const name = typed.trim();

  function choose(choices) {
    setChosen(choices);
    onChange(choices);
    setSearch({ typed: '' });
  }
  const toggle = (choice) =>
    choose(isAmong(chosen, choice) ? withoutChoice(chosen, choice) : withChoices(chosen, [choice]));
  /** Adds the choice that `parse` returns, and tells whether there was one. */
  function add(parse) {
    const refusal = refusalOf(() => choose(withChoices(chosen, [parse()])));
    if (refusal) setSearch({ typed, error: refusal });
    return !refusal;
  }
  const parseTyped = () => parseChoice(kind, offer, typed, chosen);
  const addTyped = () => !name || add(parseTyped);

  // Text still in the box is neither dropped nor added without a word.
  async function dismiss() {
    if (!name) return close();
    const adding = refusalOf(parseTyped)
      ? []
      : [{ title: t('link.create', { name: parseTyped().name }), value: 'add' }];
    const answer = await ask({
      title: t('picker.notAdded', { name }),
      actions: [...adding, { title: t('picker.leaveOut'), kind: 'soft', value: 'leave' }],
      cancel: t('discard.keep'),
    });
    if (answer === 'add') addTyped();
    if (answer) close();
  }

  const footer = (
    <>
      {chosen.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.chosen}>
          <ChoiceChips choices={[...chosen].reverse()} onRemove={toggle} style={styles.chip} />
        </ScrollView>
      )}
      <Button title={t('common.done')} onPress={() => addTyped() && close()} />
    </>
  );
  return (
    <Sheet title={t(`kinds.${kind}`)} close={dismiss} holdsList footer={footer}>
      <Loaded query={query}>
        {() => (
          <>
            <Field error={error} style={styles.search}>
              <SearchBox
                label={t(kind === 'tag' ? 'link.searchTags' : 'link.search')}
                autoFocus={!query.data.options.length}
                autoCapitalize={kind === 'tag' ? 'none' : 'words'}
                enterKeyHint="done"
                submitBehavior="submit"
                blurOnSubmit={false}
                onSubmitEditing={addTyped}
                value={typed}
                onChange={(text) => setSearch({ typed: text })}
              />
            </Field>
            <OptionList
              kind={kind}
              offer={name ? offer : query.data}
              typed={typed}
              chosen={chosen}
              onPick={toggle}
              onCreate={() => add(() => parseNewChoice(kind, offer.options, typed))}
              emptyMessage={t(`link.empty.${kind}`)}
            />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

/**
 * The one picker for people, places, items and tags. `value` is a list of choices (see `domain/links.js`), and
 * `onChange` hears of every change at once, so no way of closing the sheet loses one.
 */
export const pickLinks = (props) => openOverlay(LinkSheet, props);

function ItemSheet({ title, close }) {
  const { t } = useFormat();
  const [typed, setTyped] = useState('');
  return (
    <Sheet title={title} close={close} holdsList>
      <SearchBox label={t('common.search')} value={typed} onChange={setTyped} style={styles.search} />
      <Loaded query={useOnceQuery(loadLinkOptions, 'item', null)}>
        {(offer) => (
          <OptionList
            kind="item"
            offer={offer}
            typed={typed}
            onPick={close}
            emptyMessage={t(offer.options.length ? 'fields.noMatch' : 'link.noItems')}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

/** Resolves to the choice of one item in use, or undefined. */
export const pickOneItem = (props) => openOverlay(ItemSheet, props);

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 4 },
  chosen: { gap: 8, alignItems: 'center' },
  chip: { maxWidth: 280 },
});

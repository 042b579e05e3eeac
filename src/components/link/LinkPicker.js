import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { isAmong, optionNamed, optionToChoice, parseChoice, withChoices, withoutChoice } from '../../domain/links';
import { useOnceQuery } from '../../hooks/data';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { loadLinkOptions } from '../../services/linkChoices';
import { openOverlay } from '../../store/overlays';
import { GUTTER } from '../../theme';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Loaded } from '../common/Loaded';
import { Row } from '../common/Row';
import { SearchBox } from '../common/SearchBox';
import { Sheet } from '../common/Sheet';
import { ChoiceChips } from './ChoiceChips';
import { OptionList } from './OptionList';

function LinkSheet({ kind, categoryId = null, value, onChange, close }) {
  const { t } = useFormat();
  const query = useOnceQuery(loadLinkOptions, kind, categoryId);
  const [chosen, setChosen] = useState(value);
  const search = useForm({ typed: '' });
  const { typed } = search.values;
  const options = query.data?.options ?? [];

  function choose(choices) {
    setChosen(choices);
    onChange(choices);
    search.set({ typed: '' });
  }
  // Text still in the box when Done is tapped was meant to be added.
  const addTyped = () =>
    search.submit(() => typed.trim() && choose(withChoices(chosen, [parseChoice(kind, options, typed)])));
  function toggle(option) {
    const choice = optionToChoice(kind, option);
    choose(isAmong(chosen, choice) && !typed ? withoutChoice(chosen, choice) : withChoices(chosen, [choice]));
  }

  const isNew = typed.trim() && !optionNamed(kind, options, typed);
  const footer = (
    <>
      {chosen.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.chosen}>
          <ChoiceChips choices={[...chosen].reverse()} onRemove={(choice) => choose(withoutChoice(chosen, choice))} />
        </ScrollView>
      )}
      <Button title={t('common.done')} onPress={async () => (await addTyped()) && close()} />
    </>
  );
  return (
    <Sheet title={t(`kinds.${kind}`)} close={close} holdsList footer={footer}>
      <Loaded query={query}>
        {(offer) => (
          <>
            <Field error={search.error} style={styles.search}>
              <SearchBox
                label={t(kind === 'tag' ? 'link.searchTags' : 'link.search')}
                autoFocus={!options.length}
                autoCapitalize={kind === 'tag' ? 'none' : 'words'}
                enterKeyHint="done"
                submitBehavior="submit"
                blurOnSubmit={false}
                onSubmitEditing={addTyped}
                {...search.field('typed')}
              />
            </Field>
            <OptionList
              kind={kind}
              offer={offer}
              typed={typed}
              chosenIds={chosen.map((choice) => choice.refId)}
              onPick={toggle}
              header={
                isNew ? (
                  <Row icon="add-circle-outline" title={t('link.create', { name: typed.trim() })} onPress={addTyped} />
                ) : null
              }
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
            onPick={(option) => close(optionToChoice('item', option))}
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
  chosen: { gap: 8 },
});

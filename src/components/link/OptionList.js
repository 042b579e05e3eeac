import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { choiceKey, isAmong, matchOptions, optionNamed, optionToChoice } from '../../domain/links';
import { useFormat } from '../../hooks/useFormat';
import { GUTTER } from '../../theme';
import { Blank } from '../common/Blank';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { Txt } from '../common/Txt';
import { bringBack } from '../item/bringBack';

const MAX_INDENT = 5;

/** Matches while something is typed. Otherwise the usual ones, then the rest; tags keep their whole tree. */
function linesOf(kind, offer, typed) {
  const lines = (section, options) =>
    options.map((option) => ({ key: section + choiceKey(optionToChoice(kind, option)), section, option }));
  if (typed.trim()) return lines('match', matchOptions(kind, offer, typed));
  const { usual, options } = offer;
  if (!usual.length) return lines('all', options);
  const headed = (section, list) => (list.length ? [{ key: section, section }, ...lines(section, list)] : []);
  const rest = kind === 'tag' ? options : options.filter((option) => !usual.includes(option));
  return [...headed('usual', usual), ...headed('all', rest)];
}

/** A retired item cannot be linked, and is listed so that nobody makes its twin unawares. */
function RetiredRow({ item, onBack }) {
  const format = useFormat();
  const { t } = format;
  const action = (
    <Button
      small
      kind="soft"
      title={t('item.bringBack')}
      label={t('picker.bringBack', { name: item.name })}
      onPress={async () => (await bringBack(item, format)) && onBack()}
    />
  );
  return (
    <Row title={item.name} detail={`${t('item.status.retired')} · ${format.date(item.retiredOn)}`} action={action} />
  );
}

/**
 * The picker's list. With the `chosen` its rows are checkboxes; without, buttons. `onPick` gets a choice.
 * With `onCreate`, a typed name that is not stored can be added.
 */
export function OptionList({ kind, offer, typed, chosen, onPick, onCreate, emptyMessage }) {
  const format = useFormat();
  const { t } = format;
  const lines = useMemo(() => linesOf(kind, offer, typed), [kind, offer, typed]);

  function line({ item: { section, option } }) {
    if (!option) {
      return (
        <Txt variant="label" role="heading" aria-level={3} style={styles.heading}>
          {t(`link.${section}`)}
        </Txt>
      );
    }
    const choice = optionToChoice(kind, option);
    const isChosen = chosen && isAmong(chosen, choice);
    if (option.retiredOn && !isChosen) return <RetiredRow item={option} onBack={() => onPick(choice)} />;
    const isInTree = kind === 'tag' && section === 'all';
    const detail = option.purchasedOn && t('item.boughtOn', { date: format.date(option.purchasedOn) });
    return (
      <Row
        isUncut
        title={isInTree ? option.leaf : option.name}
        label={detail ? `${option.name}, ${detail}` : option.name}
        detail={detail}
        indent={isInTree ? Math.min(option.depth, MAX_INDENT) : 0}
        role={chosen ? 'checkbox' : 'button'}
        isChosen={isChosen}
        onPress={() => onPick(choice)}
      />
    );
  }

  const name = typed.trim();
  const header =
    onCreate && name && !optionNamed(kind, offer.options, typed) ? (
      <Row icon="add-circle-outline" title={t('link.create', { name })} onPress={onCreate} />
    ) : null;
  return (
    <FlatList
      data={lines}
      renderItem={line}
      windowSize={5}
      initialNumToRender={12}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={header ? null : <Blank message={emptyMessage} />}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 } });

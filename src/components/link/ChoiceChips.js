import { choiceKey } from '../../domain/links';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../common/Chip';
import { LINK_ICONS } from './linkIcons';

/** A chip for each choice, which a tap removes. The caller lays them out. */
export function ChoiceChips({ choices, onRemove }) {
  const { t } = useFormat();
  return choices.map((choice) => (
    <Chip
      key={choiceKey(choice)}
      icon={LINK_ICONS[choice.kind]}
      trailingIcon="close"
      title={choice.name}
      label={t('block.remove', { name: choice.name })}
      onPress={() => onRemove(choice)}
    />
  ));
}

import { choiceKey, shortTagPath } from '../../domain/links';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../common/Chip';
import { LINK_ICONS } from './linkIcons';

/** A chip for each choice, which a tap removes. The caller lays them out. */
export function ChoiceChips({ choices, onRemove, style }) {
  const { t } = useFormat();
  return choices.map((choice) => (
    <Chip
      key={choiceKey(choice)}
      icon={LINK_ICONS[choice.kind]}
      trailingIcon="close"
      title={choice.kind === 'tag' ? shortTagPath(choice.name) : choice.name}
      isUncut
      style={style}
      label={t('block.remove', { name: choice.name })}
      onPress={() => onRemove(choice)}
    />
  ));
}

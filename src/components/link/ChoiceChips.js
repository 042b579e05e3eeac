import { choiceKey, shortTagPath } from '../../domain/links';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../common/Chip';
import { LINK_ICONS } from './linkIcons';

/** A choice, which a tap removes. */
export function ChoiceChip({ choice, onRemove, style }) {
  const { t } = useFormat();
  return (
    <Chip
      icon={LINK_ICONS[choice.kind]}
      trailingIcon="close"
      title={choice.kind === 'tag' ? shortTagPath(choice.name) : choice.name}
      isUncut
      style={style}
      label={t('block.remove', { name: choice.name })}
      onPress={() => onRemove(choice)}
    />
  );
}

/** The caller lays them out. */
export const ChoiceChips = ({ choices, ...props }) =>
  choices.map((choice) => <ChoiceChip key={choiceKey(choice)} choice={choice} {...props} />);

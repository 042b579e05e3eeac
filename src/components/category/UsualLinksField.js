import { LINK_KINDS } from '../../domain/block';
import { withoutChoice } from '../../domain/links';
import { useFormat } from '../../hooks/useFormat';
import { editLinks } from '../block/LinkedNames';
import { Chip } from '../common/Chip';
import { Field } from '../common/Field';
import { Across } from '../common/Layout';
import { pickOption } from '../common/OptionSheet';
import { ChoiceChips } from '../link/ChoiceChips';
import { LINK_ICONS } from '../link/linkIcons';

/** The `links` of a category's form: what each new block of it starts with. */
export function UsualLinksField({ form, categoryId }) {
  const { t } = useFormat();
  const { links } = form.values;
  async function add() {
    const options = LINK_KINDS.map((kind) => ({ value: kind, title: t(`block.add.${kind}`), icon: LINK_ICONS[kind] }));
    const kind = await pickOption({ title: t('usual.links'), options });
    if (kind) await editLinks(form, kind, categoryId);
  }
  return (
    <Field label={t('usual.links')}>
      <Across wrap>
        <ChoiceChips choices={links} onRemove={(choice) => form.set({ links: withoutChoice(links, choice) })} />
        <Chip icon="add" title={t('usual.addLink')} onPress={add} />
      </Across>
    </Field>
  );
}

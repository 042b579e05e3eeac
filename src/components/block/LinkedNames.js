import { LINK_KINDS } from '../../domain/block';
import { isAmong, withChoices, withoutChoice } from '../../domain/links';
import { useLiveQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadPreviousChoices } from '../../services/linkChoices';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { Across } from '../common/Layout';
import { Row } from '../common/Row';
import { ChoiceChips } from '../link/ChoiceChips';
import { pickLinks } from '../link/LinkPicker';

const ofKind = (links, kind) => links.filter((link) => link.kind === kind);

/** Opens the picker on one kind of the draft's links. */
export const editLinks = (form, kind, categoryId = form.values.categoryId) =>
  pickLinks({
    kind,
    categoryId,
    value: ofKind(form.values.links, kind),
    onChange: (chosen) =>
      form.set(({ links }) => ({ links: [...links.filter((link) => link.kind !== kind), ...chosen] })),
  });

/** Offers what the category's last few blocks linked to and the draft does not. */
export function SameAsBefore({ form, block }) {
  const { t, list } = useFormat();
  const { categoryId, links } = form.values;
  const { data = [] } = useLiveQuery(loadPreviousChoices, categoryId, block.startSec);
  const missing = data.filter((choice) => !isAmong(links, choice));
  if (!missing.length) return null;
  return (
    <Card flush>
      <Row
        icon="repeat-outline"
        title={t('block.sameAsBefore')}
        label={t('block.sameAsBefore')}
        detail={list(missing.map((choice) => choice.name))}
        onPress={() => form.set({ links: withChoices(links, missing) })}
      />
    </Card>
  );
}

export function LinkedNames({ form }) {
  const { t } = useFormat();
  const { links } = form.values;
  const remove = (choice) => form.set({ links: withoutChoice(links, choice) });
  if (!links.length) return null;
  return (
    <Field label={t('block.linked')}>
      <Across wrap>
        <ChoiceChips choices={LINK_KINDS.flatMap((kind) => ofKind(links, kind))} onRemove={remove} />
      </Across>
    </Field>
  );
}

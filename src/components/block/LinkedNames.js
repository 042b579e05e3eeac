import { LINK_KINDS } from '../../domain/block';
import { choiceKey, isAmong, withChoices, withoutChoice } from '../../domain/links';
import { useLiveQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadPreviousChoices } from '../../services/linkChoices';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { FirstFew } from '../common/FirstFew';
import { formPart } from '../common/formPart';
import { Across } from '../common/Layout';
import { Row } from '../common/Row';
import { ChoiceChip } from '../link/ChoiceChips';
import { pickLinks } from '../link/LinkPicker';

const FIRST_LINKS = 24;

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

function Offer({ form, choices }) {
  const { t, list } = useFormat();
  const { links } = form.values;
  const missing = choices.filter((choice) => !isAmong(links, choice));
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

function OfferOfOtherCategory({ form, block }) {
  const { data = [] } = useLiveQuery(loadPreviousChoices, form.values.categoryId, block.startSec);
  return <Offer form={form} choices={data} />;
}

/** Offers what the category's last few blocks linked to and the draft does not. `choices` are the stored category's. */
export const SameAsBefore = formPart(['categoryId', 'links'], function SameAsBefore({ form, block, choices }) {
  if (form.values.categoryId === block.categoryId) return <Offer form={form} choices={choices} />;
  return <OfferOfOtherCategory form={form} block={block} />;
});

export const LinkedNames = formPart(['links'], function LinkedNames({ form }) {
  const { t } = useFormat();
  const { links } = form.values;
  const remove = (choice) => form.set({ links: withoutChoice(links, choice) });
  if (!links.length) return null;
  return (
    <Field label={t('block.linked')}>
      <Across wrap>
        <FirstFew
          entries={LINK_KINDS.flatMap((kind) => ofKind(links, kind))}
          first={FIRST_LINKS}
          mustShow={(choice) => !isAmong(form.start.links, choice)}
        >
          {(choice) => <ChoiceChip key={choiceKey(choice)} choice={choice} onRemove={remove} />}
        </FirstFew>
      </Across>
    </Field>
  );
});

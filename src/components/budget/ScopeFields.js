import { BUDGET_SCOPES } from '../../domain/budgets';
import { useOnceQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadLinkOptions } from '../../services/linkChoices';
import { CategoryField } from '../category/CategoryField';
import { Choices } from '../common/Choices';
import { Field } from '../common/Field';
import { Loaded } from '../common/Loaded';
import { pickOption } from '../common/OptionSheet';
import { PickerBox } from '../common/PickerBox';

function TagField({ value, onChange, error }) {
  const { t } = useFormat();
  const label = t('budget.tag');
  async function pick(tags) {
    const id = await pickOption({
      title: label,
      options: tags.map((tag) => ({ value: tag.id, title: tag.name, isUncut: true })),
      value,
    });
    if (id) onChange(id);
  }
  return (
    <Loaded query={useOnceQuery(loadLinkOptions, 'tag', null)}>
      {({ options: tags }) => (
        <Field label={label} error={error} hint={tags.length ? null : t('budget.noTags')}>
          {tags.length > 0 && (
            <PickerBox
              label={label}
              text={tags.find((tag) => tag.id === value)?.name}
              isUncut
              isInvalid={Boolean(error)}
              onPress={() => pick(tags)}
            />
          )}
        </Field>
      )}
    </Loaded>
  );
}

/** What a budget counts: everything, or one category or tag with its descendants. */
export function ScopeFields({ form }) {
  const { t } = useFormat();
  const { scopeType } = form.values;
  return (
    <>
      <Choices
        label={t('budget.scope')}
        options={BUDGET_SCOPES.map((value) => ({ value, title: t(`budget.scopes.${value}`) }))}
        value={scopeType}
        onChange={(chosen) => chosen !== scopeType && form.set({ scopeType: chosen, scopeId: null })}
      />
      {scopeType === 'category' && <CategoryField {...form.field('scopeId')} />}
      {scopeType === 'tag' && <TagField {...form.field('scopeId')} />}
    </>
  );
}

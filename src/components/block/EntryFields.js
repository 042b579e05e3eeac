import { TEXT_LIMITS } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { MoneyField } from '../common/MoneyField';
import { Card } from '../common/Card';
import { Choices } from '../common/Choices';
import { DateField } from '../common/DateField';
import { IconButton } from '../common/IconButton';
import { Across, Down, FILL } from '../common/Layout';
import { TextField } from '../common/TextField';
import { NO_ITEM } from './EntryItem';

export const DIRECTIONS = {
  expense: { icon: 'arrow-up-circle-outline', color: 'coral' },
  income: { icon: 'arrow-down-circle-outline', color: 'green' },
};

/** One money entry of a draft. `row` is its `draftRow`, and `children` say what it has to do with an item. */
export function EntryFields({ entry, date, row, autoFocus, children }) {
  const { t } = useFormat();
  return (
    <Card>
      <MoneyField
        autoFocus={autoFocus}
        value={entry.amount}
        onChange={(amount) => row.change({ amount }, 'amount')}
        currency={entry.currency}
        onCurrencyChange={(currency) => row.change({ currency }, 'amount')}
        error={row.errors.amount}
      />
      <TextField
        label={t('block.entry.label')}
        placeholder={t('block.entry.labelPrompt')}
        limit={TEXT_LIMITS.name}
        value={entry.label}
        onChange={(label) => row.change({ label }, 'label')}
        error={row.errors.label}
      />
      <DateField
        label={t('fields.date')}
        value={date}
        onChange={(picked) => row.change({ pickedDate: picked ?? '' }, 'date')}
        error={row.errors.date}
      />
      {children}
      <Across>
        <Down style={FILL}>
          <Choices
            options={Object.keys(DIRECTIONS).map((value) => ({ value, title: t(`kinds.${value}`) }))}
            value={entry.direction}
            onChange={(direction) => row.change({ direction, ...(direction === 'income' && NO_ITEM) })}
          />
        </Down>
        <IconButton icon="trash-outline" color="coral" label={t('block.entry.remove')} onPress={row.remove} />
      </Across>
    </Card>
  );
}

import { router } from 'expo-router';
import { parseAmount } from '../../domain/money';
import { TEXT_LIMITS } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { MoneyField } from '../common/MoneyField';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Choices } from '../common/Choices';
import { DateField } from '../common/DateField';
import { IconButton } from '../common/IconButton';
import { Across, Down, FILL } from '../common/Layout';
import { TextField } from '../common/TextField';
import { pickOneItem } from '../link/LinkPicker';

export const DIRECTIONS = {
  expense: { icon: 'arrow-up-circle-outline', color: 'coral' },
  income: { icon: 'arrow-down-circle-outline', color: 'green' },
};

const NO_ITEM = { itemId: null, itemName: null };

/** An expense can be the upkeep of an item, or the price of a new one. */
function ItemChips({ entry, date, row }) {
  const { t, decimalMark } = useFormat();
  async function pickItem() {
    const item = await pickOneItem({ title: t('block.entry.upkeep') });
    if (item) row.change({ itemId: item.refId, itemName: item.name });
  }
  function trackAsItem() {
    const { label, currency } = entry;
    const priceMinor = parseAmount(entry.amount, { currency, decimalMark });
    router.push({ pathname: '/item/form', params: { name: label.trim(), priceMinor, currency, purchasedOn: date } });
  }
  if (entry.itemId) {
    const title = t('block.entry.upkeepOf', { name: entry.itemName });
    return (
      <Across>
        <Chip
          icon="build-outline"
          trailingIcon="close"
          title={title}
          label={t('common.clear', { label: title })}
          onPress={() => row.change(NO_ITEM)}
        />
      </Across>
    );
  }
  return (
    <Across wrap>
      <Chip icon="cube-outline" title={t('block.entry.track')} onPress={() => row.attempt('amount', trackAsItem)} />
      <Chip icon="build-outline" title={t('block.entry.upkeep')} onPress={pickItem} />
    </Across>
  );
}

/** One money entry of a draft. `row` is its `draftRow`. */
export function EntryFields({ entry, date, row, autoFocus }) {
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
      {entry.direction === 'expense' && <ItemChips entry={entry} date={date} row={row} />}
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

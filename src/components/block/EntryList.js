import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { entryDateOf } from '../../domain/blockDraft';
import { useLiveQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadBoughtItem } from '../../services/itemTies';
import { useToday } from '../../store/ticker';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { draftRow } from './draftRows';
import { DIRECTIONS, EntryFields } from './EntryFields';
import { EntryItem } from './EntryItem';

/** A saved entry is one line until it is tapped or changed; a new one opens with its amount ready for typing. */
function Entry({ form, block, entry }) {
  const format = useFormat();
  const today = useToday();
  const stored = block.entries.find(({ id }) => id === entry.id);
  const [isOpen, setOpen] = useState(() => !form.start.entries.some((row) => dequal(row, entry)));
  const bought = useLiveQuery(loadBoughtItem, entry.id).data;
  const row = draftRow(form, 'entries', entry.id, ['amount', 'label', 'date']);
  const date = entryDateOf(entry, block, form.values, { zone: format.zone, today });
  if (isOpen || Object.values(row.errors).some(Boolean)) {
    return (
      <EntryFields entry={entry} date={date} row={row} autoFocus={!stored && !entry.amount}>
        <EntryItem entry={entry} bought={bought} row={row} isSaved={!form.isDirty} />
      </EntryFields>
    );
  }
  const { icon, color } = DIRECTIONS[entry.direction];
  const purchase = bought && format.t('block.entry.purchaseOf', { name: bought.name });
  const upkeep = entry.itemName && format.t('block.entry.upkeepOf', { name: entry.itemName });
  return (
    <Card flush>
      <Row
        leading={<IconDisc name={icon} color={color} />}
        title={format.entry(stored)}
        detail={[entry.label, purchase || upkeep].filter(Boolean).join(' · ')}
        value={format.date(date, 'short')}
        onPress={() => setOpen(true)}
      />
    </Card>
  );
}

export function EntryList({ form, block }) {
  const { t } = useFormat();
  const { entries } = form.values;
  if (!entries.length) return null;
  return (
    <Field label={t('block.money')}>
      {entries.map((entry) => (
        <Entry key={entry.id} form={form} block={block} entry={entry} />
      ))}
    </Field>
  );
}

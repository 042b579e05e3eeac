import { dequal } from 'dequal/lite';
import { memo, useMemo, useState } from 'react';
import { TIME_FIELDS, entryDateOf } from '../../domain/blockDraft';
import { indexById } from '../../domain/ids';
import { useLiveQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadPurchases } from '../../services/blockEditor';
import { useToday } from '../../store/ticker';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { FirstFew } from '../common/FirstFew';
import { formPart, useSame } from '../common/formPart';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { draftRow, hasRowError, useRowsForm } from './draftRows';
import { DIRECTIONS, EntryFields } from './EntryFields';
import { EntryItem } from './EntryItem';

const FIRST_ENTRIES = 12;

/** A saved entry is one line until it is tapped or changed; a new one opens with its amount ready for typing. */
const Entry = memo(function Entry({ form, block, times, entry, bought }) {
  const format = useFormat();
  const today = useToday();
  const stored = block.entries.find(({ id }) => id === entry.id);
  const [isOpen, setOpen] = useState(() => !form.start.entries.some((row) => dequal(row, entry)));
  const row = draftRow(form, 'entries', entry.id, ['amount', 'label', 'date']);
  const date = entryDateOf(entry, block, times, { zone: format.zone, today });
  if (isOpen || hasRowError(form, 'entries', entry.id)) {
    return (
      <EntryFields entry={entry} date={date} row={row} autoFocus={!stored && !entry.amount}>
        <EntryItem entry={entry} bought={bought} row={row} hasChanges={form.hasChanges} />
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
});

export const EntryList = formPart(['entries', ...TIME_FIELDS], function EntryList({ form, block }) {
  const { t } = useFormat();
  const { entries, startSec, endSec } = form.values;
  const shared = { form: useRowsForm(form), block, times: useSame({ startSec, endSec }) };
  const purchases = useLiveQuery(loadPurchases, block.id).data;
  const saved = useMemo(() => indexById(form.start.entries), [form.start]);
  const needsLook = (entry) => !dequal(entry, saved[entry.id]) || hasRowError(form, 'entries', entry.id);
  return (
    <Field label={t('block.money')}>
      <FirstFew entries={entries} first={FIRST_ENTRIES} mustShow={needsLook}>
        {(entry) => (
          <Entry key={entry.id} {...shared} entry={entry} bought={purchases && (purchases[entry.id] ?? null)} />
        )}
      </FirstFew>
    </Field>
  );
});

// Uses that are in no block.
import { addDays } from '../../domain/dates';
import { runAction } from '../../hooks/actions';
import { useLiveQuery } from '../../hooks/data';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { loadTallies, tallyUse } from '../../services/itemUse';
import { openOverlay } from '../../store/overlays';
import { Button } from '../common/Button';
import { DateField } from '../common/DateField';
import { ErrorLine } from '../common/Field';
import { FirstFew } from '../common/FirstFew';
import { IconButton } from '../common/IconButton';
import { Across, Down, FILL } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';
import { askAboutConflicts } from './askAboutConflicts';
import { lastUseOf } from './wording';

/** Takes the options of `tallyUse`. */
export const countUse = (tally) => askAboutConflicts(tally, (draft, options) => runAction(tallyUse, draft, options));

/** The button says so when today has a use already, since it would count another. */
export const countUseTitle = (figures, { t, today, zone }) =>
  t(lastUseOf(figures, zone) === today ? 'item.usedAgain' : 'item.usedToday');

function TallyLine({ itemId, date, uses }) {
  const format = useFormat();
  const label = format.date(date);
  const stepper = (icon, key, change) => (
    <IconButton
      icon={icon}
      color="plum"
      label={format.t(key, { label })}
      onPress={() => countUse({ itemId, date, change })}
    />
  );
  return (
    <Across gap={4}>
      <Txt variant="value" style={FILL}>
        {label}
      </Txt>
      {stepper('remove-circle-outline', 'metric.fewer', -1)}
      <Txt variant="strong">{format.t('item.useCount', { count: uses })}</Txt>
      {stepper('add-circle-outline', 'metric.more', 1)}
    </Across>
  );
}

function TallySheet({ item, close }) {
  const { t, today } = useFormat();
  const form = useForm({ itemId: item.id, date: item.retiredOn ?? addDays(today, -1) });
  return (
    <Sheet title={t('item.tallies.title')} close={close}>
      <Txt color="muted">{t('item.tallies.hint')}</Txt>
      <DateField label={t('fields.date')} {...form.field('date')} />
      <ErrorLine error={form.error} />
      <Button small kind="soft" icon="add" title={t('item.tallies.add')} onPress={() => form.submit(countUse)} />
      <Loaded query={useLiveQuery(loadTallies, item.id)}>
        {(tallies) => (
          <Down gap={0}>
            <FirstFew entries={tallies}>
              {(tally) => <TallyLine key={tally.date} itemId={item.id} {...tally} />}
            </FirstFew>
          </Down>
        )}
      </Loaded>
    </Sheet>
  );
}

export const editTallies = (item) => openOverlay(TallySheet, { item });

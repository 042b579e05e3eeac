import { parseOpenRange } from '../../domain/dateRange';
import { periodAround, stepPeriod } from '../../domain/periods';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useOwner } from '../../store/session';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { DateField } from '../common/DateField';
import { Across } from '../common/Layout';
import { Sheet } from '../common/Sheet';

const LEVELS = ['week', 'month', 'year'];

function rangeTitle({ first, last }, { t, date }) {
  if (!last) return t('blockList.dates.from', { date: date(first) });
  if (!first) return t('blockList.dates.until', { date: date(last) });
  return first === last ? date(first) : t('period.range', { first: date(first), last: date(last) });
}

/** Closes with the narrower of a period, or of two dates of which either may be left open. */
export function DatesSheet({ close }) {
  const format = useFormat();
  const { t, today } = format;
  const { weekStart } = useOwner();
  const form = useForm({ first: null, last: null });
  const periods = LEVELS.flatMap((level) => {
    const period = periodAround(today, level, weekStart);
    return [
      { title: t(`period.current.${level}`), ...period },
      { title: t(`blockList.dates.last.${level}`), ...stepPeriod(period, -1) },
    ];
  });
  function apply(picked) {
    const range = parseOpenRange(picked);
    close(range && { title: rangeTitle(range, format), filter: range });
  }
  return (
    <Sheet
      title={t('blockList.ways.dates')}
      close={close}
      failures={form.failures}
      footer={<Button title={t('common.done')} onPress={() => form.submit(apply)} />}
    >
      <Across wrap>
        {periods.map(({ title, first, last }) => (
          <Chip key={title} title={title} onPress={() => close({ title, filter: { first, last } })} />
        ))}
      </Across>
      <DateField
        optional
        label={t('export.range.first')}
        {...form.field('first')}
        // Either date can be what mends a backwards range.
        onChange={(first) => form.set({ first, last: form.values.last })}
      />
      <DateField optional label={t('export.range.last')} {...form.field('last')} />
    </Sheet>
  );
}

import { periodAround } from '../../domain/periods';
import { useFormat } from '../../hooks/useFormat';
import { useOwner } from '../../store/session';
import { useToday } from '../../store/ticker';
import { Choices } from '../common/Choices';
import { DateField } from '../common/DateField';

const LEVELS = ['week', 'month', 'year'];

/** A form's `first` and `last` date, under shortcuts: one `day` if given, the periods around it or today, and the whole `extent`. */
export function RangeFields({ form, day, extent }) {
  const { t } = useFormat();
  const today = useToday();
  const { weekStart } = useOwner();
  const ranges = [
    day && { title: t('export.range.day'), ...day },
    ...LEVELS.map((level) => ({
      title: t(`period.current.${level}`),
      ...periodAround(day?.first ?? today, level, weekStart),
    })),
    extent && { title: t('export.range.all'), ...extent },
  ].filter(Boolean);
  return (
    <>
      <Choices
        label={t('export.range.label')}
        options={ranges.map(({ title }, value) => ({ title, value }))}
        value={ranges.findIndex(({ first, last }) => first === form.values.first && last === form.values.last)}
        onChange={(index) => form.set({ first: ranges[index].first, last: ranges[index].last })}
      />
      <DateField
        label={t('export.range.first')}
        {...form.field('first')}
        // Either date can be what mends a backwards range.
        onChange={(first) => form.set({ first, last: form.values.last })}
      />
      <DateField label={t('export.range.last')} {...form.field('last')} />
    </>
  );
}

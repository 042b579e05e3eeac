import { StyleSheet } from 'react-native';
import { EARLIEST_DATE } from '../../domain/dates';
import { PERIOD_LEVELS, isInPeriod, stepPeriod } from '../../domain/periods';
import { usePeriod } from '../../hooks/period';
import { useFormat } from '../../hooks/useFormat';
import { periodTitle } from '../../i18n/periodTitle';
import { openOverlay } from '../../store/overlays';
import { useToday } from '../../store/ticker';
import { TARGET } from '../../theme';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Across, Down } from '../common/Layout';
import { Segmented } from '../common/Segmented';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { CalendarSheet } from '../day/CalendarSheet';

/** A level selector over a pager, for a `choice` of { level, date } as `usePeriod` takes it. */
export function PeriodPager({ choice, onChange, levels = PERIOD_LEVELS }) {
  const format = useFormat();
  const { t } = format;
  const today = useToday();
  const period = usePeriod(choice);
  const title = periodTitle(format, period);
  const isCurrent = isInPeriod(today, period);
  const show = (shown) => onChange({ ...choice, date: isInPeriod(today, shown) ? null : shown.first });
  async function pick() {
    const picked = await openOverlay(CalendarSheet, { selected: choice.date ?? today });
    if (picked) onChange({ ...choice, date: picked < today ? picked : null });
  }
  return (
    <Down gap={4}>
      <Segmented
        label={t('period.level')}
        options={levels.map((level) => ({ value: level, title: t(`period.levels.${level}`) }))}
        value={period.level}
        onChange={(level) => onChange({ ...choice, level })}
      />
      <Across gap={0}>
        <IconButton
          repeats
          icon="chevron-back"
          color="plum"
          label={t('period.previous')}
          disabled={period.first <= EARLIEST_DATE}
          onPress={() => show(stepPeriod(period, -1))}
        />
        <Touch label={t('calendar.open', { date: title })} onPress={pick} style={styles.picker}>
          <Txt variant="value" role="heading" aria-level={2} aria-live="polite" style={styles.title}>
            {title}
          </Txt>
          <Icon name="chevron-down" size={14} color="plum" />
        </Touch>
        {!isCurrent && (
          <Button small kind="soft" title={t('common.today')} onPress={() => onChange({ ...choice, date: null })} />
        )}
        <IconButton
          repeats
          icon="chevron-forward"
          color="plum"
          label={t('period.next')}
          disabled={period.last >= today}
          onPress={() => show(stepPeriod(period, 1))}
        />
      </Across>
    </Down>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, minHeight: TARGET, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  title: { flexShrink: 1, textAlign: 'center' },
});

import { StyleSheet } from 'react-native';
import { EARLIEST_DATE } from '../../domain/dates';
import { PERIOD_LEVELS, isInPeriod, stepPeriod } from '../../domain/periods';
import { useFormat } from '../../hooks/useFormat';
import { periodTitle } from '../../i18n/periodTitle';
import { useToday } from '../../store/ticker';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Across, Down } from '../common/Layout';
import { Segmented } from '../common/Segmented';
import { Txt } from '../common/Txt';

/** A level selector over a pager. `onChange` gets { level, date }, which `usePeriod` turns into the next `period`. */
export function PeriodPager({ period, onChange, levels = PERIOD_LEVELS }) {
  const format = useFormat();
  const { t } = format;
  const today = useToday();
  const isCurrent = isInPeriod(today, period);
  const show = (shown, level = shown.level) => onChange({ level, date: isInPeriod(today, shown) ? null : shown.first });
  return (
    <Down gap={4}>
      <Segmented
        label={t('period.level')}
        options={levels.map((level) => ({ value: level, title: t(`period.levels.${level}`) }))}
        value={period.level}
        onChange={(level) => show(period, level)}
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
        <Txt variant="value" role="heading" aria-level={2} aria-live="polite" style={styles.title}>
          {periodTitle(format, period)}
        </Txt>
        {!isCurrent && (
          <Button
            small
            kind="soft"
            title={t('common.today')}
            onPress={() => onChange({ level: period.level, date: null })}
          />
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

const styles = StyleSheet.create({ title: { flex: 1, textAlign: 'center' } });

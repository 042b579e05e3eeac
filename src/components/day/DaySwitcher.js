import { StyleSheet, useWindowDimensions } from 'react-native';
import { EARLIEST_DATE, addDays } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { chooseDay, useSelectedDay } from '../../store/selectedDay';
import { useToday } from '../../store/ticker';
import { TARGET } from '../../theme';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Across, FILL } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { CalendarSheet } from './CalendarSheet';

const DATE_WIDTH = 132;

/** The header of a tab that shows the selected day. */
export function DaySwitcher() {
  const format = useFormat();
  const { t } = format;
  const date = useSelectedDay();
  const today = useToday();
  // A steady width keeps the arrow under the thumb while days go by.
  const flexBasis = DATE_WIDTH * useWindowDimensions().fontScale;
  const nearby = { [today]: t('common.today'), [addDays(today, -1)]: t('common.yesterday') }[date];
  async function pick() {
    const picked = await openOverlay(CalendarSheet, { selected: date });
    if (picked) chooseDay(picked);
  }
  return (
    <Across gap={0} style={FILL}>
      <IconButton
        repeats
        icon="chevron-back"
        color="plum"
        label={t('calendar.previousDay')}
        disabled={date <= EARLIEST_DATE}
        onPress={() => chooseDay(addDays(date, -1))}
      />
      <Touch
        label={t('calendar.open', { date: format.date(date, 'long') })}
        onPress={pick}
        style={[styles.date, { flexBasis }]}
      >
        <Txt variant="heading" lines={1} role="heading" aria-level={1}>
          {format.date(date, 'weekday')}
        </Txt>
        <Txt variant="meta" color="muted" lines={1}>
          {nearby ?? format.date(date, 'year')}
        </Txt>
      </Touch>
      <IconButton
        repeats
        icon="chevron-forward"
        color="plum"
        label={t('calendar.nextDay')}
        onPress={() => chooseDay(addDays(date, 1))}
      />
      {date !== today && (
        <Button small kind="soft" title={t('common.today')} onPress={() => chooseDay(today)} style={styles.today} />
      )}
    </Across>
  );
}

const styles = StyleSheet.create({
  date: { flexShrink: 1, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  today: { marginLeft: 'auto', paddingHorizontal: 10 },
});

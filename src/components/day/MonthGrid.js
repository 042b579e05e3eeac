import { View } from 'react-native';
import { addDays, firstOfWeek, listDates } from '../../domain/dates';
import { useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadCoverage } from '../../services/ledgerReads';
import { useOwner } from '../../store/session';
import { useToday } from '../../store/ticker';
import { RADIUS, TARGET, themedStyles, useColors, wash } from '../../theme';
import { Meter } from '../common/Meter';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';

// Always six weeks, so that the sheet keeps its height from month to month.
const DAYS_SHOWN = 42;

/** The weeks around `month` (its first date), each day with a bar for how fully it is recorded. */
export function MonthGrid({ month, selected, onPick }) {
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const today = useToday();
  const first = firstOfWeek(month, useOwner().weekStart);
  const dates = listDates(first, addDays(first, DAYS_SHOWN - 1));
  const { data: coverage } = useScreenQuery(loadCoverage, first, dates.at(-1));

  return (
    <View style={styles.grid}>
      {dates.slice(0, 7).map((date) => (
        <Txt key={date} variant="label" aria-hidden style={styles.weekday}>
          {format.date(date, 'weekdayLetter')}
        </Txt>
      ))}
      {dates.map((date) => {
        const share = coverage?.[date] ?? 0;
        const isMuted = date > today || date.slice(0, 7) !== month.slice(0, 7);
        return (
          <Touch
            key={date}
            label={format.t('calendar.day', { date: format.date(date, 'long'), percent: Math.floor(share * 100) })}
            aria-current={date === selected ? 'date' : undefined}
            // Phones have no aria-current.
            accessibilityState={{ selected: date === selected }}
            onPress={() => onPick(date)}
            style={[styles.day, date === today && styles.today, date === selected && styles.selected]}
          >
            <Txt variant={isMuted ? 'body' : 'strong'} color={isMuted ? 'muted' : 'text'}>
              {Number(date.slice(8))}
            </Txt>
            <View style={styles.bar}>
              {date <= today && (
                <Meter share={share} height={4} fill={share === 1 ? colors.greenFill : colors.orangeFill} />
              )}
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Seven 44-point columns need nearly all of a 320-point screen.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -10 },
  weekday: { width: '14.28%', textAlign: 'center', paddingBottom: 6 },
  day: {
    width: '14.28%',
    minHeight: TARGET + 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { backgroundColor: wash(colors.plum) },
  selected: { borderColor: colors.plum },
  bar: { width: 26, height: 4 },
}));

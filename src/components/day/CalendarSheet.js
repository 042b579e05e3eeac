import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EARLIEST_DATE, addMonths, firstOfMonth } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../store/ticker';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Across, FILL } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';
import { MonthGrid } from './MonthGrid';

const YEARS_A_PAGE = 12;
const FIRST_YEAR = Number(EARLIEST_DATE.slice(0, 4));
const twelve = [...Array(12).keys()];

function Pager({ back, forward, canGoBack, onStep, children }) {
  return (
    <Across>
      <IconButton
        repeats
        icon="chevron-back"
        color="plum"
        label={back}
        disabled={!canGoBack}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton repeats icon="chevron-forward" color="plum" label={forward} onPress={() => onStep(1)} />
    </Across>
  );
}

function YearAndMonth({ month, onPick }) {
  const format = useFormat();
  const thisYear = Number(useToday().slice(0, 4));
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const [lastYear, setLastYear] = useState(thisYear - Math.floor((thisYear - year) / YEARS_A_PAGE) * YEARS_A_PAGE);
  const years = twelve.map((index) => lastYear - YEARS_A_PAGE + 1 + index).filter((each) => each >= FIRST_YEAR);
  return (
    <>
      <Pager
        back={format.t('calendar.earlierYears')}
        forward={format.t('calendar.laterYears')}
        canGoBack={years[0] > FIRST_YEAR}
        onStep={(step) => setLastYear(lastYear + step * YEARS_A_PAGE)}
      >
        <Txt variant="value" style={styles.heading}>{`${years[0]}–${lastYear}`}</Txt>
      </Pager>
      <Across wrap gap={6}>
        {years.map((each) => (
          <Chip
            key={each}
            title={String(each)}
            isChosen={each === year}
            onPress={() => setYear(each)}
            style={styles.cell}
          />
        ))}
      </Across>
      <Across wrap gap={6}>
        {twelve
          .map((index) => addMonths(`${year}-01-01`, index))
          .map((date) => (
            <Button
              key={date}
              small
              kind="soft"
              title={format.date(date, 'monthName')}
              label={format.date(date, 'month')}
              onPress={() => onPick(date)}
              style={styles.cell}
            />
          ))}
      </Across>
    </>
  );
}

/** Closes with the date picked. */
export function CalendarSheet({ selected, title, close }) {
  const format = useFormat();
  const { t } = format;
  const [month, setMonth] = useState(firstOfMonth(selected));
  const [isChoosingMonth, setChoosingMonth] = useState(false);
  const monthName = format.date(month, 'month');
  function showMonth(date) {
    setMonth(date);
    setChoosingMonth(false);
  }
  return (
    <Sheet title={title ?? t('calendar.title')} close={close}>
      {isChoosingMonth ? (
        <YearAndMonth month={month} onPick={showMonth} />
      ) : (
        <>
          <Pager
            back={t('calendar.previousMonth')}
            forward={t('calendar.nextMonth')}
            canGoBack={month > EARLIEST_DATE}
            onStep={(step) => setMonth(addMonths(month, step))}
          >
            <Button
              small
              kind="soft"
              icon="calendar-outline"
              title={monthName}
              label={t('calendar.chooseMonth', { month: monthName })}
              onPress={() => setChoosingMonth(true)}
              style={FILL}
            />
          </Pager>
          <MonthGrid month={month} selected={selected} onPick={close} />
          <Txt variant="small" color="muted">
            {t('calendar.legend')}
          </Txt>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, textAlign: 'center' },
  cell: { flexBasis: '22%', flexGrow: 1, paddingHorizontal: 4 },
});

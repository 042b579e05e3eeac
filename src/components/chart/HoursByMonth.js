import { useState } from 'react';
import { HOUR_SEC, addMonths, firstOfMonth } from '../../domain/dates';
import { sumOf } from '../../domain/spans';
import { useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadUseByMonth } from '../../services/usage';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Across, Down, FILL } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { Txt } from '../common/Txt';
import { Bars } from './Bars';

function hoursCaption(seconds, format) {
  const hours = seconds / HOUR_SEC;
  return hours < 0.05 ? '' : format.number(hours, hours < 10 ? 1 : 0);
}

/** The hours linked to a thing, twelve months at a time, paging from `lastDate` back to `firstDate`. */
export function HoursByMonth({ refId, firstDate, lastDate }) {
  const format = useFormat();
  const { t } = format;
  const [yearsBack, setYearsBack] = useState(0);
  const lastMonth = addMonths(firstOfMonth(lastDate), -12 * yearsBack);
  const hasEarlier = firstDate < addMonths(lastMonth, -11);
  const query = useScreenQuery(loadUseByMonth, refId, lastMonth);
  const pager = (icon, key, years, disabled) => (
    <IconButton
      repeats
      icon={icon}
      color="plum"
      label={t(key)}
      disabled={disabled}
      onPress={() => setYearsBack(yearsBack + years)}
    />
  );

  function chart(months) {
    const range = t('period.range', {
      first: format.date(months[0].month, 'month'),
      last: format.date(months.at(-1).month, 'month'),
    });
    const spoken = months
      .filter(({ seconds }) => seconds)
      .map(({ month, seconds }) => `${format.date(month, 'month')} ${format.duration(seconds)}`);
    return (
      <>
        <Across gap={0}>
          <Down gap={2} style={FILL}>
            <Txt variant="label">{t('usage.byMonth')}</Txt>
            <Txt variant="heading">{format.duration(sumOf(months, ({ seconds }) => seconds))}</Txt>
            <Txt variant="small" color="muted">
              {range}
            </Txt>
          </Down>
          {(hasEarlier || yearsBack > 0) && (
            <>
              {pager('chevron-back', 'usage.earlier', 1, !hasEarlier)}
              {pager('chevron-forward', 'usage.later', -1, yearsBack === 0)}
            </>
          )}
        </Across>
        <Bars
          summary={t('usage.summary', { months: format.list(spoken) || t('common.none') })}
          bars={months.map(({ month, seconds }) => ({
            label: format.date(month, 'monthName'),
            value: seconds,
            caption: hoursCaption(seconds, format),
          }))}
        />
      </>
    );
  }

  return (
    <Card>
      <Loaded query={query}>{chart}</Loaded>
    </Card>
  );
}

import { useState } from 'react';
import { HOUR_SEC } from '../../domain/dates';
import { sumOf } from '../../domain/spans';
import { useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadPattern } from '../../services/usage';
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

/**
 * The hours of a category, person, place, item or tag, twelve months at a time, back from its last block. `children`
 * draws more of the same months' `loadPattern`. Nothing while it has no block.
 */
export function HoursByMonth({ kind, id, children }) {
  const format = useFormat();
  const { t } = format;
  const [yearsBack, setYearsBack] = useState(0);
  const query = useScreenQuery(loadPattern, { kind, id }, yearsBack);
  if (query.data?.months.length === 0) return null;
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

  function chart(pattern) {
    const { months, hasEarlier } = pattern;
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
        {children?.(pattern)}
      </>
    );
  }

  return (
    <Card>
      <Loaded query={query}>{chart}</Loaded>
    </Card>
  );
}

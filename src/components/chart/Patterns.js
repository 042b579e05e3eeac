import { useFormat } from '../../hooks/useFormat';
import { Txt } from '../common/Txt';
import { Bars } from './Bars';
import { HoursByMonth } from './HoursByMonth';
import { MeanEmotion } from './MeanEmotion';

const NAMED_HOURS = [3, 9, 15, 21];

function HoursOfDay({ hours }) {
  const format = useFormat();
  const { t } = format;
  const clock = (hour) => `${String(hour).padStart(2, '0')}:00`;
  const busiest = hours.indexOf(Math.max(...hours));
  if (!hours[busiest]) return null;
  const spoken = hours.flatMap((seconds, hour) =>
    seconds ? `${format.clockTime(clock(hour))} ${format.duration(seconds)}` : [],
  );
  return (
    <>
      <Txt variant="label">{t('pattern.byHour')}</Txt>
      <Txt>{t('pattern.busiest', { span: format.clockRange(clock(busiest), clock(busiest + 1)) })}</Txt>
      <Bars
        plotHeight={56}
        bars={hours.map((value, hour) => ({
          value,
          label: NAMED_HOURS.includes(hour) && format.axisTime(clock(hour)),
        }))}
        summary={`${t('pattern.byHour')}: ${format.list(spoken)}`}
      />
    </>
  );
}

/** When a category, person, place or tag happens, by month and by the clock, and how it feels. */
export function Patterns({ kind, id }) {
  const { t } = useFormat();
  return (
    <HoursByMonth kind={kind} id={id}>
      {({ hours, emotion }) => (
        <>
          <HoursOfDay hours={hours} />
          {emotion && <MeanEmotion label={t('pattern.emotion')} emotion={emotion} />}
        </>
      )}
    </HoursByMonth>
  );
}

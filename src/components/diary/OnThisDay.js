import { useFormat } from '../../hooks/useFormat';
import { chooseDay } from '../../store/selectedDay';
import { Card } from '../common/Card';
import { Down } from '../common/Layout';
import { Row } from '../common/Row';
import { Txt } from '../common/Txt';

export function OnThisDay({ days }) {
  const format = useFormat();
  const { t } = format;
  return (
    <Down>
      <Txt variant="heading" role="heading" aria-level={2}>
        {t('diary.onThisDay.title')}
      </Txt>
      {days.length ? (
        <Card flush>
          {days.map(({ date, years }) => (
            <Row
              key={date}
              icon="time-outline"
              title={format.date(date, 'long')}
              detail={t('diary.onThisDay.years', { count: years })}
              onPress={() => chooseDay(date)}
            />
          ))}
        </Card>
      ) : (
        <Txt color="muted">{t('diary.onThisDay.none')}</Txt>
      )}
    </Down>
  );
}

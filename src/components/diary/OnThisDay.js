import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { chooseDay } from '../../store/selectedDay';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Down, FILL } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { Thumbnail } from '../photo/Thumbnail';

const PHOTO_SIZE = 64;

function EarlierDay({ date, years, line, photo }) {
  const format = useFormat();
  const ago = format.t('diary.onThisDay.years', { count: years });
  return (
    <Touch label={[format.date(date, 'long'), ago, line].join(', ')} onPress={() => chooseDay(date)} style={styles.day}>
      <Down gap={2} style={FILL}>
        <Txt variant="label">{`${format.date(date, 'weekdayYear')} · ${ago}`}</Txt>
        <Txt variant="field" lines={2}>
          {line}
        </Txt>
      </Down>
      {photo && <Thumbnail photo={photo} size={PHOTO_SIZE} />}
      <Icon name="chevron-forward" size={14} color="muted" />
    </Touch>
  );
}

export function OnThisDay({ days }) {
  const { t } = useFormat();
  return (
    <Down>
      <Txt variant="heading" role="heading" aria-level={2}>
        {t('diary.onThisDay.title')}
      </Txt>
      {days.length ? (
        <Card flush>
          {days.map((day) => (
            <EarlierDay key={day.date} {...day} />
          ))}
        </Card>
      ) : (
        <Txt color="muted">{t('diary.onThisDay.none')}</Txt>
      )}
    </Down>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: 16, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
});

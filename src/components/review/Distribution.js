import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Donut } from '../chart/Donut';
import { Dot } from '../common/Dot';
import { Across, Down, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';
import { Panel } from './Panel';

function Total({ label, length }) {
  return (
    <Down gap={0} accessible role="group" aria-label={`${label}: ${length}`}>
      <Txt variant="small" color="muted">
        {label}
      </Txt>
      <Txt variant="heading">{length}</Txt>
    </Down>
  );
}

export function Distribution({ slices, recordedSec, unrecordedSec }) {
  const format = useFormat();
  const { t } = format;
  const [recorded, unrecorded] = format.shares(recordedSec, unrecordedSec);
  const shareOf = ({ seconds }) => {
    const percent = (seconds / recordedSec) * 100;
    return percent < 1 ? '<1%' : `${Math.round(percent)}%`;
  };
  const nameOf = ({ name, restCount }) => name ?? t('review.others', { count: restCount });
  const spoken = format.list(slices.map((slice) => `${nameOf(slice)} ${shareOf(slice)}`));
  return (
    <Panel title={t('review.distribution')}>
      <Across gap={20}>
        <Donut
          slices={slices.map(({ color, seconds }) => ({ color, value: seconds }))}
          summary={t('review.shares', { shares: spoken || t('common.none') })}
        />
        <Down style={FILL}>
          <Total label={t('review.recorded')} length={recorded} />
          <Total label={t('ledger.unrecorded')} length={unrecorded} />
        </Down>
      </Across>
      {slices.length ? (
        <Across wrap gap={0} style={styles.legend}>
          {slices.map((slice) => (
            <Across key={slice.id} gap={6} style={styles.key}>
              <Dot color={slice.color} />
              <Txt variant="small" lines={1} style={styles.name}>
                {nameOf(slice)}
              </Txt>
              <Txt variant="label">{shareOf(slice)}</Txt>
            </Across>
          ))}
        </Across>
      ) : (
        <Txt color="muted">{t('review.empty.time')}</Txt>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 6 },
  key: { width: '50%', paddingRight: 8 },
  name: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { GUTTER } from '../../theme';
import { FirstFew } from '../common/FirstFew';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';

/** The days of a backup folder. The number of blocks tells a lost phone's ledger from one begun since. */
export function DaysSheet({ allSeries, onChoose, close }) {
  const { t, date } = useFormat();
  const hasSeveral = allSeries.length > 1;
  return (
    <Sheet title={t('backupFolder.whichDay')} close={close} flush>
      {hasSeveral && (
        <Txt color="muted" style={styles.inset}>
          {t('backupFolder.several', { count: allSeries.length })}
        </Txt>
      )}
      {allSeries.map((series) => (
        <View key={series.name}>
          {hasSeveral && (
            <Txt variant="label" role="heading" aria-level={3} style={[styles.inset, styles.heading]}>
              {series.name}
            </Txt>
          )}
          <FirstFew entries={series.days}>
            {(day) => (
              <Row
                key={day.address}
                title={date(day.date)}
                value={t('backup.counts.blocks', { count: day.blocks })}
                onPress={() => onChoose(series, day)}
              />
            )}
          </FirstFew>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: GUTTER }, heading: { paddingTop: 16 } });

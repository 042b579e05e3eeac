import { StyleSheet, View } from 'react-native';
import { segmentDay } from '../../domain/day';
import { rowNumberOf } from '../../domain/import/layout';
import { useCategories } from '../../hooks/categories';
import { useFormat } from '../../hooks/useFormat';
import { ask } from '../common/Dialog';
import { Band, CANVAS_TOP } from '../ledger/Band';
import { describeSegment } from '../ledger/describeSegment';
import { GUTTER_WIDTH } from '../ledger/MarginButton';
import { HourRules } from '../ledger/TimelineRules';
import { timelineScale } from '../ledger/timelineScale';
import { RowGroup } from '../settings/RowGroup';
import { usePlannedCategories } from './NewCategories';
import { sheetTitle } from './wording';

const POINTS_PER_HOUR = 44;

/** One of the imported days as the Ledger will show it, around the blocks that it already has. */
export function SampleDay({ plan, pointed }) {
  const format = useFormat();
  const { t } = format;
  const { byId, isLoaded } = useCategories();
  const categories = { ...byId, ...Object.fromEntries(usePlannedCategories(plan, pointed)) };
  if (!isLoaded) return null;
  const day = plan.sampleDay;
  const scale = timelineScale(day, POINTS_PER_HOUR);
  const segments = segmentDay(day, plan.plannedSec);
  const bands = segments.map((segment) => describeSegment(segment, day, categories, format));

  function tell(index) {
    const { name, times, duration, details, note } = bands[index];
    const { block } = segments[index];
    const origin = block?.entry
      ? `${t('import.row', { row: rowNumberOf(block.entry) })} · ${sheetTitle(block.entry.sheet)}`
      : block && t('import.reasons.recorded');
    const message = [`${times} · ${duration}`, details, note, origin].filter(Boolean).join('\n');
    return ask({ icon: 'time-outline', title: name, message });
  }

  return (
    <RowGroup title={t('import.sampleDay', { date: format.date(day.date, 'long') })}>
      <View style={[styles.canvas, { height: scale.height }]}>
        <HourRules marks={scale.marks()} takenYs={[]} />
        <View style={styles.bands}>
          {segments.map(({ startSec, endSec }, index) => (
            <Band
              key={startSec}
              {...bands[index]}
              index={index}
              top={scale.yOf(startSec)}
              height={scale.yOf(endSec) - scale.yOf(startSec)}
              onPress={tell}
            />
          ))}
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  canvas: { marginVertical: CANVAS_TOP },
  bands: { position: 'absolute', top: 0, bottom: 0, left: GUTTER_WIDTH, right: 12 },
});

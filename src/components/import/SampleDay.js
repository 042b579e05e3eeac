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
  const segments = scale.piecesOf(segmentDay(day, plan.plannedSec));

  function tell(segment) {
    const { name, times, duration, details, note } = describeSegment(segment, day.names, categories, format);
    const { block } = segment;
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
          {segments.map((segment) => (
            <Band
              key={segment.startSec}
              segment={segment}
              names={day.names}
              categories={categories}
              top={scale.yOf(segment.startSec)}
              height={scale.yOf(segment.endSec) - scale.yOf(segment.startSec)}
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

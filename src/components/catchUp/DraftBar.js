import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { markOpen } from '../../store/drafts';
import { openOverlay } from '../../store/overlays';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ChipRail } from '../common/ChipRail';
import { askToDiscard } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { Across, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';
import { CalendarSheet } from '../day/CalendarSheet';
import { USUAL_DRAFT_KEY, discardUsualDraft, draftAsUsual, storeUsualDraft, undoCorrection } from './usualDraft';

const PADDING = 12;

/** Takes the dock's place on a `day` that the draft reaches. `hasOtherGaps` says that it leaves some of the day's out. */
export function DraftBar({ draft: { span, sources, blocks, earlier }, day, hasOtherGaps }) {
  const format = useFormat();
  const { t } = format;
  useEffect(() => markOpen(USUAL_DRAFT_KEY), []);
  const source = sources[day.date];
  const mayStartAgain = async () => !earlier.length || askToDiscard();

  async function pickSource() {
    const picked = await openOverlay(CalendarSheet, { selected: source ?? day.date, title: t('usual.pickDay') });
    if (picked && (await mayStartAgain())) await draftAsUsual(span, { ...sources, [day.date]: picked });
  }
  async function takeInDay() {
    const endSec = span.endSec === null ? null : Math.max(span.endSec, day.endSec);
    if (await mayStartAgain()) await draftAsUsual({ startSec: Math.min(span.startSec, day.startSec), endSec });
  }
  const covered = blocks.length > 0 && { startSec: blocks[0].startSec, endSec: blocks.at(-1).endSec };
  return (
    <Card style={styles.bar}>
      <Across>
        <Txt variant="strong" role="status" lines={2} style={[FILL, styles.words]}>
          {format.list(
            [t('usual.count', { count: blocks.length }), covered && format.datedSpan(covered)].filter(Boolean),
          )}
        </Txt>
        <IconButton
          icon="arrow-undo-outline"
          label={t('usual.undo')}
          disabled={!earlier.length}
          onPress={undoCorrection}
        />
      </Across>
      <ChipRail gutter={PADDING}>
        <Chip
          icon="calendar-outline"
          title={source ? t('usual.like', { date: format.date(source, 'weekday') }) : t('usual.pickDay')}
          onPress={pickSource}
        />
        {hasOtherGaps && <Chip icon="expand-outline" title={t('usual.wholeDay')} onPress={takeInDay} />}
      </ChipRail>
      <Across>
        <Button
          small
          kind="quiet"
          title={t('discard.confirm')}
          onPress={async () => (await mayStartAgain()) && discardUsualDraft()}
        />
        <Button small title={t('common.save')} disabled={!blocks.length} onPress={storeUsualDraft} style={FILL} />
      </Across>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { padding: PADDING, paddingTop: 2, gap: 6 }, words: { paddingLeft: 8 } });

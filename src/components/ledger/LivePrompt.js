import { View } from 'react-native';
import { DAY_SEC, MINUTE_SEC } from '../../domain/dates';
import { canPullBack, latestEdge } from '../../domain/edits/live';
import { runAction } from '../../hooks/actions';
import { useFormat } from '../../hooks/useFormat';
import { extendOverSlot, stopBlock } from '../../services/ledgerEdits';
import { useCoarseNow } from '../../store/ticker';
import { RADIUS, themedStyles, wash } from '../../theme';
import { openBlock } from '../block/openBlock';
import { Button } from '../common/Button';
import { Txt } from '../common/Txt';
import { openClockRepair } from './ClockRepairSheet';

// Afterwards the gap is like any other, and is filled from the timeline.
const PULL_BACK_OFFER_SEC = 10 * MINUTE_SEC;

function promptFor({ last, live, beforeLive }, category, nowSec, { t, duration, length, when }) {
  if (nowSec < latestEdge(last)) {
    return {
      message: t('ledger.prompts.clockBehind', { time: when(latestEdge(last)) }),
      actions: { [t('ledger.repair.action')]: openClockRepair },
    };
  }
  if (!live) return null;
  if (nowSec - live.startSec > DAY_SEC) {
    return {
      message: t('ledger.prompts.overlong', { category, duration: duration(nowSec - live.startSec) }),
      actions: {
        [t('ledger.prompts.endNow')]: () => runAction(stopBlock),
        [t('ledger.prompts.correct')]: () => openBlock(live),
      },
    };
  }
  if (canPullBack(beforeLive, live.startSec) && nowSec - live.startSec < PULL_BACK_OFFER_SEC) {
    const gap = { startSec: beforeLive.endSec, endSec: live.startSec };
    return {
      message: t('ledger.prompts.gapBefore', { duration: length(gap) }),
      actions: {
        [t('ledger.prompts.pullBack', { time: when(gap.startSec) })]: () =>
          runAction(extendOverSlot, { slotSec: gap.startSec, side: 'next', ...gap }),
      },
    };
  }
  return null;
}

/** Speaks up when the ledger's end looks wrong: forgotten, ahead of the clock, or begun after a gap. */
export function LivePrompt({ present, category }) {
  const styles = useStyles();
  const prompt = promptFor(present, category?.title, useCoarseNow(), useFormat());
  if (!prompt) return null;
  return (
    <View role="alert" style={styles.strip}>
      <Txt style={styles.message}>{prompt.message}</Txt>
      {Object.entries(prompt.actions).map(([title, onPress]) => (
        <Button key={title} small kind="quiet" title={title} onPress={onPress} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    padding: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    borderRadius: RADIUS.slab,
    backgroundColor: wash(colors.orangeFill, 0.16),
  },
  message: { flexGrow: 1, flexBasis: 150, paddingLeft: 12, paddingVertical: 2 },
}));

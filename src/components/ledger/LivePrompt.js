import { View } from 'react-native';
import { DAY_SEC, MINUTE_SEC } from '../../domain/dates';
import { extendOverSlot, stopBlock } from '../../hooks/ledger';
import { useFormat } from '../../hooks/useFormat';
import { useCoarseNow } from '../../store/ticker';
import { RADIUS, themedStyles, wash } from '../../theme';
import { openBlock } from '../block/openBlock';
import { Button } from '../common/Button';
import { Txt } from '../common/Txt';

// Afterwards the gap is like any other, and is filled from the timeline.
const PULL_BACK_OFFER_SEC = 10 * MINUTE_SEC;

function promptFor({ live, beforeLive }, category, nowSec, { t, duration, time, dateTime }) {
  const correct = () => openBlock(live);
  if (nowSec < live.startSec) {
    return {
      message: t('ledger.prompts.clockBehind', { category, time: dateTime(live.startSec) }),
      actions: { [t('ledger.prompts.correctStart')]: correct },
    };
  }
  if (nowSec - live.startSec > DAY_SEC) {
    return {
      message: t('ledger.prompts.overlong', { category, duration: duration(nowSec - live.startSec) }),
      actions: { [t('ledger.prompts.endNow')]: () => stopBlock(), [t('ledger.prompts.correct')]: correct },
    };
  }
  const gap = beforeLive && { startSec: beforeLive.endSec, endSec: live.startSec };
  if (gap && gap.startSec < gap.endSec && nowSec - live.startSec < PULL_BACK_OFFER_SEC) {
    const since = gap.endSec - gap.startSec < DAY_SEC ? time(gap.startSec) : dateTime(gap.startSec);
    return {
      message: t('ledger.prompts.gapBefore', { duration: duration(gap.endSec - gap.startSec) }),
      actions: {
        [t('ledger.prompts.pullBack', { time: since })]: () =>
          extendOverSlot({ slotSec: gap.startSec, side: 'next', ...gap }),
      },
    };
  }
  return null;
}

/** Speaks up when the live block looks wrong: forgotten, ahead of the clock, or begun after a gap. */
export function LivePrompt({ present, category }) {
  const styles = useStyles();
  const prompt = promptFor(present, category.name, useCoarseNow(), useFormat());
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

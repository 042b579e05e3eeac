// What the Ledger asks when its end looks wrong. A prompt is { message, actions }, and an action a Button's props.
import { DAY_SEC, MINUTE_SEC } from '../../domain/dates';
import { canPullBack, latestEdge } from '../../domain/edits/live';
import { isOverlong } from '../../domain/habits/lengths';
import { runAction } from '../../hooks/actions';
import { answerHabit, vouchForBlock } from '../../services/habits';
import { extendOverSlot, stopBlock } from '../../services/ledgerEdits';
import { catchUp } from '../catchUp/catchUp';
import { openClockRepair } from './ClockRepairSheet';

// Afterwards the gap is like any other, and is filled from the timeline.
const PULL_BACK_OFFER_SEC = 10 * MINUTE_SEC;

const clockBehind = ({ last, nowSec }, { t, when }) =>
  nowSec < latestEdge(last) && {
    message: t('ledger.prompts.clockBehind', { time: when(latestEdge(last)) }),
    actions: [{ title: t('ledger.repair.action'), onPress: openClockRepair }],
  };

const catchUpAction = (live, t) => ({ title: t('catchUp.action'), kind: 'primary', onPress: () => catchUp(live) });

const overADay = ({ live, category, nowSec }, { t, duration }) =>
  nowSec - live.startSec > DAY_SEC && {
    message: t('ledger.prompts.overlong', { category, duration: duration(nowSec - live.startSec) }),
    actions: [{ title: t('ledger.prompts.endNow'), onPress: () => runAction(stopBlock) }, catchUpAction(live, t)],
  };

const overlong = ({ live, unattended, category, nowSec }, { t }) =>
  unattended.some((block) => block.id === live.id && isOverlong(block, nowSec)) && {
    message: t('ledger.prompts.still', { category }),
    actions: [
      {
        title: t('ledger.prompts.yes'),
        label: t('catchUp.stillGoing'),
        onPress: () => runAction(vouchForBlock, live.id),
      },
      catchUpAction(live, t),
    ],
  };

function gapBefore({ live, beforeLive, nowSec }, { t, length, when }) {
  if (!canPullBack(beforeLive, live.startSec) || nowSec - live.startSec >= PULL_BACK_OFFER_SEC) return null;
  const gap = { startSec: beforeLive.endSec, endSec: live.startSec };
  const onPress = () => runAction(extendOverSlot, { slotSec: gap.startSec, side: 'next', ...gap });
  return {
    message: t('ledger.prompts.gapBefore', { duration: length(gap) }),
    actions: [{ title: t('ledger.prompts.pullBack', { time: when(gap.startSec) }), onPress }],
  };
}

function newHabit({ live, newHabits: links, category, nowSec }, { t, list }) {
  // Not on top of a switch's notice, nor for a wrong tap.
  if (!links.length || nowSec - live.startSec < MINUTE_SEC) return null;
  const names = list(links.map(({ name }) => name));
  const answer = (isDeclined) => () => runAction(answerHabit, live.id, { links, isDeclined }, names);
  return {
    message: t('usual.offer', { category, names }),
    isOffer: true,
    actions: [
      { title: t('usual.decline'), onPress: answer(true) },
      { title: t('usual.accept'), kind: 'primary', onPress: answer(false) },
    ],
  };
}

/** The one that matters most, or nothing. `situation` is the present with `nowSec` and the live `category`'s title. */
export function promptFor(situation, format) {
  const prompts = situation.live ? [clockBehind, overADay, overlong, gapBefore, newHabit] : [clockBehind];
  return prompts.map((prompt) => prompt(situation, format)).find(Boolean);
}

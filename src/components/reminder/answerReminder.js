// A reminder may be tapped hours late, twice, or after the ledger has moved on. So a tap never writes: it asks.
import { router } from 'expo-router';
import { usualEndOf } from '../../domain/reminders/stillGoing';
import { runAction } from '../../hooks/actions';
import { callService } from '../../hooks/data';
import { currentFormat } from '../../hooks/useFormat';
import { vouchForBlock } from '../../services/habits';
import { loadSituation, startAfter } from '../../services/reminders';
import { showNotice } from '../../store/notice';
import { chooseDay } from '../../store/selectedDay';
import { catchUp } from '../catchUp/catchUp';
import { currentUsualDraft } from '../catchUp/usualDraft';
import { ask } from '../common/Dialog';
import { switchActivity } from '../ledger/switchActivity';

// The questions are dialogs whose actions have what they do as their `value`.
const catchUpAction = (live, title) => ({ title, kind: 'soft', value: () => catchUp(live) });

function whetherStill({ live }, current, { t, when }) {
  return {
    icon: `${current.shownIcon}-outline`,
    title: t('reminders.still.title', { category: current.title }),
    message: t('reminders.still.body', { time: when(live.startSec) }),
    actions: [
      { title: t('catchUp.stillGoing'), value: () => runAction(vouchForBlock, live.id) },
      catchUpAction(live, t('catchUp.action')),
    ],
  };
}

function sinceWhen(situation, current, next, { t, when }) {
  const { live } = situation;
  const usualSec = usualEndOf(situation);
  const start = (atSec) => () => switchActivity({ blockId: live.id, categoryId: next.id, atSec }, startAfter);
  return {
    icon: `${next.shownIcon}-outline`,
    title: t('reminders.since.title', { category: next.title }),
    message: t('reminders.since.message', { category: current.title, time: when(live.startSec) }),
    actions: [
      { title: t('reminders.since.now'), value: start() },
      usualSec && { title: t('reminders.since.usual', { time: when(usualSec) }), kind: 'soft', value: start(usualSec) },
      catchUpAction(live, t('reminders.since.other')),
    ].filter(Boolean),
  };
}

/** Resolves to whether it changed the ledger. */
async function answerStillGoing(blockId, categoryId) {
  const format = currentFormat();
  const situation = await callService(loadSituation);
  const { live, categories } = situation;
  const current = categories.find(({ id }) => id === live?.categoryId);
  const next = categories.find(
    (category) => category.id === categoryId && !category.isArchived && category !== current,
  );
  if (live?.id !== blockId || (categoryId && !next)) {
    showNotice(format.t('reminders.outdated'));
    return false;
  }
  const act = await ask(next ? sinceWhen(situation, current, next, format) : whetherStill(situation, current, format));
  return Boolean(await act?.());
}

/** Follows a tap on a reminder, or on its button for the category `buttonId`. */
export async function answerReminder({ href, date, blockId }, buttonId) {
  if (href) {
    router.navigate(href);
    return;
  }
  if (blockId && !(await answerStillGoing(blockId, buttonId))) return;
  // Only now, since going to another page closes a question.
  router.dismissTo('/');
  // A draft from Catch up has turned to its own day.
  if (date || !currentUsualDraft()) chooseDay(date ?? currentFormat().today);
}

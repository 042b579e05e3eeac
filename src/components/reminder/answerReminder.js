// A reminder may be tapped hours late, twice, or after the ledger has moved on. So a tap never writes: it asks.
import { router } from 'expo-router';
import { usualEndOf } from '../../domain/reminders/stillGoing';
import { callService } from '../../hooks/data';
import { currentFormat } from '../../hooks/useFormat';
import { loadSituation, startAfter } from '../../services/reminders';
import { showNotice } from '../../store/notice';
import { chooseDay } from '../../store/selectedDay';
import { ask } from '../common/Dialog';
import { switchActivity } from '../ledger/switchActivity';

function showLedger(date = currentFormat().today) {
  chooseDay(date);
  router.dismissTo('/');
}

async function askSinceWhen(situation, next, current) {
  const { t, when } = currentFormat();
  const usualSec = usualEndOf(situation);
  const start = (atSec) => () => switchActivity({ blockId: situation.live.id, categoryId: next.id, atSec }, startAfter);
  const act = await ask({
    icon: `${next.shownIcon}-outline`,
    title: t('reminders.since.title', { category: next.title }),
    message: t('reminders.since.message', { category: current.title, time: when(situation.live.startSec) }),
    actions: [
      { title: t('reminders.since.now'), value: start() },
      usualSec && { title: t('reminders.since.usual', { time: when(usualSec) }), kind: 'soft', value: start(usualSec) },
    ].filter(Boolean),
  });
  await act?.();
}

async function answerStillGoing(blockId, categoryId) {
  const situation = await callService(loadSituation);
  const { live, categories } = situation;
  const next = categories.find(({ id, isArchived }) => id === categoryId && !isArchived);
  const current = categories.find(({ id }) => id === live?.categoryId);
  if (live?.id !== blockId || (categoryId && (!next || next === current)))
    showNotice(currentFormat().t('reminders.outdated'));
  else if (next) await askSinceWhen(situation, next, current);
}

/** Follows a tap on a reminder, or on its button for the category `buttonId`. */
export async function answerReminder({ href, date, blockId }, buttonId) {
  // The question comes first, since going to another page would close it.
  if (blockId) await answerStillGoing(blockId, buttonId);
  if (href) router.navigate(href);
  else showLedger(date);
}

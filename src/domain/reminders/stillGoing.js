// "Still Work?", for a live block that outlasts its usual length.
import { likelyEnd } from '../habits/lengths';
import { rankScores, scoreNext } from '../habits/next';
import { indexById } from '../ids';
import { awakeFrom } from './quietHours';

// As many as Android shows.
const BUTTONS = 3;

/** One reminder: when the block is late or, if the app has been open since, when it is overlong. */
export function listStillGoing(situation) {
  const { live, episodes, categories, zone, nowSec } = situation;
  if (!live) return [];
  const sec = [live.lateSec, live.overlongSec].map((limit) => awakeFrom(situation, limit)).find((at) => at > nowSec);
  if (!sec) return [];
  const byId = indexById(categories);
  const next = rankScores(scoreNext(episodes, { atSec: sec, zone }))
    .map((id) => byId[id])
    .filter((category) => !category.isArchived && category.id !== live.categoryId);
  return [{ id: live.id, sec, live, category: byId[live.categoryId], next: next.slice(0, BUTTONS) }];
}

export const describeStillGoing = ({ live, category, next }, format) => ({
  title: format.t('reminders.still.title', { category: category.title }),
  body: format.t('reminders.still.body', { time: format.when(live.startSec) }),
  buttons: next.map(({ id, title }) => ({ id, title })),
  target: { blockId: live.id },
});

/** When the live block would usually have ended, if that has passed. */
export function usualEndOf({ live, episodes, nowSec }) {
  const endSec = likelyEnd(episodes, live);
  return endSec > live.startSec && endSec < nowSec ? endSec : null;
}

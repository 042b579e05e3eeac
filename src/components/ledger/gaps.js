import { DAY_SEC } from '../../domain/dates';
import { slotBetween } from '../../domain/edits/fill';
import { callService } from '../../hooks/data';
import { loadEpisodes } from '../../services/habits';
import { loadSlot } from '../../services/ledgerReads';
import { useTicker } from '../../store/ticker';

/** The whole gap around `sec` as `slot`, what lies `within` a span of it as `part`, and the `episodes` to learn from. */
export async function loadGap(sec, within) {
  const { previous, next } = await callService(loadSlot, sec);
  const slot = slotBetween(previous, next, useTicker.getState().nowSec);
  const part = { startSec: Math.max(slot.startSec, within.startSec), endSec: Math.min(slot.endSec, within.endSec) };
  const episodes = await callService(loadEpisodes);
  const hasOtherDays = episodes.some(
    ({ startSec }) => startSec < part.endSec - DAY_SEC || startSec > part.startSec + DAY_SEC,
  );
  return { slot, part, episodes, hasOtherDays, waiting: [] };
}

/** The next piece of a gap once a span of it is `filled`, or null. `waiting` holds an instant of each further piece. */
export async function loadRest({ part, waiting }, filled, within) {
  const [nextSec, ...later] = [
    ...(filled.endSec < part.endSec ? [Math.max(filled.endSec, part.startSec)] : []),
    ...(filled.startSec > part.startSec ? [part.startSec] : []),
    ...waiting,
  ];
  return nextSec === undefined ? null : { ...(await loadGap(nextSec, within)), waiting: later };
}

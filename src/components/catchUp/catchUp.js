import { callService } from '../../hooks/data';
import { loadEpisodes } from '../../services/habits';
import { openOverlay } from '../../store/overlays';
import { openCatchingUp } from '../ledger/BackfillSheet';
import { offerReminders } from '../reminder/offerReminders';
import { RealEndSheet } from './RealEndSheet';
import { currentUsualDraft } from './usualDraft';

/** From when a block really ended, block after block, to where it reached. Resolves to whether it was shortened. */
export async function catchUp(block) {
  const step = await openOverlay(RealEndSheet, { block, episodes: await callService(loadEpisodes) });
  if (!step) return false;
  await openCatchingUp({ startSec: step.after[0].endSec, endSec: block.endSec });
  // With a draft, catching up is over only once that is saved.
  if (!currentUsualDraft()) await offerReminders();
  return true;
}

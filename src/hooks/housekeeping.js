import { useEffect } from 'react';
import { deleteExpiredSteps } from '../services/history';
import { useSession } from '../store/session';
import { useToday } from '../store/ticker';
import { callService } from './data';
import { sweepPhotos } from './photos';
import { refreshQueries } from './queryClient';

// Well after the first screen and the first tap.
const SWEEP_DELAY_MS = 15_000;

async function expireSteps() {
  if (await callService(deleteExpiredSteps)) await refreshQueries();
}

/** At each launch and each new day: lets old steps expire, and then deletes the photos that only they held. */
export function useHousekeeping() {
  const env = useSession((session) => session.env);
  const today = useToday();
  useEffect(() => {
    if (!env) return undefined;
    // A full disk must not greet the keeper with a dialog, and the next launch tries again.
    expireSteps().catch(() => {});
    const timer = setTimeout(sweepPhotos, SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [env, today]);
}

import { useEffect } from 'react';
import { isDamage } from '../domain/safety';
import { deleteExpiredSteps, deleteRemnants } from '../services/history';
import { takeDailyCopy } from '../services/safety/copies';
import { useSession } from '../store/session';
import { useToday } from '../store/ticker';
import { callService } from './data';
import { sweepPhotos } from './photos';
import { refreshQueries } from './queryClient';
import { noteDamage } from './session';

// After the first paint, but within a visit of a few seconds.
const COPY_DELAY_MS = 1500;
// Well after the first screen and the first tap.
const SWEEP_DELAY_MS = 15_000;

async function expireSteps() {
  if (await callService(deleteExpiredSteps)) await refreshQueries();
}

const copyLedger = (env) => takeDailyCopy(env).catch((error) => isDamage(error) && noteDamage());

async function sweep(env) {
  await sweepPhotos();
  await deleteRemnants(env).catch(() => {});
}

/** At each launch and each new day: lets old steps expire, takes the day's copy, and deletes what only those steps held. */
export function useHousekeeping() {
  const env = useSession((session) => session.env);
  const today = useToday();
  useEffect(() => {
    if (!env) return undefined;
    // A full disk must not greet the keeper with a dialog, and the next launch tries again.
    expireSteps().catch(() => {});
    const timers = [setTimeout(() => copyLedger(env), COPY_DELAY_MS), setTimeout(() => sweep(env), SWEEP_DELAY_MS)];
    return () => timers.forEach(clearTimeout);
  }, [env, today]);
}

import { create } from 'zustand';

/** `nowSec` moves every second. `coarseSec` moves on the minute and after each write, for what need not tick. */
export const useTicker = create(() => ({ nowSec: 0, coarseSec: 0, zone: 'UTC', today: '1970-01-01' }));

export const useToday = () => useTicker((ticker) => ticker.today);
export const useCoarseNow = () => useTicker((ticker) => ticker.coarseSec);

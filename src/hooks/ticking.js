import { useEffect } from 'react';
import { AppState } from 'react-native';
import { floorToMinute } from '../domain/picks';
import { dateAt } from '../domain/zones';
import { deviceClock, rereadZone } from '../platform/clock';
import { useTicker } from '../store/ticker';
import { refreshQueries } from './queryClient';

export function syncTicker({ coarse = false } = {}) {
  const before = useTicker.getState();
  const nowSec = deviceClock.nowSec();
  if (!coarse && nowSec >= before.coarseSec && floorToMinute(nowSec) === floorToMinute(before.coarseSec)) {
    useTicker.setState({ nowSec });
    return;
  }
  const zone = deviceClock.zone();
  useTicker.setState({ nowSec, coarseSec: nowSec, zone, today: dateAt(nowSec, zone) });
}

/** Keeps the ticker going, and reads everything again after midnight or a return to the foreground. */
export function useTicking() {
  useEffect(() => {
    let timer;
    const tick = () => {
      const { today } = useTicker.getState();
      syncTicker();
      if (useTicker.getState().today !== today) refreshQueries();
      timer = setTimeout(tick, 1000 - (Date.now() % 1000));
    };
    tick();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      rereadZone();
      syncTicker({ coarse: true });
      refreshQueries();
    });
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, []);
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { HOUR_SEC } from '../../domain/dates';
import { useChosenSpot } from '../../store/selectedDay';
import { useTicker } from '../../store/ticker';

// Now rests low in the view, since all that is recorded lies above it, but clear of a notice.
const NOW = { sec: null, share: 0.7 };
const MORNING_SEC = 7 * HOUR_SEC;

/**
 * Where the day's view should scroll to. It opens at now, and goes back there on returning to today or to the
 * foreground. Paging between other days keeps the hour in view.
 */
export function useDayTarget(day, isToday) {
  const atNow = () => ({ ...NOW, sec: useTicker.getState().nowSec });
  const [target, setTarget] = useState(() => (isToday ? atNow() : { sec: day.startSec + MORNING_SEC, share: 0 }));
  const [shownDate, setShownDate] = useState(day.date);
  if (shownDate !== day.date) {
    setShownDate(day.date);
    if (isToday) setTarget(atNow());
  }

  const spot = useChosenSpot();
  const [shownSpot, setShownSpot] = useState(null);
  // The spot is chosen before its day has been loaded.
  if (spot && spot !== shownSpot && spot.sec >= day.startSec && spot.sec < day.endSec) {
    setShownSpot(spot);
    setTarget({ sec: spot.sec, share: spot.share ?? NOW.share });
  }
  useEffect(() => {
    if (!isToday) return undefined;
    // The ticker's own listener was added first, so it has read the clock by now.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && setTarget(atNow()));
    return () => foreground.remove();
  }, [isToday]);
  const reset = () => setTarget(isToday ? atNow() : { sec: day.startSec + MORNING_SEC, share: 0 });
  return { target, setTarget, reset };
}

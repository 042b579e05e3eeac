import { create } from 'zustand';
import { useTicker, useToday } from './ticker';

// Null stands for today, so that the selection rolls over at midnight.
const useChosenDate = create(() => ({ date: null, heldDate: null, spot: null }));

/** The day that the Ledger and the Diary both show. */
export function useSelectedDay() {
  const today = useToday();
  return useChosenDate((chosen) => chosen.date ?? chosen.heldDate) ?? today;
}

/** With `sec`, the Ledger also scrolls to that instant, and puts it `share` of the way down. */
export const chooseDay = (date, sec, share) =>
  useChosenDate.setState({
    date: date === useTicker.getState().today ? null : date,
    heldDate: null,
    spot: sec ? { sec, share } : null,
  });

/** Keeps midnight from moving the selection on, until `releaseDay` or another choice. */
export const holdDay = (date) => useChosenDate.setState({ heldDate: date });
export const releaseDay = () => holdDay(null);

/** The { sec, share } of the last choice, or null. It is a new object at each choice. */
export const useChosenSpot = () => useChosenDate((chosen) => chosen.spot);

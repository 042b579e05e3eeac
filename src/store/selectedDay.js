import { create } from 'zustand';
import { useTicker, useToday } from './ticker';

// Null stands for today, so that the selection rolls over at midnight.
const useChosenDate = create(() => ({ date: null }));

/** The day that the Ledger and the Diary both show. */
export function useSelectedDay() {
  const today = useToday();
  return useChosenDate((chosen) => chosen.date) ?? today;
}

export const selectDay = (date) => useChosenDate.setState({ date: date === useTicker.getState().today ? null : date });

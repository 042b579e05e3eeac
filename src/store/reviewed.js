import { create } from 'zustand';

/** The level and date that Review shows. A null date is today. */
export const useReviewed = create(() => ({ level: 'week', date: null }));

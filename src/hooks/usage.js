import { loadUseByMonth } from '../services/usage';
import { screenRead } from './data';

export const useHoursByMonth = screenRead('useByMonth', loadUseByMonth);

import * as service from '../services/budgets';
import { screenRead, writeAction } from './data';

export const useBudgets = screenRead('budgets', service.loadBudgets);

export const storeBudget = writeAction(service.storeBudget);
export const eraseBudget = writeAction(service.eraseBudget);

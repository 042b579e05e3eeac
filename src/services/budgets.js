import { selectBudgets, selectScopeSpending, selectScopeTime } from '../db/budgets';
import { selectProfile } from '../db/profile';
import { TABLE_OF, selectRecord } from '../db/rows';
import { readBudget } from '../domain/budgets';
import { periodAround } from '../domain/periods';
import { dateAt, spanOfDates } from '../domain/zones';
import { momentOf } from './environment';
import { eraserOf, putRecord } from './records';

/** Every budget, with what `budgetProgress` needs to know of its current period. */
export const loadBudgets = (env) =>
  env.db.read(async (sql) => {
    const { nowSec, zone } = momentOf(env);
    const { weekStart } = await selectProfile(sql);
    const budgets = await selectBudgets(sql);
    for (const budget of budgets) {
      const period = periodAround(dateAt(nowSec, zone), budget.period, weekStart);
      if (budget.kind === 'money') {
        budget.spending = await selectScopeSpending(sql, budget, period);
      } else {
        budget.span = spanOfDates(period.first, period.last, zone);
        budget.time = await selectScopeTime(sql, budget, budget.span);
      }
    }
    return budgets;
  });

/** Makes a budget from a draft (`budgetToDraft`), or changes the one with its `id`. Resolves to the id. */
export const storeBudget = (env, draft, decimalMark) =>
  env.db.write(async (sql) => {
    const table = TABLE_OF[draft.scopeType];
    const hasScope = Boolean(table && (await selectRecord(sql, table, draft.scopeId)));
    return putRecord(env, sql, 'budgets', draft.id, readBudget(draft, { decimalMark, hasScope }));
  });

export const eraseBudget = eraserOf('budgets');

import { selectScopeSpending, selectScopeTime } from '../db/budgets';
import { selectCategoryTitle } from '../db/categories';
import { selectProfile } from '../db/profile';
import { TABLE_OF, selectRecord, selectRecords } from '../db/rows';
import { parseBudget } from '../domain/budgets';
import { periodAround } from '../domain/periods';
import { dateAt, spanOfDates } from '../domain/zones';
import { momentOf } from './environment';
import { writeStep } from './history';
import { deleteExisting, deletedStep, savedStep, upsertRecord } from './records';

async function selectScopeName(sql, { scopeType, scopeId }) {
  if (scopeType === 'category') return selectCategoryTitle(sql, scopeId);
  return scopeType === 'tag' ? (await selectRecord(sql, 'tags', scopeId)).path : null;
}

/** Every budget, with what `budgetProgress` needs to know of its current period. */
export const loadBudgets = (env) =>
  env.db.read(async (sql) => {
    const { nowSec, zone } = momentOf(env);
    const { weekStart } = await selectProfile(sql);
    const budgets = await selectRecords(sql, 'budgets');
    for (const budget of budgets) {
      budget.scopeName = await selectScopeName(sql, budget);
      const period = periodAround(dateAt(nowSec, zone), budget.period, weekStart);
      if (budget.kind === 'money') {
        budget.spending = await selectScopeSpending(sql, budget, period);
      } else {
        budget.span = spanOfDates(period.first, period.last, zone);
        budget.time = await selectScopeTime(sql, budget, budget.span, nowSec);
      }
    }
    return budgets;
  });

/** Makes a budget from a draft (`budgetToDraft`), or changes the one with its `id`. */
export const saveBudgetDraft = (env, draft, decimalMark) =>
  writeStep(env, async (sql, moment) => {
    const table = TABLE_OF[draft.scopeType];
    const hasScope = Boolean(table && (await selectRecord(sql, table, draft.scopeId)));
    const columns = parseBudget(draft, { decimalMark, hasScope });
    const id = await upsertRecord(sql, moment, 'budgets', draft.id, columns);
    return savedStep('budget', draft.id, { id, name: columns.name });
  });

export const deleteBudget = (env, id) =>
  writeStep(env, async (sql) => deletedStep('budget', (await deleteExisting(sql, 'budgets', id)).name));

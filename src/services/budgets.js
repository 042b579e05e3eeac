import { selectFirstStart } from '../db/blocks';
import { selectScopeSpending, selectScopeTime } from '../db/budgets';
import { selectCategoryTitle } from '../db/categories';
import { selectProfile } from '../db/profile';
import { TABLE_OF, selectRecord, selectRecords } from '../db/rows';
import { PAST_PERIODS, budgetProgress, parseBudget } from '../domain/budgets';
import { periodAround, stepPeriod } from '../domain/periods';
import { dateAt, spanOfDates } from '../domain/zones';
import { momentOf } from './environment';
import { writeStep } from './history';
import { deleteExisting, deletedStep, savedStep, upsertRecord } from './records';

async function selectScopeName(sql, { scopeType, scopeId }) {
  if (scopeType === 'category') return selectCategoryTitle(sql, scopeId);
  return scopeType === 'tag' ? (await selectRecord(sql, 'tags', scopeId)).path : null;
}

/** What `budgetProgress` needs to know of one period. */
async function selectUse(sql, budget, period, { nowSec, zone }) {
  if (budget.kind === 'money') return { spending: await selectScopeSpending(sql, budget, period) };
  const span = spanOfDates(period.first, period.last, zone);
  return { span, time: await selectScopeTime(sql, budget, span, nowSec) };
}

/** Every budget, with the use of its current period. */
export const loadBudgets = (env) =>
  env.db.read(async (sql) => {
    const moment = momentOf(env);
    const { weekStart } = await selectProfile(sql);
    const budgets = [];
    for (const budget of await selectRecords(sql, 'budgets')) {
      const period = periodAround(dateAt(moment.nowSec, moment.zone), budget.period, weekStart);
      const scopeName = await selectScopeName(sql, budget);
      budgets.push({ ...budget, scopeName, ...(await selectUse(sql, budget, period, moment)) });
    }
    return budgets;
  });

/** A budget's last finished periods since the ledger began, the oldest first, as { period, used, isMet }. */
export const loadPastPeriods = (env, id) =>
  env.db.read(async (sql) => {
    const moment = momentOf(env);
    const [budget, firstSec] = [await selectRecord(sql, 'budgets', id), await selectFirstStart(sql)];
    if (!budget || firstSec === null) return [];
    const { weekStart } = await selectProfile(sql);
    const current = periodAround(dateAt(moment.nowSec, moment.zone), budget.period, weekStart);
    const past = [];
    for (let back = PAST_PERIODS[budget.period]; back > 0; back--) {
      const period = stepPeriod(current, -back);
      if (period.last < dateAt(firstSec, moment.zone)) continue;
      const use = await selectUse(sql, budget, period, moment);
      const { used, isMet } = budgetProgress({ ...budget, ...use }, moment.nowSec);
      past.push({ period, used, isMet });
    }
    return past;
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

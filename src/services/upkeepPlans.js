import { insertRecords, updateRecord } from '../db/rows';
import { selectEndedSince, selectPlans, selectWatchedItems } from '../db/upkeepPlans';
import { listItemReminders } from '../domain/reminders/items';
import { doneColumns, parsePlan, withPayment } from '../domain/upkeepPlans';
import { momentOf, presentAt } from './environment';
import { writeStep } from './history';
import { deleteExisting, deletedStep, savedStep, selectExisting, upsertRecord } from './records';

/** Gives each of the items its `plans`, as `planStanding` takes them. */
export async function selectPlansInto(sql, items, { nowSec, zone }) {
  const stored = await selectPlans(sql, items.length === 1 ? items[0].id : null);
  const plans = stored.map((plan) => withPayment(plan, zone));
  const byHours = plans.filter((plan) => plan.everyUseSec);
  const endedSince = byHours.length ? await selectEndedSince(sql, byHours, nowSec) : {};
  const byItem = {};
  for (const plan of plans) (byItem[plan.itemId] ??= []).push({ ...plan, endedSec: endedSince[plan.id] });
  for (const item of items) item.plans = byItem[item.id] ?? [];
  return items;
}

export const loadPlanLabels = async (env, itemId) => [
  ...new Set((await env.db.read((sql) => selectPlans(sql, itemId))).map((plan) => plan.label)),
];

/** The reminders to come, of warranties that end and upkeep that falls due. See `listItemReminders`. */
export const loadItemReminders = (env) =>
  env.db.read(async (sql) => {
    const present = presentAt(momentOf(env));
    return listItemReminders(await selectPlansInto(sql, await selectWatchedItems(sql, present), present), present);
  });

/** Creates a plan from a draft (`planToDraft`), or changes the one with its `id`. */
export const savePlan = (env, draft, decimalMark) =>
  writeStep(env, async (sql, moment) => {
    await selectExisting(sql, 'items', draft.itemId);
    const stored = draft.id ? await selectExisting(sql, 'upkeep_plans', draft.id) : null;
    const columns = parsePlan(draft, stored, presentAt(moment), decimalMark);
    const id = await upsertRecord(sql, moment, 'upkeep_plans', draft.id, columns);
    return savedStep('plan', draft.id, { id, name: columns.label });
  });

/** Marks it done now, which starts its next interval. */
export const finishPlan = (env, id) =>
  writeStep(env, async (sql, moment) => {
    const { label, itemId } = await selectExisting(sql, 'upkeep_plans', id);
    const present = presentAt(moment);
    await updateRecord(sql, 'upkeep_plans', id, doneColumns(present.today, present));
    return { kind: 'upkeepDone', about: { name: label, otherName: (await selectExisting(sql, 'items', itemId)).name } };
  });

export const deletePlan = (env, id) =>
  writeStep(env, async (sql) => deletedStep('plan', (await deleteExisting(sql, 'upkeep_plans', id)).label));

/** Gives a new item the plans of another, counted from today. */
export async function insertPlansLike(sql, moment, fromId, itemId) {
  const present = presentAt(moment);
  const plans = (await selectPlans(sql, fromId)).map(({ label, everyMonths, everyUseSec }) => ({
    id: moment.newId(),
    itemId,
    label,
    everyMonths,
    everyUseSec,
    ...doneColumns(present.today, present),
  }));
  await insertRecords(sql, 'upkeep_plans', plans);
}

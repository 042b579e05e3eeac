import { selectReflectionsBefore, selectReflectionsOn } from '../db/reflections';
import { selectRecord, selectRecords } from '../db/rows';
import { parseReflection, parseTemplate } from '../domain/reflections';
import { Refusal } from '../domain/refusal';
import { todayOf } from './environment';
import { writeStep } from './history';
import { loadPage } from './paging';
import { deleteExisting, deletedStep, savedStep, selectExisting, upsertRecord } from './records';

export const loadTemplates = (env) =>
  env.db.read(async (sql) => (await selectRecords(sql, 'templates')).sort((a, b) => b.isBuiltIn - a.isBuiltIn));

export const loadTemplate = (env, id) => env.db.read((sql) => selectRecord(sql, 'templates', id));

async function refuseBuiltIn(sql, id) {
  if ((await selectRecord(sql, 'templates', id))?.isBuiltIn) throw new Refusal('template.errors.builtIn');
}

/** Makes a template of a `name` and the `lines` of its prompts, or with an `id` changes one. */
export const saveTemplate = (env, { id, ...draft }) =>
  writeStep(env, async (sql, moment) => {
    if (id) await refuseBuiltIn(sql, id);
    const others = (await selectRecords(sql, 'templates')).filter((other) => other.id !== id);
    const columns = parseTemplate(draft, others);
    return savedStep('template', id, {
      id: await upsertRecord(sql, moment, 'templates', id, columns),
      name: columns.name,
    });
  });

export const deleteTemplate = (env, id) =>
  writeStep(env, async (sql) => {
    await refuseBuiltIn(sql, id);
    return deletedStep('template', (await deleteExisting(sql, 'templates', id)).name);
  });

export const loadReflection = (env, id) => env.db.read((sql) => selectRecord(sql, 'reflections', id));
export const loadDayReflections = (env, date) => env.db.read((sql) => selectReflectionsOn(sql, date));
export const loadReflectionPage = (env, cursor) => loadPage(env, selectReflectionsBefore, cursor);

/** A new reflection keeps the `templateName` and `prompts` that were on the screen. Later only its answers and date change. */
export const saveReflection = (env, { id, templateId, templateName, prompts, ...draft }) =>
  writeStep(env, async (sql, moment) => {
    const stored = id ? await selectExisting(sql, 'reflections', id) : null;
    const columns = parseReflection(draft, { today: todayOf(env), storedDate: stored?.date });
    if (!stored) {
      const template = await selectRecord(sql, 'templates', templateId);
      Object.assign(columns, { templateId: template?.id ?? null, templateName, promptsJson: JSON.stringify(prompts) });
    }
    const savedId = await upsertRecord(sql, moment, 'reflections', id, columns);
    return savedStep('reflection', id, { id: savedId, name: stored?.templateName ?? templateName, date: columns.date });
  });

export const deleteReflection = (env, id) =>
  writeStep(env, async (sql) => {
    const { templateName, date } = await deleteExisting(sql, 'reflections', id);
    return deletedStep('reflection', templateName, date);
  });

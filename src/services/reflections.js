import { selectReflectionsBefore, selectReflectionsOn } from '../db/reflections';
import { deleteRecords, selectRecord, selectRecords } from '../db/rows';
import { readReflection, readTemplate } from '../domain/reflections';
import { Refusal, mustExist } from '../domain/refusal';
import { todayOf } from './environment';
import { inPages } from './paging';
import { eraserOf, putRecord } from './records';

export const listTemplates = (env) =>
  env.db.read(async (sql) => (await selectRecords(sql, 'templates')).sort((a, b) => b.isBuiltIn - a.isBuiltIn));

export const loadTemplate = (env, id) => env.db.read((sql) => selectRecord(sql, 'templates', id));

async function refuseBuiltIn(sql, id) {
  if ((await selectRecord(sql, 'templates', id))?.isBuiltIn) throw new Refusal('template.errors.builtIn');
}

/** Makes a template of a `name` and the `lines` of its prompts, or with an `id` changes one. */
export const storeTemplate = (env, { id, ...draft }) =>
  env.db.write(async (sql) => {
    if (id) await refuseBuiltIn(sql, id);
    const others = (await selectRecords(sql, 'templates')).filter((other) => other.id !== id);
    return putRecord(env, sql, 'templates', id, readTemplate(draft, others));
  });

export const eraseTemplate = (env, id) =>
  env.db.write(async (sql) => {
    await refuseBuiltIn(sql, id);
    await deleteRecords(sql, 'templates', [id]);
  });

export const loadReflection = (env, id) => env.db.read((sql) => selectRecord(sql, 'reflections', id));
export const loadDayReflections = (env, date) => env.db.read((sql) => selectReflectionsOn(sql, date));
export const loadReflectionPage = inPages(selectReflectionsBefore);

/** A new reflection keeps the `templateName` and `prompts` that were on the screen. Later only its answers and date change. */
export const storeReflection = (env, { id, templateId, templateName, prompts, ...draft }) =>
  env.db.write(async (sql) => {
    const storedDate = id && mustExist(await selectRecord(sql, 'reflections', id)).date;
    const columns = readReflection(draft, { today: todayOf(env), storedDate });
    if (id) return putRecord(env, sql, 'reflections', id, columns);
    const template = await selectRecord(sql, 'templates', templateId);
    const origin = { templateId: template?.id ?? null, templateName, promptsJson: JSON.stringify(prompts) };
    return putRecord(env, sql, 'reflections', null, { ...origin, ...columns });
  });

export const eraseReflection = eraserOf('reflections');

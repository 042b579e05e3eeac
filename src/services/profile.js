import { selectProfile } from '../db/profile';
import { insertRecords, updateRecord } from '../db/rows';
import { CATEGORY_COLORS } from '../domain/categories';
import { BUILT_IN_TEMPLATES } from '../domain/reflections';
import { parseFields } from '../domain/refusal';
import { nameColumns, parseText, TEXT_LIMITS } from '../domain/text';

const parseDisplayName = (typed) => parseFields({ displayName: () => parseText(typed, TEXT_LIMITS.name) });

export const loadOwner = (env) => env.db.read(selectProfile);

export const createOwner = (env, { displayName, currency, weekStart, categoryNames }) =>
  env.db.write(async (sql) => {
    const profile = { id: env.newId(), createdSec: env.clock.nowSec(), currency, weekStart };
    await insertRecords(sql, 'profile', [{ ...profile, ...parseDisplayName(displayName) }]);
    const colors = Object.values(CATEGORY_COLORS);
    await insertRecords(
      sql,
      'categories',
      categoryNames.map((name, index) => ({ id: env.newId(), ...nameColumns(name), color: colors[index] })),
    );
    await insertRecords(
      sql,
      'templates',
      BUILT_IN_TEMPLATES.map((template) => ({ id: env.newId(), ...template })),
    );
    return selectProfile(sql);
  });

export const saveOwner = (env, fields) =>
  env.db.write(async (sql) => {
    const checked = 'displayName' in fields ? { ...fields, ...parseDisplayName(fields.displayName) } : fields;
    await updateRecord(sql, 'profile', (await selectProfile(sql)).id, checked);
    return selectProfile(sql);
  });

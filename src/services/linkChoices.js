import { selectPrecedents } from '../db/habits';
import {
  selectActiveItemNamed,
  selectByNameKey,
  selectChildTag,
  selectLinkOptions,
  selectRetiredItems,
  selectUsualIds,
} from '../db/linkChoices';
import { selectProfile } from '../db/profile';
import { TABLE_OF, insertRecords } from '../db/rows';
import { linksAsBefore } from '../domain/habits/companions';
import { indexById } from '../domain/ids';
import { parseTagPath, tagsAsOptions } from '../domain/links';
import { nameColumns, nameKey, parseName } from '../domain/text';

const MAX_USUAL = 6;

/** What the picker offers of one kind: all `options`, those `usual` for the category, and `retired` items apart. */
export const loadLinkOptions = (env, kind, categoryId) =>
  env.db.read(async (sql) => {
    const rows = await selectLinkOptions(sql, kind);
    const options = kind === 'tag' ? tagsAsOptions(rows) : rows;
    const byId = indexById(options);
    const usualIds = await selectUsualIds(sql, { kind, categoryId });
    const usual = usualIds.flatMap((id) => byId[id] ?? []).slice(0, MAX_USUAL);
    return { options, usual, retired: kind === 'item' ? await selectRetiredItems(sql) : [] };
  });

/** What "Same as before" would fill in. */
export const selectPreviousChoices = async (sql, block) => linksAsBefore(await selectPrecedents(sql, block));

export const loadPreviousChoices = (env, categoryId, startSec) =>
  env.db.read((sql) => selectPreviousChoices(sql, { categoryId, startSec }));

async function insertNamed(sql, moment, table, name, fields) {
  const row = { id: moment.newId(), ...nameColumns(name), ...fields };
  await insertRecords(sql, table, [row]);
  return row;
}

const inTable = (table) => async (sql, moment, typed) =>
  (await selectByNameKey(sql, table, nameKey(typed))) ?? insertNamed(sql, moment, table, parseName(typed));

const FIND_OR_CREATE = {
  person: inTable(TABLE_OF.person),
  place: inTable(TABLE_OF.place),
  async item(sql, moment, typed) {
    const { currency } = await selectProfile(sql);
    return (
      (await selectActiveItemNamed(sql, nameKey(typed))) ??
      insertNamed(sql, moment, 'items', parseName(typed), { currency, createdSec: moment.nowSec })
    );
  },
  async tag(sql, moment, typed) {
    let tag = null;
    for (const name of parseTagPath(typed)) {
      const place = { parentId: tag?.id ?? null, path: tag ? `${tag.path}/${name}` : name };
      tag =
        (await selectChildTag(sql, place.parentId, nameKey(name))) ??
        (await insertNamed(sql, moment, 'tags', name, place));
    }
    return tag;
  },
};

/** The links that choices stand for. Inside the caller's transaction, it creates the names that are missing. */
export async function insertMissingNames(sql, moment, choices) {
  const links = [];
  for (const { kind, refId, name } of choices) {
    links.push({ kind, refId: refId ?? (await FIND_OR_CREATE[kind](sql, moment, name)).id });
  }
  return links;
}

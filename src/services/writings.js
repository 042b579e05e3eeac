// Names, labels, todos, addenda and reflections are few beside blocks, so they are folded in memory and not stored twice.
import { selectChangeCount, selectWritings } from '../db/writings';
import { findWritings, parseSearch } from '../domain/search';
import { searchKey } from '../domain/text';

const lastRead = new WeakMap();

/**
 * Each as { kind, id, name, text, date, itemId }, with the `key` of its name and its `textKey`. They are read again
 * after any write, and then only new text is folded.
 */
export async function selectFoldedWritings(sql) {
  const changeCount = await selectChangeCount(sql);
  const last = lastRead.get(sql);
  if (last?.changeCount === changeCount) return last.writings;

  const keys = new Map();
  function fold(text) {
    if (!keys.has(text)) keys.set(text, last?.keys.get(text) ?? searchKey(text));
    return keys.get(text);
  }
  const writings = (await selectWritings(sql)).map((writing) => ({
    ...writing,
    key: fold(writing.name),
    textKey: fold(writing.text),
  }));
  lastRead.set(sql, { changeCount, keys, writings });
  return writings;
}

/** What typed words find besides blocks. */
export const loadWritings = (env, typed) =>
  env.db.read(async (sql) => findWritings(await selectFoldedWritings(sql), parseSearch(typed)));

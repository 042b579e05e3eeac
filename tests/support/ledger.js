import { selectBlocksInSpan } from '../../src/db/blocks';
import { insertBlocks } from '../../src/db/changes';
import { insertRecords } from '../../src/db/rows';
import { WORKING_TABLES } from '../../src/db/schema';
import { makeBlock } from '../../src/domain/block';
import { STARTER_CATEGORIES } from '../../src/domain/categories';
import { nameColumns } from '../../src/domain/text';
import { instantsAt, timeAt } from '../../src/domain/zones';
import en from '../../src/i18n/locales/en';
import { loadCategories } from '../../src/services/categories';
import { momentOf, openEnvironment } from '../../src/services/environment';
import { createOwner } from '../../src/services/profile';
import { openSqliteHandle } from './sqliteHandle';

export const TODAY = '2026-06-10';
export const ZONE = 'Europe/Berlin';

/** The instant of `HH:MM`, `HH:MM:SS` or `YYYY-MM-DD HH:MM`; on TODAY unless it says otherwise. */
export function at(text, zone = ZONE) {
  const [time, date = TODAY] = text.split(' ').reverse();
  return instantsAt(date, time.slice(0, 5), zone)[0] + Number(time.slice(6));
}

/** A started ledger in real SQLite with a clock that tests set, and short ways to fill and read it. */
export async function createLedger({ now = '18:00', zone = ZONE, file, currency = 'EUR', devices } = {}) {
  const time = { nowSec: at(now, zone), zone };
  const handle = openSqliteHandle(file);
  const env = await openEnvironment(handle, {
    clock: { nowSec: () => time.nowSec, zone: () => time.zone },
    ...devices,
  });
  const categoryNames = STARTER_CATEGORIES.map((key) => en.category.starters[key]);
  await createOwner(env, { displayName: '', currency, weekStart: 1, categoryNames });
  const categories = await loadCategories(env);
  const category = Object.fromEntries(categories.map(({ id, name }) => [name, id]));
  const blocks = () => env.db.read((sql) => selectBlocksInSpan(sql, { startSec: -1e12, endSec: 1e12 }));

  return {
    env,
    handle,
    time,
    /** Ids by name. */
    category,
    blocks,
    setNow: (text) => void (time.nowSec = at(text, time.zone)),
    /** Stores a block as given, live if `end` is null. Its entries, photos and metric values get ids here. */
    async addBlock(name, start, end, { entries = [], photos = [], metrics = [], ...fields } = {}) {
      const withIds = (rows, defaults) => rows.map((row) => ({ id: env.newId(), ...defaults, ...row }));
      const block = makeBlock(momentOf(env), {
        categoryId: category[name] ?? name,
        startSec: at(start, time.zone),
        endSec: end && at(end, time.zone),
        entries: withIds(entries, { currency, direction: 'expense', label: '', date: TODAY, itemId: null }),
        photos: withIds(photos, { width: 4, height: 3, takenSec: null }),
        metrics: withIds(metrics),
        ...fields,
      });
      await env.db.write((sql) => insertBlocks(sql, [block]));
      return block;
    },
    /** Stores any row, and resolves to its id. */
    async addRow(table, row) {
      const id = env.newId();
      await env.db.write((sql) => insertRecords(sql, table, [{ id, ...row }]));
      return id;
    },
    /** Stores a person, place, item or tag, and resolves to a link to it. */
    async addNamed(kind, name, fields) {
      const table = { person: 'people', place: 'places', item: 'items', tag: 'tags' }[kind];
      const required = { item: { currency, createdSec: time.nowSec }, tag: { path: name } }[kind];
      return { kind, refId: await this.addRow(table, { ...nameColumns(name), ...required, ...fields }) };
    },
    /** Every block as `Work 09:00-10:15`. */
    async outline() {
      const nameOf = (id) => categories.find((entry) => entry.id === id)?.name ?? id;
      const clock = (sec) => (sec === null ? 'live' : timeAt(sec, time.zone));
      return (await blocks()).map(
        (block) => `${nameOf(block.categoryId)} ${clock(block.startSec)}-${clock(block.endSec)}`,
      );
    },
  };
}

/** Closes a ledger and opens what it had stored, as the next launch would. It keeps its `env`, and gets a new `handle`. */
export async function restartLedger(ledger) {
  const { raw } = ledger.handle;
  const stored = raw.memory ? raw.serialize() : raw.name;
  const { db, newId, ...devices } = ledger.env;
  await db.close();
  ledger.handle = openSqliteHandle(stored);
  Object.assign(ledger.env, await openEnvironment(ledger.handle, devices), { newId });
}

/** Every row of every table of records, or `withJournal` of every table, for comparing a database with itself or another. */
export function dumpTables({ raw }, { withJournal = false } = {}) {
  const all = raw.prepare("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name").pluck().all();
  const tables = all.filter((table) => withJournal || !WORKING_TABLES.includes(table));
  const rowsOf = (table) =>
    raw
      .prepare(`SELECT * FROM ${table}`)
      .all()
      .map((row) => JSON.stringify(row))
      .sort();
  return Object.fromEntries(tables.map((table) => [table, rowsOf(table)]));
}

/** Matches a Refusal, for `rejects.toMatchObject` and `toThrow`. */
export const refusal = (code, more) => ({ name: 'Refusal', code, ...more });

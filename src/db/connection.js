import { Refusal } from '../domain/refusal';
import { isDamage } from '../domain/safety';
import { takingTurns } from '../domain/turns';

// Without secure_delete, deleted text stays readable in the file's free pages.
const SETTINGS = `PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY;
  PRAGMA secure_delete = ON;`;

const REFUSALS = [
  [/\boverlap\b|one_live_block/, 'errors.overlap'],
  [/empty_span/, 'ledger.errors.endBeforeStart'],
  [/purchase_is_no_upkeep/, 'item.errors.purchaseAsUpkeep'],
  [/FOREIGN KEY/, 'errors.gone'],
  [/disk is full|QuotaExceededError/, 'errors.storageFull'],
  [/disk I\/O error/, 'recovery.errors.io'],
  // By their words, since Android garbles the number of an error.
  [
    /disk image is malformed|malformed database schema|not a database|unsupported file format/,
    'recovery.errors.damaged',
  ],
];

function explained(error) {
  const [, code] = (!(error instanceof Refusal) && REFUSALS.find(([pattern]) => pattern.test(error.message))) || [];
  return code ? new Refusal(code, {}, { cause: error }) : error;
}

const camelCase = (name) => name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

/** Columns come back in camelCase; `is_…` as a boolean, and `…_json` parsed and without its suffix. */
function columnReader(name) {
  if (name.endsWith('_json')) return [camelCase(name.slice(0, -5)), JSON.parse];
  return [camelCase(name), name.startsWith('is_') ? Boolean : null];
}

function toRecord(columns, values) {
  const record = {};
  for (let index = 0; index < columns.length; index++) {
    const read = columns[index][1];
    record[columns[index][0]] = read ? read(values[index]) : values[index];
  }
  return record;
}

/** Parameters are named (`:id`). A list is bound as JSON, for `json_each`. */
const toBindings = (params) =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => [`:${name}`, Array.isArray(value) ? JSON.stringify(value) : value]),
  );

/** Statements stay prepared, because on web each call is a round trip to a worker. */
function createStatements(handle) {
  const prepared = new Map();

  async function execute(text, params, finish) {
    if (!prepared.has(text)) prepared.set(text, { statement: await handle.prepareAsync(text) });
    const entry = prepared.get(text);
    try {
      return await finish(await entry.statement.executeForRawResultAsync(toBindings(params)), entry);
    } catch (error) {
      prepared.delete(text);
      // Finalizing reports the same failure again, with a vaguer message.
      await entry.statement.finalizeAsync().catch(() => {});
      throw error;
    }
  }

  const all = (text, params = {}) =>
    execute(text, params, async (result, entry) => {
      const rows = await result.getAllAsync();
      entry.columns ??= (await entry.statement.getColumnNamesAsync()).map(columnReader);
      return rows.map((values) => toRecord(entry.columns, values));
    });

  return {
    sql: {
      all,
      get: async (text, params) => (await all(text, params))[0] ?? null,
      /** Resolves to the number of rows changed. */
      run: (text, params = {}) => execute(text, params, (result) => result.changes),
      exec(script) {
        // A script may change the columns that `SELECT *` gives.
        for (const entry of prepared.values()) entry.columns = null;
        return handle.execAsync(script);
      },
    },
    async finalize() {
      for (const { statement } of prepared.values()) await statement.finalizeAsync();
      prepared.clear();
    },
  };
}

/**
 * Wraps an open expo-sqlite database. All work passes one queue, so a read never sees half a write.
 * `read` and `write` hand their callback `sql`; calling either from inside such a callback would wait forever.
 * `onDamage` is called whenever a turn fails because the file is damaged.
 */
export async function connect(handle, onDamage) {
  const { sql, finalize } = createStatements(handle);
  const inTurn = takingTurns();

  async function attempt(work) {
    try {
      return await work();
    } catch (cause) {
      const error = explained(cause);
      if (isDamage(error)) onDamage?.();
      throw error;
    }
  }
  const enqueue = (work) => inTurn(() => attempt(work));

  async function inTransaction(work) {
    try {
      await sql.run('BEGIN IMMEDIATE');
      const result = await work(sql);
      await sql.run('COMMIT');
      return result;
    } catch (error) {
      // After some failures SQLite has already rolled back, and says so.
      await sql.exec('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  /** Foreign keys can be turned off only outside a transaction. */
  async function withoutForeignKeys(work) {
    await sql.exec('PRAGMA foreign_keys = OFF');
    try {
      return await inTransaction(work);
    } finally {
      await sql.exec('PRAGMA foreign_keys = ON');
    }
  }

  await enqueue(() => sql.exec(SETTINGS));
  return {
    read: (work) => enqueue(() => work(sql)),
    write: (work) => enqueue(() => inTransaction(work)),
    /** A write in which dropping a table, to rebuild it, deletes nothing in the tables that refer to it. */
    changeSchema: (work) => enqueue(() => withoutForeignKeys(work)),
    /** The whole database as bytes. */
    serialize: () => enqueue(() => handle.serializeAsync()),
    close: () => enqueue(() => finalize().then(() => handle.closeAsync())),
  };
}

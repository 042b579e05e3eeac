// Fills an empty ledger from a damaged file, a safety copy or both. What is inserted first wins, so the latest goes
// first: readable rows, then the journal's, then the copy's, and last the rows that have lost some of a long text.
import { prepareToInsert } from '../../db/backup';
import { MIGRATIONS, migrate } from '../../db/migrate';
import { insertFitting, mendReferences, selectLostCategoryIds, trimBlocks } from '../../db/mending';
import { insertRecords } from '../../db/rows';
import { keyOfRow, readJournal, readTable, selectAbsentRows, withoutDeleted } from '../../db/salvage';
import { selectRecordTables } from '../../db/schema';
import { CATEGORY_COLORS } from '../../domain/categories';
import { nameColumns } from '../../domain/text';
import { trackProgress } from '../transfer/progress';

/** Resolves to whether the table was read whole, and all of it was taken. */
async function copyRows(sql, table, source, pace) {
  let refused = 0;
  const { maimed, isWhole } = await source.db.read((from) =>
    readTable(from, table, async (rows, count) => {
      refused += count - (await insertFitting(sql, table, rows));
      await pace();
    }),
  );
  return { maimed, isWhole: isWhole && !refused };
}

async function insertOlderRows(sql, table, rows, liveSec) {
  await insertFitting(sql, table, table.name === 'blocks' ? await trimBlocks(sql, table, rows, liveSec) : rows);
}

async function fillTable(sql, table, { damaged, copy, pace, nowSec }) {
  if (!damaged) return (await copyRows(sql, table, copy, pace)).isWhole;
  const { maimed, isWhole } = await copyRows(sql, table, damaged, pace);
  if (isWhole) return true;

  const journal = await damaged.db.read((from) => readJournal(from, table));
  await insertOlderRows(sql, table, await selectAbsentRows(sql, table, [...journal.values()].filter(Boolean)), nowSec);
  await copy?.db.read((older) =>
    readTable(older, table, async (page) => {
      const missing = (await selectAbsentRows(sql, table, page)).filter(
        (row) => !journal.has(`${keyOfRow(table, row)}`),
      );
      const lost = await damaged.db.read((from) => withoutDeleted(from, table, missing));
      await insertOlderRows(sql, table, lost, copy.takenSec);
      await pace();
    }),
  );
  await insertOlderRows(sql, table, await selectAbsentRows(sql, table, maimed), nowSec);
  return false;
}

/** Blocks are worth keeping even when nothing tells what their category was called. */
async function standInForCategories(sql, nameCategory) {
  const colors = Object.values(CATEGORY_COLORS);
  const taken = (await sql.all('SELECT name FROM categories')).map(({ name }) => name);
  let number = 0;
  for (const id of await selectLostCategoryIds(sql)) {
    do number += 1;
    while (taken.some((name) => nameColumns(name).nameKey === nameColumns(nameCategory(number)).nameKey));
    const color = colors[number % colors.length];
    await insertRecords(sql, 'categories', [{ id, ...nameColumns(nameCategory(number)), color }]);
  }
}

/**
 * `damaged` is { db, version } and `copy` is { db, version, takenSec }; one of them may be null. The rows go into the
 * tables of their own version and are migrated from there. Resolves to whether every table was read whole.
 */
export async function rebuild(db, { damaged, copy, pace, onProgress, nowSec, nameCategory }) {
  const migrations = MIGRATIONS.slice(0, (damaged ?? copy).version);
  await migrate(db, migrations);
  if (copy) await migrate(copy.db, migrations);
  let isWhole = true;
  await db.changeSchema(async (sql) => {
    const tables = await selectRecordTables(sql);
    await prepareToInsert(sql, tables);
    const advance = trackProgress(onProgress, tables.length + 1);
    for (const table of tables) {
      if (!(await fillTable(sql, table, { damaged, copy, pace, nowSec }))) isWhole = false;
      advance(1);
    }
    if (!damaged) return;
    await standInForCategories(sql, nameCategory);
    await mendReferences(sql, tables);
  });
  await migrate(db);
  return isWhole;
}

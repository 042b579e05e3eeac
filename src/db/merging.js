// Makes all that names one record name another. The schema says which columns do, so a new one follows by itself.
import { TABLE_OF } from './rows';
import { usualRefId } from './usualLinks';

const LINKS = { table: 'block_links', column: 'ref_id' };
const SCOPES = { table: 'budgets', column: 'scope_id' };

// These point into one of several tables, so they have no foreign key.
const UNDECLARED = { category: [SCOPES], person: [LINKS], place: [LINKS], item: [LINKS], tag: [LINKS, SCOPES] };

// Where both records may have a row for the `same` thing. Only the `kept` one's stays, and `takes` from the `gone`.
const TWINS = {
  block_links: { same: () => 'kept.start_sec = gone.start_sec' },
  usual_links: {
    same: (column) =>
      column === 'category_id'
        ? `${usualRefId('kept.')} = ${usualRefId('gone.')}`
        : 'kept.category_id = gone.category_id',
    takes: 'is_declined = min(kept.is_declined, gone.is_declined)',
  },
  item_tallies: { same: () => 'kept.date = gone.date', takes: 'uses = kept.uses + gone.uses' },
  upkeep_plans: {
    same: () => `kept.label = gone.label COLLATE NOCASE
      AND (kept.every_months, kept.every_use_sec) IS (gone.every_months, gone.every_use_sec)`,
    takes: 'done_on = max(kept.done_on, gone.done_on), done_sec = max(kept.done_sec, gone.done_sec)',
  },
};

/** Every { table, column } that can name a record of the kind. */
export async function selectReferences(sql, kind) {
  const declared = await sql.all(
    `SELECT t.name AS "table", k."from" AS "column" FROM sqlite_schema t CROSS JOIN pragma_foreign_key_list(t.name) k
     WHERE t.type = 'table' AND k."table" = :table`,
    { table: TABLE_OF[kind] },
  );
  return [...declared, ...UNDECLARED[kind]];
}

async function deleteTwins(sql, { table, column }, ids) {
  const { same, takes } = TWINS[table];
  const isPair = `kept.${column} = :keptId AND ${same(column)}`;
  const isGone = `gone.${column} = :goneId`;
  if (takes)
    await sql.run(`UPDATE ${table} AS kept SET ${takes} FROM ${table} gone WHERE ${isGone} AND ${isPair}`, ids);
  await sql.run(
    `DELETE FROM ${table} AS gone WHERE ${isGone} AND EXISTS (SELECT 1 FROM ${table} kept WHERE ${isPair})`,
    ids,
  );
}

/** `ids` is { goneId, keptId }. */
export async function updateReferences(sql, kind, ids) {
  for (const { table, column } of await selectReferences(sql, kind)) {
    if (TWINS[table]) await deleteTwins(sql, { table, column }, ids);
    await sql.run(`UPDATE ${table} SET ${column} = :keptId WHERE ${column} = :goneId`, ids);
  }
}

import { WHOLE_BLOCKS } from './blocks';
import { meetsSpan } from './spans';

// Each id gives its own newest rows from its index, so a page costs the same however rare or common the ids are.
const newestWith = (table, column, ids) => `
  SELECT hit.start_sec FROM json_each(${ids}) wanted CROSS JOIN blocks hit WHERE hit.start_sec IN (
    SELECT start_sec FROM ${table} found WHERE ${column} = wanted.value AND ${meetsSpan('found')}
    ORDER BY start_sec DESC LIMIT :limit)`;

// The first word is tried alone, which spares nearly every note the walk through the list.
const NEWEST_NOTED = `SELECT start_sec FROM (
  SELECT start_sec FROM blocks found INDEXED BY blocks_with_notes
  WHERE :word <> '' AND note_key <> '' AND instr(note_key, :word) AND ${meetsSpan('found')}
    AND NOT EXISTS (SELECT 1 FROM json_each(:words) WHERE NOT instr(note_key, value))
  ORDER BY start_sec DESC LIMIT :limit)`;

/** The newest whole blocks that meet the span and have one of `refIds` or `categoryIds`, or all `words` in their note. */
export const selectNewestBlocks = (sql, { refIds = [], categoryIds = [], words = [], startSec, endSec }, limit) =>
  sql.all(
    `${WHOLE_BLOCKS} WHERE b.start_sec IN (
       ${newestWith('block_links', 'ref_id', ':refIds')} UNION ALL
       ${newestWith('blocks', 'category_id', ':categoryIds')} UNION ALL ${NEWEST_NOTED})
     ORDER BY b.start_sec DESC LIMIT :limit`,
    { refIds, categoryIds, words, word: words[0] ?? '', startSec, endSec, limit },
  );

import { WHOLE_BLOCKS, meetsSpan } from './blocks';

// Each id gives its own newest rows from its index, so a page costs the same however rare or common the ids are.
const newestWith = (table, column) => `b.start_sec IN (
  SELECT hit.start_sec FROM json_each(:ids) wanted CROSS JOIN blocks hit WHERE hit.start_sec IN (
    SELECT start_sec FROM ${table} found WHERE ${column} = wanted.value AND ${meetsSpan('found')}
    ORDER BY start_sec DESC LIMIT :limit))`;

/** The newest whole blocks that meet the span and have one of `refIds`, or else one of `categoryIds`. */
export const selectNewestBlocks = (sql, { refIds, categoryIds, startSec, endSec }, limit) =>
  sql.all(
    `${WHOLE_BLOCKS} WHERE ${refIds ? newestWith('block_links', 'ref_id') : newestWith('blocks', 'category_id')}
     ORDER BY b.start_sec DESC LIMIT :limit`,
    { ids: refIds ?? categoryIds, startSec, endSec, limit },
  );

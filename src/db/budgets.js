import { TABLE_OF } from './rows';
import { meetsSpan, secondsInSpan } from './spans';

// The scope and its descendants. A budget for everything has no scope, and passes null.
const family = (scopeType) =>
  `WITH RECURSIVE family (id) AS (SELECT :scopeId ${
    TABLE_OF[scopeType]
      ? `UNION SELECT child.id FROM family CROSS JOIN ${TABLE_OF[scopeType]} child ON child.parent_id = family.id`
      : ''
  })`;

// A block with two tags of the family is one row.
const SPANS_IN_SCOPE = {
  all: `SELECT start_sec, end_sec FROM blocks b WHERE ${meetsSpan('b')}`,
  category: `SELECT start_sec, end_sec FROM blocks b WHERE category_id IN family AND ${meetsSpan('b')}`,
  tag: `SELECT DISTINCT start_sec, end_sec FROM block_links link INDEXED BY links_by_ref
        WHERE ref_id IN family AND ${meetsSpan('link')}`,
};

/** The scope's `endedSec` in the span, and `liveStartSec` if the live block is in it, so that a screen can count on. */
export const selectScopeTime = (sql, { scopeType, scopeId }, span, nowSec) =>
  sql.get(
    `${family(scopeType)}
     SELECT total(${secondsInSpan('used')}) FILTER (WHERE end_sec IS NOT NULL) AS ended_sec,
       max(start_sec) FILTER (WHERE end_sec IS NULL) AS live_start_sec
     FROM (${SPANS_IN_SCOPE[scopeType]}) used`,
    { scopeId, ...span, nowSec },
  );

// Upkeep in no block has neither a category nor tags.
const ENTRY_IN_SCOPE = {
  all: 'TRUE',
  category: '(SELECT category_id FROM blocks WHERE id = entry.block_id) IN family',
  tag: `EXISTS (SELECT 1 FROM block_links INDEXED BY links_by_block WHERE block_id = entry.block_id AND +ref_id IN family)`,
};

/** The scope's expenses dated from `first` to `last`, as one { currency, amountMinor } per currency. */
export const selectScopeSpending = (sql, { scopeType, scopeId }, { first, last }) =>
  sql.all(
    `${family(scopeType)}
     SELECT currency, total(amount_minor) AS amount_minor FROM money_entries entry
     WHERE date BETWEEN :first AND :last AND direction = 'expense' AND ${ENTRY_IN_SCOPE[scopeType]}
     GROUP BY currency ORDER BY currency`,
    { scopeId, first, last },
  );

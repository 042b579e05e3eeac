import { spansInScope, withFamily } from './scopes';
import { secondsInSpan } from './spans';

/** The scope's `endedSec` in the span, and `liveStartSec` if the live block is in it, so that a screen can count on. */
export const selectScopeTime = (sql, { scopeType, scopeId }, span, nowSec) =>
  sql.get(
    `${withFamily(scopeType)}
     SELECT total(${secondsInSpan('used')}) FILTER (WHERE end_sec IS NOT NULL) AS ended_sec,
       max(start_sec) FILTER (WHERE end_sec IS NULL) AS live_start_sec
     FROM (${spansInScope(scopeType)}) used`,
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
    `${withFamily(scopeType)}
     SELECT currency, total(amount_minor) AS amount_minor FROM money_entries entry
     WHERE date BETWEEN :first AND :last AND direction = 'expense' AND ${ENTRY_IN_SCOPE[scopeType]}
     GROUP BY currency ORDER BY currency`,
    { scopeId, first, last },
  );

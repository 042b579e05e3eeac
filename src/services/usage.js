import { selectScopeBlocks, selectScopeExtent } from '../db/scopes';
import { addMonths, firstOfMonth } from '../domain/dates';
import { patternOf } from '../domain/pattern';
import { dateAt, dayStartSec } from '../domain/zones';
import { momentOf } from './environment';

/**
 * A scope's `patternOf` twelve months, which end `yearsBack` years before the month of its last block. Each of the
 * `months` is { month, seconds }, by its first date, and there are none if it has no block.
 */
export const loadPattern = (env, scope, yearsBack = 0) =>
  env.db.read(async (sql) => {
    const moment = momentOf(env);
    const { nowSec, zone } = moment;
    const extent = await selectScopeExtent(sql, scope);
    if (!extent) return { months: [] };
    // A block that ends at midnight counts for the day before.
    const lastMonth = firstOfMonth(dateAt(Math.min(nowSec, (extent.endSec ?? Infinity) - 1), zone));
    const firsts = Array.from({ length: 13 }, (_, index) => addMonths(lastMonth, index - 11 - 12 * yearsBack));
    const edges = firsts.map((month) => dayStartSec(month, zone));
    const blocks = await selectScopeBlocks(sql, scope, { startSec: edges[0], endSec: edges.at(-1) });
    const pattern = patternOf(blocks, edges, moment);
    return {
      ...pattern,
      months: pattern.months.map((seconds, index) => ({ month: firsts[index], seconds })),
      hasEarlier: extent.startSec < edges[0],
    };
  });

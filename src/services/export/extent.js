import { selectFirstStart, selectLastBlock } from '../../db/blocks';
import { selectDatedExtent } from '../../db/exports';
import { endSoFar } from '../../domain/spans';
import { dateAt } from '../../domain/zones';
import { todayOf } from '../environment';

/** The first and last date that a block meets, or null in an empty ledger. */
export async function selectBlockExtent(sql, { clock }) {
  const last = await selectLastBlock(sql);
  const dateOf = (sec) => dateAt(sec, clock.zone());
  return last && { first: dateOf(await selectFirstStart(sql)), last: dateOf(endSoFar(last, clock.nowSec())) };
}

/** The range of dates that holds every record, and today. */
export const loadExtent = (env) =>
  env.db.read(async (sql) => {
    const ranges = [await selectBlockExtent(sql, env), await selectDatedExtent(sql)];
    const today = todayOf(env);
    const dates = [today, ...ranges.flatMap((range) => (range?.first ? [range.first, range.last] : []))].sort();
    return { first: dates[0], last: dates.at(-1) };
  });

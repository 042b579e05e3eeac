import { selectLinkedSeconds } from '../db/usage';
import { addMonths } from '../domain/dates';
import { dayStartSec } from '../domain/zones';

/** The seconds linked to a thing in each of the twelve months up to `lastMonth`. A month is its first date. */
export async function loadUseByMonth(env, refId, lastMonth) {
  const zone = env.clock.zone();
  const months = Array.from({ length: 12 }, (_, index) => addMonths(lastMonth, index - 11));
  const spans = months.map((month) => ({
    startSec: dayStartSec(month, zone),
    endSec: dayStartSec(addMonths(month, 1), zone),
  }));
  const seconds = await env.db.read((sql) => selectLinkedSeconds(sql, refId, spans, env.clock.nowSec()));
  return months.map((month, index) => ({ month, seconds: seconds[index] }));
}

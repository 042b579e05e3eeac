import { countDaysFromId, selectHoldings } from '../../db/backup';
import { UNSAVED_DAYS_LIMIT as limit } from '../../domain/backup';
import { firstIdAt } from '../../domain/ids';
import { offsetAt } from '../../domain/zones';
import { loadOwner } from '../profile';

/** How many `blocks`, `photos` and `items` there are, and the blocks' `firstSec` and `lastSec`. */
export const loadHoldings = (env) => env.db.read(selectHoldings);

/** Goes by when blocks were made, so that old days which were filled in since the last backup count too. */
export async function isBackupDue(env) {
  const lastBackupSec = (await loadOwner(env))?.lastBackupSec;
  const firstId = lastBackupSec ? firstIdAt(lastBackupSec + 1) : '';
  const offsetSec = offsetAt(env.clock.nowSec(), env.clock.zone());
  return (await env.db.read((sql) => countDaysFromId(sql, { firstId, offsetSec, limit }))) === limit;
}

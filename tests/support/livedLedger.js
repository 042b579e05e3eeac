import { readFileSync } from 'node:fs';
import { PRESENT, ledgerFile } from '../../bench/harness/ledgers';
import { installDatabase } from './browserDatabase';
import { openSqliteHandle } from './sqliteHandle';

/** Gives the browser a generated `life`, with a gap today, and its clock. Resolves to a copy of the database, to look in. */
export async function installLivedLedger(page, life, change) {
  const { raw } = openSqliteHandle(readFileSync(await ledgerFile(life)));
  raw.exec(`PRAGMA foreign_keys = ON;
    DELETE FROM blocks WHERE start_sec = (SELECT start_sec FROM blocks ORDER BY start_sec DESC LIMIT 1 OFFSET 2)`);
  change?.(raw);
  await installDatabase(page, raw.serialize());
  await page.clock.install({ time: PRESENT.nowSec * 1000 });
  return raw;
}

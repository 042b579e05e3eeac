import { connect } from '../db/connection';
import { createJournalTriggers } from '../db/journalTriggers';
import { migrate } from '../db/migrate';
import { createIdSource } from '../domain/ids';
import { dateAt } from '../domain/zones';

/** The journal's triggers are slow to make, so they wait for the first write. Without them nothing is written. */
function withJournal(db) {
  let triggers = null;
  function write(work) {
    const made = (triggers ??= db.write(createJournalTriggers));
    made.catch(() => (triggers = null));
    return db.write((sql) => made.then(() => work(sql)));
  }
  return { ...db, write };
}

/**
 * What every service takes first, as `env`: the migrated database, an id source, the Clock ({ nowSec(), zone() })
 * and the device's other services. On failure the file is closed and left as it was.
 */
export async function openEnvironment(handle, { clock, onDamage, ...devices }, bringUpToDate = migrate) {
  let db;
  try {
    db = await connect(handle, onDamage);
    await bringUpToDate(db);
  } catch (error) {
    await (db ? db.close() : handle.closeAsync()).catch(() => {});
    throw error;
  }
  return { db: withJournal(db), clock, newId: createIdSource(clock.nowSec), ...devices };
}

/** One reading of the clock, for the pure rules. */
export const momentOf = ({ clock, newId }) => ({ nowSec: clock.nowSec(), zone: clock.zone(), newId });

/** A moment with its date, as `today`. */
export const presentAt = (moment) => ({ ...moment, today: dateAt(moment.nowSec, moment.zone) });

export const todayOf = ({ clock }) => dateAt(clock.nowSec(), clock.zone());

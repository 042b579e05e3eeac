import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createBackup } from '../../src/services/backup/create';
import { stageRestore } from '../../src/services/backup/restore';
import { beginSuccessor, openCurrentLedger } from '../../src/services/backup/switching';
import { startBlock } from '../../src/services/ledgerEdits';
import { sweepPhotos } from '../../src/services/photos';
import { deleteCopy, packDamagedFile, takeDailyCopy, takeSafetyCopy } from '../../src/services/safety/copies';
import { stageGoingBack } from '../../src/services/safety/recover';
import { loadCopies } from '../../src/services/safety/shelf';
import { hashPhotos, seedForBackup, unzipFile, writePhoto } from '../support/backupLedger';
import { findLeaves, overwritePages } from '../support/damage';
import { sourceAt } from '../support/diskDevices';
import { at, dumpTables, refusal } from '../support/ledger';
import { readLedger, recoverIn, startOnDevice, takeSuccessor, writeLedger } from '../support/recovering';
import { contentsOf, openDevice } from '../support/restoring';
import { openSqliteHandle } from '../support/sqliteHandle';

let ledger, env, directory;

beforeEach(async () => {
  ledger = await startOnDevice();
  ({ env, directory } = ledger);
});

/** Opens the ledger on a day, does its housekeeping, and resolves to the photos that are left. */
async function photosAfterUseOn(date) {
  const devices = openDevice(directory);
  const { env: open } = await openCurrentLedger({
    ...devices,
    clock: { ...devices.clock, nowSec: () => at(`${date} 19:00`) },
  });
  await takeDailyCopy(open);
  await sweepPhotos(open, () => []).finally(open.db.close);
  return Object.keys(hashPhotos(directory)).sort();
}

describe('replacing the ledger', () => {
  async function restoreAnother() {
    const other = await startOnDevice();
    await seedForBackup(other, other.directory, ['theirs']);
    const { parts } = await createBackup(other.env);
    const devices = openDevice(directory);
    await takeSuccessor(devices, await stageRestore(devices, [sourceAt(join(other.directory, parts[0].path))]), env);
    return contentsOf(directory);
  }

  async function goBackTo(reason, options) {
    const { env: open } = await openCurrentLedger(openDevice(directory));
    const copy = (await loadCopies(open)).find((each) => each.reason === reason);
    await takeSuccessor(open, await stageGoingBack(open, copy, options), open);
    return contentsOf(directory);
  }

  beforeEach(() => seedForBackup(ledger, directory, ['mine']));

  test('by a restore can be taken back with its photos, and so can that', async () => {
    const mine = { rows: dumpTables(ledger.handle), photos: hashPhotos(directory) };
    const theirs = await restoreAnother();
    expect(theirs.rows).not.toEqual(mine.rows);
    expect(await goBackTo('restore')).toMatchObject(mine);
    expect(await goBackTo('goBack')).toEqual(theirs);
  });

  test('by a restore leaves none of its copies or photos after 30 days', async () => {
    ledger.setNow('2026-06-09 12:00');
    await takeDailyCopy(env);
    ledger.setNow('18:00');
    await restoreAnother();
    expect(await photosAfterUseOn('2026-06-10')).toEqual(['photos/mine.jpg', 'photos/theirs.jpg']);
    expect(await photosAfterUseOn('2026-07-11')).toEqual(['photos/theirs.jpg']);
  });

  test('that is lost keeps its photos until its damaged file is deleted', async () => {
    await env.db.close();
    writeLedger(directory, '');
    await recoverIn(directory);
    expect(await photosAfterUseOn('2027-06-10')).toEqual(['photos/mine.jpg']);
    await deleteCopy(env, (await loadCopies(env)).at(-1));
    expect(await photosAfterUseOn('2027-06-10')).toEqual([]);
  });

  test('by going back leaves no steps or drafts, and the lock as the device has it', async () => {
    await startBlock(env, { categoryId: ledger.category.Work });
    ledger.handle.raw.exec("INSERT INTO drafts (key, saved_sec, draft_json) VALUES ('block', 0, '{}')");
    await takeDailyCopy(env).finally(env.db.close);
    await goBackTo('daily', { isLockEnabled: true });
    const {
      steps,
      step_rows: rows,
      drafts,
      profile,
    } = dumpTables(openSqliteHandle(join(directory, 'ledger-b.db')), { withJournal: true });
    expect([steps, rows, drafts, JSON.parse(profile[0]).is_lock_enabled]).toEqual([[], [], [], 1]);
  });

  test('by a damaged copy is refused', async () => {
    await takeDailyCopy(env).finally(env.db.close);
    const [before, bytes] = [await contentsOf(directory), readLedger(directory)];
    writePhoto(directory, 'safety/000001.db', overwritePages(bytes, findLeaves(bytes, 'people')));
    await expect(goBackTo('daily')).rejects.toMatchObject(refusal('recovery.errors.copyDamaged'));
    expect(await contentsOf(directory)).toEqual(before);
  });

  test('that is damaged keeps its file, which is packed with the photos that lost their rows', async () => {
    await env.db.close();
    const damaged = overwritePages(readLedger(directory), findLeaves(readLedger(directory), 'photos'));
    writeLedger(directory, damaged);
    await recoverIn(directory);
    const { env: open } = await openCurrentLedger(openDevice(directory));
    const entries = unzipFile(join(directory, await packDamagedFile(open, (await loadCopies(open))[0])));
    expect([Object.keys(entries), damaged.equals(entries['ledger.db'])]).toEqual([
      ['ledger.db', 'photos/mine.jpg'],
      true,
    ]);
  });

  test('by Delete all data removes every copy, one still being made too, and leads to a new ledger', async () => {
    await takeSafetyCopy(env, 'import');
    let finish;
    const held = new Promise((resolve) => (finish = resolve));
    const openBytes = (bytes) => held.then(() => env.databases.openBytes(bytes));
    const copying = takeDailyCopy({ ...env, databases: { openBytes } });
    await (await beginSuccessor(env, 'deleteAll')).commit();
    setTimeout(finish, 200);
    await Promise.all([contentsOf(directory), copying]);
    expect(await contentsOf(directory)).toMatchObject({ rows: { profile: [] } });
    expect([existsSync(join(directory, 'safety')), hashPhotos(directory)]).toEqual([false, {}]);
  });
});

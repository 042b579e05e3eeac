import { randomBytes } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { MIGRATIONS } from '../../src/db/migrate';
import { createBackup } from '../../src/services/backup/create';
import { deleteHistory } from '../../src/services/history';
import { deleteBlock } from '../../src/services/ledgerEdits';
import { sweepPhotos } from '../../src/services/photos';
import { saveOwner } from '../../src/services/profile';
import { hashPhotos, writePhoto } from '../support/backupLedger';
import {
  backUp,
  filesIn,
  inMemory,
  newDirectory,
  presentLedger,
  restoreInto,
  setUpBackup,
  startLedger,
} from '../support/backupScene';
import { sourceAt } from '../support/diskDevices';
import { refusal } from '../support/ledger';

let backup, bytes, entries;
setUpBackup((made) => ({ backup, bytes, entries } = made));

const renamed = (rename) => Object.fromEntries(Object.entries(entries).map(([name, data]) => [rename(name), data]));

describe('a backup', () => {
  test('restores every row and photo over another ledger, and leaves nothing of that one', async () => {
    const { directory } = await presentLedger();
    const shares = [];
    const restored = await restoreInto(directory, [inMemory(bytes)], { onProgress: (share) => shares.push(share) });
    expect(restored).toEqual(backup.contents);
    expect(filesIn(directory)).toEqual(['ledger-b.db', 'marks/second-in-use', 'photos/one.jpg', 'photos/two.jpg']);
    expect(shares.at(-1)).toBe(1);
    expect(await restoreInto(directory, [inMemory(bytes)])).toEqual(backup.contents);
    expect(filesIn(directory)).toEqual(['ledger.db', 'photos/one.jpg', 'photos/two.jpg']);
  });

  test('holds many pages, long notes and a child that is older than its parent', async () => {
    const ledger = await startLedger([]);
    const parentId = (await ledger.addNamed('tag', 'parent')).refId;
    ledger.handle.raw.exec(`
      UPDATE tags SET parent_id = '${parentId}' WHERE id <> '${parentId}';
      WITH RECURSIVE n(i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM n WHERE i < 999)
      INSERT INTO blocks (start_sec, end_sec, id, category_id, zone, created_sec, updated_sec, note)
      SELECT i - 500, i - 499, i, '${ledger.category.Work}', 'UTC', 0, 0, printf('%.*c', (i < 300) * 5000, '图') FROM n;
      INSERT INTO block_links SELECT start_sec, tags.id, end_sec, 'tag', blocks.id FROM blocks, tags WHERE start_sec < 333`);
    const { files, contents } = await backUp(ledger);
    expect(await restoreInto(newDirectory(), files.map(sourceAt))).toEqual(contents);
  });

  test.each([
    ['packs its records', 1000, false],
    ['leaves its records unpacked where photos far outweigh them', 5e6, true],
  ])('%s, and restores whole', async (_, photoBytes, isLegible) => {
    const ledger = await startLedger(['one']);
    writePhoto(ledger.directory, 'photos/one.jpg', randomBytes(photoBytes));
    const { files, contents } = await backUp(ledger);
    expect(readFileSync(files[0]).includes('DROP TABLE blocks')).toBe(isLegible);
    expect(await restoreInto(newDirectory(), files.map(sourceAt))).toEqual(contents);
  });

  test('that is too large for one archive comes in parts, which restore together and only so', async () => {
    const { files, parts, contents } = await backUp(await startLedger(['a', 'b', 'c']), {
      limits: { bytes: 500_000, photos: 1 },
    });
    expect(parts.map(({ name }) => name).at(-1)).toMatch(/^time-ledger-backup-2026-06-10-part-(\d)-of-\1\.zip$/);
    expect(Math.max(...parts.map(({ size }) => size))).toBeLessThan(500_000);
    const sources = files.map(sourceAt);
    expect(await restoreInto(newDirectory(), [...sources, sources[0]].reverse())).toEqual(contents);
    await expect(restoreInto(newDirectory(), sources.toSpliced(1, 1))).rejects.toMatchObject(
      refusal('backup.errors.partMissing', { params: { part: 2, parts: parts.length } }),
    );
    const mixed = restoreInto(newDirectory(), [...sources, inMemory(bytes)]);
    await expect(mixed).rejects.toMatchObject(refusal('backup.errors.mixed'));
  });

  test('is made without a photo whose file is gone, and does not take that photo from a device that has it', async () => {
    const ledger = await startLedger();
    rmSync(join(ledger.directory, 'photos/two.jpg'));
    const { files, missingPhotos } = await backUp(ledger);
    const { directory, before } = await presentLedger();
    expect(missingPhotos).toBe(1);
    const { photos } = await restoreInto(directory, files.map(sourceAt));
    expect(photos).toEqual({ ...backup.contents.photos, 'photos/two.jpg': before.photos['photos/two.jpg'] });
  });

  test('is one snapshot, whatever is written meanwhile', async () => {
    const ledger = await startLedger();
    let late;
    const { files } = await backUp(ledger, { onProgress: () => (late ??= ledger.addBlock('Work', '07:00', '08:00')) });
    expect((await restoreInto(newDirectory(), files.map(sourceAt))).rows.blocks).toHaveLength(2);
  });

  test('lets edits through while it is written, and keeps a photo that they delete for good', async () => {
    const ledger = await startLedger([]);
    const { env, directory } = ledger;
    const path = 'photos/late.jpg';
    writePhoto(directory, path, 'a photo');
    await ledger.addBlock('Work', '07:00', '08:00', { photos: [{ path }] });
    const photos = hashPhotos(directory);
    // The backup stands still here until the edits are done, so it would never end if it held the queue.
    async function save(...args) {
      await deleteBlock(env, { blockId: ledger.handle.raw.prepare('SELECT block_id FROM photos').pluck().get() });
      await deleteHistory(env);
      await sweepPhotos(env, () => []);
      return env.exporter.save(...args);
    }
    const { files } = await backUp({ ...ledger, env: { ...env, exporter: { ...env.exporter, save } } });
    const restored = await restoreInto(newDirectory(), files.map(sourceAt));
    expect([restored.rows.blocks.length, restored.photos]).toEqual([3, photos]);
    await sweepPhotos(env, () => []);
    expect(hashPhotos(directory)).toEqual({});
  });

  test('that does not read back, or is cancelled, is not offered and leaves no file', async () => {
    const { env, directory } = await startLedger();
    const before = filesIn(directory);
    const read = async (path, offset, length) =>
      (await env.files.read(path, offset, length)).map((byte, index) =>
        offset + index === 100_000 && /zip$/.test(path) ? 0 : byte,
      );
    const unread = createBackup({ ...env, files: { ...env.files, read } });
    await expect(unread).rejects.toMatchObject(refusal('backup.errors.checkFailed'));
    const controller = new AbortController();
    const onProgress = (share) => share > 0.8 && controller.abort();
    const cancelled = createBackup(env, { signal: controller.signal, onProgress });
    await expect(cancelled).rejects.toMatchObject(refusal('export.cancelled'));
    expect(filesIn(directory)).toEqual(before);
  });

  test.each([true, false])('takes the lock setting %s from the device', async (isLockEnabled) => {
    const ledger = await startLedger([]);
    await saveOwner(ledger.env, { isLockEnabled: !isLockEnabled });
    const { rows } = await restoreInto(newDirectory(), (await backUp(ledger)).files.map(sourceAt), { isLockEnabled });
    expect(JSON.parse(rows.profile[0]).is_lock_enabled).toBe(Number(isLockEnabled));
  });

  test('of an earlier database version is migrated', async () => {
    MIGRATIONS.push("ALTER TABLE people ADD COLUMN greeting TEXT; UPDATE people SET greeting = 'Hello, ' || name");
    const { rows } = await restoreInto(newDirectory(), [inMemory(bytes)]).finally(() => MIGRATIONS.pop());
    expect(JSON.parse(rows.people[0]).greeting).toBe('Hello, A person');
  });

  test.each([
    ['deflated, in another order', () => zipSync(Object.fromEntries(Object.entries(entries).reverse()), { level: 9 })],
    ['with backslashes', () => zipSync(renamed((name) => `备份\\${name.replace('/', '\\')}`))],
    [
      'in a folder, with what macOS adds',
      () =>
        zipSync({
          ...renamed((name) => `__MACOSX/My backup/${name.replace(/[^/]+$/, '._$&')}`),
          'My backup/photos/.DS_Store': strToU8('finder'),
          ...renamed((name) => `My backup/${name}`),
        }),
    ],
  ])('restores when zipped again %s', async (_, pack) => {
    expect(await restoreInto(newDirectory(), [inMemory(pack())])).toEqual(backup.contents);
  });
});

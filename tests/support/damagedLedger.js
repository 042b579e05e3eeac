// A ledger with every kind of page in its file, to be damaged.
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { takeDailyCopy } from '../../src/services/safety/copies';
import { seedForBackup } from './backupLedger';
import { at, dumpTables } from './ledger';
import { newDevice, readLedger, startOnDevice, writeLedger } from './recovering';
import { openSqliteHandle } from './sqliteHandle';

const BLOCKS = 1200;
const FIRST_SEC = at('2026-01-01 00:00');

export const startOf = (number) => FIRST_SEC + number * 3600;

/**
 * Resolves to a device with a safety copy (`withCopy`), the same without one (`bare`), and the ledger's `bytes` and
 * `rows`. `change(ledger)` comes after the copy.
 */
export async function live(change) {
  const ledger = await startOnDevice();
  const { env, handle, directory, category } = ledger;
  await seedForBackup(ledger, directory);
  const bare = newDevice();
  cpSync(directory, bare, { recursive: true });
  handle.raw.exec(`
    WITH RECURSIVE n (i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM n WHERE i < ${BLOCKS - 1})
    INSERT INTO blocks (start_sec, end_sec, id, category_id, zone, created_sec, updated_sec)
    SELECT ${FIRST_SEC} + i * 3600, ${FIRST_SEC} + i * 3600 + 3600, printf('b%04d', i), '${category.Work}', 'UTC', 0, 0 FROM n;
    INSERT INTO block_links SELECT start_sec, people.id, end_sec, 'person', blocks.id FROM blocks, people WHERE blocks.id GLOB 'b*';
    UPDATE blocks SET note = printf('%.*c', 5000, '图'), note_key = 'x' WHERE id = 'b0600';
    INSERT INTO diary_pages VALUES ('2026-01-02', printf('%.*c', 4000, '图'));
    INSERT INTO drafts VALUES ('filler', 0, zeroblob(40000) || ''); DELETE FROM drafts;`);
  await takeDailyCopy(env);
  await change?.(ledger);
  const rows = dumpTables(handle);
  await env.db.close();
  return { withCopy: directory, bare, bytes: readLedger(directory), rows };
}

/** A new device that is like `source`, but for its ledger's file. */
export function deviceWith(bytes, source) {
  const directory = newDevice();
  cpSync(source, directory, { recursive: true });
  writeLedger(directory, bytes);
  return directory;
}

export function expectSound(directory) {
  const { raw } = openSqliteHandle(join(directory, 'ledger-b.db'));
  const column = (text) => [...raw.prepare(text).pluck().all()];
  expect(column('PRAGMA integrity_check')).toEqual(['ok']);
  expect(column('PRAGMA foreign_key_check')).toEqual([]);
  expect(
    column(`SELECT id FROM (SELECT *, lead(start_sec) OVER (ORDER BY start_sec) AS next FROM blocks)
      WHERE coalesce(end_sec, 1e18) > next
      UNION ALL SELECT block_id FROM block_links l JOIN blocks b ON b.id = block_id
      WHERE (l.start_sec, l.end_sec) IS NOT (b.start_sec, b.end_sec) OR ref_id NOT IN (
        SELECT id FROM people UNION SELECT id FROM places UNION SELECT id FROM items UNION SELECT id FROM tags)`),
  ).toEqual([]);
  expect(column('SELECT count(*) FROM profile')).toEqual([1]);
  raw.close();
}

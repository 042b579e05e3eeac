// What a backup file and a backup folder share: the ledger at one moment, and its records as entries of a zip.
import { countRows, measureDatabase, selectPage, selectPhotoPaths } from '../../db/backup';
import { connect } from '../../db/connection';
import { selectState } from '../../db/deviceState';
import { MIGRATIONS } from '../../db/migrate';
import { selectRecordTables } from '../../db/schema';
import { BACKUP_FORMAT, pageName } from '../../domain/backup';
import { takeSnapshot } from '../safety/snapshot';
import { holdPhotos } from './heldPhotos';

async function describe(sql, env, pace) {
  const tables = await selectRecordTables(sql);
  for (const table of tables) {
    table.rows = await countRows(sql, table.name);
    await pace();
  }
  const manifest = {
    ...BACKUP_FORMAT,
    databaseVersion: MIGRATIONS.length,
    id: env.newId(),
    tables: Object.fromEntries(tables.map(({ name, columns, rows }) => [name, { columns, rows }])),
  };
  return { tables, manifest, size: await measureDatabase(sql), changeCount: await selectState(sql, 'changeCount') };
}

async function addRecords(zip, db, tables, onShare, packing) {
  const files = [];
  const total = tables.reduce((sum, { rows }) => sum + rows, 0);
  for (const table of tables.filter(({ rows }) => rows)) {
    let page = { next: null };
    let number = 0;
    do {
      page = await db.read((sql) => selectPage(sql, table, page.next));
      files.push(await zip.add(pageName(table.name, ++number), page.rows, packing));
      onShare(page.count / total);
    } while (page.next);
  }
  return files;
}

/** Apart from its caller, so that nothing holds the bytes once SQLite has its copy of them. */
async function openSnapshot(env, pace) {
  const bytes = await takeSnapshot(env);
  await pace();
  return connect(await env.databases.openBytes(bytes));
}

/**
 * Resolves to what `work(ledger)` does with the ledger as it is now, while recording goes on. It gets the `manifest`
 * that all parts share, the database's `size`, its `changeCount`, the `photoPaths`, whose files stay until the work
 * ends, and `addRecords(zip, onShare, { stored })`, which resolves to its entries and frees the snapshot's memory.
 */
export async function withLedgerAsOfNow(env, pace, work) {
  const createdSec = env.clock.nowSec();
  let snapshot, closing, photoPaths, releasePhotos;
  const closeSnapshot = () => (closing ??= snapshot?.close());
  async function takePhotos(sql) {
    photoPaths = await selectPhotoPaths(sql);
    releasePhotos = holdPhotos(photoPaths);
  }
  // Two turns of the queue in a row, so that no edit and no sweep falls between them.
  const turns = [env.db.read(takePhotos), openSnapshot(env, pace).then((db) => (snapshot = db))];
  try {
    await Promise.allSettled(turns);
    await Promise.all(turns);
    await pace();
    const { tables, manifest, ...facts } = await snapshot.read((sql) => describe(sql, env, pace));
    return await work({
      ...facts,
      manifest: { ...manifest, createdSec },
      photoPaths,
      addRecords: (zip, onShare, packing) => addRecords(zip, snapshot, tables, onShare, packing).finally(closeSnapshot),
    });
  } finally {
    releasePhotos?.();
    await closeSnapshot();
  }
}

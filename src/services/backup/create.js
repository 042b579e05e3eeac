import { countRows, measureDatabase, selectPage, selectPhotoPaths } from '../../db/backup';
import { MIGRATIONS } from '../../db/migrate';
import { selectRecordTables } from '../../db/schema';
import {
  BACKUP_FORMAT,
  MANIFEST_NAME,
  PART_LIMITS,
  RECORD_WEIGHT,
  splitIntoParts,
  pageName,
  partName,
  sumSizes,
} from '../../domain/backup';
import { Refusal } from '../../domain/refusal';
import { dateAt } from '../../domain/zones';
import { createPace, inBatches } from '../transfer/pace';
import { saveZip } from '../transfer/zipWriter';
import { streamEntry } from '../transfer/zipReader';
import { openBackup } from './open';
import { trackProgress } from '../transfer/progress';

const WRITING_SHARE = 0.75;

/** The photos that have a file, with its size, and how many have none. */
async function measurePhotos({ files }, paths, pace) {
  const measured = await inBatches(paths, async (path) => ({ path, size: await files.size(path) }), pace);
  const photos = measured.filter(({ size }) => size !== null);
  return { photos, missingPhotos: paths.length - photos.length };
}

async function countTables(sql) {
  const tables = await selectRecordTables(sql);
  for (const table of tables) table.rows = await countRows(sql, table.name);
  return tables;
}

async function addRecords(zip, sql, tables, onRows) {
  const files = [];
  for (const table of tables.filter(({ rows }) => rows)) {
    let page = { next: null };
    let number = 0;
    do {
      page = await selectPage(sql, table, page.next);
      files.push(await zip.add(pageName(table.name, ++number), page.rows));
      onRows(page.count);
    } while (page.next);
  }
  return files;
}

async function writeParts(env, sql, { signal, onProgress, limits = PART_LIMITS }) {
  const createdSec = env.clock.nowSec();
  const tables = await countTables(sql);
  const { photos, missingPhotos } = await measurePhotos(env, await selectPhotoPaths(sql), createPace(signal));
  // Packed, the records take far less than their database does.
  const recordBytes = await measureDatabase(sql);
  const dealt = splitIntoParts(photos, recordBytes, limits);
  const workPerRow = (recordBytes * RECORD_WEIGHT) / tables.reduce((sum, { rows }) => sum + rows, 0);
  const advance = trackProgress(onProgress, recordBytes * RECORD_WEIGHT + sumSizes(photos), [0, WRITING_SHARE]);
  const shared = {
    ...BACKUP_FORMAT,
    databaseVersion: MIGRATIONS.length,
    id: env.newId(),
    createdSec,
    parts: dealt.length,
    tables: Object.fromEntries(tables.map(({ name, columns, rows }) => [name, { columns, rows }])),
  };

  const parts = [];
  for (const [index, partPhotos] of dealt.entries()) {
    const name = partName(dateAt(createdSec, env.clock.zone()), index + 1, dealt.length);
    const path = await saveZip(env, { name, signal }, async (zip) => {
      const files = index ? [] : await addRecords(zip, sql, tables, (rows) => advance(rows * workPerRow));
      for (const photo of partPhotos) {
        files.push(await zip.addFile(photo.path, photo.path));
        advance(photo.size);
      }
      await zip.add(MANIFEST_NAME, JSON.stringify({ ...shared, part: index + 1, files: files.filter(Boolean) }));
    });
    parts.push({ name, path, size: await env.files.size(path) });
  }
  return { createdSec, parts, missingPhotos };
}

/** Reads the files back from the disk, as a restore would. */
async function checkParts({ files }, parts, { signal, onProgress }) {
  const pace = createPace(signal);
  const sources = parts.map(({ path, size }) => ({ size, read: (offset, length) => files.read(path, offset, length) }));
  try {
    const { entries } = await openBackup(sources, pace);
    const advance = trackProgress(onProgress, sumSizes(entries), [WRITING_SHARE, 1]);
    for (const entry of entries) await streamEntry(entry, pace, (chunk) => advance(chunk.length));
  } catch (cause) {
    throw signal?.aborted ? cause : new Refusal('backup.errors.checkFailed', {}, { cause });
  }
}

/**
 * Writes and checks a backup, and resolves to { createdSec, parts: [{ name, path, size }], missingPhotos }.
 * A failure leaves no file behind.
 */
export async function createBackup(env, options = {}) {
  await env.exporter.clear();
  try {
    // One turn in the queue, so that no edit and no sweep of photos falls between the first row and the last photo.
    const backup = await env.db.read((sql) => writeParts(env, sql, options));
    await checkParts(env, backup.parts, options);
    return backup;
  } catch (error) {
    await env.exporter.clear();
    throw error;
  }
}

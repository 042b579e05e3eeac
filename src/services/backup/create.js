import {
  MANIFEST_NAME,
  PART_LIMITS,
  RECORD_WEIGHT,
  isWorthPacking,
  partName,
  splitIntoParts,
  sumSizes,
} from '../../domain/backup';
import { Refusal } from '../../domain/refusal';
import { dateAt } from '../../domain/zones';
import { isSameContent, sourceOfFile } from '../transfer/bytes';
import { createPace, inBatches } from '../transfer/pace';
import { trackProgress } from '../transfer/progress';
import { packedDataOf, streamEntry } from '../transfer/zipReader';
import { saveZip } from '../transfer/zipWriter';
import { openBackup } from './open';
import { withLedgerAsOfNow } from './records';

/** Of a backup's progress. The rest is its check. */
export const WRITING_SHARE = 0.8;

/** The photos that have a file, with its size. */
async function measurePhotos({ files }, paths, pace) {
  const measured = await inBatches(paths, async (path) => ({ path, size: await files.size(path) }), pace);
  return measured.filter(({ size }) => size !== null);
}

/** Adds each part to `parts` once it is whole, and resolves to how many photos they hold. */
async function writeParts(env, ledger, parts, { signal, onProgress, limits = PART_LIMITS }) {
  const photos = await measurePhotos(env, ledger.photoPaths, createPace(signal));
  // Even unpacked, the records take less than their database does, with its indexes.
  const dealt = splitIntoParts(photos, ledger.size, limits);
  const stored = !isWorthPacking(ledger.size, sumSizes(photos));
  const recordWork = ledger.size * (stored ? 1 : RECORD_WEIGHT);
  const advance = trackProgress(onProgress, recordWork + sumSizes(photos), [0, WRITING_SHARE]);
  let photoCount = 0;
  for (const [index, partPhotos] of dealt.entries()) {
    const numbering = { part: index + 1, parts: dealt.length };
    const name = partName(dateAt(ledger.manifest.createdSec, env.clock.zone()), numbering.part, numbering.parts);
    const path = await saveZip(env, { name, signal }, async (zip) => {
      const pages = index ? [] : await ledger.addRecords(zip, (share) => advance(share * recordWork), { stored });
      const added = [];
      for (const photo of partPhotos) {
        added.push(await zip.addFile(photo.path, photo.path));
        advance(photo.size);
      }
      const files = [...pages, ...added.filter(Boolean)];
      photoCount += files.length - pages.length;
      await zip.add(MANIFEST_NAME, JSON.stringify({ ...ledger.manifest, ...numbering, files }));
    });
    parts.push({ name, path, size: await env.files.size(path) });
  }
  return photoCount;
}

/** Reads a backup's `sources` back: the records as a restore would, and each photo against its file. */
export async function checkBackup(env, sources, { signal, onProgress }) {
  const pace = createPace(signal);
  try {
    const { pages, photos } = await openBackup(sources, pace);
    const advance = trackProgress(onProgress, sumSizes(pages) * RECORD_WEIGHT + sumSizes(photos), [WRITING_SHARE, 1]);
    for (const page of pages) await streamEntry(page, pace, (chunk) => advance(chunk.length * RECORD_WEIGHT));
    for (const { name, size, entry } of photos) {
      const isWhole = await isSameContent(env, await packedDataOf(entry), await sourceOfFile(env.files, name), pace);
      if (!isWhole) throw new Error(`${name} differs from its file`);
      advance(size);
    }
  } catch (cause) {
    throw signal?.aborted ? cause : new Refusal('backup.errors.checkFailed', {}, { cause });
  }
}

/**
 * Writes and checks a backup, and resolves to { createdSec, changeCount, parts: [{ name, path, size }], missingPhotos }.
 * A failure leaves no file behind.
 */
export async function createBackup(env, options = {}) {
  await env.exporter.clear();
  const parts = [];
  try {
    return await withLedgerAsOfNow(env, createPace(options.signal), async (ledger) => {
      const missingPhotos = ledger.photoPaths.length - (await writeParts(env, ledger, parts, options));
      await checkBackup(env, await Promise.all(parts.map(({ path }) => sourceOfFile(env.files, path))), options);
      return { createdSec: ledger.manifest.createdSec, changeCount: ledger.changeCount, parts, missingPhotos };
    });
  } catch (error) {
    for (const { path } of parts) await env.files.remove(path);
    throw error;
  }
}

import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { unzipSync } from 'fflate';

export const AWKWARD_NOTE = '=1+1, "a" <b> & 图\u0014\n\\ \u2028 👩‍👩‍👧 \'; DROP TABLE blocks; --';

export const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** The hash of each file in a directory's photos folder, by path. */
export function hashPhotos(directory) {
  const folder = join(directory, 'photos');
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return Object.fromEntries(names.map((name) => [`photos/${name}`, hashOf(readFileSync(join(folder, name)))]));
}

export function writePhoto(directory, path, bytes) {
  mkdirSync(dirname(join(directory, path)), { recursive: true });
  writeFileSync(join(directory, path), bytes);
}

/** An archive's entries by name, as an independent reader sees them. */
export const unzipFile = (file) => unzipSync(readFileSync(file));

/** Longer than a slice, and with zip's own signatures inside, which mislead a reader that looks for them. */
const photoBytes = (word) => Buffer.from(`${word} PK\x07\x08 PK\x03\x04 PK\x05\x06 `.repeat(14000));

/** Fills a ledger with every kind of detail, and a photo named after each word. Their files go under `directory`. */
export async function seedForBackup(ledger, directory, words = ['one', 'two']) {
  const paths = words.map((word) => `photos/${word}.jpg`);
  if (directory) paths.forEach((path, index) => writePhoto(directory, path, photoBytes(words[index])));
  const links = [];
  for (const kind of ['person', 'place', 'item', 'tag']) links.push(await ledger.addNamed(kind, `A ${kind}`));
  const metricId = await ledger.addRow('metric_defs', { name: 'Km', nameKey: 'km', type: 'number', aggregate: 'sum' });
  await ledger.addBlock('Work', '09:00', '10:00', {
    note: AWKWARD_NOTE,
    emotion: 0,
    links,
    entries: [{ amountMinor: 1250, label: '007' }],
    photos: directory ? paths.map((path) => ({ path })) : [],
    metrics: [0.1 + 0.2, 1e-7, -3].map((value) => ({ metricId, value })),
  });
  await ledger.addBlock('Reading', '10:00', null, { note: '[1, 2]' });
}

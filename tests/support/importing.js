import { selectLinkedNames } from '../../src/db/blocks';
import { indexById } from '../../src/domain/ids';
import { rowNumberOf } from '../../src/domain/import/layout';
import { dateAt, timeAt } from '../../src/domain/zones';
import { loadCategories } from '../../src/services/categories';
import { readImportFiles } from '../../src/services/import/files';
import { loadImportPreview } from '../../src/services/import/preview';
import { saveImport } from '../../src/services/import/save';
import { sourceOfBytes } from '../../src/services/transfer/bytes';

export const samplePath = (name) => `tests/fixtures/import/${name}`;

/** Text or bytes, as the picker would lend them. */
export const sourceOf = (contents, name = 'log.csv') => ({
  name,
  ...sourceOfBytes(new Uint8Array(Buffer.from(contents))),
});

/** The preview, with each question answered from `answers` by its topic. One that has no answer there is returned. */
export async function previewOf(env, sources, { answers: byTopic = {}, ...choices } = {}) {
  const files = await readImportFiles([sources].flat().map((source) => (source.read ? source : sourceOf(source))));
  for (let answers = {}; ;) {
    const preview = await loadImportPreview(env, files, { ...choices, answers });
    const answer = byTopic[preview.question?.topic];
    if (!answer) return preview;
    answers = { ...answers, [preview.question.key]: answer };
  }
}

/** Previews and imports. Resolves to the plan, with its `step`. */
export async function importInto(env, sources, { pointed, ...choices } = {}) {
  const { plan, question } = await previewOf(env, sources, choices);
  if (question) throw new Error(`Asked for the ${question.topic}: ${question.options.map(({ value }) => value)}`);
  return { ...plan, step: await saveImport(env, plan, { pointed, fallbackName: 'Imported' }) };
}

/** The numbers of the rows that did not come in whole, by reason. */
export const reasonsOf = ({ groups }) =>
  Object.fromEntries(groups.map(({ reason, rows }) => [reason, rows.map(rowNumberOf)]));

export const problemsOf = ({ unread, sheets }) => [...unread, ...sheets].flatMap(({ problem }) => problem?.code ?? []);

/** Every block as `2026-03-14 09:00-10:00 Work`, followed by its links and its note. */
export async function listBlocks({ env, blocks: loadBlocks, time: { zone } }) {
  const [blocks, categories] = [await loadBlocks(), indexById(await loadCategories(env))];
  const names = await env.db.read((sql) => selectLinkedNames(sql, blocks));
  return blocks.map(({ startSec, endSec, categoryId, links, note }) =>
    [
      `${dateAt(startSec, zone)} ${timeAt(startSec, zone)}-${endSec ? timeAt(endSec, zone) : 'live'}`,
      categories[categoryId].title,
      ...links.map(({ kind, refId }) => `${kind}:${names[refId]}`).sort(),
      ...(note ? [`“${note}”`] : []),
    ].join(' '),
  );
}

/** What every sample log holds. */
export const SAMPLE_BLOCKS = [
  '2026-03-13 23:10-07:05 Sleep',
  '2026-03-14 09:00-10:00 Work tag:acme tag:deep “Draft, part "two"\nsecond line”',
  '2026-03-14 10:00-10:20 Call',
  '2026-03-14 10:20-11:50 Work tag:acme tag:deep',
  '2026-03-14 11:50-12:40 Lunch “Café”',
  '2026-03-14 20:30-21:15 Reading',
];

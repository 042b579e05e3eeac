import { copyFileSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { generateLife } from '../../bench/life/generate';
import { insertBlocks } from '../../src/db/changes';
import { makeBlock } from '../../src/domain/block';
import { momentOf, openEnvironment } from '../../src/services/environment';
import { planLedgerExport } from '../../src/services/export/excel';
import { loadExtent } from '../../src/services/export/extent';
import { redoSteps, undoSteps } from '../../src/services/history';
import { saveImport, writeImport } from '../../src/services/import/save';
import { loadPresent } from '../../src/services/present';
import { loadCopies } from '../../src/services/safety/shelf';
import { createDiskDevices, sourceAt } from '../support/diskDevices';
import { formatIn } from '../support/format';
import { importInto, previewOf } from '../support/importing';
import { setUpImports } from '../support/importScene';
import { ZONE, at, createLedger, dumpTables, refusal } from '../support/ledger';
import { AWKWARD } from '../support/officeFiles';
import { openSqliteHandle } from '../support/sqliteHandle';

const scene = setUpImports();
const OPTIONS = { fallbackName: 'Imported' };
const SLOTS = 60;
const NAMES = ['Work', 'Reading', 'New', ''];
// Ten-minute slots across a midnight of UTC.
const secOf = (slot) => at('2026-03-13 20:00') + slot * 600;
const toRow = ({ from, to, name }, index) => `${secOf(from)},${secOf(to)},${name},row ${index},t${index % 3}`;
const toSheet = (entries) => ['Start,End,Activity,Note,Tags', ...entries.map(toRow)].join('\n');

/** The rule itself, slot by slot: the later start, then the shorter, then the earlier row. */
function winnerOf(entries, slot) {
  const covering = entries
    .map((entry, index) => ({ ...entry, index }))
    .filter(({ from, to }) => from <= slot && slot < to);
  return covering.sort((a, b) => b.from - a.from || a.to - b.to || a.index - b.index)[0];
}

test('random entries over a ledger fill exactly their union, once, and Undo is exact', async () => {
  const slot = fc.integer({ min: 0, max: SLOTS });
  const entry = fc
    .tuple(slot, fc.integer({ min: -1, max: 20 }), fc.constantFrom(...NAMES))
    .map(([from, length, name]) => ({ from, to: from + length, name }));
  const stored = fc.uniqueArray(fc.tuple(slot, fc.boolean()), { maxLength: 10, selector: ([edge]) => edge });
  const property = fc.asyncProperty(
    fc.array(entry, { minLength: 1, maxLength: 25 }),
    stored,
    async (entries, edges) => {
      const { env, handle, category, blocks: loadBlocks } = await createLedger();
      const sorted = edges.sort(([a], [b]) => a - b);
      const own = sorted.flatMap(([edge, isBlock], index) => {
        const endSec = sorted[index + 1] ? secOf(sorted[index + 1][0]) : null;
        return isBlock ? makeBlock(momentOf(env), { startSec: secOf(edge), endSec, categoryId: category.Rest }) : [];
      });
      await env.db.write((sql) => insertBlocks(sql, own));
      const before = dumpTables(handle);
      const { plan } = await previewOf(env, toSheet(entries));
      const { stepId } = await writeImport(env, plan, OPTIONS);

      const blocks = await loadBlocks();
      const isOwn = ({ id }) => own.some((block) => block.id === id);
      expect(blocks.filter(isOwn)).toEqual(own);
      const nameOf = (table, id) => handle.raw.prepare(`SELECT name FROM ${table} WHERE id = ?`).pluck().get(id);
      const noted = new Set();
      for (let index = -1; index < SLOTS + 21; index++) {
        const here = blocks.filter(
          ({ startSec, endSec }) => startSec <= secOf(index) && secOf(index) < (endSec ?? Infinity),
        );
        const winner = winnerOf(entries, index);
        expect(here).toHaveLength(winner || here.some(isOwn) ? 1 : 0);
        if (!winner || isOwn(here[0])) continue;
        expect(nameOf('categories', here[0].categoryId)).toBe(winner.name || 'Imported');
        expect(here[0].links.map(({ refId }) => nameOf('tags', refId))).toEqual([`t${winner.index % 3}`]);
        if (here[0].startSec === secOf(index))
          expect(here[0].note).toBe(noted.has(winner.index) ? '' : `row ${winner.index}`);
        noted.add(winner.index);
      }
      const { whole, trimmed, leftOut } = plan.counts;
      expect([whole + trimmed, leftOut]).toEqual([noted.size, entries.length - noted.size]);

      const after = dumpTables(handle);
      expect((await writeImport(env, (await previewOf(env, toSheet(entries))).plan, OPTIONS)).stepId).toBeNull();
      if (stepId) await undoSteps(env, stepId);
      expect(dumpTables(handle)).toEqual(before);
      if (stepId) await redoSteps(env, stepId);
      expect(dumpTables(handle)).toEqual(after);
      await env.db.close();
    },
  );
  await fc.assert(property, { seed: 16, numRuns: 120 });
});

const LONG_SHEET = toSheet(
  Array.from({ length: 1600 }, (_, index) => ({ from: index, to: index + 1, name: NAMES[index % 4] })),
);

test('a safety copy comes first, and Cancel leaves the ledger as it was', async () => {
  const { env, handle } = scene.ledger;
  const before = dumpTables(handle, { withJournal: true });
  const controller = new AbortController();
  const onProgress = (share) => share > 0.5 && controller.abort();
  const { plan } = await previewOf(env, LONG_SHEET);
  await expect(saveImport(env, plan, { ...OPTIONS, signal: controller.signal, onProgress })).rejects.toMatchObject(
    refusal('export.cancelled'),
  );
  expect(dumpTables(handle, { withJournal: true })).toEqual(before);
  expect(await loadCopies(env)).toMatchObject([{ reason: 'import' }]);
});

test('the files that a kill leaves at any point hold none of the import', async () => {
  const file = join(scene.directory, 'ledger.db');
  const { env, handle } = await createLedger({ file });
  // So small a cache that pages reach the file long before the commit.
  handle.raw.pragma('cache_size = 5');
  const before = dumpTables(handle, { withJournal: true });
  const { plan } = await previewOf(env, LONG_SHEET);
  const left = [];
  handle.beforeStatement = () => {
    left.push(`${file}.${left.length}`);
    for (const end of ['', '-journal']) if (existsSync(file + end)) copyFileSync(file + end, left.at(-1) + end);
  };
  await writeImport(env, plan, OPTIONS);
  expect(left.length).toBeGreaterThan(15);
  for (const copy of left) expect(dumpTables(openSqliteHandle(copy), { withJournal: true })).toEqual(before);
  expect(dumpTables(handle).blocks).toHaveLength(1600);
});

test('a preview is not carried out on a ledger that has changed since, but a switch meanwhile does no harm', async () => {
  const { ledger } = scene;
  const { plan } = await scene.preview(LONG_SHEET);
  const { id } = await ledger.addBlock('Work', '09:00', '10:00');
  await expect(writeImport(ledger.env, plan, OPTIONS)).rejects.toMatchObject(refusal('import.errors.ledgerChanged'));
  ledger.handle.raw.prepare('DELETE FROM blocks WHERE id = ?').run(id);
  await ledger.addBlock('Work', '18:00', null);
  expect((await writeImport(ledger.env, plan, OPTIONS)).about.count).toBe(1600);
});

test('suggestions learn from an import', async () => {
  const days = [1, 2, 3, 4, 5, 6, 7, 8, 9].flatMap((day) => [
    `2026-06-0${day},9:00,18:00,Work`,
    `2026-06-0${day},18:00,19:00,Piano`,
  ]);
  await scene.bringIn(['Date,Start,End,Activity', ...days, '2026-06-10,9:00,18:00,Work'].join('\n'));
  const [[likeliest]] = Object.entries((await loadPresent(scene.ledger.env)).habits).sort(([, a], [, b]) => b - a);
  expect(scene.ledger.handle.raw.prepare('SELECT name FROM categories WHERE id = ?').pluck().get(likeliest)).toBe(
    'Piano',
  );
});

const CARRIED = {
  items: `SELECT name, kind, note, purchased_on, price_minor, currency, lifespan_months, retired_on, retire_reason, resale_minor,
    coalesce(warranty_ends_on, date(purchased_on, warranty_months || ' months')), earlier_use_sec,
    earlier_uses + (SELECT total(uses) FROM item_tallies WHERE item_id = i.id),
    (SELECT name FROM items WHERE id = i.predecessor_id) FROM items i`,
  blocks: `SELECT start_sec, end_sec, c.name, p.name, note, emotion FROM blocks JOIN categories c ON c.id = category_id
    LEFT JOIN categories p ON p.id = c.parent_id WHERE end_sec`,
  links: `SELECT start_sec, kind, coalesce((SELECT name FROM people WHERE id = ref_id), (SELECT name FROM places WHERE id = ref_id),
    (SELECT name FROM items WHERE id = ref_id), (SELECT path FROM tags WHERE id = ref_id)) FROM block_links`,
  money: `SELECT start_sec, amount_minor, e.currency, direction, label, date, i.name FROM money_entries e
    LEFT JOIN blocks b ON b.id = block_id LEFT JOIN items i ON i.id = item_id`,
  metrics:
    'SELECT start_sec, name, unit, value FROM metric_values JOIN blocks b ON b.id = block_id JOIN metric_defs m ON m.id = metric_id',
};

test.each(['en', 'zh-CN'])('the Excel export in %s comes back whole, in another zone too', async (language) => {
  const handle = openSqliteHandle();
  const clock = { nowSec: () => at('2025-11-10 15:00'), zone: () => ZONE };
  const env = await openEnvironment(handle, { clock, ...createDiskDevices(scene.directory) });
  await generateLife(env, { years: 0.15 });
  handle.raw
    .prepare('UPDATE blocks SET note = ? WHERE start_sec = (SELECT min(start_sec) FROM blocks)')
    .run(AWKWARD.replace(/\r\n?/g, '\n').trim());
  handle.raw.exec(
    `UPDATE people SET name = 'Lee, "Jo"' WHERE id = (SELECT min(ref_id) FROM block_links WHERE kind = 'person')`,
  );
  handle.raw
    .exec(`UPDATE items SET earlier_use_sec = 5400, retired_on = '2025-11-09', status = 'retired', retire_reason = 'givenAway'
    WHERE id = (SELECT id FROM items WHERE purchased_on < '2025' ORDER BY purchased_on);
    UPDATE items SET predecessor_id = (SELECT id FROM items WHERE retired_on = '2025-11-09')
    WHERE purchased_on = (SELECT max(purchased_on) FROM items)`);
  const { write } = await planLedgerExport(env, await loadExtent(env), formatIn(language));
  const workbook = sourceAt(join(scene.directory, await write()));

  const other = await scene.newLedger({ zone: 'America/Lima' });
  const { groups } = await importInto(other.env, workbook);
  expect(groups.map(({ reason }) => reason)).toEqual([]);
  // The live block comes back with an end.
  other.handle.raw.exec('UPDATE blocks SET end_sec = NULL WHERE start_sec = (SELECT max(start_sec) FROM blocks)');
  for (const query of Object.values(CARRIED)) {
    const [sent, received] = [handle, other.handle].map(({ raw }) =>
      raw
        .prepare(query)
        .raw()
        .all()
        .map((row) => JSON.stringify(row))
        .sort(),
    );
    expect(sent.length).toBeGreaterThan(5);
    expect(received).toEqual(sent);
  }
  expect((await importInto(other.env, workbook)).step.stepId).toBeNull();
});

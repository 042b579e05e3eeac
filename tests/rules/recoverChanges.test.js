import { undoSteps, writeStep } from '../../src/services/history';
import { findLeaves, interiorOf, overwritePages } from '../support/damage';
import { deviceWith, expectSound, live, startOf } from '../support/damagedLedger';
import { at } from '../support/ledger';
import { recoverIn } from '../support/recovering';
import { openSqliteHandle } from '../support/sqliteHandle';

describe('what changed since the copy', () => {
  const CHANGES = `
    DELETE FROM blocks WHERE id IN ('b0001', 'b0900');
    UPDATE blocks SET note = 'later' WHERE id IN ('b0002', 'b0901');
    UPDATE profile SET display_name = 'Ada';`;
  const recoverAfter = async (change, damage) => {
    const changed = await live(change);
    const directory = deviceWith(damage(changed.bytes), changed.withCopy);
    const recovered = await recoverIn(directory);
    expectSound(directory);
    return { ...recovered, expected: changed.rows };
  };
  const firstLeaf = (bytes) => overwritePages(bytes, [findLeaves(bytes, 'blocks')[0]]);
  const blockOf = (rows, id) => rows.blocks.map((row) => JSON.parse(row)).find((block) => block.id === id);

  test('wins where it can be read, and what was deleted stays so even on a lost page', async () => {
    const { rows, expected, copySec } = await recoverAfter(({ handle }) => handle.raw.exec(CHANGES), firstLeaf);
    expect(['b0001', 'b0002', 'b0900', 'b0901'].map((id) => blockOf(rows, id)?.note)).toEqual([
      undefined,
      '',
      undefined,
      'later',
    ]);
    expect([rows.profile, rows.block_links, copySec]).toEqual([expected.profile, expected.block_links, at('18:00')]);
  });

  test('comes back from the journal when its page is lost, but not if it was undone', async () => {
    const { rows, expected } = await recoverAfter(async ({ env }) => {
      const step = (script) => writeStep(env, (sql) => sql.exec(script).then(() => ({ kind: 'edit', about: {} })));
      await step(CHANGES);
      const { stepId } = await step(
        "UPDATE blocks SET note = 'undone' WHERE id = 'b0002'; DELETE FROM blocks WHERE id = 'b0003'",
      );
      await undoSteps(env, stepId);
    }, interiorOf('blocks'));
    expect(rows).toEqual(expected);
  });

  test('takes its time from the older blocks beside it', async () => {
    const lived = await live();
    const { raw } = openSqliteHandle(lived.bytes);
    const last = raw.prepare("SELECT ncell - 1 FROM dbstat WHERE name = 'blocks' AND path = '/000/'").pluck().get();
    const idOf = (number) => `b${String(number).padStart(4, '0')}`;
    const moveBoundary = ({ handle }) =>
      handle.raw.exec(`UPDATE blocks SET end_sec = end_sec - 600 WHERE id = '${idOf(last)}';
        UPDATE blocks SET start_sec = start_sec - 600 WHERE id = '${idOf(last + 1)}';`);
    for (const place of [0, 1]) {
      const { rows } = await recoverAfter(moveBoundary, (bytes) =>
        overwritePages(bytes, [findLeaves(bytes, 'blocks')[place]]),
      );
      expect(rows.blocks).toHaveLength(lived.rows.blocks.length);
      expect(blockOf(rows, idOf(last)).end_sec).toBe(startOf(last + 1) - 600);
    }
  });
});

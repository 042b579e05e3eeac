import { chanceFor } from '../../bench/life/chance';
import { addDays } from '../../src/domain/dates';
import { isOverlong } from '../../src/domain/habits/lengths';
import { endSoFar, sumOf } from '../../src/domain/spans';
import { spanOfDay, timeAt } from '../../src/domain/zones';
import { archiveCategory } from '../../src/services/categories';
import { saveNote, vouchForBlock } from '../../src/services/habits';
import { undoSteps } from '../../src/services/history';
import { cutBlock, startBlock } from '../../src/services/ledgerEdits';
import { loadPresent } from '../../src/services/present';
import { loadUsualDraft, saveUsualDraft } from '../../src/services/usualDraft';
import { TODAY, ZONE, at, createLedger, dumpTables, refusal } from '../support/ledger';
import { USUAL_DAY, liveUsualDays } from '../support/usualDays';

let ledger, env;
async function open(now, options) {
  ledger = await createLedger({ now });
  ({ env } = ledger);
  if (options) await liveUsualDays(ledger, options);
}

const nameOf = (id) => Object.keys(ledger.category).find((name) => ledger.category[name] === id);
const lines = (blocks) => blocks.map(({ startSec, categoryId }) => `${timeAt(startSec, ZONE)} ${nameOf(categoryId)}`);
const draftOf = (from, to, sources) => loadUsualDraft(env, { startSec: at(from), endSec: to && at(to) }, sources);

describe('a forgotten block', () => {
  const overlong = async () =>
    lines((await loadPresent(env)).unattended.filter((block) => isOverlong(block, ledger.time.nowSec)));

  test('is noticed once it has far outlasted its usual length, and again long after it was vouched for', async () => {
    await open('10:25', { until: '08:30' });
    expect(await overlong()).toEqual([]);
    ledger.setNow('10:35');
    expect(await overlong()).toEqual(['08:30 Work']);
    await vouchForBlock(env, (await loadPresent(env)).live.id);
    ledger.setNow('11:30');
    expect(await overlong()).toEqual([]);
    ledger.setNow('12:00');
    expect(await overlong()).toEqual(['08:30 Work']);
  });

  test.each([
    ['caught up', (id) => cutBlock(env, { blockId: id, atSec: at('09:30') })],
    ['vouched for', (id) => vouchForBlock(env, id)],
    ['edited later', (id) => saveNote(env, id, 'A long day')],
    ['a week old', () => ledger.setNow('2026-06-17 17:00')],
  ])('is still noticed after a switch, until it is %s', async (_, settle) => {
    await open('08:30', { until: '08:30' });
    ledger.setNow('16:30');
    const [ended] = (await startBlock(env, { categoryId: ledger.category.Family })).after;
    ledger.setNow('18:00');
    expect(await overlong()).toEqual(['08:30 Work']);
    await settle(ended.id);
    expect(await overlong()).not.toContain('08:30 Work');
  });

  test('is not a long one that was filled in afterwards', async () => {
    await open('18:00', {});
    await ledger.addBlock('Exercise', '08:00', '17:30');
    expect(await overlong()).toEqual([]);
  });

  test('keeps its details when it is cut short, and the cut must lie inside it', async () => {
    await open('18:00');
    const { id } = await ledger.addBlock('Work', '09:00', null, { note: 'Plan', entries: [{ amountMinor: 100 }] });
    await expect(cutBlock(env, { blockId: id, atSec: at('18:30') })).rejects.toMatchObject(
      refusal('ledger.errors.splitOutside'),
    );
    await cutBlock(env, { blockId: id, atSec: at('10:00') });
    expect(await ledger.blocks()).toMatchObject([
      { endSec: at('10:00'), note: 'Plan', entries: [{ amountMinor: 100 }] },
    ]);
  });
});

describe('Fill as usual', () => {
  const UNTIL_EVENING = USUAL_DAY.slice(0, -1);

  test('stores nothing until Save, invents no details, joins the night, and is one step', async () => {
    const detailsOf = () => ({ note: 'Private', emotion: 1, entries: [{ amountMinor: 100 }] });
    await open('21:00', { days: 2, detailsOf });
    const before = dumpTables(ledger.handle);
    const { blocks } = await draftOf('00:00', null);
    expect(lines(blocks)).toEqual(['00:00 Sleep', ...UNTIL_EVENING]);
    expect(dumpTables(ledger.handle)).toEqual(before);

    const { stepId } = await saveUsualDraft(env, blocks);
    const [night, ...today] = (await ledger.blocks()).slice(-20);
    expect(night).toMatchObject({ startSec: at('2026-06-09 22:30'), endSec: at('06:45') });
    expect(lines(today)).toEqual(UNTIL_EVENING);
    expect(today).toMatchObject(today.map(() => ({ note: '', emotion: null, entries: [], photos: [], links: [] })));
    expect(today.at(-1).endSec).toBeNull();
    await undoSteps(env, stepId);
    expect(dumpTables(ledger.handle)).toEqual(before);
  });

  test('works on the second day', async () => {
    await open('13:00', { days: 1 });
    expect(lines((await draftOf('00:00', null)).blocks)).toEqual(USUAL_DAY.slice(0, 10));
  });

  test('goes around what is recorded, and does not draft lunch twice', async () => {
    await open('21:00', {});
    await ledger.addBlock('Lunch', '12:32:10', '13:05');
    const { blocks } = await draftOf('11:00', '14:00');
    expect(lines(blocks)).toEqual(['11:00 Work', '13:05 Exercise', '13:15 Work']);
    expect(blocks[0].endSec).toBe(at('12:32:10'));
  });

  test('takes the typical day of that weekday, or the day that is picked, and leaves archived categories out', async () => {
    await open('21:00', { days: 21 });
    const lastWeek = spanOfDay(addDays(TODAY, -7), ZONE);
    const rewrite = 'UPDATE blocks SET category_id = ? WHERE start_sec BETWEEN ? AND ?';
    ledger.handle.raw.prepare(rewrite).run(ledger.category.Friends, lastWeek.startSec, lastWeek.endSec);
    await archiveCategory(env, ledger.category.Exercise);
    const usual = await draftOf('12:00', '14:00');
    expect([usual.sources, lines(usual.blocks)]).toEqual([{ [TODAY]: '2026-05-27' }, ['12:00 Lunch', '13:15 Work']]);
    expect(lines((await draftOf('12:00', '14:00', { [TODAY]: '2026-06-03' })).blocks)).toEqual(['12:00 Friends']);
  });

  test('keeps to the clock on a day when that changes', async () => {
    await open('2026-10-25 09:00', {});
    const { blocks } = await draftOf('2026-10-24 22:00', null);
    expect(lines(blocks)).toEqual(['22:00 Dinner', '22:30 Sleep', ...USUAL_DAY.slice(0, 4)]);
    expect(blocks[1].endSec - blocks[1].startSec).toBe(9.25 * 3600);
  });

  test('leaves alone what was recorded after the draft was made', async () => {
    await open('21:00', {});
    const { blocks } = await draftOf('12:00', '14:00');
    await ledger.addBlock('Friends', '12:50', '13:00');
    await saveUsualDraft(env, blocks);
    expect(lines((await ledger.blocks()).slice(-3))).toEqual(['12:00 Lunch', '12:50 Friends', '13:15 Work']);
    await expect(saveUsualDraft(env, blocks)).rejects.toMatchObject(refusal('ledger.errors.slotTaken'));
  });

  test('fills every second around any recorded blocks, and changes none of them', async () => {
    await open('23:10:07', {});
    const day = spanOfDay(TODAY, ZONE);
    for (let round = 0; round < 40; round++) {
      const chance = chanceFor('usual', round);
      ledger.handle.raw.prepare('DELETE FROM blocks WHERE start_sec >= ?').run(at('2026-06-09 22:30'));
      const edges = Array.from({ length: 2 * chance.between(0, 6) }, () =>
        chance.between(day.startSec, ledger.time.nowSec),
      ).sort();
      const recorded = [];
      while (edges.length) {
        const [startSec, endSec] = edges.splice(0, 2);
        recorded.push(
          await ledger.addBlock(chance.pick(['Work', 'Lunch', 'Sleep', 'Rest']), '00:00', '00:01', {
            startSec,
            endSec,
          }),
        );
      }
      await saveUsualDraft(env, (await draftOf('00:00', null)).blocks);
      const today = (await ledger.blocks()).filter(({ startSec }) => startSec >= day.startSec);
      expect(today).toEqual(expect.arrayContaining(recorded));
      const { nowSec } = ledger.time;
      expect(sumOf(today, (block) => endSoFar(block, nowSec) - block.startSec)).toBe(nowSec - day.startSec);
    }
  });
});

import { inspectMerge } from '../../src/domain/edits/reshape';
import { redoSteps, undoSteps } from '../../src/services/history';
import * as edits from '../../src/services/ledgerEdits';
import { at, createLedger, dumpTables, refusal } from '../support/ledger';
import { addReferences } from '../support/ledgerDetails';

const NOTHING_OWNED = { note: '', entries: [], photos: [], metrics: [] };
const owned = ({ note, entries, photos, metrics }) => ({ note, entries, photos, metrics });
const shared = ({ links, emotion, todoId, zone }) => ({ links, emotion, todoId, zone });

let ledger, env, known, block;

beforeEach(async () => {
  ledger = await createLedger();
  env = ledger.env;
  known = await addReferences(ledger);
  block = await ledger.addBlock('Work', '14:00', '16:00', known.everything({ zone: 'Asia/Tokyo' }));
});

const split = (options) => edits.splitBlock(env, { blockId: block.id, atSec: at('15:00'), ...options });
const remove = () => edits.deleteBlock(env, { blockId: block.id });
const addNext = (fields) => ledger.addBlock('Work', '16:00', '17:00', fields);
const mergeWith = (next, choices) => edits.mergeBlocks(env, { blockIds: [block.id, next.id], ...choices });

describe('details', () => {
  test('a split gives both halves the links and emotion, and the first the rest', async () => {
    await split();
    expect(await ledger.blocks()).toMatchObject([
      { id: block.id, ...shared(block), ...owned(block) },
      { ...shared(block), ...NOTHING_OWNED },
    ]);
  });

  test('a split moves what is chosen, unchanged, to a second half of another category', async () => {
    const [lunch, repair] = block.entries;
    const categoryId = ledger.category.Rest;
    await split({ categoryId, moved: ['note', repair.id, block.photos[0].id, block.metrics[0].id] });
    expect(await ledger.blocks()).toMatchObject([
      { categoryId: block.categoryId, ...NOTHING_OWNED, entries: [lunch] },
      { categoryId, ...owned(block), entries: [repair] },
    ]);
  });

  test.each([
    ['14:30', '15:00', ['whole', 'bare', 'shared']],
    ['14:00', '15:00', ['bare', 'whole']],
    ['15:00', '16:00', ['whole', 'bare']],
  ])('an insert from %s to %s leaves them on the block: %j', async (from, to, parts) => {
    const span = { startSec: at(from), endSec: at(to) };
    await edits.insertIntoBlock(env, { blockId: block.id, categoryId: ledger.category.Rest, ...span });
    const expected = {
      whole: { id: block.id, ...shared(block), ...owned(block) },
      shared: { ...shared(block), ...NOTHING_OWNED },
      bare: { links: [], emotion: null, todoId: null, ...NOTHING_OWNED },
    };
    expect(await ledger.blocks()).toMatchObject(parts.map((part) => expected[part]));
  });

  test('a merge joins notes and unites the rest, with both values of one metric', async () => {
    const kim = await ledger.addNamed('person', 'Kim');
    const next = await addNext(known.everything({ note: 'Later', links: [known.sam, kim] }));
    expect(inspectMerge(block, next)).toEqual({ conflicts: [], linksDiffer: true });
    await mergeWith(next);
    const both = (list) => [...block[list], ...next[list]];
    expect(await ledger.blocks()).toMatchObject([
      {
        id: block.id,
        note: `${block.note}\nLater`,
        links: [...block.links, kim],
        entries: both('entries'),
        photos: both('photos'),
        metrics: both('metrics'),
      },
    ]);
  });

  test('a merge asks when emotions or todos differ', async () => {
    const todoId = await ledger.addRow('todos', { title: 'Another' });
    const next = await addNext({ emotion: 2, todoId, links: block.links });
    expect(inspectMerge(block, next)).toEqual({ conflicts: ['emotion', 'todoId'], linksDiffer: false });
    await expect(mergeWith(next, { emotion: 0 })).rejects.toMatchObject(refusal('ledger.errors.mergeChoice'));
    await mergeWith(next, { emotion: 0, todoId });
    expect(await ledger.blocks()).toMatchObject([{ emotion: 0, todoId }]);
  });

  test('a merge with a bare block keeps the emotion 0 and the note as it was', async () => {
    await mergeWith(await ledger.addBlock('Work', '13:00', '14:00'));
    expect(await ledger.blocks()).toMatchObject([{ emotion: 0, todoId: known.todoId, ...owned(block) }]);
  });

  test('a joined note may reach 5,000 characters, an emoji being one, but not pass them', async () => {
    const first = { ...block, note: '👩‍👩‍👧'.repeat(2500) };
    const second = (length) => ({ ...block, startSec: block.endSec, note: 'a'.repeat(length) });
    expect(inspectMerge(first, second(2499)).conflicts).toEqual([]);
    expect(() => inspectMerge(first, second(2500))).toThrow('ledger.errors.mergeNoteTooLong');
  });

  test('a boundary moved across midnight changes no entry’s date, and takes the links’ hours along', async () => {
    const night = await ledger.addBlock('Sleep', '2026-06-09 20:00', '14:00');
    const atSec = at('2026-06-09 23:00');
    await edits.moveBoundary(env, { blockIds: [night.id, block.id], atSec });
    expect((await ledger.blocks())[1]).toMatchObject({ ...shared(block), ...owned(block) });
    expect(await env.db.read((sql) => sql.all('SELECT DISTINCT start_sec, end_sec FROM block_links'))).toEqual([
      { startSec: atSec, endSec: block.endSec },
    ]);
  });

  test('a delete leaves only the upkeep, with its item', async () => {
    await remove();
    expect(dumpTables(ledger.handle)).toMatchObject({ blocks: [], block_links: [], photos: [], metric_values: [] });
    expect(await env.db.read((sql) => sql.all('SELECT id, block_id, item_id FROM money_entries'))).toEqual([
      { id: block.entries[1].id, blockId: null, itemId: known.bike.refId },
    ]);
  });
});

describe('Undo and Redo', () => {
  test('go back and forth over 30 steps, ids included', async () => {
    const states = [dumpTables(ledger.handle)];
    const steps = [];
    for (let minutes = 1; minutes <= 30; minutes++) {
      ledger.time.nowSec += 7;
      steps.push(await (minutes < 30 ? split({ atSec: block.endSec - minutes * 60 }) : remove()));
      states.push(dumpTables(ledger.handle));
    }
    for (const step of [...steps].reverse()) await undoSteps(env, step.stepId);
    expect(dumpTables(ledger.handle)).toEqual(states[0]);
    for (const [index, step] of steps.entries()) {
      await redoSteps(env, step.stepId);
      expect(dumpTables(ledger.handle)).toEqual(states[index + 1]);
    }
  });

  test('a step that fails on a full disk works when tried again', async () => {
    const step = await split();
    ledger.handle.beforeStatement = (text) => {
      if (text === 'COMMIT') throw new Error('database or disk is full');
    };
    await expect(undoSteps(env, step.stepId)).rejects.toMatchObject(refusal('errors.storageFull'));
    ledger.handle.beforeStatement = null;
    await undoSteps(env, step.stepId);
    expect(await ledger.blocks()).toEqual([block]);
  });
});

import fc from 'fast-check';
import { OWNED_LISTS } from '../../src/domain/blockFields';
import { listDates } from '../../src/domain/dates';
import { segmentDay, summariseDay } from '../../src/domain/day';
import { isSlip } from '../../src/domain/edits/live';
import { Refusal } from '../../src/domain/refusal';
import { endSoFar, secondsWithin, sumOf } from '../../src/domain/spans';
import { dateAt } from '../../src/domain/zones';
import { redoSteps, undoSteps } from '../../src/services/history';
import * as edits from '../../src/services/ledgerEdits';
import { loadDay } from '../../src/services/ledgerReads';
import { openDraft } from '../support/blockDraft';
import { createLedger, dumpTables } from '../support/ledger';
import { addReferences } from '../support/ledgerDetails';

/** Each zone with the eve of one of its clock changes, if it has any. */
const EVES = {
  'Europe/Berlin': '2025-10-25',
  'America/New_York': '2026-03-07',
  'Asia/Beirut': '2026-03-28',
  'America/Havana': '2025-11-01',
  'Australia/Lord_Howe': '2026-04-04',
  'Asia/Kathmandu': '2024-02-28',
};
const ZONES = Object.keys(EVES);

// An edit gets a block and the one after it, and two instants in or just outside them.
const EDITS = {
  start: ({ env, categoryId, links }) => edits.startBlock(env, { categoryId, links }),
  startEarlier: ({ env, categoryId, atSec }) => edits.startBlock(env, { categoryId, atSec }),
  drop: ({ env, slipId }) => edits.dropSlip(env, { blockId: slipId }),
  repair: ({ env }) => edits.repairClock(env),
  async retime({ env, blockId, span }) {
    return (await openDraft({ env }, { id: blockId })).save(span, { movesBoundaries: true });
  },
  stop: ({ env }) => edits.stopBlock(env),
  split: ({ env, blockId, atSec, moved }) => edits.splitBlock(env, { blockId, atSec, moved }),
  insert: ({ env, blockId, categoryId, span }) => edits.insertIntoBlock(env, { blockId, categoryId, ...span }),
  merge: ({ env, blockIds }) => edits.mergeBlocks(env, { blockIds, emotion: 1 }),
  boundary: ({ env, blockIds, span }) => edits.moveBoundary(env, { blockIds, atSec: span.endSec }),
  backfill: ({ env, categoryId, slot }) => edits.backfillSlot(env, { categoryId, ...slot }),
  extend: ({ env, slot, side }) => edits.extendOverSlot(env, { side, ...slot }),
  delete: ({ env, blockId }) => edits.deleteBlock(env, { blockId }),
};
const KEEPS_TIME = ['split', 'insert', 'merge', 'boundary', 'drop'];
// These can take a block to another date, and its money with it.
const MOVES_DATES = ['repair', 'retime'];
const KINDS = [...Object.keys(EDITS), 'merge', 'undo', 'undo', 'redo', 'redo', 'fly'];

const move = fc.record({
  kind: fc.constantFrom(...KINDS),
  waitSec: fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: 1, max: 7200 }).noBias() },
    { weight: 2, arbitrary: fc.constantFrom(0, 1) },
    { weight: 1, arbitrary: fc.integer({ min: -7200, max: -1 }) },
  ),
  dice: fc.array(fc.nat(9999).noBias(), { minLength: 4, maxLength: 4 }),
});

function argumentsFor({ env, category, time }, known, blocks, [which, first, second, flags]) {
  const fallback = { id: 'none', startSec: time.nowSec - 3600, endSec: null, entries: [], photos: [], metrics: [] };
  const [block = fallback, next = fallback] = blocks.slice(which % Math.max(1, blocks.length));
  const endSec = endSoFar(block, time.nowSec);
  // Twelfths of the block, from one before its start to one past its end, so that edges are often hit exactly.
  const near = (die) => block.startSec + Math.round(((endSec - block.startSec) * ((die % 15) - 1)) / 12);
  const flag = (bit) => Boolean((flags >> bit) & 1);
  const slotSec = flag(0) ? endSec : block.startSec - 1;
  return {
    env,
    blockId: block.id,
    blockIds: [block.id, next.id],
    slipId: (blocks.find((one) => isSlip(one)) ?? block).id,
    categoryId: flag(1) ? category.Work : category.Rest,
    links: flag(2) ? [known.sam, known.bike] : [],
    side: flag(0) ? 'previous' : 'next',
    atSec: near(first),
    span: { startSec: Math.min(near(first), near(second)), endSec: Math.max(near(first), near(second)) },
    slot: { slotSec, startSec: slotSec - first, endSec: slotSec + second, keepRunning: flag(3) && flag(4) },
    moved: ['note', ...OWNED_LISTS.flatMap((list) => block[list].map(({ id }) => id))].filter((_, bit) =>
      flag(bit + 5),
    ),
  };
}

/** What no edit but a delete may change: each entry, photo and metric value, and each line of the notes. */
const holdings = (blocks, kind) =>
  blocks
    .flatMap((block) => [...OWNED_LISTS.flatMap((list) => block[list]), ...block.note.split('\n').filter(Boolean)])
    .map((held) => JSON.stringify(MOVES_DATES.includes(kind) && held.date ? { ...held, date: null } : held))
    .sort();

const linked = (blocks) => [...new Set(blocks.flatMap((block) => block.links.map((link) => link.refId)))].sort();

/** The stretches of recorded time, with touching blocks joined. */
const coverage = (blocks) =>
  blocks
    .flatMap(({ startSec, endSec }) => [startSec, endSec])
    .filter((sec, _, all) => all.indexOf(sec) === all.lastIndexOf(sec));

function checkEdit(kind, before, after, nowSec) {
  if (kind !== 'delete') expect(holdings(after, kind)).toEqual(holdings(before, kind));
  if (KEEPS_TIME.includes(kind)) expect([coverage(after), linked(after)]).toEqual([coverage(before), linked(before)]);
  const future = (blocks) => sumOf(blocks, (block) => secondsWithin(block, { startSec: nowSec, endSec: 1e12 }, nowSec));
  expect(future(after)).toBeLessThanOrEqual(kind === 'repair' ? 0 : future(before));
}

async function checkDays({ env, time }, blocks, firstDate) {
  const nowSec = Math.max(time.nowSec, ...blocks.map((block) => endSoFar(block, 0)));
  for (const date of listDates(firstDate, dateAt(nowSec, time.zone))) {
    const day = await loadDay(env, date);
    const { recordedSec, unrecordedSec } = summariseDay(segmentDay(day, nowSec), nowSec);
    expect([recordedSec, recordedSec + unrecordedSec]).toEqual([
      sumOf(blocks, (block) => secondsWithin(block, day, nowSec)),
      Math.min(day.endSec, nowSec) - day.startSec,
    ]);
  }
}

async function play(zone, moves, tally) {
  const eve = EVES[zone];
  const ledger = await createLedger({ zone, now: `${eve} 20:00` });
  const known = await addReferences(ledger);
  for (const [emotion, hour] of [10, 12, 16, 18].entries()) {
    const details = known.everything({
      emotion: emotion - 1,
      links: [[known.sam, known.tag], [known.office]][emotion % 2],
    });
    await ledger.addBlock('Work', `${eve} ${hour}:00`, hour < 18 ? `${eve} ${hour + 2}:00` : null, details);
  }
  await ledger.addBlock('Rest', `${eve} 09:59:30`, `${eve} 10:00`);
  const history = { undo: [], redo: [] };
  async function travel(from, to) {
    const { step, dumps } = history[from].at(-1);
    await (from === 'undo' ? undoSteps : redoSteps)(ledger.env, step.stepId);
    history[to].push(history[from].pop());
    expect(dumpTables(ledger.handle)).toEqual(dumps[from]);
  }
  async function edit(kind, dice) {
    const [blocks, dump] = [await ledger.blocks(), dumpTables(ledger.handle)];
    const step = await EDITS[kind](argumentsFor(ledger, known, blocks, dice)).catch((error) => {
      // The rules must foresee every overlap, and not leave it to the database.
      if (!(error instanceof Refusal) || error.cause) throw error;
    });
    if (!step?.stepId) return expect(dumpTables(ledger.handle)).toEqual(dump);
    checkEdit(kind, blocks, await ledger.blocks(), ledger.time.nowSec);
    history.undo.push({ step, dumps: { undo: dump, redo: dumpTables(ledger.handle) } });
    history.redo = [];
    tally.add(kind);
  }

  for (const { kind, waitSec, dice } of moves) {
    ledger.time.nowSec += kind === 'repair' ? -2 * waitSec : waitSec;
    if (kind === 'fly') ledger.time.zone = ZONES[dice[0] % ZONES.length];
    else if (EDITS[kind]) await edit(kind, dice);
    else if (history[kind].length) await travel(kind, kind === 'undo' ? 'redo' : 'undo');
    const blocks = await ledger.blocks();
    const isSound = ({ startSec, endSec }, index) =>
      (endSec ?? Infinity) > startSec && (endSec ?? Infinity) <= (blocks[index + 1]?.startSec ?? Infinity);
    expect(blocks.every(isSound)).toBe(true);
    await checkDays(ledger, blocks, eve);
  }
  while (history.undo.length) await travel('undo', 'redo');
  await ledger.env.db.close();
}

test.each(ZONES)(
  'random edits in %s never overlap, lose nothing, add up to each day and undo exactly',
  async (zone) => {
    const tally = new Set();
    const property = fc.asyncProperty(fc.array(move, { minLength: 5, maxLength: 70, size: 'max' }), (moves) =>
      play(zone, moves, tally),
    );
    await fc.assert(property, { seed: ZONES.indexOf(zone), numRuns: 12 });
    expect([...tally].sort()).toEqual(Object.keys(EDITS).sort());
  },
);

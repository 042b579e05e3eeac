import { chanceFor } from '../../bench/life/chance';
import { Refusal } from '../../src/domain/refusal';
import { describeFields, describeStep } from '../../src/i18n/steps';
import { loadNextSteps, redoSteps, undoSteps } from '../../src/services/history';
import { formatIn } from '../support/format';
import { createLedger, dumpTables, restartLedger } from '../support/ledger';
import { addReferences } from '../support/ledgerDetails';
import { ACTIONS, LEDGER_ACTIONS, pickArguments } from '../support/randomActions';

async function furnishedLedger() {
  const ledger = await createLedger();
  const { everything } = await addReferences(ledger);
  for (const hour of [10, 11, 13, 15, 16]) await ledger.addBlock('Work', `${hour}:00`, `${hour + 1}:00`, everything());
  await ledger.addBlock('Lunch', '17:00', '17:00:20');
  await ledger.addBlock('Rest', '17:00:20', null, everything());
  return ledger;
}

/** Resolves to the action's step, or to null if it changed nothing. */
async function tryAction(ledger, action, chance) {
  const picked = await pickArguments(ledger, chance);
  try {
    const step = await action(picked);
    return step.stepId ? step : null;
  } catch (error) {
    // The rules must foresee every refusal, and not leave it to the database.
    if (!(error instanceof Refusal) || error.cause) throw error;
    return null;
  }
}

const FORMATS = [formatIn('en'), formatIn('zh-CN')];

/** The step as History reads it back: no key in place of wording, and no placeholder left empty. */
async function expectWorded({ env }) {
  const { toUndo } = await loadNextSteps(env);
  for (const format of FORMATS) {
    const words = [describeStep(toUndo, format), describeFields(toUndo, format)].filter(Boolean).join('. ');
    expect(words).not.toMatch(/[a-z]\.[a-z]|{{|undefined|NaN|“”|^[ ,，]|[ ,，]$|  | ,/);
  }
}

/** Takes random actions, Undos, Redos and restarts. Each state that comes back must be what it was. */
async function play(seed, tally) {
  const chance = chanceFor('journal', seed);
  const ledger = await furnishedLedger();
  const states = new Map([[undefined, dumpTables(ledger.handle)]]);
  const expectKnownState = async () =>
    expect(dumpTables(ledger.handle)).toEqual(states.get((await loadNextSteps(ledger.env)).toUndo?.stepId));
  const stepIds = (isUndone) =>
    ledger.handle.raw.prepare('SELECT id FROM steps WHERE is_undone = ? ORDER BY id').pluck().all(+isUndone);

  for (let turn = 0; turn < 200; turn++) {
    ledger.time.nowSec += chance.pick([0, 1, 30, 300]);
    if (chance.happens(0.1)) await restartLedger(ledger);
    if (chance.happens(0.1) && stepIds(false).length) {
      await undoSteps(ledger.env, chance.pick(stepIds(false).slice(-4)));
      await expectKnownState();
      if (chance.happens(0.7)) await redoSteps(ledger.env, chance.pick(stepIds(true)));
    } else {
      const kind = chance.pick(Object.keys(chance.happens(0.2) ? LEDGER_ACTIONS : ACTIONS));
      const step = await tryAction(ledger, ACTIONS[kind], chance);
      if (step) {
        tally.add(kind);
        states.set(step.stepId, dumpTables(ledger.handle));
        await expectWorded(ledger);
      }
    }
    await expectKnownState();
  }

  const [done, last] = [stepIds(false), dumpTables(ledger.handle)];
  for (const stepId of done.toReversed()) {
    await undoSteps(ledger.env, stepId);
    await expectKnownState();
  }
  expect(dumpTables(ledger.handle)).toEqual(states.get(undefined));
  await restartLedger(ledger);
  await redoSteps(ledger.env, done.at(-1));
  expect(dumpTables(ledger.handle)).toEqual(last);
  await undoSteps(ledger.env, done[0]);
  expect(dumpTables(ledger.handle)).toEqual(states.get(undefined));
}

test('after random actions of every kind and restarts, undoing all gives the first database and redoing the last', async () => {
  const tally = new Set();
  // Each new kind of action deals the chances anew, so the rarest may need a few more rounds.
  const isMissingSome = () => tally.size < Object.keys(ACTIONS).length;
  for (let seed = 0; seed < 8 || (seed < 30 && isMissingSome()); seed++) await play(seed, tally);
  expect([...tally].sort()).toEqual(Object.keys(ACTIONS).sort());
});

describe('a column and a child table that no code knows', () => {
  const EXTEND = `
    ALTER TABLE blocks ADD COLUMN weather TEXT NOT NULL DEFAULT '';
    CREATE TABLE pulses (
      block_id TEXT PRIMARY KEY REFERENCES blocks (id) ON DELETE CASCADE, rate REAL NOT NULL
    ) STRICT;
    UPDATE blocks SET weather = 'rain on ' || id;
    INSERT INTO pulses SELECT id, 0.1 + 0.2 FROM blocks;`;

  test.each(Object.keys(LEDGER_ACTIONS))('outlive %s, its Undo and its Redo', async (kind) => {
    const ledger = await furnishedLedger();
    ledger.handle.raw.exec(EXTEND);
    await restartLedger(ledger);
    const [before, oldBlocks, chance] = [dumpTables(ledger.handle), await ledger.blocks(), chanceFor(kind)];
    let step = null;
    for (let attempt = 0; !step && attempt < 50; attempt++) step = await tryAction(ledger, ACTIONS[kind], chance);

    const after = dumpTables(ledger.handle);
    const stayed = (await ledger.blocks()).filter(({ id }) => oldBlocks.some((old) => old.id === id));
    const extras = 'SELECT id, weather, rate FROM blocks JOIN pulses ON block_id = id ORDER BY start_sec';
    expect(ledger.handle.raw.prepare(extras).all()).toEqual(
      stayed.map(({ id }) => ({ id, weather: `rain on ${id}`, rate: 0.1 + 0.2 })),
    );
    await undoSteps(ledger.env, step.stepId);
    expect(dumpTables(ledger.handle)).toEqual(before);
    await redoSteps(ledger.env, step.stepId);
    expect(dumpTables(ledger.handle)).toEqual(after);
  });
});

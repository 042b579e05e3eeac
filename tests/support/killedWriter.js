// A process that edits a ledger as fast as it can, and reports each edit once it is acknowledged.
import { writeSync } from 'node:fs';
import { selectLastBlock } from '../../src/db/blocks';
import { loadCategories } from '../../src/services/categories';
import { openEnvironment } from '../../src/services/environment';
import { redoSteps, undoSteps } from '../../src/services/history';
import { splitBlock, startBlock } from '../../src/services/ledgerEdits';
import { openSqliteHandle } from './sqliteHandle';

async function writeForever(file) {
  let nowSec = 0;
  const env = await openEnvironment(openSqliteHandle(file), { clock: { nowSec: () => nowSec, zone: () => 'UTC' } });
  const categories = await loadCategories(env);
  const { links, startSec } = await env.db.read(selectLastBlock);
  const acknowledge = ({ after }) => writeSync(1, `${after.at(-1).id}\n`);
  for (nowSec = startSec + 600; ; nowSec += 600) {
    const step = await startBlock(env, { categoryId: categories[(nowSec / 600) % categories.length].id, links });
    acknowledge(step);
    const split = await splitBlock(env, { blockId: step.after[0].id, atSec: nowSec - 300 });
    await undoSteps(env, split.stepId);
    await redoSteps(env, split.stepId);
    acknowledge(split);
  }
}

writeForever(process.argv[2]);

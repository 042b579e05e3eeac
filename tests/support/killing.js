import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { dequal } from 'dequal/lite';
import { openEnvironment } from '../../src/services/environment';
import { loadNextSteps, redoSteps, undoSteps } from '../../src/services/history';
import { createLedger, dumpTables } from './ledger';
import { openSqliteHandle } from './sqliteHandle';

const LONGEST_RUN_MS = 30;

function bundleWriter(directory) {
  const writer = join(directory, 'writer.js');
  const options = ['--bundle', '--platform=node', '--external:better-sqlite3', '--log-level=error'];
  execFileSync(resolve('node_modules/.bin/esbuild'), [
    'tests/support/killedWriter.js',
    ...options,
    `--outfile=${writer}`,
  ]);
  return writer;
}

/** The ids of the blocks that the writer reported before it was killed. */
async function writeUntilKilled(writer, file, runMs) {
  const env = { ...process.env, NODE_PATH: resolve('node_modules') };
  const child = spawn(process.execPath, [writer, file], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  let reported = '';
  child.stdout.on('data', (chunk) => (reported += chunk));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), runMs));
  const [, signal] = await once(child, 'close');
  if (signal !== 'SIGKILL') throw new Error('The writer stopped by itself');
  return reported.split('\n').slice(0, -1);
}

/** Undoing every step, in a copy, must give the `first` database, and redoing them what the kill left. */
async function faultsInJournal(file, first) {
  const handle = openSqliteHandle(readFileSync(file));
  const env = await openEnvironment(handle, { clock: { nowSec: () => 0, zone: () => 'UTC' } });
  const left = dumpTables(handle);
  const { toUndo } = await loadNextSteps(env);
  await undoSteps(env, 1);
  const faults = dequal(dumpTables(handle), first) ? [] : ['undoing all does not give the first database'];
  await redoSteps(env, toUndo.stepId);
  if (!dequal(dumpTables(handle), left)) faults.push('redoing all does not give the last database');
  await env.db.close();
  return faults;
}

function faultsIn(file, acknowledged) {
  const { raw } = openSqliteHandle(file);
  const column = (text) => raw.prepare(text).pluck().all();
  const stored = new Set(column('SELECT id FROM blocks'));
  // The writer leaves no gap, so any edge that does not meet the next start is half an edit.
  const broken = column(`SELECT id FROM (SELECT *, lead(start_sec) OVER (ORDER BY start_sec) AS next FROM blocks) b
    WHERE end_sec IS NOT next OR NOT EXISTS (SELECT 1 FROM block_links WHERE block_id = b.id)`);
  const faults = [
    ...column('PRAGMA integrity_check').filter((line) => line !== 'ok'),
    ...broken.map((id) => `block ${id} is part of half an edit`),
    ...column('SELECT id FROM steps WHERE id NOT IN (SELECT step_id FROM step_rows)').map(
      (id) => `step ${id} is empty`,
    ),
    ...column('SELECT id FROM step_rows WHERE step_id NOT IN (SELECT id FROM steps)').map(
      (id) => `row ${id} has no step`,
    ),
    ...acknowledged.filter((id) => !stored.has(id)).map((id) => `acknowledged block ${id} is lost`),
  ];
  raw.close();
  return faults;
}

/** Kills a process that is writing, `times` over, at moments that `random` picks. Checks the file after each. */
export async function killWhileWriting({ directory, times, random }) {
  const file = join(directory, 'killed.db');
  const ledger = await createLedger({ file });
  await ledger.addBlock('Work', '09:00', null, { links: [await ledger.addNamed('person', 'Sam')] });
  const first = dumpTables(ledger.handle);
  await ledger.env.db.close();
  const writer = bundleWriter(directory);

  const outcome = { faults: [], acknowledged: 0 };
  for (let round = 0; round < times; round++) {
    const acknowledged = await writeUntilKilled(writer, file, random() * LONGEST_RUN_MS);
    outcome.acknowledged += acknowledged.length;
    outcome.faults.push(...faultsIn(file, acknowledged), ...(await faultsInJournal(file, first)));
  }
  return outcome;
}

import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findCurrentDatabase } from '../../src/services/backup/switching';
import { keepPredecessor } from '../../src/services/safety/copies';
import { stageRecovery } from '../../src/services/safety/recover';
import { createDiskDevices } from './diskDevices';
import { createLedger } from './ledger';
import { contentsOf, openDevice } from './restoring';

const directories = [];
afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true })));

export function newDevice() {
  directories.push(mkdtempSync(join(tmpdir(), 'ledger-safety-')));
  return directories.at(-1);
}

export const readLedger = (directory) => readFileSync(join(directory, 'ledger.db'));
export const writeLedger = (directory, bytes) => writeFileSync(join(directory, 'ledger.db'), bytes);

export async function startOnDevice(directory = newDevice()) {
  const ledger = await createLedger({ file: join(directory, 'ledger.db'), devices: createDiskDevices(directory) });
  return { ...ledger, directory };
}

/** What the app does once the keeper says yes. */
export async function takeSuccessor(devices, { reason = 'restore', commit }, env) {
  await keepPredecessor(devices, { name: await findCurrentDatabase(devices), env, reason });
  await commit();
  await env?.db.close();
}

export const RECOVERY = {
  newOwner: { currency: 'EUR', weekStart: 1, categoryNames: ['Work'] },
  nameCategory: (number) => `Recovered ${number}`,
};

/** Recovers a closed ledger. Resolves to what the keeper was told, with the `rows` and `photos` that resulted. */
export async function recoverIn(directory, options) {
  const devices = openDevice(directory);
  const staged = await stageRecovery(devices, { ...RECOVERY, ...options });
  await takeSuccessor(devices, staged);
  return { ...staged, ...(await contentsOf(directory)) };
}

import { cpSync } from 'node:fs';
import { openCurrentLedger } from '../../src/services/backup/switching';
import { takeDailyCopy } from '../../src/services/safety/copies';
import { stageRecovery } from '../../src/services/safety/recover';
import { writePhoto } from '../support/backupLedger';
import { leafOf, overwritePages } from '../support/damage';
import { deviceWith, live } from '../support/damagedLedger';
import { at, refusal } from '../support/ledger';
import { RECOVERY, newDevice, readLedger, recoverIn, takeSuccessor, writeLedger } from '../support/recovering';
import { contentsOf, openDevice } from '../support/restoring';

let lived;

beforeAll(async () => {
  lived = await live();
});

describe('a database of 0 bytes', () => {
  test('beside a copy is a lost ledger at every launch, and comes back as of that copy', async () => {
    const directory = deviceWith('', lived.withCopy);
    await expect(contentsOf(directory)).rejects.toMatchObject(refusal('recovery.errors.lost'));
    await expect(contentsOf(directory)).rejects.toMatchObject(refusal('recovery.errors.lost'));
    expect(await recoverIn(directory)).toMatchObject({ outcome: 'copy', copySec: at('18:00'), rows: lived.rows });
  });

  test('beside only photos starts afresh with them and with the lock', async () => {
    const directory = newDevice();
    writePhoto(directory, 'photos/one.jpg', 'picture');
    writeLedger(directory, '');
    await expect(contentsOf(directory)).rejects.toMatchObject(refusal('recovery.errors.lost'));
    const { outcome, rows, photos } = await recoverIn(directory, { isLockEnabled: true });
    expect([outcome, Object.keys(photos), rows.categories.length]).toEqual(['nothing', ['photos/one.jpg'], 1]);
    expect(JSON.parse(rows.profile[0]).is_lock_enabled).toBe(1);
  });

  test('beside nothing is a new ledger', async () => {
    expect((await contentsOf(deviceWith('', newDevice()))).rows.profile).toEqual([]);
  });
});

test('a damaged copy is passed over for an older one', async () => {
  const directory = deviceWith(lived.bytes, lived.withCopy);
  const devices = openDevice(directory);
  const { env } = await openCurrentLedger({
    ...devices,
    clock: { ...devices.clock, nowSec: () => at('2026-06-11 09:00') },
  });
  await takeDailyCopy(env);
  await env.db.close();
  writePhoto(directory, 'safety/000002.db', leafOf('blocks')(lived.bytes));
  writeLedger(directory, 'this is not a database '.repeat(400));
  expect(await recoverIn(directory)).toMatchObject({ outcome: 'copy', copySec: at('18:00'), rows: lived.rows });
});

test('Recover, killed before any one of its steps, leaves the damaged ledger as it was or the recovered one', async () => {
  const bytes = overwritePages(lived.bytes, [1]);
  const directory = deviceWith(bytes, lived.withCopy);
  const moments = [];
  let steps = 0;
  const devices = openDevice(directory, (kind) => {
    if (kind === 'grow' && steps++ < 24 && steps % 8) return;
    moments.push(newDevice());
    cpSync(directory, moments.at(-1), { recursive: true });
  });
  await takeSuccessor(devices, await stageRecovery(devices, RECOVERY));
  await (await openCurrentLedger(devices)).env.db.close();

  const outcomes = [];
  for (const moment of moments) {
    const contents = await contentsOf(moment).catch(() => null);
    if (contents) expect(contents.rows).toEqual(lived.rows);
    else expect(readLedger(moment).equals(bytes)).toBe(true);
    outcomes.push(contents ? 'new' : 'old');
  }
  expect(outcomes.join(' ')).toMatch(/^(old )+(new ?)+$/);
});

import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { stageRestore } from '../../src/services/backup/restore';
import { beginSuccessor, openCurrentLedger } from '../../src/services/backup/switching';
import { filesIn, inMemory, newDirectory, presentLedger, restoreInto, setUpBackup } from '../support/backupScene';
import { refusal } from '../support/ledger';
import { contentsOf, openDevice } from '../support/restoring';

let backup, bytes;
setUpBackup((made) => ({ backup, bytes } = made));

describe('the switch', () => {
  const restoring = async (devices) => (await stageRestore(devices, [inMemory(bytes)])).commit();
  const deleting = async (devices) => (await beginSuccessor(devices, 'deleteAll')).commit();

  test.each([
    ['a restore', restoring, () => backup.contents],
    ['Delete all data', deleting, () => contentsOf(newDirectory())],
  ])('of %s, killed before any one of its steps, gives the old ledger or the new', async (_, replace, expected) => {
    const [{ directory, before }, after] = [await presentLedger(), await expected()];
    const copies = [];
    const devices = openDevice(directory, () => {
      copies.push(newDirectory());
      cpSync(directory, copies.at(-1), { recursive: true });
    });
    await replace(devices);
    await (await openCurrentLedger(devices)).env.db.close();

    const outcomes = [];
    for (const copy of copies) {
      const contents = await contentsOf(copy);
      const isOld = contents.rows.profile[0] === before.rows.profile[0];
      expect(contents).toEqual(isOld ? before : after);
      expect(filesIn(copy).filter((path) => !/^photos|second-in-use/.test(path))).toHaveLength(1);
      outcomes.push(isOld ? 'old' : 'new');
    }
    expect(outcomes.join(' ')).toMatch(/^(old )+(new ?)+$/);
  });

  test('of a restore that runs out of room at any step changes nothing, and a retry works', async () => {
    const { directory, before } = await presentLedger();
    let isDone = false;
    for (let failing = 0; !isDone; failing++) {
      let step = 0;
      const devices = openDevice(directory, (kind) => {
        if (kind === 'grow' && step++ === failing) throw new Error('database or disk is full');
      });
      const error = await restoring(devices).catch((thrown) => thrown);
      isDone = !error;
      if (error) expect(error).toMatchObject(refusal('backup.errors.noRoom'));
      expect(await contentsOf(directory)).toEqual(isDone ? backup.contents : before);
    }
  });

  test('that cannot be finished opens the new ledger, says so, and is finished by the next launch', async () => {
    const { directory } = await presentLedger();
    await restoring(openDevice(directory));
    const devices = openDevice(directory);
    const move = () => Promise.reject(new Error('busy'));
    const { env, problem } = await openCurrentLedger({ ...devices, files: { ...devices.files, move } });
    await env.db.close();
    expect(problem).toMatchObject(refusal('backup.errors.unfinished'));
    expect(await contentsOf(directory)).toEqual(backup.contents);
  });

  test('keeps a database that will not open until the restore is whole', async () => {
    const directory = newDirectory();
    const broken = 'this is not a database '.repeat(400);
    writeFileSync(join(directory, 'ledger.db'), broken);
    await (await stageRestore(openDevice(directory), [inMemory(bytes)])).discard();
    await expect(contentsOf(directory)).rejects.toMatchObject(refusal('recovery.errors.damaged'));
    expect(readFileSync(join(directory, 'ledger.db'), 'utf8')).toBe(broken);
    expect(await restoreInto(directory, [inMemory(bytes)])).toEqual(backup.contents);
  });
});

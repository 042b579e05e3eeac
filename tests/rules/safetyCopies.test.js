import { cpSync, existsSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { photoPath } from '../../src/domain/photos';
import { openCurrentLedger } from '../../src/services/backup/switching';
import { startBlock } from '../../src/services/ledgerEdits';
import { sweepPhotos } from '../../src/services/photos';
import { loadOwner } from '../../src/services/profile';
import { takeDailyCopy, takeSafetyCopy } from '../../src/services/safety/copies';
import { stageGoingBack } from '../../src/services/safety/recover';
import { loadCopies, readCopy } from '../../src/services/safety/shelf';
import { writePhoto } from '../support/backupLedger';
import { refusal } from '../support/ledger';
import { newDevice, readLedger, startOnDevice, writeLedger } from '../support/recovering';
import { contentsOf, openDevice } from '../support/restoring';

let ledger, env, directory;

beforeEach(async () => {
  ledger = await startOnDevice();
  ({ env, directory } = ledger);
});

const listCopies = async (devices = env) =>
  (await loadCopies(devices)).map(({ reason, date }) => `${reason} ${date.slice(5)}`);

async function openOn(dates, { setNow, env: used } = ledger) {
  for (const date of dates) {
    setNow(`2026-${date} 12:00`);
    await takeDailyCopy(used);
  }
}

const noRoom = () => Promise.reject(new Error('ENOSPC'));

describe('daily copies', () => {
  test('are one a day, of the last three days of use', async () => {
    await openOn(['06-10', '06-10', '06-11', '06-20', '09-01', '09-01']);
    expect(await listCopies()).toEqual(['daily 09-01', 'daily 06-20', 'daily 06-11']);
    expect(readdirSync(join(directory, 'safety'))).toHaveLength(6);
  });

  test('keep the latest made when the clock has been set back', async () => {
    await openOn(['12-01', '12-02', '12-03', '06-10']);
    expect(await listCopies()).toEqual(['daily 06-10', 'daily 12-03', 'daily 12-02']);
  });

  test('stand beside the last two from before large changes, which go after 30 days', async () => {
    await openOn(['06-08', '06-09']);
    for (let round = 0; round < 3; round++) await takeSafetyCopy(env, 'import').then(() => openOn(['06-10']));
    expect(await listCopies()).toEqual(['daily 06-10', 'import 06-10', 'import 06-10', 'daily 06-09', 'daily 06-08']);
    await openOn(['07-11']);
    expect(await listCopies()).toEqual(['daily 07-11', 'daily 06-10', 'daily 06-09']);
  });

  test('of a ledger that took a lost one’s place never push out the lost one’s last', async () => {
    await openOn(['06-09', '06-10']);
    await env.db.close();
    rmSync(join(directory, 'ledger.db'));
    await openOn(['06-11', '06-12', '06-13', '12-14'], await startOnDevice(directory));
    expect(await listCopies()).toEqual(['daily 12-14', 'daily 06-13', 'daily 06-12', 'daily 06-10']);
  });

  test('that find no room leave the older ones and nothing else', async () => {
    await openOn(['06-08', '06-09', '06-10']);
    const create = async (path) => ({ ...(await env.files.create(path)), write: noRoom });
    const full = { ...ledger, env: { ...env, files: { ...env.files, create } } };
    await expect(openOn(['06-11'], full)).rejects.toMatchObject(refusal('recovery.errors.noRoom'));
    expect(await listCopies()).toEqual(['daily 06-10', 'daily 06-09', 'daily 06-08']);
    expect(readdirSync(join(directory, 'safety'))).toHaveLength(6);
  });

  test('killed before any one step leave three whole ones, and the next launch tidies up', async () => {
    await openOn(['06-07', '06-08', '06-09']);
    const moments = [];
    const { files } = openDevice(directory, () => {
      moments.push(newDevice());
      cpSync(directory, moments.at(-1), { recursive: true });
    });
    await openOn(['06-10'], { ...ledger, env: { ...env, files } });
    expect(moments.length).toBeGreaterThan(5);
    for (const moment of moments) {
      const { env: reopened } = await openCurrentLedger(openDevice(moment));
      const copies = await loadCopies(reopened);
      expect(copies.length).toBeGreaterThanOrEqual(3);
      for (const copy of copies) expect((await readCopy(reopened, copy)).length).toBe(copy.size);
      await takeDailyCopy(reopened).finally(reopened.db.close);
      expect(await listCopies(reopened)).toEqual(['daily 06-10', 'daily 06-09', 'daily 06-08']);
      expect(readdirSync(join(moment, 'safety'))).toHaveLength(6);
    }
  });

  test('let recording go on while they are checked and written', async () => {
    const record = () => startBlock(env, { categoryId: ledger.category.Work });
    const openBytes = (bytes) => record().then(() => env.databases.openBytes(bytes));
    await takeDailyCopy({ ...env, databases: { openBytes } });
    expect([(await loadCopies(env))[0].holdings.blocks, (await ledger.blocks()).length]).toEqual([0, 1]);
  });

  test('spare the photos that they name from the sweep, until they rotate out', async () => {
    const path = photoPath((await loadOwner(env)).id, 'one', 'jpg');
    writePhoto(directory, path, 'picture');
    await ledger.addBlock('Work', '09:00', '10:00', { photos: [{ path }] });
    await openOn(['06-10']);
    ledger.handle.raw.exec('DELETE FROM blocks');
    const isKeptAfter = (dates) =>
      openOn(dates)
        .then(() => sweepPhotos(env, () => []))
        .then(() => existsSync(join(directory, path)));
    expect([await isKeptAfter(['06-11', '06-12']), await isKeptAfter(['06-13'])]).toEqual([true, false]);
  });
});

describe('a migration', () => {
  const VERSION_1 = readFileSync('tests/fixtures/version-1/ledger.db');
  const openOld = async (change) => {
    const devices = openDevice(directory);
    await (await openCurrentLedger({ ...devices, ...change?.(devices) })).env.db.close();
  };
  const failingWhile =
    (isFailing, message) =>
    ({ databases }) => {
      const beforeStatement = (text) => {
        if (text.includes('CREATE TABLE steps') && isFailing()) throw new Error(message);
      };
      return {
        databases: {
          ...databases,
          open: async (name) => Object.assign(await databases.open(name), { beforeStatement }),
        },
      };
    };

  beforeEach(() => writeLedger((directory = newDevice()), VERSION_1));

  test('comes after a copy of the old version, which can be gone back to', async () => {
    const before = await contentsOf(directory);
    const devices = openDevice(directory);
    const [copy] = await loadCopies(devices);
    expect([copy.reason, VERSION_1.equals(await readCopy(devices, copy))]).toEqual(['migration', true]);
    await (await stageGoingBack(devices, copy)).commit();
    expect(await contentsOf(directory)).toEqual(before);
  });

  test('that keeps failing makes one copy', async () => {
    for (let round = 0; round < 3; round++)
      await expect(openOld(failingWhile(() => true, 'fault'))).rejects.toThrow('fault');
    expect(await listCopies(openDevice(directory))).toEqual(['migration 06-10']);
  });

  test.each([
    ['there is no room for one', ({ files }) => ({ files: { ...files, create: noRoom } })],
    [
      'the copy took the last room',
      failingWhile(() => readdirSync(join(directory, 'safety')).length, 'database or disk is full'),
    ],
  ])('goes ahead without a copy when %s', async (_, change) => {
    await openOld(change);
    expect(readLedger(directory).readUInt32BE(60)).toBeGreaterThan(1);
    expect(await listCopies(openDevice(directory))).toEqual([]);
  });
});

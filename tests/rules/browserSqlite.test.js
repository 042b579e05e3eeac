// The WebAssembly build of SQLite that the browser runs, behind the bindings that its worker is given.
import { readFileSync } from 'node:fs';
import { MemoryVFS } from '../../node_modules/expo-sqlite/web/wa-sqlite/MemoryVFS';
import createWasm from '../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite';
import { Factory, SQLITE_IOERR } from '../../src/platform/sqliteWorkerApi';

const LEDGER = readFileSync('tests/fixtures/version-1/ledger.db');

let wasm, sqlite;

beforeAll(async () => {
  const binary = readFileSync('node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite.wasm');
  const instantiateWasm = (imports, take) =>
    WebAssembly.instantiate(binary, imports).then(({ instance, module }) => take(instance, module));
  wasm = await createWasm({ instantiateWasm });
  sqlite = Factory(wasm);
});

async function runOnSnapshot(bytes, script) {
  const db = await sqlite.open_v2(':memory:');
  const rows = [];
  sqlite.deserialize(db, 'main', bytes);
  await sqlite.exec(db, script, (row) => rows.push(row));
  await sqlite.close(db);
  return rows.flat();
}

test('a snapshot can grow', async () => {
  const script = 'CREATE TABLE grown AS SELECT randomblob(3e6); VACUUM; PRAGMA integrity_check';
  expect(await runOnSnapshot(LEDGER, script)).toEqual(['ok']);
});

test('a snapshot gives its memory back when it is closed', async () => {
  const padded = Buffer.concat([LEDGER], 20e6);
  await runOnSnapshot(padded, 'SELECT * FROM blocks');
  const heapBytes = wasm.HEAPU8.length;
  for (let round = 0; round < 4; round++) await runOnSnapshot(padded, 'SELECT * FROM blocks');
  expect(wasm.HEAPU8.length).toBe(heapBytes);
});

const throwing = (name) => () => {
  throw Object.assign(new Error(name), { name });
};

test.each([
  ['is past the quota', throwing('QuotaExceededError'), 'disk is full'],
  ['comes up short', () => SQLITE_IOERR, 'disk is full'],
  ['fails otherwise', throwing('InvalidStateError'), 'disk I/O error'],
])('a write that %s is rolled back with the right error, and the next one works', async (name, fail, message) => {
  let isFailing = false;
  const vfs = await MemoryVFS.create(name, wasm);
  const write = vfs.jWrite.bind(vfs);
  vfs.jWrite = (...args) => (isFailing ? fail() : write(...args));
  // Under Jest's transform the library takes every function for an async one.
  vfs.hasAsyncMethod = () => false;
  sqlite.vfs_register(vfs, false);
  const db = await sqlite.open_v2('ledger.db', undefined, name);
  await sqlite.exec(db, 'CREATE TABLE notes (note)');

  isFailing = true;
  await expect(sqlite.exec(db, "INSERT INTO notes VALUES ('refused')")).rejects.toThrow(message);
  isFailing = false;
  const rows = [];
  await sqlite.exec(db, "INSERT INTO notes VALUES ('kept'); SELECT * FROM notes", ([note]) => rows.push(note));
  expect(rows).toEqual(['kept']);
});

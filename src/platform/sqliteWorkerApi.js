// metro.config.js gives this to expo-sqlite's web worker in place of its own bindings, to mend three faults.
import * as bindings from '../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api';

export * from '../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

const FLAGS = bindings.SQLITE_DESERIALIZE_RESIZEABLE | bindings.SQLITE_DESERIALIZE_FREEONCLOSE;

/**
 * SQLite takes each 64-bit size as two numbers, and the library passes one. SQLite then believes the buffer endless and
 * not its own: it never frees it, and a database that grows overwrites the memory of the ledger in use.
 */
function deserialize(wasm, db, schema, bytes) {
  const buffer = wasm._sqlite3_malloc(bytes.length);
  if (!buffer) throw new bindings.SQLiteError('out of memory', bindings.SQLITE_NOMEM);
  wasm.HEAPU8.set(bytes, buffer);
  const size = [bytes.length, 0];
  const values = [db, schema, buffer, ...size, ...size, FLAGS];
  const types = values.map((value) => typeof value);
  const code = wasm.ccall('sqlite3_deserialize', 'number', types, values);
  if (code !== bindings.SQLITE_OK) throw new bindings.SQLiteError(`sqlite3_deserialize failed with ${code}`, code);
}

/** The library calls a full quota an I/O error, or throws straight through SQLite, which then cannot roll back. */
function withFullDisk(vfs) {
  const write = vfs.jWrite.bind(vfs);
  function jWrite(...args) {
    try {
      // Its only other answer is for a short write, which SQLite's own file systems also take for a full disk.
      return write(...args) === bindings.SQLITE_OK ? bindings.SQLITE_OK : bindings.SQLITE_FULL;
    } catch (error) {
      return error.name === 'QuotaExceededError' ? bindings.SQLITE_FULL : bindings.SQLITE_IOERR_WRITE;
    }
  }
  return Object.assign(vfs, { jWrite });
}

// A browser gives a busy worker two seconds to end.
const RELEASE = { tries: 100, everyMs: 50 };

/** After a reload the last page's worker may still hold the files, and the library gives up at once. */
function waitForHeldFiles(prototype) {
  const { createSyncAccessHandle: open } = prototype;
  prototype.createSyncAccessHandle = async function openOnceFree() {
    for (let tries = 1; ; tries++) {
      try {
        return await open.call(this);
      } catch (error) {
        if (error.name !== 'NoModificationAllowedError' || tries === RELEASE.tries) throw error;
        await new Promise((resolve) => setTimeout(resolve, RELEASE.everyMs));
      }
    }
  };
}

export function Factory(wasm) {
  if (globalThis.FileSystemFileHandle) waitForHeldFiles(globalThis.FileSystemFileHandle.prototype);
  const api = bindings.Factory(wasm);
  const register = api.vfs_register;
  return Object.assign(api, {
    deserialize: (...args) => deserialize(wasm, ...args),
    vfs_register: (vfs, isDefault) => register(withFullDisk(vfs), isDefault),
  });
}

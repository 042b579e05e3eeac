import Database from 'better-sqlite3';

const bindable = (params) =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name.slice(1),
      typeof value === 'boolean' ? +value : (value ?? null),
    ]),
  );

/**
 * Real SQLite behind the part of expo-sqlite's interface that the app uses. `raw` is the better-sqlite3 database.
 * `file` may be a Buffer, which opens in memory. Setting `beforeStatement` to a function that throws injects a fault.
 */
export function openSqliteHandle(file = ':memory:') {
  const raw = new Database(file);
  // expo-sqlite does not turn SQLite's defensive mode on.
  raw.unsafeMode();
  // Off, as expo-sqlite opens it.
  raw.pragma('foreign_keys = OFF');
  const handle = {
    raw,
    beforeStatement: null,
    async execAsync(script) {
      handle.beforeStatement?.(script);
      raw.exec(script);
    },
    async prepareAsync(text) {
      const statement = raw.prepare(text);
      return {
        async executeForRawResultAsync(params) {
          handle.beforeStatement?.(text);
          // Copied, since the native module’s arrays are not Jest’s and would never compare equal.
          const rows = statement.reader ? [...statement.raw().all(bindable(params))] : [];
          const changes = statement.reader ? 0 : statement.run(bindable(params)).changes;
          return { changes, getAllAsync: async () => rows };
        },
        getColumnNamesAsync: async () => (statement.reader ? statement.columns().map((column) => column.name) : []),
        finalizeAsync: async () => {},
      };
    },
    async serializeAsync() {
      const { buffer, byteOffset, length } = raw.serialize();
      return new Uint8Array(buffer, byteOffset, length);
    },
    closeAsync: async () => void raw.close(),
  };
  return handle;
}

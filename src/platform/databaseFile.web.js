// expo-sqlite keeps each database in a file of its pool, under a random name and behind a header with its path.
const POOL = 'expo-sqlite';
const HEADER_BYTES = 4096;

export async function readDatabaseFile(name) {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL);
  for await (const entry of pool.values()) {
    const file = await entry.getFile();
    const header = await file.slice(0, HEADER_BYTES).text();
    if (header.startsWith(`/${name}\0`)) return new Uint8Array(await file.slice(HEADER_BYTES).arrayBuffer());
  }
  return new Uint8Array();
}

// expo-sqlite keeps each database in an OPFS file of a pool, behind a header that starts with its path.
const HEADER_BYTES = 4096;

/** Replaces the browser's database with the bytes of a SQLite file. The app must be loaded again afterwards. */
export async function installDatabase(page, bytes) {
  await page.goto('/');
  await page.getByRole('heading').first().waitFor();
  await page.route('**/seed.html', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.route('**/seed.db', (route) => route.fulfill({ body: bytes }));
  await page.goto('/seed.html');
  await page.evaluate(async (headerBytes) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const data = await (await fetch('/seed.db')).arrayBuffer();
    for await (const entry of pool.values()) {
      const header = await (await entry.getFile()).slice(0, headerBytes).arrayBuffer();
      if (!new TextDecoder().decode(header).split('\0')[0].endsWith('ledger.db')) continue;
      // The page that just closed may hold the file for a moment longer.
      for (let tries = 0; tries < 100; tries++) {
        const writer = await entry.createWritable().catch(() => null);
        if (writer) return writer.write(new Blob([header, data])).then(() => writer.close());
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
    }
    throw new Error('The database file was not found, or stayed locked');
  }, HEADER_BYTES);
  await page.unroute('**/seed.html');
  await page.unroute('**/seed.db');
}

// expo-sqlite keeps each database in an OPFS file of a pool, behind a header that starts with its path.
const HEADER_BYTES = 4096;
// Playwright sends a response as one message, and never returns from one the size of a 50-year ledger.
const PART_BYTES = 16e6;

/** Replaces the browser's database with the bytes of a SQLite file. The app must be loaded again afterwards. */
export async function installDatabase(page, bytes) {
  await page.goto('/');
  await page.getByRole('heading').first().waitFor();
  await overwriteDatabase(page, bytes);
}

/** The same, once the app has been opened in this browser. */
export async function overwriteDatabase(page, bytes) {
  await page.route('**/seed.html', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  let sent = 0;
  await page.route('**/seed.db', (route) => route.fulfill({ body: bytes.subarray(sent, (sent += PART_BYTES)) }));
  await page.goto('/seed.html');
  await page.evaluate(async (headerBytes) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const parts = [];
    do parts.push(await (await fetch('/seed.db')).arrayBuffer());
    while (parts.at(-1).byteLength);
    for await (const entry of pool.values()) {
      const header = await (await entry.getFile()).slice(0, headerBytes).arrayBuffer();
      if (!new TextDecoder().decode(header).split('\0')[0].endsWith('ledger.db')) continue;
      // The page that just closed may hold the file for a moment longer.
      for (let tries = 0; tries < 100; tries++) {
        const writer = await entry.createWritable().catch(() => null);
        if (writer) return writer.write(new Blob([header, ...parts])).then(() => writer.close());
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
    }
    throw new Error('The database file was not found, or stayed locked');
  }, HEADER_BYTES);
  await page.unroute('**/seed.html');
  await page.unroute('**/seed.db');
}

/** The bytes of the browser's database, read past the app. */
export async function readDatabase(page) {
  const dataUrl = await page.evaluate(async (headerBytes) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const entry of pool.values()) {
      const file = await entry.getFile();
      if (!(await file.slice(0, headerBytes).text()).split('\0')[0].endsWith('ledger.db')) continue;
      const reader = new FileReader();
      reader.readAsDataURL(file.slice(headerBytes));
      await new Promise((resolve, reject) => Object.assign(reader, { onload: resolve, onerror: reject }));
      return reader.result;
    }
    throw new Error('The database file was not found');
  }, HEADER_BYTES);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

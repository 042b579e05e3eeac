import { randomBytes } from 'node:crypto';
import { unzipSync } from 'fflate';
import { createExporter } from '../../src/platform/exporter';
import { deviceFiles } from '../../src/platform/files';
import { saveZip } from '../../src/services/transfer/zipWriter';
import { refusal } from '../support/ledger';
import { discardPhone, phone, resetPhone } from '../support/phoneDevice';

const env = { files: deviceFiles, exporter: createExporter(deviceFiles) };
const exported = () => deviceFiles.list('exports');
const picture = randomBytes(600000);

beforeEach(async () => {
  resetPhone();
  const file = await deviceFiles.create('photos/a.jpg');
  await file.write(picture);
  await file.close();
});
afterEach(discardPhone);

test('an archive holds its text, streams and files, and has its name only when whole', async () => {
  const line = '图 and 😀\n'.repeat(9000);
  const path = await saveZip(env, { name: 'a.zip' }, async (zip) => {
    await zip.add('empty', '');
    await zip.add('text', (put) => put(line).then(() => put(line)));
    expect(await zip.addFile('picture', 'photos/a.jpg')).toMatchObject({ name: 'picture', size: picture.length });
    expect(await zip.addFile('lost', 'photos/b.jpg')).toBeNull();
    expect(await exported()).toEqual(['exports/a.zip.part']);
  });
  const entries = unzipSync(await deviceFiles.read(path, 0, await deviceFiles.size(path)));
  expect(Object.keys(entries)).toEqual(['empty', 'text', 'picture']);
  expect(Buffer.from(entries.text).toString()).toBe(line + line);
  expect(picture.equals(entries.picture)).toBe(true);
  expect(await exported()).toEqual(['exports/a.zip']);
  await env.exporter.clear();
  expect(await exported()).toEqual([]);
});

test.each([0, 300000, 900000])('a disk with room for %i bytes is reported, and no file is left', async (room) => {
  phone.freeBytes = room;
  const saving = saveZip(env, { name: 'a.zip' }, (zip) => zip.addFile('picture', 'photos/a.jpg'));
  await expect(saving).rejects.toMatchObject(refusal('errors.storageFull'));
  expect(await exported()).toEqual([]);
});

test('cancelling leaves no file', async () => {
  const controller = new AbortController();
  const saving = saveZip(env, { name: 'a.zip', signal: controller.signal }, async (zip) => {
    await zip.add('first', 'text');
    controller.abort();
    await zip.add('second', 'text');
  });
  await expect(saving).rejects.toMatchObject(refusal('export.cancelled'));
  expect(await exported()).toEqual([]);
});

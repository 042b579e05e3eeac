import { readFileSync, readdirSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { decode } from 'jpeg-js';
import { createExporter } from '../../src/platform/exporter';
import { deviceFiles } from '../../src/platform/files';
import { devicePictures } from '../../src/platform/pictures';
import { saveAddendum } from '../../src/services/diary';
import { planDiaryExport } from '../../src/services/export/word';
import { Paths } from '../support/fileSystem';
import { formatIn } from '../support/format';
import { TODAY, createLedger, refusal } from '../support/ledger';
import { AWKWARD, readDocument } from '../support/officeFiles';
import { discardPhone, phone, resetPhone } from '../support/phoneDevice';
import { blankJpeg } from '../support/imageManipulator';

const BLUE = readFileSync('tests/support/pictures/blue.png');
const TURNED = readFileSync('tests/support/pictures/red-turned.jpg');

async function storePhoto(path, bytes) {
  const file = await deviceFiles.create(path);
  await file.write(bytes);
  await file.close();
  return { path };
}

let ledger;
beforeEach(async () => {
  resetPhone();
  await storePhoto('photos/blue.png', BLUE);
  ledger = await createLedger({
    devices: { files: deviceFiles, exporter: createExporter(deviceFiles), pictures: devicePictures },
  });
});
afterEach(discardPhone);

const leftBehind = async () => [
  ...(await deviceFiles.list('exports')),
  ...readdirSync(Paths.cache.path),
  ...phone.heldImages,
];

async function exportRange(first, last = first, progress) {
  const { write } = await planDiaryExport(ledger.env, { first, last }, formatIn());
  const bytes = readFileSync(`${Paths.document.path}/${await write(progress)}`);
  return { entries: unzipSync(bytes), ...(await readDocument(bytes)) };
}

test('a day has its heading, paragraphs, names, photos, addendum and reflections', async () => {
  await ledger.addBlock('Work', '09:00', '11:30', {
    note: AWKWARD,
    emotion: -1,
    links: [await ledger.addNamed('person', 'Sam & <Co>')],
    photos: [{ path: 'photos/blue.png' }, { path: 'photos/lost.jpg' }],
  });
  await saveAddendum(ledger.env, TODAY, 'One\r\n\ttwo\n');
  await ledger.addRow('reflections', {
    date: TODAY,
    templateName: 'KISS',
    promptsJson: '["Keep?","Stop?"]',
    answersJson: '["Walks",""]',
  });
  const { html, pictures, messages } = await exportRange(TODAY);
  expect(html.split(/(?<=<\/(?:p|h\d|header|aside)>)/)).toEqual([
    '<header>Diary</header>',
    '<aside>10 Jun 2026 · exported 10 Jun 2026 18:00</aside>',
    '<h1>Wednesday 10 June 2026</h1>',
    '<p><strong>How the day felt: </strong>Low (−1)</p>',
    '<p>One<br />\ttwo</p>',
    '<p><img alt="Photo 1 of 2" src="image/png" /> [Photo missing]</p>',
    '<p><strong>From 09:00 to 11:30, Work.</strong><br />=1+1, "a" &lt;b&gt; &amp; 图<br />😀<br />' +
      'I was with Sam &amp; &lt;Co&gt; and felt low.</p>',
    '<p><strong>People: </strong>Sam &amp; &lt;Co&gt;</p>',
    '<h2>KISS</h2>',
    '<p><strong>Keep?</strong><br />Walks</p>',
  ]);
  expect(pictures.map((picture) => picture.toString('latin1', 1, 4))).toEqual(['PNG']);
  expect(messages).toEqual([]);
});

test('a range keeps a day with only an addendum, skips empty days, and stores a photo once', async () => {
  await ledger.addBlock('Friends', '2026-06-08 23:00', '2026-06-09 01:00', { photos: [{ path: 'photos/blue.png' }] });
  await saveAddendum(ledger.env, '2020-01-01', 'Long ago');
  await saveAddendum(ledger.env, '2020-01-02', ' \n');
  const { html, pictures, entries } = await exportRange('1900-01-01', '2999-01-01');
  expect(html.match(/(?<=<h1>)[^<]+/g)).toEqual([
    'Wednesday 1 January 2020',
    'Monday 8 June 2026',
    'Tuesday 9 June 2026',
  ]);
  expect(html).toContain('<p>Long ago</p><p>Nothing was recorded this day.</p>');
  expect(pictures).toHaveLength(2);
  expect(Object.keys(entries).filter((name) => name.includes('media'))).toHaveLength(1);
  await expect(exportRange('2020-01-02', '2026-06-07')).rejects.toMatchObject(refusal('export.errors.empty'));
});

test('photos are redrawn upright and no larger than a page needs, and typed by their bytes', async () => {
  const photos = [
    await storePhoto('photos/turned.png', TURNED),
    await storePhoto('photos/wide.jpg', blankJpeg(2400, 16)),
    await storePhoto('photos/clear.jpg', BLUE),
  ];
  await ledger.addBlock('Work', '09:00', '10:00', { photos });
  const shares = [];
  const { html, pictures, entries } = await exportRange(TODAY, TODAY, { onProgress: (share) => shares.push(share) });
  expect(html.match(/image\/\w+/g)).toEqual(['image/jpeg', 'image/jpeg', 'image/png']);
  expect([TURNED, pictures[0]].map((picture) => picture.includes('Exif'))).toEqual([true, false]);
  expect(decode(pictures[1])).toMatchObject({ width: 1200, height: 8 });
  const xml = strFromU8(entries['word/document.xml']);
  expect(xml).toContain('<wp:extent cx="2052000" cy="2736000"/><wp:effectExtent ');
  expect(xml).not.toContain('rot=');
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
  expect(await leftBehind()).toEqual(['exports/diary-2026-06-10.docx']);
});

test('a photo that is empty or no picture is said to be missing, and does not stop the export', async () => {
  const photos = [
    await storePhoto('photos/cut.jpg', TURNED.subarray(0, 90)),
    await storePhoto('photos/empty.jpg', Buffer.alloc(0)),
  ];
  await ledger.addBlock('Work', '09:00', '10:00', { photos });
  const { html, pictures } = await exportRange(TODAY);
  expect(html).toContain('<p>[Photo missing] [Photo missing]</p>');
  expect(pictures).toEqual([]);
  expect(await leftBehind()).toEqual(['exports/diary-2026-06-10.docx']);
});

test('no room to redraw a photo is a full disk, and not a missing photo', async () => {
  await ledger.addBlock('Work', '09:00', '10:00', { photos: [{ path: 'photos/blue.png' }] });
  phone.freeBytes = 10;
  await expect(exportRange(TODAY)).rejects.toMatchObject(refusal('errors.storageFull'));
  expect(await leftBehind()).toEqual([]);
});

test('the document asks for the layout of a current Word', async () => {
  await ledger.addBlock('Work', '09:00', '10:00');
  const { entries } = await exportRange(TODAY);
  expect(strFromU8(entries['word/settings.xml'])).toMatch(/compatibilityMode"[^>]*w:val="15"/);
  expect(strFromU8(entries['word/_rels/document.xml.rels'])).toContain('/settings" Target="settings.xml"');
  expect(strFromU8(entries['[Content_Types].xml'])).toContain('/word/settings.xml');
});

test.each([
  ['text', []],
  ['photos', [{ path: 'photos/blue.png' }]],
])('cancelling amid the %s leaves nothing behind', async (_, photos) => {
  await ledger.addBlock('Sleep', '2026-06-01 23:00', '2026-06-09 01:00', { photos });
  const controller = new AbortController();
  const progress = { signal: controller.signal, onProgress: (share) => share > 0.3 && controller.abort() };
  await expect(exportRange('2026-06-01', TODAY, progress)).rejects.toMatchObject(refusal('export.cancelled'));
  expect(await leftBehind()).toEqual([]);
});

test('an addendum past the limit cannot be saved, but one that is stored is exported whole', async () => {
  const addendum = 'x'.repeat(120_000);
  await expect(saveAddendum(ledger.env, TODAY, addendum)).rejects.toMatchObject(refusal('diary.addendum.tooLong'));
  ledger.handle.raw.prepare('INSERT INTO diary_pages VALUES (?, ?)').run(TODAY, addendum);
  expect((await exportRange(TODAY)).html).toContain(addendum);
});

import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { inspectPicture } from '../../src/domain/jpeg';
import { saveAddendum } from '../../src/services/diary';
import { planDiaryExport } from '../../src/services/export/word';
import { formatIn } from '../support/format';
import { TODAY, createLedger, refusal } from '../support/ledger';
import { createMemoryDisk } from '../support/memoryExporter';
import { AWKWARD, readDocument } from '../support/officeFiles';

const BLUE = readFileSync('tests/support/pictures/blue.png');
const TURNED = readFileSync('tests/support/pictures/red-turned.jpg');

let disk, ledger;
beforeEach(async () => {
  disk = createMemoryDisk();
  disk.contents.set('photos/blue.png', BLUE).set('photos/red.jpg', TURNED);
  ledger = await createLedger({ devices: disk.devices });
});

async function exportRange(first, last = first, progress) {
  const { write } = await planDiaryExport(ledger.env, { first, last }, formatIn());
  const bytes = disk.contents.get(await write(progress));
  return { entries: unzipSync(bytes), ...(await readDocument(bytes)) };
}

test('a day has its heading, paragraphs, names, photos, addendum and reflections', async () => {
  await ledger.addBlock('Work', '09:00', '11:30', {
    note: AWKWARD,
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
    '<p><strong>From 09:00 to 11:30, Work.</strong> =1+1, "a" &lt;b&gt; &amp; 图<br />😀 I was with Sam &amp; &lt;Co&gt;.</p>',
    '<p><strong>People: </strong>Sam &amp; &lt;Co&gt;</p>',
    '<p><img alt="Photo 1 of 2" src="image/png" /> [Photo missing]</p>',
    '<h2>Addendum</h2>',
    '<p>One<br />\ttwo</p>',
    '<h2>KISS</h2>',
    '<p><strong>Keep?</strong><br />Walks</p>',
  ]);
  expect(pictures.map((picture) => BLUE.equals(picture))).toEqual([true]);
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
  expect(html).toContain('<p>Nothing was recorded this day.</p><h2>Addendum</h2><p>Long ago</p>');
  expect(pictures).toHaveLength(2);
  expect(Object.keys(entries).filter((name) => name.includes('media'))).toHaveLength(1);
  await expect(exportRange('2020-01-02', '2026-06-07')).rejects.toMatchObject(refusal('export.errors.empty'));
});

test('a photo loses its EXIF, and the document turns it upright instead', async () => {
  await ledger.addBlock('Work', '09:00', '10:00', { photos: [{ path: 'photos/red.jpg', width: 30, height: 40 }] });
  const { pictures, entries } = await exportRange(TODAY);
  expect([TURNED, pictures[0]].map((picture) => picture.includes('Exif'))).toEqual([true, false]);
  expect(pictures[0].subarray(-100).equals(TURNED.subarray(-100))).toBe(true);
  expect(strFromU8(entries['word/document.xml'])).toMatch(/rot="5400000".*?cx="2736000" cy="2052000"/);
});

test('a damaged photo does not stop the export', () => {
  const damage = fc.tuple(fc.nat(200), fc.nat(255), fc.nat(TURNED.length));
  fc.assert(
    fc.property(damage, ([offset, byte, size]) => {
      const picture = Uint8Array.from(TURNED)
        .fill(byte, offset, offset + 1)
        .subarray(0, size);
      expect(inspectPicture(picture, size).kept.every(([, to]) => to <= size)).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('cancelling midway leaves no file', async () => {
  await ledger.addBlock('Sleep', '2026-06-01 23:00', '2026-06-09 01:00');
  const controller = new AbortController();
  const progress = { signal: controller.signal, onProgress: (share) => share > 0.3 && controller.abort() };
  await expect(exportRange('2026-06-01', TODAY, progress)).rejects.toMatchObject(refusal('export.cancelled'));
  expect(await disk.devices.files.list('exports')).toEqual([]);
});

import { readFileSync } from 'node:fs';
import ExcelJS from 'exceljs';
import { zipSync } from 'fflate';
import { IMPORT_LIMITS } from '../../src/domain/import/limits';
import { readImportFiles } from '../../src/services/import/files';
import { sourceAt } from '../support/diskDevices';
import { formatIn } from '../support/format';
import { SAMPLE_BLOCKS, problemsOf, samplePath, sourceOf } from '../support/importing';
import { setUpImports } from '../support/importScene';
import { dumpTables, refusal } from '../support/ledger';

const scene = setUpImports();
const sample = (name) => sourceAt(samplePath(name));
const textOf = (name) => readFileSync(samplePath(name), 'utf8');
const countsOf = (reasons) =>
  Object.fromEntries(Object.entries(reasons).map(([reason, rows]) => [reason, rows.length]));

test.each(
  Object.entries({
    'simple-time-tracker.csv': 'simpleTimeTracker',
    'atimelogger-chinese.csv': 'aTimeLogger',
    'toggl-old.csv': 'toggl',
    'toggl-new.csv': 'toggl',
    'clockify-12-hour.csv': 'clockify',
    'timewarrior-2026-03.data': 'timewarrior',
    'timewarrior-export.json': 'timewarrior',
    'sheet.xlsx': 'sheet',
    'sheet-utf-16.txt': 'sheet',
    'sheet-gbk.csv': 'sheet',
    'sheet-windows-1252.csv': 'sheet',
  }),
)('%s gives the six blocks, and nothing more a second time', async (name, source) => {
  const choices = { answers: { encoding: /gbk|windows-1252/.exec(name)?.[0] } };
  const { blocks, seconds, sheets, reasons } = await scene.bringIn(sample(name), choices);
  const { aside, ...counts } = countsOf(reasons);
  expect(blocks).toEqual(
    SAMPLE_BLOCKS.map((block) => (source === 'aTimeLogger' ? block.replace(/ tag:\w+/g, '') : block)),
  );
  expect(seconds).toBe((12 * 60 + 20) * 60);
  expect(sheets[0].source.name).toBe(source);
  expect(counts).toEqual({ empty: 1, repeated: 1, interrupted: 1, ...(name === 'toggl-old.csv' && { running: 1 }) });
  const again = await scene.bringIn(sample(name), choices);
  expect([again.step.stepId, again.reasons.recorded.length]).toEqual([null, 5]);
});

test('dates that read both ways are asked about, with both readings, and nothing changes meanwhile', async () => {
  const before = dumpTables(scene.ledger.handle, { withJournal: true });
  const { question } = await scene.preview(sample('ambiguous-dates.csv'));
  expect(question.options.map(({ readings }) => readings.map(({ date }) => date))).toEqual([
    ['2026-04-03', '2026-04-05'],
    ['2026-03-04', '2026-05-04'],
  ]);
  await scene.preview(sample('toggl-old.csv'));
  expect(dumpTables(scene.ledger.handle, { withJournal: true })).toEqual(before);
  const { blocks } = await scene.bringIn(sample('ambiguous-dates.csv'), { answers: { order: 'mdy' } });
  expect(blocks).toEqual(['2026-03-04 09:00-10:00 Work', '2026-05-04 09:00-10:00 Work']);
});

test('text that is not Unicode is shown as each encoding reads it', async () => {
  const { question } = await scene.preview(sample('sheet-gbk.csv'));
  expect(question.options.find(({ value }) => value === 'gbk').readings[0].text).toBe('日期,开始,结束,事项,备注,标签');
});

test('durations alone are refused for having no clock times', async () => {
  const { plan } = await scene.preview(sample('durations-only.csv'));
  expect(formatIn().error(plan.sheets[0].problem)).toMatch(/no clock times/);
});

test.each(['items-homebox.csv', 'items-sheet.csv'])('%s gives the bicycle and the tent, once', async (name) => {
  await scene.bringIn(sample(name));
  const { items, reasons } = await scene.bringIn(sample(name));
  expect(items).toMatchObject([
    {
      name: 'Bicycle',
      kind: 'bicycle',
      purchased_on: '2024-03-15',
      price_minor: 69900,
      currency: 'EUR',
      warranty_ends_on: '2026-03-15',
      retired_on: '2026-03-14',
      retire_reason: 'sold',
      resale_minor: 15000,
      note: 'Blue',
    },
    { name: 'Tent', price_minor: null, purchased_on: null, status: 'active' },
  ]);
  expect(reasons.recorded).toHaveLength(2);
});

describe('a file as people save it gives the same blocks', () => {
  const text = textOf('simple-time-tracker.csv').slice(1);
  const [header] = text.split('\n');
  const outsideQuotes = (from, to) =>
    text.replace(/"[^"]*"|[^"]+/g, (part) => (part[0] === '"' ? part : part.replaceAll(from, to)));
  test.each(
    Object.entries({
      'Windows line ends': text.replaceAll('\n', '\r\n'),
      'old Mac line ends': text.replaceAll('\n', '\r'),
      'a title, a separator line and a total': `sep=,\nMy log\nExported,2026-06-01 10:00\n\n${text}Total,,,,,,13:35:0,815\n`,
      semicolons: outsideQuotes(',', ';'),
      'a space after each comma': outsideQuotes(',', ', '),
      'shouting headings': text.replace(header, header.toUpperCase().replaceAll(',', ' ,')),
      'a repeated header': text.replace('Lunch', `\n${header}\nLunch`),
      'quoted times': text.replace(/\d{4}-\S+ [\d:]+/g, '"$&"'),
      'dates with dots': text.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1'),
      'offsets, in another zone': text.replace(
        / (\d\d):(\d\d:\d\d)/g,
        (_, hour, rest) => `T${String(hour - 1).padStart(2, '0')}:${rest}.000Z`,
      ),
      'separate accents and no-break spaces': text.normalize('NFD').replace('Draft, ', 'Draft,\u00a0'),
      'big-endian UTF-16': Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
    }),
  )('%s', async (_, contents) => {
    expect((await scene.bringIn(contents)).blocks).toEqual(SAMPLE_BLOCKS);
  });
});

test('a long file is read across its chunks, with line breaks in its notes', async () => {
  const day = (index) => new Date(Date.UTC(2010, 0, 1 + index)).toISOString().slice(0, 10);
  const rows = Array.from(
    { length: 4000 },
    (_, index) => `${day(index)},9:00,10:00,Work,"第${index}\r\n""行"", ${'é'.repeat(index % 50)}."`,
  );
  const { pieces } = (await scene.preview(['Date,Start,End,Activity,Note', ...rows].join('\r\n'))).plan;
  expect(pieces.map(({ entry }) => entry.note)).toEqual(
    rows.map((_, index) => `第${index}\n"行", ${'é'.repeat(index % 50)}.`),
  );
});

test('an older Simple Time Tracker file keeps the quotes that it did not escape', async () => {
  const comments = ['He said "hi"', '5" nails', '"a", then "b"\nmore', 'plain'];
  const rows = comments.map(
    (comment, hour) => `"Build",2024-03-01 0${hour}:00:00,2024-03-01 0${hour}:30:00,"${comment}","Home, Fun","x"`,
  );
  const { blocks } = await scene.bringIn(
    `activity name,time started,time ended,comment,activity tags,record tags\n${rows.join('\n')}\n`,
  );
  expect(blocks).toEqual(
    comments.map((comment, hour) => `2024-03-01 0${hour}:00-0${hour}:30 Home / Build tag:x “${comment}”`),
  );
});

test('an old aTimeLogger report is asked its year, crosses New Year, and its summary is no entry', async () => {
  const report = `ｱｸﾃｨﾋﾞﾃｨの種類,記録時間,開始,終了,コメント
ネット/SNS,1.0,01月 1日 10:00,01月 1日 11:00,
睡眠,8.0,12月 31日 23:00,01月 1日 07:00,
仕事,1.0,12月 30日 09:00,12月 30日 10:00,
ｱｸﾃｨﾋﾞﾃｨの種類,記録時間,Percent
睡眠,15.0,2.10
仕事,11.6,1.6`;
  expect((await scene.preview(report)).question.topic).toBe('year');
  const { blocks, reasons } = await scene.bringIn(report, { answers: { year: 2017 } });
  expect(blocks).toEqual([
    '2016-12-30 09:00-10:00 仕事',
    '2016-12-31 23:00-07:00 睡眠',
    '2017-01-01 10:00-11:00 ネット/SNS',
  ]);
  expect(reasons).toEqual({ aside: [5, 6, 7] });
});

test('a Timewarrior folder is read together, and its commonest tags become categories', async () => {
  const { blocks, unread, reasons } = await scene.bringIn([
    sourceOf(
      'inc 20260110T080000Z - 20260110T090000Z # "two words" piano\ninc 20260111T080000Z - 20260111T090000Z # # "only"',
    ),
    sourceOf('inc 20260210T080000Z - 20260210T090000Z # piano scales\ninc 20260211T080000Z # piano'),
    sourceOf('{\n  "piano":{"count":3}\n}', 'tags.data'),
    sourceOf('txn:\n  type: interval\n  before: \n  after: {"id":0,"start":"20260110T080000Z"}', 'undo.data'),
  ]);
  expect(blocks).toEqual([
    '2026-01-10 09:00-10:00 piano tag:two words',
    '2026-01-11 09:00-10:00 Imported “only”',
    '2026-02-10 09:00-10:00 piano tag:scales',
  ]);
  expect(reasons).toEqual({ running: [2] });
  expect(unread.map(({ problem }) => problem.code)).toEqual(['import.errors.notALog', 'import.errors.notALog']);
});

test('a workbook can have merged days, rich text, formulas, dates from 1904 and sheets of other things', async () => {
  const book = new ExcelJS.Workbook();
  book.properties.date1904 = true;
  book.addWorksheet('Read me').addRow(['How to fill this in']);
  book.addWorksheet('Old', { state: 'hidden' }).addRows([
    ['Start', 'End'],
    ['2026-01-01 09:00', '2026-01-01 10:00'],
  ]);
  const sheet = book.addWorksheet('Log');
  sheet.addRows([
    ['Day', 'From', 'To', 'Activity', 'Note', 'Cost'],
    [44633, 0.375, 0.5, 'Work', { richText: [{ text: 'Two ' }, { text: 'runs', font: { bold: true } }] }, 0.1 + 0.2],
    [null, { formula: 'C2', result: 0.5 }, 0.75, null, '=1+1'],
  ]);
  Object.entries({ A: 'd mmm yyyy', B: 'h:mm AM/PM', C: 'hh:mm', F: '0.00 "days"' }).forEach(
    ([key, code]) => (sheet.getColumn(key).numFmt = code),
  );
  for (const range of ['A2:A3', 'D2:D3']) sheet.mergeCells(range);
  const { blocks, pieces } = await scene.bringIn(sourceOf(await book.xlsx.writeBuffer()));
  expect(blocks).toEqual(['2026-03-14 09:00-12:00 Work “Two runs”', '2026-03-14 12:00-18:00 Work “=1+1”']);
  expect(pieces[0].entry.money).toMatchObject([{ amountMinor: 30 }]);
});

test.each([
  ['emptyFile', ''],
  ['noRows', 'Date,Start,End,Activity\n'],
  ['noEnds', 'Date,Start,Activity\n2026-03-14,09:00,Work'],
  ['noDates', 'Start,End,Activity\n09:00,10:00,Work'],
  ['openQuote', 'Date,Start,End,Activity\n2026-03-14,9:00,10:00,"Work\n2026-03-14,10:00,11:00,Call'],
  ['brokenJson', textOf('timewarrior-export.json').slice(0, 200)],
  ['brokenWorkbook', readFileSync(samplePath('sheet.xlsx')).subarray(0, 3000)],
  ['unknownKind', readFileSync('tests/support/pictures/blue.png')],
  ['unknownKind', zipSync({ 'log.csv': new Uint8Array(9) })],
  ['unknownKind', '<!doctype html><table></table>'],
])('a file with nothing to import says why: %s', async (reason, contents) => {
  expect(problemsOf((await scene.preview(sourceOf(contents))).plan)).toEqual([`import.errors.${reason}`]);
});

test('a backup is known as one', async () => {
  const backup = sourceAt('tests/fixtures/version-1/backup.zip');
  await expect(readImportFiles([backup])).rejects.toMatchObject(refusal('import.errors.isBackup'));
});

test('too large a file is refused unread, and too many rows before they are planned', async () => {
  const read = jest.fn(async (_, length) => new Uint8Array(length));
  await expect(readImportFiles([{ size: IMPORT_LIMITS.bytes + 1, read }])).rejects.toMatchObject(
    refusal('import.errors.tooLarge'),
  );
  expect(read.mock.calls).toEqual([[0, 4]]);
  await expect(readImportFiles([sourceOf('a,b\n'.repeat(IMPORT_LIMITS.rows + 1000))])).rejects.toMatchObject(
    refusal('import.errors.tooManyRows'),
  );
});

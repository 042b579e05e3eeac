import { strFromU8, unzipSync } from 'fflate';
import { dayAfter, likeliestTime, resolvePick } from '../../src/domain/picks';
import { refusalOf } from '../../src/domain/refusal';
import { parseClockTimes } from '../../src/domain/typedTimes';
import { timeAt } from '../../src/domain/zones';
import { periodTitle } from '../../src/i18n/periodTitle';
import { planLedgerExport } from '../../src/services/export/excel';
import { planDiaryExport } from '../../src/services/export/word';
import { formatIn } from '../support/format';
import { TODAY, ZONE, at, createLedger } from '../support/ledger';
import { createMemoryDisk } from '../support/memoryExporter';

const twelve = (language, region) => formatIn(language, ZONE, { clockHours: 12, region });
const plain = (text) => text.replaceAll('\u00a0', ' ');

test.each([
  ['09:00', '10:15', '9:00–10:15 am', '上午9:00–10:15'],
  ['11:30', '12:00', '11:30 am–12:00 pm', '上午11:30–中午12:00'],
  ['00:00', '00:30', '12:00–12:30 am', '凌晨12:00–12:30'],
  ['22:00', '2026-06-11 00:00', '10:00 pm–12:00 am', '晚上10:00–凌晨12:00'],
  ['01:00', '2026-06-11 00:00', '1:00 am–12:00 am', '凌晨1:00–凌晨12:00'],
  ['11:00', '2026-06-11 07:00', '11:00 am–7:00 am', '上午11:00–上午7:00'],
  ['17:05:10', '17:05:50', '5:05:10–5:05:50 pm', '下午5:05:10–5:05:50'],
  ['17:05', null, '5:05 pm–now', '下午5:05–现在'],
])('%s to %s reads %s', (start, end, english, chinese) => {
  const span = { startSec: at(start), endSec: end && at(end) };
  expect(['en', 'zh-CN'].map((language) => plain(twelve(language).span(span)))).toEqual([english, chinese]);
});

test.each(['en', 'zh-CN'])('in %s every minute, as shown, is read back as itself alone', (language) => {
  const times = Array.from({ length: 1440 }, (_, minute) => timeAt(minute * 60, 'UTC'));
  const { clockTime } = twelve(language);
  expect(times.flatMap((time) => parseClockTimes(clockTime(time), 12))).toEqual(times);
});

test.each([
  ['5', '23:00', dayAfter(at('13:00')), '17:00'],
  ['9', '23:00', dayAfter(at('08:00')), '09:00'],
  ['7', '23:30', dayAfter(at('23:00')), '07:00'],
  ['1230', '09:00', { minSec: at('09:00'), maxSec: at('14:00') }, '12:30'],
  ['8', '19:00', { minSec: at('00:00'), maxSec: at('23:00') }, '20:00'],
  ['11', '00:10', undefined, '23:00'],
  ['05:00', '17:00', undefined, '05:00'],
  ['17', '05:00', undefined, '17:00'],
])('on the 12-hour clock, “%s” typed over %s means what fits', (typed, time, range, meant) => {
  const times = parseClockTimes(typed, 12);
  expect(likeliestTime({ times, shown: { date: TODAY, time }, zone: ZONE, range })).toBe(meant);
});

test('refusals name times on the chosen clock', () => {
  const refuse = (time) =>
    plain(twelve('en').error(refusalOf(() => resolvePick({ date: '2026-03-29', time, zone: ZONE }))));
  expect(refuse('02:30')).toMatch(/^2:30 am did not exist/);
});

test.each([
  [
    'US',
    ['Jan 6', 'Jan 6, 2027', 'Wed, Jan 6', 'Wednesday, January 6, 2027', 'January 2027'],
    'Wed, Jan 6, 2027',
    'Jan 6, 2027, 5:05 pm',
  ],
  [
    'DE',
    ['6 Jan', '6 Jan 2027', 'Wed 6 Jan', 'Wednesday 6 January 2027', 'January 2027'],
    'Wed 6 Jan 2027',
    '6 Jan 2027 5:05 pm',
  ],
])('dates follow the region %s, and Chinese keeps its own order', (region, dates, title, instant) => {
  const day = '2027-01-06';
  const inStyles = (format) => ['short', 'medium', 'weekday', 'long', 'month'].map((style) => format.date(day, style));
  const format = twelve('en', region);
  expect(inStyles(format)).toEqual(dates);
  expect(periodTitle(format, { level: 'day', first: day, last: day })).toBe(title);
  expect(plain(format.dateTime(at(`${day} 17:05`)))).toBe(instant);
  expect(inStyles(twelve('zh-CN', region))).toEqual(inStyles(formatIn('zh-CN')));
});

test('both exports take the chosen clock', async () => {
  const disk = createMemoryDisk();
  const ledger = await createLedger({ devices: disk.devices });
  await ledger.addBlock('Work', '09:00', '17:30');
  async function exported(plan, part) {
    const { write } = await plan(ledger.env, { first: TODAY, last: TODAY }, twelve('en'));
    return plain(strFromU8(unzipSync(disk.contents.get(await write()))[part]));
  }
  expect(await exported(planDiaryExport, 'word/document.xml')).toContain('From 9:00 am to 5:30 pm');
  expect(await exported(planLedgerExport, 'xl/styles.xml')).toContain('h:mm\\ AM/PM');
});

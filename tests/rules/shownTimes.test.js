import fc from 'fast-check';
import { DAY_SEC } from '../../src/domain/dates';
import { periodAround } from '../../src/domain/periods';
import { sumOf } from '../../src/domain/spans';
import { createFormat } from '../../src/i18n/format';
import { saveCategory } from '../../src/services/categories';
import { loadDiary } from '../../src/services/diary';
import { loadReview } from '../../src/services/review';
import { openDraft } from '../support/blockDraft';
import { formatIn } from '../support/format';
import { TODAY, ZONE, at, createLedger } from '../support/ledger';

const format = formatIn();
const spanOf = (start, end) => ({ startSec: at(start), endSec: end && at(end) });

/** The seconds that a text such as `2 h 1 min` says. */
const secondsSaid = (text) =>
  sumOf([...text.matchAll(/(\d+)\s(h|min|s)/g)], ([, count, unit]) => count * { h: 3600, min: 60, s: 1 }[unit]);

test.each([
  ['07:43:10', '07:55:50', '07:43–07:55', '12 min'],
  ['14:00:50', '15:00:05', '14:00–15:00', '1 h'],
  ['11:00:05', '11:00:25', '11:00:05–11:00:25', '20 s'],
  ['11:00:50', '11:01:10', '11:00:50–11:01:10', '20 s'],
  ['2026-06-09 00:00', '00:00', '00:00–24:00', '24 h'],
  ['2026-06-09 11:00', '11:00', '9 Jun 11:00 – 10 Jun 11:00', '24 h'],
  ['2026-06-07 18:00', '08:00', '7 Jun 18:00 – 10 Jun 08:00', '62 h'],
  ['2025-12-30 18:00', '2026-01-01 08:00', '30 Dec 2025 18:00 – 1 Jan 08:00', '38 h'],
  ['2025-10-25 23:00', '2025-10-26 07:00', '23:00–07:00', '9 h'],
  ['17:54:50', null, '17:54–now', '6 min'],
  ['19:00', null, '19:00–now', '0 min'],
])('from %s to %s reads %s · %s', (start, end, times, length) => {
  const span = spanOf(start, end);
  expect([format.span(span), format.length(span, at('18:00'))]).toEqual([times, length]);
});

test.each([
  [7230, DAY_SEC - 7230, ['2 h 1 min', '21 h 59 min']],
  [DAY_SEC - 7230, 7230, ['21 h 59 min', '2 h 1 min']],
  [20, DAY_SEC - 20, ['20 s', '23 h 59 min 40 s']],
  [0, DAY_SEC, ['0 min', '24 h']],
])('%i s recorded and %i s unrecorded read %j', (recordedSec, unrecordedSec, expected) => {
  expect(format.shares(recordedSec, unrecordedSec)).toEqual(expected);
});

test('recorded plus unrecorded, as shown, is the day, and neither is off by more than half a minute', () => {
  const property = fc.property(
    fc.constantFrom(23, 23.5, 24, 25),
    fc.nat(23 * 3600),
    fc.boolean(),
    (hours, sec, flip) => {
      const parts = flip ? [sec, hours * 3600 - sec] : [hours * 3600 - sec, sec];
      const shown = format.shares(...parts).map(secondsSaid);
      expect(shown[0] + shown[1]).toBe(hours * 3600);
      expect(Math.abs(shown[0] - parts[0])).toBeLessThanOrEqual(30);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('the lengths of a day’s rows, as shown, add up to the day', () => {
  const lengths = fc.array(fc.integer({ min: 60, max: 4000 }), { maxLength: 20 });
  const property = fc.property(lengths, (seconds) => {
    const edges = seconds.reduce((all, sec) => [...all, all.at(-1) + sec], [at('2026-06-09 00:00')]);
    const rows = edges.map((startSec, index) => ({ startSec, endSec: edges[index + 1] ?? at('00:00') }));
    expect(sumOf(rows, (row) => secondsSaid(format.length(row)))).toBe(DAY_SEC);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [-0.004, 2, '0'],
  [-0, 2, '0'],
  [-0.4, 0, '0'],
  [-0.006, 2, '-0.01'],
])('%d to %i decimals reads %s', (value, decimals, expected) => {
  expect(format.number(value, decimals)).toBe(expected);
});

test.each(['ar-EG', 'fa-IR', 'bn-BD'])('a device set to %s shows one kind of digits', (tag) => {
  const setting = { language: 'en', zone: ZONE, today: TODAY };
  const local = createFormat({ ...setting, locale: { tag, decimalMark: '٫' } });
  expect(local.duration(4500)).toBe('1 h 15 min');
  expect((local.number(12.5) + local.money(1250, 'EUR')).match(/\p{Nd}/gu).join('')).toBe('1251250');
});

test('an overlap with a block on another day gives its date', async () => {
  const ledger = await createLedger();
  await ledger.addBlock('Lunch', '2026-06-08 12:00', '2026-06-08 13:00');
  const { save } = await openDraft(ledger, await ledger.addBlock('Work', '12:00', '13:00'));
  const error = await save(spanOf('2026-06-08 12:00', '2026-06-08 13:00')).catch((thrown) => thrown);
  expect(format.error(error)).toMatch(/Lunch.*8 Jun, 12:00–13:00/);
});

test('two categories of one name are told apart by their parents, in the Diary, the peaks and History', async () => {
  const ledger = await createLedger();
  const { env, category } = ledger;
  const steps = [];
  for (const [parent, start, end, emotion] of [
    ['Work', '09:00', '10:00', -2],
    ['Family', '11:00:05', '11:00:25', 2],
  ]) {
    const { id } = await saveCategory(env, { name: 'Calls', parentId: category[parent] });
    steps.push(await (await openDraft(ledger, await ledger.addBlock(id, start, end))).save({ emotion }));
  }
  const titles = ['Work / Calls', 'Family / Calls'];
  expect((await loadDiary(env, TODAY, format)).paragraphs.map(({ lead }) => lead)).toEqual([
    'From 09:00 to 10:00, Work / Calls.',
    'From 11:00:05 to 11:00:25, Family / Calls.',
  ]);
  const { emotion } = await loadReview(env, periodAround(TODAY, 'day'));
  expect([...emotion.valleys, ...emotion.peaks].map((point) => point.category)).toEqual(titles);
  expect(steps.map(({ about }) => about.name)).toEqual(titles);
});

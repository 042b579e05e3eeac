import { updateRecord } from '../../src/db/rows';
import { diaryText } from '../../src/domain/diary';
import { loadDiary, saveAddendum, saveDiaryText } from '../../src/services/diary';
import { formatIn } from '../support/format';
import { TODAY, createLedger } from '../support/ledger';

const pageOf = ({ env, time }, date = TODAY, language) => loadDiary(env, date, formatIn(language, time.zone));
const proseOf = async (...args) => (await pageOf(...args)).paragraphs.map(({ lead, rest }) => lead + rest);

test('a run of one category is one paragraph, with its notes, people, places, items and money', async () => {
  const ledger = await createLedger();
  const [sam, kim, lee] = await Promise.all(['Sam', 'Kim', 'Lee'].map((name) => ledger.addNamed('person', name)));
  const office = await ledger.addNamed('place', 'Acme Inc.');
  const bike = await ledger.addNamed('item', 'Bike');
  await ledger.addBlock('Work', '09:00', '10:00', {
    note: 'Wrote {{name}} $t(appName)',
    links: [sam, office, await ledger.addNamed('tag', 'deep')],
    entries: [
      { amountMinor: 1250, label: 'Coffee' },
      { amountMinor: 9000, direction: 'income' },
    ],
  });
  await ledger.addBlock('Work', '10:00', '11:30', {
    note: 'Done!',
    links: [sam, kim, lee, bike],
    entries: [{ amountMinor: 1000, currency: 'JPY', itemId: bike.refId }],
  });
  await ledger.addBlock('Work', '12:00', '13:00');
  await ledger.addBlock('Reading', '13:00', null);

  expect(await proseOf(ledger)).toEqual([
    'From 09:00 to 11:30, Work. Wrote {{name}} $t(appName). Done! I was with Kim, Lee and Sam. I was at Acme Inc. ' +
      'I used Bike. I spent €12.50 (Coffee) and JP¥1,000 (upkeep of Bike). I received €90.00.',
    'From 12:00 to 13:00, Work.',
    'From 13:00 to now, Reading.',
  ]);
  expect((await pageOf(ledger)).links.map((link) => link.name)).toEqual(['Kim', 'Lee', 'Sam', 'Acme Inc.', 'Bike']);
  expect((await proseOf(ledger, TODAY, 'zh-CN'))[0]).toMatch(
    /^从 09:00 到 11:30，Work。.*与Kim、Lee和Sam在一起。.*收入 €90.00。$/,
  );
  expect(await proseOf(ledger, '2026-06-11')).toEqual([]);
});

test('a block across midnight is on both days, and each of its entries on one', async () => {
  const ledger = await createLedger();
  const entries = ['2026-06-01', '2026-06-08', '2026-06-09'].map((date, index) => ({ date, amountMinor: index + 1 }));
  await ledger.addBlock('Friends', '2026-06-08 23:00', '2026-06-09 01:00', { entries });
  await ledger.addBlock('Sleep', '2026-06-09 22:00', null);
  expect(await proseOf(ledger, '2026-06-08')).toEqual([
    'From 23:00 to 24:00, Friends. It went on until 01:00 on 9 Jun. I spent €0.01 (dated 1 Jun 2026) and €0.02.',
  ]);
  expect(await proseOf(ledger, '2026-06-09')).toEqual([
    'From 00:00 to 01:00, Friends. It began at 23:00 on 8 Jun. I spent €0.03.',
    'From 22:00 to 24:00, Sleep. It is still going on.',
  ]);
});

test('a run over a clock change says so', async () => {
  const ledger = await createLedger();
  await ledger.addBlock('Sleep', '2025-10-26 00:00', '2025-10-26 07:00');
  expect(await proseOf(ledger, '2025-10-26')).toEqual(['From 00:00 to 07:00, Sleep. The clocks changed in between.']);
});

test('the stored page follows a rename and a change of zone, and the addendum is never touched', async () => {
  const ledger = await createLedger();
  const { env, handle } = ledger;
  expect(await pageOf(ledger)).toMatchObject({ isStored: true, addendum: '' });
  await ledger.addBlock('Work', '09:00', '10:00');
  await saveAddendum(env, TODAY, 'Mine, so far ');
  await saveDiaryText(env, TODAY, formatIn());
  expect(await pageOf(ledger)).toMatchObject({ isStored: true });

  await env.db.write((sql) => updateRecord(sql, 'categories', ledger.category.Work, { name: 'Job' }));
  ledger.time.zone = 'Europe/London';
  const page = await pageOf(ledger);
  expect([page.isStored, diaryText(page)]).toEqual([false, 'From 08:00 to 09:00, Job.']);
  await saveDiaryText(env, TODAY, formatIn('en', ledger.time.zone));
  expect(
    handle.raw
      .prepare('SELECT generated_text, addendum FROM generated_pages JOIN diary_pages USING (date)')
      .raw()
      .all(),
  ).toEqual([['From 08:00 to 09:00, Job.', 'Mine, so far ']]);
});

test('on this day lists earlier years with blocks, and 29 February falls back to the 28th', async () => {
  const ledger = await createLedger({ now: '2028-02-29 18:00' });
  for (const date of ['2023-03-01', '2024-02-29', '2025-02-28'])
    await ledger.addBlock('Work', `${date} 09:00`, `${date} 10:00`);
  await ledger.addBlock('Sleep', '2026-02-27 23:00', '2026-02-28 00:00');
  await ledger.addBlock('Sleep', '2027-02-27 23:00', '2027-02-28 07:00');
  await ledger.addBlock('Work', '2028-02-29 09:00', null);
  expect((await pageOf(ledger, '2028-02-29')).onThisDay).toEqual([
    { date: '2027-02-28', years: 1 },
    { date: '2025-02-28', years: 3 },
    { date: '2024-02-29', years: 4 },
  ]);
  expect((await pageOf(ledger, '2030-06-01')).onThisDay).toEqual([]);
  expect((await pageOf(ledger, '2020-02-29')).onThisDay).toEqual([]);
});

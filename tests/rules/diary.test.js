import { updateRecord } from '../../src/db/rows';
import { diaryText, paragraphText } from '../../src/domain/diary';
import { loadDiary, saveAddendum, saveDiaryText } from '../../src/services/diary';
import { formatIn } from '../support/format';
import { TODAY, createLedger } from '../support/ledger';

const pageOf = ({ env, time }, date = TODAY, language) => loadDiary(env, date, formatIn(language, time.zone));
const proseOf = async (...args) => (await pageOf(...args)).paragraphs.map(paragraphText);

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
    'From 09:00 to 11:30, Work.\nWrote {{name}} $t(appName)\nDone!\n' +
      'I was with Kim, Lee and Sam at Acme Inc., and used my Bike. ' +
      'I spent €12.50 (Coffee) and JP¥1,000 (upkeep of Bike), and received €90.00.',
    'From 12:00 to 13:00, Work.',
    'From 13:00 to now, Reading.',
  ]);
  expect((await pageOf(ledger)).links.map((link) => link.name)).toEqual(['Kim', 'Lee', 'Sam', 'Acme Inc.', 'Bike']);
  expect((await proseOf(ledger, TODAY, 'zh-CN'))[0]).toMatch(
    /^从 09:00 到 11:30，Work。.*我跟Kim、Lee和Sam在Acme Inc.，用了Bike。花了.*，收入 €90.00。$/s,
  );
  expect(await proseOf(ledger, '2026-06-11')).toEqual([]);
});

test('a paragraph has one sentence on its scene, which leaves out what goes on from the one before', async () => {
  const ledger = await createLedger();
  const [sam, mia] = [await ledger.addNamed('person', 'Sam'), await ledger.addNamed('person', 'Mia')];
  const home = await ledger.addNamed('place', 'Home');
  const [pot, drill] = [await ledger.addNamed('item', 'Moka pot'), await ledger.addNamed('item', 'Dad’s drill')];
  for (const [category, start, end, links, emotion = null] of [
    ['Breakfast', '07:00', '08:00', [home, pot], 1],
    ['Work', '08:00', '09:00', [home, pot], 1],
    ['Reading', '09:00', '10:00', [home], 1],
    ['Lunch', '10:00', '11:00', [home, sam]],
    ['Rest', '11:00', '12:00', [home, sam, mia], -1],
    ['Rest', '12:00', '13:00', [home], 2],
    ['Work', '13:00', '14:00', [home, sam, mia, drill]],
    ['Reading', '15:00', '16:00', [home, sam, mia], 0],
  ]) {
    await ledger.addBlock(category, start, end, { links, emotion });
  }
  const scenes = async (language) => (await pageOf(ledger, TODAY, language)).paragraphs.map(({ rest }) => rest.trim());
  expect(await scenes('en')).toEqual([
    'I was at Home, used my Moka pot, and felt good.',
    'I still felt good.',
    '',
    'I was with Sam.',
    'I was with Mia and Sam, and felt low, then great.',
    'I used Dad’s drill.',
    'I was with Mia and Sam at Home again, and felt all right.',
  ]);
  expect(await scenes('zh-CN')).toEqual([
    '我在Home，用了Moka pot，心情不错。',
    '我心情依然不错。',
    '',
    '我跟Sam在一起。',
    '我跟Mia和Sam在一起，心情有些低落，后来很好。',
    '我用了Dad’s drill。',
    '我又跟Mia和Sam在Home，心情平静。',
  ]);
});

test('a place is told when it changes, and a category’s things once', async () => {
  const ledger = await createLedger();
  const [home, park] = [await ledger.addNamed('place', 'Home'), await ledger.addNamed('place', 'Park')];
  const desk = await ledger.addNamed('item', 'Desk');
  const day = [['Work', home, desk], ['Rest'], ['Work', home, desk], ['Exercise', park], ['Reading', home, desk]];
  for (const [index, [category, ...links]] of day.entries()) {
    await ledger.addBlock(category, `1${index}:00`, `1${index + 1}:00`, { links });
  }
  const atDesk = ' I was at Home and used my Desk.';
  expect((await pageOf(ledger)).paragraphs.map(({ rest }) => rest)).toEqual([
    atDesk,
    '',
    '',
    ' I was at Park.',
    atDesk,
  ]);
});

test.each(['See https://example.org/plan', '- milk\n- eggs', '买菜'])('the note %j gets no full stop', async (note) => {
  const ledger = await createLedger();
  await ledger.addBlock('Work', '09:00', '10:00', { note });
  expect(await proseOf(ledger)).toEqual([`From 09:00 to 10:00, Work.\n${note}`]);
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
  expect((await pageOf(ledger, '2028-02-29')).onThisDay).toMatchObject([
    { date: '2027-02-28', years: 1 },
    { date: '2025-02-28', years: 3 },
    { date: '2024-02-29', years: 4 },
  ]);
  expect((await pageOf(ledger, '2030-06-01')).onThisDay).toEqual([]);
  expect((await pageOf(ledger, '2020-02-29')).onThisDay).toEqual([]);
});

test('28 February also lists 29ths, unless its own year has one', async () => {
  const ledger = await createLedger({ now: '2028-03-01 18:00' });
  for (const date of ['2024-02-28', '2024-02-29']) await ledger.addBlock('Work', `${date} 09:00`, `${date} 10:00`);
  const listed = async (date) => (await pageOf(ledger, date)).onThisDay.map((day) => day.date);
  expect(await listed('2027-02-28')).toEqual(['2024-02-29', '2024-02-28']);
  expect(await listed('2028-02-28')).toEqual(['2024-02-28']);
});

test('an earlier year shows its first photo and its addendum, or its longest note, or what filled it', async () => {
  const ledger = await createLedger();
  const add = (year, category, from, to, fields) =>
    ledger.addBlock(category, `${year}-06-10 ${from}`, `${year}-06-10 ${to}`, fields);
  await add(2025, 'Work', '09:00', '10:00', { note: 'A long day at the desk' });
  await saveAddendum(ledger.env, '2025-06-10', '\nMia walked!\nThree steps.');
  await add(2024, 'Work', '09:00', '10:00', { note: 'Mail' });
  await add(2024, 'Lunch', '12:00', '13:00', { note: 'By the lake', photos: [{ path: 'a.jpg' }, { path: 'b.jpg' }] });
  await saveAddendum(ledger.env, '2024-06-10', ' ');
  await ledger.addBlock('Sleep', '2023-06-09 23:00', '2023-06-10 08:00');
  await add(2023, 'Lunch', '08:00', '09:00');
  await add(2023, 'Work', '09:00', '14:00');
  await add(2023, 'Reading', '14:00', '16:00');
  expect((await pageOf(ledger)).onThisDay).toMatchObject([
    { line: 'Mia walked! Three steps.', photo: null },
    { line: 'By the lake', photo: { path: 'a.jpg' } },
    { line: 'Mostly Work, Reading and Lunch', photo: null },
  ]);
});

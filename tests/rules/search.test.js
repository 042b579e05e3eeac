import { readFileSync } from 'node:fs';
import { HOUR_SEC } from '../../src/domain/dates';
import { excerptOf } from '../../src/domain/excerpts';
import { narrowWritings } from '../../src/domain/narrowing';
import { searchWords } from '../../src/domain/search';
import { excerptBlock } from '../../src/i18n/blockSummary';
import { loadBlockPage, loadListTotals } from '../../src/services/blockList';
import { saveCategory } from '../../src/services/categories';
import { saveAddendum } from '../../src/services/diary';
import { saveNamed, saveTagPath } from '../../src/services/directory';
import { openEnvironment } from '../../src/services/environment';
import { undoSteps } from '../../src/services/history';
import { loadWritings } from '../../src/services/writings';
import { formatIn } from '../support/format';
import { TODAY, createLedger, refusal } from '../support/ledger';
import { addReferences } from '../support/ledgerDetails';
import { openSqliteHandle } from '../support/sqliteHandle';

let ledger, env;
beforeEach(async () => {
  ledger = await createLedger();
  env = ledger.env;
});

const tag = async (path) => ({ kind: 'tag', refId: (await saveTagPath(env, path)).id });
const blocksHolding = async (text) => (await loadBlockPage(env, { text })).blocks;
const search = async (text) => ({
  names: (await loadWritings(env, text)).map(({ name }) => name),
  blocks: await blocksHolding(text),
});
const marked = (pieces) => pieces.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

test.each([
  ['cafe', 'CAFÉ', 'Cake'],
  ['lodz', 'Łódź', 'Lode'],
  ['ŁÓDŹ', 'Lodz', 'Lode'],
  ['smorrebrod', 'smørrebrød', 'smorre'],
  ['aeble', 'Æble', 'able'],
  ['da nang', 'Đà Nẵng', 'Danau'],
  ['strasse', 'Straße', 'Strase'],
  ['istanbul', 'İSTANBUL', 'stanbul'],
  ['محمد', 'مُحَمَّد', 'محمود'],
  ['احمد', 'أَحْمَد', 'حامد'],
  ['שלום', 'שָׁלוֹם', 'שלם'],
  ['かき', 'かき', 'かぎ'],
  ['कल', 'कल', 'काल'],
  ['huo', 'Huo', '火'],
  ['❤', '❤️', '💔'],
  ['12,50', '12,50', '12 50'],
  ['火', '火锅', '水'],
  ['50%', '50%', '500'],
  ['a_b', 'a_b', 'axb'],
  ['"it\'s"', '"It’s"', 'its'],
  [' table  cafe', 'CAFÉ table', 'Café chair'],
])('%s finds %s and not %s, as a name and in a note', async (typed, found, other) => {
  for (const name of [found, other]) await ledger.addNamed('item', name);
  const block = await ledger.addBlock('Sleep', '09:00', '10:00', { note: `At ${found}.` });
  await ledger.addBlock('Sleep', '10:00', '11:00', { note: other });
  expect(await search(typed)).toEqual({ names: [found], blocks: [block] });
});

test('a parent tag or category brings its descendants, and a block is listed once', async () => {
  const tagged = await ledger.addBlock('Rest', '09:00', '10:00', { links: [await tag('work/clients')] });
  const { id: calls } = await saveCategory(env, { name: 'Calls', parentId: ledger.category.Work });
  const call = await ledger.addBlock(calls, '10:00', '11:00');
  const all = await ledger.addBlock('Work', '11:00', '12:00', { note: 'Work', links: tagged.links });
  await ledger.addBlock('Rest', '12:00', '13:00');
  expect(await search('work')).toEqual({ names: ['work', 'work/clients'], blocks: [all, call, tagged] });
  expect((await search('#Work / Clients')).blocks).toEqual([all, tagged]);
  expect(await search('/')).toEqual({ names: [], blocks: [] });
});

test('an exact name comes first, and one found by its note last and without its blocks', async () => {
  await ledger.addBlock('Rest', '09:00', '10:00', {
    links: [await ledger.addNamed('person', 'Ada', { note: 'Sister of SÁM' })],
  });
  await ledger.addNamed('place', 'Balsam Inn');
  const block = await ledger.addBlock('Rest', '10:00', '11:00', { links: [await ledger.addNamed('person', 'Sam')] });
  expect(await search('sam')).toEqual({ names: ['Sam', 'Balsam Inn', 'Ada'], blocks: [block] });
});

test('each word may be in another field of the block', async () => {
  const { everything, sam } = await addReferences(ledger);
  const full = await ledger.addBlock('Dinner', '2024-03-15 19:00', '2024-03-15 20:00', everything({ note: 'Soup' }));
  await ledger.addBlock('Dinner', '2025-04-15 19:00', '2025-04-15 20:00');
  await ledger.addBlock('Lunch', '12:00', '13:00', { links: [sam] });
  const others = ['Sam', 'office', 'bike', '#work', 'soup', 'repair', 'report', 'distance'];
  for (const other of [...others, others.join(', ')]) expect(await blocksHolding(`dinner ${other}`)).toEqual([full]);
  expect(await blocksHolding('dinner Sam zeppelin')).toEqual([]);
});

test('a word that names dates finds the blocks that start in them, and still finds itself', async () => {
  const ides = await ledger.addBlock('Dinner', '2024-03-15 19:00', '2024-03-15 20:00');
  const eve = await ledger.addBlock('Dinner', '2024-12-31 23:30', '2025-01-01 00:30');
  const later = await ledger.addBlock('Dinner', '2025-03-01 00:00', '2025-03-01 01:00', { note: 'Room 2019' });
  const found = {
    2024: [eve, ides],
    2025: [later],
    2019: [later],
    march: [later, ides],
    'March 2024': [ides],
    '2024-03': [ides],
    '2024-3-15': [ides],
    '2024年12月': [eve],
    '3月1日': [later],
    mar: [],
    '2024-02-31': [],
    9999: [],
  };
  for (const [typed, blocks] of Object.entries(found))
    expect([typed, await blocksHolding(`dinner ${typed}`)]).toEqual([typed, blocks]);
});

test('a block found by a label counts that entry alone, and one found otherwise counts them all', async () => {
  const entries = [
    { amountMinor: 3000, label: 'Groceries' },
    { amountMinor: 400, label: 'Coffee' },
  ];
  await ledger.addBlock('Chores', '09:00', '10:00', { entries });
  const spent = async (text) => (await loadListTotals(env, { text })).money.map(({ amountMinor }) => amountMinor);
  expect(await spent('groceries')).toEqual([3000]);
  expect(await spent('chores groceries')).toEqual([3000]);
  expect(await spent('chores')).toEqual([3400]);
  const page = await loadBlockPage(env, { text: 'grocer' });
  expect(marked(excerptBlock(page.blocks[0], page, formatIn()).details)).toBe('−€30.00 [Grocer]ies');
});

test('under a period a block counts its part inside, and an entry on its own date', async () => {
  const entries = [{ amountMinor: 3000, date: '2026-06-09' }];
  await ledger.addBlock('Sleep', '2026-06-09 23:00', '07:00', { entries });
  const day = { first: TODAY, last: TODAY };
  expect(await loadListTotals(env, day)).toMatchObject({ count: 1, endedSec: 7 * HOUR_SEC, money: [] });
  expect(await loadListTotals(env, { ...day, hasMoney: true })).toMatchObject({ count: 0 });
});

test('totals over years count a block once, however they are added up', async () => {
  await ledger.addBlock('Rest', '2022-01-01 00:00', '2024-01-01 00:00');
  await ledger.addBlock('Work', '2024-01-01 00:00', '2024-01-02 00:00');
  const live = await ledger.addBlock('Rest', '2025-01-01 00:00', null);
  const totals = (days) => ({ count: 3, endedSec: days * 24 * HOUR_SEC, liveStartSec: live.startSec });
  expect(await loadListTotals(env, {})).toMatchObject(totals(731));
  expect(await loadListTotals(env, { first: '2023-01-01', last: '2025-12-31' })).toMatchObject(totals(366));
});

test('all else that the keeper wrote is found, with its date as a word and as a filter', async () => {
  const { refId: itemId } = await ledger.addNamed('item', 'Bike', {
    status: 'retired',
    retiredOn: TODAY,
    note: 'Łódź',
  });
  const limit = { kind: 'time', scopeType: 'all', period: 'week', limitValue: 1 };
  const upkeep = { itemId, amountMinor: 1, currency: 'EUR', direction: 'expense' };
  await saveAddendum(env, '2024-05-01', 'Rain in Łódź');
  await ledger.addRow('todos', { title: 'Book Łódź' });
  await ledger.addRow('reflections', {
    templateName: 'KISS',
    date: TODAY,
    promptsJson: '[]',
    answersJson: '["","Łódź"]',
  });
  await ledger.addRow('money_entries', { ...upkeep, label: 'Tyre, Łódź', date: '2025-01-01' });
  await ledger.addRow('upkeep_plans', { itemId, label: 'Łódź check', everyMonths: 1, doneOn: TODAY, doneSec: 0 });
  await ledger.addRow('budgets', { ...limit, name: 'Łódź trip' });
  await ledger.addRow('templates', { name: 'Trips', promptsJson: '["Back to Łódź?"]' });
  await ledger.addRow('reflections', { templateName: 'KISS', date: TODAY, promptsJson: '[]', answersJson: '[""]' });
  const kindsOf = (writings) => writings.map(({ kind }) => kind);
  const found = await loadWritings(env, 'lodz');
  expect(kindsOf(found)).toEqual([
    'todo',
    'upkeep',
    'plan',
    'budget',
    'retiredItem',
    'addendum',
    'reflection',
    'template',
  ]);
  expect(kindsOf(await loadWritings(env, 'lodz may 2024'))).toEqual(['addendum']);
  const narrower = { key: 'dates', filter: { first: '2025-01-01', last: null } };
  expect(kindsOf(narrowWritings(found, [narrower]))).toEqual(['upkeep', 'reflection']);
  expect(narrowWritings(found, [{ key: 'photos', filter: { hasPhotos: true } }])).toEqual([]);
});

test('search follows a rename and its Undo', async () => {
  const { id } = await saveNamed(env, 'person', { name: 'Sam', note: '' });
  expect((await search('sam')).names).toEqual(['Sam']);
  const { stepId } = await saveNamed(env, 'person', { id, name: 'Mia', note: '' });
  expect((await search('sam')).names).toEqual([]);
  await undoSteps(env, stepId);
  expect((await search('sam')).names).toEqual(['Sam']);
});

test('what version 1 stored is folded anew, page after page', async () => {
  const handle = openSqliteHandle(readFileSync('tests/fixtures/version-1/ledger.db'));
  handle.raw.exec(`INSERT INTO places VALUES ('a', 'Łódź', 'łódź', 'łodz', '');
    WITH RECURSIVE n (sec) AS (SELECT 1 UNION ALL SELECT sec + 1 FROM n WHERE sec < 4100)
    INSERT INTO blocks SELECT sec, sec + 1, sec || '', (SELECT min(id) FROM categories), NULL, NULL, 'UTC', 0, 0,
      'مُحَمَّد', 'مُحَمَّد' FROM n`);
  const upgraded = await openEnvironment(handle, { clock: env.clock });
  expect(handle.raw.prepare("SELECT search_key FROM places WHERE id = 'a'").pluck().get()).toBe('lodz');
  expect(await loadListTotals(upgraded, { text: 'محمد' })).toMatchObject({ count: 4100 });
});

test('many words are looked for, and a pasted page is refused', async () => {
  const note = [...'abcdefghijklmnopqrstuvwxyz0123456789'].join(' ');
  const block = await ledger.addBlock('Rest', '09:00', '10:00', { note });
  expect(await blocksHolding(note)).toEqual([block]);
  await expect(blocksHolding('word '.repeat(1000))).rejects.toMatchObject(refusal('errors.tooLong'));
});

test.each([
  ['Off to Łódź', 'lodz', 'Off to [Łódź]'],
  ['Große Straße', 'strasse gross', '[Groß]e [Straße]'],
  ['Cafe\u0301 👩‍👩‍👧\nlater', 'cafe', '[Cafe\u0301] 👩‍👩‍👧 later'],
  ['مع مُحَمَّد', 'محمد', 'مع [مُحَمَّد]'],
  ['We walked for a long time along the river to the old mill', 'mill', '…to the old [mill]'],
  [`${'水'.repeat(30)}火锅`, '火', `…${'水'.repeat(16)}[火]锅`],
])('in “%s”, %s is marked in its context', (text, typed, shown) => {
  expect(marked(excerptOf(text, searchWords(typed)))).toBe(shown);
});

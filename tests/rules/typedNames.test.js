import { matchOptions, parseChoice, parseNewChoice, shortTagPath, withUnsaved } from '../../src/domain/links';
import { insertMissingNames, loadLinkOptions } from '../../src/services/linkChoices';
import { createLedger } from '../support/ledger';

const RETIRED = { status: 'retired', retiredOn: '2026-01-01' };
const STORED = {
  person: ['José', 'Josefine', 'Sam', 'Joanna', 'Mary Lee', 'Zoé', 'Zoë'],
  place: ['CAFÉ', '火锅', 'Łódź'],
  item: ['Bike lock', 'Kettle', 'Mug', 'Mug'],
};
const TAGS = ['work/clients/acme', 'work/notes', 'home/notes', 'Café'];
const offers = {};

beforeAll(async () => {
  const ledger = await createLedger();
  for (const [kind, names] of Object.entries(STORED)) for (const name of names) await ledger.addNamed(kind, name);
  for (const name of ['Bike', 'Kettle', 'Old phone']) await ledger.addNamed('item', name, RETIRED);
  let count = 0;
  const tags = TAGS.map((name) => ({ kind: 'tag', refId: null, name }));
  await ledger.env.db.write((sql) => insertMissingNames(sql, { newId: () => `tag${++count}` }, tags));
  for (const kind of ['person', 'place', 'item', 'tag']) offers[kind] = await loadLinkOptions(ledger.env, kind, null);
});

test.each([
  ['person', 'jose', 'José'],
  ['person', 'Sa', 'Sam'],
  ['person', 'sam ', 'Sam'],
  ['person', 'lee', 'Mary Lee'],
  ['person', 'zoë', 'Zoë'],
  ['place', 'cafe', 'CAFÉ'],
  ['place', '火', '火锅'],
  ['item', 'kettle', 'Kettle'],
  ['item', 'bik', 'Bike lock'],
  ['tag', 'wo', 'work'],
  ['tag', 'acme', 'work/clients/acme'],
  ['tag', 'clients', 'work/clients'],
  ['tag', '#Work / no', 'work/notes'],
  ['tag', 'cafe', 'Café'],
])('Done on the %s “%s” picks %s', (kind, typed, name) => {
  const { id } = offers[kind].options.find((option) => option.name === name);
  expect(parseChoice(kind, offers[kind], typed)).toEqual({ kind, refId: id, name });
});

test.each([
  ['person', 'Jo', 'picker.pickOne'],
  ['person', 'zoe', 'picker.pickOne'],
  ['person', 'Anna', 'picker.pickOne'],
  ['tag', 'notes', 'picker.pickOne'],
  ['item', 'mug', 'picker.pickTwin'],
  ['item', 'bike', 'picker.isRetired'],
  ['item', 'old', 'picker.isRetired'],
  ['tag', '#', 'errors.nameRequired'],
])('Done on the %s “%s” does not guess: %s', (kind, typed, code) => {
  expect(() => parseChoice(kind, offers[kind], typed)).toThrow(code);
});

test.each([
  ['person', ' Samuel ', 'Samuel'],
  ['tag', 'work/clients/initech', 'work/clients/initech'],
  ['tag', 'cafe/latte', 'Café/latte'],
])('with nothing near, Done on the %s “%s” makes %s', (kind, typed, name) => {
  expect(parseChoice(kind, offers[kind], typed)).toEqual({ kind, refId: null, name });
});

test.each([
  ['person', 'jose'],
  ['item', 'Bike'],
])('an explicit choice makes the %s “%s” beside its near match', (kind, name) => {
  expect(parseNewChoice(kind, offers[kind].options, name)).toEqual({ kind, refId: null, name });
});

test('the start of a name that is already ticked is not swallowed by it', () => {
  const sam = parseChoice('person', offers.person, 'Sam');
  expect(() => parseChoice('person', offers.person, 'Sa', [sam])).toThrow('picker.pickOne');
  expect(parseChoice('person', offers.person, 'sam', [sam])).toEqual(sam);
});

test('a name added a moment ago is matched like a stored one', () => {
  const chosen = [{ kind: 'person', refId: null, name: 'Renée' }];
  expect(parseChoice('person', withUnsaved('person', offers.person, chosen), 'renee', chosen)).toEqual(chosen[0]);
});

test('a retired item is listed by its name, before lesser matches', () => {
  expect(matchOptions('item', offers.item, 'bike')).toMatchObject([
    { name: 'Bike', retiredOn: RETIRED.retiredOn },
    { name: 'Bike lock' },
  ]);
});

test.each([
  ['work/clients/acme', 'work/clients/acme'],
  ['research/literature review/second round/chapter 1', 'research/l…ond round/chapter 1'],
  [`${'👩‍👩‍👧'.repeat(30)}/a`, `${'👩‍👩‍👧'.repeat(10)}…${'👩‍👩‍👧'.repeat(9)}/a`],
])('a shortened path keeps the tag’s own name: %s', (path, short) => {
  expect(shortTagPath(path)).toBe(short);
});

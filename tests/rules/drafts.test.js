import fc from 'fast-check';
import { draftKey, makeDraft, resumeDraft, withPhotos, wordsOf } from '../../src/domain/drafts';
import { deleteListing } from '../../src/services/directory';
import { loadDrafts } from '../../src/services/drafts';
import { undoSteps } from '../../src/services/history';
import { saveTodo } from '../../src/services/todos';
import { openDraft, typedEntries, typedName } from '../support/blockDraft';
import { storeDraft, storedDrafts } from '../support/drafts';
import { createLedger, restartLedger } from '../support/ledger';

const STORED = { kind: 'block', id: 'one' };
const afterStorage = (draft) => JSON.parse(JSON.stringify(draft));
const resume = (subject, base, changes, now = base) =>
  resumeDraft(afterStorage(makeDraft(subject, base, { ...base, ...changes })), now);

test('each form, record and prefill has a draft of its own', () => {
  const subjects = [{ kind: 'item' }, { kind: 'todo' }, { kind: 'item', id: 'a' }, { kind: 'item', name: 'a' }];
  expect(new Set(subjects.map(draftKey)).size).toBe(subjects.length);
  expect(draftKey({ id: undefined, b: '2', a: '1', kind: 'item' })).toBe(draftKey({ kind: 'item', a: '1', b: '2' }));
});

test('over an unchanged record, a draft gives back exactly what was typed', () => {
  const rows = fc.uniqueArray(fc.record({ id: fc.constantFrom('a', 'b', 'c'), label: fc.string() }), {
    selector: (row) => row.id,
  });
  const form = fc.record({
    note: fc.fullUnicodeString(),
    due: fc.option(fc.string()),
    rows,
    answers: fc.array(fc.string()),
  });
  const givesBack = (subject, base, typed) =>
    expect(resume(subject, afterStorage(base), typed)).toEqual({ values: typed, hasClash: false });
  fc.assert(fc.property(fc.constantFrom(STORED, { kind: 'todo' }), form, form, givesBack), { seed: 1 });
});

test('a new record keeps the day on which it was typed', () => {
  const { values } = resume(
    { kind: 'upkeep' },
    { date: '2026-06-10', label: '' },
    { label: 'Chain' },
    { date: '2026-06-11', label: '' },
  );
  expect(values).toEqual({ date: '2026-06-10', label: 'Chain' });
});

test('a draft holds nothing of its record but the fields that it changed', () => {
  const base = { note: 'Private', emotion: null };
  expect(JSON.stringify(makeDraft(STORED, base, { ...base, emotion: 1 }))).not.toContain('Private');
});

describe('when the record has changed meanwhile', () => {
  test('what the draft left alone follows the record', () => {
    expect(resume(STORED, { endSec: null, note: '' }, { note: 'Typed' }, { endSec: 60, note: '' })).toEqual({
      values: { endSec: 60, note: 'Typed' },
      hasClash: false,
    });
  });

  test('a field changed in both is reported, and both notes are kept', () => {
    const now = { name: 'Theirs', note: 'Merged in' };
    expect(resume(STORED, { name: 'Old', note: '' }, { name: 'Mine', note: 'Typed' }, now)).toEqual({
      values: { name: 'Mine', note: 'Typed\n\nMerged in' },
      hasClash: true,
    });
  });

  test('rows are merged one by one', () => {
    const row = (id, amount = '1', date = 'then') => ({ id, amount, date });
    const base = ['edited', 'removed', 'left', 'editedAndLeft'].map((id) => row(id));
    const typed = [row('edited', '2'), row('left'), row('editedAndLeft', '3'), row('new1')];
    const now = [row('edited', '1', 'moved'), row('removed'), row('arrived')];
    expect(resume(STORED, { entries: base }, { entries: typed }, { entries: now }).values.entries).toEqual([
      row('edited', '2', 'moved'),
      row('arrived'),
      row('editedAndLeft', '3'),
      row('new1'),
    ]);
  });

  test('names that are yet to be made are told apart', () => {
    const [kim, sam] = ['Kim', 'Sam'].map((name) => typedName('person', name));
    const office = { kind: 'place', refId: 'p', name: 'Office' };
    const { values } = resume(STORED, { links: [] }, { links: [kim, sam] }, { links: [office] });
    expect(values.links).toEqual([office, kim, sam]);
  });

  test('a deleted person is made again as the form shows, and a deleted metric’s value is left out', async () => {
    const ledger = await createLedger();
    const [sam, kim] = [await ledger.addNamed('person', 'Sam'), await ledger.addNamed('person', 'Kim')];
    const { base, save } = await openDraft(ledger, await ledger.addBlock('Work', '09:00', '10:00', { links: [kim] }));
    for (const { refId } of [sam, kim]) await deleteListing(ledger.env, 'person', refId);
    const metrics = [{ id: 'new1', metricId: 'gone', text: '5' }];
    await save({ note: 'Kept', links: [...base.links, { ...sam, name: 'Sam' }], metrics });
    expect(await ledger.blocks()).toMatchObject([{ note: 'Kept', links: [{ kind: 'person' }], metrics: [] }]);
    expect(ledger.handle.raw.prepare('SELECT name FROM people').pluck().all()).toEqual(['Sam']);
  });
});

test('a field that the form has gained starts as usual, and one that it cannot hold is left out', () => {
  const typed = { title: 'Kept', due: 5, dropped: 'x' };
  const { values } = resume({ kind: 'todo' }, {}, typed, { title: '', due: '', gained: 1 });
  expect(values).toEqual({ title: 'Kept', due: '', gained: 1 });
});

test.each([
  ['no draft', null, ['stored', 'late']],
  ['a draft of other fields', { note: 'Typed' }, ['stored', 'late']],
  ['a draft that changed the photos', { photos: [{ id: 'picked' }] }, ['picked', 'late']],
])('a photo that comes late joins %s', (_, changes, ids) => {
  const start = { note: '', photos: [{ id: 'stored' }] };
  const draft = changes && makeDraft(STORED, start, { ...start, ...changes });
  expect(resumeDraft(withPhotos(draft, { subject: STORED, field: 'photos' }, [{ id: 'late' }]), start)).toEqual({
    values: { note: changes?.note ?? '', photos: ids.map((id) => ({ id })) },
    hasClash: false,
  });
});

test('a draft’s words are what was typed, without ids or choices', () => {
  const base = { note: '', categoryId: 'a', entries: [], answers: ['Old', ''] };
  const entries = typedEntries({ amount: '4,50', label: 'Tea' });
  const typed = { note: 'Long talk', categoryId: 'b', entries, answers: ['Old', 'New'] };
  expect(wordsOf(makeDraft(STORED, base, typed))).toEqual(['Long talk', '4,50', 'Tea', 'New']);
});

describe('in the database', () => {
  const draft = makeDraft({ kind: 'todo' }, { title: '' }, { title: '"图" \u0000 👩‍👩‍👧 \ud83d' });

  test('a draft outlives a restart, and a row that is no draft is passed over', async () => {
    const ledger = await createLedger();
    const key = await storeDraft(ledger, draft);
    ledger.handle.raw.exec(`INSERT INTO drafts VALUES ('a', 0, '{'), ('b', 0, 'null'), ('c', 0, '{"values":1}')`);
    await restartLedger(ledger);
    expect(await loadDrafts(ledger.env)).toEqual({ [key]: { ...draft, key, savedSec: ledger.time.nowSec } });
  });

  test('it goes in the transaction of its Save, stays if that is refused, and Undo does not bring it back', async () => {
    const ledger = await createLedger();
    const env = { ...ledger.env, savedDraftKey: await storeDraft(ledger, draft) };
    await expect(saveTodo(env, { title: '', due: null })).rejects.toThrow();
    expect(storedDrafts(ledger)).toHaveLength(1);
    const { stepId } = await saveTodo(env, { title: 'Call', due: null });
    expect(storedDrafts(ledger)).toEqual([]);
    await undoSteps(ledger.env, stepId);
    expect(storedDrafts(ledger)).toEqual([]);
  });
});

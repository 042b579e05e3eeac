import { connect } from '../../src/db/connection';
import { updateRecord } from '../../src/db/rows';
import { Refusal } from '../../src/domain/refusal';
import { at, createLedger, dumpTables, refusal } from '../support/ledger';

let ledger, db;

beforeEach(async () => {
  ledger = await createLedger();
  db = ledger.env.db;
});

describe('beside Work 09:00-10:00 and Rest live since 15:00, the database itself', () => {
  const moveBlock = async (start, end) => {
    const { id } = await ledger.addBlock('Lunch', '12:00', '13:00');
    await db.write((sql) => updateRecord(sql, 'blocks', id, { startSec: at(start), endSec: end && at(end) }));
  };
  const writes = { insert: (start, end) => ledger.addBlock('Lunch', start, end), update: moveBlock };

  beforeEach(async () => {
    await ledger.addBlock('Work', '09:00', '10:00');
    await ledger.addBlock('Rest', '15:00', null);
  });

  describe.each(Object.keys(writes))('on %s', (write) => {
    test.each([
      ['the same span', '09:00', '10:00', 'errors.overlap'],
      ['its first second', '08:00', '09:00:01', 'errors.overlap'],
      ['its last second', '09:59:59', '11:00', 'errors.overlap'],
      ['a span inside it', '09:15', '09:45', 'errors.overlap'],
      ['a span around it', '08:00', '11:00', 'errors.overlap'],
      ['a span that reaches the live block', '14:00', '15:00:01', 'errors.overlap'],
      ['a span long after the live block’s start', '2027-01-01 09:00', '2027-01-01 10:00', 'errors.overlap'],
      ['an earlier second live block', '14:00', null, 'errors.overlap'],
      ['a later second live block', '16:00', null, 'errors.overlap'],
      ['an empty span', '11:00', '11:00', 'ledger.errors.endBeforeStart'],
      ['a backward span', '11:30', '11:00', 'ledger.errors.endBeforeStart'],
    ])('refuses %s', async (_, start, end, code) => {
      await expect(writes[write](start, end)).rejects.toMatchObject(refusal(code));
    });

    test('accepts a span that touches both', async () => {
      await writes[write]('10:00', '15:00');
      expect(await ledger.outline()).toEqual(['Work 09:00-10:00', 'Lunch 10:00-15:00', 'Rest 15:00-live']);
    });
  });

  test('refuses a second live block by its index alone', async () => {
    ledger.handle.raw.exec('DROP TRIGGER no_overlap_on_insert');
    await expect(ledger.addBlock('Lunch', '16:00', null)).rejects.toMatchObject(refusal('errors.overlap'));
  });

  test.each([
    ['a category', { categoryId: 'gone' }],
    ['a todo', { todoId: 'gone' }],
    ['a person', { links: [{ kind: 'person', refId: 'gone' }] }],
    ['an item to keep up', { entries: [{ amountMinor: 1, itemId: 'gone' }] }],
    ['a metric', { metrics: [{ metricId: 'gone', value: 1 }] }],
  ])('refuses a block with %s that does not exist, and keeps no part of it', async (_, fields) => {
    const before = dumpTables(ledger.handle);
    await expect(ledger.addBlock('Lunch', '12:00', '13:00', fields)).rejects.toMatchObject(refusal('errors.gone'));
    expect(dumpTables(ledger.handle)).toEqual(before);
  });
});

describe('the connection', () => {
  const addTodo = (sql, id) => sql.run('INSERT INTO todos (id, title) VALUES (:id, :id)', { id });
  const todoIds = () => db.read(async (sql) => (await sql.all('SELECT id FROM todos ORDER BY id')).map(({ id }) => id));
  const slowPair = (name, failure) =>
    db.write(async (sql) => {
      await addTodo(sql, `${name}1`);
      await new Promise((resolve) => setTimeout(resolve, 5));
      if (failure) throw failure;
      await addTodo(sql, `${name}2`);
    });

  test('takes work in turn: no read sees half a write, and a failed write takes no other with it', async () => {
    const failure = new Refusal('errors.gone');
    const outcomes = await Promise.allSettled([
      slowPair('a'),
      todoIds(),
      slowPair('b', failure),
      todoIds(),
      slowPair('c'),
      todoIds(),
    ]);
    const seen = outcomes.map(({ value, reason }) => reason ?? value?.join());
    expect(seen).toEqual([undefined, 'a1,a2', failure, 'a1,a2', undefined, 'a1,a2,c1,c2']);
  });

  test.each(['BEGIN', 'INSERT', 'COMMIT'])('rolls back when %s fails, and a retry works', async (word) => {
    ledger.handle.beforeStatement = (text) => {
      if (text.startsWith(word)) throw new Error('database or disk is full');
    };
    await expect(slowPair('a')).rejects.toMatchObject(refusal('errors.storageFull'));
    expect(await todoIds()).toEqual([]);
    ledger.handle.beforeStatement = null;
    await slowPair('a');
    expect(await todoIds()).toEqual(['a1', 'a2']);
  });

  test.each([
    ['Error code 13: database or disk is full', 'errors.storageFull'],
    ['QuotaExceededError: No space available for this operation', 'errors.storageFull'],
    ['Error code 10: disk I/O error', 'recovery.errors.io'],
    ['Error code 11: database disk image is malformed', 'recovery.errors.damaged'],
    ['Error code \v: malformed database schema (blocks)', 'recovery.errors.damaged'],
    ['Error code 26: file is not a database', 'recovery.errors.damaged'],
  ])('explains “%s”, and reports it only if it is damage', async (message, code) => {
    const onDamage = jest.fn();
    const watched = await connect(ledger.handle, onDamage);
    await expect(watched.write(() => Promise.reject(new Error(message)))).rejects.toMatchObject(refusal(code));
    expect(onDamage).toHaveBeenCalledTimes(code.endsWith('damaged') ? 1 : 0);
  });

  test('passes on a failure that it cannot explain', async () => {
    await expect(db.read((sql) => sql.all('SELECT * FROM nowhere'))).rejects.toMatchObject({
      message: 'no such table: nowhere',
    });
  });

  test('binds text as text and lists as JSON, and reads columns by their names', async () => {
    const params = { text: "'); DROP TABLE todos; --", list: [1, 'two'] };
    const row = await db.read((sql) => sql.get('SELECT :text AS some_text, :list AS list_json, 1 AS is_set', params));
    expect(row).toEqual({ someText: params.text, list: params.list, isSet: true });
  });

  test('finishes the work that it holds before it closes', async () => {
    const [, ids] = await Promise.all([slowPair('a'), todoIds(), db.close()]);
    expect([ids.length, ledger.handle.raw.open]).toEqual([2, false]);
  });
});

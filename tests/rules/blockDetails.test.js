import { matchOptions, parseChoice } from '../../src/domain/links';
import { parseMetricValue } from '../../src/domain/metrics';
import { parseAmount } from '../../src/domain/money';
import { redoSteps, undoSteps } from '../../src/services/history';
import { splitBlock } from '../../src/services/ledgerEdits';
import { loadLinkOptions, loadPreviousChoices } from '../../src/services/linkChoices';
import { saveMetricDef } from '../../src/services/metrics';
import { openDraft, typedEntries, typedName } from '../support/blockDraft';
import { TODAY, at, createLedger, dumpTables, refusal } from '../support/ledger';

const RETIRED = { status: 'retired', retiredOn: TODAY };
const DISTANCE = { name: 'Distance', unit: 'km', type: 'number', aggregate: 'sum' };

let ledger;
beforeEach(async () => (ledger = await createLedger()));

const column = (query) => ledger.handle.raw.prepare(query).pluck().all();
const plainDraft = async () => openDraft(ledger, await ledger.addBlock('Work', '09:00', '10:00'));

async function fullBlock() {
  const metric = await saveMetricDef(ledger.env, DISTANCE);
  return ledger.addBlock('Work', '09:00:13', '10:00:27', {
    note: 'Stored',
    emotion: 0,
    links: [await ledger.addNamed('person', 'Sam'), await ledger.addNamed('item', 'Old bike', RETIRED)],
    entries: [{ amountMinor: 1250, currency: 'KWD', label: 'Chain' }],
    photos: [{ path: 'photos/a.jpg' }],
    metrics: [{ metricId: metric.id, value: -1.125 }],
  });
}

describe('amounts', () => {
  test.each([
    ['12,50', 'EUR', '.', 1250],
    ['12.50', 'EUR', ',', 1250],
    ['19.99', 'EUR', '.', 1999],
    ['1.234,56', 'EUR', '.', 123456],
    ['1,234.56', 'EUR', ',', 123456],
    ['1 234,56', 'EUR', '.', 123456],
    ['1000', 'JPY', '.', 1000],
    ['1.250', 'KWD', '.', 1250],
    ['1.250', 'EUR', ',', 125000],
  ])('%s %s on a device with “%s” is %i', (typed, currency, decimalMark, minor) => {
    expect(parseAmount(typed, { currency, decimalMark })).toBe(minor);
  });

  test('every fault is named at its own field, and nothing is saved, new names included', async () => {
    const { save } = await plainDraft();
    const before = dumpTables(ledger.handle);
    const entries = typedEntries(
      { amount: '1.999' },
      { amount: '-5' },
      { amount: 'ten', label: 'x'.repeat(81) },
      { amount: '1.5', currency: 'JPY' },
    );
    await expect(save({ entries, note: '😀'.repeat(5001), links: [typedName('person', 'Sam')] })).rejects.toMatchObject(
      {
        byField: {
          note: refusal('errors.tooLong'),
          'entries.new1.amount': refusal('errors.amountDecimals'),
          'entries.new2.amount': refusal('errors.amountNegative'),
          'entries.new3.amount': refusal('errors.amountInvalid'),
          'entries.new3.label': refusal('errors.tooLong'),
          'entries.new4.amount': refusal('errors.amountWhole'),
        },
      },
    );
    expect(dumpTables(ledger.handle)).toEqual(before);
  });
});

describe('Save', () => {
  test.each(['.', ','])('writes nothing for an unchanged block, on a device with “%s”', async (decimalMark) => {
    const { save } = await openDraft(ledger, await fullBlock(), decimalMark);
    const before = dumpTables(ledger.handle, { withJournal: true });
    ledger.setNow('19:00');
    expect(await save({ note: 'Stored ' })).toMatchObject({ stepId: null });
    expect(dumpTables(ledger.handle, { withJournal: true })).toEqual(before);
  });

  test('keeps a retired item’s link, and is undone and redone exactly', async () => {
    const block = await fullBlock();
    const { base, save } = await openDraft(ledger, block);
    const metrics = [{ ...base.metrics[0], text: '7,5' }];
    const step = await save({ emotion: null, photos: [], entries: [], metrics, note: '😀'.repeat(5000) });
    const saved = await ledger.blocks();
    expect(saved).toMatchObject([
      { emotion: null, photos: [], entries: [], links: block.links, metrics: [{ value: 7.5 }] },
    ]);
    await undoSteps(ledger.env, step.stepId);
    expect(await ledger.blocks()).toEqual([block]);
    await redoSteps(ledger.env, step.stepId);
    expect(await ledger.blocks()).toEqual(saved);
  });

  test('leaves alone what was changed elsewhere while the editor was open', async () => {
    const { base, save } = await openDraft(ledger, await fullBlock());
    ledger.handle.raw.exec(`UPDATE money_entries SET amount_minor = 9000; DELETE FROM people; DELETE FROM metric_defs;
      UPDATE blocks SET note = 'Newer'`);
    await save({ entries: [{ ...base.entries[0], label: 'New chain' }], emotion: 2 });
    expect(await ledger.blocks()).toMatchObject([
      {
        note: 'Newer',
        emotion: 2,
        links: [{ kind: 'item' }],
        metrics: [],
        entries: [{ amountMinor: 9000, label: 'New chain' }],
      },
    ]);
  });

  test('does not bring back an entry that has moved to another block meanwhile', async () => {
    const block = await fullBlock();
    const { save } = await openDraft(ledger, block);
    await splitBlock(ledger.env, { blockId: block.id, atSec: at('09:30'), moved: [block.entries[0].id] });
    await save({ note: 'Mine' });
    expect(await ledger.blocks()).toMatchObject([
      { note: 'Mine', endSec: at('09:30'), entries: [] },
      { entries: block.entries },
    ]);
  });

  test('changes nothing when the disk fills half-way', async () => {
    const { save } = await plainDraft();
    const before = dumpTables(ledger.handle);
    ledger.handle.beforeStatement = (text) => {
      if (text.startsWith('INSERT INTO money_entries')) throw new Error('database or disk is full');
    };
    const changes = { links: [typedName('tag', 'a/b')], entries: typedEntries({ amount: '1' }) };
    await expect(save(changes)).rejects.toMatchObject(refusal('errors.storageFull'));
    expect(dumpTables(ledger.handle)).toEqual(before);
  });
});

describe('names', () => {
  const offerOf = (kind) => loadLinkOptions(ledger.env, kind, ledger.category.Work);
  const namesOf = (options) => options.map((option) => option.name);

  test('case, Unicode form and outer spaces do not make a second person', async () => {
    const sam = await ledger.addNamed('person', 'Sam');
    expect(parseChoice('person', await offerOf('person'), 'sam ')).toEqual({ ...sam, name: 'Sam' });
    const { save } = await plainDraft();
    await save({ links: ['ＳＡＭ', 'Zoé', 'zoe\u0301', "Bobby'); --"].map((name) => typedName('person', name)) });
    expect(column('SELECT name FROM people ORDER BY id')).toEqual(['Sam', 'Zoé', "Bobby'); --"]);
    expect((await ledger.blocks())[0].links).toHaveLength(3);
  });

  test.each([
    ['cafe', ['CAFÉ', 'A cafeteria']],
    ['火', ['火锅']],
    ['50%', ['50%']],
  ])('%s finds %j', async (typed, found) => {
    for (const name of ['A cafeteria', 'CAFÉ', '火锅', '50%', '500']) await ledger.addNamed('place', name);
    expect(namesOf(matchOptions('place', await offerOf('place'), typed))).toEqual(found);
  });

  test('a typed path creates only the tags that are missing', async () => {
    await ledger.addNamed('tag', 'Work');
    const { save } = await plainDraft();
    await save({
      links: ['work/clients/acme', '#WORK / Clients／acme/', 'workout'].map((name) => typedName('tag', name)),
    });
    const offer = await offerOf('tag');
    expect(namesOf(offer.options)).toEqual(['Work', 'Work/clients', 'Work/clients/acme', 'workout']);
    expect(column('SELECT path FROM tags ORDER BY id')).toEqual(namesOf(offer.options));
    expect((await ledger.blocks())[0].links).toHaveLength(2);
    expect(namesOf(matchOptions('tag', offer, 'clients / ac'))).toEqual(['Work/clients/acme']);
    expect(() => parseChoice('tag', offer, ' / ')).toThrow('errors.nameRequired');
  });

  test('usual items and “Same as before” follow the category and leave retired items out', async () => {
    const [desk, laptop, book] = await Promise.all(
      ['Desk', 'Laptop', 'Book'].map((name) => ledger.addNamed('item', name)),
    );
    const old = await ledger.addNamed('item', 'Old laptop', RETIRED);
    await ledger.addBlock('Work', '06:00', '07:00', { links: [desk, laptop] });
    await ledger.addBlock('Work', '07:00', '08:00', { links: [laptop, old] });
    await ledger.addBlock('Reading', '08:00', '09:00', { links: [book] });
    const { options, usual } = await offerOf('item');
    expect([options, usual].map(namesOf)).toEqual([
      ['Book', 'Desk', 'Laptop'],
      ['Laptop', 'Desk'],
    ]);
    expect(namesOf(await loadPreviousChoices(ledger.env, ledger.category.Work, at('09:00')))).toEqual([
      'Laptop',
      'Desk',
    ]);
  });
});

describe('metrics', () => {
  const read = (typed, type = 'number') => parseMetricValue(typed, { type, decimalMark: '.' });

  test('values are read as people type them', () => {
    expect(['7,5', '−3', '-0', '１２', '10,000'].map((typed) => read(typed))).toEqual([7.5, -3, 0, 12, 10000]);
    expect(() => read('1.5', 'count')).toThrow('metric.errors.valueWhole');
    expect(() => read('1e9')).toThrow('metric.errors.valueInvalid');
    expect(() => read('9'.repeat(10))).toThrow('metric.errors.valueTooLarge');
    expect(() => read(' ')).toThrow('metric.errors.valueRequired');
  });

  test('a definition keeps a name of its own, and a type that fits its values', async () => {
    const [{ metricId: id }] = (await fullBlock()).metrics;
    const save = (fields) => saveMetricDef(ledger.env, { ...DISTANCE, ...fields });
    await expect(save({ name: 'distance ' })).rejects.toMatchObject(refusal('errors.nameTaken'));
    await expect(save({ id, type: 'count' })).rejects.toMatchObject(refusal('metric.errors.typeMisfit'));
    expect((await save({ id, unit: ' mi ' })).metric).toMatchObject({ id, unit: 'mi' });
  });
});

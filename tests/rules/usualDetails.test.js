import { loadBlockToEdit } from '../../src/services/blockEditor';
import { saveCategory } from '../../src/services/categories';
import { deleteListing } from '../../src/services/directory';
import { addCompanion, answerHabit, loadUsualLinks, saveEmotion, saveNote } from '../../src/services/habits';
import { undoSteps } from '../../src/services/history';
import { backfillSlot, dropSlip, insertIntoBlock, splitBlock, startBlock } from '../../src/services/ledgerEdits';
import { loadPreviousChoices } from '../../src/services/linkChoices';
import { loadPresent } from '../../src/services/present';
import { saveTodo, startTodo } from '../../src/services/todos';
import { saveUsualDraft } from '../../src/services/usualDraft';
import { typedName } from '../support/blockDraft';
import { TODAY, at, createLedger, dumpTables, refusal } from '../support/ledger';

let ledger, env, category, bicycle;
beforeEach(async () => {
  ledger = await createLedger();
  ({ env, category } = ledger);
  bicycle = await ledger.addNamed('item', 'Bicycle');
});

const namesOn = async ({ id }) => Object.values((await loadBlockToEdit(env, id)).names).sort();
const allNames = async () => Promise.all((await ledger.blocks()).map(async (block) => (await namesOn(block)).join()));
const makeUsual = (name, ...links) => saveCategory(env, { id: category[name], links });
const start = (name, more) => startBlock(env, { categoryId: category[name], ...more });

/** A block of the category on each of the last days, the earliest first, and then a live one. */
async function live(name, days) {
  for (const [index, details] of days.entries()) {
    const date = `2026-06-0${10 - days.length + index}`;
    await ledger.addBlock(name, `${date} 12:00`, `${date} 12:30`, details);
  }
  return (await start(name)).after[0];
}

describe('a category’s usual links', () => {
  const span = { startSec: at('10:00'), endSec: at('10:30') };
  const inWork = async () => ({
    blockId: (await ledger.addBlock('Work', '09:00', '12:00')).id,
    categoryId: category.Commute,
  });

  test.each([
    ['a start', () => start('Commute'), ['Bicycle']],
    ['a fill', () => backfillSlot(env, { slotSec: span.startSec, ...span, categoryId: category.Commute }), ['Bicycle']],
    ['Fill as usual', () => saveUsualDraft(env, [{ ...span, categoryId: category.Commute }]), ['Bicycle']],
    ['an insert', async () => insertIntoBlock(env, { ...(await inWork()), ...span }), ['', 'Bicycle', '']],
    ['a split', async () => splitBlock(env, { ...(await inWork()), atSec: span.endSec }), ['', 'Bicycle']],
    [
      'a todo',
      async () => startTodo(env, { id: (await saveTodo(env, { title: 'Go' })).id, categoryId: category.Commute }),
      ['Bicycle,Go'],
    ],
  ])('come with a block that is made by %s', async (_, make, expected) => {
    await makeUsual('Commute', bicycle);
    await make();
    expect(await allNames()).toEqual(expected);
  });

  test('do not come back when a block that was left without them is split', async () => {
    await makeUsual('Commute', bicycle);
    await splitBlock(env, { blockId: (await ledger.addBlock('Commute', '09:00', '12:00')).id, atSec: at('10:00') });
    expect(await allNames()).toEqual(['', '']);
  });

  test('go again with a wrong tap, whether it is corrected at once or dropped', async () => {
    await makeUsual('Commute', bicycle);
    await makeUsual('Work', typedName('place', 'Office'));
    await start('Commute');
    await start('Work');
    expect(await allNames()).toEqual(['Office']);
    ledger.setNow('18:00:20');
    const { slip } = await start('Reading');
    await dropSlip(env, { blockId: slip.id });
    expect(await allNames()).toEqual(['']);
  });

  test('leave out an item that is retired or was not yet bought, and end with what they name', async () => {
    const retired = await ledger.addNamed('item', 'Old bike', { status: 'retired', retiredOn: TODAY });
    const helmet = await ledger.addNamed('item', 'Helmet', { purchasedOn: TODAY });
    const sam = await ledger.addNamed('person', 'Sam');
    await makeUsual('Commute', retired, helmet, sam);
    const yesterday = { startSec: at('2026-06-09 10:00'), endSec: at('2026-06-09 11:00') };
    await backfillSlot(env, { slotSec: yesterday.startSec, ...yesterday, categoryId: category.Commute });
    await start('Commute');
    expect(await allNames()).toEqual(['Sam', 'Helmet,Sam']);
    await deleteListing(env, 'person', sam.refId);
    expect((await loadUsualLinks(env)).map(({ name }) => name)).toEqual(['Helmet']);
  });
});

describe('the offer of a habit', () => {
  const offered = async () => (await loadPresent(env)).newHabits.map(({ name }) => name);
  const rides = (pattern) => [...pattern].map((mark) => ({ links: mark === 'b' ? [bicycle] : [] }));

  test.each([
    ['bbb', []],
    ['bbbb', ['Bicycle']],
    ['bb-bb', ['Bicycle']],
    ['b-bb-b', []],
  ])('after rides %s is %j', async (pattern, expected) => {
    await live('Commute', rides(pattern));
    expect(await offered()).toEqual(expected);
  });

  test.each([
    [false, ['Bicycle']],
    [true, []],
  ])('is made once (declined: %s)', async (isDeclined, expected) => {
    const block = await live('Commute', rides('bbbb'));
    await answerHabit(env, block.id, { links: [bicycle], isDeclined }, 'Bicycle');
    expect([await offered(), await namesOn(block)]).toEqual([[], expected]);
    ledger.setNow('19:00');
    expect(await namesOn((await start('Commute')).after[1])).toEqual(expected);
  });

  test('is not made again once the keeper has taken the link off the category', async () => {
    await makeUsual('Commute', bicycle);
    await makeUsual('Commute');
    expect(await namesOn(await live('Commute', rides('bbbb')))).toEqual([]);
    expect(await offered()).toEqual([]);
  });

  test('“Same as before” keeps the bicycle after one ride without it', async () => {
    const { startSec } = await live('Commute', rides('bb-'));
    expect(await loadPreviousChoices(env, category.Commute, startSec)).toEqual([{ ...bicycle, name: 'Bicycle' }]);
  });
});

describe('the live block’s chips', () => {
  const companions = async () => (await loadPresent(env)).companions;
  const chips = async () =>
    (await companions()).map(({ entry, links }) =>
      entry ? `${entry.label} ${entry.amountMinor}` : links.map(({ name }) => name).join('+'),
    );
  const spent = (label, amountMinor, more) => ({ entries: [{ label, amountMinor, ...more }] });

  test('offer yesterday’s expense on the second day, dated today, and Undo takes it back', async () => {
    const block = await live('Rest', [spent('Flat white', 380, { date: '2026-06-09' })]);
    const before = dumpTables(ledger.handle);
    const { stepId } = await addCompanion(env, block.id, (await companions())[0], '');
    expect((await ledger.blocks()).at(-1).entries).toMatchObject([
      { label: 'Flat white', amountMinor: 380, currency: 'EUR', date: TODAY },
    ]);
    expect(await chips()).toEqual([]);
    await undoSteps(env, stepId);
    expect(dumpTables(ledger.handle)).toEqual(before);
  });

  test('follow a new price, and offer neither a price that always differs nor upkeep', async () => {
    const coffees = [350, 350, 350, 380, 380, 380].map((price) => spent('Coffee', price));
    const oil = spent('Oil', 900, { itemId: bicycle.refId });
    await live('Rest', [
      oil,
      ...coffees,
      { entries: [...oil.entries, ...spent('Groceries', 2311).entries] },
      spent('Groceries', 1877),
    ]);
    expect(await chips()).toEqual(['Coffee 380']);
  });

  test('offer the usual people and place together, and then only what the block lacks', async () => {
    const [ann, bo] = [await ledger.addNamed('person', 'Ann'), await ledger.addNamed('person', 'Bo')];
    const [canteen, park] = [await ledger.addNamed('place', 'Canteen'), await ledger.addNamed('place', 'Park')];
    const usual = { links: [ann, bo, canteen] };
    const block = await live('Lunch', [usual, { links: [park] }, usual, { links: [park, bicycle] }, usual]);
    expect(await chips()).toEqual(['Ann+Bo+Canteen', 'Park', 'Ann+Bo', 'Canteen']);
    await addCompanion(env, block.id, (await companions())[0], '');
    expect([await namesOn(block), await chips()]).toEqual([['Ann', 'Bo', 'Canteen'], []]);
  });

  test('store a note and an emotion, and refuse a note past the limit at its field', async () => {
    const { id } = await live('Rest', []);
    await saveNote(env, id, ' Sun on the steps ');
    await saveEmotion(env, id, 0);
    await expect(saveNote(env, id, 'x'.repeat(5001))).rejects.toMatchObject({
      byField: { note: refusal('errors.tooLong') },
    });
    expect(await ledger.blocks()).toMatchObject([{ note: 'Sun on the steps', emotion: 0 }]);
  });
});

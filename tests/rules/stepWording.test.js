import { BLOCK_FIELDS } from '../../src/domain/blockFields';
import en from '../../src/i18n/locales/en';
import { describeFields, describeStep } from '../../src/i18n/steps';
import { archiveCategory, deleteCategory, saveCategory } from '../../src/services/categories';
import { loadStepPage } from '../../src/services/history';
import { deleteBlock, moveBoundary, startBlock } from '../../src/services/ledgerEdits';
import { openDraft, typedEntries } from '../support/blockDraft';
import { formatIn } from '../support/format';
import { addReferences } from '../support/ledgerDetails';
import { at, createLedger } from '../support/ledger';

const wordsOf = async ({ env }, describe = describeStep) =>
  (await loadStepPage(env)).rows.map((step) => describe(step, formatIn())).reverse();

test('a step says what it did, to what, and on which day unless that is today', async () => {
  const ledger = await createLedger();
  const { env, addBlock, category } = ledger;
  const work = await addBlock('Work', '2026-01-05 09:00', '2026-01-05 12:00');
  const lunch = await addBlock('Lunch', '2026-01-05 12:00', '2026-01-05 13:00');
  const sleep = await addBlock('Sleep', '2025-12-30 23:00', '2025-12-31 07:00');
  await moveBoundary(env, { blockIds: [work.id, lunch.id], atSec: at('2026-01-05 12:30') });
  await deleteBlock(env, { blockId: sleep.id });
  await startBlock(env, { categoryId: category.Rest });
  expect(await wordsOf(ledger)).toEqual([
    'Moved Work / Lunch to 5 Jan 12:30',
    'Deleted Sleep, 30 Dec 2025, 23:00–07:00',
    'Started Rest at 18:00',
  ]);
});

test('a nested category is named with its parent', async () => {
  const ledger = await createLedger();
  const { id } = await saveCategory(ledger.env, { name: 'Calls', parentId: ledger.category.Family });
  await archiveCategory(ledger.env, id);
  await deleteCategory(ledger.env, id);
  expect(await wordsOf(ledger)).toEqual([
    'Added category “Family / Calls”',
    'Archived “Family / Calls”',
    'Deleted category “Family / Calls”',
  ]);
});

test('a Save names the fields that it changed, and no other', async () => {
  const ledger = await createLedger();
  const { everything } = await addReferences(ledger);
  const block = await ledger.addBlock('Work', '09:00', '10:00', everything());
  const save = async (changes) => (await openDraft(ledger, block)).save(changes);
  await save({ note: 'Plans' });
  await save({ endSec: at('10:30'), entries: typedEntries({ amount: '3' }) });
  await save({ categoryId: ledger.category.Rest, links: [] });
  expect(await wordsOf(ledger, describeFields)).toEqual([
    'Changed: note',
    'Changed: end, money',
    'Changed: category, todo, names',
  ]);
});

test('every field of a block has a word', () => {
  expect(Object.keys(en.block.fields)).toEqual(expect.arrayContaining(Object.keys(BLOCK_FIELDS)));
});

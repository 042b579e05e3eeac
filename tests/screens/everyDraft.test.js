import { screen } from 'expo-router/testing-library';
import { DRAFT_FORMS } from '../../src/components/draft/draftForms';
import en from '../../src/i18n/locales/en';
import { saveBudgetDraft } from '../../src/services/budgets';
import { budgetToDraft } from '../../src/domain/budgets';
import { saveUpkeep } from '../../src/services/items';
import { saveMetricDef } from '../../src/services/metrics';
import { saveReflection, saveTemplate } from '../../src/services/reflections';
import { saveTodo } from '../../src/services/todos';
import { savePlan } from '../../src/services/upkeepPlans';
import { storedDrafts } from '../support/drafts';
import { TODAY, dumpTables } from '../support/ledger';
import { killAndLaunch, launchApp, tap, typeInto } from '../support/phoneApp';

const WORDS = 'Half a sentence';

async function seed(ledger) {
  const { env } = ledger;
  await ledger.addBlock('Work', '09:00', '10:00', { id: 'work' });
  await ledger.addBlock('Rest', '17:00', null);
  for (const kind of ['item', 'person', 'place', 'tag']) await ledger.addNamed(kind, `A ${kind}`, { id: kind });
  const budget = budgetToDraft(undefined, { usualCurrency: 'EUR', decimalMark: '.' });
  await saveBudgetDraft(env, { ...budget, name: 'A budget', kind: 'time', hours: '5' }, '.');
  await saveTodo(env, { title: 'A todo', due: null });
  await saveMetricDef(env, { name: 'A metric', unit: '', type: 'number', aggregate: 'sum' });
  await saveTemplate(env, { name: 'A template', lines: 'Why?' });
  await saveReflection(env, {
    templateId: '',
    templateName: 'A reflection',
    prompts: ['How?'],
    answers: ['So'],
    date: TODAY,
  });
  const repair = { itemId: 'item', amount: '5', currency: 'EUR', direction: 'expense', label: 'A repair', date: TODAY };
  await saveUpkeep(env, repair, '.');
  await savePlan(env, { itemId: 'item', label: 'A chore', every: '2', unit: 'years', doneOn: TODAY }, '.');
}

test.each(
  [
    ['a block', '/block/work', null, 'Note'],
    ['a note', '/', 'Note on the live block', 'Note'],
    ['a new item', '/item/form', null, 'Name'],
    ['an item', '/item/form?id=item', null, 'Name'],
    ['new upkeep', '/item/item', 'Add upkeep', 'Amount', '4.5'],
    ['upkeep', '/item/item', /A repair/, 'Amount', '4.5'],
    ['recurring upkeep', '/item/item', /^A chore/, 'What to do'],
    ['a replacement', '/item/form?predecessorId=item', null, 'Name'],
    ['a retirement', '/item/item', 'Retire', 'Resale amount', '4.5'],
    ['a new reflection', '/studio/templates', 'Fill in A template', 'Why?'],
    ['a reflection', '/studio/reflections', /A reflection/, 'How?'],
    ['a template', '/studio/templates', /^Edit.*A template/, 'Name'],
    ['a new todo', '/studio/todos', 'Add todo', 'Title'],
    ['a todo', '/studio/todos', /^A todo/, 'Title'],
    ['a budget', '/studio/budgets', /A budget/, 'Name'],
    ['a new metric', '/studio/metrics', 'Add metric', 'Name'],
    ['a metric', '/studio/metrics', /^Edit.*A metric/, 'Name'],
    ['a new category', '/settings/categories', 'New category', 'Name'],
    ['a category', '/settings/categories', /^Work/, 'Name'],
    ['the display name', '/settings', /^Display name/, /^Your name/],
    ['a person', '/person/person', /^Edit/, 'Note'],
    ['a place', '/place/place', /^Edit/, 'Note'],
    ['a tag', '/tag/tag', /^Edit/, 'Name'],
  ].map(([name, url, control, field, text = WORDS]) => ({ name, url, control, field, text })),
)('the form of $name is back after a kill, and its Save ends the draft', async ({ url, control, field, text }) => {
  const ledger = await launchApp({ url, seed });
  const before = dumpTables(ledger.handle);
  if (control) await tap(control);
  await typeInto(field, text);
  await killAndLaunch({ now: '18:01' });
  expect(await screen.findByLabelText(field)).toHaveDisplayValue(text);
  expect(dumpTables(ledger.handle)).toEqual(before);

  await tap(/^(Save|Retire)$/);
  expect(JSON.stringify(dumpTables(ledger.handle))).toContain(text === WORDS ? WORDS : ':450');
  expect(storedDrafts(ledger)).toEqual([]);
});

test('the name typed at Welcome is back after a kill, and ends with Start', async () => {
  await launchApp();
  await typeInto(/^Your name/, 'Ada');
  await killAndLaunch();
  expect(screen.getByLabelText(/^Your name/)).toHaveDisplayValue('Ada');
  await tap('Start');
  expect(screen.queryByText(/unsaved/i)).toBeNull();
});

test('every kind of draft has a title', () => {
  expect(Object.keys(en.draft.kinds).sort()).toEqual(Object.keys(DRAFT_FORMS).sort());
});

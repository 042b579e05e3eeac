import { i18n } from '../../src/i18n';
import { installDatabase } from './browserDatabase';
import { installFolderPicker } from './browserFolder';
import { comeToRest } from './browserRest';
import { leafOf } from './damage';
import { TODAY } from './ledger';

const CLOSE = { key: 'Escape' };
const LONG_BLOCK = 'end_sec - start_sec > 3600';
const IMPORTED_FILES = Object.entries({
  'times.csv': 'Date,Start,End,Activity\n3/4/2020,9:00,12:00,Pottery\n3/4/2020,10:00,11:00,Work',
  'things.csv': 'Item,Price\nKiln,900',
  'empty.csv': '',
}).map(([name, text]) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(text) }));
const tab = (name) => ({ name, role: 'tab' });

/**
 * Every screen and sheet, as [name, ...steps], each going on from the one before. A step is an address, a control
 * (by the key of its label, or a `row` by a pattern; perhaps with the `files` that it is to pick), a key to press, a time
 * to set the clock to, or wording that the app `says` after a while. `idOf(table)` gives some record's id.
 */
export const stopsOf = (idOf) => [
  ['ledger', '/'],
  ['start', 'ledger.startBlock'],
  ['category', 'category.new'],
  ['icons', 'icons.one'],
  ['calendar', CLOSE, CLOSE, CLOSE, 'calendar.open'],
  ['years', 'calendar.chooseMonth'],
  ['selecting', CLOSE, 'ledger.merge.select'],
  ['boundary', 'common.cancel', 'ledger.boundary.with'],
  ['list', CLOSE, 'ledger.showList'],
  ['editor', 'ledger.showTimeline', 'ledger.openLive'],
  ['split', 'ledger.split.action'],
  ['insert', CLOSE, 'ledger.insert.action'],
  ['people picker', CLOSE, 'block.add.person'],
  ['tag picker', CLOSE, 'block.add.tag'],
  ['expense', CLOSE, 'block.add.expense', 'common.save'],
  ['discard', 'common.back'],
  ['backfill', 'discard.confirm', 'ledger.unrecorded'],
  ['usual draft', 'usual.action'],
  ['drafted block', 'usual.drafted'],
  ['note', CLOSE, 'discard.confirm', 'live.note'],
  ['emotion', CLOSE, 'live.emotion'],
  ['catch up', CLOSE, `/block/${idOf('blocks', LONG_BLOCK)}`, 'catchUp.action'],
  ['diary', '/', tab('tabs.diary')],
  ['word', 'export.word.action'],
  ['review', CLOSE, tab('tabs.review')],
  ['review of a year', tab('period.levels.year')],
  ['money by label', tab('review.by.label')],
  ['items', tab('tabs.index')],
  ['item kinds', 'item.shownKind'],
  ['needs attention', CLOSE, 'item.attentionCount'],
  ['people', CLOSE, tab('kinds.person')],
  ['people by last seen', { name: 'nameOrder.person', role: 'radio' }],
  ['tags', tab('kinds.tag')],
  ['all blocks', { name: 'directory.allBlocks', role: 'checkbox' }],
  ['narrowed blocks', 'blockList.filterBy'],
  ['selecting blocks', 'bulk.selectBlocks', 'bulk.all'],
  ['adding to blocks', 'bulk.labels.add'],
  ['removing from blocks', CLOSE, 'bulk.labels.remove'],
  ['deleting blocks', CLOSE, 'bulk.labels.delete'],
  ['studio', CLOSE, tab('tabs.studio')],
  ['ranked', `/ranked?kind=category&id=${idOf('categories')}&level=week&date=${TODAY}`],
  ['category page', 'review.allTime'],
  [
    'money',
    `/money?by=category&id=${idOf('categories', "name = 'Lunch'")}&currency=EUR&direction=expense&level=year&date=${TODAY}`,
  ],
  ['choosing an item to merge', `/item/${idOf('items', "name = 'Gravel bike'")}`, 'merging.withItem'],
  ['merging two items', { row: /^Espresso machine/ }],
  ['person', `/person/${idOf('people')}`],
  ['person form', 'directory.person.edit'],
  ['place', `/place/${idOf('places')}`],
  ['tag', `/tag/${idOf('tags')}`],
  ['tag form', 'directory.tag.edit'],
  ['item', `/item/${idOf('items')}`],
  ['upkeep', 'item.upkeep.add'],
  ['recurring upkeep', CLOSE, 'item.plan.add'],
  ['tallies', CLOSE, 'item.tallies.title'],
  ['leading cost', CLOSE, 'item.changeLeading'],
  ['item form', `/item/form?id=${idOf('items')}`],
  ['item kind', 'item.kind'],
  ['todos', '/studio/todos'],
  ['todo', 'todo.add'],
  ['budgets', '/studio/budgets'],
  ['budget', 'budget.add'],
  ['metrics', '/studio/metrics'],
  ['metric', 'block.add.metric'],
  ['templates', '/studio/templates'],
  ['reflection', 'template.fillOf'],
  ['reflections', '/studio/reflections'],
  ['excel', '/studio/export'],
  ['settings', '/settings'],
  ['delete all', 'backup.deleteAll'],
  ['categories', '/settings/categories'],
  ['import', '/settings/import'],
  ['import question', { name: 'import.choose', files: IMPORTED_FILES }, { says: 'import.questions.order' }],
  ['import preview', 'import.answers.order.dmy'],
  ['import answers', 'import.topics.order'],
  ['import columns', CLOSE, { row: /^times\.csv/ }],
  ['import rows', CLOSE, 'import.reasons.interrupted'],
  ['import category', CLOSE, { row: /^Pottery, .*(New|新建)$/ }],
  ['resumed draft', '/', 'ledger.openLive', 'block.add.expense', '/'],
  ['waiting draft', '/settings', 'common.back'],
  ['words of a draft', 'draft.discard'],
  ['missing page', 'discard.confirm', '/nowhere'],
  ['notice', '/', 'ledger.stop'],
  ['history', '/settings/history'],
  ['going back', 'steps.stop'],
  ['clock behind', '/', { now: '14:00' }],
  ['clock repair', 'ledger.repair.action'],
  ['backup reminder', '/', { now: '2026-06-19 10:00' }, { says: 'backup.backUp' }],
  ['backup ready', '/settings', 'backup.backUp', { says: 'backup.readyTitle' }],
  ['automatic backup', CLOSE, 'backupFolder.title'],
  ['backup folder', 'backupFolder.choose', { says: 'backup.noted' }],
  ['days of a folder', CLOSE, 'backupFolder.restoreFrom', { says: 'backupFolder.whichDay' }],
  ['restore', { row: /\d (blocks|个时间块)$/ }, { says: 'backup.restoreTitle' }],
];

/** These come last, since they end with `damage` to the file. */
const SAFETY_STOPS = [
  ['safety copies', '/settings/copies'],
  ['going back to a copy', 'recovery.goBack'],
  ['will not open', { damage: leafOf('profile') }, '/'],
  ['recover', 'recovery.recover', { says: 'recovery.confirm' }],
];

/** Matches a label that starts with the key's wording, whatever fills its placeholders. */
export function labelPattern(key, language) {
  const wording = i18n.getResource(language, 'translation', key);
  return new RegExp(`^${wording.replace(/[.*+?()]/g, '\\$&').replace(/{{.*?}}/g, '.+')}($|[,，、:])`);
}

export const isAddress = (step) => typeof step === 'string' && step.startsWith('/');

function act({ app, page, language, raw }, step) {
  const { name = step, role, key, now, row, says, damage, files } = step;
  if (damage) return installDatabase(page, damage(raw.serialize()));
  if (row) return app.tap(row);
  if (says) return page.getByText(labelPattern(says, language)).filter({ visible: true }).first().waitFor();
  if (files) page.once('filechooser', (chooser) => chooser.setFiles(files));
  if (key) return page.keyboard.press(key);
  if (now) return app.setNow(now);
  if (isAddress(step)) return page.goto(step).then(() => page.getByRole('heading').first().waitFor());
  return app.tap(labelPattern(name, language), role);
}

/** Takes one step of the tour, and waits for what it opens. */
export const takeStep = (context, step) => act(context, step).then(() => comeToRest(context.page));

export const idsIn =
  (raw) =>
  (table, condition = 'TRUE') =>
    raw.prepare(`SELECT min(id) FROM ${table} WHERE ${condition}`).pluck().get();

/** Walks through the app, which must hold `raw`'s well-filled ledger, and calls `visit(name)` at each stop. */
export async function tourApp({ app, page, language, raw }, visit) {
  await installFolderPicker(page);
  for (const [name, ...steps] of [...stopsOf(idsIn(raw)), ...SAFETY_STOPS]) {
    for (const step of steps) await takeStep({ app, page, language, raw }, step);
    await page
      .getByRole('progressbar', { name: labelPattern('common.loading', language) })
      .first()
      .waitFor({ state: 'hidden' });
    await visit(name);
  }
}

import { deleteListing } from '../../src/services/directory';
import { deleteBlock, moveBoundary, startBlock } from '../../src/services/ledgerEdits';
import { expect, test } from '../support/browserApp';
import { readDatabase } from '../support/browserDatabase';
import { comeToRest } from '../support/browserRest';
import { at } from '../support/ledger';
import { pointOn, touchAndHold } from '../support/touches';

const HISTORY = '/settings/history';
const STEP = /^(Moved|Deleted|Started) /;
const expectSteps = (page, labels) =>
  expect
    .poll(() => page.getByRole('button', { name: STEP }).evaluateAll((rows) => rows.map((row) => row.ariaLabel)))
    .toEqual(labels);

/** Four steps, the first three yesterday evening. */
async function seed(ledger) {
  const { env, addBlock } = ledger;
  const sam = await ledger.addNamed('person', 'Samwise');
  const work = await addBlock('Work', '2026-06-05 09:00', '2026-06-05 12:00');
  const lunch = await addBlock('Lunch', '2026-06-05 12:00', '2026-06-05 13:00', { links: [sam] });
  const rest = await addBlock('Rest', '2026-06-08 21:00', '2026-06-08 22:00', { note: 'A secret', links: [sam] });
  ledger.setNow('2026-06-09 20:00');
  await moveBoundary(env, { blockIds: [work.id, lunch.id], atSec: at('2026-06-05 12:30') });
  await deleteListing(env, 'person', sam.refId);
  await deleteBlock(env, { blockId: rest.id });
  ledger.setNow('17:30');
  await startBlock(env, { categoryId: ledger.category.Reading });
}

test('Undo outlives a restart, asks before a step over an hour old, and shows the day that it changed', async ({
  app,
  page,
}) => {
  await app.launch({ seed });
  await app.tap('Undo');
  await expect(page.getByRole('status')).toContainText('Undone: Started Reading at 17:30');
  await page.reload();
  await app.tap('Undo');
  const question = page.getByRole('alertdialog');
  await expect(question).toContainText('Deleted Rest, 8 Jun, 21:00–22:00');
  await expect(question).toContainText('You did this at 9 Jun 20:00.');
  await app.tap('Cancel');
  await expect(app.control(/^Choose a day: Wednesday/)).toBeVisible();
  await app.tap('Undo');
  await app.tap(question.getByRole('button', { name: 'Undo' }));
  await expect(app.control('Choose a day: Monday 8 June 2026')).toBeVisible();
  await expect(app.control('Rest, 21:00 to 22:00, 1 h').getByText('A secret')).toBeInViewport();
});

test('holding Undo opens History, which goes back and forward to any step', async ({ app, page }) => {
  await app.launch({ seed });
  await touchAndHold(page, await pointOn(app.control('Undo')), { whileHeld: () => page.waitForURL(HISTORY) });
  await expectSteps(page, [
    'Started Reading at 17:30, 17:30',
    'Deleted Rest, 8 Jun, 21:00–22:00, 9 Jun 20:00',
    'Deleted person “Samwise”, 9 Jun 20:00',
    'Moved Work / Lunch to 5 Jun 12:30, 9 Jun 20:00',
  ]);
  await app.tap(/^Moved /);
  await expect(page.getByRole('alertdialog')).toContainText('The 3 steps after it are undone too.');
  await app.tap('Undo');
  await expect(page.getByRole('button', { name: /Undone · / })).toHaveCount(4);
  await app.tap('Back');
  await expect(app.control('Lunch, 12:00 to 13:00, 1 h')).toContainText('Samwise');
  await expect(app.text('Nothing running')).toBeVisible();

  await page.goto(HISTORY);
  await app.tap(/^Deleted person/);
  await expect(page.getByRole('alertdialog')).toContainText('The step before it is redone too.');
  await app.tap('Redo');
  await expect(page.getByRole('button', { name: /Undone · / })).toHaveCount(2);
  await app.tap('Undo: 2 steps redone, up to: Deleted person “Samwise”');
  await expect(page.getByRole('button', { name: /Undone · / })).toHaveCount(4);
});

test('clearing History keeps the records, and leaves nothing of what was deleted in the file', async ({
  app,
  page,
}) => {
  await app.launch({ seed, url: HISTORY });
  await app.tap('Clear history');
  expect((await readDatabase(page)).includes('A secret')).toBe(true);
  await app.tap('Clear history');
  await expect(page.getByText(/^What you change is listed here/)).toBeVisible();
  await comeToRest(page);
  const file = await readDatabase(page);
  expect(['A secret', 'Samwise'].filter((words) => file.includes(words))).toEqual([]);
  await app.tap('Back');
  await expect(app.control(/^Reading, 17:30 to now/)).toBeVisible();
  await expect(app.control('Undo')).toBeDisabled();
});

test('steps expire after seven days', async ({ app, page }) => {
  await app.launch({ seed, url: HISTORY, now: '2026-06-16 20:01' });
  await expectSteps(page, ['Started Reading at 10 Jun 17:30, 10 Jun 17:30']);
});

import { saveTagPath } from '../../src/services/directory';
import { WCAG_AA, findViolations } from '../support/accessibility';
import { expect, test } from '../support/browserApp';

const SEARCH = 'Search everything';
const listedBlocks = (page) => page.getByRole('button', { name: /, \d+ \w+ 2026, \d\d:\d\d–/ });

async function seed(ledger) {
  const sam = await ledger.addNamed('person', 'Sam');
  const clients = { kind: 'tag', refId: (await saveTagPath(ledger.env, 'work/clients')).id };
  await ledger.addBlock('Friends', '2026-06-02 19:00', '2026-06-02 20:00', { links: [sam] });
  await ledger.addBlock('Reading', '2026-06-09 09:00', '2026-06-09 12:00', { links: [clients], emotion: -1 });
  await ledger.addBlock('Lunch', '12:00', '13:00', { links: [sam], emotion: 2, entries: [{ amountMinor: 1250 }] });
  const budget = { name: 'Client hours', kind: 'time', scopeType: 'tag', period: 'week', limitValue: 60 };
  await ledger.addRow('budgets', { ...budget, scopeId: clients.refId });
}

test('check 7: two blocks of an hour, apart, are 2 meetings and 2 h', async ({ app, page }) => {
  await app.launch({ seed });
  await app.tap('Index', 'tab');
  await app.tap('People', 'tab');
  await app.tap(/^Sam/);
  await expect(app.control('Meetings: 2', 'group')).toBeVisible();
  await expect(app.control('Total hours: 2 h', 'group')).toBeVisible();
  await expect(listedBlocks(page)).toHaveCount(2);
});

test('check 10: searching "work" lists the block tagged work/clients', async ({ app, page }) => {
  await app.launch({ url: '/directory', seed });
  await expect(page.getByRole('searchbox')).toHaveCount(1);
  await app.field(SEARCH).fill('work');
  await expect(listedBlocks(page)).toHaveAccessibleName(/^Reading, 9 Jun 2026.*#work\/clients/);
  await app.field(SEARCH).fill('nowhere');
  await expect(app.text('Nothing matches. Try fewer letters.')).toBeVisible();
});

test('Review pages through periods, and a ranked entry opens its blocks of that period', async ({ app, page }) => {
  await app.launch({ url: '/review', seed });
  for (const figure of ['Recorded: 4 h', 'Unrecorded: 62 h', 'Spent in EUR: €12.50']) {
    await expect(app.control(figure, 'group')).toBeVisible();
  }
  await expect(app.control('Next period')).toBeDisabled();
  await app.tap('Previous period');
  await app.tap('People', 'tab');
  await expect(app.control('Recorded: 1 h', 'group')).toBeVisible();
  await app.tap(/^Sam, 1 h/);
  await expect(listedBlocks(page)).toHaveAccessibleName(/^Friends, 2 Jun 2026/);
  await app.tap('Back');
  await app.tap('Quarter', 'tab');
  await expect(app.text('Q2 2026')).toBeVisible();
  await expect(app.control(/^Sam, 2 h/)).toBeVisible();
});

test('a place is added with a note, and a second of that name is refused', async ({ app }) => {
  await app.launch({ url: '/directory', seed });
  await app.tap('Places', 'tab');
  for (const name of ['Café', 'CAFÉ ']) {
    await app.tap('Add place');
    await app.field('Name').fill(name);
    await app.field('Note').fill('By the canal');
    await app.tap('Save');
  }
  await expect(app.text('“Café” already exists.')).toBeVisible();
  await app.field('Name').fill('Park');
  await app.tap('Save');
  await app.tap('Park');
  await expect(app.control('Visits: 0', 'group')).toBeVisible();
  await expect(app.text('By the canal')).toBeVisible();
});

test('a tag is added by its path, moved, and deleted with what depends on it', async ({ app, page }) => {
  await app.launch({ url: '/directory', seed });
  await app.tap('Tags', 'tab');
  await app.tap('Add tag');
  await app.field('Path').fill('old/2020');
  await app.tap('Save');
  await expect(app.control('old/2020')).toBeVisible();
  await app.tap('Expand work');
  await app.tap('work/clients');
  await app.tap('Edit tag');
  await app.tap('Inside: work');
  await app.tap('old', 'radio');
  await app.tap('Save');
  await expect(app.control('old/clients', 'heading')).toBeVisible();
  await app.tap('Back');
  await app.tap('old');
  await app.tap('Edit tag');
  await app.tap('Delete');
  await expect(page.getByRole('alertdialog')).toContainText(/2 tags inside it[^]*1 block[^]*budget.*Client hours/);
  await app.tap('Delete');
  await expect(app.control('work')).toBeVisible();
  await expect(app.control(/^old/)).toHaveCount(0);
});

test('Review and the Index pass axe', async ({ app, page }) => {
  const steps = [
    ['Index', 'tab'],
    ['Tags', 'tab'],
    ['work', 'button'],
    ['Edit tag', 'button'],
    ['Close', 'button'],
  ];
  await app.launch({ url: '/review', seed });
  await app.control('Recorded: 4 h', 'group').waitFor();
  for (const [name, role] of steps) {
    await app.control(name, role).waitFor();
    expect(await findViolations(page, WCAG_AA)).toEqual([]);
    await app.tap(name, role);
  }
});

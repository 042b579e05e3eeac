import { saveMetricDef } from '../../src/services/metrics';
import { saveOwner } from '../../src/services/profile';
import { WCAG_AA, findViolations } from '../support/accessibility';
import { expect, test } from '../support/browserApp';

const AMBER = 'rgb(232, 184, 48)';

test('check 8: 85.00 spent of a weekly 100.00 shows 85% in amber', async ({ app, page }) => {
  await app.launch({
    async seed(ledger) {
      const budget = { name: 'Food', kind: 'money', scopeType: 'all', period: 'week', currency: 'EUR' };
      await ledger.addRow('budgets', { ...budget, limitValue: 10000 });
      const entries = [{ amountMinor: 8500 }, { amountMinor: 900, currency: 'GBP' }];
      await ledger.addBlock('Lunch', '12:00', '13:00', { entries });
    },
  });
  await app.tap('Studio', 'tab');
  const slab = app.control(/^Food, This week, 85%, €85.00 of €100.00, Near the limit: €15.00 left, Not counted: £9.00/);
  await expect(app.text('85%')).toHaveCSS('color', AMBER);
  await expect(slab.locator('[style*="width: 85%"]')).toHaveCSS('background-color', AMBER);
  expect(await findViolations(page, WCAG_AA)).toEqual([]);

  await slab.tap();
  await app.field('Limit').fill('0');
  await app.tap('Save');
  await expect(app.text('The limit must be more than 0.')).toBeVisible();
  await app.field('Limit').fill('84,99');
  await app.tap('Save');
  await expect(app.text('Over the limit by €0.01')).toBeVisible();
});

test('check 9: Start now makes an open todo the live block', async ({ app, page }) => {
  await app.launch({
    now: '10:00',
    seed: (ledger) => ledger.addRow('todos', { title: 'Report', categoryId: ledger.category.Work }),
  });
  await app.tap('Previous day');
  await app.tap('Studio', 'tab');
  await app.tap('Todos, 1 to do');
  await app.tap('Start now: Report');
  await expect(app.control(/^Work, 10:00 to now/)).toBeVisible();
  await app.tap('Studio', 'tab');
  await app.tap('Todos, 1 to do');
  await expect(app.control('Report, Work, In progress')).toBeVisible();
  await expect(app.control('Live now: Report')).toBeDisabled();
  expect(await findViolations(page, WCAG_AA)).toEqual([]);

  await app.tap('Done: Report', 'checkbox');
  await app.tap('Done', 'tab');
  await expect(app.control('Report, Work, Done 10 Jun 2026')).toBeVisible();
  await app.tap('Done: Report', 'checkbox');
  await app.tap('To do', 'tab');
  await app.tap('Report, Work, In progress');
  await app.tap('Delete');
  await app.tap('Delete');
  await expect(page.getByText(/^Nothing to do/)).toBeVisible();
});

test('a time budget on a tag follows the live block', async ({ app }) => {
  await app.launch({
    now: '10:00',
    url: '/studio',
    seed: async (ledger) => ledger.addBlock('Work', '09:00', null, { links: [await ledger.addNamed('tag', 'acme')] }),
  });
  await app.tap('Add budget');
  await app.field('Name').fill('Acme');
  await app.tap('Time', 'radio');
  await app.field('Hours').fill('2');
  await app.tap('Day', 'radio');
  await app.tap('A tag', 'radio');
  await app.tap('Tag: Select');
  await app.tap('acme', 'radio');
  await app.tap('Save');
  await expect(app.control(/^Acme, Today · acme, 50%, 1 h of 2 h/)).toBeVisible();
  await app.setNow('11:10');
  await expect(app.text('Over the limit by 10 min')).toBeVisible();
});

test('a metric is charted, and deleting it says how many blocks it touches', async ({ app, page }) => {
  await app.launch({
    url: '/studio/metrics',
    async seed(ledger) {
      const { id } = await saveMetricDef(ledger.env, {
        name: 'Balance',
        unit: 'kcal',
        type: 'number',
        aggregate: 'sum',
      });
      await ledger.addBlock('Rest', '2026-06-01 09:00', '2026-06-01 10:00', {
        metrics: [{ metricId: id, value: -300 }],
      });
      await ledger.addBlock('Rest', '09:00', '10:00', { metrics: [{ metricId: id, value: 120.5 }] });
    },
  });
  await expect(app.control('Balance: 1 Jun -300 kcal, 10 Jun 120.5 kcal', 'img')).toBeVisible();
  await expect(app.text('-179.5 kcal')).toBeVisible();
  expect(await findViolations(page, WCAG_AA)).toEqual([]);
  await app.tap('Previous period');
  await expect(page.getByText(/^No values in this period/)).toBeVisible();
  await app.tap('Edit Balance');
  await app.tap('Delete');
  await expect(page.getByText(/taken off 2 blocks, which stay/)).toBeVisible();
  await app.tap('Delete');
  await expect(page.getByText(/^Track any number/)).toBeVisible();
});

test('a reflection outlives its template, and can still be edited', async ({ app, page }) => {
  await app.launch({ url: '/studio/templates', seed: () => {} });
  await app.tap('Add template');
  await app.field('Name').fill('Evening');
  await app.field('Prompts, one on each line').fill('Best?\nWorst?');
  await app.tap('Save');
  await app.tap('Fill in Evening');
  await app.field('Worst?').fill('Rain');
  await app.tap('Save');
  await app.tap('Edit Evening');
  await app.tap('Delete');
  await app.tap('Delete');
  await expect(app.control('Fill in Evening')).toBeHidden();

  await page.goto('/studio/reflections');
  await app.tap('Edit reflection: Evening, 10 Jun 2026');
  await expect(app.field('Worst?')).toHaveValue('Rain');
  await app.field('Best?').fill('Soup');
  await app.tap('Save');
  await expect(app.control('Add reflection')).toBeVisible();
  await expect(app.text('Soup')).toBeVisible();
  expect(await findViolations(page, WCAG_AA)).toEqual([]);
  await page.goto('/diary');
  await expect(app.text('Soup')).toBeVisible();
});

test('built-in templates read in the app’s language', async ({ app }) => {
  await app.launch({ url: '/studio/templates', seed: ({ env }) => saveOwner(env, { language: 'zh-CN' }) });
  await app.tap('填写GROW');
  await expect(app.field('目标：你想达成什么？')).toBeVisible();
});

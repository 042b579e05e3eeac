import { expect, test } from '../support/browserApp';

test('a second tab explains itself, and carries on when the first closes', async ({ app, page, context }) => {
  await app.launch({ seed: () => {} });
  await expect(app.control('Ledger', 'tab')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByRole('tab', { name: 'Ledger' })).toBeVisible();
});

test('a browser with no storage says what it needs, and offers nothing that would fail', async ({ app, page }) => {
  await page.addInitScript(() => delete Navigator.prototype.storage);
  await app.launch();
  await expect(page.getByText(/^This browser cannot keep a ledger here/)).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Try again']);
});

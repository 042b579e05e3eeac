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

import { expect, test } from '../support/browserApp';

test.use({ locale: 'en-US' });

test('the 12-hour clock holds at once and after a restart, and takes times as they are typed', async ({
  app,
  page,
}) => {
  await app.launch({ seed: (ledger) => ledger.addBlock('Work', '13:00', '14:00') });
  await expect(app.text('Wed, Jun 10')).toBeVisible();
  await app.tap('Diary', 'tab');
  await expect(page.getByText(/From 13:00 to 14:00/)).toBeVisible();
  await app.tap(/^Settings/);
  await app.tap('Clock, 24-hour');
  await app.tap('12-hour', 'radio');
  await app.tap('Back');
  await expect(page.getByText(/From 1:00\spm to 2:00\spm/)).toBeVisible();

  await page.goto('/');
  await app.tap(/^Work, 1:00\spm to 2:00\spm/);
  await app.field('Start time').fill('');
  await app.field('Start time').pressSequentially('11:15am');
  await app.field('End time').fill('5');
  await expect(page.getByText(/^Read as 5:00\spm$/)).toBeVisible();
  await app.tap('Save');
  await expect(app.control(/^Work, 11:15\sam to 5:00\spm, 5 h 45 min/)).toBeVisible();
});

import { expect, test } from '../support/browserApp';
import { expectBands } from '../support/timeline';
import { pointOn, touchAndHold } from '../support/touches';

test('a day kept by someone careless is right', async ({ app, page }) => {
  test.setTimeout(240_000);
  const start = async (category) => {
    await app.doubleTap('Start block');
    await app.doubleTap(category);
  };
  async function type(label, keys) {
    await app.field(label).selectText();
    await page.keyboard.type(keys);
  }

  await test.step('every tap is a double tap', async () => {
    await app.launch({ now: '07:00' });
    await app.doubleTap('Start');
    await expect(app.text('Nothing running')).toBeVisible();
    await app.setNow('07:00');
    await start('Breakfast');
    await app.setNow('08:00');
    await start('Work');
  });

  await test.step('the night is filled in with a wrong end first', async () => {
    await app.doubleTap(/^Unrecorded, 00:00 to 07:00/);
    await type('To time', '900');
    await expect(page.getByText(/^Kept to 07:00/)).toBeVisible();
    await app.doubleTap('Sleep');
  });

  await test.step('the wrong category is tapped, and its few seconds are dropped', async () => {
    await app.setNow('12:00');
    await start('Chores');
    await app.setNow('12:00:20');
    await start('Lunch');
    await app.doubleTap(/^Drop \d+ s/);
  });

  await test.step('lunch gets a name, a note and a sum in another currency', async () => {
    await app.doubleTap(/^Open the live block: Lunch/);
    await app.doubleTap('Add people');
    await page.getByRole('searchbox').fill('José');
    await app.doubleTap('Done');
    await app.doubleTap('Add expense');
    await app.field('Amount').fill('€ 12,50+3.20');
    await app.doubleTap('Save');
    await app.doubleTap('Change to EUR');
    await app.field('Note').fill('Soup');
    await app.doubleTap('Save');
    await expect(page).toHaveURL('/');
  });

  await test.step('a switch is remembered late, and a flick over the margin moves nothing', async () => {
    await app.setNow('13:20');
    await start('Reading');
    await app.doubleTap('Start block');
    await app.doubleTap('Other time', 'radio');
    await type('Started time', '1300');
    await app.doubleTap('Reading');
    await touchAndHold(page, await pointOn(app.control(/^Move the boundary with Reading/)), { byY: 150 });
  });

  await test.step('lunch is deleted by mistake, and brought back hours and a restart later', async () => {
    await page.reload();
    await app.doubleTap(/^Lunch, 12:00/);
    await app.doubleTap('Delete');
    await app.doubleTap(page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }));
    await expect(app.control('Unrecorded, 12:00 to 13:00, 1 h')).toBeVisible();
    await app.setNow('17:00');
    await page.reload();
    await app.doubleTap('Undo');
    await expect(page.getByRole('alertdialog')).toContainText('Deleted Lunch, 12:00–13:00');
    await app.doubleTap(page.getByRole('alertdialog').getByRole('button', { name: 'Undo' }));
  });

  await test.step('the evening is recorded while the clock is a year ahead, and repaired', async () => {
    await app.setNow('2027-06-10 18:00');
    await start('Dinner');
    await app.doubleTap(/^Open the live block: Dinner/);
    await app.doubleTap('Add people');
    await page.getByRole('searchbox').fill('jose');
    await app.doubleTap('Done');
    await app.doubleTap('Save');
    await app.setNow('2027-06-10 19:00');
    await start('Rest');
    await app.setNow('22:00');
    await app.doubleTap('Repair');
    await app.doubleTap('Move them back');
  });

  await app.setNow('2026-06-11 00:05');
  await app.tap('Previous day');
  await expectBands(page, [
    'Sleep, 00:00 to 07:00, 7 h',
    'Breakfast, 07:00 to 08:00, 1 h',
    'Work, 08:00 to 12:00, 4 h',
    'Lunch, 12:00 to 13:00, 1 h',
    'Reading, 13:00 to 18:00, 5 h',
    'Dinner, 18:00 to 19:00, 1 h',
    'Rest, 19:00 to 24:00, 5 h',
  ]);
  await expect(app.text('24 h recorded')).toBeVisible();
  await expect(app.control(/^Lunch, 12:00/)).toContainText(/€15\.70.*José.*Soup/);
  await app.tap('Index', 'tab');
  await app.tap('People', 'tab');
  await expect(page.getByRole('button', { name: /^jos[eé],/i })).toHaveText([/José2 h/]);
});

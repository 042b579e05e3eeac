import { expect, test } from '../support/browserApp';
import { expectBands } from '../support/timeline';

const ROUTINE = [
  '7:00;7:40;breakfast',
  '7.40;8.30;Commute',
  '8:30;12:00; Work',
  '12:00;12:45;Lunch',
  '12:45;17:00;work',
  '17:00;19:00;Pottery',
  '19:00;23:00;Rest',
  '23:00;7:00;Sleep',
];
const rowsOf = (day) => ROUTINE.map((row, index) => `${index ? '' : `2026-06-0${day}`};${row}`);
const SHEET = ['\ufeffDate;From;To;Activity', ...[1, 2, 3, 4, 5, 6, 7, 8, 9].flatMap(rowsOf), 'Total;;;'].join('\r\n');

test('a newcomer imports a sheet and keeps three careless days', async ({ app, page }) => {
  test.setTimeout(240_000);
  async function switchTo(category) {
    await app.doubleTap(`Switch to ${category}`);
    await expect(app.control(new RegExp(`^Undo: Started ${category}`))).toBeVisible();
  }
  async function comeBack(now) {
    await app.setNow(now);
    await page.reload();
  }

  await test.step('the sheet already knows what comes next', async () => {
    await app.launch({ now: '07:20' });
    await app.tap('Import from another app');
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Choose files')]);
    await chooser.setFiles({ name: 'days.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) });
    await app.doubleTap('Import');
    await expect(app.text('Imported 72 blocks')).toBeVisible();
    await switchTo('Breakfast');
    await app.doubleTap('Start from 07:00');
  });

  await test.step('on the first day, work is left running until the evening', async () => {
    await app.setNow('07:45');
    await switchTo('Commute');
    await app.setNow('08:30');
    await switchTo('Work');
    await comeBack('21:00');
    await app.doubleTap('Catch up');
    await app.doubleTap('Ended at 12:00');
    await app.doubleTap('Fill as usual');
    await app.doubleTap('Save');
    await expect(app.text('No gaps')).toBeVisible();
  });

  await test.step('the second day is forgotten, and caught up on the third', async () => {
    await comeBack('2026-06-12 09:00');
    await app.doubleTap('Catch up');
    await app.doubleTap(/^Ended at .*23:00/);
    await app.doubleTap('Fill as usual');
    await page.reload();
    await app.doubleTap('Save');
    await expect(app.control(/^Open the live block: Work/)).toBeVisible();
  });

  await test.step('a wrong switch is undone, and a note outlives a reload', async () => {
    await app.setNow('2026-06-12 12:05');
    await app.doubleTap(/^Switch to (?!Lunch)/);
    await app.doubleTap(/^Undo: Started/);
    await switchTo('Lunch');
    await app.doubleTap('Note on the live block');
    await app.field('Note').fill('Noodles by the canal');
    await comeBack('2026-06-12 12:30');
    await app.doubleTap('Save');
  });

  await test.step('all three days read back whole', async () => {
    await app.tap('Previous day');
    await expectBands(page, [
      'Sleep, 00:00 to 07:00, 7 h',
      'Breakfast, 07:00 to 07:40, 40 min',
      'Commute, 07:40 to 08:30, 50 min',
      'Work, 08:30 to 12:00, 3 h 30 min',
      'Lunch, 12:00 to 12:45, 45 min',
      'Work, 12:45 to 17:00, 4 h 15 min',
      'Pottery, 17:00 to 19:00, 2 h',
      'Rest, 19:00 to 23:00, 4 h',
      'Sleep, 23:00 to 24:00, 1 h',
    ]);
    await app.tap('Review', 'tab');
    await expect(app.control('Unrecorded: 0 min', 'group')).toBeVisible();
    await app.tap('Index', 'tab');
    await page.getByRole('searchbox').fill('noodles');
    await expect(page.getByText(/^1 block · 2\d min/)).toBeVisible();
  });
});

import { screen } from 'expo-router/testing-library';
import { killAndLaunch, launchApp, tap, typeInto } from '../support/phoneApp';
import { liveUsualDays } from '../support/usualDays';

test('a forgotten block is caught up, the rest is drafted and corrected, and the live block takes a note', async () => {
  const ledger = await launchApp({
    now: '12:50',
    seed: (seeded) => liveUsualDays(seeded, { days: 3, until: '08:30' }),
  });
  await tap('Catch up');
  await tap('Ended at 09:30');
  await tap('Rest');
  await tap('Fill as usual');
  await tap(/^Reading \(draft\)/);
  await tap('Friends');
  expect((await ledger.outline()).at(-1)).toBe('Rest 09:30-09:45');
  await tap('Save');
  await tap('No thanks');
  await tap('Note on the live block');
  await typeInto('Note', 'Round the park');
  await tap('Save');

  expect((await ledger.outline()).slice(-7)).toEqual([
    'Work 08:30-09:30',
    'Rest 09:30-09:45',
    'Work 09:45-10:30',
    'Friends 10:30-11:00',
    'Work 11:00-12:00',
    'Lunch 12:00-12:45',
    'Exercise 12:45-live',
  ]);
  expect((await ledger.blocks()).at(-1).note).toBe('Round the park');
  expect(screen.getByText('No gaps')).toBeTruthy();
});

test('a waiting draft lets go of a category that is gone', async () => {
  const ledger = await launchApp({ now: '07:30', seed: (seeded) => liveUsualDays(seeded, { days: 2 }) });
  await tap(/^Unrecorded, /);
  await tap('Fill as usual');
  const { Breakfast, Lunch } = ledger.category;
  ledger.handle.raw.prepare('UPDATE blocks SET category_id = ? WHERE category_id = ?').run(Lunch, Breakfast);
  ledger.handle.raw.prepare('DELETE FROM categories WHERE id = ?').run(Breakfast);
  await killAndLaunch();
  await tap('Save');
  expect((await ledger.outline()).slice(-2)).toEqual(['Sleep 22:30-06:45', 'Chores 07:15-live']);
});

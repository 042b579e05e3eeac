import { addDays } from '../../src/domain/dates';
import { saveOwner } from '../../src/services/profile';
import { TODAY } from './ledger';

/** Five like days, and today as far as Work, live since 09:00. Reminders are on, unless the `profile` says otherwise. */
export async function seedWorkingDays({ env, addBlock }, { bedtime = '23:00', ...profile } = {}) {
  const day = [
    ['Breakfast', '07:00'],
    ['Work', '09:00'],
    ['Lunch', '12:30'],
    ['Reading', '13:30'],
    ['Dinner', '18:00'],
    ['Sleep', bedtime],
  ];
  const starts = [-5, -4, -3, -2, -1, 0]
    .flatMap((days) => day.map(([name, time]) => [name, `${addDays(TODAY, days)} ${time}`]))
    .slice(0, -4);
  for (const [index, [name, start]] of starts.entries()) await addBlock(name, start, starts[index + 1]?.[1] ?? null);
  await saveOwner(env, { reminders: 'on', ...profile });
}

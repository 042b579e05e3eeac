import { inScratch } from '../../bench/harness/ledgers';
import { chanceFor } from '../../bench/life/chance';
import { killWhileWriting } from '../support/killing';

test('a writer killed at random moments leaves no half edit, step or Undo, and loses none that it acknowledged', async () => {
  const outcome = await inScratch((directory) => killWhileWriting({ directory, times: 8, random: chanceFor(7).next }));
  expect(outcome.acknowledged).toBeGreaterThanOrEqual(8);
  expect(outcome.faults).toEqual([]);
});

import fc from 'fast-check';
import { isAtNight } from '../../src/domain/habits/night';
import { planNotifications } from '../../src/domain/reminders/schedule';
import { dateAt, timeAt } from '../../src/domain/zones';
import en from '../../src/i18n/locales/en';
import { archiveCategory } from '../../src/services/categories';
import { deleteBlock, startBlock, stopBlock } from '../../src/services/ledgerEdits';
import { saveOwner } from '../../src/services/profile';
import { REMINDER_KINDS, loadNotifications, loadSituation, startAfter } from '../../src/services/reminders';
import { formatIn } from '../support/format';
import { itemForms } from '../support/itemForms';
import { ZONE, at, createLedger, refusal } from '../support/ledger';
import { seedWorkingDays } from '../support/workingDays';

let ledger, env;
async function open(options) {
  ledger = await createLedger({ now: '09:30' });
  ({ env } = ledger);
  await seedWorkingDays(ledger, options);
}

const planned = () => loadNotifications(env, formatIn());
const stamp = (sec) => `${dateAt(sec, ZONE).slice(8)} ${timeAt(sec, ZONE)}`;
const outline = async () => (await planned()).map(({ atSec, title }) => `${stamp(atSec)} ${title}`);

async function start(name, time) {
  ledger.setNow(time);
  await startBlock(env, { categoryId: ledger.category[name] });
}

test('there are none until they are turned on, and none of a muted kind', async () => {
  await open({ reminders: 'unasked' });
  expect(await planned()).toEqual([]);
  await saveOwner(env, { reminders: 'on', mutedRemindersJson: '["evening"]' });
  expect(await outline()).toEqual(['10 13:22 Still Work?']);
});

test('every kind has a title and discreet wording', () => {
  expect(
    REMINDER_KINDS.filter((kind) => !en.reminders.kinds[kind]?.title || !en.reminders.kinds[kind].discreet),
  ).toEqual([]);
});

test('an item’s warranty and upkeep each send one, which names no record while the lock is on', async () => {
  await open({ mutedRemindersJson: '["still","evening"]' });
  const { add, plan, retire } = itemForms(() => ledger);
  const id = await add({ warrantyUnit: 'date', warrantyEndsOn: '2026-07-20' });
  await plan(id, { every: '2' });
  await plan(id, { label: 'Service', every: '1', unit: 'months', doneOn: '2026-05-25' });
  await startBlock(env, { categoryId: ledger.category.Exercise, links: [{ kind: 'item', refId: id }] });
  expect((await planned()).map(({ atSec, title, body, target }) => [stamp(atSec), title, body, target.href])).toEqual([
    ['10 11:30', 'Bike', 'Chain oil is due', `/item/${id}`],
    ['20 10:00', 'Bike', 'Its warranty ends on 20 Jul 2026. Anything to claim?', `/item/${id}`],
    ['25 10:00', 'Bike', 'Service is due', `/item/${id}`],
  ]);

  await saveOwner(env, { isLockEnabled: true });
  expect((await planned()).map(({ title, body }) => title + body)).toEqual(
    Array(3).fill('One of your items needs attention'),
  );
  await retire(id);
  expect(await planned()).toEqual([]);
});

describe('Still Work?', () => {
  beforeEach(() => open({ mutedRemindersJson: '["evening"]' }));

  test('offers what is likeliest next, but neither the live category nor an archived one', async () => {
    await archiveCategory(env, ledger.category.Dinner);
    const [{ body, buttons }] = await planned();
    const titles = buttons.map(({ title }) => title);
    expect(body).toBe('It has been running since 09:00.');
    expect(buttons[0]).toEqual({ id: ledger.category.Lunch, title: 'Lunch' });
    expect(titles).toHaveLength(3);
    expect(titles.filter((title) => ['Work', 'Dinner'].includes(title))).toEqual([]);
  });

  test('asks once more when the block is overlong, then leaves it, and never asks with nothing live', async () => {
    ledger.setNow('13:30');
    expect(await outline()).toEqual(['10 14:15 Still Work?']);
    ledger.setNow('14:30');
    expect(await outline()).toEqual([]);
    await start('Lunch', '14:31');
    await stopBlock(env);
    expect(await outline()).toEqual([]);
  });

  test('waits for the morning, and then says which day the block began', async () => {
    await start('Lunch', '22:00');
    expect(await planned()).toMatchObject([
      { atSec: at('2026-06-11 07:05'), body: 'It has been running since 10 Jun 22:00.' },
    ]);
  });
});

describe('the evening', () => {
  const wholeDay = async () => {
    for (const [name, time] of [
      ['Lunch', '12:30'],
      ['Reading', '13:30'],
      ['Dinner', '18:00'],
    ])
      await start(name, time);
  };
  const tonight = async () => (await planned()).find(({ id }) => id === 'evening.2026-06-10');

  test('is left in peace after a whole day, and counts a gap', async () => {
    await open();
    await wholeDay();
    expect(await tonight()).toBeUndefined();
    await deleteBlock(env, { blockId: (await ledger.blocks()).at(-3).id });
    expect(await tonight()).toMatchObject({
      atSec: at('21:00'),
      title: 'Today has gaps',
      body: expect.stringMatching(/^1 h unrecorded/),
    });
  });

  test('foresees the gap after Stop, for three evenings', async () => {
    await open();
    await stopBlock(env);
    expect(await outline()).toEqual([10, 11, 12].map((day) => `${day} 21:00 Today has gaps`));
    expect((await tonight()).body).toMatch(/^11 h 30 min/);
  });

  test('counts a forgotten block, which leaves no gap', async () => {
    await open();
    expect((await tonight()).title).toBe('A block was left running');
  });

  test('comes well before an early bedtime', async () => {
    await open({ bedtime: '20:30' });
    expect((await tonight()).atSec).toBe(at('19:15'));
  });

  test('does not come to someone who went to bed early just today', async () => {
    await open();
    await stopBlock(env);
    await start('Sleep', '20:00');
    expect(await tonight()).toBeUndefined();
  });
});

test('whatever is started whenever, no reminder is past, or within an hour of the usual night', async () => {
  await open();
  const steps = fc.tuple(fc.constantFrom('Work', 'Lunch', 'Sleep', 'Rest', null), fc.integer({ min: 60, max: 30_000 }));
  let count = 0;
  for (const [name, waitSec] of fc.sample(steps, { seed: 7, numRuns: 60 })) {
    ledger.time.nowSec += waitSec;
    if (name) await startBlock(env, { categoryId: ledger.category[name] });
    const { nights } = await loadSituation(env);
    for (const { atSec } of await planned()) {
      count += 1;
      expect(atSec).toBeGreaterThan(ledger.time.nowSec);
      expect([atSec, atSec + 3600].filter((sec) => isAtNight(nights, sec, ZONE))).toEqual([]);
    }
  }
  expect(count).toBeGreaterThan(60);
});

test('with the lock on they have no names, times, lengths or buttons', async () => {
  await open({ isLockEnabled: true });
  const words = (await planned()).map(({ title, body, buttons }) => [title, body, buttons]);
  expect(words).toEqual([['Still doing the same?', '', []], ...Array(3).fill(['A moment for your ledger?', '', []])]);
});

test('a reminder for a date comes that morning, and only the soonest that iOS can hold are kept', async () => {
  await open();
  const listed = Array.from({ length: 100 }, (_, index) => ({
    kind: 'evening',
    reminder: { id: index, date: `${2125 - index}-06-10` },
    describe: () => ({ title: 'Due' }),
  }));
  const notifications = planNotifications(listed, await loadSituation(env), { format: formatIn() });
  expect(notifications).toHaveLength(60);
  expect(notifications[0].atSec).toBe(at('10:00'));
});

test('an answer is refused once the block that it was about has ended', async () => {
  await open();
  const answer = { blockId: (await ledger.blocks()).at(-1).id, categoryId: ledger.category.Lunch };
  ledger.setNow('13:30');
  await startAfter(env, { ...answer, atSec: at('12:30') });
  await expect(startAfter(env, answer)).rejects.toMatchObject(refusal('reminders.outdated'));
  expect((await ledger.outline()).slice(-2)).toEqual(['Work 09:00-12:30', 'Lunch 12:30-live']);
});

import { screen } from 'expo-router/testing-library';
import { killAndLaunch, launchApp, tap, typeInto, wait } from '../support/phoneApp';

const LIMIT = 50_000;
const REFUSAL = /^An addendum holds up to 50,000 characters/;

const storedOf = ({ handle }, column, table) => handle.raw.prepare(`SELECT ${column} FROM ${table}`).pluck().get();
const storedAddendum = (ledger) => storedOf(ledger, 'addendum', 'diary_pages');
const shownAddendum = () => screen.getByLabelText('Addendum').props.value;

async function write(text) {
  await typeInto('Addendum', text);
  await wait(700);
}

test('an addendum past the limit is refused at once, and kept whole as a draft', async () => {
  const ledger = await launchApp({ url: '/diary', seed() {} });
  const full = '😀'.repeat(LIMIT);
  await write(full);
  await typeInto('Addendum', `${full}!`);
  expect(screen.getByText(REFUSAL)).toBeOnTheScreen();
  await wait(700);
  await killAndLaunch({ url: '/diary' });
  expect([shownAddendum(), storedAddendum(ledger)]).toEqual([`${full}!`, full]);
  await write('Shorter');
  expect([screen.queryByText(REFUSAL), storedAddendum(ledger)]).toEqual([null, 'Shorter']);
});

test('one that was stored longer opens whole, and can shrink but not grow', async () => {
  const long = 'x'.repeat(3 * LIMIT);
  const seed = (ledger) => ledger.handle.raw.prepare("INSERT INTO diary_pages VALUES ('2026-06-10', ?)").run(long);
  const ledger = await launchApp({ url: '/diary', seed });
  await wait();
  expect([shownAddendum(), screen.queryByText(REFUSAL)]).toEqual([long, null]);
  await write(`${long}x`);
  expect(screen.getByText(REFUSAL)).toBeOnTheScreen();
  await write(long.slice(5));
  expect(storedAddendum(ledger)).toHaveLength(long.length - 5);
});

test('a crowded day opens folded, is stored whole, and can be read to its end', async () => {
  const clock = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);
  async function seed(ledger) {
    for (let at = 0; at < 90; at++) await ledger.addBlock(at % 2 ? 'Work' : 'Reading', clock(at), clock(at + 1));
  }
  const ledger = await launchApp({ url: '/diary', seed });
  await wait();
  expect(screen.getAllByText(/^From \d/)).toHaveLength(20);
  expect(storedOf(ledger, 'generated_text', 'generated_pages').split('\n\n')).toHaveLength(90);
  await tap('Show more (70)');
  expect(screen.getByText('From 01:29 to 01:30, Work.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Show more/)).toBeNull();
});

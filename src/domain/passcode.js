import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { HOUR_SEC } from './dates';
import { westernDigits } from './numbers';
import { Refusal, parseFields } from './refusal';

export const PASSCODE_DIGITS = { min: 6, max: 20 };

// Under a second without a JIT, as on phones. Each hash keeps its own cost, so this can be raised.
const COST = { N: 2 ** 12, r: 8, p: 1 };

const TRIES_BEFORE_DELAY = 5;
const FIRST_DELAY_SEC = 30;

const tidy = (typed) => westernDigits(typed.normalize('NFKC')).replace(/\s/g, '');

/** The digits of a passcode, whichever keyboard typed them. */
export function parsePasscode(typed) {
  const digits = tidy(typed);
  const { min, max } = PASSCODE_DIGITS;
  if (/\D/.test(digits) || digits.length < min || digits.length > max)
    throw new Refusal('lock.errors.digits', PASSCODE_DIGITS, { field: 'passcode' });
  return digits;
}

export const parseNewPasscode = ({ passcode, repeated }) =>
  parseFields({
    passcode: () => parsePasscode(passcode),
    repeated() {
      if (tidy(repeated) !== tidy(passcode)) throw new Refusal('lock.errors.mismatch');
    },
  }).passcode;

const derive = async (digits, { salt, cost }) => bytesToHex(await scryptAsync(digits, salt, { ...cost }));

/** What is stored in place of a passcode. */
export async function sealPasscode(digits, saltBytes) {
  const recipe = { salt: bytesToHex(saltBytes), cost: COST };
  return { ...recipe, hash: await derive(digits, recipe) };
}

export const matchesSeal = async (digits, seal) => (await derive(digits, seal)) === seal.hash;

/** The wait after so many wrong tries in a row. It doubles with each, up to an hour. */
export const delayAfter = (wrongTries) =>
  wrongTries < TRIES_BEFORE_DELAY ? 0 : Math.min(HOUR_SEC, FIRST_DELAY_SEC * 2 ** (wrongTries - TRIES_BEFORE_DELAY));

// The currencies that people pay in, and the signs that they write for them.
import UNICODE_SIGNS from './currencySigns.json';

export const OFFERED_CURRENCIES = Object.keys(UNICODE_SIGNS);

/** The most used first. Of the currencies that share a sign, these are the likely ones. */
export const COMMON_CURRENCIES = 'USD EUR JPY GBP CNY CAD AUD CHF INR KRW SEK NOK DKK'.split(' ');

// What people write that Unicode's data does not list.
const EVERYDAY_SIGNS = {
  AED: ['Dh', 'Dhs'],
  AUD: ['dollar', 'dollars'],
  BDT: ['Tk'],
  BGN: ['лв'],
  BHD: ['BD'],
  CAD: ['C$', 'dollar', 'dollars'],
  CHF: ['Fr', 'SFr'],
  CNY: ['元', '块', '块钱', '人民币', 'RMB', 'yuan'],
  CZK: ['Kc'],
  EGP: ['£', 'LE'],
  EUR: ['e', 'euro', 'euros', '欧元'],
  GBP: ['pound', 'pounds', '英镑'],
  HKD: ['元', '港元', '港币'],
  INR: ['Rs'],
  JOD: ['JD'],
  JPY: ['円', '日元', 'yen'],
  KRW: ['원', '韩元', 'won'],
  KWD: ['KD'],
  MAD: ['Dh'],
  PLN: ['zl'],
  RSD: ['din', 'дин'],
  RUB: ['р', 'руб'],
  SAR: ['SR'],
  SGD: ['S$'],
  THB: ['บาท', 'baht'],
  TRY: ['TL'],
  TWD: ['元', '塊'],
  UAH: ['грн'],
  USD: ['U$S', 'dollar', 'dollars', '美元'],
  VND: ['đ'],
};

const signKey = (sign) => sign.normalize('NFKC').replace(/[.\s]/g, '').toLowerCase();

const signKeysOf = (code) => [code, ...(UNICODE_SIGNS[code] ?? []), ...(EVERYDAY_SIGNS[code] ?? [])].map(signKey);

/** The currencies that a sign or code can mean where `current` is expected, the common ones first. */
export function currenciesWritten(sign, current) {
  const key = signKey(sign);
  // One stray letter is more likely a slip than another currency.
  const others = /^[a-z]$/.test(key) ? [] : [...COMMON_CURRENCIES, ...OFFERED_CURRENCIES];
  return [...new Set([...others, current])].filter((code) => signKeysOf(code).includes(key));
}

/** The few of `currencies` to offer by name: the keeper's `usual` one and the common ones, if any are there. */
export function likeliestCurrencies(currencies, usual) {
  const likely = [...new Set([usual, ...COMMON_CURRENCIES])].filter((code) => currencies.includes(code));
  return (likely.length ? likely : currencies).slice(0, 3);
}

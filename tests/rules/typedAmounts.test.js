import fc from 'fast-check';
import { OFFERED_CURRENCIES, likeliestCurrencies } from '../../src/domain/currencies';
import { parseMetricValue, steppedCount } from '../../src/domain/metrics';
import { amountToText, decimalsOf, isCurrency, parseAmount, spellAmount } from '../../src/domain/money';
import { parseHours } from '../../src/domain/numbers';
import { refusalOf } from '../../src/domain/refusal';
import CURRENCY_NAMES from '../../src/i18n/currencyNames.json';

const MARKS = ['.', ','];
const read = (typed, currency, decimalMark = '.') => parseAmount(typed, { currency, decimalMark });
const refused = (...args) => refusalOf(() => read(...args));

describe('an amount', () => {
  test.each([
    [
      'EUR',
      1250,
      ['12,50', '12.50', '12.5', '€12.50', '12,50 €', 'eur 12.50', '12,50e', '12.50 Euro', '+12.50', '12.50+'],
    ],
    [
      'EUR',
      1250,
      ['１２．５０', '12。50', '١٢٫٥٠', '۱۲٫۵۰', '१२.५०', '১২.৫০', '๑๒.๕๐', '၁၂.၅၀', '𝟙𝟚.𝟝𝟘', '\u200f12.50\u00a0€'],
    ],
    ['EUR', 1999, ['19.99']],
    ['EUR', 123456, ['1.234,56', '1,234.56', '1 234,56', '1’234.56', '1\u202f234,56\u00a0€']],
    ['EUR', 1570, ['12.50+3.20', '12,50 + 3,20', '€12.50+€3.20', '12.50＋3.20', '10+5+.7']],
    ['EUR', 30, ['0.1+0.2']],
    ['EUR', 125000, ['1.250,-', '1,250.00']],
    ['BRL', 200000, ['R$ 2.000,00']],
    ['CHF', 1200, ['CHF 12', '12.–', 'Fr. 12.--', '12.— CHF', 'Fr.12']],
    ['HUF', 150000, ['1500 Ft', '1 500,- Ft']],
    ['SEK', 1200, ['12 kr', '12:-']],
    ['DKK', 5000, ['kr. 50', '50 kr.', '50,- kr']],
    ['PLN', 1250, ['12,50 zł', '12,50 zl']],
    ['CNY', 1500, ['15元', '¥15', '￥15', '15块', 'RMB 15']],
    ['JPY', 1000, ['1000', '1000.00', '1000,0', '¥1000', '1000円', 'JP¥1000']],
    ['JPY', 700, ['700.00']],
    ['USD', 50, ['$.50', 'US$ 0.50', '$0.50 USD']],
    ['MXN', 1200, ['$12']],
    ['INR', 15000000, ['₹1,50,000', 'Rs.150000', '150000/-']],
    ['PEN', 5000, ['S/ 50', 'S/.50']],
    ['ZAR', 1200, ['R12']],
    ['KWD', 500, ['0.500', '0,500', 'د.ك. ٠٫٥٠٠']],
    ['KWD', 12500, ['12.5', '١٢٫٥٠٠']],
    ['XAU', 3, ['3 XAU']],
  ])('in %s is %i on every device: %j', (currency, minor, spellings) => {
    for (const typed of spellings) {
      expect([typed, ...MARKS.map((mark) => read(typed, currency, mark))]).toEqual([typed, minor, minor]);
    }
  });

  test.each([
    ['1.250', 'KWD', '.', 1250, '1.25 KWD'],
    ['12,500', 'KWD', ',', 12500, '12,5 KWD'],
    ['100.000', 'KWD', '.', 100000, '100 KWD'],
    ['1.250', 'EUR', ',', 125000, '1250,00 EUR'],
    ['1,000', 'JPY', '.', 1000, '1000 JPY'],
  ])(
    'with a lone mark, %s %s on a device with “%s”, is %i and shows as %s',
    (typed, currency, decimalMark, minor, shown) => {
      expect(read(typed, currency, decimalMark)).toBe(minor);
      expect(spellAmount(minor, { currency, decimalMark })).toBe(shown);
    },
  );

  test.each([
    ['amountRequired', 'EUR', ['', ' ', '+']],
    ['amountNegative', 'EUR', ['-5', '−5', '€-5', '5-', '12-3', '12.-3', '5+-3']],
    ['amountDecimals', 'EUR', ['1.999', '12.500', '1+0.001']],
    ['amountWhole', 'JPY', ['1.5', '700.01', '1.000']],
    [
      'amountInvalid',
      'EUR',
      ['ten', '€', '12 50', '1.2.3', '12k', '1.5万', '12⁵⁰', '1½', '1e3', '2*3', '(5)', '5%', '12 r', '5 XXX'],
    ],
    ['amountInvalid', 'ZMW', ['12k']],
    ['amountMixed', 'EUR', ['€5+$3', '$5 GBP']],
    ['amountTooLarge', 'EUR', ['100000000000', '99999999999+1']],
    ['tooLong', 'EUR', ['1+'.repeat(300)]],
  ])('is refused with %s in %s', (code, currency, spellings) => {
    for (const typed of spellings) expect([typed, refused(typed, currency)?.code]).toEqual([typed, `errors.${code}`]);
  });

  test.each([
    ['¥1500', 'EUR', ['JPY', 'CNY']],
    ['¥1500', 'CNY', ['CNY', 'JPY']],
    ['$12', 'EUR', ['USD', 'CAD', 'AUD']],
    ['$12', 'MXN', ['MXN', 'USD', 'CAD']],
    ['$12 NZD', 'EUR', ['NZD']],
    ['US$12', 'CAD', ['USD']],
    ['£3', 'EUR', ['GBP']],
    ['1500円', 'EUR', ['JPY']],
    ['12 kr', 'EUR', ['SEK', 'NOK', 'DKK']],
    ['5+3 zł', 'EUR', ['PLN']],
  ])('%s in a EUR entry, for a keeper of %s, offers %j', (typed, usual, offered) => {
    const { code, offer } = refused(typed, 'EUR');
    expect(code).toBe('errors.amountOtherCurrency');
    expect(likeliestCurrencies(offer.currencies, usual)).toEqual(offered);
    for (const currency of offer.currencies) expect(read(typed, currency)).toBeGreaterThan(0);
  });

  test.each([
    ['12.500', ',', [12500, 12500000]],
    ['12,500', '.', [12500, 12500000]],
    ['KD 12.500+1', ',', [13500, 12501000]],
  ])('of KWD %s on a device with “%s” asks, and each answer saves', (typed, mark, totals) => {
    const { code, offer } = refused(typed, 'KWD', mark);
    expect(code).toBe('errors.amountUnclear');
    expect(offer.readings.map(({ text }) => read(text, 'KWD', mark))).toEqual(totals);
  });

  const anyAmount = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: 10 ** 13 - 1 }));
  const anyCurrency = fc.oneof(fc.constantFrom('KWD', 'JPY', 'CLF'), fc.constantFrom(...OFFERED_CURRENCIES));
  const SEEDED = { seed: 4217, numRuns: 1000 };

  test('reads back from its own text, which a device with the other mark reads alike or asks about', () => {
    const readsBack = (minor, currency, [decimalMark, otherMark]) => {
      const text = amountToText(minor, { currency, decimalMark });
      expect(read(text, currency, decimalMark)).toBe(minor);
      expect(read(spellAmount(minor, { currency, decimalMark }), currency, decimalMark)).toBe(minor);
      const asked = refused(text, currency, otherMark)?.offer.readings[0].amountMinor;
      expect(asked ?? read(text, currency, otherMark)).toBe(minor);
    };
    fc.assert(fc.property(anyAmount, anyCurrency, fc.constantFrom(['.', ','], [',', '.']), readsBack), SEEDED);
  });

  test.each([
    ['de-DE', 'EUR', ','],
    ['de-CH', 'CHF', '.'],
    ['fr-FR', 'USD', ','],
    ['pt-BR', 'BRL', ','],
    ['hi-IN', 'INR', '.'],
    ['bn-BD', 'BDT', '.'],
    ['ar-KW', 'KWD', '.'],
    ['ja-JP', 'JPY', '.'],
  ])('pasted as %s writes %s is read', (locale, currency, mark) => {
    const text = new Intl.NumberFormat(locale, { style: 'currency', currency }).format(1234567);
    expect(read(text, currency, mark)).toBe(1234567 * 10 ** decimalsOf(currency));
  });
});

describe('a count', () => {
  test.each([
    ['10.000', 1, ',', '10001'],
    ['10,000', -1, '.', '9999'],
    ['10 000', 1, '.', '10001'],
    ['٣', 1, '.', '4'],
    ['', 1, '.', '1'],
    ['0', -1, '.', null],
    ['10.000', 1, '.', null],
    ['1e3', 1, '.', null],
    ['0x10', 1, '.', null],
    ['999999999', 1, '.', null],
  ])('of “%s” stepped by %i on a device with “%s” is %s', (typed, by, mark, stepped) => {
    expect(steppedCount(typed, by, mark)).toBe(stepped);
  });

  test('of 10.000 on a device with a decimal point is not saved as 10', () => {
    expect(() => parseMetricValue('10.000', { type: 'count', decimalMark: '.' })).toThrow('metric.errors.valueWhole');
  });
});

test('hours are read in any script', () => {
  expect(parseHours('७:३०', '.')).toBe(7.5);
});

describe('currencies', () => {
  // Stored amounts are in minor units, so a change to any of these needs a migration.
  const DECIMALS = {
    0: `BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XAG XAU XBA XBB XBC XBD XDR XOF XPD XPF XPT
        XSU XTS XUA XXX`,
    2: `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BOV BRL BSD BTN BWP BYN BZD CAD CDF
        CHE CHF CHW CNY COP COU CRC CUC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ
        GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK
        MNT MOP MRU MUR MVR MWK MXN MXV MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB
        SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD USN
        UYU UZS VED VES WST XCD XCG YER ZAR ZMW ZWG`,
    3: `BHD IQD JOD KWD LYD OMR TND`,
    4: `CLF UYW`,
  };
  const pinned = Object.fromEntries(
    Object.entries(DECIMALS).flatMap(([decimals, codes]) => codes.split(/\s+/).map((code) => [code, Number(decimals)])),
  );

  test('every code keeps its decimals', () => {
    const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
    const known = letters.flatMap((a) => letters.flatMap((b) => letters.map((c) => a + b + c))).filter(isCurrency);
    expect(Object.fromEntries(known.map((code) => [code, decimalsOf(code)]))).toEqual(pinned);
  });

  test('only real money is offered', () => {
    expect(OFFERED_CURRENCIES.filter((code) => !isCurrency(code))).toEqual([]);
    expect(
      Object.keys(pinned)
        .filter((code) => !OFFERED_CURRENCIES.includes(code))
        .sort(),
    ).toEqual('BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(' '));
  });

  test('each has a name in both languages', () => {
    expect(OFFERED_CURRENCIES.filter((code) => !/[a-z]/.test(CURRENCY_NAMES.en[code] ?? ''))).toEqual([]);
    expect(OFFERED_CURRENCIES.filter((code) => !/\p{sc=Han}/u.test(CURRENCY_NAMES['zh-CN'][code]))).toEqual([]);
  });
});

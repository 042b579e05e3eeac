// Copies currencies' signs and names out of Node's Unicode data (CLDR), because Hermes cannot look them up.
// Run it with `node scripts/writeCurrencyTables.js && npm run format`.
const { writeFileSync } = require('node:fs');
const { default: currencyOfRegion } = require('country-to-currency');
const isoTable = require('currency-codes/data');

// ISO 4217 also lists funds, metals, units of account and test codes, in which nobody pays.
const NOT_MONEY = 'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(' ');
const APP_LANGUAGES = ['en', 'zh-CN'];

const codes = [...new Set([...isoTable.map(({ code }) => code), 'XCG'])]
  .filter((code) => !NOT_MONEY.includes(code))
  .sort();

const signIn = (locale, currency, currencyDisplay) =>
  new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay })
    .formatToParts(1)
    .find(({ type }) => type === 'currency')
    .value.replace(/\p{Cf}/gu, '');

const mainLanguageOf = (region) => new Intl.Locale(`und-${region}`).maximize().language;

/** How a currency is written abroad (US$, $US), and at home in the region's main language and in English. */
function signsOf(code) {
  const regions = Object.keys(currencyOfRegion).filter((region) => currencyOfRegion[region] === code);
  const homes = regions.flatMap((region) => [mainLanguageOf(region), 'en'].map((language) => `${language}-${region}`));
  const locales = [...APP_LANGUAGES, 'en-001', 'fr', ...Intl.NumberFormat.supportedLocalesOf(homes)];
  const signs = [signIn('en', code, 'narrowSymbol'), ...locales.map((locale) => signIn(locale, code, 'symbol'))];
  return [...new Set(signs)].filter((sign) => sign && sign !== code);
}

const byCode = (valueOf) => Object.fromEntries(codes.map((code) => [code, valueOf(code)]));
const namesIn = (language) => byCode((code) => new Intl.DisplayNames(language, { type: 'currency' }).of(code));

writeFileSync('src/domain/currencySigns.json', JSON.stringify(byCode(signsOf)));
writeFileSync(
  'src/i18n/currencyNames.json',
  JSON.stringify(Object.fromEntries(APP_LANGUAGES.map((language) => [language, namesIn(language)]))),
);

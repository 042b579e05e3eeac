import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browserApp';
import { installLivedLedger } from '../support/livedLedger';
import { OVERSIZED_LIFE, tourOversized } from '../support/oversizedTour';
import { tourApp } from '../support/tour';

/** Runs in the page. A band is as short as its block, and the list view is its full-size twin. */
function layoutFaults() {
  const isBand = ({ ariaLabel }) => /\d:\d\d (to|至) /.test(ariaLabel ?? '');
  const controls = document.querySelectorAll('button, input, textarea, [role=tab], [role=radio], [role=checkbox]');
  const faults = [...controls]
    .filter((control) => control.checkVisibility() && !control.closest('[inert], [aria-hidden=true]'))
    .flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      return Math.min(width, height) < 43.5 && !isBand(control)
        ? [`${control.ariaLabel} is ${width} by ${height}`]
        : [];
    });
  const untranslated = document.body.innerText.match(/\b[a-z]+\.[a-z]+[A-Z.]\w*|{{|undefined|NaN/);
  return [...faults, ...(untranslated ? [`shows “${untranslated}”`] : [])];
}

/** Runs in the page, on the 12-hour clock: times on the other clock, and times that are cut short. */
function clockFaults() {
  const faults = [];
  for (const element of document.querySelectorAll('div, span, input, button, text')) {
    if (!element.checkVisibility() || element.closest('[inert]')) continue;
    const text = element.value || (element.children.length ? '' : element.textContent);
    const other = `${text} ${element.ariaLabel}`.match(/(?<![\d:])(0\d|1[3-9]|2[0-4]):\d\d(?!:)/);
    if (other) faults.push(`shows ${other[0]} in “${other.input}”`);
    if (/\d:\d\d/.test(text) && element.scrollWidth > element.clientWidth + 1) faults.push(`cuts “${text}”`);
  }
  return faults;
}

const SETTINGS = [
  { language: 'en', clockHours: 24, locale: 'en-GB', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { language: 'zh-CN', clockHours: 12, locale: 'zh-CN', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
];

for (const { language, clockHours, ...browser } of SETTINGS) {
  const setClock = (db) => db.exec(`UPDATE profile SET clock_hours = ${clockHours}`);

  async function inspect(page, name) {
    const serious = await findSeriousViolations(page);
    const faults = serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    if (clockHours === 12) faults.push(...(await page.evaluate(clockFaults)));
    expect.soft([...faults, ...(await page.evaluate(layoutFaults))], name).toEqual([]);
  }

  test.describe(`${language}, ${browser.colorScheme}, ${browser.viewport.width} wide`, () => {
    test.use(browser);

    test('every screen passes axe, has 44-point targets and is fully worded', async ({ app, page }) => {
      test.setTimeout(600_000);
      await page.goto('/');
      await page.getByRole('heading').waitFor();
      await inspect(page, 'welcome');
      const raw = await installLivedLedger(page, { years: 0.25 }, setClock);
      await tourApp({ app, page, language, raw }, (name) => inspect(page, name));
    });

    test('so does what is folded, counted or refused for its size', async ({ app, page }) => {
      await installLivedLedger(page, OVERSIZED_LIFE, setClock);
      await tourOversized({ app, page, language }, (name) => inspect(page, name));
    });
  });
}

import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browserApp';
import { installLivedLedger } from '../support/livedLedger';
import { tourApp } from '../support/tour';

/** Runs in the page. A band is as short as its block, and the list view is its full-size twin. */
function layoutFaults() {
  const isBand = ({ ariaLabel }) => /\d\d:\d\d (to|至) /.test(ariaLabel ?? '');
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

const SETTINGS = [
  { language: 'en', locale: 'en-GB', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { language: 'zh-CN', locale: 'zh-CN', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
];

for (const { language, ...browser } of SETTINGS) {
  test.describe(`${language}, ${browser.colorScheme}, ${browser.viewport.width} wide`, () => {
    test.use(browser);

    test('every screen passes axe, has 44-point targets and is fully worded', async ({ app, page }) => {
      test.setTimeout(600_000);
      const faults = [];
      async function inspect(name) {
        const serious = await findSeriousViolations(page);
        const found = serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
        faults.push(...[...found, ...(await page.evaluate(layoutFaults))].map((fault) => `${name}: ${fault}`));
      }
      await page.goto('/');
      await page.getByRole('heading').waitFor();
      await inspect('welcome');
      await tourApp({ app, page, language, raw: await installLivedLedger(page, 0.25) }, inspect);
      expect(faults).toEqual([]);
    });
  });
}

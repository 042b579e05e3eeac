import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';
import { expect, test as base } from '@playwright/test';
import { addServiceWorker } from '../../scripts/finishWebBuild';

/** A copy of the build outside the checkout, behind a plain static server that the test can stop. */
const test = base.extend({
  serviceWorkers: 'allow',
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  site: async ({}, provide) => {
    const folder = mkdtempSync(join(tmpdir(), 'ledger-site-'));
    cpSync('dist/web', folder, { recursive: true });
    const server = createServer(sirv(folder, { dev: true }));
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    const stop = () => server.close().closeAllConnections();
    await provide({ folder, stop, url: `http://127.0.0.1:${server.address().port}` });
    stop();
    rmSync(folder, { recursive: true });
  },
});

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function install(page, site) {
  await page.goto(site.url);
  await button(page, 'Start').tap();
  await expect(button(page, 'Start block')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

test('the app opens and saves with its server stopped, and asks for lasting storage', async ({ page, site }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await install(page, site);
  site.stop();
  await page.goto(`${site.url}/settings/import`);
  await expect(button(page, 'Choose files')).toBeVisible();
  await page.goto(`${site.url}/review`);
  await page.getByRole('tab', { name: 'Ledger' }).tap();
  await button(page, 'Switch to Work').tap();
  await expect(button(page, /^Undo: Started/)).toBeVisible();
  await page.reload();
  await expect(button(page, /^Open the live block: Work/)).toBeVisible();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

test('the page may reach only its own origin, and has what installing needs', async ({ page, context, site }) => {
  const violations = [];
  page.on('console', (message) => /Content Security Policy/.test(message.text()) && violations.push(message.text()));
  await install(page, site);
  expect(violations).toEqual([]);

  // The same server under another name is another origin.
  const elsewhere = site.url.replace('127.0.0.1', 'localhost');
  const blocked = await page.evaluate(
    (url) =>
      new Promise((resolve) => {
        document.addEventListener('securitypolicyviolation', (event) => resolve(event.violatedDirective));
        fetch(url, { mode: 'no-cors' }).then(
          () => resolve('nothing'),
          () => {},
        );
      }),
    elsewhere,
  );
  expect(blocked).toBe('connect-src');

  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({
    display: 'standalone',
    icons: [{ sizes: '192x192' }, { sizes: '512x512' }],
  });
});

test('an update leaves the open app whole, and takes over once it has been closed', async ({ page, context, site }) => {
  await install(page, site);
  const index = join(site.folder, 'index.html');
  const html = readFileSync(index, 'utf8');
  const [oldBundle] = html.match(/_expo\/static\/js\/web\/index-\w+\.js/);
  const newBundle = oldBundle.replace('index-', 'index-next');
  renameSync(join(site.folder, oldBundle), join(site.folder, newBundle));
  writeFileSync(index, html.replaceAll(oldBundle, newBundle));
  await addServiceWorker(site.folder);

  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  await expect.poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting))).toBe(true);
  await page.reload();
  await expect(button(page, 'Start block')).toBeVisible();
  await expect(page.locator(`script[src$="${oldBundle}"]`)).toHaveCount(1);

  await page.close();
  site.stop();
  const reopened = await context.newPage();
  await expect(async () => {
    await reopened.goto('about:blank');
    await reopened.waitForTimeout(500);
    await reopened.goto(site.url);
    expect(await reopened.locator(`script[src$="${newBundle}"]`).count()).toBe(1);
  }).toPass();
  await expect(button(reopened, 'Start block')).toBeVisible();
});

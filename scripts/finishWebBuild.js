// Makes an exported web build private and able to run offline. The development server needs neither.
const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { generateSW } = require('workbox-build');

const POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  // React Native for Web writes its style sheets into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "connect-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const CHARSET = '<meta charset="utf-8" />';

function addPolicy(folder) {
  const page = readFileSync(join(folder, 'index.html'), 'utf8');
  if (!page.includes(CHARSET)) throw new Error(`index.html lacks ${CHARSET}, which the security policy follows.`);
  const secured = page.replace(CHARSET, `${CHARSET}<meta http-equiv="Content-Security-Policy" content="${POLICY}" />`);
  // Many static hosts answer an unknown path with 404.html, which lets a link into the app work there.
  for (const name of ['index.html', '404.html']) writeFileSync(join(folder, name), secured);
}

/** An update waits until the app is closed, so a running page never meets another version's files. */
async function addServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, under which Expo files the fonts and SQLite.
    globIgnores: ['sw.js', '404.html', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    swDest: join(folder, 'sw.js'),
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}

if (require.main === module) {
  addPolicy(process.argv[2]);
  addServiceWorker(process.argv[2]);
}

module.exports = { addServiceWorker };

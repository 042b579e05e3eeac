import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDiskDevices } from './diskDevices';
import { importInto, listBlocks, previewOf, reasonsOf } from './importing';
import { createLedger } from './ledger';

/** Gives each test of a file a new `ledger` on a device of its own, with short ways to import into it. */
export function setUpImports() {
  const scene = {
    newLedger: (options) => createLedger({ devices: createDiskDevices(scene.directory), ...options }),
    preview: (files, choices) => previewOf(scene.ledger.env, files, choices),
    /** Resolves to the plan, with the ledger's `blocks` and `items` afterwards and the `reasons` of its rows. */
    async bringIn(files, choices) {
      const plan = await importInto(scene.ledger.env, files, choices);
      const items = scene.ledger.handle.raw.prepare('SELECT * FROM items ORDER BY id').all();
      return { ...plan, blocks: await listBlocks(scene.ledger), items, reasons: reasonsOf(plan) };
    },
  };
  beforeEach(async () => {
    scene.directory = mkdtempSync(join(tmpdir(), 'ledger-import-'));
    scene.ledger = await scene.newLedger();
  });
  afterEach(() => rmSync(scene.directory, { recursive: true }));
  return scene;
}

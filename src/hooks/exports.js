import { saveAddenda } from './addendum';
import { clearExports } from './backup';
import { callService } from './data';
import { whenUnlocked } from './lock';
import { currentFormat } from './useFormat';

/** Has the service `plan` check a range, and resolves to the export as its `mimeType`, `write(progress)` and `share(path)`. */
export const prepareExport = (plan, range) =>
  callService(async (env) => {
    await saveAddenda();
    const { mimeType, write } = await plan(env, range, currentFormat());
    return {
      mimeType,
      write: (progress) => clearExports().then(() => write(progress)),
      // A long export can end after the app has locked, and the share sheet would open above the lock.
      share: (path) => whenUnlocked().then(() => env.exporter.share(path, mimeType)),
    };
  });

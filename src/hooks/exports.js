import { planLedgerExport } from '../services/export/excel';
import { loadExtent } from '../services/export/extent';
import { planDiaryExport } from '../services/export/word';
import { saveAddenda } from './addendum';
import { callService, onceRead } from './data';
import { currentFormat } from './useFormat';

export const useExtent = onceRead('extent', loadExtent);

/** Makes an action that checks a range and resolves to the export as `write(progress)` and `share(path)`. */
const exportAction = (plan) => (range) =>
  callService(async (env) => {
    await saveAddenda();
    const { mimeType, write } = await plan(env, range, currentFormat());
    return {
      write: (progress) => env.exporter.clear().then(() => write(progress)),
      share: (path) => env.exporter.share(path, mimeType),
    };
  });

export const prepareLedgerExport = exportAction(planLedgerExport);
export const prepareDiaryExport = exportAction(planDiaryExport);

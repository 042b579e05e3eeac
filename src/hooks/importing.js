// Only the import screen loads this, and with it the readers and their libraries.
import { i18n } from '../i18n';
import { devices } from '../platform/devices';
import { saveImport } from '../services/import/save';
import { chooseDay } from '../store/selectedDay';
import { runAction } from './actions';

export const pickDocuments = (take) => devices.documentPicker.pick(take);

/** What `planCategories` takes besides the categories. */
export const categoryOptions = (pointed) => ({ pointed, fallbackName: i18n.t('import.fallbackCategory') });

/** Imports, and turns the Ledger to the day that the preview showed. */
export async function runImport(plan, pointed, progress) {
  const step = await runAction(saveImport, plan, { ...categoryOptions(pointed), ...progress });
  if (plan.sampleDay) chooseDay(plan.sampleDay.date, plan.sampleDay.firstSec);
  return step;
}

import { prepareExport } from '../../hooks/exports';
import { useFormat } from '../../hooks/useFormat';
import { showNotice } from '../../store/notice';
import { Button } from '../common/Button';
import { ErrorLine } from '../common/Field';
import { withProgress } from './ProgressSheet';

/** Exports a form's range through `plan` (see `hooks/exports.js`) and hands the file over. Failures stay above it. */
export function ExportButton({ title, form, plan, onDone }) {
  const { t } = useFormat();
  async function exportRange(range) {
    form.clear();
    const { write, share } = await prepareExport(plan, range);
    const path = await withProgress(t('export.working'), write);
    if (!path) return showNotice(t('export.cancelled'));
    await share(path);
    onDone?.();
  }
  return (
    <>
      <ErrorLine error={form.error} />
      <Button icon="share-outline" title={title} onPress={() => form.submit(exportRange)} />
    </>
  );
}

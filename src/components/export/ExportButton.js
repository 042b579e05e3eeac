import { prepareExport } from '../../hooks/exports';
import { canPickFolder, pickFolder } from '../../hooks/folders';
import { useFormat } from '../../hooks/useFormat';
import { showNotice } from '../../store/notice';
import { Button } from '../common/Button';
import { ErrorLine } from '../common/Field';
import { withProgress } from './ProgressSheet';
import { saveWithProgress } from './saveToFolder';

/** Exports a form's range through `plan` (see `hooks/exports.js`) and hands the file over. Failures stay above it. */
export function ExportButton({ title, form, plan, onDone }) {
  const { t } = useFormat();
  async function exportRange(range, { toFolder } = {}) {
    form.clear();
    const { mimeType, write, share } = await prepareExport(plan, range);
    // Before the long work, since a browser shows its picker only just after a tap.
    const folder = toFolder && (await pickFolder());
    if (toFolder && !folder) return;
    const path = await withProgress(t('export.working'), write);
    if (!path) return showNotice(t('export.cancelled'));
    if (!folder) await share(path);
    else if (await saveWithProgress(folder, { paths: [path], mimeType })) showNotice(t('backupFolder.saved'));
    else return showNotice(t('export.cancelled'));
    onDone?.();
  }
  const exportToFolder = () => form.submit((range) => exportRange(range, { toFolder: true }));
  return (
    <>
      <ErrorLine error={form.error} />
      <Button icon="share-outline" title={title} onPress={() => form.submit(exportRange)} />
      {canPickFolder && <Button small kind="link" title={t('backupFolder.saveTo')} onPress={exportToFolder} />}
    </>
  );
}

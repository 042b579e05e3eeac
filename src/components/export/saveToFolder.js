import { saveToFolder } from '../../hooks/folders';
import { i18n } from '../../i18n';
import { withProgress } from './ProgressSheet';

/** Copies { paths, mimeType } into a folder under a progress sheet. Resolves to whether that went to its end. */
export const saveWithProgress = (folder, files) =>
  withProgress(i18n.t('backupFolder.saving'), (options) => saveToFolder(folder, files, options));

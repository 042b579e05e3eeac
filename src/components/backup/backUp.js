import { dropReadyBackup, fileJob, folderJob, renewFolderAccess } from '../../hooks/backup';
import { i18n } from '../../i18n';
import { showNotice } from '../../store/notice';
import { openOverlay } from '../../store/overlays';
import { followJob } from './followJob';
import { ReadySheet } from './ReadySheet';

export const offerBackup = (backup, options) => openOverlay(ReadySheet, { backup, ...options }).then(dropReadyBackup);

/** Writes a backup file and offers it. With `sharesAtOnce`, the share sheet opens without a further tap. */
export async function backUp(options) {
  // The Ledger's line offers one that ends while the keeper is elsewhere.
  const backup = await followJob(fileJob, () => showNotice(i18n.t('backup.readyOnLedger')));
  if (backup) await offerBackup(backup, options);
}

export async function backUpToFolderNow() {
  const announce = () => showNotice(i18n.t('backup.noted'));
  await renewFolderAccess();
  if (await followJob(folderJob, announce)) announce();
}

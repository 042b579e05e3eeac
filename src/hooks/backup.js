import { BACKUP_MIME_TYPE } from '../domain/backup';
import { devices } from '../platform/devices';
import { createBackup } from '../services/backup/create';
import { stageRestore } from '../services/backup/restore';
import { isBackupDue, loadHoldings } from '../services/backup/status';
import { isLockSetUp } from '../services/lock';
import { useSession } from '../store/session';
import { saveAddenda } from './addendum';
import { callService, useLiveQuery } from './data';
import { savePreferences } from './session';

export const useIsBackupDue = () => useLiveQuery(isBackupDue).data === true;

export async function makeBackup(options) {
  // One that cannot be saved stays in its field, and must not stand in the way of a backup.
  await saveAddenda().catch(() => {});
  return callService(createBackup, options);
}

export const sharePart = ({ path }) => devices.exporter.share(path, BACKUP_MIME_TYPE);

export const noteBackupKept = ({ createdSec }) => savePreferences({ lastBackupSec: createdSec });

export const pickBackup = (take) => devices.documentPicker.pick(take);

/** Also works while no ledger is open. */
export const prepareRestore = async (sources, options) =>
  stageRestore(devices, sources, { ...options, isLockEnabled: await isLockSetUp(devices, useSession.getState()) });

/** What a restore would replace: holdings, 'nothing' or 'unreadable'. */
export async function loadReplacedHoldings() {
  const { status, profile } = useSession.getState();
  if (status !== 'open') return 'unreadable';
  return profile ? callService(loadHoldings).catch(() => 'unreadable') : 'nothing';
}

export { deleteAllData, switchTo } from './session';

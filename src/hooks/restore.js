// All of this also works while no ledger is open.
import { devices } from '../platform/devices';
import { stageFolderRestore } from '../services/backup/fromFolder';
import { stageRestore } from '../services/backup/restore';
import { loadContents } from '../services/backup/status';
import { isLockSetUp } from '../services/lock';
import { useSession } from '../store/session';
import { callService } from './data';

export const pickBackup = (take) => devices.documentPicker.pick(take);

const withLockSetting = async (options) => ({
  ...options,
  isLockEnabled: await isLockSetUp(devices, useSession.getState()),
});

export const prepareRestore = async (sources, options) =>
  stageRestore(devices, sources, await withLockSetting(options));

/** `choice` is { folder, series, day }. `isFolderOff` tells that automatic backup could be on here and is not. */
export const prepareFolderRestore = async (choice, options) => ({
  isFolderOff: devices.folders.canRemember && !(await devices.folders.recall()),
  ...(await stageFolderRestore(devices, choice, await withLockSetting(options))),
});

/** What a restore would replace: contents, 'nothing' or 'unreadable'. */
export async function loadReplacedContents() {
  const { status, profile } = useSession.getState();
  if (status !== 'open') return 'unreadable';
  return profile ? callService(loadContents).catch(() => 'unreadable') : 'nothing';
}

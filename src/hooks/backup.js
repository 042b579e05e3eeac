import { useEffect } from 'react';
import { AppState } from 'react-native';
import { BACKUP_MIME_TYPE, BACKUP_PREFIX } from '../domain/backup';
import { HOUR_SEC } from '../domain/dates';
import { devices } from '../platform/devices';
import { createBackup } from '../services/backup/create';
import { loadBackupStatus, noteBackupKept, putOffBackup } from '../services/backup/status';
import { backUpToFolder, loadFolderStatus, stopFolderBackup } from '../services/backup/toFolder';
import { todayOf } from '../services/environment';
import { useBackupStatus } from '../store/backup';
import { useSession } from '../store/session';
import { useToday } from '../store/ticker';
import { saveAddenda } from './addendum';
import { createBackgroundJob } from './backgroundJob';
import { callService } from './data';
import { whenUnlocked } from './lock';

// After the day's safety copy, so that the two snapshots are seldom in memory together.
const FOLDER_DELAY_MS = 5000;

const refreshStatus = () =>
  callService(async (env) => {
    useBackupStatus.setState({ ...(await loadBackupStatus(env)), folder: await loadFolderStatus(env) });
  });

// One that cannot be saved stays in its field, and must not stand in the way of a backup.
const saveTyping = () => saveAddenda().catch(() => {});

/** Resolves to the backup, which also stays `ready` until it is saved or dropped. */
export const fileJob = createBackgroundJob(async (options) => {
  dropReadyBackup();
  await saveTyping();
  const ready = await callService(createBackup, options);
  useBackupStatus.setState({ ready });
  return ready;
});

export const dropReadyBackup = () => useBackupStatus.setState({ ready: null });

/** Deletes earlier exports, but no backup that is being written or waits to be saved. */
export function clearExports() {
  const isWanted = fileJob.isRunning() || useBackupStatus.getState().ready;
  return devices.exporter.clear({ sparedPrefix: isWanted && BACKUP_PREFIX });
}

/** A long backup can end after the app has locked, and the share sheet would open above the lock. */
export const sharePart = ({ path }) => whenUnlocked().then(() => devices.exporter.share(path, BACKUP_MIME_TYPE));

export const markBackupKept = (backup) => callService(noteBackupKept, backup).then(refreshStatus);

export const putOffReminder = () => callService(putOffBackup).then(refreshStatus);

export const canBackUpAutomatically = devices.folders.canRemember;

/** Resolves to true once today is in the folder. */
export const folderJob = createBackgroundJob(async (options) => {
  await saveTyping();
  const folder = await devices.folders.recall();
  if (!folder) return false;
  try {
    await callService(backUpToFolder, folder, options);
    return true;
  } finally {
    await refreshStatus();
  }
});

/** For a tap, which is when a browser may ask for its permission again. */
export const renewFolderAccess = () => devices.folders.renewAccess();

/** Resolves to whether one was chosen. */
export async function chooseBackupFolder() {
  const folder = await devices.folders.pick();
  if (!folder) return false;
  await folderJob.cancel();
  await devices.folders.remember(folder);
  await refreshStatus();
  return true;
}

export async function turnFolderBackupOff() {
  await folderJob.cancel();
  await callService(stopFolderBackup);
  await refreshStatus();
}

function isFolderDue() {
  const { folder } = useBackupStatus.getState();
  // A damaged ledger is reported as such, and must not push good days out.
  if (!folder || useSession.getState().isDamaged) return false;
  return Boolean(folder.problem) || folder.lastDate !== todayOf(devices);
}

/** At each launch and each new day: reads the status and makes the day's run. A failed one is tried again hourly. */
export function useBackupKeeping() {
  const env = useSession((session) => session.env);
  const today = useToday();
  useEffect(() => {
    if (!env) return undefined;
    let triedSec = Infinity;
    function runIfDue() {
      triedSec = env.clock.nowSec();
      // The Ledger reports a failure.
      refreshStatus()
        .then(() => isFolderDue() && folderJob.start())
        .catch(() => {});
    }
    refreshStatus().catch(() => {});
    const timer = setTimeout(runIfDue, FOLDER_DELAY_MS);
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active' && env.clock.nowSec() - triedSec >= HOUR_SEC) runIfDue();
    });
    return () => {
      clearTimeout(timer);
      listener.remove();
    };
  }, [env, today]);
  useEffect(
    () => () => {
      for (const job of [fileJob, folderJob]) job.cancel();
      useBackupStatus.setState(useBackupStatus.getInitialState());
    },
    [env],
  );
}

import { create } from 'zustand';

/**
 * What `loadBackupStatus` last gave, with the `folder` of `loadFolderStatus`, and a backup file that is `ready` and not
 * yet saved. No edit can make a backup due, so this is not read again after each.
 */
export const useBackupStatus = create(() => ({
  lastBackupSec: null,
  unsavedSinceSec: null,
  putOffSec: null,
  folder: null,
  ready: null,
}));

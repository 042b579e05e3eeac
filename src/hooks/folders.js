import { devices } from '../platform/devices';
import { copyToFolder } from '../services/transfer/copyToFolder';

export const canPickFolder = devices.folders.canPick;

/** Resolves to a folder, or to null when none was chosen. */
export const pickFolder = (options) => devices.folders.pick(options);

export const saveToFolder = (folder, files, options) => copyToFolder(devices, folder, files, options).then(() => true);

import { deviceBackupPicker } from './backupPicker';
import { deviceClock } from './clock';
import { deviceDatabases } from './database';
import { createExporter } from './exporter';
import { deviceFiles } from './files';
import { deviceLock } from './lock';
import { devicePhotoPicker } from './photoPicker';
import { devicePictures } from './pictures';
import { shareFile } from './share';

/** The parts of the device that services are handed in `env`. Tests hand them stand-ins. */
export const devices = {
  backupPicker: deviceBackupPicker,
  clock: deviceClock,
  databases: deviceDatabases,
  exporter: createExporter(deviceFiles, shareFile),
  files: deviceFiles,
  lock: deviceLock,
  photoPicker: devicePhotoPicker,
  pictures: devicePictures,
};

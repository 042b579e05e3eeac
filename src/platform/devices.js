import { deviceClock } from './clock';
import { deviceDatabases } from './database';
import { deviceDigest } from './digest';
import { deviceDocumentPicker } from './documentPicker';
import { createExporter } from './exporter';
import { deviceFiles } from './files';
import { deviceFolders } from './folders';
import { deviceLock } from './lock';
import { deviceNotifications } from './notifications';
import { devicePhotoPicker } from './photoPicker';
import { devicePictures } from './pictures';
import { shareFile } from './share';

/** The parts of the device that services are handed in `env`. Tests hand them stand-ins. */
export const devices = {
  clock: deviceClock,
  databases: deviceDatabases,
  digest: deviceDigest,
  documentPicker: deviceDocumentPicker,
  exporter: createExporter(deviceFiles, shareFile),
  files: deviceFiles,
  folders: deviceFolders,
  lock: deviceLock,
  notifications: deviceNotifications,
  photoPicker: devicePhotoPicker,
  pictures: devicePictures,
};

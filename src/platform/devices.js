import { deviceClock } from './clock';
import { createExporter } from './exporter';
import { deviceFiles } from './files';
import { deviceLock } from './lock';
import { devicePhotoPicker } from './photoPicker';
import { shareFile } from './share';

/** The parts of the device that services are handed in `env`. Tests hand them stand-ins. */
export const devices = {
  clock: deviceClock,
  exporter: createExporter(deviceFiles, shareFile),
  files: deviceFiles,
  lock: deviceLock,
  photoPicker: devicePhotoPicker,
};

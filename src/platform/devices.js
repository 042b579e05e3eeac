import { deviceClock } from './clock';
import { deviceFiles } from './files';
import { devicePhotoPicker } from './photoPicker';

/** The parts of the device that services are handed in `env`. Tests hand them stand-ins. */
export const devices = {
  clock: deviceClock,
  files: deviceFiles,
  photoPicker: devicePhotoPicker,
};

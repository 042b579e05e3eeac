import { deviceClock } from './clock';

/** The parts of the device that services are handed in `env`. Tests hand them stand-ins. */
export const devices = {
  clock: deviceClock,
};

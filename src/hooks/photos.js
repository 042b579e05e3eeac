import * as service from '../services/photos';
import { callService, onceRead } from './data';

// Any of these may be in a draft, and no draft outlives the app's run.
const pickedThisRun = new Set();
const onNamed = (path) => pickedThisRun.add(path);

/** Its data is the address to show a photo from, or null when the file is missing. */
export const usePhotoAddress = onceRead('photoAddress', service.locatePhoto);

export const pickPhotos = (source, owner) => callService(service.pickPhotos, { source, owner, onNamed });
